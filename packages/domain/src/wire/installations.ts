import type { SerialEntry } from '../rows/serial-numbers';
import type { Issue } from '../rows/stock';

/** Letters and digits. Fewer would match too many serial numbers. */
export const MIN_SERIAL_QUERY_LENGTH = 3;

/** Exactly one field is given. */
export interface InstallationFilter {
  /** Includes the properties that were merged with it. */
  property_id?: string;
  job_number?: string;
  /** The start or the end of a serial number. Only its letters and digits count. */
  serial_number?: string;
  /** A technician gets only the issues that they can complete. */
  missing?: 'serial_numbers';
}

export interface InstalledQuantity {
  product_id: string;
  /** In the unit of `product_id`, which may have been replaced since. */
  qty: number;
}

export interface InstalledLine extends InstalledQuantity {
  /** What was put back. */
  corrections: InstalledQuantity[];
}

/** An issue that still stands, as a colleague may see it: without its location, costs and note. */
export interface Installation extends Pick<
  Issue,
  'id' | 'property_id' | 'job_number' | 'member_id' | 'occurred_at'
> {
  /** Whether the member may open the issue itself. */
  is_accessible: boolean;
  lines: InstalledLine[];
  serial_numbers: SerialEntry[];
}

export interface InstallationPage {
  /** Newest first. */
  installations: Installation[];
  next_before: string | null;
  /** Set for a property where the technician has neither an assigned job nor an issue that still stands. */
  is_hidden: boolean;
}
