import type { FixationAccess } from '@/lib/domain/permissions';
import type { Fixation } from '@/lib/schemas/fixation';
import type { Membership } from '@/lib/schemas/membership';
import { useJournalStore } from '@/lib/stores/journalStore';

const NO_FIXATIONS: Fixation[] = [];

export function useFixations(): Fixation[] {
  return useJournalStore((state) => state.fixations ?? NO_FIXATIONS);
}

/** Undefined when the user is not a member of `fixationId`. */
export function useFixation(fixationId: string | undefined): Fixation | undefined {
  return useJournalStore((state) => state.fixations?.find(({ id }) => id === fixationId));
}

export function useOwnMembership(fixationId: string | undefined): Membership | undefined {
  return useJournalStore((state) =>
    state.memberships.find((membership) => membership.fixationId === fixationId),
  );
}

/** Null until both the fixation and the user's membership of it are known. */
export function useFixationAccess(fixationId: string | undefined): FixationAccess | null {
  const fixation = useFixation(fixationId);
  const membership = useOwnMembership(fixationId);
  return fixation && membership ? { fixation, membership } : null;
}
