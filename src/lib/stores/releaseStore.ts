import { create } from 'zustand';

interface ReleaseState {
  /** Whether a newer release of the web app is downloaded and needs only a reload. */
  isUpdateReady: boolean;
}

export const useReleaseStore = create<ReleaseState>(() => ({ isUpdateReady: false }));
