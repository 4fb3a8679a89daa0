import { expect, test } from "@/test/helpers/browser";
import { goOffline } from "@/test/helpers/browser-device";
import { numberedTerms } from "@/test/helpers/notebook";
import {
  button,
  openRow,
  press,
  row,
  startInNote,
  status,
  textbox,
  typeWords,
} from "@/test/helpers/notebook-screens";

/** Lets a test change the message that would have SQLite's worker commit. */
const TAMPER_WITH_COMMITS = `{
  const post = Worker.prototype.postMessage;
  Worker.prototype.postMessage = function (message) {
    const fault = message.data?.source === "COMMIT" && window.commitFault;
    if (fault === "hang") window.isHanging = true;
    else post.call(this, fault ? { ...message, data: { ...message.data, source: "FAIL" } } : message);
  };
}`;

test("a failed write is shown, changes nothing and keeps what was typed", async ({
  page,
  server,
}) => {
  await page.addInitScript(TAMPER_WITH_COMMITS);
  await startInNote(page, server, { words: ["leaf"] });
  await press(page, "Add words");
  await openRow(page, "Add a word");
  await page.evaluate(`window.commitFault = "fail"`);
  await typeWords(page, "root");
  await expect(status(page, "That couldn’t be saved")).toBeVisible();
  await expect(textbox(page, "Word or phrase")).toHaveValue("root");
  await expect(button(page, "Filter: All · 1")).toBeVisible();

  await page.evaluate("delete window.commitFault");
  await page.keyboard.press("Enter");
  await expect(button(page, "Filter: All · 2")).toBeVisible();
});

test("closing the app in mid-write leaves the notebook as it was", async ({
  server,
  openDevice,
}) => {
  const page = await openDevice();
  await page.addInitScript(TAMPER_WITH_COMMITS);
  await startInNote(page, server, { words: numberedTerms(500) });
  await goOffline(page);
  await page.evaluate(`window.commitFault = "hang"`);
  await press(page, "Note options", "Select words", "Select all", "Delete");
  await page.waitForFunction(() => "isHanging" in window);

  await page.reload();
  await expect(button(page, "Filter: All · 500")).toBeVisible();
  const star = page.getByRole("checkbox", { name: "Highlight word 1", exact: true });
  await star.click();
  await expect(star).toBeChecked();
});

test("a crash in one screen offers the way back", async ({ page, server }) => {
  await startInNote(page, server, { words: ["leaf", "root"] });
  await expect(row(page, "leaf")).toBeVisible();
  await page.evaluate("window.collator = Intl.Collator; delete Intl.Collator");
  await press(page, /^Sort/);
  await page.getByRole("radio", { name: "Alphabetical" }).click();
  await expect(page.getByRole("heading", { name: "Something went wrong here" })).toBeVisible();

  await page.evaluate("void (Intl.Collator = window.collator)");
  await press(page, "Go to Library");
  await openRow(page, "Chapter 1");
  await expect(row(page, "leaf")).toBeVisible();
});
