import type { ReactElement } from 'react';
import { ActionRow } from '@/components/ui/Row';
import { formatCount } from '@/lib/domain/formatting';
import { useAction } from '@/lib/hooks/useAction';
import { useDrafts, useOutbox, useUnreadableDraftCount } from '@/lib/hooks/useOutbox';
import { useUserId } from '@/lib/hooks/useUserId';
import { signOutAndErase } from '@/lib/session/signOut';
import { countComposerTexts } from '@/lib/stores/composerStore';
import { requestConfirmation } from '@/lib/stores/confirmationStore';
import { LogOutIcon } from '@/theme/icons';

export function SignOutRow(): ReactElement {
  const userId = useUserId();
  const outbox = useOutbox();
  const draftCount = useDrafts().length + useUnreadableDraftCount();

  const signOut = useAction(
    async () => {
      const unsentCount =
        draftCount + countComposerTexts(userId) + outbox.posts.getState().items.length;
      const isConfirmed =
        unsentCount === 0 ||
        (await requestConfirmation({
          title: 'Sign out and lose unsent work?',
          message: `${formatCount(unsentCount, 'draft or message has', 'drafts or messages have')} not been sent. Signing out removes unsent work from this device for good.`,
          confirmLabel: 'Sign out',
        }));
      if (isConfirmed) await signOutAndErase(userId);
    },
    { worksOffline: true },
  );

  return <ActionRow icon={LogOutIcon} label="Sign out" onPress={signOut.run} />;
}
