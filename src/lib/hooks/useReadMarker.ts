import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { setReadMarker, type ReadMarker } from '@/lib/data/members';
import { useIsForeground } from './useIsForeground';

/** Moves `marker` to `unreadAt` while the screen is in view. Null means that nothing is unread. */
export function useReadMarker(
  membershipId: string,
  marker: ReadMarker,
  unreadAt: number | null,
): void {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isFocused || !isForeground || unreadAt === null) return;
    // After a failure the mark stays unread, and the next visit tries again.
    setReadMarker(membershipId, marker, unreadAt).catch(() => undefined);
  }, [isFocused, isForeground, membershipId, marker, unreadAt]);
}
