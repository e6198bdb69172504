import { CREAM, drawSprig, GLAZES, SHADOW } from '../indoors';
import type { Random } from '../random';
import {
  drawCircle,
  drawGroup,
  drawRect,
  fillCanvas,
  fillPath,
  repeatShape,
  strokePath,
  tileShape,
  type Canvas,
} from '../svg';

const WALL_COLORS = ['#f0d5b4', '#1f4148', '#e9bfae', '#3b2f52', '#c9d8bd'];
const SHELF_SPACING = 420;

/** `bandY` and `bandRadius` locate the painted band, at the vessel's widest part. */
const VESSELS = [
  {
    outline: 'M-48 0C-130-80-104-150-34-182Q-24-204-42-224H42Q24-204 34-182C104-150 130-80 48 0Z',
    height: 224,
    bandY: -100,
    bandRadius: 84,
    hasSprigs: false,
  },
  {
    outline: 'M-44 0V-12Q-112-36-116-124H116Q112-36 44-12V0Z',
    height: 124,
    bandY: -88,
    bandRadius: 96,
    hasSprigs: false,
  },
  {
    outline: 'M-40 0C-112-40-92-122-22-140V-168H22V-140C92-122 112-40 40 0Z',
    height: 168,
    bandY: -70,
    bandRadius: 72,
    hasSprigs: true,
  },
  {
    outline: 'M-54 0Q-88-110-56-170Q-18-210-18-240V-284H18V-240Q18-210 56-170Q88-110 54 0Z',
    height: 284,
    bandY: -104,
    bandRadius: 60,
    hasSprigs: false,
  },
  {
    outline:
      'M-56 0Q-72-6-72-40V-150H72V-128C140-136 140-24 72-36Q70-6 56 0ZM72-108V-56C114-50 114-114 72-108Z',
    height: 150,
    bandY: -84,
    bandRadius: 60,
    hasSprigs: false,
  },
  {
    outline: 'M-60 0L-84-118H-92V-144H92V-118H84L60 0Z',
    height: 144,
    bandY: -72,
    bandRadius: 60,
    hasSprigs: true,
  },
];
type Vessel = (typeof VESSELS)[number];

function drawVessel(
  { outline, height, bandY, bandRadius, hasSprigs }: Vessel,
  random: Random,
): string[] {
  const band = random.pickItem([
    tileShape(bandRadius, 24, (x) => drawCircle(x, bandY, 7, CREAM)),
    tileShape(bandRadius, 24, (x) => strokePath(`M${x} ${bandY - 14}v28`, CREAM, 6)),
    strokePath(`M${-bandRadius} ${bandY + 8}${'l12-18l12 18'.repeat(bandRadius / 12)}`, CREAM, 6),
  ]);
  return [
    drawGroup({ x: 16 }, [fillPath(outline, SHADOW)]),
    repeatShape(hasSprigs ? 3 : 0, (index) =>
      drawGroup(
        { y: 14 - height, degrees: (index - 1) * 32, scale: random.nextFloat(0.55, 0.75) },
        [drawSprig(random.pickItem(['#3f9a5c', '#62ad62']))],
      ),
    ),
    fillPath(outline, random.pickItem(GLAZES)),
    band,
    strokePath(
      `M${-bandRadius * 0.85} ${bandY + 30}Q0 ${bandY + 38} ${bandRadius * 0.85} ${bandY + 30}`,
      '#ffffff70',
      4,
    ),
  ];
}

function drawShelf({ halfWidth, random }: Canvas, y: number): string {
  const vesselCount = Math.floor(halfWidth / 130);
  let previousVessel: Vessel | undefined;
  const vessels = repeatShape(vesselCount, (index) => {
    const vessel = random.pickItem(VESSELS.filter((candidate) => candidate !== previousVessel));
    previousVessel = vessel;
    const x = ((index + 0.5) / vesselCount - 0.5) * halfWidth * 1.9;
    return drawGroup({ x, y, scale: random.nextFloat(0.95, 1.15) }, drawVessel(vessel, random));
  });
  return (
    vessels +
    drawRect(-halfWidth, y, halfWidth * 2, 58, SHADOW) +
    drawRect(-halfWidth, y, halfWidth * 2, 32, '#ad7040')
  );
}

export function drawPottery(canvas: Canvas): string {
  const wallColor = canvas.random.pickItem(WALL_COLORS);
  const shelfCount = Math.floor((canvas.halfHeight * 2) / SHELF_SPACING);
  return [
    fillCanvas(canvas, wallColor),
    drawGroup({ x: canvas.random.nextFloat(-300, 100), degrees: 24 }, [
      drawRect(-200, -1200, 240, 2400, '#fff0c024'),
      drawRect(70, -1200, 240, 2400, '#fff0c024'),
    ]),
    repeatShape(shelfCount, (index) =>
      drawShelf(canvas, (index - (shelfCount - 1) / 2) * SHELF_SPACING + 150),
    ),
  ].join('');
}
