import { DEFAULT_SHELF_CODE, normalizeShelfCode } from '../codes/shelf-code';
import { compareText } from '../primitives/text';
import type { ImportRecord } from '../wire/import-fields';
import { isSkipDecision, skipRow, type ExistingBin, type SkipDecision } from './plan';
import { isResavedAs, isResavedDate, isSameText, type TextIndex } from './resaved-text';

/** Where a record puts its part. */
export interface ShelfMatch {
  code: string;
  /** The part's bin on that shelf. It may be archived. */
  bin: ExistingBin | undefined;
  /** The part's active bins on the location's other shelves. */
  otherBins: ExistingBin[];
  /** One of `otherBins` that no record names, so it may have moved to `code`. */
  movableBin?: ExistingBin;
  /** A bin that an undo emptied and no record names. The record's stock is a correction of its stock, on `code`. */
  undoneBin?: ExistingBin;
}

/** What one location holds of one part, and the file's records for them. */
export interface Holding {
  records: readonly ImportRecord[];
  /** Archived ones included. */
  bins: readonly ExistingBin[];
  /** The shelves of every part in the location. */
  locationCodes: TextIndex<string>;
}

/** Returns the code that `shelf` stands for, which is 01 for "1" if a spreadsheet has saved the file. */
function resolveShelfCode(
  shelf: string,
  fileCodes: ReadonlySet<string>,
  { bins, locationCodes }: Holding,
): string | SkipDecision {
  const code = normalizeShelfCode(shelf);
  const [bin, otherBin] = bins.filter(
    (candidate) =>
      !candidate.archived &&
      (candidate.code === code || (!fileCodes.has(candidate.code) && isSameText(candidate.code, shelf))),
  );
  if (bin && otherBin)
    return skipRow(
      `Shelf “${shelf}” could be ${bin.code} or ${otherBin.code}. List both as they are written.`,
    );
  if (bin) return bin.code;
  const similarCodes = locationCodes.findItems(shelf);
  if (similarCodes.includes(code)) return code;
  const [originalCode, otherCode] = similarCodes.filter((candidate) => isResavedAs(candidate, shelf));
  if (originalCode !== undefined && otherCode === undefined) return originalCode;
  return isResavedDate(shelf) ? skipRow(`Shelf “${shelf}” was turned into a date by a spreadsheet`) : code;
}

/** Returns the shelf of a record that names none: one that the part has, preferably one that no other record names. */
function getUsualCode(bins: readonly ExistingBin[], namedCodes: { has(code: string): boolean }): string {
  const [bin] = bins
    .slice()
    .sort(
      (left, right) =>
        Number(left.archived) - Number(right.archived) ||
        Number(namedCodes.has(left.code)) - Number(namedCodes.has(right.code)) ||
        Number(right.code === DEFAULT_SHELF_CODE) - Number(left.code === DEFAULT_SHELF_CODE) ||
        compareText(left.code, right.code),
    );
  return bin?.code ?? DEFAULT_SHELF_CODE;
}

/** Pairs the records on new shelves with the bins that the file leaves out: equal quantities first, then in order. */
function assignMovableBins(
  matches: readonly [ImportRecord, ShelfMatch][],
  unnamedBins: readonly ExistingBin[],
): void {
  const freeBins = new Set(unnamedBins);
  for (const needsEqualQuantity of [true, false]) {
    for (const [record, match] of matches) {
      if (match.movableBin || match.bin?.archived === false) continue;
      match.movableBin = Array.from(freeBins).find(
        (bin) => !needsEqualQuantity || bin.quantity === record.quantity,
      );
      if (match.movableBin) freeBins.delete(match.movableBin);
    }
  }
}

/** Whether `bin` is as an undo leaves one that its import had created with stock. */
function isUndoneBin({ archived, stock_history, min_level, max_level }: ExistingBin): boolean {
  return archived && stock_history === 'opening' && min_level === 0 && max_level === null;
}

/** Gives each record its shelf. Of several records for one shelf, the first is used. */
export function matchShelves(holding: Holding): [ImportRecord, ShelfMatch | SkipDecision][] {
  const { records, bins } = holding;
  const activeBins = bins
    .filter((bin) => !bin.archived)
    .sort((left, right) => compareText(left.code, right.code));
  const fileCodes = new Set(records.map(({ shelf = '' }) => normalizeShelfCode(shelf)));
  const firstRows = new Map<string, number>();
  const matches: [ImportRecord, ShelfMatch][] = [];
  const skippedRecords: [ImportRecord, SkipDecision][] = [];

  function claimShelf(record: ImportRecord, code: string | SkipDecision): void {
    if (isSkipDecision(code)) {
      skippedRecords.push([record, code]);
    } else if (firstRows.has(code)) {
      const reason = `Row ${firstRows.get(code)} has this part on the same shelf. That row is used.`;
      skippedRecords.push([record, skipRow(reason)]);
    } else {
      firstRows.set(code, record.row);
      const otherBins = activeBins.filter((bin) => bin.code !== code);
      matches.push([record, { code, bin: bins.find((bin) => bin.code === code), otherBins }]);
    }
  }

  for (const record of records) {
    if (record.shelf !== undefined) claimShelf(record, resolveShelfCode(record.shelf, fileCodes, holding));
  }
  const usualCode = getUsualCode(bins, firstRows);
  for (const record of records) {
    if (record.shelf === undefined) claimShelf(record, usualCode);
  }
  assignMovableBins(
    matches,
    activeBins.filter((bin) => !firstRows.has(bin.code)),
  );
  const undoneBins = bins.filter((bin) => isUndoneBin(bin) && !firstRows.has(bin.code));
  for (const [record, match] of matches) {
    if (record.quantity && !match.bin && !match.movableBin) match.undoneBin = undoneBins.shift();
  }
  return [...matches, ...skippedRecords];
}
