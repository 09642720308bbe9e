export const SPREADSHEET_FORMATS = ['xlsx', 'csv'] as const;
export type SpreadsheetFormat = (typeof SPREADSHEET_FORMATS)[number];

/** A workbook is built in memory. CSV is streamed and has no limit. */
export const MAX_XLSX_EXPORT_ROWS = 50_000;
