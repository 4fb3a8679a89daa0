import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { SMTPServer } from "smtp-server";
import type { SignedIn } from "@/domain/account";
import { HOUR, MINUTE } from "@/domain/clock";
import { smtpMailer } from "@/server/mail/mailer";
import { apiCaller, outcomeOf } from "@/test/helpers/api-caller";
import { createFakeClock } from "@/test/helpers/clock";
import { newEmail, startTestServer, type TestServer } from "@/test/helpers/server";
import { forgetExpired } from "../expiry";

const clock = createFakeClock();
let server: TestServer;
let twin: TestServer;
let email: string;

beforeAll(async () => {
  server = await startTestServer({ clock });
  twin = await startTestServer({ clock, databaseUrl: server.databaseUrl });
});
beforeEach(() => {
  email = newEmail();
});
afterAll(async () => {
  await twin.close();
  await server.close();
});

async function requestCode(): Promise<string> {
  expect((await server.post("/auth/code", { email })).status).toBe(204);
  return server.mailbox.codeFor(email) ?? "";
}

async function tryCode(code: string, at = server): Promise<string> {
  return outcomeOf(await at.post("/auth/verify", { email, code }));
}

function otherCode(code: string, offset = 1): string {
  return String((Number(code) + offset) % 1_000_000).padStart(6, "0");
}

/** Sends `count` requests at once, to the two servers in turn, and counts each outcome. */
async function atOnce(count: number, send: (at: TestServer, index: number) => Promise<string>) {
  const outcomes = await Promise.all(
    Array.from({ length: count }, (_, index) => send(index % 2 ? server : twin, index))
  );
  return Object.fromEntries(
    outcomes.map((outcome) => [outcome, outcomes.filter((other) => other === outcome).length])
  );
}

test("a code from one server signs in at another, and the token works on both", async () => {
  const code = await requestCode();
  const { body } = await twin.post<SignedIn>("/auth/verify", { email, code });

  expect(body.user.email).toBe(email);
  expect((await apiCaller(server.url, body.token).get("/account")).body).toEqual(body.user);
});

test("settings count only when the account is new", async () => {
  async function signIn(nativeLang: string) {
    const request = { email, code: await requestCode(), settings: { nativeLang } };
    return (await server.post<SignedIn>("/auth/verify", request)).body.user;
  }
  const created = await signIn("ko");

  expect(created).toMatchObject({ nativeLang: "ko", studyLang: "en", speechRate: 1 });
  expect(await signIn("es")).toEqual(created);
});

test("capitals, spaces and full-width characters are taken as they were meant", async () => {
  await server.post("/auth/code", { email: ` ${email.toUpperCase().replace("@", "＠")} ` });
  const wideCode = (server.mailbox.codeFor(email) ?? "").replace(/\d/g, (digit) =>
    String.fromCodePoint(0xff10 + Number(digit))
  );
  expect(await tryCode(`${wideCode.slice(0, 3)} ${wideCode.slice(3)}`)).toBe("200");
});

test.each(["", "learner", "a@example.com, b@example.com", "a@example.com\nBcc: b@example.com"])(
  "no mail goes to %j",
  async (address) => {
    const sent = server.mailbox.mails.length;
    const answer = await server.post("/auth/code", { email: address });
    expect(outcomeOf(answer)).toBe("400 invalid_request");
    expect(server.mailbox.mails).toHaveLength(sent);
  }
);

test.each([
  [undefined, "code"],
  ["es", "código"],
  ["zh", "验证码"],
  ["ja", "コード"],
  ["ko", "코드"],
])("the mail for the language %s says %s", async (language, word) => {
  await server.post("/auth/code", { email, language });
  const mail = server.mailbox.mails.at(-1);

  expect(mail?.subject).toMatch(new RegExp(`${word}.*${mail?.code}$`));
  expect(mail?.text).toContain(word);
});

test("neither the code nor the token is stored", async () => {
  const code = await requestCode();
  const codes = await server.database.selectFrom("sign_in_codes").selectAll().execute();
  const { body } = await server.post<SignedIn>("/auth/verify", { email, code });
  const sessions = await server.database.selectFrom("sessions").selectAll().execute();

  expect(codes.flatMap(Object.values)).not.toContain(code);
  expect(JSON.stringify(sessions)).not.toContain(body.token);
});

test("a code works once, even when it is sent five times at once", async () => {
  const code = await requestCode();
  expect(await atOnce(5, (at) => tryCode(code, at))).toEqual({ 200: 1, "400 code_expired": 4 });
});

test("a code works for its own address only", async () => {
  const code = await requestCode();
  email = newEmail();
  expect(await tryCode(code)).toBe("400 code_expired");
});

test("the fifth try can still be right", async () => {
  const code = await requestCode();
  expect(await atOnce(4, () => tryCode(otherCode(code)))).toEqual({ "400 wrong_code": 4 });
  expect(await tryCode(code)).toBe("200");
});

test("forty guesses at once get five tries, after which the right code is dead too", async () => {
  const code = await requestCode();
  const outcomes = await atOnce(40, (at, index) => tryCode(otherCode(code, index + 1), at));

  expect(outcomes).toEqual({ "400 wrong_code": 4, "429 too_many_tries": 36 });
  expect(await tryCode(code)).toBe("429 too_many_tries");
  expect(await tryCode(await requestCode())).toBe("200");
});

test.each([
  [10 * MINUTE - 1, "200"],
  [10 * MINUTE, "400 code_expired"],
])("after %i ms a code gives %s", async (age, outcome) => {
  const code = await requestCode();
  clock.advance(age);
  expect(await tryCode(code)).toBe(outcome);
});

test("a new code replaces the one before", async () => {
  const first = await requestCode();
  expect(await tryCode(await requestCode())).toBe("200");
  expect(await tryCode(first)).toBe("400 code_expired");
});

test("an address gets ten codes an hour, however many servers it asks", async () => {
  const ask = async (at: TestServer) => outcomeOf(await at.post("/auth/code", { email }));
  expect(await atOnce(24, ask)).toEqual({ 204: 10, "429 too_many_codes": 14 });

  clock.advance(HOUR - MINUTE);
  expect((await server.post("/auth/code", { email })).headers.get("retry-after")).toBe("60");
  clock.advance(MINUTE);
  expect(await ask(server)).toBe("204");
});

test("while SMTP is away, requests cost nothing and the last code still works", async () => {
  const code = await requestCode();
  await server.mailbox.close();
  for (let attempt = 0; attempt < 11; attempt++) {
    expect(outcomeOf(await server.post("/auth/code", { email }))).toBe("503 mail_unavailable");
  }
  await server.mailbox.reopen();

  expect(await tryCode(code)).toBe("200");
  expect(await tryCode(await requestCode())).toBe("200");
});

test("an address that the SMTP server does not know is reported as such", async () => {
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, done) => done(new Error("No such user")),
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  const url = `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`;
  const strict = await startTestServer({ mailer: smtpMailer(url, "hello@example.com") });

  const answer = await strict.post("/auth/code", { email });
  await strict.close();
  await new Promise<void>((resolve) => smtp.close(resolve));
  expect(outcomeOf(answer)).toBe("400 email_refused");
});

test("an address that never signed in is forgotten, and live sessions are not", async () => {
  const learner = await server.signIn();
  await requestCode();
  await forgetExpired(server.database, clock.now() + 2 * HOUR);

  expect(await server.database.selectFrom("sign_in_codes").selectAll().execute()).toEqual([]);
  expect((await learner.get("/account")).status).toBe(200);
});
