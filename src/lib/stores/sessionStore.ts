import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Login } from '@/lib/data/auth';
import { createPersistStorage } from './persistence';

interface SessionState {
  /** Restored from the device at start, because Firebase Auth first waits for the network. */
  login: Login | null;
  /** False until the login and the offline cache are known. */
  isReady: boolean;
  /** A link that was opened while signed out. */
  pendingPath: string | null;
  /** What the sign-up form held, kept until the user's document exists. */
  pendingSignUp: { email: string; displayName: string } | null;
  referralCode: string;
}

export const useSessionStore = create<SessionState>()(
  persist(
    (): SessionState => ({
      login: null,
      isReady: false,
      pendingPath: null,
      pendingSignUp: null,
      referralCode: '',
    }),
    {
      name: 'session',
      version: 1,
      storage: createPersistStorage(AsyncStorage),
      partialize: (state) => ({ ...state, isReady: false }),
      skipHydration: true,
    },
  ),
);
