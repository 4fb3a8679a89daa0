import type { Page } from "@playwright/test";

import { INTERFACE_LANGUAGES } from "@/domain/languages";
import { TUTORIAL_CARDS } from "@/domain/tutorial/lesson";
import { RESOURCES } from "@/locales";
import { expectNoAxeViolations } from "@/test/helpers/app";
import { expect, test } from "@/test/helpers/browser";
import { button } from "@/test/helpers/notebook-screens";

for (const language of INTERFACE_LANGUAGES) {
  test.describe(`in ${language}`, () => {
    const { tutorial, scan, note } = RESOURCES[language].translation;
    test.use({ locale: language, contextOptions: { reducedMotion: "reduce" } });

    /** Calls `check` on each card, before and after clicking its first control. */
    async function checkEachCard(page: Page, check: () => Promise<void>) {
      await page.goto("/");
      const card = page.getByRole("tabpanel");
      const controls = {
        scan: button(page, scan.takePhoto),
        notes: card.getByRole("checkbox").last(),
        hide: card.getByRole("checkbox", { name: note.hideModes.meanings }),
        test: button(page, tutorial.flashcard.reveal),
      };
      for (const [index, name] of TUTORIAL_CARDS.entries()) {
        await page.getByRole("tab").nth(index).click();
        await expect(card.getByRole("heading")).toHaveText(tutorial[name].title);
        await expect(card).toBeInViewport({ ratio: 1 });
        await check();
        await controls[name].click();
        await check();
      }
    }

    for (const colorScheme of ["light", "dark"] as const) {
      test(`axe finds no violation on any card, ${colorScheme}`, async ({ page }) => {
        await page.emulateMedia({ colorScheme });
        await checkEachCard(page, () => expectNoAxeViolations(page));
      });
    }

    test("no text is clipped on a small phone, in landscape or at 200% zoom", async ({ page }) => {
      const sizes = [
        [320, 568],
        [568, 320],
        [195, 422],
      ] as const;
      for (const [width, height] of sizes) {
        await page.setViewportSize({ width, height });
        await checkEachCard(page, async () => expect(await findClippedTexts(page)).toEqual([]));
        await expect(button(page, tutorial.skip)).toBeInViewport({ ratio: 1 });
        await expect(button(page, tutorial.finish)).toBeInViewport({ ratio: 1 });
      }
    });
  });
}

/**
 * Returns the accessible texts that overflow their element or the viewport's width. IPA readings
 * (prefix "/") are excluded, because a row truncates them by design.
 */
function findClippedTexts(page: Page): Promise<string[]> {
  return page.locator("[dir=auto]:not([aria-hidden=true] *)").evaluateAll((texts) =>
    texts
      .filter((text) => {
        const { left, right, width } = text.getBoundingClientRect();
        const overflows =
          text.scrollWidth > text.clientWidth + 1 || text.scrollHeight > text.clientHeight + 8;
        return width > 1 && (overflows || left < 0 || right > window.innerWidth);
      })
      .map((text) => text.textContent ?? "")
      .filter((text) => !text.startsWith("/"))
  );
}
