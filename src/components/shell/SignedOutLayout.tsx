import { Redirect, Slot } from 'expo-router';
import type { ReactElement } from 'react';
import { useSessionStore } from '@/lib/stores/sessionStore';

export function SignedOutLayout(): ReactElement | null {
  const { isReady, login, pendingPath } = useSessionStore();
  if (!isReady) return null;
  return login ? <Redirect href={pendingPath ?? '/'} /> : <Slot />;
}
