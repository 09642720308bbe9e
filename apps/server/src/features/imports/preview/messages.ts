import type { ImportOptions, ImportPreview } from '@fti/domain/wire/imports';
import type { Caller } from '../../../infrastructure/db/transaction';

export interface PreviewRequest {
  databaseUrl: string;
  caller: Caller;
  uploadPath: string;
  /** Where the plan's steps and problems are written. */
  planDirectory: string;
  options: ImportOptions;
}

export interface PreviewResult {
  preview: ImportPreview;
  stepCount: number;
  /** The memory that the process holds after this preview. */
  residentBytes: number;
}

/** `refusal` is worded for the user. */
export type PreviewResponse = PreviewResult | { refusal: string };

export const OUT_OF_MEMORY_MESSAGE =
  'This file holds too much to read at once. Split it and import each part.';
