/** Hands the service worker every file that this page loads, so that the app can start with no server. */
async function keepAppFiles(): Promise<void> {
  await navigator.serviceWorker.register("/app/service-worker.js");
  const { active } = await navigator.serviceWorker.ready;
  // Buffered entries include what was loaded before the worker existed.
  new PerformanceObserver((loaded) =>
    active?.postMessage(loaded.getEntries().map(({ name }) => name)),
  ).observe({
    type: "resource",
    buffered: true,
  });
}

// Plain HTTP and some private windows have no service workers. The app then needs the server to start.
if (!__DEV__) keepAppFiles().catch(() => undefined);

export {};
