import type { RateLimitOptions, RateLimitPluginOptions } from "@fastify/rate-limit";
import { MINUTE, SECOND } from "@/domain/clock";
import { ApiError } from "./api-error";

// These only stop floods, so each server counts for itself, in memory. The limits that guard an
// account or a bill (codes, tries, scans, terms) are counted in PostgreSQL.

/** By IP address, which a whole school may share. */
export const MAILS_PER_NETWORK = { max: 500, timeWindow: 15 * MINUTE } satisfies RateLimitOptions;
export const SIGN_INS_PER_NETWORK: RateLimitOptions = { max: 1_500, timeWindow: 15 * MINUTE };

/** Room to look up a full notebook of 50,000 imported words, however fast the connection. */
export const CALLS_PER_ACCOUNT: RateLimitOptions = {
  max: 60_000,
  timeWindow: MINUTE,
  keyGenerator: (request) => request.user.id,
};

export const RATE_LIMIT_DEFAULTS: RateLimitPluginOptions = {
  global: false,
  errorResponseBuilder(request, { ttl }) {
    // On /ocr, 429 tells the app that the day's scans are used up.
    const status = request.routeOptions.url === "/ocr" ? 503 : 429;
    const wait = Math.ceil(ttl / SECOND);
    return new ApiError(status, "rate_limited", "Too many requests. Try again later.", wait);
  },
};
