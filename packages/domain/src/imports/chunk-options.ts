import type { DecisionOptions } from '../commands/command-context';
import type { Actor } from '../decision/context';
import type { Timestamp } from '../primitives/time';

export interface ChunkOptions {
  /** Unique to the chunk, because the ids of what it writes derive from it. */
  chunkId: string;
  actor: Actor;
  now: Timestamp;
}

export function toDecisionOptions({ actor, now }: ChunkOptions): DecisionOptions {
  return { actor, occurredAt: now, receivedAt: now, isPrediction: false };
}
