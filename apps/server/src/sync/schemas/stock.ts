import { ADJUST_REASONS } from '@fti/domain/commands/stock/adjust';
import type { stockCommands } from '@fti/domain/commands/stock/index';
import Joi from 'joi';
import { codeField, createLinesField, idField, idListField, noteField, numberField } from '../../http/fields';
import type { PayloadSchemas } from './payload-schemas';

export const stockSchemas: PayloadSchemas<typeof stockCommands> = {
  issue: {
    property_id: idField.allow(null).optional().default(null),
    job_number: codeField.allow(null).optional(),
    note: noteField,
    already_counted_line_ids: idListField.optional(),
    lines: createLinesField({ bin_id: idField, qty: numberField }),
  },
  adjust: {
    bin_id: idField,
    qty_delta: numberField,
    reason: Joi.valid(...ADJUST_REASONS),
    note: noteField,
    already_counted_line_ids: idListField.optional(),
  },
};
