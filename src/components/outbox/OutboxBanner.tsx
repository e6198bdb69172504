import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { isQueued, isSubmitted } from '@/lib/domain/drafts';
import { formatCount } from '@/lib/domain/formatting';
import { useDrafts, useFailedPosts, useUnreadableDraftCount } from '@/lib/hooks/useOutbox';
import { CircleAlertIcon, CloudUploadIcon } from '@/theme/icons';

export function OutboxBanner(): ReactElement | null {
  const drafts = useDrafts();
  const submittedCount = drafts.filter(isSubmitted).length;
  const queuedCount = drafts.filter(isQueued).length;
  const blockedCount = submittedCount - queuedCount + useUnreadableDraftCount();
  const failedPostCount = useFailedPosts().length;
  const unsavedCount = drafts.length - submittedCount;

  const message = [
    queuedCount > 0 && `${formatCount(queuedCount, 'moment')} waiting to send`,
    blockedCount > 0 && `${formatCount(blockedCount, 'moment')} not sent`,
    failedPostCount > 0 && `${formatCount(failedPostCount, 'message')} not sent`,
    unsavedCount > 0 && formatCount(unsavedCount, 'unsaved draft'),
  ]
    .filter(Boolean)
    .join('\n');
  if (message === '') return null;

  return (
    <Banner
      icon={blockedCount > 0 ? CircleAlertIcon : CloudUploadIcon}
      color={blockedCount > 0 ? 'red' : 'cyan'}
      message={message}
    >
      <Button
        variant="ghost"
        label="View"
        aria-label="View unsent moments"
        onPress={() => router.push('/outbox')}
      />
    </Banner>
  );
}
