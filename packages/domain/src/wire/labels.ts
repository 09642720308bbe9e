import type { LabelFormatId } from '../labels/label-formats';
import { formatCount } from '../primitives/text';

export const MAX_LABELS_PER_PDF = 10_000;
export const MAX_LABEL_LOCATIONS = 1000;

/** `without_barcode` includes a product whose only barcodes are those of packs. */
export const PART_LABEL_SCOPES = ['all', 'without_barcode', 'none'] as const;
export type PartLabelScope = (typeof PART_LABEL_SCOPES)[number];

export interface LabelRequest {
  location_ids: string[];
  /** Null selects every shelf. */
  shelf_code: string | null;
  includes_shelves: boolean;
  parts: PartLabelScope;
  format: LabelFormatId;
  /** The 1-based position of the first unused label on the first sheet. */
  start_position: number;
}

export function validateLabelCount(labelCount: number): string | undefined {
  if (labelCount === 0) return 'There is nothing to label';
  if (labelCount <= MAX_LABELS_PER_PDF) return undefined;
  return `One PDF holds at most ${formatCount(MAX_LABELS_PER_PDF, 'label')}. Choose fewer.`;
}
