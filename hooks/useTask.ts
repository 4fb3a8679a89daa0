import { useRef, useState } from "react";

/** Wraps async work so that a second tap while it runs does nothing. Returns it and "is busy". */
export function useTask<Inputs extends unknown[]>(work: (...inputs: Inputs) => Promise<unknown>) {
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function run(...inputs: Inputs): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setIsBusy(true);
    await work(...inputs).finally(() => {
      isRunning.current = false;
      setIsBusy(false);
    });
  }

  return [run, isBusy] as const;
}
