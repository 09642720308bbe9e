import type { returnCommands } from '@fti/domain/commands/returns/index';
import type { ReturnDetails } from '@fti/domain/commands/returns/return-details';
import { field, type Fields, type PayloadSchemas } from './field';

const detailFields: Fields<ReturnDetails> = {
  supplier_id: field.id.nullable().withDefault(null),
  supplier_name: field.name.nullable().optional(),
  return_number: field.code.nullable().optional(),
};

export const returnSchemas: PayloadSchemas<typeof returnCommands> = {
  correct_return_credit: {
    return_id: field.id,
    credit_id: field.id,
    amount: field.number,
    receipt_id: field.id.nullable().optional(),
  },
  credit_return: {
    return_id: field.id,
    amount: field.number,
    receipt_id: field.id.nullable().optional(),
    is_final: field.boolean.optional(),
    seen_credited_amount: field.number.optional(),
  },
  record_return_loss: {
    return_id: field.id,
    note: field.note,
    seen_credited_amount: field.number.optional(),
  },
  reopen_return: { return_id: field.id },
  return_to_supplier: {
    ...detailFields,
    note: field.note,
    location_id: field.id.optional(),
    lines: field.list({ bin_id: field.id, product_id: field.id.optional(), qty: field.number }),
  },
  return_under_warranty: {
    ...detailFields,
    note: field.note,
    location_id: field.id,
    lines: field.list({ product_id: field.id, qty: field.number }),
  },
  undo_return: { return_id: field.id },
  update_return: { ...detailFields, return_id: field.id },
};
