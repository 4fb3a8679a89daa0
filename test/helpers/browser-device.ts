import { chromium, type BrowserContextOptions, type Page } from "@playwright/test";
import { chromiumOptions, PHONE } from "./chromium";

export interface DeviceOptions extends BrowserContextOptions {
  /** More flags for Chromium, such as those of its fake camera. */
  args?: string[];
}

/**
 * A browser of its own, with a profile on disk that goes when its context is closed. SQLite is many
 * times faster there than in Playwright's usual in-memory context.
 */
export async function launchDevice(baseURL: string, options: DeviceOptions = {}): Promise<Page> {
  const context = await chromium.launchPersistentContext("", {
    ...PHONE,
    baseURL,
    ...options,
    ...chromiumOptions(options.args),
  });
  return context.pages()[0] ?? context.newPage();
}

/** Airplane mode, once the device has had the moment online that it needs to keep the app. */
export async function goOffline(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
}

export function goOnline(page: Page): Promise<void> {
  return page.context().setOffline(false);
}
