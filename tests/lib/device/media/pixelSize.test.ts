import { fitSize } from '@/lib/device/media/pixelSize';

test.each([
  ['scales a landscape image by its width', [4608, 1976], [2560, 1098]],
  ['scales a portrait image by its height', [3024, 4032], [1920, 2560]],
  ['never enlarges', [800, 600], [800, 600]],
  ['keeps one pixel of a thin image', [20_000, 1], [2560, 1]],
] as const)('fitSize %s', (_title, [width, height], [expectedWidth, expectedHeight]) => {
  expect(fitSize({ width, height }, 2560)).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
});
