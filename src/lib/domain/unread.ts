import type { FixationAccess } from './permissions';

export function hasUnreadMoments({ fixation, membership }: FixationAccess): boolean {
  return (fixation.lastLogAt ?? 0) > membership.momentsReadAt;
}

export function hasUnreadMessages({ fixation, membership }: FixationAccess): boolean {
  return (
    fixation.lastMessageAuthorId !== membership.userId &&
    (fixation.lastMessageAt ?? 0) > membership.chatReadAt
  );
}
