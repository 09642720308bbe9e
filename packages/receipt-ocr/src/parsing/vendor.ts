import { LIMITS } from '@fti/domain/primitives/limits';
import { calculateMedian } from '@fti/domain/primitives/statistics';
import { containsApproximately, toLetters } from '../layout/fuzzy-text';
import { repairLetters } from './item-text';
import type { Row } from './tokens';
import { listMentions } from './vendor-mentions';

interface VendorCandidate {
  name: string;
  score: number;
}

const MAX_LETTERHEAD_ROWS = 8;
const MAX_NAME_ROWS = 3;
const LARGE_TEXT_RATIO = 1.5;
/** Evidence for and against a text being the name. A letterhead row also scores its relative height, up to 2. */
const SCORE = {
  letterhead: 2,
  mention: 3.5,
  confirmed: 2,
  companyWord: 2,
  slogan: -3,
  perNameAbove: -0.75,
  belowAddress: -2,
  minimum: 1.1,
} as const;
const BLOCK_GAP_ROW_HEIGHTS = 2;
const TRAILING_PHONE_PATTERN = /\W*(TEL|PHONE)?\W*\d{3}\W{1,3}\d{3}\W{1,3}\d{4}\s*$/i;
const LEGAL_FORM_PATTERN = /\b(INC|LLC|LTD|PLC|CORP|CO|COMPANY|S\/B)\b\.?( ?\(.*\))?$|SDN|BHD/i;
const TRADE_PATTERN =
  /SUPPL(Y|IES)|HARDWARE|PLUMBING|ELECTRIC|HVAC|LUMBER|WHOLESALE|DISTRIBUT|TRADING|ENTERPRISE|TOOLS|MACHINERY|MARKETING|TIMBER|REFRIGERATION/i;
const ADDRESS_PATTERN =
  /^(NO\W*|LOT ?)?\d[\dO]*\w?[ ,].*[A-Z]{2}|^\d{3,}[A-Z]{3}|^(NO|LOT)\W*\d|\b[A-Z]{2},? ?\d{5}|\d{3}\W{1,3}\d{4}|, ?(?!CO)[A-Z]{2}$/i;
/** A name can start with a short number, as an address does, but has no street word or comma. */
const NUMBERED_NAME_PATTERN = /^\d\d? [A-Z][A-Z &'./-]+(\(.*\))?$/i;
const STREET_WORD_PATTERN =
  /\b(ST|STREET|AVE|AVENUE|RD|ROAD|DR|DRIVE|LN|LANE|BLVD|PKWY|HWY|PLAZA|SQUARE|PLACE|JALAN|JLN)\b|WAY\b/i;
const BOILERPLATE_PATTERN =
  /INVOICE|RECEIPT|WELCOME|THANK|COPY|CASHIER|MANAGER|SURVEY|FEEDBACK|CHANCE|WWW|\.COM|@|\bREG\b|^\W*(SALE|CASH|STORE)\W*\d*$|\b(YOUR?|WE|OUR)\b/i;
/** Slogans are punctuated as sentences or promise something. */
const SLOGAN_PATTERN = /[a-z]{4}[.:!]\W*$|\b(MORE|LESS|SAVE|SAVINGS?|PRICES|BETTER|EVERY)\b/i;
/** Left in the name, it would make each branch a different vendor. */
const BRANCH_NUMBER_PATTERN = /(?<=\w.*) ?(STORE ?)?# ?\d.*$/i;

export function areSameName(first: string, second: string): boolean {
  const [shorter = '', longer = ''] = [toLetters(first), toLetters(second)].sort(
    (left, right) => left.length - right.length,
  );
  return containsApproximately(longer, shorter, Math.floor(shorter.length / 6));
}

/** True when `fullName` is `name` followed by at least one more word. */
export function extendsName(fullName: string, name: string): boolean {
  return new RegExp(`^${toLetters(name)}[A-Z]{3}`).test(toLetters(fullName));
}

export function isAddress(text: string): boolean {
  return ADDRESS_PATTERN.test(text) && (!NUMBERED_NAME_PATTERN.test(text) || STREET_WORD_PATTERN.test(text));
}

/** True for a slogan, also when only the row that completes its sentence shows that it is one. */
function isSlogan(text: string, nextText = ''): boolean {
  const sentence =
    /^[a-z]+ /.test(nextText) && /^[A-Z][a-z]* [a-z ]+$/.test(text) ? `${text} ${nextText}` : text;
  return SLOGAN_PATTERN.test(sentence) && !LEGAL_FORM_PATTERN.test(text);
}

export function isPossibleName({ text }: { text: string }): boolean {
  return toLetters(text).length >= 3 && !BOILERPLATE_PATTERN.test(text) && !isAddress(text);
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

export function hasCompanyWord(text: string): boolean {
  return LEGAL_FORM_PATTERN.test(text) || TRADE_PATTERN.test(text);
}

/** A name wraps onto the rows in the same large type, or up to the row with its trade or legal form. */
function joinWrappedName(first: Row, nextRows: Row[], textHeight: number): string {
  const rows = [first];
  for (const row of nextRows.slice(0, MAX_NAME_ROWS - 1)) {
    const isComplete = rows.some(({ text }) => LEGAL_FORM_PATTERN.test(text));
    if (
      isComplete ||
      !isPossibleName(row) ||
      SLOGAN_PATTERN.test(row.text) ||
      areSameName(first.text, row.text)
    )
      break;
    rows.push(row);
  }
  const isLarge = ({ height }: Row): boolean => height > LARGE_TEXT_RATIO * textHeight;
  const lastIndex = rows.findLastIndex(
    (row) => row === first || hasCompanyWord(row.text) || (isLarge(first) && isLarge(row)),
  );
  return rows
    .slice(0, lastIndex + 1)
    .map(({ text }) => text)
    .join(' ');
}

function listLetterheadCandidates(letterheadRows: Row[], textHeight: number): VendorCandidate[] {
  const wholeRows = letterheadRows
    .filter(({ text }) => toLetters(text).length >= 3)
    .slice(0, MAX_LETTERHEAD_ROWS);
  const rows = wholeRows.map(selectNameBlock);
  const addressIndex = wholeRows.findIndex(({ text }) => isAddress(text));
  return rows.flatMap((row, index) => {
    if (!isPossibleName(row)) return [];
    const name = index === addressIndex ? row.text : joinWrappedName(row, rows.slice(index + 1), textHeight);
    let score = SCORE.letterhead + Math.min(2, row.height / textHeight);
    score += SCORE.perNameAbove * rows.slice(0, index).filter(isPossibleName).length;
    if (hasCompanyWord(name)) score += SCORE.companyWord;
    if (isSlogan(name, rows[index + 1]?.text)) score += SCORE.slogan;
    if (addressIndex >= 0 && index > addressIndex) score += SCORE.belowAddress;
    return [{ name, score }];
  });
}

/** Returns the store's name from the letterhead or, where that is only a logo, from the small print. */
export function findVendor(letterheadRows: Row[], allRows: Row[]): string | null {
  const mentions: VendorCandidate[] = listMentions(allRows).map((name) => ({ name, score: SCORE.mention }));
  const letterheadNames = listLetterheadCandidates(
    letterheadRows,
    calculateMedian(allRows.map(({ height }) => height)),
  );
  const candidates = [...letterheadNames, ...mentions];
  const [best] = candidates
    .map((candidate) => {
      const others = mentions.includes(candidate) ? candidates : mentions;
      const isConfirmed = others.some(
        (other) => other !== candidate && areSameName(other.name, candidate.name),
      );
      return { name: candidate.name, score: candidate.score + (isConfirmed ? SCORE.confirmed : 0) };
    })
    .filter(({ score }) => score >= SCORE.minimum)
    .sort((left, right) => right.score - left.score);
  if (!best) return null;
  // A logo often shows only the first word of the name.
  const { name } =
    letterheadNames.find((other) => !SLOGAN_PATTERN.test(other.name) && extendsName(other.name, best.name)) ??
    best;
  return repairLetters(name).replace(BRANCH_NUMBER_PATTERN, '').slice(0, LIMITS.nameLength);
}
