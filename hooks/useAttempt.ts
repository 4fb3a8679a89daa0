import { useState } from "react";

import { useTask } from "./useTask";

/** A task whose failure stays on screen until the next try. */
export function useAttempt<Inputs extends unknown[]>(
  work: (...inputs: Inputs) => Promise<unknown>
) {
  const [error, setError] = useState<unknown>(null);
  const [run, isBusy] = useTask((...inputs: Inputs) => {
    setError(null);
    return work(...inputs).catch(setError);
  });
  return { run, isBusy, error, clear: () => setError(null) };
}
