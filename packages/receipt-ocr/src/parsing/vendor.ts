import { LIMITS } from '@fti/domain/limits';
import { getMedian } from '../statistics';
import { containsApproximately, toLetters } from './fuzzy-text';
import { repairLetters } from './item-text';
import type { Row } from './tokens';

interface VendorCandidate {
  name: string;
  score: number;
}

const MAX_LETTERHEAD_ROWS = 8;
const BLOCK_GAP_ROW_HEIGHTS = 2;
const TRAILING_PHONE_PATTERN = /\W*(TEL|PHONE)?\W*\d{3}\W{1,3}\d{3}\W{1,3}\d{4}\s*$/i;
const LEGAL_FORM_PATTERN = /\b(INC|LLC|LTD|PLC|CORP|CO|COMPANY|S\/B)\b\.?$|SDN|BHD/i;
const TRADE_PATTERN =
  /SUPPL(Y|IES)|HARDWARE|PLUMBING|ELECTRIC|HVAC|LUMBER|WHOLESALE|DISTRIBUT|TRADING|ENTERPRISE|TOOLS/i;
const ADDRESS_PATTERN =
  /^(NO\W*|LOT ?)?\d+\w?[ ,].*[A-Z]{2}|^(NO|LOT)\W*\d|\b[A-Z]{2},? ?\d{5}|\d{3}\W{1,3}\d{4}|, ?[A-Z]{2}$/i;
const BOILERPLATE_PATTERN =
  /INVOICE|RECEIPT|WELCOME|THANK|COPY|CASHIER|MANAGER|SURVEY|FEEDBACK|CHANCE|WWW|\.COM|@|\bREG\b|^\W*(SALE|CASH|STORE)\W*\d*$|\b(YOUR?|WE|OUR)\b/i;
/** Slogans are punctuated as sentences or promise something. */
const SLOGAN_PATTERN = /[a-z]{4}[.:!]\W*$|\b(MORE|LESS|SAVE|SAVINGS?|PRICES|BETTER|EVERY)\b|^More/i;
const MENTION_PATTERNS = [
  /(?:WELCOME ?TO|(?:SHOPPING|SHOP) ?AT|FOR ?(?:CHOOSING|VISITING|SHOPPING(?! ?AT| ?WITH))) ?(?!US\b|OUR\b|YOUR\b)([A-Z][\w'&. -]{2,40}?)[.!*\s]*$/i,
  /^([\w'& -]{3,30}?) ?RESERVES ?THE/i,
];
const DOMAIN_PATTERN = /(?<![\w-]|@ )([A-Z][A-Z\d-]{2,})\. ?(?:C[O0]M|NET|CO\.|US\b|CA\b)/gi;

/** Returns the words in `rows` that spell `letters`, so that a web address gets its spaces back. */
function findSpelling(rows: Row[], letters: string): string | undefined {
  const pattern = new RegExp(`\\b${Array.from(letters).join("[ '&-]{0,3}")}\\b(?!\\. ?[A-Z]{2})`, 'i');
  return rows
    .map(({ text }) => pattern.exec(repairLetters(text))?.[0])
    .find((spelling) => spelling !== undefined);
}

/** Returns the names by which the receipt's sentences and web addresses refer to the store. */
function listMentions(rows: Row[]): string[] {
  const phrases = rows.flatMap(({ text }) =>
    MENTION_PATTERNS.flatMap((pattern) => pattern.exec(repairLetters(text))?.[1] ?? []),
  );
  const domains = rows.flatMap(({ text }) =>
    Array.from(text.matchAll(DOMAIN_PATTERN), ([, domain = '']) => domain.replace(/^W{3}/i, '')),
  );
  return [...phrases, ...domains.map((domain) => findSpelling(rows, toLetters(domain)) ?? domain)].filter(
    (name) => toLetters(name).length >= 3,
  );
}

function areSameName(first: string, second: string): boolean {
  const [shorter = '', longer = ''] = [toLetters(first), toLetters(second)].sort(
    (left, right) => left.length - right.length,
  );
  return containsApproximately(longer, shorter, Math.floor(shorter.length / 6));
}

function isPossibleName({ text }: Row): boolean {
  const letterCount = toLetters(text).length;
  return (
    letterCount >= 3 &&
    !BOILERPLATE_PATTERN.test(text) &&
    (LEGAL_FORM_PATTERN.test(text) || !ADDRESS_PATTERN.test(text))
  );
}

/** An invoice prints its title or phone number level with the name, so this returns the name's part of the row. */
function selectNameBlock(row: Row): Row {
  const blocks = row.tokens
    .map(({ text, left }, index) =>
      left - (row.tokens[index - 1]?.right ?? left) > BLOCK_GAP_ROW_HEIGHTS * row.height ? `\n${text}` : text,
    )
    .join(' ')
    .split('\n')
    .map((text) => ({ ...row, text: text.replace(TRAILING_PHONE_PATTERN, '').trim() }));
  return blocks.find(isPossibleName) ?? row;
}

/** A long name wraps, which leaves its trade or legal form on the following rows. */
function joinWrappedName(rows: Row[]): string {
  const parts: string[] = [];
  for (const row of rows.slice(0, 3)) {
    const [first] = parts;
    const isCompanyText = LEGAL_FORM_PATTERN.test(row.text) || TRADE_PATTERN.test(row.text);
    if (first !== undefined && (!isCompanyText || !isPossibleName(row) || areSameName(first, row.text)))
      break;
    parts.push(row.text);
    if (LEGAL_FORM_PATTERN.test(row.text)) break;
  }
  return parts.join(' ');
}

function listLetterheadCandidates(letterheadRows: Row[], textHeight: number): VendorCandidate[] {
  const rows = letterheadRows
    .map(selectNameBlock)
    .filter(({ text }) => toLetters(text).length >= 3)
    .slice(0, MAX_LETTERHEAD_ROWS);
  return rows.flatMap((row, index) => {
    if (!isPossibleName(row)) return [];
    const name = joinWrappedName(rows.slice(index));
    const rowsAbove = rows.slice(0, index);
    let score = 2 + Math.min(2, row.height / textHeight) - 0.75 * rowsAbove.filter(isPossibleName).length;
    if (LEGAL_FORM_PATTERN.test(name) || TRADE_PATTERN.test(name)) score += 2;
    else if (SLOGAN_PATTERN.test(name)) score -= 3;
    if (rowsAbove.some(({ text }) => ADDRESS_PATTERN.test(text))) score -= 1.5;
    return [{ name, score }];
  });
}

/** Returns the store's name from the letterhead or, where that is only a logo, from the small print. */
export function findVendor(letterheadRows: Row[], allRows: Row[]): string | null {
  const mentions = listMentions(allRows).map((name) => ({ name, score: 3.5 }));
  const candidates = [
    ...listLetterheadCandidates(letterheadRows, getMedian(allRows.map(({ height }) => height))),
    ...mentions,
  ];
  const [best] = candidates
    .map((candidate) => {
      const others = mentions.includes(candidate) ? candidates : mentions;
      const isConfirmed = others.some(
        (other) => other !== candidate && areSameName(other.name, candidate.name),
      );
      return { name: candidate.name, score: candidate.score + (isConfirmed ? 2 : 0) };
    })
    .sort((left, right) => right.score - left.score);
  // A branch number would make each branch a different vendor.
  return best
    ? repairLetters(best.name)
        .replace(/(?<=\w.*) ?(STORE ?)?# ?\d.*$/i, '')
        .slice(0, LIMITS.nameLength)
    : null;
}
