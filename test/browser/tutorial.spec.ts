import type { Locator, Page } from "@playwright/test";

import { RESOURCES } from "@/locales";
import { focusWithTab, signIn } from "@/test/helpers/app";
import { expect, test } from "@/test/helpers/browser";
import { goOffline } from "@/test/helpers/browser-device";
import {
  button,
  openRow,
  press,
  row,
  shownTerms,
  signInWithNotes,
  status,
  swipe,
  textbox,
  wordRows,
} from "@/test/helpers/notebook-screens";
import { createPlaceholderAi } from "@/test/helpers/placeholder-ai";
import { swipeByTouch } from "@/test/helpers/touch";

const DEFAULT_TERMS = ["dusk", "faint", "scent", "rain", "lingers", "orchard"];

const getCard = (page: Page) => page.getByRole("tabpanel");
const getHeadline = (page: Page) => getCard(page).getByRole("heading").first();
const getCheckbox = (page: Page, name: string) => page.getByRole("checkbox", { name, exact: true });
const getReviewList = (page: Page) => page.getByRole("group", { name: "To review" });

async function expectCard(page: Page, position: number) {
  await expect(getCard(page)).toHaveAccessibleName(new RegExp(`^Card ${position} of 4`));
  await expect(getCard(page)).toBeInViewport({ ratio: 1 });
}

async function openCard(page: Page, position: number) {
  await page.getByRole("tab", { name: `Card ${position} of 4` }).click();
  await expectCard(page, position);
}

async function toggleChips(page: Page, ...names: string[]) {
  for (const name of names) {
    await getCheckbox(page, name).press("Space");
  }
}

async function selectLanguage(page: Page, label: "I’m studying" | "Meanings in", language: string) {
  await press(page, new RegExp(`^${label}`));
  await page.getByRole("radio", { name: language }).click();
}

async function editMeaning(page: Page, term: string, meaning: string) {
  await openRow(page, term);
  await textbox(page, "Meaning").fill(meaning);
  await press(page, "Done");
}

const expectSignIn = (page: Page) => expect(textbox(page, "E-mail address")).toBeVisible();

test.beforeEach(({ page }) => page.goto("/"));

test("acceptance check 1: after the tutorial and sign-in, Home is empty", async ({
  page,
  server,
}) => {
  await press(page, "Take photo", "Next");
  await getCheckbox(page, "Highlight scent").click();
  await press(page, "Next", "Next", "Tap to reveal", "Missed", "Get started");
  await expectSignIn(page);
  const email = await signIn(page, server);

  await expect(page.getByText("No notes yet – scan a page or add a word")).toBeVisible();
  const pulled = await (await server.signIn({ email })).get("/sync/pull");
  expect(pulled.body).toMatchObject({ folders: [], notes: [], words: [] });
});

test("the shutter shows the words as chips, with stop-words deselected", async ({ page }) => {
  await press(page, "Take photo");
  await expect(page.getByRole("checkbox", { checked: true })).toHaveText(DEFAULT_TERMS);
  await expect(page.getByRole("checkbox", { checked: false })).toHaveText([
    "at",
    "the",
    "of",
    "in",
  ]);
});

test("the selected chips become the rows of the Notes card", async ({ page }) => {
  await press(page, "Take photo");
  await toggleChips(page, "dusk", "rain", "lingers", "of");
  await press(page, "Next");
  await expect(row(page, "orchard")).toContainText("a field of fruit trees");
  expect(await shownTerms(page)).toEqual(["faint", "scent", "of", "orchard"]);
});

test("an edited meaning is marked as the learner's", async ({ page }) => {
  await openCard(page, 2);
  await expect(row(page, "faint")).toContainText("barely noticeable");
  await editMeaning(page, "faint", "weak");
  await expect(wordRows(page).nth(1)).toHaveText(/faint.*weak.*Yours/);
});

test("edits persist to the later cards", async ({ page }) => {
  await openCard(page, 2);
  await getCheckbox(page, "Highlight scent").click();
  await editMeaning(page, "dusk", "twilight");
  await openCard(page, 3);
  await expect(getCheckbox(page, "Highlight scent")).toBeChecked();
  await openCard(page, 4);
  await press(page, "Tap to reveal");
  await expect(getCard(page)).toContainText("twilight");
});

test("the Hide card reveals only the tapped meaning", async ({ page }) => {
  await openCard(page, 3);
  await getCheckbox(page, "Hide meanings").click();
  await expect(getCard(page)).not.toContainText("barely noticeable");
  await openRow(page, "faint");
  await expect(getCard(page)).toContainText("barely noticeable");
  await expect(getCard(page)).not.toContainText("a pleasant smell");
});

test("the Test card accepts no answer before the reveal", async ({ page }) => {
  await openCard(page, 4);
  await expect(button(page, "Missed")).toBeDisabled();
  await press(page, "Tap to reveal");
  await expect(button(page, "Missed")).toBeEnabled();
});

test("Next alone leads through it, with no network", async ({ page }) => {
  await goOffline(page);
  await page.reload();
  await press(page, "Next");
  await expect(wordRows(page)).toContainText(DEFAULT_TERMS);
  await press(page, "Next", "Next", "Get started");
  await expectSignIn(page);
});

test("Skip leads to Sign-in, and the tutorial does not return", async ({ page }) => {
  await press(page, "Next", "Skip");
  await expectSignIn(page);
  await page.goto("/");
  await expectSignIn(page);
});

test.describe("with touch input", () => {
  test.use({ hasTouch: true });

  test("swipes turn the cards both ways, and stop at either end", async ({ page }) => {
    const swipes = [
      [200, 1],
      [-200, 2],
      [-200, 3],
      [200, 2],
      [-200, 3],
      [-200, 4],
      [-200, 4],
    ] as const;
    for (const [distance, position] of swipes) {
      await swipeByTouch(getHeadline(page), distance);
      await expectCard(page, position);
    }
    await button(page, "Get started").tap();
    await expectSignIn(page);
  });

  test("a swipe on a row acts on its word, and does not turn the card", async ({ page }) => {
    await openCard(page, 2);
    await swipeByTouch(row(page, "faint"), 200);
    await expect(getCheckbox(page, "Highlight faint")).toBeChecked();
    // A flick crosses the row's threshold and the pager's in the same event.
    await swipeByTouch(row(page, "scent"), 200, 2);
    await expect(getCheckbox(page, "Highlight scent")).toBeChecked();
    await swipeByTouch(row(page, "dusk"), -200);
    await expect(row(page, "dusk")).toBeHidden();
    await press(page, "Undo");
    await expect(row(page, "dusk")).toBeVisible();
    await expectCard(page, 2);
  });
});

test("a mouse swipe does not press the control that it starts on", async ({ page }) => {
  await openCard(page, 4);
  await swipe(page, button(page, "Tap to reveal"), 180);
  await expectCard(page, 3);
  await press(page, "Next", "Tap to reveal");
  await expect(getCard(page)).toContainText("the last light of the day");
});

test("the keyboard alone tries every card", async ({ page }) => {
  async function activateControl(target: Locator) {
    await focusWithTab(page, target);
    await page.keyboard.press("Space");
  }
  await activateControl(button(page, "Take photo"));
  await activateControl(getCheckbox(page, "dusk"));
  await page.keyboard.press("ArrowRight");

  await activateControl(row(page, "faint"));
  await expect(textbox(page, "Meaning")).toBeFocused();
  await page.keyboard.press("ControlOrMeta+A");
  await page.keyboard.type("wek");
  await page.keyboard.press("ArrowLeft");
  await page.keyboard.type("a");
  await page.keyboard.press("Escape");
  await expectCard(page, 2);
  await expect(row(page, "faint")).toContainText("weak");
  await page.keyboard.press("ArrowRight");

  await activateControl(getCheckbox(page, "Hide meanings"));
  await activateControl(row(page, "faint"));
  await expect(status(page, "It hides again by itself")).toBeVisible();
  await page.keyboard.press("ArrowLeft");
  await expectCard(page, 2);
  // Escape is the web equivalent of Android's back button.
  await page.keyboard.press("Escape");
  await expectCard(page, 1);
  await activateControl(page.getByRole("tab", { name: "Card 4 of 4" }));

  await activateControl(button(page, "Tap to reveal"));
  await activateControl(button(page, "Missed"));
  await expect(getReviewList(page)).toContainText("faint");
  await expectCard(page, 4);
  await activateControl(button(page, "Get started"));
  await expectSignIn(page);
});

test("screen readers hear the card's position, and reach no other card", async ({ page }) => {
  await press(page, "Next");
  await expect(status(page, "Card 2 of 4: Keep your words")).toBeAttached();
  await expect(page.getByRole("tab", { selected: true })).toHaveAccessibleName(/^Card 2 of 4/);
  await expect(page.getByRole("heading")).toHaveText(["Gleanleaf", "Keep your words"]);
});

test("closed halfway, it resumes at that card with the same choices", async ({ page }) => {
  await selectLanguage(page, "I’m studying", "Spanish");
  await press(page, "Take photo");
  await toggleChips(page, "atardecer", "suave", "mece");
  await openCard(page, 3);
  await page.goto("/");
  await expectCard(page, 3);
  expect(await shownTerms(page)).toEqual(["brisa", "hojas", "huerto"]);
});

test("choosing no word, or deleting them all, leaves something to try", async ({ page }) => {
  await press(page, "Take photo");
  await toggleChips(page, ...DEFAULT_TERMS);
  await openCard(page, 2);
  expect(await shownTerms(page)).toEqual(DEFAULT_TERMS);

  await openCard(page, 1);
  await toggleChips(page, "rain");
  await openCard(page, 2);
  await swipe(page, row(page, "rain"), -150);
  await expect(wordRows(page)).toHaveCount(0);
  await openCard(page, 4);
  await expect(getCard(page)).toContainText("rain");
  await openCard(page, 3);
  await press(page, "Bring the words back");
  await expect(row(page, "rain")).toBeVisible();
});

test("a missed word is reviewed alone, until it is known", async ({ page }) => {
  await press(page, "Take photo");
  await toggleChips(page, ...DEFAULT_TERMS.slice(2));
  await openCard(page, 4);
  await press(page, "Tap to reveal", "Knew it", "Tap to reveal", "Missed");
  await expect(getCard(page)).toContainText("You knew 1 of 2");
  await press(page, "Review mistakes", "Tap to reveal");
  await expect(getCard(page)).toContainText("barely noticeable");
  await press(page, "Knew it");
  await expect(getCard(page)).toContainText("You knew 1 of 1");
  await expect(getReviewList(page)).not.toContainText("faint");
});

test("the samples follow the two languages, and a new account starts with them", async ({
  page,
  server,
}) => {
  await selectLanguage(page, "I’m studying", "Japanese");
  await selectLanguage(page, "Meanings in", "Français");
  await openCard(page, 2);
  await expect(row(page, "庭")).toHaveText(/にわ.*garden/);
  await expect(getCard(page)).toContainText("Your own words get meanings in Français");
  await openCard(page, 1);
  await selectLanguage(page, "Meanings in", "Español");
  await openCard(page, 2);
  await expect(row(page, "庭")).toHaveText(/にわ.*jardín/);

  const { user } = await server.signIn({ email: await signIn(page, server) });
  expect(user).toMatchObject({ studyLang: "ja", nativeLang: "es", tutorialDone: true });
});

test("reopened from Settings, it returns there, resets the tips and leaves the account alone", async ({
  page,
  server,
}) => {
  await selectLanguage(page, "I’m studying", "Japanese");
  const settings = { studyLang: "zh", nativeLang: "ko" } as const;
  const account = await signInWithNotes(page, server, [{ words: ["leaf"] }], settings);
  const swipeTip = status(page, "Swipe right to highlight");
  await openRow(page, "Chapter 1");
  await expect(swipeTip).toBeVisible();

  await page.goto("/settings");
  await press(page, /tutorial/i);
  await expect(button(page, "I’m studying: Chinese")).toBeVisible();
  await expect(button(page, "Meanings in: 한국어")).toBeVisible();
  await selectLanguage(page, "I’m studying", "Spanish");
  await press(page, "Next", "Next", "Next", "Done");
  await expect(page.getByRole("heading", { name: "Settings", exact: true })).toBeVisible();
  await expect(button(page, /Chinese/)).toBeVisible();

  await page.goto("/");
  await openRow(page, "Chapter 1");
  await expect(swipeTip).toBeVisible();
  expect((await account.get("/account")).body).toMatchObject(settings);
});

test.describe("on a Korean device", () => {
  const ai = createPlaceholderAi();
  test.use({ locale: "ko-KR", serverOptions: { models: [ai] } });

  test("the first word's meaning is requested in Korean", async ({ page, server }) => {
    const { tutorial, library, quickAdd, common } = RESOURCES.ko.translation;
    await expect(button(page, "배우는 언어: 영어")).toBeVisible();
    await expect(button(page, "뜻 언어: 한국어")).toBeVisible();
    await press(page, tutorial.next);
    await expect(row(page, "orchard")).toContainText("과수원");
    await press(page, tutorial.next, tutorial.next, tutorial.finish);

    await signIn(page, server);
    await press(page, library.addWord, common.create);
    await textbox(page, quickAdd.term).fill("harvest");
    await page.keyboard.press("Enter");

    await expect(row(page, "harvest")).toContainText("meaning of harvest");
    expect(ai.requests.flat()).toContainEqual(
      expect.objectContaining({
        term: "harvest",
        nativeLang: "ko",
        missing: expect.arrayContaining(["meaning"]),
      })
    );
  });
});

test.describe("with reduced motion", () => {
  test.use({ contextOptions: { reducedMotion: "reduce" } });

  test("chips and meanings render without animation", async ({ page }) => {
    await press(page, "Take photo");
    const initialBounds = await getCheckbox(page, "orchard").boundingBox();
    await press(page, "Next");
    expect(await row(page, "orchard").innerText()).toContain("a field of fruit trees");
    await openCard(page, 1);
    expect(await getCheckbox(page, "orchard").boundingBox()).toEqual(initialBounds);
  });
});
