import { Database, Model, Q } from '@nozbe/watermelondb';
import pLimit from 'p-limit';
import type { StorageBackend } from '../platform';
import { LOCAL_TABLES, type LocalTable } from './schema';

/** Keeps each SQLite statement well under its length limit. */
const IDS_PER_QUERY = 5000;

/** An undefined `value` deletes the document. */
export interface DocumentChange {
  table: LocalTable;
  id: string;
  value: unknown;
}

/** A `DocumentChange` whose value is already JSON. */
export interface SerializedChange extends Omit<DocumentChange, 'value'> {
  json: string | undefined;
}

/** The device could not store a write, usually because its storage is full. */
export class StorageError extends Error {
  constructor(cause: unknown) {
    super("Couldn't save on this device. Free up some storage and try again.", { cause });
  }
}

function buildDocumentKey({ table, id }: Pick<DocumentChange, 'table' | 'id'>): string {
  return `${table}/${id}`;
}

function serializeChange(change: DocumentChange | SerializedChange): SerializedChange {
  if ('json' in change) return change;
  const { table, id, value } = change;
  return { table, id, json: value === undefined ? undefined : JSON.stringify(value) };
}

/** The JSON documents of one member on one server, in WatermelonDB. */
export class LocalStore {
  private readonly database: Database;
  /** WatermelonDB starts a waiting write from a timer, and Android pauses timers in the background. */
  private readonly writeQueue = pLimit(1);

  constructor(private readonly backend: StorageBackend) {
    const modelClasses = LOCAL_TABLES.map(
      (tableName) =>
        class extends Model {
          static override table = tableName;
        },
    );
    this.database = new Database({ adapter: backend.adapter, modelClasses });
  }

  async readDocuments<Value>(table: LocalTable): Promise<Map<string, Value>> {
    const texts = await this.readTexts(table);
    return new Map(Array.from(texts, ([id, json]) => [id, JSON.parse(json) as Value]));
  }

  /** Like `readDocuments`, without parsing them. */
  async readTexts(table: LocalTable): Promise<Map<string, string>> {
    // Raw records skip the construction and caching of a model for each document.
    const records = (await this.database.get(table).query().unsafeFetchRaw()) as {
      id: string;
      json: string;
    }[];
    return new Map(records.map((record) => [record.id, record.json]));
  }

  /** Applies `changes` atomically and durably, or not at all. Of two changes to one document, the later wins. */
  async writeDocuments(changes: (DocumentChange | SerializedChange)[]): Promise<void> {
    const serializedChanges = Array.from(
      new Map(changes.map((change) => [buildDocumentKey(change), change])).values(),
      serializeChange,
    );
    try {
      await this.writeQueue(() =>
        this.database.write(async () => {
          const inverseChanges = await this.applyBatch(serializedChanges);
          await this.backend.flush().catch(async (error: unknown) => {
            // The batch is still in the adapter's memory, where the next flush would store it after all.
            await this.applyBatch(inverseChanges);
            throw error;
          });
        }),
      );
    } catch (error) {
      throw new StorageError(error);
    }
  }

  /** Returns the changes that undo the batch. */
  private async applyBatch(changes: SerializedChange[]): Promise<SerializedChange[]> {
    const records = await this.fetchRecords(changes);
    const inverseChanges = changes.map((change) => ({
      ...change,
      json: records.get(buildDocumentKey(change))?._getRaw('json') as string | undefined,
    }));
    const storedRawRecords = new Map(Array.from(records.values(), (record) => [record, { ...record._raw }]));
    try {
      // WatermelonDB requires records to be prepared and batched in the same tick.
      await this.database.batch(
        changes.flatMap(
          (change) => this.prepareOperation(change, records.get(buildDocumentKey(change))) ?? [],
        ),
      );
    } catch (error) {
      // WatermelonDB does not roll back its cached records, and refuses to update one that it has marked deleted.
      for (const [record, rawRecord] of storedRawRecords) record._raw = rawRecord;
      throw error;
    }
    return inverseChanges;
  }

  /** Returns the existing records among `changes`, by document key. */
  private async fetchRecords(changes: SerializedChange[]): Promise<Map<string, Model>> {
    const records = new Map<string, Model>();
    for (const table of LOCAL_TABLES) {
      const ids = changes.filter((change) => change.table === table).map((change) => change.id);
      for (let start = 0; start < ids.length; start += IDS_PER_QUERY) {
        const query = this.database
          .get(table)
          .query(Q.where('id', Q.oneOf(ids.slice(start, start + IDS_PER_QUERY))));
        for (const record of await query.fetch())
          records.set(buildDocumentKey({ table, id: record.id }), record);
      }
    }
    return records;
  }

  private prepareOperation(
    { table, id, json }: SerializedChange,
    record: Model | undefined,
  ): Model | undefined {
    if (json === undefined) return record?.prepareDestroyPermanently();
    if (!record) return this.database.get(table).prepareCreateFromDirtyRaw({ id, json });
    return record.prepareUpdate(() => record._setRaw('json', json));
  }
}
