import { execFileSync } from "node:child_process";
import { mkdirSync } from "node:fs";
import path from "node:path";
import { precompress } from "./compress";
import { addServiceWorker } from "./service-worker";

/**
 * The web build talks to its own origin, so no EXPO_PUBLIC_API_URL may reach it: not from the
 * environment, not from .env, and not from what Metro cached for a phone build.
 */
function exportApp(folder: string): void {
  const cache = path.resolve(".cache/metro");
  mkdirSync(cache, { recursive: true });
  const ownCache = { TMPDIR: cache, TEMP: cache };
  const expo = require.resolve("expo/bin/cli");
  execFileSync(process.execPath, [expo, "export", "--platform", "web", "--output-dir", folder], {
    stdio: "inherit",
    env: {
      ...process.env,
      ...ownCache,
      NODE_ENV: "production",
      EXPO_PUBLIC_API_URL: undefined,
      EXPO_NO_DOTENV: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
    },
  });
}

async function main() {
  const folder = path.resolve(process.argv[2] ?? "dist");
  exportApp(folder);
  await addServiceWorker(folder);
  await precompress(folder);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
