import type { Page } from "@playwright/test";

import type { PullAnswer } from "@/domain/sync/wire";
import { sampleAccount, uploadAccount } from "@/test/bench/sample-account";
import { openTab, signIn } from "@/test/helpers/app";
import { expect, test } from "@/test/helpers/browser";
import { goOffline, goOnline } from "@/test/helpers/browser-device";
import {
  openRow,
  press,
  row,
  signInWithNotes,
  textbox,
  typeWords,
} from "@/test/helpers/notebook-screens";
import type { TestAccount } from "@/test/helpers/server";

const NOTES = [{ words: [{ term: "leaf", meaning: "hoja" }] }];

function syncLine(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Starts and ends in the Library. */
async function retypeMeaning(page: Page, meaning: string) {
  await openRow(page, "Chapter 1");
  await openRow(page, "leaf");
  await press(page, /^Meaning: /);
  await textbox(page, "Meaning").fill(meaning);
  await press(page, "Done", "Back");
  await expect(row(page, "leaf")).toContainText(meaning);
  await press(page, "Back");
}

async function meaningsOnServer(account: TestAccount) {
  const { body } = await account.get<PullAnswer>("/sync/pull");
  return body.words.map(({ meaning }) => meaning);
}

test("acceptance check 11: a word added on one device is on the other after a refresh", async ({
  page,
  server,
  openDevice,
}) => {
  const account = await signInWithNotes(page, server, NOTES);
  const other = await openDevice();
  await signIn(other, server, account.user.email);
  await expect(row(other, "Chapter 1")).toContainText("1 word");

  await openRow(page, "Chapter 1");
  await press(page, "Add words");
  await openRow(page, "Add a word");
  await typeWords(page, "meadow");
  await expect.poll(() => meaningsOnServer(account)).toHaveLength(2);

  await press(other, "Sync now");
  await openRow(other, "Chapter 1");
  await expect(row(other, "meadow")).toBeVisible();
});

test("a meaning typed offline and a star set elsewhere meet on reconnect", async ({
  page,
  server,
  openDevice,
}) => {
  const account = await signInWithNotes(page, server, NOTES);
  await goOffline(page);
  await retypeMeaning(page, "hoja verde");
  await expect(syncLine(page, /^Offline/)).toBeVisible();

  const other = await openDevice();
  await signIn(other, server, account.user.email);
  await openRow(other, "Chapter 1");
  await Promise.all([
    other.waitForResponse("**/sync/push"),
    other.getByRole("checkbox", { name: "Highlight leaf" }).click(),
  ]);

  await openRow(page, "Chapter 1");
  await goOnline(page);
  await expect(page.getByRole("checkbox", { name: "Highlight leaf" })).toBeChecked();
  await expect(row(page, "leaf")).toContainText("hoja verde");
  await other.reload();
  await expect(row(other, "leaf")).toContainText("hoja verde");
});

test("a change made while the server is down is sent by itself once it is back", async ({
  page,
  server,
}) => {
  const account = await signInWithNotes(page, server, NOTES);
  await server.stop();
  await retypeMeaning(page, "hoja verde");
  await expect(syncLine(page, /^Sync failed/)).toBeVisible();

  await server.start();
  await expect(syncLine(page, "Synced")).toBeVisible({ timeout: 40_000 });
  expect(await meaningsOnServer(account)).toEqual(["hoja verde"]);
});

test("after a sign-out, nothing is shown or sent to the next account", async ({ page, server }) => {
  const first = await signInWithNotes(page, server, NOTES);
  await goOffline(page);
  await retypeMeaning(page, "hoja verde");
  await openTab(page, "Settings");
  await press(page, "Sign out");
  await press(page.getByRole("dialog", { name: "Sign out anyway?" }), "Sign out");
  await expect(textbox(page, "E-mail address")).toBeVisible();
  await goOnline(page);

  const second = await signInWithNotes(page, server, []);
  await expect(page.getByText(/^No notes yet/)).toBeVisible();
  expect(await meaningsOnServer(second)).toEqual([]);
  expect(await meaningsOnServer(first)).toEqual(["hoja"]);

  await openTab(page, "Settings");
  await press(page, "Sign out");
  await expect(textbox(page, "E-mail address")).toBeVisible();
  await signIn(page, server, first.user.email);
  await expect.poll(() => meaningsOnServer(first)).toEqual(["hoja verde"]);
});

test("when the session has ended, changes wait for the next sign-in", async ({ page, server }) => {
  const { user } = await signInWithNotes(page, server, NOTES);
  await server.database.deleteFrom("sessions").execute();
  await retypeMeaning(page, "hoja verde");
  await expect(syncLine(page, "Not syncing")).toBeVisible();

  await press(page, "Sign in");
  await expect(textbox(page, "E-mail address")).toBeVisible();
  await signIn(page, server, user.email);
  await expect(syncLine(page, "Synced")).toBeVisible();
  expect(await meaningsOnServer(await server.signIn({ email: user.email }))).toEqual([
    "hoja verde",
  ]);
});

test("a long first pull shows how far it has come", async ({ server, openDevice }) => {
  const account = await server.signIn();
  await uploadAccount(account, sampleAccount(1_200));
  const page = await openDevice({ serviceWorkers: "block" });
  await page.route(/\/sync\/pull\?since=/, async (route) => {
    await expect(syncLine(page, "Syncing 1,000 of 1,205")).toBeVisible();
    await route.continue();
  });
  await signIn(page, server, account.user.email);
  await expect(row(page, "Novels")).toContainText("200 words");
  await expect(syncLine(page, "Synced")).toBeVisible();
});
