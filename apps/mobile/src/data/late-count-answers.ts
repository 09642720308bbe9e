import { listLateCountQuestions, type LateCountQuestion } from '@fti/domain/ledger/late-count-questions';
import type { Client } from './client';
import { predictRejectedMovements, type AskCountQuestions } from './count-answers';
import type { Snapshot } from './replica/snapshot';

/** Returns the member's open questions, one group for each recorded command. */
export function listOwnLateCountQuestions(snapshot: Snapshot): LateCountQuestion[][] {
  return listLateCountQuestions(
    snapshot,
    snapshot.listRows('movements'),
    snapshot.actor.memberId,
    predictRejectedMovements(snapshot),
  );
}

/** Asks the open questions, and queues each answer before it derives the next, which that answer may have settled. */
export async function answerLateCountQuestions(
  client: Client,
  askQuestions: AskCountQuestions,
): Promise<void> {
  for (;;) {
    const [questions] = listOwnLateCountQuestions(client.replica.snapshot.getValue());
    if (!questions) return;
    const confirmed = new Set(await askQuestions(questions));
    await client.queueCommands(
      questions.map((question) => ({
        kind: 'answer_count_question',
        count_line_id: question.countLineId,
        lines: question.recordedMovements.map(({ id }) => ({ movement_id: id })),
        was_counted: confirmed.has(question),
      })),
    );
  }
}
