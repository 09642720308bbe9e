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
