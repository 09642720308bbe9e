/** A string is written as text and a number as a number. Null is an empty cell. */
export type SpreadsheetValue = string | number | null;

export interface SpreadsheetColumn<Row> {
  header: string;
  getValue: (row: Row) => SpreadsheetValue;
  /** The width in characters. XLSX only. */
  width?: number;
  /** An Excel number format, such as `#,##0.00`. XLSX only. */
  numberFormat?: string;
  /** The values are texts such as "2027-01-31 23:30:00", which XLSX stores as dates. */
  isLocalTime?: boolean;
}

export interface Spreadsheet<Row> {
  columns: readonly SpreadsheetColumn<Row>[];
  rows: AsyncIterable<Row> | Iterable<Row>;
}
