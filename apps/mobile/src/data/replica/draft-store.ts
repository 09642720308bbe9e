import type { LocalStore } from '../storage/local-store';
import type { StagedWrite, WriteQueue } from '../storage/write-queue';
import { correctTimestamps, type ClockCorrection } from './clock-correction';
import type { DeviceClock } from './device-clock';
import type { Outbox } from './outbox';

/** An unconfirmed form. Its `clientId` becomes the command's, so it can be posted only once. */
export interface Draft<Values = unknown> {
  clientId: string;
  values: Values;
}

/** The drafts of forms, by key. */
export class DraftStore {
  private drafts = new Map<string, Draft>();
  private readonly latestRequestedDrafts = new Map<string, Draft | undefined>();

  constructor(
    private readonly writeQueue: WriteQueue,
    private readonly outbox: Outbox,
    private readonly clock: DeviceClock,
  ) {}

  async load(store: LocalStore): Promise<void> {
    this.drafts = await store.readDocuments('drafts');
  }

  getDraft(key: string): Draft | undefined {
    return this.drafts.get(key);
  }

  listDrafts(keyPrefix: string): Draft[] {
    return Array.from(this.drafts).flatMap(([key, draft]) => (key.startsWith(keyPrefix) ? draft : []));
  }

  listKeys(keyPrefix: string): string[] {
    return Array.from(this.drafts.keys()).filter((key) => key.startsWith(keyPrefix));
  }

  /** An undefined `draft` deletes it. A draft whose command is already queued is not saved again. */
  saveDraft(key: string, draft: Draft | undefined): Promise<void> {
    this.latestRequestedDrafts.set(key, draft);
    return this.writeQueue.runExclusively(async (commit) => {
      // Fast typing outruns the storage. Skipping superseded saves keeps them from delaying Confirm.
      if (this.latestRequestedDrafts.get(key) !== draft) return;
      if (draft && this.outbox.hasCommand(draft.clientId)) return;
      const write = this.stageDraft(key, draft);
      // The draft stays in memory even if the storage refuses it.
      write.updateMemory();
      await commit(write, this.clock.stageState());
    });
  }

  stageCorrection(correction: ClockCorrection): StagedWrite[] {
    return Array.from(this.drafts).flatMap(([key, draft]) => {
      const correctedDraft = correctTimestamps(draft, correction);
      return correctedDraft === draft ? [] : this.stageDraft(key, correctedDraft);
    });
  }

  stageDraft(key: string, draft: Draft | undefined): StagedWrite {
    return {
      documents: [{ table: 'drafts', id: key, value: draft }],
      updateMemory: () => (draft ? this.drafts.set(key, draft) : this.drafts.delete(key)),
    };
  }
}
