import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createPersistStorage } from './persistence';
import { useSessionStore } from './sessionStore';

export const COMPOSER_STORAGE_KEY = 'composer';

/** By `getComposerKey`. */
type ComposerState = Record<string, string | undefined>;

/** `threadId` is the id of a fixation for its chat, or of a moment for its comments. */
export function getComposerKey(userId: string, threadId: string): string {
  return `${userId}:${threadId}`;
}

/** Release 1.0 stored the signed-in user's texts under bare thread ids. */
function migrateKeys(storedState: ComposerState = {}): ComposerState {
  const userId = useSessionStore.getState().login?.userId ?? '';
  return Object.fromEntries(
    Object.entries(storedState).map(([key, text]) => [
      key.includes(':') ? key : getComposerKey(userId, key),
      text,
    ]),
  );
}

/** Text that is typed but not sent. Like a draft, it survives a restart and an expired login. */
export const useComposerStore = create<ComposerState>()(
  persist((): ComposerState => ({}), {
    name: COMPOSER_STORAGE_KEY,
    version: 1,
    storage: createPersistStorage(AsyncStorage),
    partialize: (state) => Object.fromEntries(Object.entries(state).filter(([, text]) => text)),
    // The default merge would keep text that another tab has sent.
    merge: (storedState) => migrateKeys(storedState as ComposerState | undefined),
    skipHydration: true,
  }),
);

function listUserEntries(userId: string): [string, string | undefined][] {
  const keyPrefix = getComposerKey(userId, '');
  return Object.entries(useComposerStore.getState()).filter(([key]) => key.startsWith(keyPrefix));
}

export function countComposerTexts(userId: string): number {
  return listUserEntries(userId).filter(([, text]) => text?.trim()).length;
}

export function removeComposerTexts(userId: string): void {
  for (const [key] of listUserEntries(userId)) useComposerStore.setState({ [key]: undefined });
}
