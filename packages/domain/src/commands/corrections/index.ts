import { correctIssue } from './correct-issue';
import { reverseMovement } from './reverse-movement';

export const correctionCommands = { correct_issue: correctIssue, reverse_movement: reverseMovement };
