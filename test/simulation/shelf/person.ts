import assert from 'node:assert/strict';
import { buildCountDraftKey } from '@fti/mobile/data/queries/counts';
import { createSyncedDevice } from '../../support/test-device';

/** A member with a phone, who answers each of the app's questions truthfully. */
export class Person {
  clockErrorMs = 0;
  /** Whether the clock has jumped since the last pull. */
  hasUncorrectedJump = false;
  losesNextPushReply = false;
  openCount = undefined;

  constructor({ name, member, locationIds, world, random }) {
    Object.assign(this, { name, member, locationIds, world, random });
  }

  get rows() {
    return this.device.snapshot;
  }

  get replica() {
    return this.device.client.replica;
  }

  async signIn() {
    const { clock } = this.world;
    this.device = await createSyncedDevice(this.member, {
      clock: { now: () => new Date(clock.now().getTime() + this.clockErrorMs) },
      getUptimeMs: () => clock.now().getTime(),
      generateId: () => this.random.nextId(),
      fetch: async (url, init) => {
        const response = await fetch(url, init);
        if (!this.losesNextPushReply || !url.endsWith('/sync/push')) return response;
        this.losesNextPushReply = false;
        throw new TypeError('The reply was lost');
      },
    });
  }

  /** The phone is offline between these calls. */
  async synchronize() {
    this.world.clock.advanceTime({ seconds: 1 });
    const expectsFailure = this.losesNextPushReply;
    const error = await this.device.synchronize();
    if (!expectsFailure) assert.ifError(error);
    this.losesNextPushReply = false;
    this.hasUncorrectedJump = false;
  }

  async enterCount(shelf) {
    const counted_at = this.replica.clock.getTimestamp();
    const entries = { [shelf.id]: { counted: this.world.countShelf(shelf, counted_at), counted_at } };
    this.openCount = {
      id: this.random.nextId(),
      shelf,
      draftKey: buildCountDraftKey(shelf.locationId),
      isSubmitted: false,
    };
    await this.replica.drafts.saveDraft(this.openCount.draftKey, {
      clientId: this.random.nextId(),
      values: { entries },
    });
  }

  buildCountPayload() {
    const { shelf, draftKey } = this.openCount;
    const entry = this.replica.drafts.getDraft(draftKey).values.entries[shelf.id];
    return { location_id: shelf.locationId, lines: [{ bin_id: shelf.id, system: 0, ...entry }] };
  }

  async submitCount() {
    await this.device.submitCommand({
      kind: 'submit_count',
      client_id: this.openCount.id,
      ...this.buildCountPayload(),
    });
    this.openCount.isSubmitted = true;
  }

  async confirmCount() {
    const { id, draftKey } = this.openCount;
    await this.device.client.queueCommands(
      [{ kind: 'count', cycle_count_id: id, ...this.buildCountPayload() }],
      draftKey,
    );
    this.openCount = undefined;
  }

  /** Submits `command` as the record of `event`. Returns the count questions that were asked. */
  recordEvent(event, command) {
    return this.device.submitCommand(command, ({ count }) => this.world.wasInCount(event, count));
  }
}
