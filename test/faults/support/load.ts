import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { verifyLedger } from '@fti/server/features/ledger/verify-ledger';
import { expect, onTestFinished } from 'vitest';
import { buildIssue } from '../../support/commands';
import { startDevice } from './fixtures';

const OPENING_QUANTITY = 100_000;
const ISSUE_INTERVAL_MS = 50;

/** Devices that keep issuing 1 from one bin. */
class Load {
  devices = [];
  queuedIds = [];
  /** The client ids that a push reply has confirmed. */
  acknowledgedIds = new Set();
  isRunning = true;

  constructor(organization, bin, fetchUrl) {
    Object.assign(this, { organization, bin, fetchUrl });
  }

  async fetchAndRecord(url, options) {
    const response = await this.fetchUrl(url, options);
    if (response.ok && url.endsWith('/sync/push')) {
      for (const result of (await response.clone().json()).results)
        this.acknowledgedIds.add(result.client_id);
    }
    return response;
  }

  async queueIssues(device) {
    while (this.isRunning) {
      const client_id = randomUUID();
      await device.queueCommand(buildIssue(this.bin, 1, { client_id }));
      this.queuedIds.push(client_id);
      await sleep(ISSUE_INTERVAL_MS);
    }
  }

  async waitForAcknowledgements(count) {
    const expectedCount = this.acknowledgedIds.size + count;
    await expect.poll(() => this.acknowledgedIds.size).toBeGreaterThanOrEqual(expectedCount);
  }

  setOnline(isOnline) {
    for (const device of this.devices) device.isOnline = isOnline;
  }

  async listStoredIds() {
    return (await this.organization.findRows('movements', { type: 'issue' })).map((row) => row.client_id);
  }

  async stop() {
    this.isRunning = false;
    await this.completion;
  }

  /** Stops issuing, and asserts that each queued issue is stored once and that every device converges. */
  async expectEachIssueOnce(database) {
    await this.stop();
    const expectedState = { pendingCount: 0, quantity: OPENING_QUANTITY - this.queuedIds.length };
    for (const device of this.devices) {
      await expect
        .poll(() => ({
          pendingCount: device.snapshot.pendingCommands.length,
          quantity: device.getQuantity(this.bin),
        }))
        .toEqual(expectedState);
    }
    expect((await this.listStoredIds()).toSorted()).toEqual(this.queuedIds.toSorted());
    expect(await verifyLedger(database)).toEqual([]);
  }
}

/** Starts three devices, and returns once the server has acknowledged some of their issues. */
export async function startLoad(organization, fetchUrl = fetch) {
  const load = new Load(organization, await organization.createBin({ quantity: OPENING_QUANTITY }), fetchUrl);
  for (const member of [organization.technician, organization.manager, organization.admin])
    load.devices.push(await startDevice(member, { fetch: (...args) => load.fetchAndRecord(...args) }));
  load.completion = Promise.all(load.devices.map((device) => load.queueIssues(device)));
  onTestFinished(() => load.stop());
  await load.waitForAcknowledgements(30);
  return load;
}
