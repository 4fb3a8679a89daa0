import { expectNoAxeViolations } from "@/test/helpers/app";
import { expect, test } from "@/test/helpers/browser";
import {
  button,
  openRow,
  press,
  row,
  shownTerms,
  startInNote,
  status,
  textbox,
} from "@/test/helpers/notebook-screens";

test("acceptance check 10: WordReference opens on the term, and typing is kept", async ({
  page,
  server,
  context,
}) => {
  await context.route("https://www.wordreference.com/**", (route) =>
    route.fulfill({ body: "An entry" })
  );
  await startInNote(page, server, { lang: "es", words: ["niño"] });
  await openRow(page, "niño");
  await press(page, /^Meaning:/);
  await page.keyboard.type("child");
  const [outside] = await Promise.all([context.waitForEvent("page"), press(page, "WordReference")]);
  await expect(outside).toHaveURL("https://www.wordreference.com/esen/ni%C3%B1o");
  await outside.close();
  await expect(textbox(page, "Meaning")).toHaveValue("child");
});

test("typing survives Back and a restart, without Done", async ({ page, server }) => {
  await startInNote(page, server, { words: [{ term: "leaf", meaning: "hoja" }] });
  await openRow(page, "leaf");
  await press(page, "Meaning: hoja");
  await page.keyboard.type(" verde");
  await expectNoAxeViolations(page);
  await press(page, "Back");
  await expect(row(page, "leaf")).toContainText("hoja verde");

  await openRow(page, "leaf");
  await press(page, /^Memo:/);
  await textbox(page, "Memo").fill("<b>plural</b>: leaves");
  await expect(page.getByText("Yours")).toHaveCount(2);
  await page.reload();
  await expect(button(page, "Memo: <b>plural</b>: leaves")).toBeVisible();
});

test("text past the limit is explained beside its field, and not cut", async ({ page, server }) => {
  await startInNote(page, server, { words: [{ term: "leaf", meaning: "hoja" }] });
  await openRow(page, "leaf");
  await press(page, "Meaning: hoja");
  await textbox(page, "Meaning").fill("𠮟".repeat(303));
  await press(page, "Done");
  await expect(page.getByRole("alert")).toHaveText("3 characters too long. The limit is 300.");
  await expect(textbox(page, "Meaning")).toHaveValue("𠮟".repeat(303));
  await press(page, "Back");
  await expect(status(page, "The last change wasn’t saved.")).toBeVisible();
  await expect(row(page, "leaf")).toContainText("hoja");
});

test("the term is a draft until Done or Back, and only then checked", async ({ page, server }) => {
  await startInNote(page, server, { words: ["car", "ca"] });
  await openRow(page, "ca");
  await press(page, "Term: ca");
  await page.keyboard.type("r");
  await expect(page.getByRole("alert")).toBeHidden();
  await page.keyboard.press("Enter");
  await expect(page.getByRole("alert")).toHaveText("This note already has that word.");
  await page.keyboard.type("t");
  await page.goBack();
  await expect.poll(() => shownTerms(page)).toEqual(["car", "cart"]);
});

test("examples are added, edited and removed", async ({ page, server }) => {
  await startInNote(page, server, {
    words: [{ term: "leaf", examples: ["A leaf fell.", "Turn the leaf."] }],
  });
  await openRow(page, "leaf");
  await press(page, "Add an example");
  await page.keyboard.type("Gold leaf.");
  await press(page, "Example 1: A leaf fell.");
  await textbox(page, "Example 1").clear();
  await page.keyboard.type("One leaf.");
  await press(page, "Example 2: Turn the leaf.", "Remove");
  await expect(button(page, /^Example/)).toHaveText(["One leaf.", "Gold leaf."]);
  await press(page, "Undo");
  await expect(button(page, /^Example/)).toHaveText(["One leaf.", "Turn the leaf.", "Gold leaf."]);
  await expect(button(page, "Add an example")).toBeHidden();
});

test("the speaker waits for its voice, then says the kana or the term", async ({
  page,
  server,
}) => {
  const spoken: string[] = [];
  await page.exposeFunction("hear", (utterance: string) => spoken.push(utterance));
  await page.addInitScript(`
    speechSynthesis.getVoices = () => window.voices ?? [];
    speechSynthesis.speak = ({ text, lang }) => hear(text + " " + lang);`);
  await startInNote(page, server, {
    lang: "ja",
    words: [
      { term: "辛い", reading: "つらい" },
      { term: "leaf", lang: "en", reading: "/liːf/" },
    ],
  });
  await openRow(page, "辛い");
  await expect(page.getByText("install a voice for Japanese")).toBeVisible();
  await expect(button(page, "Pronounce")).toBeDisabled();

  await page.evaluate(
    `window.voices = ["ja-JP", "en-GB", "en-US"].map((lang) => ({ lang, name: lang, voiceURI: lang }))`
  );
  await press(page, "Pronounce", "Next");
  await expect(button(page, "Term: leaf")).toBeVisible();
  await press(page, "Pronounce");
  await expect.poll(() => spoken).toEqual(["つらい ja-JP", "leaf en-US"]);
});
