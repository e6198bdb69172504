import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TouchableLink } from '@/components/ui/TouchableLink';
import { getDeviceDay } from '@/lib/device/deviceTime';
import { formatCount, formatRelativeDay } from '@/lib/domain/formatting';
import { canLog } from '@/lib/domain/permissions';
import { routes } from '@/lib/domain/routes';
import { hasUnreadMessages, hasUnreadMoments } from '@/lib/domain/unread';
import { useOwnMembership } from '@/lib/hooks/useFixations';
import type { Fixation } from '@/lib/schemas/fixation';
import { PlusIcon } from '@/theme/icons';
import { Cover } from './Cover';

function UnreadBadge({ label }: { label: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5 rounded-chip bg-page px-2.5 py-1">
      <View className="h-2 w-2 rounded-full bg-pink" />
      <Text size="caption">{label}</Text>
    </View>
  );
}

export const FixationCard = memo(function FixationCard({
  fixation,
  today,
}: {
  fixation: Fixation;
  today: string;
}): ReactElement {
  const membership = useOwnMembership(fixation.id);
  const access = membership && { fixation, membership };
  const lastLog =
    fixation.lastLogAt === null
      ? 'No logs yet'
      : formatRelativeDay(getDeviceDay(fixation.lastLogAt), today);

  return (
    <View className="grow">
      <TouchableLink
        href={routes.fixation(fixation.id)}
        className="grow overflow-hidden rounded-card bg-card"
      >
        <Cover
          templateKey={fixation.templateKey}
          coverId={fixation.coverId}
          className={fixation.archived ? 'h-20' : 'h-36 desktop:h-44'}
        >
          <View className="absolute left-3 right-3 top-3 flex-row flex-wrap gap-2">
            {access && hasUnreadMoments(access) && <UnreadBadge label="New moments" />}
            {access && hasUnreadMessages(access) && <UnreadBadge label="New messages" />}
          </View>
        </Cover>
        <View className="items-start py-3 pl-4 pr-18">
          <Text isMedium size="reading" numberOfLines={2}>
            {fixation.name}
          </Text>
          <Text size="caption" tone="secondary">
            {formatCount(fixation.memberIds.length, 'member')} · {lastLog}
          </Text>
        </View>
      </TouchableLink>
      {access && canLog(access) && (
        <IconButton
          icon={PlusIcon}
          label={`Log a moment in ${fixation.name}`}
          color="purple"
          className="absolute bottom-3 right-3 bg-row"
          onPress={() => router.push(routes.log(fixation.id))}
        />
      )}
    </View>
  );
});
