import { usesLatinScript, type StudyLanguage } from "@/domain/languages";
import { detectLanguage } from "@/server/tokens/detect-language";
import { heading, lineLength, sum, type TextLine } from "./geometry";
import type { Model, Reading } from "./recognisers";

const SAMPLE_LINES = 3;
/** About a dozen line heights of each sample line. */
const SAMPLE_POINTS = 6;
const SURE = 85;
const PLAUSIBLE = 60;

export interface LineReading extends Reading {
  line: TextLine;
}

export type ReadLine = (line: TextLine, model: Model) => Promise<LineReading>;

/** A way to read lines, and how it did on a sample of them. */
interface Approach extends Reading {
  lines: TextLine[];
  model: Model;
}

export function meanConfidence(readings: readonly LineReading[]): number {
  const weight = ({ line }: LineReading) => lineLength(line) / line.thickness;
  const total = sum(readings.map(weight));
  return total && sum(readings.map((reading) => reading.confidence * weight(reading))) / total;
}

/**
 * Finds which end the lines start at, and whether Japanese is set vertically, by reading a sample
 * each way. Their shape cannot tell: a page photographed sideways has columns too.
 */
export async function chooseApproach(
  found: TextLine[],
  lang: StudyLanguage,
  readLine: ReadLine
): Promise<Approach> {
  const reversed = found.map((line) => ({ ...line, spine: line.spine.toReversed() }));
  let best: Approach = { lines: found, model: lang, text: "", confidence: 0 };
  for (const lines of [found, reversed]) {
    for (const model of modelsFor(lang, found)) {
      const readings = await Promise.all(sampleOf(lines).map((line) => readLine(line, model)));
      const confidence = meanConfidence(readings);
      if (confidence > best.confidence) {
        best = { lines, model, confidence, text: readings.map(({ text }) => text).join("\n") };
      }
      if (confidence >= SURE) {
        return best;
      }
    }
  }
  return best;
}

export async function guessLanguage(lines: TextLine[], readLine: ReadLine): Promise<StudyLanguage> {
  // The Chinese model reads Latin letters too, so it tells the two scripts apart.
  const chinese = await chooseApproach(lines, "zh", readLine);
  const isLatin = usesLatinScript(detectLanguage(chinese.text));
  if (!isLatin || chinese.confidence < PLAUSIBLE) {
    const japanese = await chooseApproach(lines, "ja", readLine);
    if (japanese.confidence >= PLAUSIBLE && detectLanguage(japanese.text) === "ja") {
      return "ja";
    }
  }
  // The Spanish model reads English well enough to name it; the English one loses the accents.
  return isLatin ? detectLanguage((await chooseApproach(lines, "es", readLine)).text) : "zh";
}

/** The likelier one first. */
function modelsFor(lang: StudyLanguage, lines: TextLine[]): Model[] {
  if (lang !== "ja") {
    return [lang];
  }
  return heading(lines) > Math.PI / 4 ? ["jaVertical", "ja"] : ["ja", "jaVertical"];
}

function sampleOf(lines: TextLine[]): TextLine[] {
  return lines
    .toSorted((first, second) => lineLength(second) - lineLength(first))
    .slice(0, SAMPLE_LINES)
    .map((line) => ({ ...line, spine: line.spine.slice(0, SAMPLE_POINTS) }));
}
