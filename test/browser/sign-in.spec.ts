import type { Page } from "@playwright/test";

import { SIGN_IN_CODE } from "@/domain/account";
import { HOUR } from "@/domain/clock";
import { askForCode, expectNoAxeViolations, openSignIn, openTab, signIn } from "@/test/helpers/app";
import { expect, test } from "@/test/helpers/browser";
import { button, press, status, textbox } from "@/test/helpers/notebook-screens";
import { newEmail } from "@/test/helpers/server";

const library = (page: Page) => page.getByRole("heading", { name: "Library" });

function otherThan(code: string | undefined, offset = 1): string {
  return String((Number(code) + offset) % 1_000_000).padStart(SIGN_IN_CODE.digits, "0");
}

test("a malformed address and a wrong code are explained, and the keyboard alone signs in", async ({
  page,
  server,
}) => {
  await openSignIn(page);
  await textbox(page, "E-mail address").fill("mina@example");
  await page.keyboard.press("Enter");
  await expect(page.getByRole("alert")).toContainText("Type a whole address");
  await expectNoAxeViolations(page);

  await textbox(page, "E-mail address").fill(" Mina＠Example.com ");
  await page.keyboard.press("Enter");
  const field = textbox(page, "Six-digit code");
  await expect(field).toBeFocused();
  await expect(field).toHaveAttribute("autocomplete", "one-time-code");
  const code = server.mailbox.codeFor("mina@example.com") ?? "";

  await page.keyboard.type("123");
  await page.keyboard.press("Enter");
  await expect(page.getByRole("alert")).toContainText("Type the six digits");
  await field.fill(otherThan(code));
  await expect(page.getByRole("alert")).toContainText("isn’t the code we sent");
  await expectNoAxeViolations(page);

  await field.fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(library(page)).toBeVisible();
  await page.reload();
  await expect(library(page)).toBeVisible();
});

test("an expired or used-up code leads to a new one", async ({ page, server }) => {
  const email = newEmail();
  await openSignIn(page);
  const field = await askForCode(page, email);
  await server.database
    .updateTable("sign_in_codes")
    .set({ created_at: new Date(Date.now() - HOUR / 2) })
    .execute();
  await field.fill(server.mailbox.codeFor(email) ?? "");
  await expect(page.getByRole("alert")).toContainText("has expired");
  await press(page, "Send a new code");
  await expect(status(page, "A new code is on its way")).toBeVisible();

  for (let tries = 1; tries <= SIGN_IN_CODE.tries + 1; tries++) {
    await field.fill(otherThan(server.mailbox.codeFor(email), tries));
    await expect(page.getByRole("alert")).toBeVisible();
  }
  await expect(page.getByRole("alert")).toContainText("Too many wrong tries");
  await press(page, "Send a new code");
  await expect(field).toHaveValue("");
  await field.fill(server.mailbox.codeFor(email) ?? "");
  await expect(library(page)).toBeVisible();
});

test("past the hour's codes it says how long to wait, and the address can be changed", async ({
  page,
  server,
}) => {
  const email = newEmail();
  for (let sent = 1; sent < SIGN_IN_CODE.perHour; sent++) {
    await server.post("/auth/code", { email });
  }
  await openSignIn(page);
  await askForCode(page, email);
  await press(page, "Send a new code");
  await expect(status(page, /Too many codes.*Try again in \d+ minutes/)).toBeVisible();

  await press(page, "Change address");
  await expect(textbox(page, "E-mail address")).toHaveValue(email);
  await askForCode(page, "other@example.com");
  await expect(page.getByText("other@example.com")).toBeVisible();
});

test("with the SMTP server or the API down it offers a retry, which works once they are back", async ({
  page,
  server,
}) => {
  const email = newEmail();
  await openSignIn(page);
  await server.mailbox.close();
  await textbox(page, "E-mail address").fill(email);
  await press(page, "Get a code");
  await expect(page.getByRole("alert")).toContainText("The e-mail couldn’t be sent");
  await server.mailbox.reopen();
  await press(page, "Try again");
  await expect(textbox(page, "Six-digit code")).toBeVisible();

  await server.stop();
  await textbox(page, "Six-digit code").fill(server.mailbox.codeFor(email) ?? "");
  await expect(page.getByRole("alert")).toContainText("The server can’t be reached");
  await server.start();
  await press(page, "Try again");
  await expect(library(page)).toBeVisible();
});

test("Google signs in at once, also after a cancelled try", async ({ page }) => {
  await openSignIn(page);
  await press(page, "Continue with Google", "Cancel");
  await expect(button(page, "Continue with Google")).toBeVisible();
  await expect(page.getByRole("alert")).toHaveCount(0);

  await press(page, "Continue with Google");
  await textbox(page, "E-mail").fill("mina@gmail.com");
  await press(page, "Continue");
  await openTab(page, "Settings");
  await expect(page.getByText("mina@gmail.com")).toBeVisible();
  expect(page.url()).not.toContain("ticket");
});

test("an address that Apple does not host is confirmed by a code, the first time only", async ({
  page,
  server,
}) => {
  const email = newEmail();
  async function visitApple() {
    await press(page, "Continue with Apple");
    await textbox(page, "E-mail").fill(email);
    await press(page, "Continue");
  }
  await openSignIn(page);
  await visitApple();
  await expect(page.getByText("confirm your address")).toContainText(email);
  await textbox(page, "Six-digit code").fill(server.mailbox.codeFor(email) ?? "");
  await openTab(page, "Settings");
  await press(page, "Sign out");

  await visitApple();
  await expect(library(page)).toBeVisible();
  expect(server.mailbox.mails).toHaveLength(1);
});

test("a failed or stale return from a provider is explained", async ({ page }) => {
  await openSignIn(page);
  await page.goto("/sign-in?error=provider_failed");
  await expect(page.getByRole("alert")).toContainText("didn’t go through");

  await press(page, "Continue with Google");
  await expect(textbox(page, "E-mail")).toBeVisible();
  await page.goto("/sign-in?ticket=stale");
  await expect(page.getByRole("alert")).toContainText("That sign-in has expired");
  await press(page, "Continue with Google", "Continue");
  await expect(library(page)).toBeVisible();
});

test("the privacy and credits pages open before sign-in", async ({ page }) => {
  await openSignIn(page);
  await textbox(page, "E-mail address").fill("mina@");
  await press(page, "Privacy");
  await expect(page.getByRole("heading", { name: "Photos" })).toBeVisible();
  await expectNoAxeViolations(page);
  await press(page, "Back");
  await expect(textbox(page, "E-mail address")).toHaveValue("mina@");

  await page.goto("/credits");
  await expect(button(page, /^JMdict/)).toContainText("CC BY-SA");
  await expect(button(page, /^Charis SIL/)).toBeVisible();
  await expectNoAxeViolations(page);
});

test.describe("on a server without providers", () => {
  test.use({ serverOptions: { signInProviders: [] } });

  test("only the e-mail code is on offer", async ({ page }) => {
    const answered = page.waitForResponse("**/auth/providers");
    await openSignIn(page);
    await answered;
    await expectNoAxeViolations(page);
    await expect(button(page, /^Continue with/)).toHaveCount(0);
  });
});

test.describe("on a Korean device", () => {
  test.use({ locale: "ko-KR" });

  test("the mail and a new account's meanings are Korean", async ({ page, server }) => {
    const email = await signIn(page, server);
    expect(server.mailbox.mails[0]?.subject).toContain("인증 코드");
    const { user } = await server.signIn({ email });
    expect(user).toMatchObject({ nativeLang: "ko", studyLang: "en", tutorialDone: true });
  });
});
