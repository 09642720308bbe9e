import type { Transaction } from './transaction';

/**
 * False when a restored backup has discarded `version`, or when its nonce has expired. A restored database reuses
 * version numbers, with other nonces.
 */
export async function isVersionInHistory(
  transaction: Transaction,
  { version, nonce }: Pick<Transaction, 'version' | 'nonce'>,
): Promise<boolean> {
  if (version === transaction.version) return nonce === transaction.nonce;
  const rows = await transaction.queryPrepared(
    'select from version_nonces where version = $1 and nonce = $2',
    [version, nonce],
  );
  return rows.length > 0;
}
