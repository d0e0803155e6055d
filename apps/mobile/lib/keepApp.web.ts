/** Has the browser keep the app's files, compiled, so that it opens quickly and with no network. */
export async function keepApp(): Promise<void> {
  // There is no service worker over plain HTTP, or on Metro's development server.
  if (!__DEV__) await navigator.serviceWorker?.register('/service-worker.js');
}
