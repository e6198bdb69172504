import { useMemo } from 'react';
import { thumbHashToDataURL } from 'thumbhash';
import type { ImageViewComponent } from './ImageView.types';

const FIT_CLASSES = { cover: 'object-cover', contain: 'object-contain' };

function decodePlaceholder(base64: string): string {
  return thumbHashToDataURL(Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)));
}

/** A browser keeps the old `src` on screen until the new one loads, so one element shows both. */
export const ImageView: ImageViewComponent = ({ fileId, url, placeholder, fit, onError }) => {
  const src = useMemo(
    () => url ?? (placeholder && decodePlaceholder(placeholder)),
    [url, placeholder],
  );
  if (!src) return null;
  return (
    <img
      key={fileId}
      src={src}
      alt=""
      loading="lazy"
      decoding="async"
      draggable={false}
      className={`absolute inset-0 h-full w-full ${FIT_CLASSES[fit]}`}
      onError={url === undefined ? undefined : onError}
    />
  );
};
