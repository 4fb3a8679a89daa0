import { expectNoAxeViolations } from "@/test/helpers/app";
import { expect, test } from "@/test/helpers/browser";
import { goOffline, goOnline } from "@/test/helpers/browser-device";
import { numberedTerms } from "@/test/helpers/notebook";
import {
  button,
  openRow,
  press,
  row,
  setView,
  shownTerms,
  startInNote,
  status,
  textbox,
  typeWords,
  wordRows,
} from "@/test/helpers/notebook-screens";
import { createPlaceholderAi } from "@/test/helpers/placeholder-ai";

const pending = (term: string, more = {}) => ({ term, enrichState: "pending" as const, ...more });

test.describe("with an AI that knows every word", () => {
  test.use({ serverOptions: { models: [createPlaceholderAi()] } });

  test("acceptance check 5: Refill keeps an edited meaning and fills the empty fields", async ({
    page,
    server,
  }) => {
    await startInNote(page, server, { lang: "es", words: ["mano"] });
    await openRow(page, "mano");
    await press(page, /^Meaning:/);
    await page.keyboard.type("my own hand");
    await press(page, "Refill with AI");
    await expect(button(page, "Example 1: First example of mano.")).toBeVisible();
    await expect(button(page, "Meaning: my own hand")).toBeVisible();
    await expect(button(page, "Reading: /ˈmano/")).toBeVisible();

    await press(page, "Refill with AI", "Rewrite");
    await expect(button(page, "Reading: reading of mano")).toBeVisible();
    await expect(button(page, "Meaning: my own hand")).toBeVisible();
    await press(page, "Undo refill");
    await expect(button(page, "Reading: /ˈmano/")).toBeVisible();
  });

  test("Korean is composed undisturbed while a reply lands", async ({ page, server, context }) => {
    await startInNote(page, server, {});
    await goOffline(page);
    await openRow(page, "Add a word");
    await typeWords(page, "zzxqy");
    await openRow(page, "zzxqy");
    await expect(status(page, "You’re offline.")).toBeVisible();
    await press(page, /^Reading:/);

    const input = await context.newCDPSession(page);
    const compose = (text: string) =>
      input.send("Input.imeSetComposition", { text, selectionStart: 1, selectionEnd: 1 });
    await compose("ㅎ");
    await goOnline(page);
    await compose("하");
    await expect(button(page, "Meaning: meaning of zzxqy")).toBeVisible();
    await compose("한");
    await input.send("Input.dispatchKeyEvent", {
      type: "rawKeyDown",
      key: "Enter",
      windowsVirtualKeyCode: 229,
    });
    await input.send("Input.insertText", { text: "한" });
    await expect(textbox(page, "Reading")).toHaveValue("한");
    await expect(textbox(page, "Reading")).toBeFocused();
  });

  test("rows fill in place, with progress and without moving the list", async ({
    page,
    server,
  }) => {
    let release = () => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    await page.context().route("**/enrich", (route) => released.then(() => route.continue()));
    await startInNote(page, server, { words: numberedTerms(120).map((term) => pending(term)) });
    await expect(page.getByText("Filling 1 of 120")).toBeVisible();
    await wordRows(page).first().hover();
    await page.mouse.wheel(0, 3_000);
    await row(page, "word 43").hover();
    const place = await row(page, "word 43").boundingBox();

    release();
    await expect(page.getByRole("main").getByText("English · 120 words")).toBeVisible();
    await expect(row(page, "word 43")).toContainText("meaning of word 43");
    expect(await row(page, "word 43").boundingBox()).toEqual(place);
  });
});

test("acceptance check 12: in an AI outage words end as failed with Retry, and the app stays usable", async ({
  page,
  server,
}) => {
  server.ai.setMode("fail");
  await startInNote(page, server, { lang: "es" });
  await openRow(page, "Add a word");
  await typeWords(page, "mano", "tren");
  await press(page, "Done");
  await expect(status(page, "The AI is unavailable.")).toBeVisible();
  await expect(row(page, "mano")).toContainText("hand");
  await page.getByRole("checkbox", { name: "Highlight tren" }).click();
  await expect(page.getByRole("checkbox", { name: "Highlight tren" })).toBeChecked();

  await expect(button(page, "Retry")).toHaveCount(2, { timeout: 70_000 });
  await expectNoAxeViolations(page);
  server.ai.setMode("work");
  await press(page, "Retry all");
  await expect(button(page, "Retry")).toHaveCount(0);
  await expect(page.getByRole("img", { name: "Filling in" })).toHaveCount(0);
});

test.describe("a dismissed failure notice", () => {
  test.beforeEach(async ({ page, server }) => {
    await startInNote(page, server, { words: ["leaf", pending("qwrtz")] });
    await press(page, "Dismiss notice");
    await expect(status(page, "No meaning found")).toBeHidden();
  });

  test("stays hidden after a restart", async ({ page }) => {
    await page.reload();
    await expect(row(page, "qwrtz")).toBeVisible();
    await expect(button(page, "Retry all")).toBeHidden();
  });

  test("reappears when another word fails", async ({ page }) => {
    await press(page, "Add words");
    await openRow(page, "Add a word");
    await typeWords(page, "zxcvb");
    await press(page, "Done");
    await expect(status(page, "No meaning found for 2 words")).toBeVisible();
  });

  test("is still shown under the Not filled in filter", async ({ page }) => {
    await setView(page, "Filter", "Not filled in");
    await expect(status(page, "No meaning found for 1 word")).toBeVisible();
  });
});

test.describe("without an AI", () => {
  test.use({ serverOptions: { models: [] } });

  test("a wrong sense takes two taps to fix, and an inflected form one", async ({
    page,
    server,
  }) => {
    await startInNote(page, server, {
      words: [
        pending("stock", { sentence: "Add two cups of stock." }),
        pending("fled"),
        pending("zzxqy"),
      ],
    });
    await expect(status(page, "this server has no AI. Type your own.")).toBeVisible();
    await openRow(page, "stock");
    await press(page, /^Other meanings/);
    await expectNoAxeViolations(page);
    await press(page, /soups/);
    await expect(button(page, /^Meaning: .*soups/)).toBeVisible();

    await press(page, "Next");
    await expect(page.getByText("form of flee")).toBeVisible();
    await press(page, "Use “flee”");
    await expect(button(page, "Reading: /fliː/")).toBeVisible();
    await press(page, "Back");
    await expect.poll(() => shownTerms(page)).toEqual(["stock", "flee", "zzxqy"]);
  });
});
