import { correctIssue } from './correct-issue';
import { reverseMovement } from './reverse-movement';
import { undoTransfer } from './undo-transfer';

export const correctionCommands = {
  correct_issue: correctIssue,
  reverse_movement: reverseMovement,
  undo_transfer: undoTransfer,
};
