import type { correctionCommands } from '@fti/domain/commands/corrections/index';
import { REVERSAL_REASONS } from '@fti/domain/commands/corrections/reverse-movement';
import Joi from 'joi';
import { codeField, createLinesField, idField, idListField, noteField, numberField } from '../../http/fields';
import type { PayloadSchemas } from './payload-schemas';

export const correctionSchemas: PayloadSchemas<typeof correctionCommands> = {
  correct_issue: {
    issue_id: idField,
    property_id: idField.optional(),
    job_number: codeField.allow(null).optional(),
    note: noteField,
    lines: createLinesField({ movement_id: idField, qty: numberField }).optional().default([]),
    already_counted_line_ids: idListField.optional(),
  },
  reverse_movement: {
    movement_id: idField,
    qty: numberField,
    seen_qty: numberField.optional(),
    reason: Joi.valid(...REVERSAL_REASONS),
    note: noteField,
    already_counted_line_ids: idListField.optional(),
  },
};
