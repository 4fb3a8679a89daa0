export interface Point {
  x: number;
  y: number;
}

/** A line of print: points along its middle from one end to the other, and its height. */
export interface TextLine {
  spine: Point[];
  thickness: number;
}

export function median(values: readonly number[]): number {
  return values.toSorted((first, second) => first - second)[Math.floor(values.length / 2)] ?? 0;
}

export function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function distance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Turns a point clockwise about the origin, by radians. */
export function rotate({ x, y }: Point, angle: number): Point {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

export function segments(path: readonly Point[]): [Point, Point][] {
  return path.slice(1).map((to, index) => [path[index] ?? to, to]);
}

export function lineLength({ spine }: TextLine): number {
  return sum(segments(spine).map(([from, to]) => distance(from, to)));
}

/** The direction that the lines run in, from their starts to their ends. */
export function heading(lines: readonly TextLine[]): number {
  const strokes = lines.flatMap(({ spine }) => segments(spine));
  return Math.atan2(
    sum(strokes.map(([from, to]) => to.y - from.y)),
    sum(strokes.map(([from, to]) => to.x - from.x))
  );
}

export function ends(path: readonly Point[]): { start: Point; end: Point } {
  const [start = { x: 0, y: 0 }] = path;
  return { start, end: path.at(-1) ?? start };
}

/** The heights at which a path passes `x`. */
export function crossings(path: readonly Point[], x: number): number[] {
  return segments(path)
    .filter(([from, to]) => from.x <= x !== to.x <= x)
    .map(([from, to]) => from.y + ((to.y - from.y) * (x - from.x)) / (to.x - from.x));
}

export function usualThickness(lines: TextLine[]): number {
  return median(lines.map(({ thickness }) => thickness));
}
