import { MAX_EMAIL_LENGTH } from '@fti/domain/accounts/credentials';
import type { supplierCommands } from '@fti/domain/commands/suppliers/index';
import Joi from 'joi';
import {
  codeField,
  createLinesField,
  createTextField,
  idField,
  nameField,
  noteField,
  numberField,
} from '../../http/fields';
import type { PayloadSchemas } from './payload-schemas';

const emailField = createTextField(MAX_EMAIL_LENGTH);
const optionalCodeField = codeField.allow(null).optional();
const commonFields = { supplier_id: idField, account_number: optionalCodeField, instructions: noteField };

export const supplierSchemas: PayloadSchemas<typeof supplierCommands> = {
  create_supplier: { ...commonFields, name: nameField, email: emailField },
  update_supplier: {
    ...commonFields,
    name: nameField.optional(),
    email: emailField.optional(),
    archived: Joi.boolean().strict().optional(),
  },
  set_product_suppliers: {
    supplier_id: idField.allow(null),
    lines: createLinesField({
      product_id: idField,
      part_number: optionalCodeField,
      pack_size: numberField.allow(null).optional(),
    }),
  },
};
