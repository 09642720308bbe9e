import { createHash } from 'node:crypto';
import type { PullResponse } from '@fti/domain/wire/sync';
import type { Transaction } from '../../infrastructure/db/transaction';
import { isVersionInHistory } from '../../infrastructure/db/version-history';
import { NO_CHANGED_ROWS, readChangedRows, type PageOptions } from './changed-rows';
import { decodeCursor, encodeCursor, MAX_ID } from './cursor';

const FULL_DOWNLOAD_START = { version: 0, id: MAX_ID, isFullDownload: true };

/** A migration changes rows without giving them a new version, so the schema is part of the scope. */
function calculateScopeDigest({ actor, assignedLocationIds, tableCatalog }: Transaction): string {
  const scope = [tableCatalog.schemaVersion, actor.memberId, actor.role, ...assignedLocationIds].join();
  return createHash('sha256').update(scope).digest('base64url').slice(0, 22);
}

/** Returns the next page after `since`. A change of role, assignments or schema restarts with a full download. */
export async function readPullPage(
  transaction: Transaction,
  since: string,
  options: PageOptions = {},
): Promise<PullResponse> {
  const scope = calculateScopeDigest(transaction);
  const cursor = decodeCursor(since);
  const canResume =
    cursor?.scope === scope &&
    (await isVersionInHistory(transaction, { version: cursor.headVersion, nonce: cursor.headNonce }));
  const start = canResume ? cursor : FULL_DOWNLOAD_START;
  const isUpToDate = start.version === transaction.version && start.id === MAX_ID;
  const { changes, pageEnd } = isUpToDate
    ? NO_CHANGED_ROWS
    : await readChangedRows(transaction, start, options);
  return {
    cursor: encodeCursor({
      ...(pageEnd ?? { version: transaction.version, id: MAX_ID }),
      headVersion: transaction.version,
      headNonce: transaction.nonce,
      scope,
      isFullDownload: start.isFullDownload && pageEnd !== undefined,
    }),
    has_more: pageEnd !== undefined,
    reset: !canResume,
    server_time: transaction.now,
    changes,
  };
}
