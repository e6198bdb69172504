import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/lib/domain/formatting';
import type { MissingFile, MissingReason } from '@/lib/export/types';
import { ImageOffIcon, RotateCcwIcon } from '@/theme/icons';

const PAGE_SIZE = 20;

const REASON_LABELS: Record<MissingReason, string> = {
  'not-found': 'No longer stored',
  unreachable: 'The connection was lost',
  'download-failed': "The download didn't finish",
  'media-unavailable': 'Not available in this build',
};

export function MissingFiles({
  files,
  onRetry,
}: {
  files: MissingFile[];
  onRetry?(): void;
}): ReactElement | null {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (files.length === 0) return null;
  return (
    <Section title={`${formatCount(files.length, 'file')} couldn't be fetched`}>
      <Text tone="secondary">
        Everything else is in the export. Its manifest has this list too.
      </Text>
      {onRetry && (
        <Button variant="secondary" icon={RotateCcwIcon} label="Try again" onPress={onRetry} />
      )}
      <RowGroup>
        {files.slice(0, visibleCount).map(({ path, description, reason }) => (
          <Row
            key={path}
            icon={ImageOffIcon}
            label={description}
            description={REASON_LABELS[reason]}
          />
        ))}
      </RowGroup>
      {files.length > visibleCount && (
        <Button
          variant="ghost"
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
