import {
  crossings,
  lineLength,
  median,
  rotate,
  sum,
  usualThickness,
  type Point,
  type TextLine,
} from "./geometry";

const THINNEST_LEGIBLE_LINE = 5;
/** Added at each end of a line, in line heights, since outlines can clip a narrow letter. */
const END_MARGIN = 0.3;

/** Turns closed outlines into lines: those that run the page's main way, then any across it. */
export function traceLines(outlines: Point[][]): TextLine[][] {
  const direction = mainDirection(outlines);
  const crosswise = direction + (direction > Math.PI / 4 ? -Math.PI : Math.PI) / 2;
  const along: TextLine[] = [];
  const across: TextLine[] = [];
  for (const outline of outlines) {
    const line = traceLine(outline, direction);
    if (line.thickness > 1.3 * lineLength(line)) {
      across.push(traceLine(outline, crosswise));
    } else {
      along.push(line);
    }
  }
  const usual = usualThickness(along);
  const isSpeck = (line: TextLine) =>
    line.thickness < THINNEST_LEGIBLE_LINE || lineLength(line) < usual;
  return [along, across]
    .map((lines) => lines.filter((line) => !isSpeck(line)))
    .filter((lines) => lines.length > 0);
}

/** The angle at which boxes fit the outlines best: rightward for rows, downward for columns. */
function mainDirection(outlines: Point[][]): number {
  const fits = Array.from({ length: 90 }, (_, degrees) => {
    const angle = ((degrees - 45) * Math.PI) / 180;
    const boxes = outlines.map((outline) => {
      const level = outline.map((point) => rotate(point, -angle));
      return { width: spread(level.map(({ x }) => x)), height: spread(level.map(({ y }) => y)) };
    });
    return { angle, boxes, area: sum(boxes.map(({ width, height }) => width * height)) };
  });
  const { angle, boxes } = fits.reduce((best, next) => (next.area < best.area ? next : best));
  const isInColumns = sum(boxes.map(({ width, height }) => height - 1.2 * width)) > 0;
  return isInColumns ? angle + Math.PI / 2 : angle;
}

function spread(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

/** Cuts across a closed outline at even steps, and joins the middles of the cuts. */
function traceLine(outline: Point[], direction: number): TextLine {
  const level = outline.map((point) => rotate(point, -direction));
  const start = Math.min(...level.map(({ x }) => x));
  const length = spread(level.map(({ x }) => x));

  function cutAt(x: number) {
    const edges = crossings(level, x);
    const [top, bottom] = [Math.min(...edges), Math.max(...edges)];
    return { x, y: (top + bottom) / 2, height: bottom - top };
  }

  function cuts(count: number) {
    return Array.from({ length: count }, (_, index) =>
      cutAt(start + (length * (index + 0.5)) / count)
    );
  }

  const survey = cuts(9);
  const thickness = median(survey.map(({ height }) => height));
  const count = Math.min(16, Math.round(length / thickness / 2.5));
  // The outline of a word or two follows the shapes of its letters more than the slope of its line.
  const middles =
    count >= 3 ? cuts(count) : [{ x: start + length / 2, y: median(survey.map(({ y }) => y)) }];
  const spine = [
    extend(middles, start - thickness * END_MARGIN),
    ...middles,
    extend(middles.toReversed(), start + length + thickness * END_MARGIN),
  ];
  return { spine: spine.map((point) => rotate(point, direction)), thickness };
}

/** Carries a path on from its first point. An outline's rounded ends say little about its middle. */
function extend([end = { x: 0, y: 0 }, inner]: Point[], x: number): Point {
  const slope = inner ? (end.y - inner.y) / (end.x - inner.x) : 0;
  return { x, y: end.y + slope * (x - end.x) };
}
