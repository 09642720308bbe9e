import type { CommandContext } from '../../decision/context';
import { Rejection } from '../../decision/rejection';
import type { Supplier } from '../../rows/purchasing';

export function requireSupplier({ rows }: CommandContext, supplierId: string): Supplier {
  const supplier = rows.getRow('suppliers', supplierId);
  if (!supplier) throw new Rejection('not_found', 'That supplier was not found');
  return supplier;
}

export function requireActiveSupplier(context: CommandContext, supplierId: string): Supplier {
  const supplier = requireSupplier(context, supplierId);
  if (supplier.archived) throw new Rejection('conflict', `${supplier.name} is archived`);
  return supplier;
}
