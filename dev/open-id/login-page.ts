import { text } from "node:stream/consumers";
import type { Provider } from "oidc-provider";

function loginPage(name: string, suggestedEmail: string): string {
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Stand-in for ${name}</title>
<style>
  body { font: 17px/1.5 system-ui; max-width: 22rem; margin: 12vh auto; padding: 0 1.25rem }
  input, button { font: inherit; box-sizing: border-box; width: 100%; padding: .6rem; margin: .3rem 0 }
</style>
<main>
  <h1>Stand-in for ${name}</h1>
  <p>This provider runs on your computer and believes any address.</p>
  <form method="post">
    <label>E-mail <input name="email" type="email" value="${suggestedEmail}" required></label>
    <button>Continue</button>
    <button name="cancel" formnovalidate>Cancel</button>
  </form>
</main>`;
}

/** Asks for an address and no password, and signs in whoever is named. */
export function addLoginPage(provider: Provider, name: string, suggestedEmail: string): void {
  provider.use(async (context, next) => {
    if (!context.path.startsWith("/interaction/")) {
      return next();
    }
    if (context.method === "GET") {
      context.body = loginPage(name, suggestedEmail);
      return;
    }
    const form = new URLSearchParams(await text(context.req));
    const result = form.has("cancel")
      ? { error: "access_denied" }
      : { select_account: {}, login: { accountId: form.get("email") ?? "" } };
    context.status = 303;
    context.redirect(await provider.interactionResult(context.req, context.res, result));
  });
}
