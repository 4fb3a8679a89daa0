import { useEffect, useState } from "react";

import { SECOND } from "@/domain/clock";

const PEEK_DURATION = 4 * SECOND;

/** The one hidden cell that is showing for a moment, and the function that shows another. */
export function usePeek() {
  const [peekedId, peek] = useState<string | null>(null);
  useEffect(() => {
    const timer = peekedId === null ? undefined : setTimeout(() => peek(null), PEEK_DURATION);
    return () => clearTimeout(timer);
  }, [peekedId]);
  return [peekedId, peek] as const;
}
