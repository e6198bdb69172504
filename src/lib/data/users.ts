import { limit, updateDoc, where } from 'firebase/firestore';
import type { Notice } from '@/lib/schemas/notice';
import type { NotificationTopic, User } from '@/lib/schemas/user';
import { getReference } from './documents';
import { createQuerySource, type LiveSource } from './liveSources';
import { withTimeout } from './timeouts';

const MAX_VISIBLE_NOTICES = 3;

export function updateProfile(
  userId: string,
  changes: Partial<Pick<User, 'displayName' | 'avatarId' | 'timeZone'>>,
): Promise<void> {
  return withTimeout(updateDoc(getReference('users', userId), changes));
}

export function setNotificationTopic(
  userId: string,
  topic: NotificationTopic,
  isEnabled: boolean,
): Promise<void> {
  return withTimeout(
    updateDoc(getReference('users', userId), { [`notificationSettings.${topic}`]: isEnabled }),
  );
}

export function createNoticesSource(userId: string): LiveSource<Notice[]> {
  return createQuerySource(['notices'], 'notices', [
    where('userId', '==', userId),
    where('dismissed', '==', false),
    limit(MAX_VISIBLE_NOTICES),
  ]);
}

export function dismissNotice(noticeId: string): Promise<void> {
  return withTimeout(updateDoc(getReference('notices', noticeId), { dismissed: true }));
}
