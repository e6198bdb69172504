import type { Comment } from '@/lib/schemas/comment';
import type { Fixation } from '@/lib/schemas/fixation';
import type { Role } from '@/lib/schemas/membership';
import type { Message } from '@/lib/schemas/message';
import type { Moment } from '@/lib/schemas/moment';
import type { Reaction } from '@/lib/schemas/reaction';
import { listFixationMedia } from './mediaEntries';
import type { FixationDocuments, MediaEntry } from './types';

/** Leaves out a member's read markers and mute setting. */
type Person = { userId: string; displayName: string } & (
  { role: Role; joinedAt: number } | { role: 'former'; leftAt: number }
);

export interface JournalMoment extends Moment {
  reactions: Reaction[];
  comments: Comment[];
}

/** One fixation's documents, joined and oldest first. The JSON, CSV and album all render this. */
export interface Journal {
  fixation: Fixation;
  peopleById: Map<string, Person>;
  moments: JournalMoment[];
  messages: Message[];
  mediaById: Map<string, MediaEntry>;
}

/** Hermes has no `Map.groupBy`. */
export function groupByKey<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

function sortByInstant<Key extends string, Item extends Record<Key, number>>(
  items: Item[],
  key: Key,
): Item[] {
  return [...items].sort((first, second) => first[key] - second[key]);
}

function listPeople({ members, formerMembers }: FixationDocuments): Person[] {
  return [
    ...sortByInstant(members, 'joinedAt').map(({ userId, displayName, role, joinedAt }) => ({
      userId,
      displayName,
      role,
      joinedAt,
    })),
    ...formerMembers.map(({ userId, displayName, leftAt }): Person => ({
      userId,
      displayName,
      role: 'former',
      leftAt,
    })),
  ];
}

export function createJournal(documents: FixationDocuments): Journal {
  const moments = sortByInstant(documents.moments, 'occurredAt');
  const messages = sortByInstant(documents.messages, 'sentAt');
  const comments = sortByInstant(documents.comments, 'createdAt');
  const commentsByMomentId = groupByKey(comments, ({ momentId }) => momentId);
  const reactionsByMomentId = groupByKey(documents.reactions, ({ momentId }) => momentId);
  const mediaEntries = listFixationMedia({ ...documents, moments, messages });
  return {
    fixation: documents.fixation,
    peopleById: new Map(listPeople(documents).map((person) => [person.userId, person])),
    moments: moments.map((moment) => ({
      ...moment,
      reactions: reactionsByMomentId.get(moment.id) ?? [],
      comments: commentsByMomentId.get(moment.id) ?? [],
    })),
    messages,
    mediaById: new Map(mediaEntries.map((entry) => [entry.id, entry])),
  };
}

export function getDisplayName({ peopleById }: Journal, userId: string): string {
  return peopleById.get(userId)?.displayName ?? 'A member';
}
