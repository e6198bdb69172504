import type * as z from 'zod/v3';
import { commentSchema } from './comment';
import { deliverySchema } from './delivery';
import { fixationSchema } from './fixation';
import { highlightSchema } from './highlight';
import { inviteSchema } from './invite';
import { jobSchema } from './job';
import { mediaSchema } from './media';
import { formerMemberSchema, membershipSchema } from './membership';
import { messageSchema } from './message';
import { momentSchema } from './moment';
import { noticeSchema } from './notice';
import { reactionSchema } from './reaction';
import { reviewSchema } from './review';
import {
  fixationSummarySchema,
  momentRecordSchema,
  tagSummarySchema,
  userSummarySchema,
} from './summary';
import { treeSchema } from './tree';
import { userSchema } from './user';

export const COLLECTION_SCHEMAS = {
  users: userSchema,
  fixations: fixationSchema,
  memberships: membershipSchema,
  formerMembers: formerMemberSchema,
  invites: inviteSchema,
  moments: momentSchema,
  media: mediaSchema,
  reactions: reactionSchema,
  comments: commentSchema,
  messages: messageSchema,
  highlights: highlightSchema,
  trees: treeSchema,
  notices: noticeSchema,
  reviews: reviewSchema,
  fixationSummaries: fixationSummarySchema,
  userSummaries: userSummarySchema,
  tagSummaries: tagSummarySchema,
  momentRecords: momentRecordSchema,
  deliveries: deliverySchema,
  jobs: jobSchema,
};

export type CollectionName = keyof typeof COLLECTION_SCHEMAS;
export type DocumentOf<Name extends CollectionName> = z.infer<(typeof COLLECTION_SCHEMAS)[Name]>;

/** The part of a document snapshot that the client and admin SDKs have in common. */
interface Snapshot {
  id: string;
  data(): object | undefined;
}

/** Null for a missing or malformed document, so that one bad document never breaks its readers. */
export function parseDocument<Name extends CollectionName>(
  collectionName: Name,
  snapshot: Snapshot,
): DocumentOf<Name> | null {
  const data = snapshot.data();
  if (data === undefined) return null;
  const result = COLLECTION_SCHEMAS[collectionName].safeParse({ ...data, id: snapshot.id });
  if (result.success) return result.data as DocumentOf<Name>;
  console.warn(
    `Skipped malformed document ${collectionName}/${snapshot.id}: ${result.error.message}`,
  );
  return null;
}

export function parseDocuments<Name extends CollectionName>(
  collectionName: Name,
  snapshots: Snapshot[],
): DocumentOf<Name>[] {
  return snapshots
    .map((snapshot) => parseDocument(collectionName, snapshot))
    .filter((document) => document !== null);
}
