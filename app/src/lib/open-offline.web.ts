/** Browsers allow a service worker only over HTTPS or on localhost. Without one, the app still runs. */
export function keepAppForOffline(): void {
  if (!__DEV__) navigator.serviceWorker?.register('/service-worker.js').catch(() => {});
}
