import { isValidGtin, UPC_A_LENGTH } from '../codes/barcode';
import { validatePackSize } from '../orders/packs';
import { LIMITS } from '../primitives/limits';
import { calculateUnitCost, validateUnitCost, validateUnitPrice } from '../primitives/money';
import { validateQuantity } from '../primitives/quantity';
import { FIELD_LABELS, type ImportField, type NumberField, type TextField } from '../wire/import-fields';
import type { DecimalMark } from '../wire/imports';
import { getCellText, isPlaceholder, roundToSpreadsheetPrecision, truncateText, type Cell } from './cells';
import { isAmbiguous, listValidMarks, parseNumberReadings } from './numbers';

const MAX_QUOTED_LENGTH = 40;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+e\+?|e\+)\d{1,3}$/i;
/** What scientific notation with six significant digits becomes when it is formatted as a number again. */
const ROUNDED_BARCODE_PATTERN = /^[1-9]\d{5}0{6,}$/;
const SPREADSHEET_ERROR_PATTERN = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!|#+)$/;
const SMALLEST_INEXACT_INTEGER = 1e15;

const CODE_FIELDS: readonly TextField[] = ['sku', 'barcode', 'supplier_part_number', 'job_number'];
const DATE_FIELDS: readonly TextField[] = ['cost_date', 'job_date'];

const MAX_LENGTHS: Partial<Record<TextField, number>> = {
  sku: LIMITS.codeLength,
  unit: LIMITS.codeLength,
  supplier_part_number: LIMITS.codeLength,
  job_number: LIMITS.codeLength,
  technicians: LIMITS.noteLength,
  shelf: LIMITS.codeLength,
  barcode: LIMITS.barcodeLength,
};

/** A blank cell has neither a value nor a problem. A repaired one has both. */
export interface CellReading<Value> {
  value?: Value;
  problem?: string;
}

function describeCell(field: ImportField, text: string): string {
  return `${FIELD_LABELS[field]} “${truncateText(text, MAX_QUOTED_LENGTH)}”`;
}

function hasLostDigits(cell: Cell, text: string, field: TextField): boolean {
  if (typeof cell === 'number' && cell >= SMALLEST_INEXACT_INTEGER) return true;
  return (
    SCIENTIFIC_NOTATION_PATTERN.test(text) || (field === 'barcode' && ROUNDED_BARCODE_PATTERN.test(text))
  );
}

function findTextDefect(cell: Cell, text: string, field: TextField): string | undefined {
  if (cell instanceof Date && !DATE_FIELDS.includes(field)) return 'was turned into a date by a spreadsheet';
  if (SPREADSHEET_ERROR_PATTERN.test(text)) return 'is a spreadsheet error';
  if (CODE_FIELDS.includes(field) && hasLostDigits(cell, text, field)) return 'lost digits in a spreadsheet';
  const maxLength = MAX_LENGTHS[field] ?? LIMITS.nameLength;
  return text.length > maxLength ? `is longer than ${maxLength} characters` : undefined;
}

export function readText(cell: Cell, field: TextField): CellReading<string> {
  const text = getCellText(cell);
  if (text === '' || (field !== 'name' && field !== 'label' && isPlaceholder(text))) return {};
  if (field === 'barcode' && /^0+$/.test(text)) return {};
  const defect = findTextDefect(cell, text, field);
  return defect ? { problem: `${describeCell(field, text)} ${defect}` } : { value: text };
}

function hasShortUpcLength(text: string): boolean {
  return /^[1-9]\d{9,10}$/.test(text);
}

/** A code of another kind passes the check digit one time in ten, so every short code must pass it. */
export function hasStrippedUpcZeros(barcodeCells: readonly Cell[]): boolean {
  const shortCodes = barcodeCells.map(getCellText).filter(hasShortUpcLength);
  return shortCodes.length > 0 && shortCodes.every((code) => isValidGtin(code.padStart(UPC_A_LENGTH, '0')));
}

export function restoreUpcZeros(reading: CellReading<string>): CellReading<string> {
  if (reading.value === undefined || !hasShortUpcLength(reading.value)) return reading;
  const value = reading.value.padStart(UPC_A_LENGTH, '0');
  return {
    value,
    problem: `${describeCell('barcode', reading.value)} lost its leading zero, and is read as ${value}`,
  };
}

/** Returns NaN for a cell that is not a number, and undefined for one that needs a `decimalMark`. */
function parseNumberCell(cell: Cell, text: string, decimalMark: DecimalMark | undefined): number | undefined {
  if (typeof cell === 'number') return roundToSpreadsheetPrecision(cell);
  const readings = parseNumberReadings(text);
  const usedMark = isAmbiguous(readings) ? decimalMark : (listValidMarks(readings)[0] ?? '.');
  return usedMark && roundToSpreadsheetPrecision(readings[usedMark]);
}

function validateNumber(value: number, field: NumberField): string | undefined {
  if (field === 'unit_cost') return validateUnitCost(value);
  if (field === 'sell_price') return validateUnitPrice(value);
  if (field === 'pack_size') return validatePackSize(value) && 'The size is not a usable whole number';
  return validateQuantity(value, 'nonNegative');
}

export function readNumber(
  cell: Cell,
  field: NumberField,
  decimalMark: DecimalMark | undefined,
): CellReading<number> {
  const text = getCellText(cell);
  if (text === '' || isPlaceholder(text)) return {};
  const parsedValue = parseNumberCell(cell, text, decimalMark);
  if (parsedValue === undefined) return { problem: `${describeCell(field, text)} can be read two ways` };
  if (!Number.isFinite(parsedValue)) return { problem: `${describeCell(field, text)} is not a number` };
  // A cost is often a formula's result, such as a pack price divided by 12, so it is rounded. A quantity never is.
  const isMoney = field === 'unit_cost' || field === 'sell_price';
  const value = isMoney ? calculateUnitCost(parsedValue, 1) : parsedValue;
  const message = validateNumber(value, field);
  return message ? { problem: message.replace(/^The \w+/, () => describeCell(field, text)) } : { value };
}
