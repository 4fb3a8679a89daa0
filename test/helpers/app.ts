import AxeBuilder from "@axe-core/playwright";
import { expect as baseExpect, type Locator, type Page } from "@playwright/test";

import { firstSupported, INTERFACE_LANGUAGES } from "@/domain/languages";
import { RESOURCES } from "@/locales";

import { newEmail, type TestServer } from "./server";

// The benchmarks use these helpers too, without Playwright's configuration.
const expect = baseExpect.configure({ timeout: 20_000 });

/** The app's texts in the language that the page shows. */
async function getTranslations(page: Page) {
  await expect(page.getByRole("heading").first()).toBeVisible();
  const tag = await page.evaluate(() => document.documentElement.lang);
  return RESOURCES[firstSupported([tag], INTERFACE_LANGUAGES)].translation;
}

/** Opens the app on the Sign-in screen, past the tutorial if that shows. */
export async function openSignIn(page: Page): Promise<void> {
  await page.goto("/");
  const translations = await getTranslations(page);
  const skip = page.getByRole("button", { name: translations.tutorial.skip, exact: true });
  const address = page.getByRole("textbox", { name: translations.signIn.email });
  await expect(skip.or(address)).toBeVisible();
  if (await skip.isVisible()) {
    await skip.click();
  }
  await expect(address).toBeVisible();
}

/** Asks for a code on the Sign-in screen, and gives the field to type it in. */
export async function askForCode(page: Page, email: string) {
  const translations = (await getTranslations(page)).signIn;
  const field = page.getByRole("textbox", { name: translations.code });
  await page.getByRole("textbox", { name: translations.email }).fill(email);
  await page.getByRole("button", { name: translations.getCode }).click();
  await expect(field).toBeVisible();
  return field;
}

/** Signs in as a learner does, with the code from the real mail, and ends in the Library. */
export async function signIn(page: Page, server: TestServer, email = newEmail()): Promise<string> {
  await openSignIn(page);
  const { tabs } = await getTranslations(page);
  const field = await askForCode(page, email);
  await field.fill(server.mailbox.codeFor(email) ?? "");
  await expect(page.getByRole("heading", { name: tabs.library, exact: true })).toBeVisible();
  return email;
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole("tab", { name }).click();
}

/** Presses Tab until `target` has focus. `target` need not be rendered at first. */
export async function focusWithTab(page: Page, target: Locator): Promise<void> {
  await expect(async () => {
    await page.keyboard.press("Tab");
    expect(await target.and(page.locator(":focus")).count()).toBe(1);
  }).toPass({ intervals: [100], timeout: 60_000 });
}

/** Text that is still fading in would count as too faint. */
async function waitForFades(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    [...document.querySelectorAll<HTMLElement>('[style*="opacity"]')].every(
      (element) => Number.isInteger(Number(element.style.opacity)) || !element.innerText
    )
  );
}

export async function expectNoAxeViolations(page: Page): Promise<void> {
  await expect(async () => {
    await waitForFades(page);
    const { violations } = await new AxeBuilder({ page }).analyze();
    const faults = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 200)}`)
    );
    expect(faults).toEqual([]);
    // A fade that had not begun when the page was read gets one more look.
  }).toPass({ timeout: 20_000 });
}
