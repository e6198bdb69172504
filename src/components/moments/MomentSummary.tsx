import { useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { MediaThumbnail } from '@/components/media/MediaThumbnail';
import { Text } from '@/components/ui/Text';
import { listMediaRefs, readFields } from '@/lib/domain/fields';
import type { LogType } from '@/lib/schemas/logType';
import type { MediaRef } from '@/lib/schemas/media';
import type { Moment } from '@/lib/schemas/moment';
import { FieldValues } from './FieldValues';

const MAX_CARD_FIELDS = 6;
const MAX_CARD_PHOTOS = 3;

function PhotoCollage({ mediaRefs }: { mediaRefs: MediaRef[] }): ReactElement | null {
  const [leadRef, ...sideRefs] = mediaRefs.slice(0, MAX_CARD_PHOTOS);
  if (!leadRef) return null;
  return (
    <View className="aspect-[4/3] w-full flex-row gap-0.5 overflow-hidden rounded-t-card tablet:aspect-video">
      <View className="flex-[2] bg-row">
        <MediaThumbnail mediaRef={leadRef} label={leadRef.kind === 'video' ? 'Video' : 'Photo'} />
      </View>
      {sideRefs.length > 0 && (
        <View className="flex-1 gap-0.5">
          {sideRefs.map((mediaRef, index) => (
            <View key={index} className="flex-1 bg-row">
              <MediaThumbnail mediaRef={mediaRef} />
            </View>
          ))}
        </View>
      )}
      {mediaRefs.length > MAX_CARD_PHOTOS && (
        <View className="absolute right-2 top-2 rounded-chip bg-page/80 px-2.5 py-1">
          <Text size="caption">+{mediaRefs.length - MAX_CARD_PHOTOS}</Text>
        </View>
      )}
    </View>
  );
}

interface MomentSummaryProps {
  logTypes: LogType[];
  values: Moment['values'];
  /** Shown between the photos and the other values. */
  children?: ReactNode;
}

/** The body of a moment's card. Nothing in it is interactive, so that it can sit inside a link. */
export function MomentSummary({ logTypes, values, children }: MomentSummaryProps): ReactElement {
  const fields = useMemo(() => readFields(logTypes, values), [logTypes, values]);
  return (
    <>
      <PhotoCollage mediaRefs={listMediaRefs(fields)} />
      <View className="gap-2 p-4">
        {children}
        <FieldValues fields={fields.slice(0, MAX_CARD_FIELDS)} view="CardDisplay" />
        {fields.length > MAX_CARD_FIELDS && (
          <Text size="caption" tone="secondary">
            and {fields.length - MAX_CARD_FIELDS} more
          </Text>
        )}
      </View>
    </>
  );
}
