import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { isFinished, isSubmitted } from '@/lib/domain/drafts';
import type { Outbox } from '@/lib/outbox/createOutbox';
import { getOutbox } from '@/lib/outbox/deviceOutbox';
import type { SendState } from '@/lib/outbox/types';
import type { Draft } from '@/lib/schemas/draft';
import type { PendingPost } from '@/lib/schemas/pendingPost';
import { useUserId } from './useUserId';

export function useOutbox(): Outbox {
  return getOutbox(useUserId());
}

/** The unfinished drafts of all fixations. */
export function useDrafts(): Draft[] {
  return useStore(
    useOutbox().drafts,
    useShallow(({ items }) => items.filter((draft) => !isFinished(draft))),
  );
}

/** Unlike `useDrafts`, this does not render again while the user types a new moment. */
export function useSubmittedDrafts(fixationId: string): Draft[] {
  return useStore(
    useOutbox().drafts,
    useShallow(({ items }) =>
      items.filter((draft) => draft.fixationId === fixationId && isSubmitted(draft)),
    ),
  );
}

export function useDraft(draftId: string): Draft | undefined {
  return useStore(useOutbox().drafts, ({ items }) =>
    items.find((draft) => draft.id === draftId && !isFinished(draft)),
  );
}

export function useAreDraftsLoaded(): boolean {
  return useStore(useOutbox().drafts, ({ isLoaded }) => isLoaded);
}

export function useUnreadableDraftCount(): number {
  return useStore(useOutbox().drafts, ({ unreadableKeys }) => unreadableKeys.length);
}

/** Comments and messages that wait for the user to retry or discard them. */
export function useFailedPosts(): PendingPost[] {
  const { posts, sendStates } = useOutbox();
  const pendingPosts = useStore(posts, ({ items }) => items);
  return useStore(
    sendStates,
    useShallow((states) => pendingPosts.filter(({ id }) => states[id]?.status !== 'sending')),
  );
}

export function useSendState(recordId: string): SendState | undefined {
  return useStore(useOutbox().sendStates, (sendStates) => sendStates[recordId]);
}
