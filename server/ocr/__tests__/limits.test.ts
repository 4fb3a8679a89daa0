import sharp from "sharp";
import { DAY } from "@/domain/clock";
import { LIMITS } from "@/domain/limits";
import type { ScanResult } from "@/domain/scan";
import { AiFailure } from "@/server/ai/model";
import { ApiError } from "@/server/http/api-error";
import { apiCaller, type ApiCaller } from "@/test/helpers/api-caller";
import { createFakeClock } from "@/test/helpers/clock";
import { formOf, samplePage, scan } from "@/test/helpers/scans";
import { startTestServer, type TestAccount, type TestServer } from "@/test/helpers/server";

const printed: ScanResult = { lang: "en", tokens: [], reader: "print", hardToRead: false };
const readerFailure = new ApiError(503, "reader_failed", "The page could not be read.");
const clock = createFakeClock();
const printReader = { read: jest.fn<Promise<ScanResult>, []>(), close: async () => {} };
const readPage = jest.fn(() => Promise.reject(new AiFailure("refusal")));
const parts = { clock, printReader, models: [{ name: "refusing", enrich: readPage, readPage }] };

function square(background: string) {
  return sharp({ create: { width: 64, height: 64, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

let image: Buffer;
let server: TestServer;
let learner: TestAccount;

beforeAll(async () => {
  image = await square("white");
  server = await startTestServer(parts);
});
beforeEach(async () => {
  printReader.read.mockReset().mockResolvedValue(printed);
  readPage.mockClear();
  learner = await server.signIn();
});
afterAll(() => server.close());

async function scansAccepted(count: number, caller: ApiCaller = learner, fields = {}) {
  const together = Array.from({ length: count }, () => scan(caller, image, fields));
  return (await Promise.all(together)).filter((answer) => answer.status === 200).length;
}

describe("the daily limit", () => {
  test("60 scans at once, over two servers, get exactly 30", async () => {
    const second = await startTestServer({ ...parts, databaseUrl: server.databaseUrl });
    const [here, there] = await Promise.all([
      scansAccepted(30),
      scansAccepted(30, apiCaller(second.url, learner.token)),
    ]).finally(second.close);
    expect(here + there).toBe(30);
    expect(printReader.read).toHaveBeenCalledTimes(30);

    const refused = await scan(learner, image);
    expect([refused.status, refused.body.error.code]).toEqual([429, "scan_limit"]);
    expect(await scansAccepted(1, await server.signIn())).toBe(1);

    clock.advance(Number(refused.headers.get("retry-after")) * 1000);
    expect(clock.now() % DAY).toBe(0);
    expect(await scansAccepted(31)).toBe(30);
  });

  test("failed scans and bad files cost nothing", async () => {
    printReader.read.mockRejectedValueOnce(readerFailure);
    expect((await scan(learner, image, { scanId: "failed" })).status).toBe(503);
    expect((await scan(learner, Buffer.from("no image"))).status).toBe(415);
    expect(await scansAccepted(30)).toBe(30);
    expect((await scan(learner, image, { scanId: "failed" })).status).toBe(429);
  });

  test("a retry is free, also past the limit and the next day, but not with another image", async () => {
    const retry = { scanId: "lost-reply" };
    expect(await scansAccepted(5, learner, retry)).toBe(5);
    expect(await scansAccepted(30)).toBe(29);
    expect((await scan(learner, image, retry)).status).toBe(200);
    expect((await scan(learner, await square("black"), retry)).status).toBe(429);

    clock.advance(DAY);
    expect((await scan(learner, image, retry)).status).toBe(200);
    expect(await scansAccepted(31)).toBe(30);
  });

  test("a retry that fails does not give back a scan that was read", async () => {
    await scan(learner, image, { scanId: "read" });
    printReader.read.mockRejectedValueOnce(readerFailure);
    await scan(learner, image, { scanId: "read" });
    expect(await scansAccepted(30)).toBe(29);
  });

  test("free retries and failures cannot buy unlimited AI calls", async () => {
    await scansAccepted(10, learner, { scanId: "again" });
    expect(readPage).toHaveBeenCalledTimes(3);

    printReader.read.mockRejectedValue(readerFailure);
    await scansAccepted(20);
    for (let attempt = 0; attempt < 80; attempt++) {
      await scan(learner, image);
    }
    expect(readPage).toHaveBeenCalledTimes(90);
  });
});

describe("the upload", () => {
  test("may send the image before its fields", async () => {
    const answer = await learner.post("/ocr", formOf({ image, scanId: "first", lang: "es" }));
    expect(answer.status).toBe(200);
    expect(printReader.read).toHaveBeenCalledWith(expect.any(Buffer), "es");
  });

  test.each([
    [LIMITS.imageBytes, 200, undefined],
    [LIMITS.imageBytes + 1, 413, "image_too_large"],
    [LIMITS.imageBytes * 2, 413, "image_too_large"],
  ])("of %i bytes gets %i", async (bytes, status, code) => {
    const answer = await scan(learner, Buffer.concat([image], bytes));
    expect([answer.status, answer.body.error?.code]).toEqual([status, code]);
  });

  test.each([
    ["text", Buffer.from("A shopping list"), "not_an_image"],
    ["an empty file", Buffer.alloc(0), "not_an_image"],
    ["half a photo", samplePage("en").subarray(0, 9_000), "image_damaged"],
  ])("of %s is refused before anything reads it", async (_, bytes, code) => {
    expect((await scan(learner, bytes)).body.error.code).toBe(code);
    expect(readPage).not.toHaveBeenCalled();
  });

  test("needs a session, a form, and all three of its parts", async () => {
    const answers = await Promise.all([
      scan(server, image),
      learner.post("/ocr", { lang: "en", scanId: "json", image: "aGk=" }),
      learner.post("/ocr"),
      learner.post("/ocr", formOf({ lang: "en", image })),
      learner.post("/ocr", formOf({ lang: "en", scanId: "text", image: "not a file" })),
      scan(learner, image, { lang: "fr" }),
    ]);
    expect(answers.map((answer) => answer.status)).toEqual([401, 415, 400, 400, 400, 400]);
  });

  test.each(["multipart/form-data; boundary=edge", "multipart/form-data"])(
    "that breaks off is the caller's mistake (%s)",
    async (contentType) => {
      const response = await fetch(`${server.url}/ocr`, {
        method: "POST",
        headers: { authorization: `Bearer ${learner.token}`, "content-type": contentType },
        body: '--edge\r\nContent-Disposition: form-data; name="image"; filename="a"\r\n\r\nhalf',
      });
      expect(response.status).toBe(400);
    }
  );
});
