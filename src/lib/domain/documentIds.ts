/** The id of a `memberships` or `formerMembers` document. */
export function getMembershipId(fixationId: string, userId: string): string {
  return `${fixationId}_${userId}`;
}

export function getReactionId(momentId: string, userId: string): string {
  return `${momentId}_${userId}`;
}

export function getReviewId(momentId: string, userId: string): string {
  return `${momentId}_${userId}`;
}

export function getHighlightId(userId: string, month: string): string {
  return `${userId}_${month}`;
}

/** `subjectId` is a fixation id for `fixationSummaries` and a user id for `userSummaries`. */
export function getSummaryId(subjectId: string, year: number): string {
  return `${subjectId}_${year}`;
}

export function getThumbnailId(mediaId: string): string {
  return `${mediaId}-thumb`;
}

/** The ids of the stored files behind one photo or video. */
export function listFileIds(mediaId: string | null): string[] {
  return mediaId === null ? [] : [mediaId, getThumbnailId(mediaId)];
}
