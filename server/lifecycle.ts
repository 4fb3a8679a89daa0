/** A reason for not starting that its message fully explains, so it is shown without a stack. */
export class StartError extends Error {}

export function exitOnFailure(error: unknown): never {
  console.error(error instanceof StartError ? error.message : error);
  process.exit(1);
}

/** Resolves when the process is told to stop. Repeats are ignored: under npm, Ctrl-C comes twice. */
export function stopRequested(): Promise<unknown> {
  return new Promise((resolve) => {
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) {
      process.on(signal, resolve);
    }
  });
}
