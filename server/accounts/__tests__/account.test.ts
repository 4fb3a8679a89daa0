import { DAY } from "@/domain/clock";
import type { User } from "@/domain/records";
import { apiCaller } from "@/test/helpers/api-caller";
import { createFakeClock } from "@/test/helpers/clock";
import { startTestServer, type TestServer } from "@/test/helpers/server";

const clock = createFakeClock();
let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ clock });
});
afterAll(() => server.close());

test("a call without a live token is refused", async () => {
  for (const caller of [server, apiCaller(server.url, "made-up")]) {
    const answer = await caller.get("/account");
    expect([answer.status, answer.body.error.code]).toEqual([401, "unauthorized"]);
  }
});

test("a change touches only the named settings of the caller's own account", async () => {
  const learner = await server.signIn({ nativeLang: "ko" });
  const other = await server.signIn();
  const changes = { speechRate: 0.7, id: other.user.id, email: "taken@example.com" };

  const expected = { ...learner.user, speechRate: 0.7 };
  expect((await learner.patch<User>("/account", changes)).body).toEqual(expected);
  expect((await learner.patch<User>("/account", {})).body).toEqual(expected);
  expect((await other.get<User>("/account")).body).toEqual(other.user);
});

test.each([{ speechRate: 2 }, { studyLang: "ko" }, { nativeLang: null }, null, undefined])(
  "the settings %j are refused",
  async (settings) => {
    const answer = await (await server.signIn()).patch("/account", settings);
    expect([answer.status, answer.body.error.code]).toEqual([400, "invalid_request"]);
  }
);

test("signing out ends that session and no other", async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn({ email: phone.user.email });

  expect((await phone.post("/auth/sign-out")).status).toBe(204);
  expect((await phone.get("/account")).status).toBe(401);
  expect((await tablet.get("/account")).status).toBe(200);
});

test("a session lasts while it is used, and ends after a year without use", async () => {
  const used = await server.signIn();
  const idle = await server.signIn();
  clock.advance(300 * DAY);
  await used.get("/account");
  clock.advance(65 * DAY);

  expect((await used.get("/account")).status).toBe(200);
  expect((await idle.get("/account")).status).toBe(401);
});

test("requests that arrive together each get their own user", async () => {
  const accounts = await Promise.all(Array.from({ length: 30 }, () => server.signIn()));
  const callers = accounts.flatMap((account) => [apiCaller(server.url, "made-up"), account]);
  const answers = await Promise.all(callers.map((caller) => caller.get<User>("/account")));

  expect(answers.map(({ body }) => body.id)).toEqual(
    accounts.flatMap(({ user }) => [undefined, user.id])
  );
});
