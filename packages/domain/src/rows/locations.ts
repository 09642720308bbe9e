import { createLookup } from '../primitives/lookup';
import type { Timestamp } from '../primitives/time';

export const LOCATION_KINDS = ['van', 'warehouse', 'site'] as const;
export type LocationKind = (typeof LOCATION_KINDS)[number];

export const getLocationKindLabel = createLookup<LocationKind, string>(
  {
    van: 'Van',
    warehouse: 'Warehouse',
    site: 'Site',
  },
  'Location',
);

export interface TrendPoint {
  /** YYYY-MM-DD in the organization's time zone. */
  date: string;
  /** The last score of that day. */
  score: number;
}

export interface Location {
  id: string;
  name: string;
  kind: LocationKind;
  assigned_member_ids: string[];
  /** Whether technicians who are not assigned here may transfer stock in. */
  accepts_drop_offs: boolean;
  /** Whether every technician may read how many of a part it holds, and who is assigned to it. */
  shares_stock: boolean;
  /** The active assignees when it was first assigned or last changed hands. */
  custodian_ids: string[];
  /** Set only for a van. See `updateCustody`. */
  changed_hands_at: Timestamp | null;
  archived: boolean;
  score: number;
  penalty_a: number;
  penalty_b: number;
  penalty_c: number;
  /** When the score, a penalty or the trend last changed. */
  score_updated_at: Timestamp;
  /** One point a day for the last 30 days, oldest first. */
  score_trend: TrendPoint[];
  /** The last full count: every bin with stock was counted at this time or later. */
  last_counted_at: Timestamp | null;
}

/** What an unassigned technician may see of a location. Database triggers maintain it. */
export interface DropOff {
  /** Equals the location's id. */
  id: string;
  /** When false, `name` and `shelf_codes` are empty. */
  is_open: boolean;
  name: string;
  shelf_codes: string[];
}
