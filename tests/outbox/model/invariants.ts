import { listVisibleDrafts } from '../../lib/outbox/support/drafts';
import { expectNoOrphanFiles, expectTotalLogs } from '../support/serverState';

export function expectMomentsToMatch(model, moments) {
  const actualMoments = moments.map(({ id, authorId, values, mediaIds }) => [
    id,
    { id, authorId, note: values.note, mediaIds },
  ]);
  expect(Object.fromEntries(actualMoments)).toEqual(Object.fromEntries(model.moments));
}

export function expectDraftsToMatch({ user, device }) {
  const drafts = listVisibleDrafts(device.outbox);
  expect(drafts.map(({ id }) => id).sort()).toEqual([...user.drafts.keys()].sort());
  for (const { id, submission } of drafts) {
    const { note, blockingErrorCodes } = user.drafts.get(id);
    expect(submission.content.values.note).toBe(note);
    expect(blockingErrorCodes.length > 0 ? blockingErrorCodes : [null]).toContain(
      submission.blockedBy,
    );
  }
}

/** Holds once the user's outbox is empty. */
export async function expectTotalsToMatch(model, { user, device }) {
  const ownMoments = model.listMoments(({ authorId }) => authorId === user.id);
  await expectTotalLogs(device.account, user.totalLogs);
  await expectNoOrphanFiles(
    device,
    ownMoments.flatMap(({ mediaIds }) => mediaIds),
  );
}
