import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatBytes } from '@/lib/domain/formatting';
import type { ExportPart } from '@/lib/export/createExporter';
import type { ExportScope } from '@/lib/export/types';
import { CheckIcon, CircleAlertIcon } from '@/theme/icons';

export function ExportResult({
  part,
  scope,
}: {
  part: ExportPart;
  scope: ExportScope;
}): ReactElement {
  const { partNumber, partCount, fileName, bytes, missingFiles } = part;
  const isComplete = missingFiles.length === 0;
  const startPage = scope.kind === 'account' ? 'index.html' : 'album.html';
  return (
    <Card role="status">
      <View className="flex-row items-center gap-3">
        <Text headingLevel={2} size="reading" className="flex-1">
          {partCount > 1 ? `Part ${partNumber} of ${partCount} is ready` : 'Your export is ready'}
        </Text>
        <Icon
          icon={isComplete ? CheckIcon : CircleAlertIcon}
          color={isComplete ? 'green' : 'orange'}
        />
      </View>
      <View className="rounded-input bg-row px-3 py-2">
        <Text>{fileName}</Text>
        <Text tone="cyan">{formatBytes(bytes)}</Text>
      </View>
      <Text size="caption" tone="secondary">
        {partCount > 1
          ? `Save each part in turn. Then unzip them all into one folder and open ${startPage}.`
          : `Save it, unzip it and open ${startPage}.`}
      </Text>
    </Card>
  );
}
