import { decideCommand, type CommandBody } from '../commands/registry';
import type { Actor } from '../decision/context';
import { deriveId } from '../primitives/ids';
import type { Timestamp } from '../primitives/time';
import { RowOverlay } from '../rows/row-overlay';
import type { RowReader } from '../rows/row-store';

export interface ChunkOptions {
  /** Unique to the chunk, because the commands' ids derive from it. */
  chunkId: string;
  actor: Actor;
  now: Timestamp;
}

/** Decides the commands of one chunk of a plan, each on top of those before it. */
export class ChunkDecider {
  readonly rows: RowOverlay;
  private commandCount = 0;

  constructor(
    baseRows: RowReader,
    private readonly options: ChunkOptions,
  ) {
    this.rows = new RowOverlay(baseRows);
  }

  /** Applies all of `bodies`, or none. Returns the rejection's message, or undefined if they applied. */
  applyCommands(bodies: readonly CommandBody[]): string | undefined {
    const { chunkId, actor, now } = this.options;
    const rows = bodies.length === 1 ? this.rows : new RowOverlay(this.rows);
    for (const body of bodies) {
      const command = { ...body, client_id: deriveId(chunkId, this.commandCount++), occurred_at: now };
      const decision = decideCommand(command, rows, {
        actor,
        occurredAt: now,
        receivedAt: now,
        isPrediction: false,
      });
      if (decision.rejection) return decision.rejection.message;
      rows.changes.putAllRows(decision.changes);
    }
    if (rows !== this.rows) this.rows.changes.putAllRows(rows.changes);
    return undefined;
  }
}
