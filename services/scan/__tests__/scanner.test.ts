import { randomUUID } from "node:crypto";

import { readScans, setScanSelection } from "@/database/scans";
import { DAY, MINUTE, SECOND } from "@/domain/clock";
import { LIMITS } from "@/domain/limits";
import type { ScanResult } from "@/domain/scan";
import { ApiError } from "@/server/http/api-error";
import { createFakeClock } from "@/test/helpers/clock";
import { createDisk, openTestNotebook } from "@/test/helpers/notebook";
import { samplePage, scan } from "@/test/helpers/scans";
import { startTestServer, type TestServer } from "@/test/helpers/server";

import { createApi } from "../../api";
import { uploadSize, type PhotoStore } from "../photo";
import { createScanner } from "../scanner";

const tokens = [{ text: "the" }, { text: "kettle" }];
const page: ScanResult = { lang: "en", tokens, reader: "print", hardToRead: false };
const readerFailure = new ApiError(503, "reader_failed", "The page could not be read.");
const printReader = { read: jest.fn<Promise<ScanResult>, []>(), close: async () => {} };
const clock = createFakeClock();
const target = { noteId: null, lang: "auto" } as const;
const photoUri = `data:image/jpeg;base64,${samplePage("en").toString("base64")}`;

let server: TestServer;
let stopApp = () => {};
beforeAll(async () => {
  server = await startTestServer({ printReader, clock });
});
beforeEach(() => {
  printReader.read.mockReset().mockResolvedValue(page);
});
afterEach(() => stopApp());
afterAll(() => server.close());

async function createDevice() {
  const account = await server.signIn();
  const disk = await createDisk();
  const files = new Map<string, Blob>();
  const network = { isUp: true };
  const photos: PhotoStore = {
    async keep(uri) {
      const id = randomUUID();
      files.set(id, await (await fetch(uri)).blob());
      return id;
    },
    uriOf: async () => null,
    formPartOf: async (id) => files.get(id) ?? null,
    ids: async () => [...files.keys()],
    remove: async (id) => void files.delete(id),
  };

  async function launch() {
    stopApp();
    const notebook = await openTestNotebook({ clock, disk });
    const api = createApi({ baseUrl: server.url, token: account.token });
    const scanner = createScanner({ notebook, api, clock, isOnline: () => network.isUp }, photos);
    const states = async () => (await notebook.read(readScans)).map(({ state }) => state);
    const nextChange = () => new Promise((resolve) => notebook.subscribe(resolve));
    stopApp = scanner.stop;
    return { notebook, scanner, states, nextChange };
  }

  /** An app that was given these images while offline, and has not heard of the reconnect yet. */
  async function launchWith(...uris: string[]) {
    network.isUp = false;
    const app = await launch();
    const ids = await Promise.all(uris.map((uri) => app.scanner.add(uri, target)));
    await app.scanner.wake();
    network.isUp = true;
    return { ...app, id: ids[0] ?? "" };
  }

  return { account, files, launch, launchWith };
}

test("a photo taken offline outlasts a restart and is read once online, as do the choices made", async () => {
  const device = await createDevice();
  const { id, states } = await device.launchWith(photoUri);
  clock.advance(10 * MINUTE);
  expect(await states()).toEqual([{ kind: "unread" }]);

  const second = await device.launch();
  await second.scanner.wake();
  expect(await second.states()).toMatchObject([{ review: { tokens, selected: ["kettle"] } }]);
  await second.notebook.write((transaction) => setScanSelection(transaction, id, ["the"]));

  const third = await device.launch();
  await third.scanner.wake();
  expect(await third.states()).toMatchObject([{ review: { selected: ["the"] } }]);
  expect(printReader.read).toHaveBeenCalledTimes(1);
});

test("a page that fails holds up no other, and is tried again by itself", async () => {
  const { scanner, states, nextChange } = await (
    await createDevice()
  ).launchWith(photoUri, photoUri);
  printReader.read.mockRejectedValueOnce(readerFailure);
  await scanner.wake();
  expect(await states()).toMatchObject([{ kind: "delayed" }, { kind: "ready" }]);

  clock.advance(5 * SECOND);
  await nextChange();
  expect(await states()).toMatchObject([{ kind: "ready" }, { kind: "ready" }]);
});

test("past the daily limit a photo is kept, and read on the next day", async () => {
  const device = await createDevice();
  for (let count = 0; count < LIMITS.scansPerDay; count++) {
    await scan(device.account, samplePage("en"));
  }
  const { scanner, states, nextChange } = await device.launchWith(photoUri);
  await scanner.wake();
  const midnight = Math.ceil(clock.now() / DAY) * DAY;
  expect(await states()).toEqual([{ kind: "overLimit", until: midnight }]);

  clock.advance(midnight - clock.now());
  await nextChange();
  expect(await states()).toMatchObject([{ kind: "ready" }]);
});

test("a file that the server refuses, or that has vanished, says why", async () => {
  const device = await createDevice();
  device.files.delete((await device.launchWith(photoUri)).id);
  const { scanner, states } = await device.launchWith("data:,a shopping list");
  await scanner.wake();
  expect(await states()).toEqual([
    { kind: "refused", problem: "notAnImage" },
    { kind: "refused", problem: "lost" },
  ]);
});

test("a scan discarded while it is being read stays gone, and so does its photo", async () => {
  const device = await createDevice();
  const { id, scanner, states } = await device.launchWith(photoUri);
  printReader.read.mockImplementationOnce(() => scanner.discard(id).then(() => page));
  await scanner.wake();
  expect([await states(), device.files.size]).toEqual([[], 0]);
});

test("a photo left without a scan is removed at the next start", async () => {
  const device = await createDevice();
  const { id } = await device.launchWith(photoUri);
  device.files.set("stray", new Blob());
  await (await device.launch()).scanner.wake();
  expect([...device.files.keys()]).toEqual([id]);
});

test.each([
  [4032, 3024, 2048, 1536],
  [3024, 4032, 1536, 2048],
  [800, 600, 800, 600],
  [1080, 9000, 614, 5120],
])("an image of %i × %i is uploaded at %i × %i", (width, height, ...expected) => {
  expect(Object.values(uploadSize({ width, height }))).toEqual(expected);
});
