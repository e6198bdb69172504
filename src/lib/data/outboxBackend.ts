import type { SubmittedDraft } from '@/lib/domain/drafts';
import type { OperationInput } from '@/lib/domain/operations';
import type { PendingPost } from '@/lib/schemas/pendingPost';
import type { FirebaseClient } from './firebaseClient';
import { callOperation } from './operations';
import { writeMoment, type IsSubmissionCurrent } from './writeMoment';
import { isPostStored, retractPost, writePost } from './writePost';

/** The server calls that the outbox makes. Each one is idempotent. */
export interface OutboxBackend {
  reserveMedia(input: OperationInput<'reserveMedia'>): Promise<void>;
  releaseMedia(fileIds: string[]): Promise<void>;
  writeMoment(draft: SubmittedDraft, isSubmissionCurrent: IsSubmissionCurrent): Promise<boolean>;
  writePost(post: PendingPost): Promise<void>;
  isPostStored(post: PendingPost): Promise<boolean>;
  retractPost(post: PendingPost): void;
}

export function createOutboxBackend(client: FirebaseClient): OutboxBackend {
  return {
    reserveMedia: (input) => callOperation('reserveMedia', input, client),
    releaseMedia: (fileIds) => callOperation('releaseMedia', { fileIds }, client),
    writeMoment: (draft, isSubmissionCurrent) => writeMoment(client, draft, isSubmissionCurrent),
    writePost: (post) => writePost(client, post),
    isPostStored: (post) => isPostStored(client, post),
    retractPost: (post) => retractPost(client, post),
  };
}
