import { createHash } from 'node:crypto';
import type { Transaction } from '../../infrastructure/db/transaction';
import { findVersionNonce } from '../../infrastructure/db/version-history';

/** Sorts after every id, so a position with it covers the whole of its version. */
export const MAX_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

/** Rows are pulled in the order of (`version`, `id`). */
export interface Position {
  version: number;
  id: string;
}

/** The device holds every row up to this position. */
export interface Cursor extends Position {
  /** The organization's version when the page was read. */
  headVersion: number;
  /** A digest of that version's nonce and of the schema version. */
  history: string;
  /** A digest of the member, their role and their assigned locations. Empty in a catalog's cursor. */
  scope: string;
  /** True between the pages of a full download. */
  isFullDownload: boolean;
}

export const START_POSITION: Position = { version: 0, id: MAX_ID };

/** Every poll carries a cursor both ways, so one that ends a pull has only its first three fields. */
const CURSOR_PATTERN =
  /^(\d{1,15})\.([\w-]+)\.([\w-]*)(?:\.(\d{1,15})\.([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\.([01]))?$/;

function calculateDigest(...values: string[]): string {
  return createHash('sha256').update(values.join()).digest('base64url').slice(0, 11);
}

export function calculateScopeDigest({ actor, assignedLocationIds }: Transaction): string {
  return calculateDigest(actor.memberId, actor.role, ...assignedLocationIds);
}

/** A migration changes rows without giving them a new version, so it starts another history, as a restore does. */
function calculateHistoryDigest({ tableCatalog }: Transaction, nonce: string): string {
  return calculateDigest(tableCatalog.schemaVersion, nonce);
}

/** Returns the cursor at `position`, by default that of the organization's latest row. */
export function createCursor(
  transaction: Transaction,
  position: Position = { version: transaction.version, id: MAX_ID },
): Cursor {
  return {
    version: position.version,
    id: position.id,
    headVersion: transaction.version,
    history: calculateHistoryDigest(transaction, transaction.nonce),
    scope: '',
    isFullDownload: false,
  };
}

export function encodeCursor({ version, id, headVersion, history, scope, isFullDownload }: Cursor): string {
  const isAtHead = version === headVersion && id === MAX_ID && !isFullDownload;
  return [headVersion, history, scope, ...(isAtHead ? [] : [version, id, Number(isFullDownload)])].join('.');
}

/** Returns undefined for an empty or malformed cursor. */
export function decodeCursor(text: string): Cursor | undefined {
  const [, headVersion, history, scope = '', version = headVersion, id = MAX_ID, fullFlag] =
    CURSOR_PATTERN.exec(text) ?? [];
  if (!history) return undefined;
  return {
    version: Number(version),
    id,
    headVersion: Number(headVersion),
    history,
    scope,
    isFullDownload: fullFlag === '1',
  };
}

/** Returns undefined also for a cursor from before a restore or a migration, and for one whose nonce has expired. */
export async function readValidCursor(transaction: Transaction, text: string): Promise<Cursor | undefined> {
  const cursor = decodeCursor(text);
  const nonce = cursor && (await findVersionNonce(transaction, cursor.headVersion));
  return nonce && calculateHistoryDigest(transaction, nonce) === cursor.history ? cursor : undefined;
}
