import { useState, type ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { getThumbnailId } from '@/lib/domain/documentIds';
import type { MediaRef } from '@/lib/schemas/media';
import { XIcon } from '@/theme/icons';
import { MediaImage } from './MediaImage';
import { Pager } from './Pager';
import { VideoPlayer } from './VideoPlayer';

interface MediaViewerProps {
  items: Pick<MediaRef, 'id' | 'kind'>[];
  initialIndex: number;
  onClose(): void;
}

/** The full-screen view. It is open while it is mounted. */
export function MediaViewer({ items, initialIndex, onClose }: MediaViewerProps): ReactElement {
  const [index, setIndex] = useState(initialIndex);
  const insets = useSafeAreaInsets();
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
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
      >
        <IconButton
          icon={XIcon}
          label="Close"
          color="primary"
          className="m-2 self-end"
          onPress={onClose}
        />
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
