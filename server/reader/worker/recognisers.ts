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
const SECOND_TRY_BELOW = 80;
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
      await worker.setParameters({ debug_file: "/dev/null" });
      scheduler.addWorker(worker);
    })
  );
  return scheduler;
}

async function readWithTesseract(
  scheduler: Scheduler,
  { pixels, width, height }: GreyImage
): Promise<Reading> {
  const image = await sharp(pixels, { raw: { width, height, channels: 1 } })
    .extend({ top: BORDER, bottom: BORDER, left: BORDER, right: BORDER, background: "white" })
    .toColourspace("b-w")
    .png({ compressionLevel: 0 })
    .toBuffer();

  async function readIn(mode: PSM): Promise<Reading> {
    const options: Partial<RecognizeOptions & WorkerParams> = { tessedit_pageseg_mode: mode };
    const { data } = await scheduler.addJob("recognize", image, options);
    return { text: data.text.trim(), confidence: data.confidence };
  }

  const first = await readIn(PSM.SINGLE_LINE);
  if (first.confidence >= SECOND_TRY_BELOW || width > SHORT_LINE) {
    return first;
  }
  // Tesseract misjudges the baseline of a short line. In raw mode it takes the strip as it is.
  const second = await readIn(PSM.RAW_LINE);
  return second.confidence > first.confidence ? second : first;
}
