import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { formatCount } from '@/lib/domain/formatting';
import { useAction } from '@/lib/hooks/useAction';
import { useOutbox, useUnreadableDraftCount } from '@/lib/hooks/useOutbox';
import { requestConfirmation } from '@/lib/stores/confirmationStore';
import { CircleAlertIcon } from '@/theme/icons';

export function UnreadableDraftsBanner(): ReactElement | null {
  const outbox = useOutbox();
  const unreadableCount = useUnreadableDraftCount();
  const countLabel = formatCount(unreadableCount, 'draft');
  const discard = useAction(
    async () => {
      const isConfirmed = await requestConfirmation({
        title: `Discard ${countLabel} that can't be opened?`,
        message:
          "A newer version of Heartwood may be able to read what you wrote. Discarding can't be undone.",
        confirmLabel: 'Discard',
      });
      if (isConfirmed) await outbox.discardUnreadableDrafts();
    },
    { worksOffline: true },
  );

  if (unreadableCount === 0) return null;
  return (
    <Banner
      icon={CircleAlertIcon}
      color="orange"
      message={`${countLabel} can't be opened. Updating Heartwood may help.`}
    >
      <Button variant="dangerGhost" label="Discard" onPress={discard.run} />
    </Banner>
  );
}
