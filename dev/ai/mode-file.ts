import { existsSync, mkdirSync, readFileSync, watchFile, writeFileSync } from "node:fs";
import path from "node:path";
import type { AiModel } from "@/server/ai/model";
import { AI_MODES } from "./controlled";
import { createStandInAi } from "./stand-in";

const MODE_FILE = ".cache/ai";

export const AI_MODE_HINT = `echo fail > ${MODE_FILE} makes it fail (also: stall, work)`;

/** The stand-in, doing whatever the word in `file` says. Each start puts it back to work. */
export function createDevAi(file = MODE_FILE): AiModel {
  const standIn = createStandInAi();
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, "work\n");
  watchFile(file, { persistent: false, interval: 250 }, () => {
    const word = existsSync(file) ? readFileSync(file, "utf8").trim() : "";
    standIn.setMode(AI_MODES.find((mode) => mode === word) ?? "work");
  });
  return standIn;
}
