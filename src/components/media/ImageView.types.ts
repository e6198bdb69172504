import type { ComponentType } from 'react';

interface ImageViewProps {
  fileId: string;
  /** Undefined until it is resolved. */
  url: string | undefined;
  /** A base64 ThumbHash, drawn until `url` has loaded. */
  placeholder: string | null | undefined;
  fit: 'cover' | 'contain';
  onError(): void;
}

/** A decorative image that fills its parent. */
export type ImageViewComponent = ComponentType<ImageViewProps>;
