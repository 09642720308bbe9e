/** A map from a key to a list of values. */
export class MultiMap<Value> {
  private readonly lists = new Map<string, Value[]>();

  addValue(key: string, value: Value): void {
    const list = this.lists.get(key);
    if (list) list.push(value);
    else this.lists.set(key, [value]);
  }

  getValues(key: string): readonly Value[] {
    return this.lists.get(key) ?? [];
  }

  listEntries(): [key: string, values: Value[]][] {
    return Array.from(this.lists);
  }
}
