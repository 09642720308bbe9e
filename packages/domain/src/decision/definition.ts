import type { RowReader } from '../rows/row-store';
import type { CommandContext } from './context';

/** The least that a member must be. */
export type Access = 'member' | 'manager' | 'admin';

export interface CommandDefinition<Payload> {
  /** Who may send the command. `decide` checks what depends on the payload, such as the location. */
  access: Access;
  /** When true, the server alone decides the command while the user waits. Otherwise the device queues it. */
  needsConnection: boolean | ((command: Payload, rows: RowReader) => boolean);
  /** Runs once on the device, before the command is queued. Returns the fields to fill in from its `rows`. */
  prepare?(command: Payload, rows: RowReader): Partial<Payload>;
  /**
   * Validates the command and writes its changes to `context.rows`, or throws a `Rejection`. It must be pure: the
   * server calls it repeatedly until every row that it reads is loaded.
   */
  decide(command: Payload, context: CommandContext): void;
  /** One line for the lists of pending and rejected changes. Any referenced row may be missing. */
  describe(command: Payload, rows: RowReader): string;
}
