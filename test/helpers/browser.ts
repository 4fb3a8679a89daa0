import { test as base, type Page } from "@playwright/test";
import { launchDevice, type DeviceOptions } from "./browser-device";
import { startAppServer, type AppServer } from "./browser-server";
import type { TestServerOptions } from "./server";

export { expect } from "@playwright/test";

interface Fixtures {
  /** For `test.use`: parts that replace the server's usual ones, such as `{ models: [] }`. */
  serverOptions: TestServerOptions;
  /** This test's own server and database. `page.goto("/")` opens the app on it. */
  server: AppServer;
  /** Opens another device on the same server. It is closed after the test. */
  openDevice: (options?: DeviceOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  async server({ serverOptions }, provide) {
    const server = await startAppServer(serverOptions);
    await provide(server);
    await server.close();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  async openDevice({ server }, provide) {
    const pages: Page[] = [];
    await provide(async (options) => {
      const page = await launchDevice(server.url, options);
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },
});
