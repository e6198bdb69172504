import type { ReactElement } from 'react';
import { Row, RowGroup } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { formatBytes } from '@/lib/domain/formatting';
import { MAX_PART_BYTES } from '@/lib/export/createExporter';
import { ArchiveIcon, ChartColumnIcon, ImagesIcon, NotebookPenIcon } from '@/theme/icons';

export function ExportOverview(): ReactElement {
  return (
    <Section title="In your ZIP file">
      <RowGroup>
        <Row
          icon={NotebookPenIcon}
          label="An album"
          description="Read it in a browser, or print it"
        />
        <Row
          icon={ImagesIcon}
          label="Photos and videos"
          description="Also covers and chat photos"
        />
        <Row
          icon={ChartColumnIcon}
          label="A spreadsheet"
          description="A column for each log type, as CSV"
        />
        <Row
          icon={ArchiveIcon}
          label="The complete data"
          description="With comments and chat, as JSON"
        />
      </RowGroup>
      <Text size="caption" tone="secondary">
        An export over {formatBytes(MAX_PART_BYTES)} comes in parts. Unsent drafts aren&apos;t
        included. Anyone who has the file can open it.
      </Text>
    </Section>
  );
}
