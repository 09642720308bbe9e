import { answerHandover } from './answer-handover';
import { settleHandover } from './settle-handover';

export const handoverCommands = { answer_handover: answerHandover, settle_handover: settleHandover };
