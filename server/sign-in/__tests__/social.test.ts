import { startLocalProviders, type LocalProviders } from "@/dev/open-id/providers";
import { holdPort } from "@/dev/ports";
import type { EmailConfirmation, SignedIn } from "@/domain/account";
import { MINUTE } from "@/domain/clock";
import { outcomeOf } from "@/test/helpers/api-caller";
import { createFakeClock } from "@/test/helpers/clock";
import { startAddress, visitProvider, type ProviderAnswer } from "@/test/helpers/open-id-visit";
import { newEmail, startTestServer, type TestServer } from "@/test/helpers/server";

const clock = createFakeClock();
let openId: LocalProviders;
let server: TestServer;
/** Behind the same public address. It gets every callback of the visits that `server` began. */
let twin: TestServer;

beforeAll(async () => {
  const heldPort = await holdPort();
  const publicUrl = `http://127.0.0.1:${heldPort.port}`;
  openId = await startLocalProviders(publicUrl);
  const parts = { clock, publicUrl, signInProviders: openId.providers };
  server = await startTestServer({ ...parts, heldPort });
  twin = await startTestServer({ ...parts, databaseUrl: server.databaseUrl });
});
afterAll(async () => {
  await twin.close();
  await Promise.all([server.close(), openId.close()]);
});

async function returnAddress(answer: ProviderAnswer): Promise<string> {
  return (await answer.deliver(twin.url)).headers.get("location") ?? "";
}

async function getTicket(provider: string, email: string) {
  const answer = await visitProvider(server.url, provider, { email });
  const ticket = new URL(await returnAddress(answer)).searchParams.get("ticket");
  return { ticket, verifier: answer.verifier };
}

async function signInWith(provider: string, email: string, settings?: object) {
  const request = { ...(await getTicket(provider, email)), settings };
  return server.post<SignedIn & EmailConfirmation>("/auth/social", request);
}

async function confirm(email: string, link?: string) {
  await server.post("/auth/code", { email });
  return server.post<SignedIn>("/auth/verify", {
    email,
    code: server.mailbox.codeFor(email),
    link,
  });
}

test("the server lists the providers that it has", async () => {
  expect((await server.get("/auth/providers")).body).toEqual({ providers: ["google", "apple"] });
});

test.each([
  ["google", "GET"],
  ["apple", "POST"],
])("%s answers by %s, and the app gets a ticket", async (provider, method) => {
  const answer = await visitProvider(server.url, provider, { email: newEmail() });
  expect(answer.method).toBe(method);
  expect(await returnAddress(answer)).toMatch(/^gleanleaf:\/\/sign-in\?ticket=[\w-]{43}$/);
  expect((await answer.deliver(server.url)).status).toBe(400);
});

test("a new identity gets an account with the device's settings", async () => {
  const { body } = await signInWith("google", "New@gmail.com", { nativeLang: "ja" });
  expect(body.user).toMatchObject({ email: "new@gmail.com", nativeLang: "ja" });
});

test.each([
  ["google", "one@gmail.com"],
  ["google", "one@gleanleaf.test"],
  ["apple", "one@icloud.com"],
  ["apple", "one@privaterelay.appleid.com"],
])("%s hosts %s, so it joins that account at once", async (provider, email) => {
  const { user } = await server.signIn({ email });
  expect((await signInWith(provider, email)).body.user).toEqual(user);
});

test.each([
  ["google", "two@example.com", {}],
  ["google", "two@icloud.com", {}],
  ["apple", "two@gmail.com", {}],
  ["google", "three@gmail.com", { email_verified: false }],
  ["apple", "three@icloud.com", { email_verified: "false" }],
])("%s cannot vouch for %s %j, so a code confirms it once", async (provider, email, claims) => {
  openId.claims.set(email, claims);
  const { user } = await server.signIn({ email });

  const first = await signInWith(provider, email);
  expect(first.status).toBe(202);
  expect(first.body).toEqual({ confirmEmail: email, link: expect.any(String) });
  expect((await confirm(email, first.body.link)).body.user).toEqual(user);
  expect((await signInWith(provider, email)).body.user).toEqual(user);
});

test("a waiting identity joins only with its own link and its own address", async () => {
  const email = newEmail();
  const { link } = (await signInWith("google", email)).body;
  await confirm(email);
  await confirm(newEmail(), link);
  expect((await signInWith("google", email)).status).toBe(202);
});

test.each([{ email: "renamed@gmail.com" }, { email: undefined }])(
  "an identity keeps its account when the provider later says %j",
  async (claims) => {
    const login = newEmail().replace("example.com", "gmail.com");
    const { user } = (await signInWith("google", login)).body;
    openId.claims.set(login, claims);
    expect((await signInWith("google", login)).body.user).toEqual({ ...user, email: login });
  }
);

test("a ticket needs its verifier, works once and lasts a minute", async () => {
  const redeem = async (request: object) => outcomeOf(await server.post("/auth/social", request));
  const request = await getTicket("google", "four@gmail.com");
  expect(await redeem({ ...request, verifier: "another" })).toBe("400 ticket_invalid");
  const outcomes = await Promise.all([redeem(request), redeem(request)]);
  expect(outcomes.sort()).toEqual(["200", "400 ticket_invalid"]);

  const late = await getTicket("google", "four@gmail.com");
  clock.advance(MINUTE);
  expect(await redeem(late)).toBe("400 ticket_invalid");
});

describe("the browser goes back to the app with an error", () => {
  test("when the learner cancels", async () => {
    const answer = await visitProvider(server.url, "apple", { cancel: "" });
    expect(await returnAddress(answer)).toBe("gleanleaf://sign-in?error=cancelled");
  });

  test("when a new identity has no address", async () => {
    openId.claims.set("pupil", { email: undefined });
    const answer = await visitProvider(server.url, "apple", { email: "pupil" });
    expect(await returnAddress(answer)).toBe("gleanleaf://sign-in?error=email_missing");
  });

  test.each(["google", "apple"])("when %s's code is of another visit", async (provider) => {
    const answer = await visitProvider(server.url, provider, { email: newEmail() });
    const other = await visitProvider(server.url, provider, { email: newEmail() });
    answer.fields.set("code", other.fields.get("code") ?? "");
    expect(await returnAddress(answer)).toBe("gleanleaf://sign-in?error=provider_failed");
  });

  test("when the visit took ten minutes", async () => {
    const answer = await visitProvider(server.url, "google", { email: newEmail() });
    clock.advance(10 * MINUTE);
    expect(await returnAddress(answer)).toBe("gleanleaf://sign-in?error=provider_failed");
  });

  test("when the provider is down", async () => {
    const closed = await startLocalProviders(server.url);
    const stranded = await startTestServer({ signInProviders: closed.providers });
    await closed.close();
    const response = await fetch(startAddress(stranded.url, "google", "v"), { redirect: "manual" });
    await stranded.close();
    expect(response.headers.get("location")).toBe("gleanleaf://sign-in?error=provider_failed");
  });
});

test("only the app's own addresses can be returned to", async () => {
  const start = async (returnTo: string) =>
    (await fetch(startAddress(server.url, "google", "v", returnTo), { redirect: "manual" })).status;

  expect(await start(`${server.url}/sign-in`)).toBe(302);
  expect(await start(`${server.url}/sign-in/../other`)).toBe(400);
  expect(await start(`${server.url}@elsewhere.example/sign-in`)).toBe(400);
  expect(await start("other://sign-in")).toBe(400);
});
