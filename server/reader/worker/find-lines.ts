import { Image, type DetectionService } from "paddleocr";
import sharp from "sharp";
import {
  crossings,
  lineLength,
  mainDirection,
  median,
  rotate,
  segments,
  type Point,
  type TextLine,
} from "./geometry";

const USUAL_PIXELS = 960 * 720;
const MOST_PIXELS = 1600 * 1200;
/** The line heights in pixels that suit the detector: it loses thinner lines and clips thicker. */
const CLEAR_LINE = { thinnest: 13, best: 24, thickest: 45 };
const THINNEST_LEGIBLE_LINE = 5;
/** Added at each end of a line, in line heights, since outlines can clip a narrow letter. */
const END_MARGIN = 0.3;

/** The page's lines of print: those that run its main way, then any that run across it. */
export async function findLines(detector: DetectionService, image: Buffer): Promise<TextLine[][]> {
  const { width, height } = await sharp(image).metadata();

  async function findAt(scale: number) {
    const side = Math.ceil(Math.max(width, height) * scale);
    const { data, info } = await sharp(image)
      .resize(side, side, { fit: "inside" })
      .raw()
      .toBuffer({ resolveWithObject: true });
    const boxes = await detector.run(new Image(info.width, info.height, info.channels, data), {
      maxSideLength: side,
    });
    return traceLines(
      boxes.map(({ polygon = [] }) =>
        [...polygon, ...polygon.slice(0, 1)].map(({ x, y }) => ({
          x: (x * width) / info.width,
          y: (y * height) / info.height,
        }))
      )
    );
  }

  const scale = Math.min(1, Math.sqrt(USUAL_PIXELS / (width * height)));
  const groups = await findAt(scale);
  const lineHeight = usualThickness(groups.flat()) * scale;
  if (lineHeight < CLEAR_LINE.thinnest) {
    return findAt(Math.min(2, Math.sqrt(MOST_PIXELS / (width * height))));
  }
  return lineHeight > CLEAR_LINE.thickest ? findAt((scale * CLEAR_LINE.best) / lineHeight) : groups;
}

function usualThickness(lines: TextLine[]): number {
  return median(lines.map(({ thickness }) => thickness));
}

function traceLines(outlines: Point[][]): TextLine[][] {
  const direction = mainDirection(outlines.flatMap(segments));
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

/** Cuts across a closed outline at even steps, and joins the middles of the cuts. */
function traceLine(outline: Point[], direction: number): TextLine {
  const level = outline.map((point) => rotate(point, -direction));
  const start = Math.min(...level.map(({ x }) => x));
  const length = Math.max(...level.map(({ x }) => x)) - start;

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
