export function watchInstallation(onUpdate: (restart: () => void) => void): () => void {
  // Without persistent storage, a browser that is short of space may evict the outbox.
  void navigator.storage.persist();
  // Only the exported build has a service worker; the development server does not serve one.
  if (__DEV__ || !('serviceWorker' in navigator)) return () => undefined;

  const { serviceWorker } = navigator;
  const listeners = new AbortController();
  const registration = serviceWorker.register('/service-worker.js').catch(() => undefined);
  let hasController = serviceWorker.controller !== null;

  function handleControllerChange(): void {
    if (hasController) onUpdate(() => location.reload());
    hasController = true;
  }

  // An installed app can stay open for days, and a browser checks for updates only on navigation.
  function checkForUpdate(): void {
    registration.then((activeRegistration) => activeRegistration?.update()).catch(() => undefined);
  }

  serviceWorker.addEventListener('controllerchange', handleControllerChange, { signal: listeners.signal });
  document.addEventListener('visibilitychange', checkForUpdate, { signal: listeners.signal });
  return () => listeners.abort();
}
