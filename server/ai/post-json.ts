import { AiFailure } from "./model";

/** Both providers report an error in this shape. */
interface ErrorReply {
  error?: { code?: string | number | null } | null;
}

/**
 * One attempt and no retry: the next model takes over at once, and the app has its own back-off.
 * `Reply` is only what the provider documents, so the caller treats every part of it as optional.
 */
export async function postJson<Reply>(
  url: string,
  headers: Record<string, string>,
  body: unknown,
  signal: AbortSignal
): Promise<Reply> {
  const response = await fetch(url, {
    method: "POST",
    headers: { ...headers, "content-type": "application/json" },
    body: JSON.stringify(body),
    // A redirect would carry the key to another address.
    redirect: "error",
    signal,
  }).catch(() => {
    throw new AiFailure("unreachable");
  });
  const reply = (await response.json().catch(() => null)) as (Reply & ErrorReply) | null;
  if (!response.ok || !reply || reply.error) {
    throw new AiFailure(`HTTP ${response.status}`, reply?.error?.code);
  }
  return reply;
}
