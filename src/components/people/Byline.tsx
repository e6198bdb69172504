import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { usePerson } from '@/lib/hooks/usePeople';
import { Avatar } from './Avatar';

/** Says whose entry this is, with a `detail` such as its date. */
export function Byline({
  fixationId,
  userId,
  detail,
}: {
  fixationId: string;
  userId: string;
  detail: string;
}): ReactElement {
  const person = usePerson(fixationId, userId);
  return (
    <View className="flex-row items-center gap-2">
      <Avatar person={person} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text isMedium numberOfLines={1} className="shrink">
          {person.displayName}
        </Text>
        <Text size="caption" tone="secondary" className="shrink">
          {detail}
        </Text>
      </View>
    </View>
  );
}
