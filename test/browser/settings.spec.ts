import type { Page } from "@playwright/test";

import type { User } from "@/domain/records";
import type { RecordLists } from "@/domain/sync/wire";
import { expectNoAxeViolations, openTab, signIn } from "@/test/helpers/app";
import { expect, test } from "@/test/helpers/browser";
import { goOffline, goOnline } from "@/test/helpers/browser-device";
import {
  button,
  openRow,
  press,
  row,
  signInWithNotes,
  status,
  textbox,
} from "@/test/helpers/notebook-screens";
import type { TestAccount, TestServer } from "@/test/helpers/server";

const NOTES = [{ title: "Chapter 1", words: [{ term: "threshold", meaning: "a doorway" }] }];

async function settingsOf(account: TestAccount): Promise<User> {
  return (await account.get<User>("/account")).body;
}

async function countRows(server: TestServer, table: "sessions" | "users" | "records") {
  return (await server.database.selectFrom(table).selectAll().execute()).length;
}

async function pick(page: Page, setting: string, choice: string) {
  await openRow(page, setting);
  await page.getByRole("radio", { name: choice }).click();
}

async function createFolder(page: Page, name: string) {
  await press(page, "New folder");
  await textbox(page, "Folder name").fill(name);
  await press(page, "Create");
  await expect(row(page, name)).toBeVisible();
}

/** Whether any of the files that the browser keeps for the app has this text in it. */
function deviceHolds(page: Page, text: string): Promise<boolean> {
  return page.evaluate(async (wanted) => {
    const handles: FileSystemHandle[] = [await navigator.storage.getDirectory()];
    for (const handle of handles) {
      if (handle instanceof FileSystemDirectoryHandle) {
        for await (const inner of handle.values()) {
          handles.push(inner);
        }
      } else if (handle instanceof FileSystemFileHandle) {
        if ((await (await handle.getFile()).text()).includes(wanted)) {
          return true;
        }
      }
    }
    return false;
  }, text);
}

function expectDeviceToHold(page: Page, text: string, holds: boolean) {
  return expect(async () => expect(await deviceHolds(page, text)).toBe(holds)).toPass({
    timeout: 20_000,
  });
}

test("languages chosen offline outlast a restart and reach the server", async ({
  page,
  server,
}) => {
  const account = await signInWithNotes(page, server, []);
  await goOffline(page);
  await openTab(page, "Settings");
  await expectNoAxeViolations(page);

  await openRow(page, "Meaning language");
  await expect(page.getByRole("radio")).toHaveCount(20);
  await expectNoAxeViolations(page);
  await page.getByRole("radio", { name: "Tiếng Việt" }).click();
  await pick(page, "Study language", "Japanese");
  await expect(row(page, "Study language")).toContainText("Japanese");

  await page.reload();
  await expect(row(page, "Meaning language")).toContainText("Tiếng Việt");
  await goOnline(page);
  await expect.poll(() => settingsOf(account)).toMatchObject({ nativeLang: "vi", studyLang: "ja" });
});

test("the app's language changes at once, is kept, and can follow the device again", async ({
  page,
  server,
}) => {
  await signIn(page, server);
  await openTab(page, "Settings");
  await pick(page, "App language", "Español");
  await expect(button(page, "Cerrar sesión")).toBeVisible();
  await page.reload();
  await pick(page, "Idioma de la app", "El del sistema");
  await expect(row(page, "App language")).toContainText("Same as device");
});

test("the speech rate moves by key and by touch, and a sample is spoken at it", async ({
  page,
  server,
}) => {
  const spoken: unknown[] = [];
  await page.exposeFunction("hear", (speech: unknown) => spoken.push(speech));
  await page.addInitScript(`
    speechSynthesis.getVoices = () => [{ lang: "es-ES", name: "es", voiceURI: "es" }];
    speechSynthesis.speak = ({ text, lang, rate }) => hear({ text, lang, rate: rate.toFixed(1) });
  `);
  const account = await signInWithNotes(page, server, [], { studyLang: "es" });
  await openTab(page, "Settings");
  await expect(button(page, "Play a sample")).toBeEnabled();
  const slider = page.getByRole("slider", { name: "Speech rate" });

  await slider.press("ArrowRight");
  await slider.press("ArrowRight");
  await expect(slider).toHaveAttribute("aria-valuetext", "1.2× speed");
  await expect
    .poll(() => spoken.at(-1))
    .toEqual({ text: "Así sonarán tus palabras.", lang: "es-ES", rate: "1.2" });
  await expect.poll(() => settingsOf(account)).toMatchObject({ speechRate: 1.2 });

  await slider.click({ position: { x: 2, y: 22 } });
  await slider.press("ArrowLeft");
  await expect.poll(() => settingsOf(account)).toMatchObject({ speechRate: 0.5 });
});

test("the tutorial and the other pages lead back to Settings", async ({ page, server }) => {
  await signIn(page, server);
  await openTab(page, "Settings");
  for (const title of ["Recently deleted", "Privacy", "Credits"]) {
    await press(page, title);
    await expect(page.getByRole("heading", { name: title })).toBeVisible();
    await press(page, "Back");
  }
  await press(page, "Show the tutorial", "Skip");
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
});

test("signing out ends the session and leaves nothing for the next person", async ({
  page,
  server,
}) => {
  await signInWithNotes(page, server, NOTES);
  await expectDeviceToHold(page, "threshold", true);
  const sessions = await countRows(server, "sessions");
  await openTab(page, "Settings");
  await press(page, "Sign out");
  await expect(textbox(page, "E-mail address")).toHaveValue("");
  await expect.poll(() => countRows(server, "sessions")).toBe(sessions - 1);
  await expectDeviceToHold(page, "threshold", false);

  await signIn(page, server);
  await expect(page.getByText("No notes yet")).toBeVisible();
});

test("signing out sends the last changes first", async ({ page, server }) => {
  const account = await signInWithNotes(page, server, NOTES);
  await server.stop();
  await createFolder(page, "Verbs");
  await expect(page.getByText("Sync failed")).toBeVisible();
  await openTab(page, "Settings");
  await server.start();
  await press(page, "Sign out");
  await expect(textbox(page, "E-mail address")).toBeVisible();
  const { body } = await account.get<RecordLists>("/sync/pull");
  expect(body.folders).toMatchObject([{ name: "Verbs" }]);
});

test("with a silent server, signing out asks and keeps unsent work for that account alone", async ({
  page,
  server,
}) => {
  const account = await signInWithNotes(page, server, NOTES);
  const calls = /\/(sync|auth)\//;
  await page.context().route(calls, () => {});
  await createFolder(page, "Verbs");
  await openTab(page, "Settings");
  await press(page, "Sign out");
  const question = page.getByRole("dialog", { name: "Sign out anyway?" });
  await expect(question).toContainText("1 change hasn’t reached the server");
  await expectNoAxeViolations(page);
  await press(question, "Sign out");
  await expect(textbox(page, "E-mail address")).toBeVisible();
  await page.reload();
  await page.context().unroute(calls);

  await signIn(page, server);
  await expect(page.getByText("No notes yet")).toBeVisible();
  await openTab(page, "Settings");
  await press(page, "Sign out");
  await expect(textbox(page, "E-mail address")).toBeVisible();
  const folders = async () => (await account.get<RecordLists>("/sync/pull")).body.folders;
  expect(await folders()).toEqual([]);

  await signIn(page, server, account.user.email);
  await expect(row(page, "Verbs")).toBeVisible();
  await expect.poll(folders).toMatchObject([{ name: "Verbs" }]);
});

test("deleting the account waits for the server, then leaves nothing of it", async ({
  page,
  server,
}) => {
  const account = await signInWithNotes(page, server, NOTES);
  await openTab(page, "Settings");
  await server.stop();
  await press(page, "Delete account and data", "Delete for good");
  await expect(page.getByRole("alert")).toContainText("The server didn’t confirm it");
  await expectNoAxeViolations(page);
  await expectDeviceToHold(page, "threshold", true);

  await server.start();
  await press(page, "Delete for good");
  await expect(status(page, "Your account has been deleted")).toBeVisible();
  await expect(textbox(page, "E-mail address")).toBeVisible();
  for (const table of ["users", "sessions", "records"] as const) {
    expect(await countRows(server, table)).toBe(0);
  }
  await expectDeviceToHold(page, "threshold", false);

  await signIn(page, server, account.user.email);
  await expect(page.getByText("No notes yet")).toBeVisible();
});
