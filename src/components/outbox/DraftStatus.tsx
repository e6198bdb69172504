import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text, type Tone } from '@/components/ui/Text';
import { getBlockingErrorCode } from '@/lib/domain/drafts';
import { describeErrorCode } from '@/lib/domain/errors';
import { useSendState } from '@/lib/hooks/useOutbox';
import type { SendState } from '@/lib/outbox/types';
import type { Draft } from '@/lib/schemas/draft';
import { useConnectionStore } from '@/lib/stores/connectionStore';
import {
  CircleAlertIcon,
  CloudOffIcon,
  CloudUploadIcon,
  PencilIcon,
  type LucideIcon,
} from '@/theme/icons';

function describeStatus(
  draft: Draft,
  sendState: SendState | undefined,
): { icon: LucideIcon; tone: Tone; text: string } {
  const blockingErrorCode = getBlockingErrorCode(draft);
  if (!draft.submission)
    return { icon: PencilIcon, tone: 'secondary', text: 'Draft with unsaved changes' };
  if (blockingErrorCode)
    return {
      icon: CircleAlertIcon,
      tone: 'red',
      text: `Not sent. ${describeErrorCode(blockingErrorCode)}`,
    };
  if (sendState?.status === 'sending')
    return { icon: CloudUploadIcon, tone: 'cyan', text: 'Sending' };
  if (sendState && sendState.errorCode !== 'unreachable') {
    return {
      icon: CircleAlertIcon,
      tone: 'orange',
      text: `Not sent yet. ${describeErrorCode(sendState.errorCode)}`,
    };
  }
  return { icon: CloudOffIcon, tone: 'orange', text: 'Waiting to send' };
}

export function DraftStatus({ draft }: { draft: Draft }): ReactElement {
  const isOffline = useConnectionStore((state) => state.isOffline);
  const latestSendState = useSendState(draft.id);
  const sendState = isOffline ? undefined : latestSendState;
  const { icon, tone, text } = describeStatus(draft, sendState);
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <Icon icon={icon} color={tone} size={16} />
        <Text tone={tone} className="shrink">
          {text}
        </Text>
      </View>
      {sendState?.status === 'sending' && draft.files.length > 0 && (
        <ProgressBar label="Uploading" fraction={sendState.progress} />
      )}
    </View>
  );
}
