// A new release's worker waits while any tab is open, because activating it deletes the chunks
// that the tab may still import. Every tab holds this lock in shared mode.
const OPEN_TAB_LOCK_NAME = 'potluck-open-tab';

async function registerServiceWorker() {
  const { locks, serviceWorker } = navigator;
  const isOnlyTab = await locks.request(OPEN_TAB_LOCK_NAME, { ifAvailable: true }, Boolean);
  void locks.request(OPEN_TAB_LOCK_NAME, { mode: 'shared' }, () => new Promise(() => {}));

  // A reload alone does not activate a waiting worker.
  const waitingWorker = (await serviceWorker.getRegistration())?.waiting;
  if (isOnlyTab && waitingWorker) {
    serviceWorker.addEventListener('controllerchange', () => window.location.reload());
    waitingWorker.postMessage({ type: 'SKIP_WAITING' });
  }
  await serviceWorker.register('/service-worker.js');
}

// Service workers exist only on HTTPS and on localhost.
if ('serviceWorker' in navigator) {
  registerServiceWorker().catch((error) =>
    console.warn('service worker registration failed', error),
  );
}
