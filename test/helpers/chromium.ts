import { existsSync } from "node:fs";
import path from "node:path";
import { readEnvironment } from "@/server/settings/settings";

const COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = "" } = readEnvironment();
  const folders = PATH.split(path.delimiter);
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : COMMANDS.flatMap((command) => folders.map((folder) => path.join(folder, command)));
  const found = candidates.find((candidate) => existsSync(candidate));
  if (!found) {
    throw new Error("Chromium was not found. Install it, or set CHROMIUM_PATH to its program.");
  }
  return found;
}

/** Playwright's launch options for the installed Chromium, kept off the network. */
export function chromiumOptions(extraArguments: string[] = []) {
  return {
    executablePath: findChromium(),
    args: [
      "--disable-gpu",
      "--disable-quic",
      "--no-first-run",
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-sync",
      ...extraArguments,
    ],
  };
}

export const PHONE = { viewport: { width: 390, height: 844 }, locale: "en-US" };
