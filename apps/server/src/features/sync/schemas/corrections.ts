import type { CorrectedReceiptLine, CorrectionLine } from '@fti/domain/commands/corrections/correct-issue';
import type { correctionCommands } from '@fti/domain/commands/corrections/index';
import { REVERSAL_REASONS } from '@fti/domain/commands/corrections/reverse-movement';
import { field, type PayloadSchemas } from './field';
import { serialEntriesField } from './serial-entries';

export const correctionSchemas: PayloadSchemas<typeof correctionCommands> = {
  correct_issue: {
    issue_id: field.id,
    property_id: field.id.optional(),
    job_number: field.code.nullable().optional(),
    note: field.note,
    added_serial_numbers: serialEntriesField,
    removed_serial_numbers: serialEntriesField,
    lines: field.list<CorrectionLine>({ movement_id: field.id, qty: field.number }).withDefault([]),
    receipt_lines: field
      .list<CorrectedReceiptLine>({ line_index: field.number, issued_qty: field.number })
      .optional(),
  },
  resolve_receipt_flag: { receipt_id: field.id, other_id: field.id, is_same_purchase: field.boolean },
  reverse_movement: {
    movement_id: field.id,
    qty: field.number,
    seen_qty: field.number.optional(),
    reason: field.oneOf(REVERSAL_REASONS),
    note: field.note,
  },
  undo_transfer: { transfer_id: field.id, movement_ids: field.ids },
};
