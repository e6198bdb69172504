import type { ViewCapture } from './viewCapture.types';

export const viewCapture: ViewCapture = {
  // The web capture rasterizes photos at their CSS size, whatever the screen's density.
  getLayoutWidth: (pixelWidth) => pixelWidth,
  capturePng: async (view, pixelSize) => {
    const { captureRef } = await import('react-native-view-shot');
    return captureRef(view, { ...pixelSize, format: 'png', result: 'data-uri' });
  },
};
