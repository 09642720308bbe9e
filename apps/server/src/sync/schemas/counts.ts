import type { countCommands } from '@fti/domain/commands/counts/index';
import { createLinesField, idField, numberField, timestampField } from '../../http/fields';
import type { PayloadSchemas } from './payload-schemas';

export const countSchemas: PayloadSchemas<typeof countCommands> = {
  count: {
    location_id: idField,
    lines: createLinesField({
      bin_id: idField,
      counted: numberField,
      system: numberField,
      counted_at: timestampField,
    }),
  },
};
