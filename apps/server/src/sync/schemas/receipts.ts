import type { receiptCommands } from '@fti/domain/commands/receipts/index';
import type { ReviewedLine } from '@fti/domain/commands/receipts/reviewed-line';
import Joi from 'joi';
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

export const receiptSchemas: PayloadSchemas<typeof receiptCommands> = {
  accept_receipt: {
    receipt_id: idField,
    vendor_text: nameField.allow(null).optional(),
    shelf_code: codeField.allow(null).optional(),
    property_id: idField.allow(null).optional(),
    reason: noteField,
    lines: createLinesField<ReviewedLine>({
      description: nameField,
      printed_description: nameField.allow(null).optional(),
      code: codeField.allow(null).optional(),
      qty: numberField,
      unit_cost: numberField,
      pack_quantity: numberField.optional().default(1),
      product_id: idField.allow(null).optional().default(null),
      accepted: Joi.boolean().optional().default(true),
      issued: Joi.boolean().optional().default(true),
      usual_shelf_code: codeField.optional(),
    }),
    already_counted_line_ids: idListField.optional(),
  },
};
