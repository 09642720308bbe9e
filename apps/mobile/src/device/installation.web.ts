export function watchInstallation(onUpdate: (restart: () => void) => void): () => void {
  // Without persistent storage, a browser that is short of space may evict the outbox.
  void navigator.storage.persist();
  // Only the exported build has a service worker; the development server does not serve one.
  if (__DEV__ || !('serviceWorker' in navigator)) return () => undefined;

  const { serviceWorker } = navigator;
  const listeners = new AbortController();
  const registration = serviceWorker.register('/service-worker.js').catch(() => undefined);
  let hasController = serviceWorker.controller !== null;
  let isUpdateReady = false;

  function offerUpdate(): void {
    if (isUpdateReady) onUpdate(() => location.reload());
  }

  function handleControllerChange(): void {
    isUpdateReady = hasController;
    hasController = true;
    offerUpdate();
  }

  // An installed app can stay open for days, and a browser checks for updates only on navigation.
  function checkForUpdate(): void {
    registration.then((activeRegistration) => activeRegistration?.update()).catch(() => undefined);
  }

  serviceWorker.addEventListener('controllerchange', handleControllerChange, { signal: listeners.signal });
  document.addEventListener('visibilitychange', checkForUpdate, { signal: listeners.signal });
  // The offer lasts seconds, and an update often arrives while the tab is hidden.
  document.addEventListener('visibilitychange', offerUpdate, { signal: listeners.signal });
  return () => listeners.abort();
}
