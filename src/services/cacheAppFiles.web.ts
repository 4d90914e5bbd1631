/** Registers the service worker that the build generates. Without it the app still works online. */
export function cacheAppFiles(): void {
  window.addEventListener('load', () => {
    navigator.serviceWorker?.register('/service-worker.js').catch(() => {});
  });
}
