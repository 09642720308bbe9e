import type { countCommands } from '@fti/domain/commands/counts/index';
import Joi from 'joi';
import { createLinesField, idField, numberField, timestampField } from '../../http/fields';
import type { PayloadSchemas } from './payload-schemas';

const entryFields = {
  location_id: idField,
  lines: createLinesField({
    bin_id: idField,
    counted: numberField,
    system: numberField,
    counted_at: timestampField,
  }),
};

export const countSchemas: PayloadSchemas<typeof countCommands> = {
  count: { ...entryFields, cycle_count_id: idField.optional(), is_opening_stock: Joi.boolean().optional() },
  submit_count: entryFields,
  mark_opening_count: { cycle_count_id: idField },
};
