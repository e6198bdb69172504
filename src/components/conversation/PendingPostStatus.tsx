import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { describeErrorCode } from '@/lib/domain/errors';
import { useAction } from '@/lib/hooks/useAction';
import { useOutbox, useSendState } from '@/lib/hooks/useOutbox';
import type { PendingPost } from '@/lib/schemas/pendingPost';
import { requestConfirmation } from '@/lib/stores/confirmationStore';

export function PendingPostStatus({ post }: { post: PendingPost }): ReactElement | null {
  const outbox = useOutbox();
  const sendState = useSendState(post.id);
  const retry = useAction(() => outbox.sendPost(post));
  const discard = useAction(
    async () => {
      const isConfirmed = await requestConfirmation({
        title: `Discard this ${post.momentId === null ? 'message' : 'comment'}?`,
        message: 'It has not been sent, and it is removed from this device for good.',
        confirmLabel: 'Discard',
      });
      if (isConfirmed) await outbox.discardPost(post);
    },
    { worksOffline: true },
  );

  if (sendState?.status === 'sending') {
    return post.imageId === null ? null : (
      <ProgressBar label="Uploading" fraction={sendState.progress} />
    );
  }
  return (
    <View className="flex-row flex-wrap items-center justify-end">
      <Text role="alert" size="caption" tone="red" className="shrink">
        Not sent.{' '}
        {sendState &&
          sendState.errorCode !== 'unreachable' &&
          describeErrorCode(sendState.errorCode)}
      </Text>
      <Button variant="ghost" label="Retry" onPress={retry.run} />
      <Button variant="dangerGhost" label="Discard" onPress={discard.run} />
    </View>
  );
}
