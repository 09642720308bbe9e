import type { Command } from '@fti/domain/commands/registry';
import type { Actor } from '@fti/domain/decision/context';
import { listCountQuestions, type CountQuestion } from '@fti/domain/ledger/count-questions';
import type { Timestamp } from '@fti/domain/primitives/time';
import type { CountReference } from '@fti/domain/rows/counts';
import { RowOverlay } from '@fti/domain/rows/row-overlay';
import type { RowReader, RowStore } from '@fti/domain/rows/row-store';
import { listDraftCountEntries } from './queries/counts';
import { predictCommand } from './replica/prediction';
import type { Replica } from './replica/replica';

/** Stored as a draft, so that it outlasts a restart. */
const DECLINED_COUNTS_KEY = 'declined-counts';

/** By bin id: the time of the latest count for which the user said that an issue came after it. */
type DeclinedCounts = Record<string, Timestamp | undefined>;

/** Resolves to those of `questions` that the user answered with yes. Throws a `CancelledError` if they close it. */
export type AskCountQuestions = (questions: CountQuestion[]) => Promise<CountQuestion[]>;

export interface CountAnswers {
  confirmedCounts: CountReference[];
  declinedCounts: CountReference[];
}

function getDeclinedCounts({ drafts }: Replica): DeclinedCounts {
  return (drafts.getDraft(DECLINED_COUNTS_KEY)?.values ?? {}) as DeclinedCounts;
}

function updateDeclinedCounts(replica: Replica, changes: DeclinedCounts): Promise<void> {
  const draft = { clientId: DECLINED_COUNTS_KEY, values: { ...getDeclinedCounts(replica), ...changes } };
  // A failed save only repeats a question.
  return replica.drafts.saveDraft(DECLINED_COUNTS_KEY, draft).catch(() => undefined);
}

/** Keeps later issues from asking about `counts` again. */
export async function rememberDeclinedCounts(replica: Replica, counts: CountReference[]): Promise<void> {
  if (counts.length === 0) return;
  await updateDeclinedCounts(
    replica,
    Object.fromEntries(counts.map((count) => [count.bin_id, count.counted_at])),
  );
}

export function forgetDeclinedCounts(replica: Replica, binId: string): Promise<void> {
  return updateDeclinedCounts(replica, { [binId]: undefined });
}

/** Returns the changes that `commands` would make if the stock sufficed, because a yes may be what makes it suffice. */
export function predictTrialChanges(rows: RowReader, commands: Command[], actor: Actor): RowStore {
  const trialRows = new RowOverlay(rows);
  for (const command of commands) predictCommand(trialRows, command, actor, { ignoresShortages: true });
  return trialRows.changes;
}

/** Asks about each count that may already have found what `commands` move. */
export async function collectCountAnswers(
  replica: Replica,
  commands: Command[],
  rows: RowReader,
  askQuestions: AskCountQuestions,
): Promise<CountAnswers> {
  const changes = predictTrialChanges(rows, commands, replica.snapshot.getValue().actor);
  const rememberedCounts = commands.some(({ kind }) => kind === 'issue') ? getDeclinedCounts(replica) : {};
  const isUnanswered = ({ count }: CountQuestion): boolean =>
    count.counted_at > (rememberedCounts[count.bin_id] ?? '');
  let questionsByBin = listCountQuestions(rows, changes, listDraftCountEntries(replica)).map((questions) =>
    questions.filter(isUnanswered),
  );
  const answers: CountAnswers = { confirmedCounts: [], declinedCounts: [] };
  for (;;) {
    const questions = questionsByBin.flatMap(([question]) => question ?? []);
    if (questions.length === 0) return answers;
    const confirmed = new Set(await askQuestions(questions));
    for (const question of questions)
      (confirmed.has(question) ? answers.confirmedCounts : answers.declinedCounts).push(question.count);
    questionsByBin = questionsByBin.map(([question, ...earlier]) =>
      question && confirmed.has(question) ? earlier : [],
    );
  }
}
