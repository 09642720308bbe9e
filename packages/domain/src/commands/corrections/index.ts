import { correctIssue } from './correct-issue';

export const correctionCommands = { correct_issue: correctIssue };
