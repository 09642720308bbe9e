import { isNumberTerm, tokenizeText } from '../search/tokenizer';
import { ABBREVIATIONS } from '../search/trade-terms';

const MIN_SEGMENT_LENGTH = 3;
const MAX_JOINED_WORD_LENGTH = 40;
const PACK_PATTERN = /(?:^|[^\d/.])(\d{1,4})[ -]?(?:pk|pack|ct|pcs)\b|\b(?:pack|bag|box) ?of ?(\d{1,4})\b/i;

/** Returns the 10 of "10PK" or "pack of 10". It is only a hint: the catalog may stock the pack as one unit. */
export function findPrintedPackQuantity(description: string): number | undefined {
  const match = PACK_PATTERN.exec(description);
  const packQuantity = Number(match?.[1] ?? match?.[2]);
  return packQuantity > 1 ? packQuantity : undefined;
}

/** Undoes typical recognition errors: "C0PPER", "9O", "3/490" for "3/4 90", "11/2" for "1 1/2", and "1/2INPEX". */
function repairCharacters(description: string): string {
  return description
    .toLowerCase()
    .replace(
      /(^|[a-z ])(0+)(?=[a-z])/g,
      (_match, prefix: string, zeros: string) => prefix + 'o'.repeat(zeros.length),
    )
    .replace(
      /(\d)(o+)(?![a-z])/g,
      (_match, digit: string, letters: string) => digit + '0'.repeat(letters.length),
    )
    .replace(/(\d\/[248])(?=90|45)/g, '$1 ')
    .replace(/(^|\D)([1-4])([1357]\/[248])(?!\d)/g, '$1$2-$3')
    .replace(/(\d)in(?!ch)(?=[a-z]{3})/g, '$1 in ');
}

/** Splits a word that lost its spaces into the fewest known words, or returns it whole when it cannot. */
function splitJoinedWord(word: string, vocabulary: ReadonlySet<string>): string[] {
  if (isNumberTerm(word) || word.length > MAX_JOINED_WORD_LENGTH) return [word];
  // The entry at index n is the best split of the first n characters.
  const splits: (string[] | undefined)[] = [[]];
  for (let end = MIN_SEGMENT_LENGTH; end <= word.length; end++) {
    for (let start = 0; start <= end - MIN_SEGMENT_LENGTH; start++) {
      const head = splits[start];
      const segment = word.slice(start, end);
      if (!head || !(vocabulary.has(segment) || ABBREVIATIONS.has(segment))) continue;
      if (head.length + 1 < (splits[end]?.length ?? Infinity)) splits[end] = [...head, segment];
    }
  }
  return splits[word.length] ?? [word];
}

/** Like `tokenizeText`, for wording that was read from a photo. `vocabulary` holds the catalog's terms. */
export function tokenizePrintedWording(description: string, vocabulary: ReadonlySet<string>): string[] {
  return tokenizeText(repairCharacters(description))
    .flatMap((term) => splitJoinedWord(term, vocabulary))
    .map((term) => ABBREVIATIONS.get(term) ?? term);
}
