/** SVG path builders. Coordinates are absolute, so no shape needs a transform. */

export const VIEW_BOX_SIZE = 200;
/** The y coordinate at which every plant meets the ground. */
export const BASE_Y = 170;

export interface Shape {
  path: string;
  fill: string;
  opacity?: number;
}

export type Circle = readonly [x: number, y: number, radius: number];

/** A quadratic curve, with its width at the start. */
export type Branch = readonly [
  startX: number,
  startY: number,
  controlX: number,
  controlY: number,
  endX: number,
  endY: number,
  width: number,
];

function formatPoint(x: number, y: number): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** Scales, rotates (clockwise) and moves a unit path whose points are written as `x,y`. */
export function transformPath(
  unitPath: string,
  x: number,
  y: number,
  scale: number,
  degrees = 0,
  isMirrored = false,
): string {
  const cosine = Math.cos((degrees * Math.PI) / 180) * scale;
  const sine = Math.sin((degrees * Math.PI) / 180) * scale;
  return unitPath.replace(/(-?[\d.]+),(-?[\d.]+)/g, (_match, rawX: string, rawY: string) => {
    const unitX = isMirrored ? -Number(rawX) : Number(rawX);
    const unitY = Number(rawY);
    return formatPoint(x + unitX * cosine - unitY * sine, y + unitX * sine + unitY * cosine);
  });
}

export function createEllipsePath(
  x: number,
  y: number,
  radiusX: number,
  radiusY = radiusX,
): string {
  const arc = `A${radiusX} ${radiusY} 0 0 1`;
  return `M${x - radiusX} ${y}${arc} ${x + radiusX} ${y}${arc} ${x - radiusX} ${y}Z`;
}

/** A branch that tapers to `tipRatio` of its width and has round ends. */
export function createBranchPath(branch: Branch, tipRatio = 0.4): string {
  const [startX, startY, controlX, controlY, endX, endY, width] = branch;
  const startAngle = Math.atan2(controlY - startY, controlX - startX);
  const chordAngle = Math.atan2(endY - startY, endX - startX);
  const endAngle = Math.atan2(endY - controlY, endX - controlX);
  const startRadius = width / 2;
  const endRadius = startRadius * tipRatio;
  const controlRadius = (startRadius + endRadius) / 2;
  const offsetPoint = (x: number, y: number, angle: number, distance: number): string =>
    formatPoint(x + Math.sin(angle) * distance, y - Math.cos(angle) * distance);
  return [
    `M${offsetPoint(startX, startY, startAngle, startRadius)}`,
    `Q${offsetPoint(controlX, controlY, chordAngle, controlRadius)}`,
    offsetPoint(endX, endY, endAngle, endRadius),
    `A${endRadius} ${endRadius} 0 0 1 ${offsetPoint(endX, endY, endAngle, -endRadius)}`,
    `Q${offsetPoint(controlX, controlY, chordAngle, -controlRadius)}`,
    offsetPoint(startX, startY, startAngle, -startRadius),
    `A${startRadius} ${startRadius} 0 0 1 ${offsetPoint(startX, startY, startAngle, startRadius)}Z`,
  ].join(' ');
}

/** An ellipse with a scalloped edge. Lobe sizes depend on its position, so no two are alike. */
export function createScallopedPath(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
): string {
  const lobeCount = Math.round(5 + radiusX / 5);
  const getVertex = (index: number): [number, number] => {
    const jitter = Math.sin((index % lobeCount) * 2.4 + x) * 0.18;
    const angle = ((index + jitter) / lobeCount) * 2 * Math.PI + y;
    return [x + Math.cos(angle) * radiusX, y + Math.sin(angle) * radiusY];
  };
  const lobes = Array.from({ length: lobeCount }, (_, index) => {
    const [startX, startY] = getVertex(index);
    const [endX, endY] = getVertex(index + 1);
    const radius = Math.hypot(endX - startX, endY - startY) * 0.58;
    return `A${formatPoint(radius, radius)} 0 0 1 ${formatPoint(endX, endY)}`;
  });
  return `M${formatPoint(...getVertex(0))}${lobes.join('')}Z`;
}
