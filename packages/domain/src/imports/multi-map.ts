import type { Group } from '../primitives/group-by-key';

/** A map from a key to a list of values. */
export class MultiMap<Value, Key = string> {
  private readonly lists = new Map<Key, Group<Value>>();

  addValue(key: Key, value: Value): void {
    const list = this.lists.get(key);
    if (list) list.push(value);
    else this.lists.set(key, [value]);
  }

  getValues(key: Key): readonly Value[] {
    return this.lists.get(key) ?? [];
  }

  listEntries(): [key: Key, values: Group<Value>][] {
    return Array.from(this.lists);
  }
}
