import Joi from 'joi';
import { idField, VALIDATION_OPTIONS, type FieldSchemas } from '../../infrastructure/http/fields';

/** Sorts after every id, so a cursor with it covers the whole of its version. */
export const MAX_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

export interface Cursor {
  /** The device holds every row up to (`version`, `id`). */
  version: number;
  id: string;
  /** The organization's version when the page was read, and that version's nonce. */
  headVersion: number;
  headNonce: string;
  /** A digest of the schema version, the member, their role and their assigned locations. */
  scope: string;
  /** True between the pages of a full download. */
  isFullDownload: boolean;
}

const cursorFields: FieldSchemas<Cursor> = {
  version: Joi.number().integer(),
  id: idField,
  headVersion: Joi.number().integer(),
  headNonce: idField,
  scope: Joi.string(),
  isFullDownload: Joi.boolean(),
};
const cursorSchema = Joi.object<Cursor>(cursorFields).prefs(VALIDATION_OPTIONS);

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

/** Returns undefined for an empty or malformed cursor, which starts a full download. */
export function decodeCursor(text: string): Cursor | undefined {
  try {
    const result = cursorSchema.validate(JSON.parse(Buffer.from(text, 'base64url').toString()));
    return result.error ? undefined : result.value;
  } catch {
    return undefined;
  }
}
