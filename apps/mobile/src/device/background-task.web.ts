// A hidden tab keeps running its sync timer. A closed one cannot sync, because only a page may open the store.

export function defineBackgroundTask(_runTask: () => Promise<void>): void {}

export function setBackgroundTaskEnabled(_isEnabled: boolean): Promise<void> {
  return Promise.resolve();
}
