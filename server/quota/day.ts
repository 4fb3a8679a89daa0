import { DAY, SECOND } from "@/domain/clock";
import { ApiError } from "@/server/http/api-error";

/** Quotas start afresh at midnight UTC. Days are numbered from 1970. */
export function dayOf(time: number): number {
  return Math.floor(time / DAY);
}

export function dailyLimitReached(code: string, message: string, now: number): ApiError {
  return new ApiError(429, code, message, Math.ceil((DAY - (now % DAY)) / SECOND));
}
