import type { CommandDefinition } from '../decision/definition';
import { requireAccess } from '../decision/guards';
import { Rejection } from '../decision/rejection';
import { LIMITS } from '../primitives/limits';
import { RowOverlay } from '../rows/row-overlay';
import type { RowReader, RowStore } from '../rows/row-store';
import { barcodeCommands } from './barcodes';
import { billingCommands } from './billing';
import { binCommands } from './bins';
import { catalogCommands } from './catalog';
import { createCommandContext, type CommandEnvelope, type DecisionOptions } from './command-context';
import { correctionCommands } from './corrections';
import { countCommands } from './counts';
import { handoverCommands } from './handovers';
import { jobCommands } from './jobs';
import { kitCommands } from './kits';
import { locationCommands } from './locations';
import { orderCommands } from './orders';
import { receiptCommands } from './receipts';
import { defineApplyRejection } from './rejections/apply-rejection';
import { decideBackdated } from './rejections/decide-backdated';
import { discardRejection } from './rejections/discard-rejection';
import { claimReplacedWork } from './rejections/resolve-rejection';
import { requestCommands } from './requests';
import { returnCommands } from './returns';
import { reviewCommands } from './reviews';
import { stockCommands } from './stock';
import { supplierCommands } from './suppliers';
import { templateCommands } from './templates';
import { transferCommands } from './transfers';

const businessCommands = {
  ...barcodeCommands,
  ...billingCommands,
  ...binCommands,
  ...catalogCommands,
  ...correctionCommands,
  ...countCommands,
  ...handoverCommands,
  ...jobCommands,
  ...kitCommands,
  ...locationCommands,
  ...orderCommands,
  ...receiptCommands,
  ...requestCommands,
  ...returnCommands,
  ...reviewCommands,
  ...stockCommands,
  ...supplierCommands,
  ...templateCommands,
  ...transferCommands,
};

const definitions = {
  ...businessCommands,
  apply_rejection: defineApplyRejection(businessCommands),
  discard_rejection: discardRejection,
};

export type CommandKind = keyof typeof definitions;
export const COMMAND_KINDS = Object.keys(definitions) as CommandKind[];

export type CommandPayload<Kind extends CommandKind> = Parameters<(typeof definitions)[Kind]['decide']>[0];

/** A command's kind and payload. */
export type CommandBody = { [Kind in CommandKind]: { kind: Kind } & CommandPayload<Kind> }[CommandKind];

export type Command = CommandBody & CommandEnvelope;

export type Decision = { changes: RowStore; rejection?: undefined } | { rejection: Rejection };

export function getCommandDefinition(kind: CommandKind): CommandDefinition<object> {
  return definitions[kind] as CommandDefinition<object>;
}

export function needsConnection(command: CommandBody, rows: RowReader): boolean {
  const rule = getCommandDefinition(command.kind).needsConnection;
  return typeof rule === 'boolean' ? rule : rule(command, rows);
}

/** Returns the `description` with which a device queues `command`. */
export function prepareDescription(command: Command, rows: RowReader): string | undefined {
  if (!COMMAND_KINDS.includes(command.kind)) return undefined;
  const description = describeCommand(command, rows);
  // The server would refuse the whole command for a longer description.
  return description.length <= LIMITS.noteLength ? description : undefined;
}

/** Returns `command` as a device with `rows` queues it. */
export function prepareCommand(command: Command, rows: RowReader): Command {
  return {
    ...command,
    ...getCommandDefinition(command.kind).prepare?.(command, rows),
    description: prepareDescription(command, rows),
  };
}

/** Decides `command` against `rows` without modifying them. Devices and the server both call this. */
export function decideCommand(command: Command, rows: RowReader, options: DecisionOptions): Decision {
  const context = createCommandContext(command, new RowOverlay(rows), options);
  const definition = getCommandDefinition(command.kind);
  try {
    const replacedWork = claimReplacedWork(context, command);
    requireAccess(context, definition.access);
    if (replacedWork) decideBackdated(definition, command, context, replacedWork);
    else definition.decide(command, context);
    return { changes: context.rows.changes };
  } catch (error) {
    if (error instanceof Rejection) return { rejection: error };
    throw error;
  }
}

export function describeCommand(command: CommandBody, rows: RowReader): string {
  // An outbox outlives the rollback of a release.
  if (!COMMAND_KINDS.includes(command.kind)) return 'A change made in a newer version';
  return getCommandDefinition(command.kind).describe(command, rows);
}
