import { existsSync } from "node:fs";
import path from "node:path";
import { SECOND } from "@/domain/clock";
import { migrate } from "./database/migrate";
import { isDatabaseOutage } from "./database/outage";
import { drain, listen } from "./http/listen";
import { exitOnFailure, StartError, stopRequested } from "./lifecycle";
import { buildServer } from "./server";
import { partsFromSettings } from "./settings/parts";
import { checkSettings, readEnvironment } from "./settings/settings";

const WEB_BUILD = path.join(__dirname, "../dist");
const SHUTDOWN_GRACE = 20 * SECOND;

async function main() {
  const settings = checkSettings(readEnvironment());
  const parts = partsFromSettings(settings);
  await migrate(parts.database).catch((error: NodeJS.ErrnoException) => {
    throw isDatabaseOutage(error)
      ? new StartError(`PostgreSQL at DATABASE_URL cannot be used: ${error.message || error.code}`)
      : error;
  });

  const isBuilt = existsSync(path.join(WEB_BUILD, "index.html"));
  const server = await buildServer({ ...parts, webBuild: isBuilt ? WEB_BUILD : undefined });
  if (!isBuilt) {
    server.log.warn("Serving the API alone. Run `npm run build` first to serve the web app too.");
  }
  const stopped = stopRequested();
  await listen(server, settings.HOST, settings.PORT);

  await stopped;
  await drain(server, SHUTDOWN_GRACE);
  await parts.database.destroy();
}

main().catch(exitOnFailure);
