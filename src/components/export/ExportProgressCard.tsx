import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatBytes, formatCount } from '@/lib/domain/formatting';
import type { ExportProgress } from '@/lib/export/types';
import { colors } from '@/theme/tokens';

/** The share of the bar for reading documents. The media takes the rest. */
const DOCUMENTS_WEIGHT = 0.1;

function describeProgress(progress: ExportProgress): {
  title: string;
  detail: string;
  fraction: number;
} {
  if (progress.stage === 'documents') {
    return {
      title: 'Collecting moments',
      detail:
        progress.momentCount > 0
          ? `${formatCount(progress.momentCount, 'moment')} so far`
          : 'Starting',
      fraction: progress.fraction * DOCUMENTS_WEIGHT,
    };
  }
  return {
    title: 'Adding photos and videos',
    detail: `${formatBytes(progress.fraction * progress.totalBytes)} of ${formatBytes(progress.totalBytes)}`,
    fraction: DOCUMENTS_WEIGHT + progress.fraction * (1 - DOCUMENTS_WEIGHT),
  };
}

export function ExportProgressCard({
  partNumber,
  progress,
}: {
  partNumber: number;
  progress: ExportProgress;
}): ReactElement {
  // A sleeping phone suspends the export. A browser may refuse the lock, and releasing it then fails.
  useKeepAwake('export', { suppressDeactivateWarnings: true });
  const { title, detail, fraction } = describeProgress(progress);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Text headingLevel={2} size="reading" aria-live="polite" className="flex-1">
          {partNumber > 1 ? `Preparing part ${partNumber}` : title}
        </Text>
        <ActivityIndicator aria-hidden color={colors.purple} />
      </View>
      <ProgressBar label="Export progress" fraction={fraction} />
      <Text tone="cyan">{detail}</Text>
      <Text size="caption" tone="secondary">
        Keep Heartwood open until this finishes.
      </Text>
    </Card>
  );
}
