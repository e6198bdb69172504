import { useState, type ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorText } from '@/components/ui/ErrorText';
import { IconButton } from '@/components/ui/IconButton';
import { getThumbnailId } from '@/lib/domain/documentIds';
import { useShareMedia } from '@/lib/hooks/useShareMedia';
import type { MediaRef } from '@/lib/schemas/media';
import { DownloadIcon, XIcon } from '@/theme/icons';
import { MediaImage } from './MediaImage';
import { Pager } from './Pager';
import { VideoPlayer } from './VideoPlayer';
import { Zoomable } from './Zoomable';

type ViewerItem = Pick<MediaRef, 'id' | 'kind'>;

interface MediaViewerProps {
  items: ViewerItem[];
  initialIndex: number;
  onClose(): void;
}

/** The full-screen view. It is open while it is mounted. */
export function MediaViewer({ items, initialIndex, onClose }: MediaViewerProps): ReactElement {
  const [index, setIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const insets = useSafeAreaInsets();
  const share = useShareMedia();
  const currentItem = items[index];

  function selectIndex(newIndex: number): void {
    setIndex(newIndex);
    if (newIndex !== index) setIsZoomed(false);
  }

  function renderItem({ id, kind }: ViewerItem, itemIndex: number): ReactElement {
    const thumbnail = <MediaImage fileId={getThumbnailId(id)} fit="contain" />;
    if (itemIndex !== index) return thumbnail;
    if (kind === 'video') return <VideoPlayer fileId={id} />;
    return (
      <Zoomable isZoomed={isZoomed} onZoomChange={setIsZoomed}>
        {thumbnail}
        <MediaImage fileId={id} fit="contain" label={`Photo ${itemIndex + 1}`} hasFallback />
      </Zoomable>
    );
  }

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Full-screen view"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View
        className="flex-1 bg-scrim"
        style={{
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
        onAccessibilityEscape={onClose}
      >
        <View className="flex-row items-center gap-1 p-2">
          <View className="flex-1 pl-3">
            <ErrorText error={share.error} />
          </View>
          {currentItem && (
            <IconButton
              icon={DownloadIcon}
              label={`Save or share this ${currentItem.kind}`}
              color="primary"
              disabled={share.isPending}
              onPress={() => share.run(currentItem)}
            />
          )}
          <IconButton icon={XIcon} label="Close" color="primary" onPress={onClose} />
        </View>
        {/* On Android, a modal is outside the app's own gesture root. */}
        <GestureHandlerRootView>
          <Pager
            items={items}
            index={index}
            isSwipeEnabled={!isZoomed}
            onIndexChange={selectIndex}
            renderItem={renderItem}
          />
        </GestureHandlerRootView>
      </View>
    </Modal>
  );
}
