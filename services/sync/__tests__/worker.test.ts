import { setTimeout as sleep } from "node:timers/promises";

import { changeSettings, readUser } from "@/database/account";
import type { Topic } from "@/database/sql";
import { SECOND } from "@/domain/clock";
import { RequestError } from "@/services/api";
import { sampleAccount, uploadAccount } from "@/test/bench/sample-account";
import { createDevice, during, soundNetwork, type TestDevice } from "@/test/helpers/device";
import { startTestServer, type TestServer } from "@/test/helpers/server";
import { twoDevices } from "@/test/helpers/two-devices";

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Moves the clock to the worker's next timer and lets the attempt end. Returns the wait in seconds. */
async function runNextTimer({ clock, statuses }: TestDevice): Promise<number> {
  const delay = clock.untilNextTimer() ?? NaN;
  statuses.length = 0;
  clock.advance(delay);
  while (statuses.every(({ state }) => state === "syncing")) {
    await sleep(1);
  }
  return delay / SECOND;
}

test("a burst of changes is sent by itself, in one push", async () => {
  const { phone, tablet, note } = await twoDevices(server);
  phone.link.isOnline = true;
  phone.calls.length = 0;
  await note.add("fox");
  await note.add("owl");
  expect(phone.statuses.at(-1)).toMatchObject({ state: "waiting" });

  expect(await runNextTimer(phone)).toBe(1);
  expect(phone.calls).toEqual(["POST /sync/push", "GET /sync/pull", "GET /account"]);
  expect(phone.statuses.map(({ state }) => state)).toEqual(["syncing", "synced"]);
  expect(phone.clock.untilNextTimer()).toBeNull();
  await tablet.sync();
  expect(await tablet.words(note.id)).toHaveLength(4);
});

test("a change made during an attempt gets an attempt of its own", async () => {
  const { phone, note } = await twoDevices(server);
  phone.link.isOnline = true;
  const status = await phone.sync(during("GET /sync/pull", () => note.add("fox")));
  expect(status).toMatchObject({ state: "waiting" });
  await runNextTimer(phone);
  expect(await phone.unsent()).toBe(0);
});

test("offline, it waits without trying", async () => {
  const { phone, note } = await twoDevices(server);
  phone.calls.length = 0;
  await note.add("fox");
  await runNextTimer(phone);
  expect(phone.statuses).toMatchObject([{ state: "waiting", hasPulled: true }]);
  expect(phone.calls).toEqual([]);
  expect(phone.clock.untilNextTimer()).toBeNull();
});

test("failures are retried at growing intervals, until one attempt works", async () => {
  const { phone, note } = await twoDevices(server);
  phone.link.isOnline = true;
  phone.link.network = () => Promise.reject(new RequestError("unreachable"));
  await note.add("fox");
  for (const seconds of [1, 2, 4, 8, 16, 32, 60, 60]) {
    expect(await runNextTimer(phone)).toBe(seconds);
    expect(phone.statuses.at(-1)).toMatchObject({ state: "failed" });
  }
  phone.link.network = soundNetwork;
  await runNextTimer(phone);
  expect(phone.statuses.at(-1)).toMatchObject({ state: "synced" });
  expect(await phone.unsent()).toBe(0);
});

test("an ended session pauses sync and wipes nothing", async () => {
  const { account, phone, note } = await twoDevices(server);
  await account.post("/auth/sign-out");
  await note.add("fox");
  expect(await phone.sync()).toMatchObject({ state: "signedOut" });
  await note.add("owl");
  expect(phone.clock.untilNextTimer()).toBeNull();
  expect(await note.terms()).toEqual(["cat", "dog", "fox", "owl"]);
  expect(await phone.unsent()).toBe(2);
});

test("a stopped worker sends and reports nothing more", async () => {
  const { account, phone, note } = await twoDevices(server);
  await phone.write((transaction) => changeSettings(transaction, { nativeLang: "ko" }));
  const status = await phone.sync(during("GET /sync/pull", async () => phone.app().worker.stop()));
  await note.add("fox");
  expect(status).toMatchObject({ state: "syncing" });
  expect(phone.clock.untilNextTimer()).toBeNull();
  expect((await account.get("/account")).body).toMatchObject({ nativeLang: "en" });
});

test("the echo of a device's own changes reloads no view", async () => {
  const { phone, note } = await twoDevices(server);
  await note.add({ term: "fox", meaning: "zorro", examples: ["A fox ran."], highlighted: true });
  const topics: Topic[] = [];
  phone.app().parts.notebook.subscribe((announced) => topics.push(...announced));
  await phone.sync();
  expect(topics).toEqual([]);
});

test("settings changed on two devices meet, and one changed in flight is kept", async () => {
  const { phone, tablet, meet } = await twoDevices(server);
  await tablet.write((transaction) => changeSettings(transaction, { nativeLang: "ko" }));
  await phone.write((transaction) => changeSettings(transaction, { speechRate: 0.75 }));
  await phone.sync(
    during("PATCH /account", () =>
      phone.write((transaction) => changeSettings(transaction, { speechRate: 1.25 }))
    )
  );
  expect(await phone.unsent()).toBe(1);
  await meet();
  for (const device of [phone, tablet]) {
    expect(await device.read(readUser)).toMatchObject({ nativeLang: "ko", speechRate: 1.25 });
    expect(await device.unsent()).toBe(0);
  }
});

test("a long first pull shows its progress, and resumes where it broke off", async () => {
  const account = await server.signIn();
  await uploadAccount(account, sampleAccount(3_200));
  const device = await createDevice(server.url, account);
  const broken = await device.sync((send) =>
    device.calls.length > 2 ? Promise.reject(new RequestError("timeout")) : send()
  );
  expect(broken).toMatchObject({ state: "failed", hasPulled: false, progress: null });

  await device.restart();
  expect(await device.sync()).toMatchObject({ state: "synced", hasPulled: true });
  expect(device.statuses.flatMap(({ progress }) => progress ?? [])).toEqual([
    { done: 1_000, total: 3_213 },
    { done: 2_000, total: 3_213 },
    { done: 1_000, total: 1_213 },
  ]);
  expect((await device.records()).words).toHaveLength(3_200);
});

test("an empty account counts as pulled, also after a restart offline", async () => {
  const device = await createDevice(server.url, await server.signIn());
  await device.sync();
  await device.restart();
  await device.app().worker.wake();
  expect(device.statuses.at(-1)).toMatchObject({ state: "waiting", hasPulled: true });
});
