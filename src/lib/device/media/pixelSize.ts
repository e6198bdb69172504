export interface PixelSize {
  width: number;
  height: number;
}

/** Scales a size down, never up, until its long edge is at most `maxEdgePixels`. */
export function fitSize({ width, height }: PixelSize, maxEdgePixels: number): PixelSize {
  const scale = Math.min(1, maxEdgePixels / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
