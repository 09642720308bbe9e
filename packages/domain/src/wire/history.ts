import type { CountLine } from '../rows/counts';
import type { OrderLine } from '../rows/orders';
import type { Issue, Movement } from '../rows/stock';

export interface MovementQuery {
  location_id?: string;
  bin_id?: string;
  /** The `next_before` of the previous page. */
  before?: string;
}

/** Movements, newest first, with the issues that they belong to. */
export interface MovementPage {
  movements: Movement[];
  issues: Issue[];
  next_before: string | null;
}

/** One movement or issue, with the movements and other rows that link to it and that the member may read. */
export interface LinkedRows {
  movements: Movement[];
  issues: Issue[];
  order_lines: OrderLine[];
  count_lines: CountLine[];
}
