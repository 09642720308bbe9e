import { Rejection } from '@fti/domain/decision/rejection';
import type { PushRequest, PushResult } from '@fti/domain/wire/sync';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from '../../infrastructure/db/database';
import { isDataRefusal } from '../../infrastructure/db/errors';
import type { Caller } from '../../infrastructure/db/transaction';
import { decidePush, type ParsedPush } from './decide-push';
import { createHandoverScope } from './handover-scope';
import { parseCommand } from './parse-command';

const REFUSAL = new Rejection('invalid', 'The server could not save this change');

export interface PushEnvironment {
  database: Database;
  caller: Caller;
  log: Pick<FastifyBaseLogger, 'error'>;
}

function applyInOneTransaction(
  { database, caller }: PushEnvironment,
  push: ParsedPush,
): Promise<PushResult[]> {
  return database.decideAndWrite(
    caller,
    (rows, { actor, now }) => decidePush(push, rows, actor, now),
    createHandoverScope(push.commands),
  );
}

async function applyOneAtATime(environment: PushEnvironment, push: ParsedPush): Promise<PushResult[]> {
  const results: PushResult[] = [];
  for (const command of push.commands) {
    const previousClientId = results.at(-1)?.client_id ?? push.previous_client_id;
    results.push(
      ...(await applyParsedPush(environment, {
        ...push,
        commands: [command],
        previous_client_id: previousClientId,
      })),
    );
  }
  return results;
}

/** Narrows a refusal by the database down to one command and rejects it. An outage is thrown instead. */
async function applyParsedPush(environment: PushEnvironment, push: ParsedPush): Promise<PushResult[]> {
  // No other command runs with a handover's wider scope.
  if (push.commands.length > 1 && createHandoverScope(push.commands))
    return applyOneAtATime(environment, push);
  try {
    return await applyInOneTransaction(environment, push);
  } catch (error) {
    const [first] = push.commands;
    if (!first || !isDataRefusal(error)) throw error;
    if (push.commands.length > 1) return applyOneAtATime(environment, push);
    environment.log.error({ err: error, clientId: first.clientId }, 'The database refused a command');
    // Even the rejection was refused, for example because another member has used this client_id.
    if (!first.command)
      return [{ client_id: first.clientId, status: 'rejected', code: REFUSAL.code, reason: REFUSAL.message }];
    return applyParsedPush(environment, {
      ...push,
      commands: [{ clientId: first.clientId, rejection: REFUSAL, input: first.command }],
    });
  }
}

/** Validates, decides and stores each command once. Returns one result per command, in order. */
export function applyPush(environment: PushEnvironment, request: PushRequest): Promise<PushResult[]> {
  return applyParsedPush(environment, { ...request, commands: request.commands.map(parseCommand) });
}
