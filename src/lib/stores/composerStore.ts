import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { createPersistStorage } from './persistence';
import { useSessionStore } from './sessionStore';

export const COMPOSER_STORAGE_KEY = 'composer';

/** A thread id is the id of a fixation for its chat, or of a moment for its comments. */
type TextsByThreadId = Record<string, string | undefined>;
type TextsByUserId = Record<string, TextsByThreadId | undefined>;

/** Version 1 held the texts of the signed-in user only. */
function migrateFromVersion1(texts: unknown): TextsByUserId {
  const { login } = useSessionStore.getState();
  return login ? { [login.userId]: texts as TextsByThreadId } : {};
}

/** Text that is typed but not sent. Like a draft, it survives a restart and an expired login. */
export const useComposerStore = create<TextsByUserId>()(
  persist((): TextsByUserId => ({}), {
    name: COMPOSER_STORAGE_KEY,
    version: 2,
    migrate: migrateFromVersion1,
    storage: createPersistStorage(AsyncStorage),
    // The default merge would keep text that another tab has sent.
    merge: (storedState) => (storedState as TextsByUserId | undefined) ?? {},
    skipHydration: true,
  }),
);

export function getComposerText(userId: string, threadId: string): string {
  return useComposerStore.getState()[userId]?.[threadId] ?? '';
}

export function setComposerText(userId: string, threadId: string, text: string): void {
  useComposerStore.setState((state) => ({
    [userId]: { ...state[userId], [threadId]: text || undefined },
  }));
}

export function countComposerTexts(userId: string): number {
  return Object.values(useComposerStore.getState()[userId] ?? {}).filter((text) => text?.trim())
    .length;
}

export function removeComposerTexts(userId: string): void {
  useComposerStore.setState({ [userId]: undefined });
}
