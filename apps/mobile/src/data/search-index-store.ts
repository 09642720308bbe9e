import type { StoredIndex } from '@fti/domain/search/product-index';
import pLimit from 'p-limit';
import type { Platform } from './platform';
import { MAX_SEGMENT_CHARACTERS } from './replica/segment-format';
import { LocalStore } from './storage/local-store';

const TABLE = 'base_segments';

interface VersionedIndex {
  /** Another version may tokenize differently. */
  appVersion: string;
  index: StoredIndex;
}

function splitIntoSegments(text: string): string[] {
  const segments: string[] = [];
  let start = 0;
  while (start < text.length) {
    let end = start + MAX_SEGMENT_CHARACTERS;
    // Half of a surrogate pair cannot be stored as UTF-8.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end++;
    segments.push(text.slice(start, end));
    start = end;
  }
  return segments;
}

/**
 * Keeps a member's search index between starts. It has a database of its own, so that a browser does not load it
 * with the rows, and writing it never delays a command.
 */
export class SearchIndexStore {
  private readonly enqueueTask = pLimit(1);
  private store: LocalStore | undefined;
  private isClosed = false;

  constructor(
    private readonly platform: Platform,
    private readonly memberStoreName: string,
  ) {}

  /** Returns undefined if this version of the app has stored none. */
  async loadIndex(): Promise<StoredIndex | undefined> {
    const segments = await this.runExclusively((store) => store.readTexts(TABLE));
    if (segments.size === 0) return undefined;
    const json = Array.from({ length: segments.size }, (_value, index) => segments.get(String(index))).join(
      '',
    );
    const { appVersion, index } = JSON.parse(json) as VersionedIndex;
    return appVersion === this.platform.appVersion ? index : undefined;
  }

  saveIndex(index: StoredIndex): Promise<void> {
    const versionedIndex: VersionedIndex = { appVersion: this.platform.appVersion, index };
    return this.replaceText(JSON.stringify(versionedIndex));
  }

  eraseIndex(): Promise<void> {
    return this.replaceText('');
  }

  /** Waits for the writes in progress and refuses later ones, so that none follows an erasure. */
  close(): Promise<void> {
    return this.enqueueTask(() => {
      this.isClosed = true;
    });
  }

  private replaceText(text: string): Promise<void> {
    return this.runExclusively(async (store) => {
      const storedIds = Array.from((await store.readTexts(TABLE)).keys());
      await store.writeDocuments([
        ...storedIds.map((id) => ({ table: TABLE, id, json: undefined }) as const),
        ...splitIntoSegments(text).map((json, index) => ({ table: TABLE, id: String(index), json }) as const),
      ]);
    });
  }

  private runExclusively<Result>(task: (store: LocalStore) => Promise<Result>): Promise<Result> {
    return this.enqueueTask(async () => {
      if (this.isClosed) throw new Error('Cannot use a closed search index store');
      this.store ??= new LocalStore(await this.platform.openStorage(`${this.memberStoreName}-search`));
      return task(this.store);
    });
  }
}
