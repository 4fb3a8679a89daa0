import type { Page } from "@playwright/test";

import { markDeleted } from "@/domain/stamps";
import type { RecordLists } from "@/domain/sync/wire";
import { expectNoAxeViolations, openTab, signIn } from "@/test/helpers/app";
import { expect, test } from "@/test/helpers/browser";
import { goOffline, goOnline } from "@/test/helpers/browser-device";
import {
  button,
  openRow,
  press,
  row,
  setView,
  shownTerms,
  signInWithNotes,
  startInNote,
  status,
  textbox,
} from "@/test/helpers/notebook-screens";

const WORDS = [
  { term: "harbour", meaning: "a shelter for ships" },
  { term: "meadow", meaning: "a field of grass" },
  { term: "lantern", meaning: "a lamp to carry" },
  { term: "wander", meaning: "to walk with no aim" },
  { term: "reluctant", meaning: "unwilling" },
];
const ANY_TERM = new RegExp(`^(${WORDS.map(({ term }) => term).join("|")})$`);

async function termOnCard(page: Page, position: number): Promise<string> {
  await expect(status(page, `Card ${position} of`)).toBeVisible();
  return page.getByText(ANY_TERM).filter({ visible: true }).innerText();
}

/** Answers the card at this position, and gives its term. */
async function answer(page: Page, position: number, result: "Knew it" | "Missed") {
  const term = await termOnCard(page, position);
  await press(page, "Tap to reveal", result);
  return term;
}

test("acceptance check 7: test and mistakes", async ({ page, server }) => {
  await startInNote(page, server, { words: WORDS }, { title: "Other", words: ["elsewhere"] });
  await press(page, "Test");
  await expect(status(page, "5 cards")).toBeVisible();
  await expectNoAxeViolations(page);
  await press(page, "Start");
  await expect(button(page, "Knew it")).toBeDisabled();
  await expectNoAxeViolations(page);

  const missed = [await answer(page, 1, "Missed"), await answer(page, 2, "Missed")].sort();
  await expect(page.getByRole("progressbar")).toHaveAttribute("aria-valuenow", "2");
  for (const position of [3, 4, 5]) {
    await answer(page, position, "Knew it");
  }
  await expect(page.getByRole("heading", { name: "3/5" })).toBeVisible();
  await expect(page.getByText("60%")).toBeVisible();
  const list = page.getByRole("group", { name: "Missed words" });
  expect((await list.getByText(ANY_TERM).allInnerTexts()).sort()).toEqual(missed);
  await expectNoAxeViolations(page);
  const results = page.url();

  await press(page, "Done");
  await setView(page, "Filter", "Mistakes");
  await expect.poll(async () => (await shownTerms(page)).sort()).toEqual(missed);

  await page.goto(results);
  await press(page, "Review mistakes");
  await expect(status(page, "Card 1 of 2")).toBeVisible();
  const reviewed = [await answer(page, 1, "Knew it"), await answer(page, 2, "Knew it")];
  expect(reviewed.sort()).toEqual(missed);
  await expect(page.getByText("100%")).toBeVisible();
  await expect(button(page, "Review mistakes")).toHaveCount(0);
  await press(page, "Done");
  await setView(page, "Filter", "Mistakes");
  await expect(page.getByText("No mistakes to review")).toBeVisible();
});

test("acceptance check 8: offline, a word is added by hand and tested", async ({
  page,
  server,
}) => {
  const account = await signInWithNotes(page, server, [{ title: "Chapter 1" }]);
  await goOffline(page);
  await openRow(page, "Chapter 1");
  await press(page, /^Add a word/);
  await textbox(page, "Word or phrase").fill("meadow");
  await press(page, "Done", "Test", "Start");
  await answer(page, 1, "Missed");
  await expect(page.getByRole("heading", { name: "0/1" })).toBeVisible();

  await goOnline(page);
  await expect
    .poll(async () => (await account.get<RecordLists>("/sync/pull")).body.words)
    .toMatchObject([
      { term: "meadow", mistakeCount: 1, lastResult: "missed", enrichState: "done" },
    ]);
});

test("the Test tab counts what each choice leaves, and says when no words match", async ({
  page,
  server,
}) => {
  await signInWithNotes(page, server, [
    { words: WORDS },
    { title: "Verbos", lang: "es", words: [{ term: "ser", meaning: "to be" }, "estar", "ir"] },
  ]);
  await openTab(page, "Test");
  await expect(status(page, "8 cards")).toBeVisible();
  const length = page.getByRole("slider", { name: "Number of cards" });
  await expect(length).toHaveAttribute("aria-valuenow", "20");
  await length.press("Home");
  await expect(status(page, "5 cards")).toBeVisible();

  await page.getByRole("radio", { name: "Mistakes only" }).click();
  await expect(status(page, "No words match")).toBeVisible();
  await expect(button(page, "Start")).toBeDisabled();
  await expectNoAxeViolations(page);
  await page.getByRole("radio", { name: "All words" }).click();

  await openRow(page, "All notes");
  await page.getByRole("checkbox", { name: "Verbos" }).click();
  await expectNoAxeViolations(page);
  await press(page, "Done");
  await expect(status(page, "3 cards")).toBeVisible();

  await page.getByRole("radio", { name: "Meaning → term" }).click();
  await expect(page.getByRole("radio", { name: "All words" })).toContainText(
    "2 more have no meaning yet"
  );
  await press(page, "Start");
  await expect(status(page, "Card 1 of 1")).toBeVisible();
  await expect(page.getByText("to be")).toBeVisible();
  await expect(page.getByText("ser", { exact: true })).toHaveCount(0);
  await press(page, "Tap to reveal");
  await expect(page.getByText("ser", { exact: true })).toBeVisible();
  await press(page, "Knew it", "Done");
  await expect(page.getByRole("tab", { name: "Test", selected: true })).toBeVisible();
  await expect(row(page, "Verbos")).toBeVisible();
});

test("a double tap counts once, and on the last card leaves the results in view", async ({
  page,
  server,
}) => {
  const account = await signInWithNotes(page, server, [{ words: WORDS.slice(0, 2) }]);
  await openTab(page, "Test");
  await press(page, "Start");
  for (const position of [1, 2]) {
    await termOnCard(page, position);
    await press(page, "Tap to reveal");
    await button(page, "Missed").dblclick();
  }
  await expect
    .poll(async () => (await account.get<RecordLists>("/sync/pull")).body.words)
    .toMatchObject([{ mistakeCount: 1 }, { mistakeCount: 1 }]);
  await expect(page.getByRole("heading", { name: "0/2" })).toBeVisible();
});

test("a test resumes after a reload or a break, and skips a word deleted meanwhile", async ({
  page,
  server,
}) => {
  const account = await signInWithNotes(page, server, [{ words: WORDS }]);
  await openTab(page, "Test");
  await press(page, "Start");
  await answer(page, 1, "Missed");
  const next = await termOnCard(page, 2);
  await page.reload();
  expect(await termOnCard(page, 2)).toBe(next);

  await press(page, "Back");
  await openTab(page, "Library");
  await expect(row(page, "Chapter 1")).toContainText("1 mistake");
  const { words } = (await account.get<RecordLists>("/sync/pull")).body;
  await account.post("/sync/push", {
    words: words.filter(({ term }) => term === next).map((word) => markDeleted(word, Date.now())),
  });
  await press(page, "Sync now");
  await openTab(page, "Test");
  await expect(status(page, "3 cards left")).toBeVisible();
  await press(page, "Continue");
  await expect(status(page, "Card 2 of 4")).toBeVisible();
  expect(await termOnCard(page, 2)).not.toBe(next);
});

test("with no words, or a link to a test that is gone, it says what to do", async ({
  page,
  server,
}) => {
  await signIn(page, server);
  await page.goto("/practice/earlier");
  await expect(page.getByText("This test isn’t here any more")).toBeVisible();
  await press(page, "New test");
  await expect(page.getByText("Nothing to test yet")).toBeVisible();
  await expectNoAxeViolations(page);
  await press(page, "Go to Library");
  await expect(page.getByRole("tab", { name: "Library", selected: true })).toBeVisible();
});
