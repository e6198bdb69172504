import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useMediaUrl } from '@/lib/hooks/useMediaUrl';
import { ImageOffIcon } from '@/theme/icons';

interface MediaImageProps {
  fileId: string;
  /** Omit this for an image that the text beside it already describes. */
  label?: string;
  placeholder?: string | null;
  fit?: 'cover' | 'contain';
  /** Set this when the image is drawn over a substitute, which then needs no error icon. */
  hasFallback?: boolean;
}

/** A stored image that fills its parent. */
export function MediaImage({
  fileId,
  label = '',
  placeholder,
  fit = 'cover',
  hasFallback = false,
}: MediaImageProps): ReactElement {
  const { url, error, refresh } = useMediaUrl(fileId);
  const [failure, setFailure] = useState<{ fileId: string; url: string | undefined } | null>(null);
  const hasFailed = url === undefined ? error !== null : failure?.url === url;

  /** The first failure may be an expired URL, so it asks for a new one. */
  function handleLoadError(): void {
    if (failure?.fileId !== fileId) refresh();
    setFailure({ fileId, url });
  }

  return (
    <View
      className="pointer-events-none absolute inset-0 items-center justify-center"
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
    >
      <Image
        // URLs expire, so the file's id is the cache key.
        source={url === undefined ? null : { uri: url, cacheKey: fileId }}
        recyclingKey={fileId}
        placeholder={placeholder ? { thumbhash: placeholder } : null}
        placeholderContentFit={fit}
        contentFit={fit}
        // A disk cache would keep pictures after access to their fixation has ended.
        cachePolicy="memory"
        accessibilityLabel=""
        draggable={false}
        onError={handleLoadError}
        style={StyleSheet.absoluteFill}
      />
      {hasFailed && !hasFallback && <Icon icon={ImageOffIcon} />}
    </View>
  );
}
