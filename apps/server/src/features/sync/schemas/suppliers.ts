import { MAX_EMAIL_LENGTH } from '@fti/domain/accounts/credentials';
import type { supplierCommands } from '@fti/domain/commands/suppliers/index';
import { field, type PayloadSchemas } from './field';

const emailField = field.text(MAX_EMAIL_LENGTH);
const optionalCodeField = field.code.nullable().optional();
const commonFields = { supplier_id: field.id, account_number: optionalCodeField, instructions: field.note };

export const supplierSchemas: PayloadSchemas<typeof supplierCommands> = {
  create_supplier: { ...commonFields, name: field.name, email: emailField.optional() },
  update_supplier: {
    ...commonFields,
    name: field.name.optional(),
    email: emailField.optional(),
    archived: field.boolean.optional(),
  },
  set_product_suppliers: {
    supplier_id: field.id.nullable().optional(),
    lines: field.list({
      product_id: field.id,
      part_number: optionalCodeField,
      pack_size: field.number.nullable().optional(),
    }),
  },
};
