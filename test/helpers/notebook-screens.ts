import { randomUUID } from "node:crypto";

import { expect, type Locator, type Page } from "@playwright/test";

import type { StudyLanguage } from "@/domain/languages";
import type { AccountSettings, Word } from "@/domain/records";
import { newRecord } from "@/domain/stamps";
import type { RecordLists } from "@/domain/sync/wire";
import { createWord } from "@/domain/words";

import { uploadAccount } from "../bench/sample-account";
import { signIn } from "./app";
import type { TestServer } from "./server";

export interface NoteSeed {
  title?: string;
  folder?: string;
  lang?: StudyLanguage;
  /** Stored as done, so that enrichment leaves them as they are. */
  words?: (string | (Partial<Word> & { term: string }))[];
}

function recordsOf(seeds: NoteSeed[]): RecordLists {
  const start = Date.parse("2026-06-01T08:00:00Z");
  const names = new Set(seeds.flatMap(({ folder }) => folder ?? []));
  const folders = [...names].map((name) => ({ ...newRecord(randomUUID(), start), name }));
  const records: RecordLists = { folders, notes: [], words: [] };
  for (const { title = "Chapter 1", folder, lang = "en", words = [] } of seeds) {
    const folderId = folders.find(({ name }) => name === folder)?.id ?? null;
    const note = { ...newRecord(randomUUID(), start), title, lang, folderId };
    records.notes.push(note);
    words.forEach((seed, index) => {
      const fields = typeof seed === "string" ? { term: seed } : seed;
      const word = createWord(randomUUID(), note.id, { lang, ...fields }, start + index);
      records.words.push({ ...word, enrichState: "done", ...fields });
    });
  }
  return records;
}

/** Signs in to an account that already has these notes, and ends in the Library. */
export async function signInWithNotes(
  page: Page,
  server: TestServer,
  seeds: NoteSeed[],
  settings: Partial<AccountSettings> = {}
) {
  const account = await server.signIn(settings);
  await uploadAccount(account, recordsOf(seeds));
  await signIn(page, server, account.user.email);
  await expect(page.getByText("Synced", { exact: true })).toBeVisible();
  return account;
}

/** Signs in to an account with this note and any others, and opens it. */
export async function startInNote(
  page: Page,
  server: TestServer,
  seed: NoteSeed,
  ...others: NoteSeed[]
) {
  await signInWithNotes(page, server, [seed, ...others]);
  await openRow(page, seed.title ?? "Chapter 1");
}

export function button(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole("button", { name, exact: true });
}

export function textbox(scope: Page | Locator, name: string): Locator {
  return scope.getByRole("textbox", { name, exact: true });
}

/** Presses these buttons one after another. */
export async function press(scope: Page | Locator, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) {
    await button(scope, name).click();
  }
}

/** The row of a folder, note or word: the button whose name starts with its title. */
export function row(scope: Page | Locator, title: string): Locator {
  return button(scope, new RegExp(`^${title.replace(/[()]/g, "\\$&")} `));
}

export function openRow(scope: Page | Locator, title: string): Promise<void> {
  return row(scope, title).click();
}

export function wordRows(page: Page): Locator {
  return page.getByRole("list", { name: "Words" }).getByRole("listitem");
}

/** The terms in view, from top to bottom. Recycled rows are in no such order in the page. */
export function shownTerms(page: Page): Promise<string[]> {
  return wordRows(page).evaluateAll((rows) =>
    rows
      .map((item) => ({
        top: item.getBoundingClientRect().top,
        text: (item as HTMLElement).innerText,
      }))
      .filter(({ top }) => top > 0)
      .sort((first, second) => first.top - second.top)
      .map(({ text }) => text.split("\n")[0] ?? "")
  );
}

export function status(page: Page, text: string | RegExp): Locator {
  return page.getByRole("status").filter({ hasText: text });
}

/** Picks from one of a note's Hide, Filter and Sort menus. */
export async function setView(page: Page, menu: "Hide" | "Filter" | "Sort", choice: string) {
  await press(page, new RegExp(`^${menu}`));
  await page.getByRole("radio", { name: choice }).click();
}

/** Types words into an open quick-add form, as fast as Enter allows. */
export async function typeWords(page: Page, ...terms: string[]): Promise<void> {
  await expect(textbox(page, "Word or phrase")).toBeFocused();
  for (const term of terms) {
    await page.keyboard.type(term);
    await page.keyboard.press("Enter");
  }
}

export async function swipe(page: Page, target: Locator, distance: number): Promise<void> {
  await target.hover();
  const { x = 0, y = 0, width = 0, height = 0 } = (await target.boundingBox()) ?? {};
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 12 });
  await page.mouse.up();
}
