import { useEffect, useEffectEvent } from "react";

const STEPS: Partial<Record<string, -1 | 1>> = { ArrowLeft: -1, ArrowRight: 1 };

/** Hears Left and Right, unless they are part of a browser shortcut. */
export function useArrowKeys(onStep: (step: -1 | 1) => void) {
  const onKey = useEffectEvent(({ key, altKey, ctrlKey, metaKey, shiftKey }: KeyboardEvent) => {
    const step = STEPS[key];
    if (step && !(altKey || ctrlKey || metaKey || shiftKey)) {
      onStep(step);
    }
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent) => onKey(event);
    document.addEventListener("keydown", listener);
    return () => document.removeEventListener("keydown", listener);
  }, []);
}
