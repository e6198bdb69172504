import sharp from 'sharp';
import { createRandom } from './random';
import { drawBirthday } from './scenes/birthday';
import { drawCity } from './scenes/city';
import { drawCoast } from './scenes/coast';
import { drawCoffee } from './scenes/coffee';
import { drawDinner } from './scenes/dinner';
import { drawForest } from './scenes/forest';
import { drawMountains } from './scenes/mountains';
import { drawNoodles } from './scenes/noodles';
import { drawPicnic } from './scenes/picnic';
import { drawPottery } from './scenes/pottery';
import { SHORT_SIDE_UNITS, type Canvas } from './svg';

export const SCENE_NAMES = [
  'mountains',
  'coast',
  'city',
  'forest',
  'dinner',
  'noodles',
  'coffee',
  'picnic',
  'birthday',
  'pottery',
] as const;
export type SceneName = (typeof SCENE_NAMES)[number];

const SCENE_RENDERERS: Record<SceneName, (canvas: Canvas) => string> = {
  mountains: drawMountains,
  coast: drawCoast,
  city: drawCity,
  forest: drawForest,
  dinner: drawDinner,
  noodles: drawNoodles,
  coffee: drawCoffee,
  picnic: drawPicnic,
  birthday: drawBirthday,
  pottery: drawPottery,
};

const JPEG_QUALITY = 86;

/** Renders `scene` as a JPEG. The same arguments always give the same bytes. */
export function generatePicture(
  scene: SceneName,
  seed: number,
  size: { width: number; height: number },
): Promise<Buffer> {
  const unitsPerPixel = SHORT_SIDE_UNITS / Math.min(size.width, size.height);
  const halfWidth = (size.width * unitsPerPixel) / 2;
  const halfHeight = (size.height * unitsPerPixel) / 2;
  const random = createRandom(`${scene}:${seed}`);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}"
    viewBox="${-halfWidth} ${-halfHeight} ${halfWidth * 2} ${halfHeight * 2}">
    ${SCENE_RENDERERS[scene]({ halfWidth, halfHeight, random })}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: JPEG_QUALITY }).toBuffer();
}
