import type { BillingTables } from './billing';
import type { CostChange, Product, Property } from './catalog';
import type { CommandResult } from './command-results';
import type { CountLine, CycleCount } from './counts';
import type { HandoverAnswer } from './handovers';
import { JOB_SYNC_RULES, type JobTables } from './jobs';
import type { Kit } from './kits';
import type { DropOff, Location } from './locations';
import { ORDER_SYNC_RULES, type OrderTables } from './orders';
import type { Member, Organization } from './organization';
import type { ProductChange } from './product-changes';
import { PURCHASING_SYNC_RULES, type PurchasingTables } from './purchasing';
import { RECEIPT_SYNC_RULES, type ReceiptTables } from './receipts';
import { RETURN_SYNC_RULES, type ReturnTables } from './returns';
import type { SerialNumber } from './serial-numbers';
import type { Bin, Issue, Movement, MovementReview } from './stock';
import { TEMPLATE_SYNC_RULES, type TemplateTables } from './templates';

/** The row type of each business table, without the `org_id` and `version` that the server's writer adds. */
export interface Tables
  extends
    BillingTables,
    JobTables,
    OrderTables,
    PurchasingTables,
    ReceiptTables,
    ReturnTables,
    TemplateTables {
  organizations: Organization;
  members: Member;
  locations: Location;
  drop_offs: DropOff;
  products: Product;
  cost_changes: CostChange;
  product_changes: ProductChange;
  properties: Property;
  bins: Bin;
  movements: Movement;
  movement_reviews: MovementReview;
  handover_answers: HandoverAnswer;
  issues: Issue;
  serial_numbers: SerialNumber;
  kits: Kit;
  cycle_counts: CycleCount;
  count_lines: CountLine;
  command_results: CommandResult;
}

export type TableName = keyof Tables;
export type RowsByTable = { [Table in TableName]?: Tables[Table][] };

export const RETENTION_DAYS = 30;

export interface SyncRule<Column = string> {
  /** Devices keep a row while this timestamp column is null or less than `RETENTION_DAYS` old. */
  retentionColumn?: Column;
  /** They also keep it while a row of `table` names it in `column`, and that row's `closed_at` is null. */
  retainedBy?: { table: 'orders'; column: 'purchase_order_id' };
  /** Devices get only the rows of assigned locations. Managers also get their own, and read the rest online. */
  assignedLocationsOnly?: boolean;
  /** Devices get only the rows with their member's `member_id`. */
  ownRowsOnly?: boolean;
}

/** The tables that devices pull. A table without an entry stays on the server. */
export const SYNC_RULES: { [Table in TableName]?: SyncRule<keyof Tables[Table]> } = {
  organizations: {},
  members: {},
  locations: {},
  drop_offs: {},
  products: {},
  properties: {},
  bins: {},
  movements: { retentionColumn: 'received_at', assignedLocationsOnly: true },
  issues: { retentionColumn: 'received_at', assignedLocationsOnly: true },
  serial_numbers: { retentionColumn: 'received_at', assignedLocationsOnly: true },
  kits: {},
  cycle_counts: { retentionColumn: 'received_at', assignedLocationsOnly: true },
  count_lines: { retentionColumn: 'received_at', assignedLocationsOnly: true },
  handover_answers: { retentionColumn: 'closed_at' },
  command_results: { retentionColumn: 'resolved_at' },
  ...JOB_SYNC_RULES,
  ...ORDER_SYNC_RULES,
  ...PURCHASING_SYNC_RULES,
  ...RECEIPT_SYNC_RULES,
  ...RETURN_SYNC_RULES,
  ...TEMPLATE_SYNC_RULES,
};

export const SYNCED_TABLES = Object.keys(SYNC_RULES) as TableName[];

/** The large synced tables that are the same for every device of an organization. They can trail the others. */
export const CATALOG_TABLES: readonly TableName[] = ['products', 'properties', 'product_suppliers'];
