import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { newEmail, type TestServer } from "./server";

/** Opens the app on the Sign-in screen, past the tutorial if that shows. */
export async function openSignIn(page: Page): Promise<void> {
  const skip = page.getByRole("button", { name: "Skip", exact: true });
  const address = page.getByRole("textbox", { name: "E-mail address" });
  await page.goto("/");
  await expect(skip.or(address)).toBeVisible();
  if (await skip.isVisible()) {
    await skip.click();
  }
  await expect(address).toBeVisible();
}

/** Signs in as a learner does, with the code from the real mail, and ends in the Library. */
export async function signIn(page: Page, server: TestServer, email = newEmail()): Promise<string> {
  await openSignIn(page);
  await page.getByRole("textbox", { name: "E-mail address" }).fill(email);
  await page.getByRole("button", { name: "Get a code" }).click();
  const code = page.getByRole("textbox", { name: "Six-digit code" });
  await expect(code).toBeVisible();
  await code.fill(server.mailbox.codeFor(email) ?? "");
  await expect(page.getByRole("heading", { name: "Library", exact: true })).toBeVisible();
  return email;
}

/** Text that is still fading in would count as too faint. */
export async function waitForFades(page: Page): Promise<void> {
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
