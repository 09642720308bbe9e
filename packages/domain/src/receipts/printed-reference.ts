import { normalizeWording } from './line-identity';

/** A shorter word of a longer text, such as the 2 of "Van 2", is not taken for a number on its own. */
const MIN_WORD_KEY_LENGTH = 4;

/** "PO-2701-7K3F9", "P.O. 27O1 7K3F9" and "27017k3f9" have one key. */
function toReferenceKey(text: string): string {
  return normalizeWording(text.replace(/^\W*p\W*[o0]/i, '')).replace(/[^a-z0-9]/g, '');
}

/** Returns the keys under which `text`, or one of its words, may be an order's number. */
export function listReferenceKeys(text: string): string[] {
  const words = text.split(/[\s/,;·]+/);
  const isLabelled = (index: number): boolean => /^\W*p\W*o\W*$/i.test(words[index - 1] ?? '');
  const numberWords = words.filter(
    (word, index) => isLabelled(index) || /^p\W*o/i.test(word) || word.length >= MIN_WORD_KEY_LENGTH,
  );
  const keys = [text, ...numberWords].filter((candidate) => /\d/.test(candidate)).map(toReferenceKey);
  return Array.from(new Set(keys)).filter((key) => key !== '');
}

/** Whether the buyer's reference as a supplier printed it names the order with `reference`. */
export function isSameReference(printedText: string, reference: string): boolean {
  const referenceKeys = listReferenceKeys(reference);
  return listReferenceKeys(printedText).some((key) => referenceKeys.includes(key));
}

/** Returns the texts that may be a job's number: `printedText`, and what follows a label such as "Job #". */
export function listJobNumberSpellings(printedText: string): string[] {
  const unlabelledText = printedText.replace(/^(job|po)\b\s*(no\b\.?|number)?[\s#:.-]*|^#\s*/i, '');
  return Array.from(new Set([printedText, unlabelledText])).filter((text) => text !== '');
}

/** Returns `printedText` without its label if it can be a job's number: one word with a digit, and no order's. */
export function guessJobNumber(printedText: string): string | undefined {
  if (/^\W*p\W*o\W*\d/i.test(printedText)) return undefined;
  return listJobNumberSpellings(printedText)
    .reverse()
    .find((text) => /^\S*\d\S*$/.test(text));
}
