import { useEffect, useState } from "react";

/** False until the component has been on screen for `duration` milliseconds. */
export function useHasLasted(duration: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasLasted(true), duration);
    return () => clearTimeout(timer);
  }, [duration]);
  return hasLasted;
}
