import { correctIssue } from './correct-issue';
import { resolveReceiptFlag } from './resolve-receipt-flag';
import { reverseMovement } from './reverse-movement';
import { undoTransfer } from './undo-transfer';

export const correctionCommands = {
  correct_issue: correctIssue,
  resolve_receipt_flag: resolveReceiptFlag,
  reverse_movement: reverseMovement,
  undo_transfer: undoTransfer,
};
