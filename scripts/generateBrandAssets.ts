/** Writes the app's icons. Run from the project's root: `npx tsx scripts/generateBrandAssets.ts`. */
import { mkdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { LOGO_SHAPES, LOGO_VIEW_BOX_SIZE } from '@/theme/logoShapes';
import { colors } from '@/theme/tokens';

interface BrandAsset {
  path: string;
  size: number;
  /** The logo's width as a fraction of the image's width. */
  logoScale: number;
  background: 'opaque' | 'rounded' | 'transparent';
  isMonochrome?: boolean;
}

/** Android's safe zone is a circle of 66 dp in a layer of 108 dp, or 0.61 of its width. */
const ADAPTIVE_LOGO_SCALE = 0.52;
/** A maskable web icon's safe zone is a circle of 0.8 of its width. */
const MASKABLE_LOGO_SCALE = 0.66;

const BRAND_ASSETS: BrandAsset[] = [
  { path: 'assets/images/icon.png', size: 1024, logoScale: 0.76, background: 'opaque' },
  {
    path: 'assets/images/adaptive-icon.png',
    size: 1024,
    logoScale: ADAPTIVE_LOGO_SCALE,
    background: 'transparent',
  },
  {
    path: 'assets/images/monochrome-icon.png',
    size: 1024,
    logoScale: ADAPTIVE_LOGO_SCALE,
    background: 'transparent',
    isMonochrome: true,
  },
  {
    path: 'assets/images/notification-icon.png',
    size: 96,
    logoScale: 0.92,
    background: 'transparent',
    isMonochrome: true,
  },
  { path: 'assets/images/splash-icon.png', size: 1024, logoScale: 0.9, background: 'transparent' },
  { path: 'assets/images/favicon.png', size: 96, logoScale: 0.9, background: 'rounded' },
  { path: 'public/icons/icon-192.png', size: 192, logoScale: 0.78, background: 'rounded' },
  { path: 'public/icons/icon-512.png', size: 512, logoScale: 0.78, background: 'rounded' },
  {
    path: 'public/icons/icon-maskable-512.png',
    size: 512,
    logoScale: MASKABLE_LOGO_SCALE,
    background: 'opaque',
  },
];

function createSvg({ size, logoScale, background, isMonochrome }: BrandAsset): string {
  const resolveColor = (color: string): string =>
    isMonochrome && color !== 'none' ? 'white' : color;
  const paths = LOGO_SHAPES.map(
    ({ d, fill, stroke, strokeWidth }) =>
      `<path d="${d}" fill="${resolveColor(fill)}" stroke="${resolveColor(stroke)}"
        stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round"/>`,
  );
  const margin = (size * (1 - logoScale)) / 2;
  const scale = (size * logoScale) / LOGO_VIEW_BOX_SIZE;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    <rect width="${size}" height="${size}" rx="${background === 'rounded' ? size * 0.22 : 0}"
      fill="${background === 'transparent' ? 'none' : colors.page}"/>
    <g transform="translate(${margin} ${margin}) scale(${scale})">${paths.join('')}</g>
  </svg>`;
}

async function writeAsset(asset: BrandAsset): Promise<void> {
  await mkdir(dirname(asset.path), { recursive: true });
  const image = sharp(Buffer.from(createSvg(asset)));
  // The App Store rejects an icon that has an alpha channel.
  if (asset.background === 'opaque') image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(asset.path);
  console.log(`Wrote ${asset.path}`);
}

Promise.all(BRAND_ASSETS.map(writeAsset)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
