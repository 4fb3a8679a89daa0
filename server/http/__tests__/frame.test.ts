import type { SignedIn } from "@/domain/account";
import { apiCaller, outcomeOf } from "@/test/helpers/api-caller";
import { newEmail, startTestServer, type TestServer } from "@/test/helpers/server";
import { MAILS_PER_NETWORK } from "../rate-limits";

const APP_URL = "https://app.example.com";
const logLines: string[] = [];
const log = { level: "info", stream: { write: (line: string) => void logLines.push(line) } };
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({ appUrls: [APP_URL], log });
});
afterAll(() => server.close());

function post(body: string, type = "application/json"): RequestInit {
  return { method: "POST", body, headers: { "content-type": type } };
}

test.each([
  ["404 not_found", "/nothing", {}],
  ["404 not_found", "/auth/code", {}],
  ["400 invalid_request", "/%E0%A4%A", {}],
  ["400 invalid_request", "/auth/code", post("[]")],
  ["400 malformed_json", "/auth/code", post('{"email":')],
  ["400 malformed_json", "/auth/code", post("")],
  ["413 body_too_large", "/auth/code", post(JSON.stringify("x".repeat(1_100_000)))],
  ["415 unsupported_media_type", "/auth/code", post("a=1", "application/x-www-form-urlencoded")],
])("%s at %s has the one error shape", async (outcome, path, request) => {
  const response = await fetch(server.url + path, request);
  const body: unknown = await response.json();

  expect(body).toEqual({ error: { code: expect.any(String), message: expect.any(String) } });
  expect(outcomeOf({ status: response.status, body })).toBe(outcome);
});

test("only the app's origins pass CORS, with a preflight that lasts a day", async () => {
  async function preflight(origin: string) {
    const headers = { origin, "access-control-request-method": "DELETE" };
    return (await fetch(`${server.url}/account`, { method: "OPTIONS", headers })).headers;
  }
  const allowed = await preflight(APP_URL);
  const refusal = await fetch(`${server.url}/account`, { headers: { origin: APP_URL } });

  expect(allowed.get("access-control-allow-methods")).toMatch(/PATCH, DELETE/);
  expect(allowed.get("access-control-max-age")).toBe("86400");
  expect(refusal.headers.get("access-control-allow-origin")).toBe(APP_URL);
  expect((await preflight("https://other.example")).has("access-control-allow-origin")).toBe(false);
});

test("the log holds no address, code, token or word", async () => {
  const email = newEmail();
  await server.post("/auth/code", { email });
  const code = server.mailbox.codeFor(email) ?? "";
  const { token } = (await server.post<SignedIn>("/auth/verify", { email, code })).body;
  await apiCaller(server.url, token).get("/dictionary?term=reluctant&lang=en");
  await server.get("/reluctant");
  const failing = await startTestServer({
    log,
    mailer: { send: (mail) => Promise.reject(new Error(`Refused:\n    at ${mail.to}`)) },
  });
  await failing.post("/auth/code", { email });
  await failing.close();

  // Without the numbers, any of which could hold the code's digits by chance.
  const text = logLines.join("").replace(/":[\d.]+/g, "");
  expect(text).toContain('"route":"/auth/verify"');
  expect(text).toContain("mail_not_sent");
  expect([email, code, token, "reluctant"].filter((secret) => text.includes(secret))).toEqual([]);
});

test.each([
  ["is ignored", undefined, 429],
  ["counts behind a trusted proxy", ["127.0.0.1"], 400],
])("a flood is stopped, and X-Forwarded-For %s", async (_name, trustedProxies, otherStatus) => {
  const limited = await startTestServer({ trustedProxies });
  async function askFrom(address: string) {
    const headers = { "x-forwarded-for": address };
    const response = await fetch(`${limited.url}/auth/code`, { method: "POST", headers });
    return { status: response.status, headers: response.headers, body: await response.json() };
  }
  const statuses = new Set<number>();
  for (let count = 0; count < MAILS_PER_NETWORK.max; count++) {
    statuses.add((await askFrom("192.0.2.1")).status);
  }
  const refused = await askFrom("192.0.2.1");
  const other = await askFrom("192.0.2.2");
  const signedIn = await (await limited.signIn()).get("/account");
  await limited.close();

  expect([...statuses]).toEqual([400]);
  expect(outcomeOf(refused)).toBe("429 rate_limited");
  expect(Number(refused.headers.get("retry-after"))).toBeGreaterThan(0);
  expect([other.status, signedIn.status]).toEqual([otherStatus, 200]);
});
