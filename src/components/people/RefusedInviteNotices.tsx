import type { ReactElement } from 'react';
import { SeePlansButton } from '@/components/plans/SeePlansButton';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { createNoticesSource, dismissNotice } from '@/lib/data/users';
import { isolateName } from '@/lib/domain/text';
import { useAction } from '@/lib/hooks/useAction';
import { useFixation } from '@/lib/hooks/useFixations';
import { useLiveValue } from '@/lib/hooks/useLiveValue';
import { useUserId } from '@/lib/hooks/useUserId';
import type { Notice } from '@/lib/schemas/notice';
import { UsersIcon } from '@/theme/icons';

function NoticeBanner({ notice }: { notice: Notice }): ReactElement | null {
  const fixation = useFixation(notice.fixationId);
  const dismissal = useAction(() => dismissNotice(notice.id));
  if (!fixation) return null;
  return (
    <Banner
      icon={UsersIcon}
      color="orange"
      message={`${isolateName(notice.guestName)} couldn't join ${fixation.name} because it is full.`}
    >
      <SeePlansButton reason="people-limit" />
      <Button variant="ghost" label="Dismiss" onPress={dismissal.run} />
    </Banner>
  );
}

export function RefusedInviteNotices(): ReactElement[] {
  const { value: notices = [] } = useLiveValue(createNoticesSource(useUserId()));
  return notices.map((notice) => <NoticeBanner key={notice.id} notice={notice} />);
}
