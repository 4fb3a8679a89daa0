import { expectNoAxeViolations, focusWithTab, signIn } from "@/test/helpers/app";
import { expect, test } from "@/test/helpers/browser";
import { goOffline } from "@/test/helpers/browser-device";
import { numberedTerms } from "@/test/helpers/notebook";
import {
  button,
  openRow,
  press,
  row,
  shownTerms,
  signInWithNotes,
  status,
  textbox,
} from "@/test/helpers/notebook-screens";

test("acceptance check 2: create and file a note", async ({ page, server }) => {
  await signIn(page, server);
  await press(page, "New folder");
  await textbox(page, "Folder name").fill("Verbs");
  await press(page, "Create");
  await openRow(page, "Verbs");
  await expect(page.getByRole("heading", { name: "This folder is empty" })).toBeVisible();
  await press(page, "New note");
  await textbox(page, "Title").fill("Chapter 1");
  await expectNoAxeViolations(page);
  await press(page, "Create");
  await expect(page.getByRole("heading", { name: "No words yet" })).toBeVisible();
  await expectNoAxeViolations(page);

  await press(page, "Back");
  await expect(row(page, "Chapter 1")).toContainText("English · 0 words");
  await expectNoAxeViolations(page);
  await press(page, "Back");
  await page.reload();
  await expect(row(page, "Verbs")).toContainText("1 note · 0 words");
  await expectNoAxeViolations(page);
});

test("a note is renamed and moved by keyboard alone, and Undo moves it back", async ({
  page,
  server,
}) => {
  async function tabTo(target: ReturnType<typeof button>) {
    await expect(target).toBeVisible();
    for (let presses = 0; presses < 30; presses++) {
      if (await target.evaluate((element) => element === document.activeElement)) {
        break;
      }
      await page.keyboard.press("Tab");
    }
    await expect(target).toBeFocused();
    await page.keyboard.press("Space");
  }

  await signInWithNotes(page, server, [{ title: "Draft" }, { title: "Filed", folder: "Verbs" }]);
  await tabTo(button(page, "Options for Draft"));
  await tabTo(button(page, "Rename note"));
  await expect(textbox(page, "Title")).toBeFocused();
  await page.keyboard.press("ControlOrMeta+A");
  await page.keyboard.insertText("x".repeat(62));
  await page.keyboard.press("Enter");
  await expect(page.getByRole("alert")).toHaveText("2 characters too long. The limit is 60.");
  await page.keyboard.press("ControlOrMeta+A");
  await page.keyboard.type("Final\n");

  await expect(button(page, "Options for Final")).toBeFocused();
  await page.keyboard.press("Enter");
  await expect(page.getByRole("dialog", { name: "Final" })).toBeVisible();
  await page.keyboard.press("Escape");
  await tabTo(button(page, "Options for Final"));
  await tabTo(button(page, "Move to a folder"));
  await tabTo(page.getByRole("radio", { name: "Verbs" }));
  await expect(row(page, "Verbs")).toContainText("2 notes");
  await tabTo(button(page, "Undo"));
  await expect(row(page, "Final")).toBeVisible();
});

test("a deleted folder comes back after a restart, offline, without the word deleted before it", async ({
  page,
  server,
}) => {
  await signInWithNotes(page, server, [{ folder: "Verbs", words: ["run", "walk"] }]);
  await goOffline(page);
  for (const title of ["Verbs", "Chapter 1", "run"]) {
    await openRow(page, title);
  }
  await press(page, "Word options", "Delete word");
  await expect.poll(() => shownTerms(page)).toEqual(["walk"]);
  await press(page, "Back", "Folder options", "Delete folder");
  await expect(page.getByRole("dialog")).toContainText("The note in it goes too.");
  await press(page, "Delete");
  await expect(page.getByRole("heading", { name: "No notes yet" })).toBeVisible();

  await page.reload();
  await press(page, "Library options", "Recently deleted");
  await expect(page.getByRole("listitem").first()).toContainText("1 note · 30 days left");
  await expectNoAxeViolations(page);
  await press(page, "Restore Verbs", "Back");
  await openRow(page, "Verbs");
  await openRow(page, "Chapter 1");
  await expect.poll(() => shownTerms(page)).toEqual(["walk"]);
});

test("search filters titles and finds words in every note", async ({ page, server }) => {
  await signInWithNotes(page, server, [
    { title: "Árboles", lang: "es", folder: "Clases", words: [{ term: "Árbol", meaning: "tree" }] },
    { title: "Greetings", lang: "zh", words: [{ term: "你好", reading: "nǐ hǎo" }] },
  ]);
  const search = page.getByRole("searchbox", { name: "Search notes and words" });
  await search.fill("arbol");
  await expect(row(page, "Árboles")).toBeVisible();
  await expect(row(page, "Árbol")).toContainText("tree");
  await expect(row(page, "Greetings")).toBeHidden();
  await expectNoAxeViolations(page);

  await search.fill("%");
  await expect(page.getByRole("heading", { name: "Nothing matches “%”" })).toBeVisible();
  await search.fill("nihao");
  await openRow(page, "你好");
  await expect(button(page, "Reading: nǐ hǎo")).toBeVisible();
});

test("the Tab key reaches a note far below the rendered rows", async ({ page, server }) => {
  const notes = numberedTerms(40, "Unit").map((title) => ({ title }));
  await signInWithNotes(page, server, notes);
  await row(page, "Unit 1").focus();
  await expect(row(page, "Unit 40")).toHaveCount(0);

  await focusWithTab(page, row(page, "Unit 40"));
  await expect(row(page, "Unit 40")).toBeInViewport();
});

test("the 101st note is refused, and its title stays in the field", async ({ page, server }) => {
  await signInWithNotes(
    page,
    server,
    numberedTerms(100).map((title) => ({ title, folder: "Full" }))
  );
  await press(page, "New note");
  await textbox(page, "Title").fill("One more");
  await press(page, "Create");
  await expect(status(page, "A notebook holds up to 100 notes.")).toBeVisible();
  await expect(textbox(page, "Title")).toHaveValue("One more");
});

test("a second tab waits until the first is closed", async ({ page, server, context }) => {
  await signInWithNotes(page, server, [{}]);
  const second = await context.newPage();
  await second.goto("/");
  await expect(second.getByRole("heading", { name: "open in another tab" })).toBeVisible();
  await expectNoAxeViolations(second);
  await page.close();
  await expect(row(second, "Chapter 1")).toBeVisible();
});

test("a link to something missing shows the way back", async ({ page, server }) => {
  await signInWithNotes(page, server, [{}]);
  for (const kind of ["folder", "note", "word"]) {
    await page.goto(`/${kind}/gone`);
    await expect(page.getByRole("heading", { name: `This ${kind} isn’t here` })).toBeVisible();
  }
  await expectNoAxeViolations(page);
  await press(page, "Go to Library");
  await expect(row(page, "Chapter 1")).toBeVisible();
});
