import { FIELD_LABELS, type ImportField, type ImportKind } from '@fti/domain/imports/fields';
import type { SpreadsheetColumn, SpreadsheetValue } from '../spreadsheets/spreadsheet';

export type ExportRow = Partial<Record<ImportField, SpreadsheetValue>>;

const PRODUCT_FIELDS = ['sku', 'name', 'barcode', 'unit', 'unit_cost'] as const;

const EXPORTED_FIELDS: Record<ImportKind, readonly ImportField[]> = {
  catalog: [...PRODUCT_FIELDS, 'off_catalog'],
  bins: ['location', 'location_kind', 'shelf', ...PRODUCT_FIELDS, 'quantity', 'min', 'max'],
  properties: ['label', 'address'],
};

const COLUMN_WIDTHS: Partial<Record<ImportField, number>> = { sku: 20, name: 48, label: 32, address: 56 };

/** The headers are the import's own field labels, so it recognizes every column. */
export function listExportColumns(kind: ImportKind): SpreadsheetColumn<ExportRow>[] {
  return EXPORTED_FIELDS[kind].map((field) => ({
    header: FIELD_LABELS[field],
    width: COLUMN_WIDTHS[field],
    getValue: (row) => row[field] ?? null,
  }));
}
