import type { FastifyInstance } from "fastify";
import type { Clock } from "@/domain/clock";

/** Runs `work` once the server is ready, and again `interval` after each run, until it closes. */
export function repeatWhileOpen(
  server: FastifyInstance,
  clock: Clock,
  interval: number,
  work: () => Promise<unknown>
): void {
  let running = Promise.resolve();
  let cancelNext = () => {};

  function run() {
    running = work()
      .catch((error: unknown) => server.log.error({ err: error }, "housekeeping_failed"))
      .then(() => {
        cancelNext = clock.after(interval, run);
      });
  }

  server.addHook("onReady", async () => run());
  server.addHook("onClose", async () => {
    await running;
    cancelNext();
  });
}
