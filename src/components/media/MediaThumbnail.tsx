import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatDuration } from '@/lib/domain/formatting';
import type { MediaRef } from '@/lib/schemas/media';
import { PlayIcon } from '@/theme/icons';
import { MediaImage } from './MediaImage';

/** A photo's thumbnail, or a video's poster with its length. It fills its parent. */
export function MediaThumbnail({
  mediaRef,
  label,
}: {
  mediaRef: MediaRef;
  label?: string;
}): ReactElement {
  return (
    <>
      <MediaImage fileId={mediaRef.thumbnailId} placeholder={mediaRef.placeholder} label={label} />
      {mediaRef.kind === 'video' && (
        <View className="absolute bottom-2 left-2 flex-row items-center gap-1.5 rounded-chip bg-page/80 px-2.5 py-1">
          <Icon icon={PlayIcon} color="primary" size={12} isFilled />
          <Text size="caption">{formatDuration(mediaRef.durationSec ?? 0)}</Text>
        </View>
      )}
    </>
  );
}
