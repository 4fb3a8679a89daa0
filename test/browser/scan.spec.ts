import { copyFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import sharp from "sharp";
import { LIMITS } from "@/domain/limits";
import type { PrintReader } from "@/server/reader/print-reader";
import { expectNoAxeViolations, signIn } from "@/test/helpers/app";
import { expect, test } from "@/test/helpers/browser";
import { goOffline, goOnline } from "@/test/helpers/browser-device";
import {
  button,
  press,
  row,
  signInWithNotes,
  startInNote,
  status,
  typeWords,
} from "@/test/helpers/notebook-screens";
import { samplePage, samplePagePath, scan } from "@/test/helpers/scans";

/** Each test's server has to start its print reader first. */
const WHILE_READING = { timeout: 90_000 };
const FAKE_CAMERA = "--use-fake-device-for-media-stream";

test.describe.configure({ timeout: 240_000 });

const heading = (page: Page, name: string) => page.getByRole("heading", { name, exact: true });
const chip = (page: Page, name: string) => page.getByRole("checkbox", { name, exact: true });

function blankImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: "white" } })
    .jpeg()
    .toBuffer();
}

async function pickFile(page: Page, buffer: Buffer, mimeType = "image/jpeg") {
  const chooser = page.waitForEvent("filechooser");
  await press(page, "Gallery");
  await (await chooser).setFiles({ name: "page", mimeType, buffer });
}

/** The photos that the app holds, read from the browser's storage. */
async function keptPhotos(page: Page): Promise<Buffer[]> {
  const photos = await page.evaluate(async () => {
    const name = (await caches.keys()).find((key) => key.startsWith("scans-"));
    const responses = name ? await (await caches.open(name)).matchAll() : [];
    return Promise.all(
      responses.map(async (photo) => [...new Uint8Array(await photo.arrayBuffer())])
    );
  });
  return photos.map((bytes) => Buffer.from(bytes));
}

test("acceptance check 3: Scan a page: with the camera", async ({
  server,
  openDevice,
}, testInfo) => {
  const video = testInfo.outputPath("page.mjpeg");
  copyFileSync(samplePagePath("en"), video);
  const page = await openDevice({
    args: [FAKE_CAMERA, `--use-file-for-fake-video-capture=${video}`],
    permissions: ["camera"],
  });
  await startInNote(page, server, { title: "Chapter 1" });
  await press(page, /^Scan a page/);
  await expect(button(page, "Take photo")).toBeEnabled();
  await expect(button(page, "English Language")).toBeVisible();
  await expectNoAxeViolations(page);
  const stream = await page.evaluateHandle(
    () => document.querySelector("video")?.srcObject as MediaStream
  );

  await press(page, "Take photo");
  await expect(chip(page, "kettle")).toBeChecked(WHILE_READING);
  await expect(chip(page, "the")).not.toBeChecked();
  await expect(chip(page, "a")).not.toBeChecked();
  expect(await stream.evaluate(({ active }) => active)).toBe(false);
  await expectNoAxeViolations(page);

  server.ai.setMode("stall");
  await button(page, "Add 16 words").dblclick();
  await expect(heading(page, "Chapter 1")).toBeVisible();
  await expect(button(page, /^kettle .*Filling in/)).toBeVisible();
  server.ai.setMode("work");
  await expect(page.getByRole("img", { name: "Filling in" })).toHaveCount(0, { timeout: 30_000 });

  await press(page, /^kettle /);
  for (const text of [
    "boiling water",
    "Put the kettle on",
    "The kettle whistled in the quiet kitchen.",
  ]) {
    await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
  }
  expect(await keptPhotos(page)).toEqual([]);
});

test("acceptance check 3: Scan a page: from the gallery, into a new note", async ({
  page,
  server,
}) => {
  await signIn(page, server);
  await press(page, "Scan a page");
  await expect(button(page, "Auto Language")).toBeVisible();
  await pickFile(page, samplePage("ja"));
  await expect(chip(page, "食べる")).toBeChecked(WHILE_READING);
  await expect(chip(page, "を")).not.toBeChecked();

  await press(page, "Select all");
  await expect(chip(page, "を")).toBeChecked();
  await press(page, "Select none");
  await expect(button(page, "Add 0 words")).toBeDisabled();
  await chip(page, "学校").click();
  await chip(page, "食べる").click();
  await press(page, "Add 2 words");
  await expect(page.getByRole("radio", { name: "Japanese" })).toBeChecked();
  await press(page, "Create");

  await expect(heading(page, "My words")).toBeVisible();
  await expect(button(page, /^学校 がっこう school/)).toBeVisible();
  await expect(button(page, /^食べる たべる to eat/)).toBeVisible();
  await press(page, "Back");
  await expect(button(page, /^My words .* 2 words/)).toBeVisible();
  await expect(heading(page, "Scans")).toBeHidden();
});

test("acceptance check 4: Duplicate", async ({ page, server }) => {
  await signInWithNotes(page, server, [{ title: "Chapter 1", folder: "Verbs" }]);
  await press(page, "Scan");
  await pickFile(page, samplePage("en"));
  await button(page, "Choose a note").click(WHILE_READING);
  await row(page.getByRole("dialog"), "Chapter 1").click();
  await expect(button(page, "Into “Chapter 1”")).toBeVisible();
  await press(page, "Add 16 words");
  await expect(page.getByText("16 words added")).toBeVisible();

  await press(page, "Add words", /^Scan a page/);
  await pickFile(page, samplePage("en"));
  await button(page, "Add 16 words").click(WHILE_READING);
  await expect(page.getByText("16 already in note", { exact: true })).toBeVisible();
  await expect(row(page, "kettle")).toHaveCount(1);
  await press(page, "Back");
  await expect(button(page, /^Verbs .* 16 words/)).toBeVisible();
});

test("acceptance check 8: Offline: a scan waits, also over a restart, and is read on reconnecting", async ({
  page,
  server,
}) => {
  const sideways = await sharp(samplePage("es"))
    .rotate(270)
    .resize({ width: 3024 })
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } })
    .withMetadata({ orientation: 6 })
    .toBuffer();
  await signIn(page, server);
  await goOffline(page);
  await press(page, "Scan a page");
  await pickFile(page, sideways);
  await expect(heading(page, "Will recognise when online")).toBeVisible();
  await expectNoAxeViolations(page);

  await press(page, "Review later");
  await expect(heading(page, "Library")).toBeVisible();
  await page.reload();
  await expect(button(page, /^Will recognise when online/)).toBeVisible();
  const { format, width, height, exif } = await sharp((await keptPhotos(page))[0]).metadata();
  expect({ format, width, height, exif }).toEqual({ format: "jpeg", width: 2048, height: 1536 });
  await expectNoAxeViolations(page);

  await goOnline(page);
  await button(page, /^Ready to review/).click(WHILE_READING);
  await press(page, "Add 12 words", "Create");
  await expect(button(page, /^abuela .*grandmother/)).toBeVisible();
});

test("acceptance check 9: Camera denied", async ({ server, openDevice }) => {
  const page = await openDevice({ args: [FAKE_CAMERA, "--deny-permission-prompts"] });
  await signIn(page, server);
  await press(page, "Scan a page");
  await expect(heading(page, "Camera access is off")).toBeVisible();
  await expect(page.getByText("needs the camera to photograph pages")).toBeVisible();
  await expect(button(page, "Take photo")).toBeHidden();
  await expectNoAxeViolations(page);

  await press(page, "Auto Language");
  await page.getByRole("radio", { name: "Chinese" }).click();
  await pickFile(page, samplePage("zh"));
  await expect(chip(page, "热闹")).toBeChecked(WHILE_READING);

  await page.goto("/scan");
  await expect(heading(page, "Camera access is off")).toBeVisible();
  await page.context().grantPermissions(["camera"]);
  await press(page, "Try again");
  await expect(button(page, "Take photo")).toBeEnabled();
});

test("bad files and a blank page each get a clear message, and leave nothing behind", async ({
  page,
  server,
}) => {
  await signIn(page, server);
  await press(page, "Scan a page");
  await pickFile(page, Buffer.from("A shopping list"), "text/plain");
  await expect(status(page, "isn’t an image")).toBeVisible();
  await pickFile(page, samplePage("en").subarray(0, 30_000));
  await expect(status(page, "is damaged")).toBeVisible();
  await pickFile(page, await blankImage(9_000, 7_000));
  await expect(status(page, "up to 50 megapixels")).toBeVisible();
  await pickFile(page, Buffer.from("A shopping list, named like a photo"));
  await expect(status(page, "can’t be opened")).toBeVisible();

  await pickFile(page, await blankImage(800, 600));
  await expect(heading(page, "No text found")).toBeVisible(WHILE_READING);
  await expectNoAxeViolations(page);
  await press(page, "Retake");
  await expect(heading(page, "Scan a page")).toBeVisible();
  await expect.poll(() => keptPhotos(page)).toEqual([]);
});

test.describe("with a reader that finds 230 doubtful words on any page", () => {
  const tokens = Array.from({ length: 230 }, (_, index) => ({ text: `word${index + 1}` }));
  const printReader: PrintReader = {
    read: async () => ({ lang: "en", tokens, reader: "print", hardToRead: true }),
    close: async () => {},
  };
  test.use({ serverOptions: { printReader } });

  test("Review says so, and keeps the learner's choices until the scan is discarded", async ({
    page,
    server,
  }) => {
    await signIn(page, server);
    await press(page, "Scan a page");
    await pickFile(page, samplePage("en"));
    await expect(status(page, "hard to read")).toBeVisible();
    await expect(status(page, "up to 200 words, so 30 were left out")).toBeVisible();
    await expect(page.getByRole("checkbox")).toHaveCount(200);

    await chip(page, "word200").click();
    await press(page, "Back", /^Ready to review 200 words/);
    await expect(button(page, "Add 199 words")).toBeVisible();

    await press(page, "Discard");
    await page.getByRole("dialog").getByRole("button", { name: "Discard" }).click();
    await expect(heading(page, "Library")).toBeVisible();
    await expect(heading(page, "Scans")).toBeHidden();
    await expect.poll(() => keptPhotos(page)).toEqual([]);
  });

  test("past the daily limit the photo is kept, and words can still be typed", async ({
    page,
    server,
  }) => {
    const account = await server.signIn({ email: await signIn(page, server) });
    for (let count = 0; count < LIMITS.scansPerDay; count++) {
      await scan(account, samplePage("en"));
    }
    await press(page, "Scan a page");
    await pickFile(page, samplePage("en"));
    await expect(heading(page, "Daily scan limit reached")).toBeVisible();

    await press(page, "Review later");
    await expect(button(page, /^Daily scan limit reached/)).toBeVisible();
    await press(page, "Add a word", "Create");
    await typeWords(page, "bread");
    await expect(row(page, "bread")).toBeVisible();
  });
});
