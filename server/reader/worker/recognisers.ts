import path from "node:path";
import { normalizeInputToRgb, type RecognitionService } from "paddleocr";
import sharp from "sharp";
import {
  createScheduler,
  createWorker,
  OEM,
  PSM,
  type RecognizeOptions,
  type Scheduler,
  type WorkerParams,
} from "tesseract.js";
import { LINE_HEIGHT, type GreyImage } from "./strip";

/** `confidence` runs from 0 to 100. */
export interface Reading {
  text: string;
  confidence: number;
}

const BORDER = 8;
const SHORT_LINE = 10 * LINE_HEIGHT;
const SECOND_TRY_BELOW = 92;
const FAILED_BELOW = 60;
const TESSERACT_MODELS = { en: "eng", es: "spa", ja: "jpn", jaVertical: "jpn_vert" } as const;

export type Model = keyof typeof TESSERACT_MODELS | "zh";
export type Recognise = (strip: GreyImage, model: Model) => Promise<Reading>;

/** PP-OCR reads Chinese far better than Tesseract, but knows neither kana nor ñ. */
export function createRecogniser(paddle: RecognitionService, threads: number): Recognise {
  const schedulers: Partial<Record<Model, Promise<Scheduler>>> = {};
  return async (strip, model) => {
    if (model === "zh") {
      return readWithPaddle(paddle, strip);
    }
    schedulers[model] ??= startTesseract(TESSERACT_MODELS[model], threads);
    return readWithTesseract(await schedulers[model], strip);
  };
}

async function readWithPaddle(
  paddle: RecognitionService,
  { pixels, width, height }: GreyImage
): Promise<Reading> {
  const image = normalizeInputToRgb({ data: pixels, width, height });
  const [result] = await paddle.run(image, [{ x: 0, y: 0, width, height }]);
  const { text = "", confidence = 0 } = result ?? {};
  // Brought to Tesseract's scale: PP-OCR gives nonsense 0.7, and skips what it cannot read for free.
  const shareRead = Math.min(1, (2 * text.length * LINE_HEIGHT) / width);
  return { text: text.trim(), confidence: 100 * confidence ** 3 * shareRead };
}

async function startTesseract(code: string, threads: number): Promise<Scheduler> {
  const scheduler = createScheduler();
  const folder = path.dirname(require.resolve(`@tesseract.js-data/${code}`));
  await Promise.all(
    Array.from({ length: threads }, async () => {
      // Without langPath it fetches the model from a CDN, and without cacheMethod it writes a copy.
      const worker = await createWorker(code, OEM.LSTM_ONLY, {
        langPath: path.join(folder, "4.0.0_best_int"),
        cacheMethod: "none",
      });
      // Strips are already dark on light, and Tesseract's notes on them would fill the server's log.
      await worker.setParameters({ tessedit_do_invert: "0", debug_file: "/dev/null" });
      scheduler.addWorker(worker);
    })
  );
  return scheduler;
}

async function readWithTesseract(
  scheduler: Scheduler,
  { pixels, width, height }: GreyImage
): Promise<Reading> {
  async function attempt(mode: PSM, widthScale = 1): Promise<Reading> {
    const image = await sharp(pixels, { raw: { width, height, channels: 1 } })
      .resize(Math.ceil(width * widthScale), height, { fit: "fill" })
      .extend({ top: BORDER, bottom: BORDER, left: BORDER, right: BORDER, background: "white" })
      .toColourspace("b-w")
      .png({ compressionLevel: 0 })
      .toBuffer();
    const options: Partial<RecognizeOptions & WorkerParams> = { tessedit_pageseg_mode: mode };
    const { data } = await scheduler.addJob("recognize", image, options);
    return { text: data.text.trim(), confidence: data.confidence };
  }

  const first = await attempt(PSM.SINGLE_LINE);
  const hasFailed = first.confidence < FAILED_BELOW;
  if (first.confidence >= SECOND_TRY_BELOW || (hasFailed && width > SHORT_LINE)) {
    return first;
  }
  // Tesseract can misjudge the baseline of a short line, which raw mode does not look for. It also
  // reads some wide characters twice, but seldom the same ones once they are narrower.
  const second = await (hasFailed ? attempt(PSM.RAW_LINE) : attempt(PSM.SINGLE_LINE, 0.85));
  return second.confidence > first.confidence ? second : first;
}
