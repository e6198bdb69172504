import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/domain/formatting';
import { useOutbox } from '@/lib/hooks/useOutbox';
import { useConnectionStore } from '@/lib/stores/connectionStore';

export function QueueProgress({ queuedCount }: { queuedCount: number }): ReactElement {
  const outbox = useOutbox();
  const isOffline = useConnectionStore((state) => state.isOffline);
  const [peakCount, setPeakCount] = useState(queuedCount);
  if (queuedCount > peakCount) setPeakCount(queuedCount);

  return (
    <Card>
      <View className="-my-2 -mr-2 flex-row items-center gap-2">
        <Text isMedium className="flex-1">
          {formatCount(queuedCount, 'moment')} left to send
        </Text>
        <Button variant="ghost" label="Send now" onPress={outbox.flush} />
      </View>
      {isOffline ? (
        <Text tone="secondary">
          Saved on this device. Sending starts by itself when there is a connection.
        </Text>
      ) : (
        <ProgressBar label="Sending moments" fraction={1 - queuedCount / peakCount} />
      )}
    </Card>
  );
}
