import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import { systemClock } from '@fti/domain/primitives/time';
import { loadSession, signIn } from '@fti/mobile/data/api/session';
import { openClient } from '@fti/mobile/data/client';
import { createCommandSubmitter } from '@fti/mobile/data/command-submitter';
import { answerLateCountQuestions } from '@fti/mobile/data/late-count-answers';
import { localMigrations, localSchema } from '@fti/mobile/data/storage/schema';
import { TEST_PASSWORD } from './test-member';

// Node and vitest unwrap the default export of a CommonJS module differently; `require` is the same in both.
const require = createRequire(import.meta.url);
const { default: LokiJSAdapter } = require('@nozbe/watermelondb/adapters/lokijs');
require('@nozbe/watermelondb/utils/common/logger').default.silence();

/** The app's real data layer in Node. Only flushed data survives `restart`, as on a device. */
export class TestDevice {
  /** The serialized databases, by name. */
  savedDatabases = new Map();
  /** The bytes of photo files, by `<store name>/<photo id>`. */
  savedPhotos = new Map();
  secrets = new Map();
  isOnline = true;
  isStorageFull = false;
  /** The WatermelonDB adapter of the store that was opened last. */
  storageAdapter = undefined;
  /** Undefined while nobody is signed in. */
  client = undefined;

  constructor(serverUrl, { fetch: fetchUrl = (...args) => fetch(...args), ...platformOverrides } = {}) {
    this.serverUrl = serverUrl;
    this.platform = {
      appVersion: require('../../apps/mobile/app.json').expo.version,
      fetch: (...args) =>
        this.isOnline ? fetchUrl(...args) : Promise.reject(new TypeError('Network request failed')),
      clock: systemClock,
      getUptimeMs: () => 0,
      generateId: randomUUID,
      tokenDelivery: 'body',
      secrets: {
        getItem: async (key) => this.secrets.get(key) ?? null,
        setItem: async (key, value) => this.secrets.set(key, value),
        deleteItem: async (key) => this.secrets.delete(key),
      },
      openStorage: (databaseName) => this.openStorage(databaseName),
      openPhotoFiles: (storeName) => this.openPhotoFiles(storeName),
      ...platformOverrides,
    };
  }

  get snapshot() {
    return this.client.replica.snapshot.getValue();
  }

  async openStorage(dbName) {
    const adapter = new LokiJSAdapter({
      dbName,
      schema: localSchema,
      migrations: localMigrations,
      useWebWorker: false,
      useIncrementalIndexedDB: false,
      extraLokiOptions: { autosave: false },
      _testLokiAdapter: {
        loadDatabase: (name, callback) => callback(this.savedDatabases.get(name) ?? null),
        deleteDatabase: (name, callback) => {
          this.savedDatabases.delete(name);
          callback();
        },
        saveDatabase: (name, text, callback) => {
          if (this.isStorageFull) return callback(new Error('QuotaExceededError'));
          this.savedDatabases.set(name, text);
          callback();
        },
      },
    });
    const loki = await new Promise((resolve, reject) =>
      adapter.unsafeExecute({ loki: resolve }, ({ error }) => reject(error)),
    );
    const flush = () =>
      new Promise((resolve, reject) => loki.saveDatabase((error) => (error ? reject(error) : resolve())));
    this.storageAdapter = adapter;
    return { adapter, flush };
  }

  async openPhotoFiles(storeName) {
    return {
      writeFile: async (photoId, jpegBytes) => {
        if (this.isStorageFull) throw new Error('QuotaExceededError');
        this.savedPhotos.set(`${storeName}/${photoId}`, jpegBytes);
      },
      readFile: async (photoId) => {
        const jpegBytes = this.savedPhotos.get(`${storeName}/${photoId}`);
        return jpegBytes && new Blob([jpegBytes], { type: 'image/jpeg' });
      },
      deleteFile: async (photoId) => this.savedPhotos.delete(`${storeName}/${photoId}`),
    };
  }

  async openSession(session) {
    this.client = await openClient(this.platform, session, (reason) => {
      this.sessionEndReason = reason;
      this.client = undefined;
    });
  }

  async signIn({ email }) {
    await this.openSession(await signIn(this.platform, this.serverUrl, { email, password: TEST_PASSWORD }));
  }

  async restart() {
    await this.client?.close();
    this.client = undefined;
    const session = await loadSession(this.platform);
    if (session) await this.openSession(session);
  }

  /** Syncs until the catalog is complete, and returns its error if it failed. */
  async synchronize() {
    const { sync } = this.client;
    do await sync.synchronize();
    while (!sync.status.getValue().error && (await sync.downloadCatalog()));
    return sync.status.getValue().error;
  }

  /** Queues a photo of a new receipt, unless `fields` has a `receipt_id`. Returns the upload's fields. */
  async queuePhoto(jpegBytes, fields) {
    const upload = { receipt_id: randomUUID(), photo_id: randomUUID(), ...fields };
    await this.client.queuePhoto(upload, jpegBytes);
    return upload;
  }

  uploadPhotos() {
    return this.client.photoUploader.uploadDuePhotos();
  }

  listPhotoStatuses() {
    return this.client.photoStore.photos.getValue().map((photo) => photo.status);
  }

  queueCommand(command) {
    return this.client.queueCommands([command]);
  }

  /** Submits as a form does. `answerQuestion` returns true for yes. Resolves to the count questions that were asked. */
  async submitCommand(command, answerQuestion = () => true) {
    const askedQuestions = [];
    await createCommandSubmitter(this.client, async (questions) => {
      askedQuestions.push(...questions);
      return questions.filter(answerQuestion);
    })(command);
    return askedQuestions;
  }

  /** Answers the questions of Home's notice. `answerQuestion` returns true for yes. */
  answerLateCountQuestions(answerQuestion) {
    return answerLateCountQuestions(this.client, async (questions) => questions.filter(answerQuestion));
  }

  getQuantity(bin) {
    return this.snapshot.getRow('bins', bin.id)?.quantity;
  }
}

/** Returns a device on which `member` has signed in and synced once. */
export async function createSyncedDevice(member, platformOverrides) {
  const device = new TestDevice(member.server.url, { clock: member.server.clock, ...platformOverrides });
  await device.signIn(member);
  const error = await device.synchronize();
  if (error) throw error;
  return device;
}
