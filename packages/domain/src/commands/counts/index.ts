import { answerCountQuestion } from './answer-count-question';
import { count } from './count';
import { markOpeningCount } from './mark-opening-count';
import { submitCount } from './submit-count';

export const countCommands = {
  count,
  submit_count: submitCount,
  mark_opening_count: markOpeningCount,
  answer_count_question: answerCountQuestion,
};
