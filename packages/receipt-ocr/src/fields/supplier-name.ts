import { LIMITS } from '@fti/domain/primitives/limits';
import { calculateMedian } from '@fti/domain/primitives/statistics';
import type { Phrase, PrintedRow } from '../layout/printed-rows';
import { toLetters } from '../layout/fuzzy-text';
import { areSameName, extendsName, hasCompanyWord, isAddress, isPossibleName } from '../parsing/vendor';
import { getGap } from '../text-box';

const BUYER_LABEL_PATTERN =
  /^((BILL|SOLD|SHIP|DELIVER|INVOICE)(ED|PED)?(TO|ADDRESS)|(BILLING|SHIPPING)ADDRESS)/;
const REMIT_LABEL_PATTERN = /REMIT|PAYMENTS?TO|PAYABLETO/;
const FORM_WORDS_PATTERN =
  /:|\b(CREDIT|MEMO|PACKING|SLIP|TICKET|ORDER|QUOTE|QUOTATION|ACKNOWLEDGE?MENT|PAGE|DATE|NUMBER|ACCOUNT|TERMS|ORIGINAL|TOTAL|SHIP|REMIT|PAYMENT|TO)\b/i;
/** An address block starts within this distance below its label, and its rows follow within the smaller one. */
const LABEL_REACH_TEXT_HEIGHTS = 5;
const ROW_REACH_TEXT_HEIGHTS = 2;
const SCORE = {
  companyWord: 1.5,
  aboveAddress: 1.5,
  remitTo: 4,
  repeated: 1,
  buyer: -6,
  maxSize: 2.5,
  pageDepth: -4,
} as const;

/** Returns the phrases that start below or beside `label`, within `reach` of its heights. */
function listFollowing(label: Phrase, phrases: Phrase[], reach: number, maxGap: number): Phrase[] {
  return phrases.filter(
    (phrase) =>
      phrase !== label &&
      phrase.y > label.y - label.height / 2 &&
      phrase.y < label.y + reach * label.height &&
      phrase.right > label.left &&
      getGap(phrase, label) < maxGap * label.height,
  );
}

/** Returns the supplier's name from the letterhead above `tableTop`, or else from the address for payments. */
export function findSupplierName(rows: PrintedRow[], tableTop: number): string | null {
  const phrases = rows.flatMap((row) => row.phrases);
  const listLabelled = (pattern: RegExp): Phrase[] =>
    phrases
      .filter(({ text }) => pattern.test(toLetters(text)))
      .flatMap((label) =>
        listFollowing(label, phrases, LABEL_REACH_TEXT_HEIGHTS, 4).filter(isName).slice(0, 1),
      );
  const [buyers, payees] = [listLabelled(BUYER_LABEL_PATTERN), listLabelled(REMIT_LABEL_PATTERN)];
  const names = phrases.filter(
    (phrase) => isName(phrase) && (phrase.y < tableTop || payees.includes(phrase)),
  );
  const textHeight = calculateMedian(phrases.map(({ height }) => height));
  const top = rows[0]?.y ?? 0;

  function scoreName(name: Phrase): number {
    const isAboveAddress = listFollowing(name, phrases, ROW_REACH_TEXT_HEIGHTS, 0).some(({ text }) =>
      isAddress(text),
    );
    return (
      Math.min(SCORE.maxSize, name.height / textHeight) +
      SCORE.companyWord * Number(hasCompanyWord(name.text)) +
      SCORE.aboveAddress * Number(isAboveAddress) +
      SCORE.remitTo * Number(payees.some(({ text }) => areSameName(text, name.text))) +
      SCORE.repeated * Number(names.some(({ text }) => extendsName(name.text, text))) +
      SCORE.buyer * Number(buyers.some(({ text }) => areSameName(text, name.text))) +
      SCORE.pageDepth * Math.min(1, (name.y - top) / (tableTop - top || 1))
    );
  }
  const [best] = names
    .map((name) => ({ name, score: scoreName(name) }))
    .sort((first, second) => second.score - first.score);
  if (!best || best.score < 0) return null;
  // A logo often has the name's first word above the rest.
  const [rest] = listFollowing(best.name, names, ROW_REACH_TEXT_HEIGHTS, 0);
  const [start] = names.filter(
    (name) =>
      name.height > best.name.height &&
      listFollowing(name, [best.name], ROW_REACH_TEXT_HEIGHTS, 0).length > 0,
  );
  const parts = [
    start,
    best.name,
    rest && !hasCompanyWord(best.name.text) && hasCompanyWord(rest.text) ? rest : undefined,
  ];
  return parts
    .flatMap((part) =>
      part && (part === best.name || !areSameName(part.text, best.name.text)) ? [part.text] : [],
    )
    .join(' ')
    .slice(0, LIMITS.nameLength);
}

function isName(phrase: Phrase): boolean {
  return isPossibleName(phrase) && !FORM_WORDS_PATTERN.test(phrase.text) && !/\d{3}/.test(phrase.text);
}
