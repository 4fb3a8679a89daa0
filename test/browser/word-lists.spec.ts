import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { expectNoAxeViolations, signIn } from "@/test/helpers/app";
import { expect, test } from "@/test/helpers/browser";
import { goOffline } from "@/test/helpers/browser-device";
import { openFilePicker, openImport } from "@/test/helpers/import-screen";
import { workbookOf } from "@/test/helpers/word-lists";

const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name });
const heading = (page: Page, name: string) => page.getByRole("heading", { name, exact: true });
const notice = (page: Page, text: string) => page.getByRole("status").filter({ hasText: text });
const back = (page: Page) => page.getByRole("button", { name: "Back", exact: true }).click();
const pasteField = (page: Page) => page.getByRole("textbox", { name: "Paste a list" });
const firstWords = (page: Page) => page.getByRole("group", { name: "First words" });

async function paste(page: Page, text: string) {
  await pasteField(page).fill(text);
  await button(page, "Preview").click();
}

async function pick(page: Page, name: string, contents: string | Buffer) {
  const choose = await openFilePicker(page);
  await choose(name, contents);
}

async function change(page: Page, setting: string | RegExp, choice: string | RegExp) {
  await button(page, setting).click();
  await page.getByRole("radio", { name: choice }).click();
}

async function exportFrom(page: Page, menu: string, format: string) {
  await button(page, menu).click();
  await button(page, /^Export/).click();
  await page.getByRole("radio", { name: format }).click();
  await expectNoAxeViolations(page);
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(page, /^Export \d+ words?$/).click(),
  ]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test.beforeEach(async ({ page, server }) => {
  await signIn(page, server);
  await openImport(page);
});

test("a pasted list is previewed, saved, enriched and undone", async ({ page }) => {
  await expectNoAxeViolations(page);
  await paste(page, `1. niño - my own boy\n2. árbol\n3. Niño - again\n4. ${"a".repeat(65)} - x`);
  await expect(firstWords(page)).toContainText("my own boy");
  await expect(button(page, "Separator")).toContainText("Dash");
  await expect(button(page, "Language of the words")).toContainText("Spanish");
  await expectNoAxeViolations(page);

  await button(page, "Duplicates: 1").click();
  await expect(page.getByRole("dialog")).toContainText("Line 3 · Same word as line 1");
  await button(page, "Close").click();
  await button(page, "Unusable: 1").click();
  await expect(page.getByRole("dialog")).toContainText("Line 4 · Term is over 64 characters");
  await expectNoAxeViolations(page);
  await button(page, "Close").click();

  await button(page, "Add 2 words").click();
  await expect(heading(page, "Imported words")).toBeVisible();
  await expect(button(page, /^árbol/)).toContainText("tree");
  await expect(button(page, /^niño/)).toContainText("my own boy");

  await button(page, "Add words").click();
  await button(page, "Import a word list").click();
  await paste(page, "sol\tsun\nárbol\tmast");
  await button(page, "Add 1 word").click();
  await expect(button(page, /^sol/)).toContainText("sun");
  await button(page, "Undo").click();
  await expect(button(page, /^sol/)).toBeHidden();
  await expect(button(page, /^árbol/)).toContainText("tree");
});

test("each guess can be changed, and nothing is written or lost meanwhile", async ({ page }) => {
  const text = "Mot$$Sens\nsun$$sol\nsea$$mar";
  await paste(page, text);
  await change(page, "Separator", "Other");
  await page.getByRole("textbox", { name: "Separator" }).fill("$$");
  await button(page, "Apply").click();
  await change(page, "Words start at", "Line 2");
  await change(page, "Column 2", /^Term/);
  await expect(button(page, "Column 1")).toContainText("Meaning");
  await expect(firstWords(page)).toHaveText("solsunmarsea");

  await back(page);
  await expect(pasteField(page)).toHaveValue(text);
  await back(page);
  await button(page, "Discard").click();
  await expect(heading(page, "No notes yet – scan a page or add a word")).toBeVisible();
});

test("a long workbook becomes a folder of numbered notes, offline", async ({ page }) => {
  await goOffline(page);
  const rows = Array.from({ length: 501 }, (_, index) => [`verbo ${index}`, `verb ${index}`]);
  await pick(page, "Course.xlsx", await workbookOf({ Nouns: rows.slice(0, 2), Verbs: rows }));
  await change(page, /^Sheet/, "Verbs");
  await expect(button(page, "Add to")).toContainText("2 notes: Verbs (1) · Verbs (2)");
  await button(page, "Add 501 words").click();
  await expect(button(page, /^Verbs \(1\)/)).toContainText("500 words");

  await button(page, "Undo").click();
  await expect(heading(page, "No notes yet – scan a page or add a word")).toBeVisible();
});

test("a list that cannot be read gets advice", async ({ page }) => {
  await pick(page, "Spanish.apkg", "PK");
  await expect(notice(page, "This is an Anki package")).toBeVisible();
  await expectNoAxeViolations(page);
  await pick(page, "all.csv", "sol,sun\n".repeat(50_001));
  await expect(notice(page, "more than 50,000 rows")).toBeVisible();
  await pick(page, "Unit 3.csv", Buffer.from("Term;Meaning\r\nniño;boy\r\n", "latin1"));
  await expect(firstWords(page)).toHaveText("niñoboy");
});

test("the notebook leaves as CSV and Anki text, offline, and comes back", async ({
  page,
  server,
  openDevice,
}) => {
  await goOffline(page);
  const deck = [
    "#separator:tab\n#html:true\n#deck column:1\n#tags column:4",
    "日本語::Lesson 1\t学校[がっこう]\tschool &amp; college\tmarked",
    "日本語::Lesson 1\t足す\t=1+1\t",
  ];
  await pick(page, "deck.txt", deck.join("\n"));
  await button(page, "Add 2 words").click();

  const anki = await exportFrom(page, "Note options", "Anki (text)");
  expect(anki.name).toBe("Lesson 1.txt");
  expect(anki.bytes.toString()).toContain("\n学校\tがっこう<br>school &amp; college\t");

  await back(page);
  await expect(button(page, /^日本語/)).toContainText("2 words");
  const csv = await exportFrom(page, "Library options", "Spreadsheet");
  expect(csv.name).toBe("Gleanleaf.csv");
  expect(csv.bytes.toString()).toMatch(
    /^\ufeffTerm,.*\r\n学校,がっこう,.*,yes,ja,Lesson 1,ja,日本語\r\n足す,,"'=1\+1"/
  );

  await openImport(page);
  await pick(page, csv.name, csv.bytes);
  await expect(notice(page, "you already have these words")).toBeVisible();
  await expect(button(page, "Add 0 words")).toBeDisabled();

  const other = await openDevice();
  await signIn(other, server);
  await goOffline(other);
  await openImport(other);
  await pick(other, csv.name, csv.bytes);
  await button(other, "Add 2 words").click();
  expect((await exportFrom(other, "Note options", "Spreadsheet")).bytes).toEqual(csv.bytes);
});
