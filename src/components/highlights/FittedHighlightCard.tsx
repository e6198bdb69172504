import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useHighlightPhotos } from '@/lib/hooks/useHighlightPhotos';
import type { Highlight } from '@/lib/schemas/highlight';
import { CARD_ASPECT_RATIO, describeHighlight, HighlightCard } from './HighlightCard';

/** A highlight card at its parent's width. */
export function FittedHighlightCard({ highlight }: { highlight: Highlight }): ReactElement {
  const [width, setWidth] = useState(0);
  const { data: photoUrls, error } = useHighlightPhotos(highlight.photoIds);
  return (
    <View
      accessible
      role="img"
      aria-label={describeHighlight(highlight)}
      className="w-full overflow-hidden rounded-sheet bg-card"
      style={{ aspectRatio: CARD_ASPECT_RATIO }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {width > 0 && (
        <HighlightCard
          highlight={highlight}
          photoUrls={photoUrls ?? (error ? [] : undefined)}
          width={width}
        />
      )}
    </View>
  );
}
