/** Keeps the app's code and data on the device. */
export interface Installation {
  /** Downloads the app in the background, and calls `onUpdateReady` when a newer one is stored. */
  watchReleases(onUpdateReady: () => void): void;
  /** Restarts the app as the release that `onUpdateReady` announced. */
  applyUpdate(): Promise<void>;
  /** Asks the platform not to evict drafts and caches when the disk runs low. */
  requestPersistentStorage(): void;
}
