import { LIMITS } from '@fti/domain/primitives/limits';
import { calculateMedian } from '@fti/domain/primitives/statistics';
import { toLetters } from '../layout/fuzzy-text';
import { splitPhrases, type Phrase, type PrintedRow } from '../layout/printed-rows';
import { areSameName, extendsName, hasCompanyWord, isAddress, isPossibleName } from '../parsing/vendor';
import { getGap } from '../text-box';

const BUYER_LABEL_PATTERN =
  /^((BILL|SOLD|SHIP|DELIVER|INVOICE)(ED|PED)?(TO|ADDRESS)|(BILLING|SHIPPING)ADDRESS)/;
const PAYEE_LABEL_PATTERN = /REMIT|PAYMENTS?TO|PAYABLETO/;
const FORM_TEXT_PATTERN =
  /:|\d{3}|\b(CREDIT|MEMO|PACKING|SLIP|TICKET|ORDER|QUOTE|QUOTATION|ACKNOWLEDGE?MENT|PAGE|DATE|NUMBER|ACCOUNT|TERMS|ORIGINAL|TOTAL|SHIP|REMIT|PAYMENT|TO|FROM)\b/i;
/** Large type has wide spaces. */
const MAX_SPACE_TEXT_HEIGHTS = 1.2;
/** How far below and beside a label its address block starts, and how far a block's next row is, in text heights. */
const LABEL_REACH = { below: 7, beside: 4 };
const ROW_REACH = { below: 2, beside: 0 };
/** Evidence for and against a phrase being the name. It also scores its relative height, up to `maxSize`. */
const SCORE = {
  companyWord: 1.5,
  aboveAddress: 1.5,
  payee: 4,
  confirmed: 1.5,
  buyer: -6,
  maxSize: 2.5,
  depth: -4,
} as const;

function isName(phrase: Phrase): boolean {
  return isPossibleName(phrase) && !FORM_TEXT_PATTERN.test(phrase.text);
}

function listFollowing(start: Phrase, phrases: Phrase[], { below, beside }: typeof ROW_REACH): Phrase[] {
  return phrases.filter(
    (phrase) =>
      phrase !== start &&
      phrase.y > start.y - start.height / 2 &&
      phrase.y < start.y + below * start.height &&
      phrase.right > start.left &&
      getGap(phrase, start) < beside * start.height,
  );
}

/** Returns the first name after each label that matches `pattern`. */
function listLabelledNames(phrases: Phrase[], pattern: RegExp): Phrase[] {
  return phrases
    .filter(({ text }) => pattern.test(toLetters(text)))
    .flatMap((label) => listFollowing(label, phrases, LABEL_REACH).filter(isName).slice(0, 1));
}

/** A logo often shows only the first word of the name, or sets it above the rest. */
function completeName(name: Phrase, names: Phrase[]): string {
  const fullName = names.find(({ text }) => extendsName(text, name.text));
  if (fullName && !hasCompanyWord(name.text)) return fullName.text;
  const above = names.find(
    (other) => other.height > name.height && listFollowing(other, [name], ROW_REACH).length > 0,
  );
  if (above && !areSameName(above.text, name.text)) return `${above.text} ${name.text}`;
  const [below] = listFollowing(name, names, ROW_REACH);
  return below && !hasCompanyWord(name.text) && hasCompanyWord(below.text)
    ? `${name.text} ${below.text}`
    : name.text;
}

/** Returns the supplier's name from the letterhead above `tableTop`, or else from the address for payments. */
export function findSupplierName(rows: PrintedRow[], tableTop: number): string | null {
  const phrases = rows.flatMap(({ words }) => splitPhrases(words, MAX_SPACE_TEXT_HEIGHTS));
  const buyers = listLabelledNames(phrases, BUYER_LABEL_PATTERN);
  const payees = listLabelledNames(phrases, PAYEE_LABEL_PATTERN);
  const names = phrases.filter(
    (phrase) => isName(phrase) && (phrase.y < tableTop || payees.includes(phrase)),
  );
  const textHeight = calculateMedian(phrases.map(({ height }) => height));
  const pageTop = rows[0]?.y ?? 0;

  function scoreName(name: Phrase): number {
    const isAmong = (others: Phrase[]): number =>
      Number(others.some(({ text }) => areSameName(text, name.text)));
    const isAboveAddress = listFollowing(name, phrases, ROW_REACH).some(
      ({ text }) => isAddress(text) && /[A-Z]{2}/i.test(text),
    );
    return (
      Math.min(SCORE.maxSize, name.height / textHeight) +
      SCORE.companyWord * Number(hasCompanyWord(name.text)) +
      SCORE.aboveAddress * Number(isAboveAddress) +
      SCORE.confirmed * Number(names.some(({ text }) => extendsName(text, name.text))) +
      SCORE.payee * isAmong(payees) +
      SCORE.buyer * isAmong(buyers) +
      SCORE.depth * Math.min(1, (name.y - pageTop) / (tableTop - pageTop || 1))
    );
  }
  const [best] = names
    .map((name) => ({ name, score: scoreName(name) }))
    .sort((first, second) => second.score - first.score);
  return best && best.score > 0 ? completeName(best.name, names).slice(0, LIMITS.nameLength) : null;
}
