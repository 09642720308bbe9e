import pLimit from 'p-limit';
import type { DocumentChange, LocalStore, SerializedChange } from './local-store';

/** One part of a batch: the documents to store, and the matching change in memory. */
export interface StagedWrite {
  documents: (DocumentChange | SerializedChange)[];
  /** Runs once `documents` are stored durably. */
  updateMemory(): void;
}

/** Stores all of `writes` atomically. */
export type CommitWrites = (...writes: StagedWrite[]) => Promise<void>;

/** Runs the writes to a store one at a time, so that each is planned from the result of the previous one. */
export class WriteQueue {
  private readonly enqueueTask = pLimit(1);
  private isClosed = false;

  constructor(private readonly store: LocalStore) {}

  runExclusively(task: (commit: CommitWrites) => Promise<void>): Promise<void> {
    return this.enqueueTask(() => {
      if (this.isClosed) throw new Error('Cannot write to a closed replica');
      return task(async (...writes) => {
        await this.store.writeDocuments(writes.flatMap((write) => write.documents));
        for (const write of writes) write.updateMemory();
      });
    });
  }

  /** Waits for the writes in progress and refuses later ones, so another tab can open the store. */
  close(): Promise<void> {
    return this.enqueueTask(() => {
      this.isClosed = true;
    });
  }
}
