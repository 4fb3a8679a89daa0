import { fork } from "node:child_process";
import { once } from "node:events";
import type { PageRequest, PageText } from "./messages";

export interface ReaderProcess {
  /** Takes one page at a time. Rejects when the process dies or `timeout` milliseconds pass. */
  read(request: PageRequest, timeout: number): Promise<PageText>;
  isAlive(): boolean;
  stop(): Promise<void>;
}

/**
 * A process and not a thread, because a thread cannot be stopped safely inside native code, and a
 * crash there would take the server with it.
 */
export function startReaderProcess(): ReaderProcess {
  const child = fork(require.resolve("./worker/main"), {
    execArgv: ["--require", require.resolve("tsx/cjs")],
    serialization: "advanced",
    stdio: ["ignore", "ignore", "inherit", "ipc"],
  });
  const life = new AbortController();
  child.on("exit", () => life.abort()).on("error", () => life.abort());

  return {
    async read(request, timeout) {
      const timer = setTimeout(() => child.kill("SIGKILL"), timeout);
      try {
        child.send(request);
        const [page] = await once(child, "message", { signal: life.signal });
        return page as PageText;
      } finally {
        clearTimeout(timer);
      }
    },
    isAlive: () => !life.signal.aborted && !child.killed,
    async stop() {
      if (child.kill("SIGKILL")) {
        await new Promise((resolve) => child.once("exit", resolve));
      }
    },
  };
}
