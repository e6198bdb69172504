import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useLayout } from '@/lib/hooks/useLayout';
import type { MediaRef } from '@/lib/schemas/media';
import { PlayIcon } from '@/theme/icons';
import { MediaImage } from './MediaImage';
import { MediaViewer } from './MediaViewer';
import { Pager } from './Pager';

/** Width over height. The minimums keep a portrait photo from filling the whole screen. */
const ASPECT_RATIO = { phoneMinimum: 3 / 4, wideMinimum: 4 / 3, maximum: 2 };

export function MediaCarousel({
  label,
  mediaRefs,
}: {
  label: string;
  mediaRefs: MediaRef[];
}): ReactElement {
  const { isWide } = useLayout();
  const [index, setIndex] = useState(0);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const narrowestRatio = Math.min(
    ASPECT_RATIO.maximum,
    ...mediaRefs.map(({ width, height }) => width / height),
  );
  const aspectRatio = Math.max(
    narrowestRatio,
    isWide ? ASPECT_RATIO.wideMinimum : ASPECT_RATIO.phoneMinimum,
  );

  return (
    <View
      role="group"
      aria-label={label}
      className="w-full overflow-hidden rounded-card bg-card"
      style={{ aspectRatio }}
    >
      <Pager
        items={mediaRefs}
        index={index}
        onIndexChange={setIndex}
        renderItem={({ id, kind, thumbnailId, placeholder }, itemIndex) => (
          <Touchable
            aria-label={
              kind === 'video'
                ? `Play video ${itemIndex + 1}`
                : `View photo ${itemIndex + 1} full screen`
            }
            tabIndex={itemIndex === index ? 0 : -1}
            className="flex-1 items-center justify-center"
            onPress={() => setIsViewerOpen(true)}
          >
            <MediaImage fileId={thumbnailId} placeholder={placeholder} fit="contain" />
            {kind === 'photo' && itemIndex === index && (
              <MediaImage fileId={id} fit="contain" hasFallback />
            )}
            {kind === 'video' && (
              <View className="h-16 w-16 items-center justify-center rounded-full bg-page/80">
                <Icon icon={PlayIcon} color="primary" size={26} isFilled />
              </View>
            )}
          </Touchable>
        )}
      />
      {isViewerOpen && (
        <MediaViewer
          items={mediaRefs}
          initialIndex={index}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </View>
  );
}
