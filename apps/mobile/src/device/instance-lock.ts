export interface InstanceLockOptions {
  /** Asks the instance that holds the lock to give it up. */
  takesOver: boolean;
  /** Called before the lock is given up. It must finish all writes. */
  onRelease: () => Promise<void>;
}

/** Resolves to whether this instance may open the local store. A phone runs only one instance of the app. */
export function acquireInstanceLock(_options: InstanceLockOptions): Promise<boolean> {
  return Promise.resolve(true);
}
