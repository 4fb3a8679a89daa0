import type { segment, Segment } from "./chinese-segmenter";
import type { analyse, Morpheme } from "./japanese-analyser";
import { runInThread } from "./threads";

export type { Morpheme, Segment };

const ANALYSE = { filename: require.resolve("./japanese-analyser"), name: "analyse" };
const SEGMENT = { filename: require.resolve("./chinese-segmenter"), name: "segment" };

export function analyseJapanese(text: string): Promise<Morpheme[]> {
  return runInThread<typeof analyse>("ja", ANALYSE, text);
}

/** Takes simplified and traditional characters. */
export function segmentChinese(text: string): Promise<Segment[]> {
  return runInThread<typeof segment>("zh", SEGMENT, text);
}
