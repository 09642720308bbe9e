import { toLetters } from '../layout/fuzzy-text';
import { repairLetters } from './item-text';
import type { Row } from './tokens';

const MENTION_PATTERNS = [
  /(?:WELCOME ?TO|(?:SHOPPING|SHOP) ?AT|FOR ?(?:CHOOSING|VISITING|SHOPPING(?! ?AT| ?WITH))) ?(?!US\b|OUR\b|YOUR\b)([A-Z][\w'&. -]{2,40}?)(?: ?# ?\d+)?[.!*\s]*$/i,
  /^([\w'& -]{3,30}?) ?RESERVES ?THE/i,
  // The prize of a customer survey.
  /\d00 ?(?!VISA|SHOPPING)([A-Z][A-Z'& -]{2,30}?) ?GIFT ?CARD/i,
];
const UNFINISHED_GREETING_PATTERN = /(WELCOME ?TO|SHOPPING ?AT|FOR ?CHOOSING)$/i;
const DOMAIN_PATTERN = /(?<![\w-]|@ [\w.]*)([A-Z][A-Z\d-]{2,})\. ?(?:C[O0]M|NET|CO\.|US\b|CA\b)/gi;
const THIRD_PARTY_PATTERN = /FACEBOOK|TWITTER|INSTAGRAM|(POWERED|SYSTEM|SOFTWARE) ?BY/i;

/** Returns the words in `rows` that spell `letters`, so that a web address gets its spaces back. */
function findSpelling(rows: Row[], letters: string): string | undefined {
  const pattern = new RegExp(`\\b${Array.from(letters).join("[ '&-]{0,3}")}\\b(?!\\. ?[A-Z]{2})`, 'i');
  return rows
    .map(({ text }) => pattern.exec(repairLetters(text))?.[0])
    .find((spelling) => spelling !== undefined);
}

function listPhraseNames(rows: Row[]): string[] {
  return rows
    .map(({ text }, index) =>
      UNFINISHED_GREETING_PATTERN.test(text) ? `${text} ${rows[index + 1]?.text ?? ''}` : text,
    )
    .flatMap((text) => MENTION_PATTERNS.flatMap((pattern) => pattern.exec(repairLetters(text))?.[1] ?? []));
}

function listDomainNames(rows: Row[]): string[] {
  return rows
    .filter(({ text }, index) => !THIRD_PARTY_PATTERN.test(`${rows[index - 1]?.text ?? ''} ${text}`))
    .flatMap(({ text }) =>
      Array.from(text.matchAll(DOMAIN_PATTERN), ([, domain = '']) => domain.replace(/^W{3}/i, '')),
    )
    .map((domain) => findSpelling(rows, toLetters(domain)) ?? domain);
}

/** Returns the names by which the receipt's sentences and web addresses refer to the store. */
export function listMentions(rows: Row[]): string[] {
  return [...listPhraseNames(rows), ...listDomainNames(rows)].filter((name) => toLetters(name).length >= 3);
}
