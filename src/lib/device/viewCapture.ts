import { PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from './viewCapture.types';

export const viewCapture: ViewCapture = {
  getLayoutWidth: (pixelWidth) => pixelWidth / PixelRatio.get(),
  capturePng: async (view) => {
    // iOS draws an off-screen view only with `useRenderInContext`, and returns a bare path.
    const location = await captureRef(view, { format: 'png', useRenderInContext: true });
    return location.startsWith('/') ? `file://${location}` : location;
  },
};
