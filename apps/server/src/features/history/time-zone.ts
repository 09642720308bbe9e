import type { Transaction } from '../../infrastructure/db/transaction';

export async function readTimeZone(transaction: Transaction): Promise<string> {
  const [organization] = await transaction.query<{ time_zone: string }>(
    'select time_zone from organizations',
  );
  if (!organization) throw new Error(`Organization ${transaction.orgId} does not exist`);
  return organization.time_zone;
}
