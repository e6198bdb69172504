/**
 * What one fixation and its users' outboxes must hold. Every save has a unique note, so the model
 * uses notes where the app uses revisions.
 */
export class JournalModel {
  /** `{ id, authorId, note, mediaIds }` by moment id. */
  moments = new Map();
  deletedMomentIds = new Set();

  constructor([ownerId, ...guestIds]) {
    const createUser = (id, role) => ({
      id,
      role,
      isOffline: false,
      totalLogs: 0,
      drafts: new Map(),
    });
    this.users = [createUser(ownerId, 'owner'), ...guestIds.map((id) => createUser(id, null))];
  }

  /** `baseNote` is the note of the copy that the editor opened, or null for a new moment. */
  saveDraft(user, { id, note, baseNote, mediaIds, newMediaIds }) {
    const previous = user.drafts.get(id);
    user.drafts.set(id, {
      id,
      note,
      mediaIds,
      replaceableNotes: [...(previous?.replaceableNotes ?? [baseNote]), note],
      localMediaIds: [...(previous?.localMediaIds ?? []), ...newMediaIds],
      blockingErrorCodes: [],
    });
  }

  /** Every reason for which the server must refuse `draft`. The outbox reports one of them. */
  listBlockingErrorCodes(user, draft) {
    const moment = this.moments.get(draft.id);
    const availableMediaIds = [...draft.localMediaIds, ...(moment?.mediaIds ?? [])];
    const conditions = {
      'removed-from-fixation': user.role === null,
      'viewer-cannot-log': user.role === 'viewer' && !moment,
      'moment-deleted': this.deletedMomentIds.has(draft.id),
      'moment-conflict': moment && !draft.replaceableNotes.includes(moment.note),
      'file-missing': moment && draft.mediaIds.some((id) => !availableMediaIds.includes(id)),
    };
    return Object.keys(conditions).filter((errorCode) => conditions[errorCode]);
  }

  storeMoment(user, { id, note, mediaIds }) {
    if (!this.moments.has(id)) user.totalLogs += 1;
    this.moments.set(id, { id, authorId: user.id, note, mediaIds });
  }

  deleteMoment(momentId) {
    this.moments.delete(momentId);
    this.deletedMomentIds.add(momentId);
  }

  sendQueuedDrafts(user) {
    if (user.isOffline) return;
    for (const draft of user.drafts.values()) {
      if (draft.blockingErrorCodes.length > 0) continue;
      draft.blockingErrorCodes = this.listBlockingErrorCodes(user, draft);
      if (draft.blockingErrorCodes.length > 0) continue;
      this.storeMoment(user, draft);
      user.drafts.delete(draft.id);
    }
  }

  listMoments(isIncluded = () => true) {
    return [...this.moments.values()].filter(isIncluded);
  }
}
