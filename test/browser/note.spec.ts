import type { Page } from "@playwright/test";

import { expectNoAxeViolations } from "@/test/helpers/app";
import { expect, test } from "@/test/helpers/browser";
import { goOffline } from "@/test/helpers/browser-device";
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
  swipe,
  textbox,
  typeWords,
  wordRows,
} from "@/test/helpers/notebook-screens";

function star(page: Page, term: string) {
  return page.getByRole("checkbox", { name: `Highlight ${term}`, exact: true });
}

async function select(page: Page, ...terms: string[]) {
  await press(page, "Note options", "Select words");
  for (const term of terms) {
    await page.getByRole("checkbox", { name: new RegExp(`^${term} `) }).click();
  }
}

test("acceptance check 6: hide meanings, and tap one to see it", async ({ page, server }) => {
  const words = numberedTerms(10).map((term, index) => ({
    term,
    meaning: `secret ${"x".repeat(index * 4)}`,
  }));
  await startInNote(page, server, { lang: "es", words });
  const places = () =>
    wordRows(page).evaluateAll((rows) => rows.map((item) => item.getBoundingClientRect().top));
  await expect(page.getByText(/^secret/)).toHaveCount(10);
  const before = await places();

  await setView(page, "Hide", "Hide meanings");
  const masks = page.getByRole("img", { name: "Meaning hidden" });
  await expect(masks).toHaveCount(10);
  await expect(page.getByText(/^secret/)).toHaveCount(0);
  expect(await places()).toEqual(before);
  expect(new Set(await masks.evaluateAll((all) => all.map((mask) => mask.clientWidth))).size).toBe(
    1
  );

  await openRow(page, "word 2");
  await expect(page.getByText(/^secret/)).toHaveText(["secret xxxx"]);
  await expect(masks).toHaveCount(10);
  await expectNoAxeViolations(page);
});

test("hiding Japanese terms hides their readings, from screen readers too", async ({
  page,
  server,
}) => {
  await startInNote(page, server, {
    lang: "ja",
    words: [{ term: "学校", reading: "がっこう", meaning: "school" }],
  });
  await setView(page, "Hide", "Hide terms");
  await expect(page.getByRole("img", { name: "Term hidden" })).toBeVisible();
  const spoken = await page.getByRole("main").ariaSnapshot();
  expect(spoken).toContain("school");
  expect(spoken).not.toMatch(/学校|がっこう/);
});

test("the same characters take Japanese shapes in one note and Chinese in another", async ({
  page,
  server,
}) => {
  const words = ["骨直海"];
  await startInNote(page, server, { lang: "ja", words }, { title: "Hanzi", lang: "zh", words });
  const term = page.getByText("骨直海", { exact: true });
  await expect(term).toHaveAttribute("lang", "ja");
  const japanese = await term.screenshot();
  await press(page, "Back");
  await openRow(page, "Hanzi");
  await expect(term).toHaveAttribute("lang", "zh");
  expect((await term.screenshot()).equals(japanese)).toBe(false);
});

test("quick add takes word after word, and tells of words already kept", async ({
  page,
  server,
}) => {
  await startInNote(page, server, { title: "Mine" }, { words: ["meadow"] });
  await goOffline(page);
  await openRow(page, "Add a word");
  await typeWords(page, "leaf", "give up", "meadow");
  await expect(status(page, "Added “meadow” · Also in Chapter 1")).toBeVisible();
  await typeWords(page, "LEAF");
  await expect(status(page, "“LEAF” is already in this note")).toBeVisible();

  await textbox(page, "Word or phrase").fill("root");
  await textbox(page, "Meaning (optional)").fill("raíz");
  await page.keyboard.press("Enter");
  await expect(row(page, "root")).toContainText("raíz");
  await expect(textbox(page, "Word or phrase")).toBeFocused();
  expect(await shownTerms(page)).toEqual(["leaf", "give up", "meadow", "root"]);
  await expectNoAxeViolations(page);
});

test("filters, order and search shape the list, and Next follows it", async ({ page, server }) => {
  const words = ["zorro", "árbol", "ñu", "nube"].map((term) => ({
    term,
    highlighted: term !== "nube",
  }));
  await startInNote(page, server, { lang: "es", words });
  await setView(page, "Sort", "Alphabetical");
  await expect.poll(() => shownTerms(page)).toEqual(["árbol", "nube", "ñu", "zorro"]);
  await press(page, "Search this note");
  await page.getByRole("searchbox", { name: "Search this note" }).fill("NU");
  await expect.poll(() => shownTerms(page)).toEqual(["nube", "ñu"]);
  await press(page, "Close search");

  await setView(page, "Filter", "Mistakes 0 words");
  await expect(page.getByRole("heading", { name: "No mistakes to review" })).toBeVisible();
  await setView(page, "Filter", "Highlighted 3 words");
  await openRow(page, "árbol");
  await expect(button(page, "Previous")).toBeDisabled();
  await star(page, "árbol").click();
  await press(page, "Next");
  await expect(button(page, "Term: ñu")).toBeVisible();
  await press(page, "Back");
  await expect.poll(() => shownTerms(page)).toEqual(["ñu", "zorro"]);
});

test("a swipe highlights or deletes without opening the word, and Undo restores", async ({
  page,
  server,
}) => {
  await startInNote(page, server, { words: ["leaf", "root"] });
  await expect(status(page, "Swipe right to highlight")).toBeVisible();
  await swipe(page, row(page, "leaf"), 140);
  await expect(star(page, "leaf")).toBeChecked();
  await swipe(page, row(page, "root"), -40);
  await swipe(page, row(page, "leaf"), -140);
  await expect.poll(() => shownTerms(page)).toEqual(["root"]);
  await press(page, "Undo");
  await expect.poll(() => shownTerms(page)).toEqual(["leaf", "root"]);

  await page.reload();
  await expect(star(page, "leaf")).toBeChecked();
  await expect(status(page, "Swipe right to highlight")).toBeHidden();
});

test("many words are highlighted, moved, copied and deleted at once, each with Undo", async ({
  page,
  server,
}) => {
  await startInNote(
    page,
    server,
    { words: ["leaf", "root", "stem"] },
    { title: "Other", words: ["Root"] }
  );
  await row(page, "leaf").click({ delay: 900 });
  await press(page, "Select all");
  await expectNoAxeViolations(page);
  await press(page, "Highlight");
  await expect(star(page, "stem")).toBeChecked();
  await press(page, "Undo");
  await expect(star(page, "stem")).not.toBeChecked();

  await select(page, "leaf", "root");
  await press(page, "Move");
  await openRow(page, "Other");
  await expect(status(page, "1 word moved · 1 already in note")).toBeVisible();
  await expect.poll(() => shownTerms(page)).toEqual(["root", "stem"]);
  await press(page, "Undo");

  await select(page, "leaf", "stem");
  await press(page, "Delete");
  await expect.poll(() => shownTerms(page)).toEqual(["root"]);
  await press(page, "Undo");

  await select(page, "leaf", "stem");
  await press(page, "Copy");
  await openRow(page, "Other");
  await expect(status(page, "2 words copied")).toBeVisible();
  await press(page, "Back");
  await expect(row(page, "Chapter 1")).toContainText("3 words");
  await expect(row(page, "Other")).toContainText("3 words");
  await press(page, "Undo");
  await expect(row(page, "Other")).toContainText("1 word");
});

test("a full note says what fitted and offers a new note for the rest", async ({
  page,
  server,
}) => {
  await startInNote(
    page,
    server,
    { words: ["leaf", "root", "stem"] },
    { title: "Big", words: numberedTerms(499) }
  );
  await select(page);
  await press(page, "Select all", "Move");
  await openRow(page, "Big");
  await expect(page.getByRole("dialog", { name: "“Big” is full" })).toContainText("room for 1");
  await press(page, "Use a new note");
  await expect(status(page, "3 words moved")).toBeVisible();
  await press(page, "Back");
  await expect(row(page, "Big English")).toContainText("500 words");
  await expect(row(page, "Big (2)")).toContainText("2 words");
});

test("a deleted word that its note has again is restored to another note", async ({
  page,
  server,
}) => {
  await startInNote(
    page,
    server,
    { words: [{ term: "bank", meaning: "shore" }] },
    { title: "Other" }
  );
  await swipe(page, row(page, "bank"), -140);
  await openRow(page, "Add a word");
  await typeWords(page, "bank");
  await press(page, "Back", "Library options", "Recently deleted", "Restore bank");
  await expect(status(page, "1 already in note")).toBeVisible();
  await press(page, "Choose a note");
  await openRow(page, "Other");
  await press(page, "Back");
  await openRow(page, "Other");
  await expect(row(page, "bank")).toContainText("shore");
});

test("a word added to a long note comes into view", async ({ page, server }) => {
  await startInNote(page, server, { words: numberedTerms(300) });
  await press(page, "Add words");
  await openRow(page, "Add a word");
  await typeWords(page, "leaf");
  await expect(row(page, "leaf")).toBeInViewport();
});
