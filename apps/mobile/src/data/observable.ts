/** A value with change listeners, in the shape that React's `useSyncExternalStore` takes. */
export class Observable<Value> {
  private readonly listeners = new Set<() => void>();

  constructor(private value: Value) {}

  readonly getValue = (): Value => this.value;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  setValue(value: Value): void {
    this.value = value;
    for (const listener of this.listeners) listener();
  }
}
