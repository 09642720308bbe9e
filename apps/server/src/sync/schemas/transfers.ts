import type { transferCommands } from '@fti/domain/commands/transfers/index';
import { codeField, createLinesField, idField, idListField, noteField, numberField } from '../../http/fields';
import type { PayloadSchemas } from './payload-schemas';

export const transferSchemas: PayloadSchemas<typeof transferCommands> = {
  transfer: {
    to_location_id: idField,
    to_code: codeField.allow(null).optional(),
    note: noteField,
    already_counted_line_ids: idListField.optional(),
    lines: createLinesField({ bin_id: idField, qty: numberField, usual_shelf_code: codeField.optional() }),
  },
};
