import { distance, ends, segments, type Point, type TextLine } from "./geometry";

export interface GreyImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** The height in pixels that every line is brought to, and that of the strip around it. */
export const LINE_HEIGHT = 44;
const STRIP_HEIGHT = 72;

/** Lifts a line off the page as a straight, level strip, however it leans or curves. */
export function straighten(page: GreyImage, { spine, thickness }: TextLine): GreyImage {
  const step = thickness / LINE_HEIGHT;
  const centres = segments(spine).flatMap(([from, to]) => {
    const count = Math.ceil(distance(from, to) / step);
    return Array.from({ length: count }, (_, index) => between(from, to, index / count));
  });
  const { start, end } = ends(spine);
  const downX = ((start.y - end.y) / distance(start, end)) * step;
  const downY = ((end.x - start.x) / distance(start, end)) * step;

  const width = centres.length;
  const pixels = new Uint8Array(width * STRIP_HEIGHT);
  for (const [column, { x, y }] of centres.entries()) {
    for (let row = 0; row < STRIP_HEIGHT; row++) {
      const offset = row - STRIP_HEIGHT / 2;
      pixels[row * width + column] = shadeAt(page, x + downX * offset, y + downY * offset);
    }
  }
  return { pixels, width, height: STRIP_HEIGHT };
}

export function blend(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}

function between(from: Point, to: Point, share: number): Point {
  return { x: blend(from.x, to.x, share), y: blend(from.y, to.y, share) };
}

function shadeAt({ pixels, width, height }: GreyImage, x: number, y: number): number {
  const column = Math.max(0, Math.min(width - 1, x));
  const row = Math.max(0, Math.min(height - 1, y));
  const above = Math.floor(row) * width + Math.floor(column);
  const below = above + width;
  const across = column - Math.floor(column);
  return blend(
    blend(pixels[above] ?? 0, pixels[above + 1] ?? 0, across),
    blend(pixels[below] ?? 0, pixels[below + 1] ?? 0, across),
    row - Math.floor(row)
  );
}
