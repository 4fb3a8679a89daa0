import { SECOND } from "@/domain/clock";
import { migrate } from "@/server/database/migrate";
import { drain, listen } from "@/server/http/listen";
import { exitOnFailure, StartError, stopRequested } from "@/server/lifecycle";
import { buildServer } from "@/server/server";
import { startExpo } from "./expo";
import { readOptions } from "./options";
import { freePort } from "./ports";
import { createDatabaseIfMissing } from "./postgres";
import { withAdvice } from "./postgres-advice";
import { partsWithStandIns } from "./stand-ins";
import { welcome } from "./welcome";

const LOOPBACK = "127.0.0.1";

/** A signal sent to npm alone ends the shell between us, and would leave the ports held. */
function stopWithParent(): void {
  const parent = process.ppid;
  setInterval(() => process.ppid !== parent && process.kill(process.pid), SECOND).unref();
}

async function main() {
  stopWithParent();
  const { appPort, lanAddress } = readOptions();
  const host = lanAddress ? "0.0.0.0" : LOOPBACK;
  await freePort(appPort, host).catch(() => {
    throw new StartError(
      `Port ${appPort} is taken. Stop what is using it, or run: npm run dev -- --app-port ${appPort + 1}`
    );
  });

  const { settings, parts, apiUrl, standsIn } = await partsWithStandIns(lanAddress ?? LOOPBACK);
  await createDatabaseIfMissing(settings.DATABASE_URL).catch((error: Error) => {
    throw withAdvice(error, settings.DATABASE_URL);
  });
  await migrate(parts.database);

  const appUrl = `http://localhost:${appPort}`;
  const phoneUrl = lanAddress && `exp://${lanAddress}:${appPort}`;
  // Expo Go puts "/--" before the app's own paths.
  const appUrls = [
    appUrl,
    `http://${LOOPBACK}:${appPort}`,
    ...(phoneUrl ? [`${phoneUrl}/--`] : []),
  ];
  const server = await buildServer({ ...parts, appUrls });
  await listen(server, host, settings.PORT);

  console.log("Bundling the app, which takes a minute or two the first time…");
  const expo = startExpo({ port: appPort, apiUrl, lanAddress });
  const exitCode = Promise.race([stopRequested().then(() => 0), expo.ended.then(() => 1)]);
  if ((await Promise.race([exitCode, expo.ready])) === undefined) {
    console.log(welcome({ appUrl, apiUrl, phoneUrl, standsIn }));
  }

  process.exitCode = await exitCode;
  await Promise.all([expo.stop(), drain(server, SECOND)]);
  process.exit();
}

main().catch(exitOnFailure);
