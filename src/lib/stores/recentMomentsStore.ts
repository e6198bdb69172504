import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import type { Person } from '@/lib/data/members';
import { cacheStorage } from '@/lib/device/cacheStorage';
import { getMembershipId } from '@/lib/domain/documentIds';
import { countJsonBytes } from '@/lib/domain/text';
import type { Fixation } from '@/lib/schemas/fixation';
import type { Moment } from '@/lib/schemas/moment';
import { createPersistStorage } from './persistence';

const MAX_MOMENTS_PER_FIXATION = 15;
const MAX_BYTES_PER_FIXATION = 250_000;
const MAX_FIXATIONS = 50;
const MAX_PEOPLE = 500;

/** The offline copy of each fixation's latest moments, and of the names of their authors. */
interface RecentMomentsState {
  /** `lastLogAt` is the fixation's value at the time of caching. */
  entriesByFixation: Record<string, { moments: Moment[]; lastLogAt: number | null }>;
  /** By membership id. */
  people: Record<string, Person & { fixationId: string }>;
}

export const useRecentMomentsStore = create<RecentMomentsState>()(
  persist((): RecentMomentsState => ({ entriesByFixation: {}, people: {} }), {
    name: 'recent-moments',
    version: 1,
    storage: createPersistStorage(cacheStorage),
    skipHydration: true,
  }),
);

/** Sets `key` as the newest entry, and evicts the oldest entries beyond `maxSize`. */
function insertBounded<Value>(
  record: Record<string, Value>,
  key: string,
  value: Value,
  maxSize: number,
): Record<string, Value> {
  const otherEntries = Object.entries(record).filter(([otherKey]) => otherKey !== key);
  return Object.fromEntries([...otherEntries, [key, value] as const].slice(-maxSize));
}

export function cacheMoments(
  { id, lastLogAt }: Pick<Fixation, 'id' | 'lastLogAt'>,
  latestMoments: Moment[],
): void {
  const moments = latestMoments.slice(0, MAX_MOMENTS_PER_FIXATION);
  while (countJsonBytes(moments) > MAX_BYTES_PER_FIXATION) moments.pop();
  const entry = { moments, lastLogAt };
  const { entriesByFixation } = useRecentMomentsStore.getState();
  // Every change rewrites the cache file, and paging reports the same first page many times.
  if (JSON.stringify(entriesByFixation[id]) === JSON.stringify(entry)) return;
  useRecentMomentsStore.setState({
    entriesByFixation: insertBounded(entriesByFixation, id, entry, MAX_FIXATIONS),
  });
}

export function cachePerson(fixationId: string, { userId, displayName, avatarId }: Person): void {
  const membershipId = getMembershipId(fixationId, userId);
  const { people } = useRecentMomentsStore.getState();
  const cachedPerson = people[membershipId];
  if (cachedPerson?.displayName === displayName && cachedPerson.avatarId === avatarId) return;
  useRecentMomentsStore.setState({
    people: insertBounded(
      people,
      membershipId,
      { fixationId, userId, displayName, avatarId },
      MAX_PEOPLE,
    ),
  });
}

export function evictOtherFixations(fixationIds: string[]): void {
  const { entriesByFixation, people } = useRecentMomentsStore.getState();
  const cachedIds = [
    ...Object.keys(entriesByFixation),
    ...Object.values(people).map(({ fixationId }) => fixationId),
  ];
  if (cachedIds.every((id) => fixationIds.includes(id))) return;
  useRecentMomentsStore.setState({
    entriesByFixation: Object.fromEntries(
      Object.entries(entriesByFixation).filter(([id]) => fixationIds.includes(id)),
    ),
    people: Object.fromEntries(
      Object.entries(people).filter(([, { fixationId }]) => fixationIds.includes(fixationId)),
    ),
  });
}
