import { useEffect, useMemo } from 'react';
import { createDocumentSource } from '@/lib/data/liveSources';
import { createMomentsSource } from '@/lib/data/moments';
import { isQueued, mergeDraftsIntoMoments, previewMoment } from '@/lib/domain/drafts';
import { getErrorCode } from '@/lib/domain/errors';
import type { Fixation } from '@/lib/schemas/fixation';
import type { Moment } from '@/lib/schemas/moment';
import { queryClient } from '@/lib/stores/queryClient';
import { cacheMoments, useRecentMomentsStore } from '@/lib/stores/recentMomentsStore';
import { useLiveValue } from './useLiveValue';
import { invalidateMomentScans, updateMomentInScans } from './useMomentScan';
import { useDraft, useSubmittedDrafts } from './useOutbox';
import { usePagedList, type PagedList } from './usePagedList';

/** A fixation's moments: live, or from the offline cache, with the user's queued ones merged in. */
export function useMoments(fixation: Fixation): PagedList<Moment> {
  const list = usePagedList(createMomentsSource(fixation.id));
  const cachedMoments = useRecentMomentsStore(
    ({ entriesByFixation }) => entriesByFixation[fixation.id]?.moments,
  );
  const drafts = useSubmittedDrafts(fixation.id);

  useEffect(() => {
    if (list.items) cacheMoments(fixation, list.items);
  }, [fixation, list.items]);

  const storedMoments = list.items ?? cachedMoments;
  const hasNoLogs = fixation.lastLogAt === null;
  const items = useMemo(() => {
    const moments = mergeDraftsIntoMoments(storedMoments ?? [], drafts);
    return storedMoments || hasNoLogs || moments.length > 0 ? moments : undefined;
  }, [storedMoments, hasNoLogs, drafts]);

  return { ...list, items };
}

/** Lets the moment's page draw at once with what a list has already loaded. */
export function cacheMomentQuery(moment: Moment): void {
  queryClient.setQueryData(createDocumentSource('moments', moment.id).key, moment);
}

/** Removes a deleted moment from the caches of lists that have no listener to do it. */
export function evictMoment(fixation: Fixation, momentId: string): void {
  const cachedEntry = useRecentMomentsStore.getState().entriesByFixation[fixation.id];
  if (cachedEntry)
    cacheMoments(
      { ...fixation, lastLogAt: cachedEntry.lastLogAt },
      cachedEntry.moments.filter(({ id }) => id !== momentId),
    );
  queryClient.removeQueries({ queryKey: createMomentsSource(fixation.id).key });
  invalidateMomentScans();
}

interface MomentState {
  /** The stored version. Null when it does not exist, undefined until that is known. */
  storedMoment: Moment | null | undefined;
  /** `storedMoment` with the user's queued changes applied. */
  moment: Moment | null | undefined;
  error: unknown;
  retry(): void;
}

export function useMoment(momentId: string): MomentState {
  const { value, error, retry } = useLiveValue(createDocumentSource('moments', momentId));
  const draft = useDraft(momentId);
  const cachedMoment = useRecentMomentsStore(({ entriesByFixation }) =>
    Object.values(entriesByFixation)
      .flatMap(({ moments }) => moments)
      .find(({ id }) => id === momentId),
  );

  // Otherwise Calendar and Search would show old reaction and comment counts after Back.
  useEffect(() => {
    if (value) updateMomentInScans(value);
  }, [value]);

  const lastKnownMoment = value === undefined ? cachedMoment : value;
  const storedMoment = error && getErrorCode(error) === 'no-access' ? null : lastKnownMoment;
  const moment = draft && isQueued(draft) ? previewMoment(draft, storedMoment) : storedMoment;
  return { storedMoment, moment, error, retry };
}
