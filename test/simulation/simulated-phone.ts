import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import { TestDevice } from '../support/test-device';
import { hasErrorClass } from './error-classes';

const IDLE_TIMEOUT_MS = 20_000;
const KILLED_MESSAGE = 'The process was killed';

/** Whether an injected fault explains `error`. Any other error fails the run. */
function isInjectedFailure(error) {
  return (
    hasErrorClass(error, 'UnreachableError') ||
    hasErrorClass(error, 'StorageError') ||
    (hasErrorClass(error, 'ApiError') && error.status === 401) ||
    error.message.startsWith('Cannot write to a closed')
  );
}

/** A `TestDevice` with a clock of its own, whose process can be killed during a write. */
export class SimulatedPhone extends TestDevice {
  clockErrorMs = 0;
  /** The true times at which the clock jumped, and at which the app started. */
  jumpTimesMs = [];
  startTimesMs = [];
  /** `before_flush` or `after_flush` kills the process at that point of its next write. */
  crashPoint = undefined;
  isKilled = false;
  runningOperations = new Set();
  /** The first error that a background operation or `onSnapshot` threw. */
  failure = undefined;

  /** `members` take turns to use the phone. */
  constructor({ name, members, server, network, random, trace, onSnapshot }) {
    super(server.url, {
      fetch: (url, init) =>
        this.isKilled ? Promise.reject(new Error(KILLED_MESSAGE)) : network.sendRequest(this, url, init),
      clock: { now: () => new Date(server.clock.now().getTime() + this.clockErrorMs) },
      getUptimeMs: () => server.clock.now().getTime(),
      generateId: () => random.nextId(),
    });
    Object.assign(this, { name, members, member: members[0], network, trace, onSnapshot });
  }

  /** The app shows no forms until a member is signed in and has downloaded their data. */
  get isUsable() {
    return this.client?.replica.lastPull !== undefined;
  }

  async openStorage(databaseName) {
    const storage = await super.openStorage(databaseName);
    // A throttled save finishes on a real timer, which `waitUntilIdle` cannot observe.
    storage.adapter.unsafeExecute({ loki: (loki) => (loki.throttledSaves = false) }, ({ error }) =>
      assert.ifError(error),
    );
    const flush = async () => {
      if (!this.isKilled && this.crashPoint !== 'before_flush') await storage.flush();
      if (this.crashPoint) {
        this.trace.recordEvent(`crash_${this.crashPoint}`, this.name);
        this.killProcess();
      }
      if (this.isKilled) throw new Error(KILLED_MESSAGE);
    };
    return { ...storage, flush };
  }

  async openSession(session) {
    await super.openSession(session);
    this.startTimesMs.push(this.platform.getUptimeMs());
    const { replica } = this.client;
    const reportSnapshot = () => {
      try {
        this.onSnapshot(this, replica);
      } catch (error) {
        // The data layer would catch an error thrown from a listener.
        this.failure ??= error;
      }
    };
    replica.snapshot.subscribe(reportSnapshot);
    // A pull that wrongly returns no rows moves the cursor without publishing a snapshot.
    this.client.sync.status.subscribe(reportSnapshot);
    reportSnapshot();
  }

  disconnect() {
    this.isOnline = false;
    this.network.disconnectPhone(this);
  }

  /** Nothing more is stored until `waitUntilIdle` restarts the app. */
  killProcess() {
    this.crashPoint = undefined;
    this.isKilled = true;
  }

  /** Runs `operation` in the background, unless one named `operationName` is still running. */
  startOperation(operationName, operation) {
    if (this.runningOperations.has(operationName)) return;
    this.trace.recordEvent(operationName, this.name);
    this.runningOperations.add(operationName);
    operation()
      .catch((error) => {
        if (!isInjectedFailure(error)) this.failure ??= error;
      })
      .finally(() => this.runningOperations.delete(operationName));
  }

  /** A second sync pushes beside the pull or the catalog page that the first is waiting for. */
  startSync() {
    this.startOperation(this.runningOperations.has('sync') ? 'second_sync' : 'sync', async () => {
      const error = await this.synchronize();
      if (error) throw error;
    });
  }

  startPhotoUpload() {
    this.startOperation('upload_photos', () => this.uploadPhotos());
  }

  startSignIn(member) {
    this.startOperation('sign_in', () => {
      this.member = member;
      return this.signIn(member);
    });
  }

  startSignOut() {
    this.startOperation('sign_out', () => this.client.signOut());
  }

  /** Waits until every operation has finished or is blocked on the network, and restarts a killed app. */
  async waitUntilIdle() {
    const deadlineMs = Date.now() + IDLE_TIMEOUT_MS;
    do {
      assert.ok(Date.now() < deadlineMs, `${this.name} hangs in ${[...this.runningOperations].join(', ')}`);
      if (this.isKilled) this.network.disconnectPhone(this);
      await setImmediate();
    } while (this.runningOperations.size > 0 && (this.isKilled || !this.network.hasWaitingCaller(this)));

    if (this.isKilled) {
      this.isKilled = false;
      this.trace.recordEvent('restart', this.name);
      await this.restart();
    }
    if (this.failure) throw this.failure;
  }
}
