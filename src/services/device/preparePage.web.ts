export const preparePage = (): void => {
  // A private window may refuse the worker; the app then needs a connection to start.
  window.addEventListener('load', () => {
    navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
  });

  // Once another tab has saved work, this one would overwrite it from memory. So it starts afresh.
  window.addEventListener(
    'storage',
    () => window.addEventListener('focus', () => window.location.reload()),
    { once: true }
  );
};
