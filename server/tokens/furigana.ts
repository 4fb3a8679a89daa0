import { analyseJapanese } from "@/server/language/analysers";
import { isKana } from "@/server/language/kana";

const BRACKETED_READING = /(?<=\p{Script=Han})[(（[《][ぁ-ゖー]+[)）\]》]/gu;
const HIRAGANA_LINE = /^[ぁ-ゖ ]{2,}$/;

/** Drops readings that follow their kanji in brackets, or stand on a line of their own above. */
export async function withoutFurigana(text: string): Promise<string> {
  const lines = text.replace(BRACKETED_READING, "").split("\n");
  const isFurigana = await Promise.all(
    lines.map((line, index) => spellsOut(line, lines[index + 1] ?? ""))
  );
  return lines.filter((_, index) => !isFurigana[index]).join("\n");
}

async function spellsOut(line: string, lineBelow: string): Promise<boolean> {
  if (!HIRAGANA_LINE.test(line)) {
    return false;
  }
  const readings = (await analyseJapanese(lineBelow.replaceAll(" ", "")))
    .map(({ text, reading }) => (isKana(text) ? "" : (reading ?? "")))
    .join("");
  return line.split(" ").every((group) => readings.includes(group));
}
