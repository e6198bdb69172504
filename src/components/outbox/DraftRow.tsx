import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MediaThumbnail } from '@/components/media/MediaThumbnail';
import { Text } from '@/components/ui/Text';
import { TouchableLink } from '@/components/ui/TouchableLink';
import { listMediaRefs, readFields, summarizeField } from '@/lib/domain/fields';
import { formatDay } from '@/lib/domain/formatting';
import { routes } from '@/lib/domain/routes';
import { isolateName } from '@/lib/domain/text';
import { useFixation } from '@/lib/hooks/useFixations';
import { previewDraft } from '@/lib/outbox/previewDraft';
import type { Draft } from '@/lib/schemas/draft';
import { DraftStatus } from './DraftStatus';

/** More compact than a moment's card, so that the status of many drafts shows at once. */
export function DraftRow({ draft }: { draft: Draft }): ReactElement {
  const fixation = useFixation(draft.fixationId);
  const { day, values, tags } = previewDraft(draft);
  const fields = readFields(draft.logTypes, values);
  const [mediaRef] = listMediaRefs(fields);
  const summary = [...fields.map(summarizeField), ...tags.map((tag) => `#${tag}`)].join(' · ');

  return (
    <TouchableLink href={routes.draft(draft.id)} className="mb-3 gap-3 rounded-card bg-card p-4">
      <View className="flex-row gap-3">
        <View className="flex-1 gap-1">
          <Text size="caption" tone="secondary">
            {isolateName(fixation?.name ?? 'A former fixation')} · {formatDay(day, 'shortDay')}
          </Text>
          <Text numberOfLines={2}>{summary}</Text>
        </View>
        {mediaRef && (
          <View className="h-16 w-16 overflow-hidden rounded-card bg-row">
            <MediaThumbnail mediaRef={mediaRef} />
          </View>
        )}
      </View>
      <DraftStatus draft={draft} />
    </TouchableLink>
  );
}
