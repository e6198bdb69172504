import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useMediaUrl } from '@/lib/hooks/useMediaUrl';
import { ImageOffIcon } from '@/theme/icons';
import { ImageView } from './ImageView';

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
      <ImageView
        fileId={fileId}
        url={hasFailed ? undefined : url}
        placeholder={placeholder}
        fit={fit}
        onError={handleLoadError}
      />
      {hasFailed && !hasFallback && <Icon icon={ImageOffIcon} />}
    </View>
  );
}
