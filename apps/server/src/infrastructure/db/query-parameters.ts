/** Collects the values of a statement that is built from optional clauses. */
export class QueryParameters {
  readonly values: unknown[] = [];

  /** Returns the placeholder of `value`, such as `$3`. */
  bindValue(value: unknown): string {
    return `$${this.values.push(value)}`;
  }
}
