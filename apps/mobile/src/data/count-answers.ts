import type { Command } from '@fti/domain/commands/registry';
import type { Actor } from '@fti/domain/decision/context';
import type { CountAnswer, DeclinedCount } from '@fti/domain/ledger/already-counted';
import { listCountQuestions, type CountQuestion } from '@fti/domain/ledger/count-questions';
import type { Timestamp } from '@fti/domain/primitives/time';
import { RowOverlay } from '@fti/domain/rows/row-overlay';
import type { RowReader, RowStore } from '@fti/domain/rows/row-store';
import type { Movement } from '@fti/domain/rows/stock';
import { listDraftCountEntries } from './queries/counts';
import { listOpenShortages } from './queries/rejections';
import { predictCommand } from './replica/prediction';
import type { Replica } from './replica/replica';
import type { Snapshot } from './replica/snapshot';

/** Stored as a draft, so that it outlasts a restart. */
const DECLINED_COUNTS_KEY = 'declined-counts';

/** By bin id: the time of the latest count for which the user said that an issue came after it. */
type DeclinedCounts = Record<string, Timestamp | undefined>;

/** Resolves to those of `questions` that the user answered with yes. Throws a `CancelledError` if they close it. */
export type AskCountQuestions = (questions: CountQuestion[]) => Promise<CountQuestion[]>;

export interface CountAnswers {
  confirmedCounts: CountAnswer[];
  declinedCounts: DeclinedCounts;
  /** `declinedCounts`, and the remembered ones that were not asked again. */
  notCounted: DeclinedCount[];
}

function getDeclinedCounts({ drafts }: Replica): DeclinedCounts {
  return (drafts.getDraft(DECLINED_COUNTS_KEY)?.values ?? {}) as DeclinedCounts;
}

function updateDeclinedCounts(replica: Replica, changes: DeclinedCounts): Promise<void> {
  const draft = { clientId: DECLINED_COUNTS_KEY, values: { ...getDeclinedCounts(replica), ...changes } };
  // A failed save only repeats a question.
  return replica.drafts.saveDraft(DECLINED_COUNTS_KEY, draft).catch(() => undefined);
}

/** A no about another shelf's count says nothing of that shelf's own issues. */
function getDeclinedBinId({ count, binId, isOtherShelf }: CountQuestion): string {
  return isOtherShelf ? binId : count.bin_id;
}

/** Keeps later issues from asking about `counts` again. */
export async function rememberDeclinedCounts(replica: Replica, counts: DeclinedCounts): Promise<void> {
  if (Object.keys(counts).length > 0) await updateDeclinedCounts(replica, counts);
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

/** Returns what the open rejections for lack of stock would have posted, except those that `commands` resolve. */
export function predictRejectedMovements(snapshot: Snapshot, commands: Command[] = []): Movement[] {
  const resolvedIds = commands.map((command) =>
    command.kind === 'apply_rejection' ? command.rejected_client_id : command.replaces_client_id,
  );
  const rejectedCommands = listOpenShortages(snapshot)
    .filter(({ result }) => !resolvedIds.includes(result.id))
    .flatMap(({ command }) => command ?? []);
  return predictTrialChanges(snapshot, rejectedCommands, snapshot.actor).listRows('movements');
}

/** Asks about each count that may already have found what `commands` move. */
export async function collectCountAnswers(
  replica: Replica,
  commands: Command[],
  rows: RowReader,
  askQuestions: AskCountQuestions,
): Promise<CountAnswers> {
  const snapshot = replica.snapshot.getValue();
  const changes = predictTrialChanges(rows, commands, snapshot.actor);
  // A resend is older than the issue that got the no.
  const isNewIssue = commands.some(({ kind, replaces_client_id }) => kind === 'issue' && !replaces_client_id);
  const rememberedCounts = isNewIssue ? getDeclinedCounts(replica) : {};
  const isUnanswered = (question: CountQuestion): boolean =>
    question.count.counted_at > (rememberedCounts[getDeclinedBinId(question)] ?? '');
  const toDeclinedCount = ({ binId, count }: CountQuestion): DeclinedCount => ({
    bin_id: binId,
    counted_at: count.counted_at,
  });
  const allQuestionsByBin = listCountQuestions(rows, changes, {
    draftEntries: listDraftCountEntries(replica),
    rejectedMovements: predictRejectedMovements(snapshot, commands),
  });
  let questionsByBin = allQuestionsByBin.map((questions) => questions.filter(isUnanswered));

  const answers: CountAnswers = {
    confirmedCounts: [],
    declinedCounts: {},
    notCounted: allQuestionsByBin
      .flatMap((questions) => questions.find((question) => !isUnanswered(question)) ?? [])
      .map(toDeclinedCount),
  };
  for (;;) {
    const questions = questionsByBin.flatMap(([question]) => question ?? []);
    if (questions.length === 0) return answers;
    const confirmed = new Set(await askQuestions(questions));
    for (const question of questions) {
      const { count, binId } = question;
      if (confirmed.has(question)) {
        answers.confirmedCounts.push({ ...count, movement_bin_id: binId });
      } else {
        answers.declinedCounts[getDeclinedBinId(question)] = count.counted_at;
        answers.notCounted.push(toDeclinedCount(question));
      }
    }
    questionsByBin = questionsByBin.map(([question, ...earlier]) =>
      question && confirmed.has(question) ? earlier : [],
    );
  }
}
