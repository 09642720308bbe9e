import type { binCommands } from '@fti/domain/commands/bins/index';
import { codeField, createLinesField, idField, numberField } from '../../http/fields';
import type { PayloadSchemas } from './payload-schemas';

export const binSchemas: PayloadSchemas<typeof binCommands> = {
  add_bin: { location_id: idField, product_id: idField, code: codeField },
  set_bins: {
    location_id: idField,
    lines: createLinesField({
      product_id: idField,
      code: codeField.allow(null).optional(),
      min_level: numberField.optional(),
      max_level: numberField.allow(null).optional(),
      opening_qty: numberField.optional(),
    }),
  },
};
