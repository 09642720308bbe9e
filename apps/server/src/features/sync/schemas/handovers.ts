import type { handoverCommands } from '@fti/domain/commands/handovers/index';
import { SETTLEMENTS } from '@fti/domain/rows/handovers';
import { field, type PayloadSchemas } from './field';

export const handoverSchemas: PayloadSchemas<typeof handoverCommands> = {
  answer_handover: {
    movement_id: field.id,
    lines: field.list({ movement_id: field.id, qty_received: field.number }),
    note: field.note,
  },
  settle_handover: {
    handover_id: field.id,
    seen_answered_at: field.timestamp,
    settlement: field.oneOf(SETTLEMENTS),
    note: field.note,
  },
};
