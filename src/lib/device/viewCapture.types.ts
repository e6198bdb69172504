import type { View } from 'react-native';

export interface ViewCapture {
  /** The width in points to lay a view out at, for an image that is `pixelWidth` wide. */
  getLayoutWidth(pixelWidth: number): number;
  /** Resolves to the URI of a PNG, for `sharing.shareFile`. */
  capturePng(view: View, pixelSize: { width: number; height: number }): Promise<string>;
}
