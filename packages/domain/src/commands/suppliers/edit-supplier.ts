import { normalizeEmail, validateEmail } from '../../accounts/credentials';
import type { CommandContext } from '../../decision/context';
import type { CommandDefinition } from '../../decision/definition';
import { requireText, requireValid } from '../../decision/guards';
import { Rejection } from '../../decision/rejection';
import { trimToNull } from '../../primitives/text';
import { describeSupplier } from '../../rows/descriptions';
import type { Supplier } from '../../rows/purchasing';
import { requireSupplier } from './supplier-guards';

export interface SupplierFields {
  name: string;
  /** An import may create a supplier without one, which then needs it before its first purchase order. */
  email?: string;
  account_number?: string | null;
  instructions?: string | null;
}

function requireValidEmail(email: string | undefined): void {
  if (email !== undefined) requireValid(validateEmail(email));
}

function putSupplier({ rows }: CommandContext, supplier: Supplier): void {
  const name = requireText(supplier.name, "Enter the supplier's name");
  rows.putRow('suppliers', {
    ...supplier,
    name,
    email: normalizeEmail(supplier.email),
    account_number: trimToNull(supplier.account_number),
    instructions: trimToNull(supplier.instructions),
  });
}

export const createSupplier: CommandDefinition<SupplierFields & { supplier_id: string }> = {
  access: 'manager',
  needsConnection: false,

  decide({ supplier_id: id, name, email, account_number = null, instructions = null }, context) {
    if (context.rows.getRow('suppliers', id))
      throw new Rejection('conflict', 'This supplier was already added');
    requireValidEmail(email);
    putSupplier(context, { id, name, email: email ?? '', account_number, instructions, archived: false });
  },

  describe: ({ name }) => `Add the supplier ${name}`,
};

/** Changes only the fields that the command carries. */
export const updateSupplier: CommandDefinition<
  Partial<SupplierFields> & { supplier_id: string; archived?: boolean }
> = {
  access: 'manager',
  needsConnection: ({ archived }) => archived !== undefined,

  decide(command, context) {
    const supplier = requireSupplier(context, command.supplier_id);
    const {
      name = supplier.name,
      email = supplier.email,
      account_number = supplier.account_number,
      instructions = supplier.instructions,
      archived = supplier.archived,
    } = command;
    requireValidEmail(command.email);
    putSupplier(context, { id: supplier.id, name, email, account_number, instructions, archived });
  },

  describe: ({ supplier_id, archived }, rows) =>
    `${archived ? 'Archive' : 'Edit'} ${describeSupplier(rows, supplier_id)}`,
};
