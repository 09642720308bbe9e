import type { Timestamp } from '@fti/domain/primitives/time';
import type { ImportOptions, ImportPreview, UndoPreview } from '@fti/domain/wire/imports';
import type { Caller } from '../../../infrastructure/db/transaction';

export type PlanSource = { uploadPath: string; options: ImportOptions } | { journalImportId: string };

export interface PreviewRequest {
  databaseUrl: string;
  caller: Caller;
  now: Timestamp;
  /** Where the plan's steps and problems are written. */
  planDirectory: string;
  source: PlanSource;
}

export interface PreviewResult {
  preview: ImportPreview | UndoPreview;
  stepCount: number;
  /** The memory that the process holds after this preview. */
  residentBytes: number;
}

/** `refusal` is worded for the user. */
export type PreviewResponse = PreviewResult | { refusal: string };

export const OUT_OF_MEMORY_MESSAGE =
  'This file holds too much to read at once. Split it and import each part.';
