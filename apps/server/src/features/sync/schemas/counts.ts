import type { CountEntriesPayload } from '@fti/domain/commands/counts/count-entries';
import type { countCommands } from '@fti/domain/commands/counts/index';
import { field, type Fields, type PayloadSchemas } from './field';

const entryFields: Fields<CountEntriesPayload> = {
  location_id: field.id,
  lines: field.list({
    bin_id: field.id,
    counted: field.number,
    system: field.number,
    counted_at: field.timestamp,
  }),
};

export const countSchemas: PayloadSchemas<typeof countCommands> = {
  count: { ...entryFields, cycle_count_id: field.id.optional(), is_opening_stock: field.boolean.optional() },
  submit_count: entryFields,
  answer_count_question: {
    count_line_id: field.id,
    lines: field.list({ movement_id: field.id }),
    was_counted: field.boolean,
  },
  mark_opening_count: { cycle_count_id: field.id },
};
