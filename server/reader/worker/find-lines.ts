import { Image, type DetectionService } from "paddleocr";
import sharp from "sharp";
import { usualThickness, type TextLine } from "./geometry";
import { traceLines } from "./trace-lines";

const USUAL_PIXELS = 960 * 720;
const MOST_PIXELS = 1600 * 1200;
/** The line heights in pixels that suit the detector: it loses thinner lines and clips thicker. */
const CLEAR_LINE = { thinnest: 13, best: 24, thickest: 45 };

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
