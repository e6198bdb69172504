import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createPersistStorage } from './persistence';

export const COMPOSER_STORAGE_KEY = 'composer';

type ComposerState = Record<string, string | undefined>;

/** Text that is typed but not sent, by fixation or moment id. It survives a restart. */
export const useComposerStore = create<ComposerState>()(
  persist((): ComposerState => ({}), {
    name: COMPOSER_STORAGE_KEY,
    version: 1,
    storage: createPersistStorage(AsyncStorage),
    partialize: (state) => Object.fromEntries(Object.entries(state).filter(([, text]) => text)),
    // The default merge would keep text that another tab has sent.
    merge: (storedState) => (storedState as ComposerState | undefined) ?? {},
    skipHydration: true,
  }),
);
