import type { DetectionService } from "paddleocr";
import sharp from "sharp";
import { usesLatinScript, type StudyLanguage } from "@/domain/languages";
import { detectLanguage } from "@/server/tokens/detect-language";
import type { PageRequest, PageText } from "../messages";
import { findLines } from "./find-lines";
import type { TextLine } from "./geometry";
import { isolateInk } from "./ink";
import { compose } from "./layout";
import {
  chooseApproach,
  guessLanguage,
  meanConfidence,
  type LineReading,
  type ReadLine,
} from "./probe";
import type { Recognise } from "./recognisers";
import { annotations, joinTouching } from "./rows";
import { straighten } from "./strip";

/** A line under this confidence is a picture, a rule or the edge of the next page. */
const NOISE_BELOW = 45;
const HARD_BELOW = 75;

interface Engines {
  detector: DetectionService;
  recognise: Recognise;
}

export async function readPage(
  { detector, recognise }: Engines,
  { image, lang }: PageRequest
): Promise<PageText> {
  const [groups, { data: pixels, info }] = await Promise.all([
    findLines(detector, image),
    sharp(image).greyscale().raw().toBuffer({ resolveWithObject: true }),
  ]);
  const page = { pixels, width: info.width, height: info.height };
  const readLine: ReadLine = async (line, model) => ({
    line,
    ...(await recognise(isolateInk(straighten(page, line)), model)),
  });

  if (lang !== "auto") {
    return readAs(lang, groups, readLine);
  }
  const reading = await readAs(await guessLanguage(groups[0] ?? [], readLine), groups, readLine);
  // A few lines settle the script, but it can take the whole page to tell English from Spanish.
  const detected = detectLanguage(reading.text);
  const wasMistaken = detected !== reading.lang && [detected, reading.lang].every(usesLatinScript);
  return wasMistaken ? readAs(detected, groups, readLine) : reading;
}

async function readAs(
  lang: StudyLanguage,
  groups: TextLine[][],
  readLine: ReadLine
): Promise<PageText> {
  const readings: LineReading[] = [];
  let text = "";
  for (const group of groups) {
    const { lines, model } = await chooseApproach(group, lang, readLine);
    const read = await Promise.all(joinTouching(lines).map((line) => readLine(line, model)));
    const body = usesLatinScript(lang) ? read : withoutReadingAids(read);
    readings.push(...body);
    text += compose(body.filter(({ confidence }) => confidence >= NOISE_BELOW));
  }
  return { lang, text, hardToRead: readings.length > 0 && meanConfidence(readings) < HARD_BELOW };
}

/** Drops furigana and pinyin, but not a small heading in characters above a large one. */
function withoutReadingAids(readings: LineReading[]): LineReading[] {
  const above = annotations(readings.map(({ line }) => line));
  return readings.filter(
    ({ line, text, confidence }) =>
      !above.has(line) || (/\p{Script=Han}/u.test(text) && confidence >= HARD_BELOW)
  );
}
