import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import { generateSW } from "workbox-build";
import { API_PATH, HASHED_FILE } from "@/server/web/paths";

// A file of its own, because the content security policy allows no inline script. It waits for
// the load event, so that filling the cache does not slow the first screen.
const REGISTRATION_FILE = "register-service-worker.js";
const REGISTRATION = `addEventListener("load", () => navigator.serviceWorker?.register("/service-worker.js"));\n`;

/** Keeps every file of the build on the device, so that the app opens with no network. */
export async function addServiceWorker(folder: string): Promise<void> {
  const page = path.join(folder, "index.html");
  const script = `<script src="/${REGISTRATION_FILE}" defer></script>`;
  await writeFile(page, (await readFile(page, "utf8")).replace("</body>", `${script}\n</body>`));
  await writeFile(path.join(folder, REGISTRATION_FILE), REGISTRATION);

  const { warnings } = await generateSW({
    swDest: path.join(folder, "service-worker.js"),
    globDirectory: folder,
    globPatterns: ["**/*"],
    // The default would skip assets/node_modules, where the fonts and SQLite are.
    globIgnores: ["metadata.json"],
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    dontCacheBustURLsMatching: HASHED_FILE,
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [API_PATH],
    clientsClaim: true,
    // A new version waits for the old one's tabs to close, since they may yet load their chunks.
    skipWaiting: false,
    inlineWorkboxRuntime: true,
    mode: "production",
    sourcemap: false,
  });
  if (warnings.length > 0) {
    throw new Error(warnings.join("\n"));
  }
}
