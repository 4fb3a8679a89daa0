import { execFileSync } from "node:child_process";
import { rmSync } from "node:fs";
import path from "node:path";

/**
 * The folder of the production web build: the one that WEB_BUILD names, or else a fresh one that
 * lasts as long as this process, and that the processes it starts use too.
 */
export function webBuild(): string {
  if (!process.env.WEB_BUILD) {
    const folder = path.resolve(`.cache/web-${process.pid}`);
    process.once("exit", () => rmSync(folder, { recursive: true, force: true }));
    console.log("Building the web app…");
    execFileSync(process.execPath, ["--import", "tsx", "scripts/web-build/main.ts", folder], {
      stdio: ["ignore", "ignore", "inherit"],
    });
    process.env.WEB_BUILD = folder;
  }
  return path.resolve(process.env.WEB_BUILD);
}
