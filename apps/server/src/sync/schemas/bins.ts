import type { binCommands } from '@fti/domain/commands/bins/index';
import Joi from 'joi';
import { codeField, createLinesField, idField, numberField } from '../../http/fields';
import type { PayloadSchemas } from './payload-schemas';

const levelFields = { min_level: numberField.optional(), max_level: numberField.allow(null).optional() };

export const binSchemas: PayloadSchemas<typeof binCommands> = {
  add_bin: { location_id: idField, product_id: idField, code: codeField },
  archive_bin: { bin_id: idField, archived: Joi.boolean() },
  move_bin: { bin_id: idField, code: codeField },
  set_bin_levels: { lines: createLinesField({ bin_id: idField, ...levelFields }) },
  set_bins: {
    location_id: idField,
    lines: createLinesField({
      product_id: idField,
      code: codeField.allow(null).optional(),
      ...levelFields,
      opening_qty: numberField.optional(),
    }),
  },
};
