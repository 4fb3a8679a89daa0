import type { TFunction } from "i18next";

import { MINUTE } from "@/domain/clock";
import { RequestError } from "@/services/api";

/** What gets the learner past each refusal: other text, a new code, or the same again. */
const CURES = {
  email_refused: "retype",
  wrong_code: "retype",
  code_expired: "newCode",
  too_many_tries: "newCode",
  too_many_codes: "retry",
  rate_limited: "retry",
  mail_unavailable: "retry",
  ticket_invalid: "retry",
  provider_failed: "retry",
  email_missing: "retry",
  unreachable: "retry",
  timeout: "retry",
} as const;

export interface Problem {
  message: string;
  cure: (typeof CURES)[keyof typeof CURES];
}

function isKnown(code: string): code is keyof typeof CURES {
  return Object.hasOwn(CURES, code);
}

export function problemOf(t: TFunction, error: unknown): Problem | null {
  if (error === null) {
    return null;
  }
  if (!(error instanceof RequestError)) {
    return { message: t("signIn.errors.device"), cure: "retry" };
  }
  if (!isKnown(error.code)) {
    return { message: t("signIn.errors.server"), cure: "retry" };
  }
  const minutes = Math.ceil((error.retryAfter ?? MINUTE) / MINUTE);
  return { message: t(`signIn.errors.${error.code}`, { count: minutes }), cure: CURES[error.code] };
}
