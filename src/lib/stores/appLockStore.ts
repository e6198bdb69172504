import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createPersistStorage } from './persistence';

interface AppLockState {
  /** False until `isEnabled` has been read from the device. */
  isLoaded: boolean;
  isEnabled: boolean;
  /** Not persisted, so that every cold start is locked. */
  isAuthenticated: boolean;
}

export const useAppLockStore = create<AppLockState>()(
  persist((): AppLockState => ({ isLoaded: false, isEnabled: false, isAuthenticated: false }), {
    name: 'app-lock',
    version: 1,
    storage: createPersistStorage(AsyncStorage),
    partialize: ({ isEnabled }) => ({ isEnabled }),
    onRehydrateStorage: () => markLoaded,
  }),
);

function markLoaded(): void {
  useAppLockStore.setState({ isLoaded: true });
}
