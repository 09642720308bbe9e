import { needsConnection, prepareCommand } from '@fti/domain/commands/registry';
import { Rejection } from '@fti/domain/decision/rejection';
import type { RowReader } from '@fti/domain/rows/row-store';
import type { Client, CommandInput } from './client';
import { collectCountAnswers, rememberDeclinedCounts, type AskCountQuestions } from './count-answers';

/**
 * Records one command, or several that are queued all or none, and deletes the draft at `draftKey`. `rows` adds
 * the server's rows that the command names and the device does not hold. Throws a `Rejection`, a `StorageError`,
 * a `CancelledError` or, for a command that needs a connection, an `UnreachableError`.
 */
export type SubmitCommand = (
  input: CommandInput | CommandInput[],
  draftKey?: string,
  rows?: RowReader,
) => Promise<void>;

/**
 * Returns the function that asks a command's count questions, and then queues or sends it, as its definition says.
 * Use one for each form.
 */
export function createCommandSubmitter(client: Client, askQuestions: AskCountQuestions): SubmitCommand {
  const { replica } = client;
  const unansweredIds = new Map<string, string>();

  /**
   * Any failure but a `Rejection` may follow the command's application, so the same `inputKey` then reuses its
   * `client_id`. After a decision it gets a new one.
   */
  async function sendAtMostOnce(
    input: CommandInput,
    inputKey: string,
    draftKey: string | undefined,
  ): Promise<void> {
    const clientId = unansweredIds.get(inputKey) ?? client.platform.generateId();
    unansweredIds.delete(inputKey);
    try {
      await client.sendCommand({ ...input, client_id: clientId }, draftKey);
    } catch (error) {
      if (!(error instanceof Rejection)) unansweredIds.set(inputKey, clientId);
      throw error;
    }
  }

  return async (input, draftKey, rows = replica.snapshot.getValue()) => {
    const inputs = [input].flat();
    const commands = inputs.map((each) => prepareCommand(client.buildCommand(each), rows));
    const { confirmedCounts, declinedCounts, notCounted } = await collectCountAnswers(
      replica,
      commands,
      rows,
      askQuestions,
    );
    const addAnswers = (each: CommandInput): CommandInput => ({
      ...each,
      ...(confirmedCounts.length > 0 && {
        already_counted: [...(each.already_counted ?? []), ...confirmedCounts],
      }),
      not_counted: notCounted,
    });

    if (!Array.isArray(input) && needsConnection(input, replica.snapshot.getValue())) {
      await sendAtMostOnce(addAnswers(input), JSON.stringify(input), draftKey);
    } else {
      await client.queueCommands(inputs.map(addAnswers), draftKey);
    }
    if (inputs.some(({ kind }) => kind === 'issue')) await rememberDeclinedCounts(replica, declinedCounts);
  };
}
