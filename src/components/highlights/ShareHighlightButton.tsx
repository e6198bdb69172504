import { useCallback, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/States';
import { sharing } from '@/lib/device/sharing';
import { viewCapture } from '@/lib/device/viewCapture';
import { useAction } from '@/lib/hooks/useAction';
import { useHighlightPhotos } from '@/lib/hooks/useHighlightPhotos';
import type { Highlight } from '@/lib/schemas/highlight';
import { showToast } from '@/lib/stores/toasts';
import { ShareIcon } from '@/theme/icons';
import { CARD_ASPECT_RATIO, HighlightCard } from './HighlightCard';

const IMAGE_SIZE = { width: 1080, height: 1080 / CARD_ASPECT_RATIO };

/** Captures an off-screen copy of the card, so that the image has one size on every device. */
export function ShareHighlightButton({ highlight }: { highlight: Highlight }): ReactElement {
  const cardRef = useRef<View>(null);
  const { data: photoUrls, error, refetch } = useHighlightPhotos(highlight.photoIds);
  const [loadedUrls, setLoadedUrls] = useState<string[]>([]);
  const markLoaded = useCallback(
    (url: string) => setLoadedUrls((urls) => (urls.includes(url) ? urls : [...urls, url])),
    [],
  );
  const isReady = photoUrls?.every((url) => loadedUrls.includes(url)) ?? false;

  const share = useAction(
    async () => {
      if (!cardRef.current) return;
      const uri = await viewCapture.capturePng(cardRef.current, IMAGE_SIZE);
      const outcome = await sharing.shareFile(uri, `heartwood-${highlight.month}.png`, 'image/png');
      if (outcome === 'downloaded') showToast('Image downloaded');
    },
    { worksOffline: true },
  );

  if (error && !photoUrls) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <>
      <Button
        isLarge
        icon={ShareIcon}
        label="Share"
        isLoading={!isReady || share.isPending}
        onPress={share.run}
      />
      <View
        ref={cardRef}
        aria-hidden
        collapsable={false}
        className="pointer-events-none absolute bottom-0 left-[-9999px]"
      >
        <HighlightCard
          highlight={highlight}
          photoUrls={photoUrls}
          width={viewCapture.getLayoutWidth(IMAGE_SIZE.width)}
          onPhotoLoadEnd={markLoaded}
        />
      </View>
    </>
  );
}
