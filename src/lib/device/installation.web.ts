import type { Workbox } from 'workbox-window';
import type { Installation } from './installation.types';

const WORKER_URL = '/service-worker.js';
/** Precaching downloads the whole app, so it starts after the first screen has loaded. */
const REGISTRATION_DELAY_MS = 3_000;
const UPDATE_CHECK_INTERVAL_MS = 60 * 60_000;

let workbox: Workbox | undefined;

/** Metro's server has no worker and answers with HTML. Registering that would log an error. */
async function isWorkerServed(): Promise<boolean> {
  if (navigator.serviceWorker.controller) return true;
  const { headers } = await fetch(WORKER_URL, { method: 'HEAD' });
  return headers.get('Content-Type')?.includes('javascript') ?? false;
}

async function registerWorker(onUpdateReady: () => void): Promise<void> {
  if (!(await isWorkerServed())) return;
  const { Workbox } = await import('workbox-window');
  const newWorkbox = new Workbox(WORKER_URL);
  newWorkbox.addEventListener('waiting', onUpdateReady);
  // Another tab has applied the update, and this one still runs the previous release.
  newWorkbox.addEventListener('controlling', ({ isUpdate }) => isUpdate && onUpdateReady());
  // After an interrupted download an instance reports nothing more, so the next check replaces it.
  newWorkbox.addEventListener('redundant', () => (workbox = undefined));
  await newWorkbox.register();
  workbox = newWorkbox;
}

async function downloadRelease(onUpdateReady: () => void): Promise<void> {
  if (!workbox) await registerWorker(onUpdateReady);
  await workbox?.update();
}

export const installation: Installation = {
  watchReleases(onUpdateReady): void {
    // Browsers offer service workers only on HTTPS and localhost.
    if (!('serviceWorker' in navigator)) return;

    function checkForRelease(): void {
      // This fails offline and where workers are blocked. The app runs on, and checks again later.
      downloadRelease(onUpdateReady).catch(() => undefined);
    }

    setTimeout(() => {
      checkForRelease();
      setInterval(checkForRelease, UPDATE_CHECK_INTERVAL_MS);
      window.addEventListener('online', checkForRelease);
      document.addEventListener('visibilitychange', () => {
        if (!document.hidden) checkForRelease();
      });
    }, REGISTRATION_DELAY_MS);
  },

  async applyUpdate(): Promise<void> {
    const registration = await navigator.serviceWorker.getRegistration();
    if (workbox && registration?.waiting) {
      workbox.addEventListener('controlling', () => window.location.reload());
      workbox.messageSkipWaiting();
    } else {
      window.location.reload();
    }
  },

  requestPersistentStorage(): void {
    if ('storage' in navigator) void navigator.storage.persist();
  },
};
