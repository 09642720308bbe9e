import type { Transaction } from './transaction';

/** Undefined when a restored backup has discarded `version`, or when its nonce has expired. */
export async function findVersionNonce(
  transaction: Transaction,
  version: number,
): Promise<string | undefined> {
  if (version === transaction.version) return transaction.nonce;
  const [row] = await transaction.queryPrepared<{ nonce: string }>(
    'select nonce from version_nonces where version = $1',
    [version],
  );
  return row?.nonce;
}

/** A restored database reuses version numbers, with other nonces. */
export async function isVersionInHistory(
  transaction: Transaction,
  { version, nonce }: Pick<Transaction, 'version' | 'nonce'>,
): Promise<boolean> {
  return (await findVersionNonce(transaction, version)) === nonce;
}
