import axios, { isAxiosError, type AxiosRequestConfig } from "axios";

import { SECOND } from "@/domain/clock";

/** One call to the server. It resolves with the answer's body or rejects with a `RequestError`. */
export type Api = <Answer>(request: AxiosRequestConfig) => Promise<Answer>;

export class RequestError extends Error {
  /** The server's error code, or "unreachable" or "timeout" when it gave none. */
  readonly code: string;
  readonly status: number | null;
  /** In milliseconds. */
  readonly retryAfter: number | null;

  constructor(code: string, status: number | null = null, retryAfter: number | null = null) {
    super(`The request failed: ${code}`);
    this.code = code;
    this.status = status;
    this.retryAfter = retryAfter;
  }
}

export function errorCode(error: unknown): string | null {
  return error instanceof RequestError ? error.code : null;
}

/** True when the server could not take the call just now, so that the same call may work later. */
export function isOutage(error: unknown): boolean {
  return (
    error instanceof RequestError &&
    (error.code === "unreachable" || [null, 401, 429, 503].includes(error.status))
  );
}

function toRequestError(error: unknown): unknown {
  if (!isAxiosError<{ error?: { code?: string } } | null>(error)) {
    return error;
  }
  const { response } = error;
  const timedOut = error.code === "ETIMEDOUT" || response?.status === 504;
  return new RequestError(
    response?.data?.error?.code ?? (timedOut ? "timeout" : "unreachable"),
    response?.status,
    Number(response?.headers["retry-after"]) * SECOND || null
  );
}

interface ApiParts {
  baseUrl: string;
  token?: string;
}

export function createApi({ baseUrl, token }: ApiParts): Api {
  const client = axios.create({
    baseURL: baseUrl,
    timeout: 30 * SECOND,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    // A Wi-Fi sign-in page answers 200 with HTML, which must not pass for the server's answer.
    responseType: "json",
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false },
  });
  return async <Answer>(request: AxiosRequestConfig) => {
    const response = await client.request<Answer>(request).catch((error: unknown) => {
      throw toRequestError(error);
    });
    if (response.status !== 204 && !response.data) {
      throw new RequestError("unreachable");
    }
    return response.data;
  };
}
