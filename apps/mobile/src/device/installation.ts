/**
 * Keeps the app and its data available offline, and calls `onUpdate` when a new version is ready. Returns a
 * function that stops listening. On phones the operating system and the app store do all of this.
 */
export function watchInstallation(_onUpdate: (restart: () => void) => void): () => void {
  return () => undefined;
}
