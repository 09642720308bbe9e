import type { Timestamp } from '../primitives/time';
import type { Bin } from './stock';

export type TemplateLine = Pick<Bin, 'product_id' | 'code' | 'min_level' | 'max_level'>;

/** A copy of one location's shelves and levels. It holds no quantities. */
export interface VanTemplate {
  id: string;
  name: string;
  status: 'active' | 'removed';
  source_location_id: string;
  /** As saved. `resolveTemplateLines` accounts for products that were merged or archived since. */
  lines: TemplateLine[];
  /** The `client_id` of the command that last saved the lines. */
  revision_id: string;
  saved_at: Timestamp;
}

export type SetupEvent = 'template_applied_at' | 'labels_printed_at' | 'checklist_dismissed_at';

/** When each setup step that leaves no other record first happened. An organization has at most one row. */
export interface SetupProgress extends Record<SetupEvent, Timestamp | null> {
  id: string;
}

export interface TemplateTables {
  van_templates: VanTemplate;
  setup_progress: SetupProgress;
}

export const TEMPLATE_SYNC_RULES = { van_templates: {}, setup_progress: {} } as const;
