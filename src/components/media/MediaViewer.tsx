import { useState, type ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorText } from '@/components/ui/ErrorText';
import { IconButton } from '@/components/ui/IconButton';
import { sharing } from '@/lib/device/sharing';
import { getThumbnailId } from '@/lib/domain/documentIds';
import { useAction } from '@/lib/hooks/useAction';
import { resolveMediaUrl } from '@/lib/hooks/useMediaUrl';
import type { MediaRef } from '@/lib/schemas/media';
import { DownloadIcon, XIcon } from '@/theme/icons';
import { MediaImage } from './MediaImage';
import { Pager } from './Pager';
import { VideoPlayer } from './VideoPlayer';

interface MediaViewerProps {
  items: Pick<MediaRef, 'id' | 'kind'>[];
  initialIndex: number;
  onClose(): void;
}

async function sharePhoto(photoId: string): Promise<void> {
  await sharing.shareFile(await resolveMediaUrl(photoId), 'heartwood-photo.jpg', 'image/jpeg');
}

/** The full-screen view. It is open while it is mounted. */
export function MediaViewer({ items, initialIndex, onClose }: MediaViewerProps): ReactElement {
  const [index, setIndex] = useState(initialIndex);
  const insets = useSafeAreaInsets();
  const save = useAction(sharePhoto, { hasInlineError: true, worksOffline: true });
  const currentItem = items[index];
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
            <ErrorText error={save.error} />
          </View>
          {currentItem?.kind === 'photo' && (
            <IconButton
              icon={DownloadIcon}
              label="Save or share this photo"
              color="primary"
              disabled={save.isPending}
              onPress={() => save.run(currentItem.id)}
            />
          )}
          <IconButton icon={XIcon} label="Close" color="primary" onPress={onClose} />
        </View>
        <Pager
          items={items}
          index={index}
          onIndexChange={setIndex}
          renderItem={({ id, kind }, itemIndex) =>
            kind === 'video' && itemIndex === index ? (
              <VideoPlayer fileId={id} />
            ) : (
              <>
                <MediaImage fileId={getThumbnailId(id)} fit="contain" />
                {kind === 'photo' && (
                  <MediaImage
                    fileId={id}
                    fit="contain"
                    label={`Photo ${itemIndex + 1}`}
                    hasFallback
                  />
                )}
              </>
            )
          }
        />
      </View>
    </Modal>
  );
}
