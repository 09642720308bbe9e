import type { orderCommands } from '@fti/domain/commands/orders/index';
import {
  codeField,
  createLinesField,
  idField,
  idListField,
  nameField,
  noteField,
  numberField,
} from '../../http/fields';
import type { PayloadSchemas } from './payload-schemas';

const referenceField = nameField.allow(null).optional();
const productLineFields = { product_id: idField, code: codeField.allow(null).optional(), qty: numberField };

export const orderSchemas: PayloadSchemas<typeof orderCommands> = {
  propose_restock: { location_id: idField, bin_ids: idListField.optional() },
  add_proposal_line: { location_id: idField, ...productLineFields },
  edit_proposal_line: { bin_id: idField, qty: numberField },
  remove_proposal_line: { bin_id: idField },
  approve_order: { order_id: idField, lines: createLinesField({ bin_id: idField, qty: numberField }) },
  reject_order: { order_id: idField, reason: noteField },
  mark_order_sent: { order_id: idField, reference: referenceField },
  create_external_order: {
    order_id: idField,
    location_id: idField,
    reference: referenceField,
    lines: createLinesField(productLineFields),
  },
  receive_order: {
    order_id: idField,
    lines: createLinesField({
      order_line_id: idField,
      qty: numberField,
      write_off_reason: noteField,
      surplus_qty: numberField.optional(),
    }),
    already_counted_line_ids: idListField.optional(),
  },
};
