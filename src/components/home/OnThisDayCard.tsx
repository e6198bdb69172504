import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Cover } from '@/components/fixations/Cover';
import { MediaThumbnail } from '@/components/media/MediaThumbnail';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TouchableLink } from '@/components/ui/TouchableLink';
import { advanceScan, createDayScan, type ScanPage } from '@/lib/data/momentScans';
import {
  describeAnniversary,
  getDayOneMonthAgo,
  listAnniversaryDays,
} from '@/lib/domain/anniversaries';
import { listMediaRefs, readFields, summarizeField } from '@/lib/domain/fields';
import { noteRules } from '@/lib/domain/log-kinds/note';
import { routes } from '@/lib/domain/routes';
import { useFixations } from '@/lib/hooks/useFixations';
import { useMomentScan } from '@/lib/hooks/useMomentScan';
import { useToday } from '@/lib/hooks/useNow';
import { ChevronRightIcon } from '@/theme/icons';

const MOMENT_PAGE_SIZE = 5;

async function fetchFirstPage(fixationIds: string[], today: string): Promise<ScanPage> {
  const anniversaries = await advanceScan(
    createDayScan(fixationIds, listAnniversaryDays(today)),
    MOMENT_PAGE_SIZE,
  );
  if (anniversaries.moments.length > 0) return anniversaries;
  return advanceScan(createDayScan(fixationIds, [getDayOneMonthAgo(today)]), MOMENT_PAGE_SIZE);
}

/** Moments from this date in earlier years, or else from a month ago. Hidden when there are none. */
export function OnThisDayCard(): ReactElement | null {
  const today = useToday();
  const fixations = useFixations().filter(({ lastLogAt }) => lastLogAt !== null);
  const fixationIds = fixations.map(({ id }) => id).sort();
  const {
    items: moments = [],
    hasMore,
    loadMore,
  } = useMomentScan(['onThisDay', today, fixationIds], (cursor) =>
    cursor ? advanceScan(cursor, MOMENT_PAGE_SIZE) : fetchFirstPage(fixationIds, today),
  );
  const [index, setIndex] = useState(0);

  const moment = moments[hasMore ? Math.min(index, moments.length - 1) : index % moments.length];
  const fixation = fixations.find(({ id }) => id === moment?.fixationId);
  if (!moment || !fixation) return null;

  function showNextMoment(): void {
    if (hasMore && index + 2 >= moments.length) loadMore();
    setIndex(index + 1);
  }

  const fields = readFields(fixation.logTypes, moment.values);
  const [leadRef] = listMediaRefs(fields);
  const captionField = fields.find(({ rules }) => rules === noteRules) ?? fields[0];
  return (
    <View role="region" aria-label="On this day" className="desktop:flex-1">
      <TouchableLink
        href={routes.moment(moment.id)}
        className="min-h-32 grow flex-row overflow-hidden rounded-card bg-card"
      >
        <Cover templateKey={fixation.templateKey} iconSize={32} className="w-1/3 desktop:w-2/5">
          {leadRef && <MediaThumbnail mediaRef={leadRef} />}
        </Cover>
        <View className="flex-1 justify-center gap-1 px-4 py-3">
          <Text isMedium tone="gold">
            On this day
          </Text>
          <Text size="caption" tone="secondary" numberOfLines={2}>
            {describeAnniversary(moment.day, today)} · {fixation.name}
          </Text>
          {captionField && <Text numberOfLines={2}>{summarizeField(captionField)}</Text>}
        </View>
      </TouchableLink>
      {(moments.length > 1 || hasMore) && (
        <IconButton
          icon={ChevronRightIcon}
          label="Next memory"
          className="absolute right-0 top-0"
          onPress={showNextMoment}
        />
      )}
    </View>
  );
}
