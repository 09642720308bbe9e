import type { CommandBody } from '../commands/registry';
import { findJob } from '../jobs/job';
import { findProductSupplier } from '../orders/product-suppliers';
import { getCurrentRow } from '../rows/current-row';
import type { RowReader } from '../rows/row-store';
import type { Tables } from '../rows/tables';
import type { PlanStep } from './plan';

/** The columns that an import can set. Undoing it compares and restores these. */
const JOURNAL_COLUMNS = {
  bins: ['product_id', 'code', 'quantity', 'min_level', 'max_level', 'archived'],
  jobs: ['number', 'property_id', 'visits'],
  locations: ['name', 'kind'],
  product_suppliers: ['supplier_id', 'part_number', 'pack_size'],
  products: ['sku', 'name', 'barcode', 'unit', 'unit_cost', 'sell_price', 'off_catalog'],
  properties: ['label', 'address_text'],
  suppliers: ['name', 'email', 'account_number', 'instructions'],
} as const satisfies { [Table in keyof Tables]?: readonly (keyof Tables[Table])[] };

export type JournalTable = keyof typeof JOURNAL_COLUMNS;
export type JournalValues<Table extends JournalTable> = Pick<
  Tables[Table],
  (typeof JOURNAL_COLUMNS)[Table][number] & keyof Tables[Table]
>;

/** What one step of an import did to one row. `row` and `title` are those of the step. */
export interface RowChange<Table extends JournalTable> extends Pick<PlanStep, 'row' | 'title'> {
  table: Table;
  id: string;
  /** Null when the import created the row. */
  before: JournalValues<Table> | null;
  after: JournalValues<Table>;
}

export type JournalEntry = { [Table in JournalTable]: RowChange<Table> }[JournalTable];

/** The row that a step writes, as it is at one moment. */
export type JournalSubject = {
  [Table in JournalTable]: { table: Table; value: Tables[Table] | undefined };
}[JournalTable];

/** An import brings back an archived row only in place of creating it, so such a row counts as absent. */
function omitArchived<Row extends { archived: boolean }>(row: Row | undefined): Row | undefined {
  return row?.archived ? undefined : row;
}

export function readCommandSubject(rows: RowReader, command: CommandBody): JournalSubject {
  switch (command.kind) {
    case 'create_product':
    case 'update_product':
    case 'archive_product':
      return { table: 'products', value: omitArchived(getCurrentRow(rows, 'products', command.product_id)) };
    case 'create_property':
    case 'update_property':
      return {
        table: 'properties',
        value: omitArchived(getCurrentRow(rows, 'properties', command.property_id)),
      };
    case 'save_job':
      return { table: 'jobs', value: findJob(rows, command.job_number) };
    case 'create_location':
    case 'restore_location':
      return { table: 'locations', value: omitArchived(rows.getRow('locations', command.location_id)) };
    case 'create_supplier':
    case 'update_supplier':
      return { table: 'suppliers', value: omitArchived(rows.getRow('suppliers', command.supplier_id)) };
    case 'set_product_suppliers': {
      const [line] = command.lines;
      return { table: 'product_suppliers', value: line && findProductSupplier(rows, line.product_id) };
    }
    default:
      throw new Error(`The import journal has no subject for a command of kind ${command.kind}`);
  }
}

function pickJournalValues({ table, value }: JournalSubject): object | null {
  if (!value) return null;
  return Object.fromEntries(
    JOURNAL_COLUMNS[table].map((column) => [column, value[column as keyof typeof value]]),
  );
}

/** Returns the entry for a step whose subject went from `before` to `after`, or none if the row is still absent. */
export function listJournalEntries(
  { row, title }: PlanStep,
  before: JournalSubject,
  after: JournalSubject,
): JournalEntry[] {
  if (!after.value) return [];
  const values = { before: pickJournalValues(before), after: pickJournalValues(after) };
  return [{ row, title, table: after.table, id: after.value.id, ...values } as JournalEntry];
}
