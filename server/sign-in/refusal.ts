import type { SignInErrorCode } from "@/domain/account";
import { ApiError } from "@/server/http/api-error";

const REFUSALS = {
  wrong_code: [400, "That is not the code we sent."],
  code_expired: [400, "That code has expired. Ask for a new one."],
  too_many_tries: [429, "Too many wrong tries. Ask for a new code."],
  too_many_codes: [429, "Too many codes were sent to this address. Try again later."],
  email_refused: [400, "That address does not take mail."],
  mail_unavailable: [503, "The code could not be sent. Try again."],
  ticket_invalid: [400, "This sign-in has expired. Go back to the app and start again."],
} satisfies Partial<Record<SignInErrorCode, [status: number, message: string]>>;

export function refusal(code: keyof typeof REFUSALS, retryAfterSeconds?: number): ApiError {
  const [status, message] = REFUSALS[code];
  return new ApiError(status, code, message, retryAfterSeconds);
}
