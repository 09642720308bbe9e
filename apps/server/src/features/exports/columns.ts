import { isAmbiguous, parseNumberReadings } from '@fti/domain/imports/numbers';
import {
  FIELD_LABELS,
  SUPPLIER_FIELDS,
  type ImportField,
  type ImportKind,
} from '@fti/domain/wire/import-fields';
import type { SpreadsheetFormat } from '@fti/domain/wire/spreadsheets';
import type { SpreadsheetColumn, SpreadsheetValue } from '../../infrastructure/spreadsheets/spreadsheet';

export type ExportRow = Partial<Record<ImportField, SpreadsheetValue>>;

const PRODUCT_FIELDS = ['sku', 'name', 'barcode', 'unit', 'unit_cost'] as const;

const EXPORTED_FIELDS: Record<ImportKind, readonly ImportField[]> = {
  catalog: [...PRODUCT_FIELDS, 'off_catalog', ...SUPPLIER_FIELDS, 'sell_price'],
  bins: ['location', 'location_kind', 'shelf', ...PRODUCT_FIELDS, 'quantity', 'min', 'max'],
  properties: ['label', 'address'],
  jobs: ['job_number', 'customer', 'address', 'job_date', 'technicians'],
};

const COLUMN_WIDTHS: Partial<Record<ImportField, number>> = {
  sku: 20,
  name: 48,
  label: 32,
  customer: 32,
  address: 56,
  supplier: 28,
  supplier_email: 28,
  supplier_part_number: 20,
};

/** Writes 1.125 as 1.1250, which an import cannot take for 1125. */
function disambiguateNumber(value: SpreadsheetValue | undefined): SpreadsheetValue | undefined {
  return typeof value === 'number' && isAmbiguous(parseNumberReadings(String(value))) ? `${value}0` : value;
}

/** The headers are the import's own field labels, so it recognizes every column. */
export function listExportColumns(
  kind: ImportKind,
  format: SpreadsheetFormat,
): SpreadsheetColumn<ExportRow>[] {
  return EXPORTED_FIELDS[kind].map((field) => ({
    header: FIELD_LABELS[field],
    width: COLUMN_WIDTHS[field],
    getValue: (row) => (format === 'csv' ? disambiguateNumber(row[field]) : row[field]) ?? null,
  }));
}
