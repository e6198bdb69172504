import type { Random } from './random';

/** The origin is the picture's center, and its shorter side runs from -500 to 500. */
export interface Canvas {
  halfWidth: number;
  halfHeight: number;
  random: Random;
}

export const SHORT_SIDE_UNITS = 1000;

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** Calls `drawShape` every `step` units from `-extent` to at least `extent`. */
export function tileShape(
  extent: number,
  step: number,
  drawShape: (position: number) => string,
): string {
  return repeatShape(Math.ceil((extent * 2) / step) + 1, (index) =>
    drawShape(index * step - extent),
  );
}

export function scatterShape(
  { halfWidth, halfHeight, random }: Canvas,
  count: number,
  drawShape: (x: number, y: number) => string,
): string {
  return repeatShape(count, () =>
    drawShape(random.nextFloat(-halfWidth, halfWidth), random.nextFloat(-halfHeight, halfHeight)),
  );
}

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

/** Fills the canvas's whole width from `top` to its bottom edge. */
export function fillCanvas(canvas: Canvas, fill: string, top = -canvas.halfHeight): string {
  return drawRect(-canvas.halfWidth, top, canvas.halfWidth * 2, canvas.halfHeight - top, fill);
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill: string,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return drawEllipse(x, y, radius, radius, fill);
}

export function fillPath(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function strokePath(path: string, stroke: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

interface Transform {
  x?: number;
  y?: number;
  scale?: number;
  degrees?: number;
  isMirrored?: boolean;
}

export function drawGroup(
  { x = 0, y = 0, scale = 1, degrees = 0, isMirrored = false }: Transform,
  shapes: string[],
): string {
  const transform = `translate(${x} ${y}) rotate(${degrees}) scale(${isMirrored ? -scale : scale} ${scale})`;
  return `<g transform="${transform}">${shapes.join('')}</g>`;
}

/** Defines a top-to-bottom gradient, which a fill refers to as `url(#id)`. */
export function defineGradient(id: string, colors: readonly string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`;
}

/** Stacks translucent circles, which render much faster than a blur. `color` is `#rrggbb`. */
export function drawGlow(x: number, y: number, radius: number, color: string): string {
  return repeatShape(5, (index) => drawCircle(x, y, radius * (1 - index * 0.16), `${color}12`));
}

/** Interpolates between two `#rrggbb` colors. */
export function mixColors(start: string, end: string, fraction: number): string {
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (color: string): number => parseInt(color.slice(offset, offset + 2), 16);
    const value = Math.round(readChannel(start) * (1 - fraction) + readChannel(end) * fraction);
    return value.toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}
