import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { text } from "node:stream/consumers";
import { setTimeout } from "node:timers/promises";
import { pathToFileURL } from "node:url";
import { freePort } from "@/dev/ports";

export interface Program {
  url: string;
  ended: Promise<{ exitCode: number | null; errorOutput: string }>;
  stop: () => Program["ended"];
}

/** Runs an entry point with these settings and no others: it starts in a folder with no .env. */
export async function runProgram(
  [entry = "", ...flags]: string[],
  settings: Record<string, string>
): Promise<Program> {
  const folder = await mkdtemp(path.join(tmpdir(), "gleanleaf-"));
  const port = await freePort();
  const loader = pathToFileURL(require.resolve("tsx")).href;
  const inherited = Object.entries(process.env).filter(([name]) =>
    /^(PG|PATH$|HOME$|USER$)/.test(name)
  );
  const child = spawn(process.execPath, ["--import", loader, path.resolve(entry), ...flags], {
    cwd: folder,
    stdio: ["ignore", "ignore", "pipe"],
    env: {
      ...Object.fromEntries(inherited),
      NODE_ENV: "production",
      TSX_TSCONFIG_PATH: path.resolve("tsconfig.json"),
      PORT: String(port),
      ...settings,
    },
  });

  async function waitForEnd() {
    const [errorOutput] = await Promise.all([text(child.stderr), once(child, "exit")]);
    await rm(folder, { recursive: true });
    return { exitCode: child.exitCode, errorOutput };
  }
  const ended = waitForEnd();
  return {
    url: `http://127.0.0.1:${port}`,
    ended,
    stop() {
      child.kill();
      return ended;
    },
  };
}

export function isAnswering(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false
  );
}

/** What `npm start` runs, in a process of its own, once it answers. */
export async function startProductionServer(databaseUrl: string, smtpUrl: string) {
  const program = await runProgram(["server/main.ts"], {
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: "hello@example.com",
  });
  while (!(await isAnswering(program.url))) {
    const end = await Promise.race([program.ended, setTimeout(100)]);
    if (end) {
      throw new Error(`The server did not start: ${end.errorOutput}`);
    }
  }
  return program;
}
