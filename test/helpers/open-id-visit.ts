import { createHash, randomUUID } from "node:crypto";

export function startAddress(
  serverUrl: string,
  provider: string,
  verifier: string,
  returnTo = "gleanleaf://sign-in"
): string {
  const challenge = createHash("sha256").update(verifier).digest("hex");
  const query = new URLSearchParams({ challenge, returnTo });
  return `${serverUrl}/auth/social/${provider}/start?${query}`;
}

export interface ProviderAnswer {
  verifier: string;
  /** What the provider sends to our callback. */
  fields: URLSearchParams;
  method: "GET" | "POST";
  /** Takes the answer to a server's callback, without following the redirect back to the app. */
  deliver: (serverUrl: string) => Promise<Response>;
}

/** Does what a browser would, from the start address to the local provider's answer. */
export async function visitProvider(
  serverUrl: string,
  provider: string,
  form: Record<string, string>
): Promise<ProviderAnswer> {
  const cookies = new Map<string, string>();

  async function follow(url: string, body?: URLSearchParams): Promise<[url: URL, page: string]> {
    if (url.startsWith(`${serverUrl}/auth/social/${provider}/callback`)) {
      return [new URL(url), ""];
    }
    const headers = { cookie: [...cookies.values()].join("; ") };
    const method = body ? "POST" : "GET";
    const response = await fetch(url, { method, body, headers, redirect: "manual" });
    for (const [pair = ""] of response.headers.getSetCookie().map((line) => line.split(";"))) {
      cookies.set(pair.slice(0, pair.indexOf("=")), pair);
    }
    const page = await response.text();
    const location = response.headers.get("location");
    return location ? follow(new URL(location, url).href) : [new URL(url), page];
  }

  const verifier = randomUUID();
  const [loginUrl] = await follow(startAddress(serverUrl, provider, verifier));
  const [lastUrl, page] = await follow(loginUrl.href, new URLSearchParams(form));
  const fields = lastUrl.searchParams;
  for (const [, name = "", value = ""] of page.matchAll(/name="(\w+)" value="([^"]*)"/g)) {
    fields.set(name, value);
  }
  const method = page ? "POST" : "GET";

  function deliver(at: string) {
    const callback = `${at}/auth/social/${provider}/callback`;
    return method === "POST"
      ? fetch(callback, { method, body: fields, redirect: "manual" })
      : fetch(`${callback}?${fields}`, { redirect: "manual" });
  }
  return { verifier, fields, method, deliver };
}
