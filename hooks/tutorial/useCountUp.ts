import { useEffect, useState } from "react";

/** Counts from 0 to `limit`, one step each `interval`, for as long as `isRunning`. */
export function useCountUp(limit: number, interval: number, isRunning: boolean): number {
  const [count, setCount] = useState(0);
  useEffect(() => {
    const timer =
      isRunning && count < limit ? setTimeout(() => setCount(count + 1), interval) : undefined;
    return () => clearTimeout(timer);
  }, [count, interval, isRunning, limit]);
  return count;
}
