import pLimit from 'p-limit';
import type { StoreApi } from 'zustand/vanilla';
import { isFinished, isQueued } from '@/lib/domain/drafts';
import { getErrorCode } from '@/lib/domain/errors';
import type { Draft } from '@/lib/schemas/draft';
import type { RecordStore } from './recordStore';
import { cleanUpDraft, sendDraft } from './sendDraft';
import type { OutboxDependencies, SendStates } from './types';

/** More than one, so that a long video upload does not hold up other moments. */
const SEND_CONCURRENCY = 3;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface DraftQueue {
  /**
   * Attempts every queued draft now and resets the backoff. Resolves when each is sent, blocked or
   * due for a retry.
   */
  flush(): Promise<void>;
  stop(): void;
}

export function createDraftQueue(
  dependencies: OutboxDependencies,
  drafts: RecordStore<Draft>,
  sendStates: StoreApi<SendStates>,
): DraftQueue {
  const limit = pLimit(SEND_CONCURRENCY);
  const tasksByDraftId = new Map<string, Promise<void>>();
  const requestedDraftIds = new Set<string>();
  const failedAtByDraftId = new Map<string, number>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let isUnreachable = false;
  let isStopped = false;

  function scheduleRetry(): void {
    if (retryTimer !== undefined || isStopped) return;
    retryTimer = setTimeout(() => void attemptPendingDrafts(), retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  async function processDraft(draftId: string): Promise<void> {
    const reportProgress = (progress: number): void =>
      sendStates.setState({ [draftId]: { status: 'sending', progress } });
    for (let draft = await drafts.read(draftId); draft; draft = await drafts.read(draftId)) {
      if (isQueued(draft)) {
        reportProgress(0);
        await sendDraft(dependencies, drafts, draft, reportProgress);
      } else if (isFinished(draft)) {
        await cleanUpDraft(dependencies, drafts, draft);
      } else {
        return;
      }
    }
  }

  async function attemptDraft(draftId: string): Promise<void> {
    requestedDraftIds.delete(draftId);
    // After one draft finds the server unreachable, the others wait for the retry.
    if (isUnreachable || isStopped) return;
    try {
      await dependencies.locks.runExclusive(`send:${draftId}`, () => processDraft(draftId));
      sendStates.setState({ [draftId]: undefined });
      failedAtByDraftId.delete(draftId);
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    } catch (error) {
      const errorCode = getErrorCode(error);
      sendStates.setState({ [draftId]: { status: 'failed', errorCode } });
      failedAtByDraftId.set(draftId, Date.now());
      isUnreachable ||= errorCode === 'unreachable';
      scheduleRetry();
    }
  }

  /** A request that arrives during an attempt may come after its last read, so it gets another. */
  async function runRequestedAttempts(draftId: string): Promise<void> {
    while (requestedDraftIds.has(draftId)) await limit(attemptDraft, draftId);
    tasksByDraftId.delete(draftId);
  }

  function scheduleDraft({ id }: Draft): Promise<void> {
    requestedDraftIds.add(id);
    const task = tasksByDraftId.get(id) ?? runRequestedAttempts(id);
    tasksByDraftId.set(id, task);
    return task;
  }

  /** Oldest first, but the most recent failures go last, so that they cannot starve the others. */
  function compareSendOrder(first: Draft, second: Draft): number {
    const getFailedAt = ({ id }: Draft): number => failedAtByDraftId.get(id) ?? 0;
    return getFailedAt(first) - getFailedAt(second) || first.updatedAt - second.updatedAt;
  }

  async function attemptPendingDrafts(): Promise<void> {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    isUnreachable = false;
    const pendingDrafts = drafts.state
      .getState()
      .items.filter((draft) => isQueued(draft) || isFinished(draft));
    await Promise.all(pendingDrafts.sort(compareSendOrder).map(scheduleDraft));
  }

  function flush(): Promise<void> {
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    return attemptPendingDrafts();
  }

  function stop(): void {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { flush, stop };
}
