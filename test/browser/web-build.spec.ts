import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { TEST_LOGIN } from "@/dev/open-id/providers";
import { expect, test } from "@/test/helpers/browser";
import { goOffline } from "@/test/helpers/browser-device";
import { webBuild } from "@/test/helpers/web-build";

function builtFiles(pattern: RegExp): string[] {
  return readdirSync(webBuild(), { recursive: true, encoding: "utf8" }).filter((name) =>
    pattern.test(name)
  );
}

test("the app starts under its security policy and asks no other host for anything", async ({
  page,
  server,
}) => {
  const origins = new Set<string>();
  const errors: string[] = [];
  page.context().on("request", (request) => origins.add(new URL(request.url()).origin));
  page.on("pageerror", (error) => errors.push(error.message));
  page.on("console", (message) => message.type() === "error" && errors.push(message.text()));

  await page.goto("/");
  await expect(page.getByRole("button").first()).toBeVisible();

  expect(errors).toEqual([]);
  expect([...origins]).toEqual([server.url]);
});

test("with no network the app reopens and has all its files, but no cached API", async ({
  page,
  server,
}) => {
  const canFetch = (address: string) =>
    page.evaluate(
      (url) =>
        fetch(url, { cache: "no-store" }).then(
          (response) => response.ok,
          () => false
        ),
      address
    );
  await page.goto("/");
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  expect(await canFetch("/auth/providers")).toBe(true);
  await goOffline(page);
  await server.stop();

  await page.goto("/settings");
  await expect(page.getByRole("button").first()).toBeVisible();
  for (const name of builtFiles(/\.(js|wasm|ttf|png)$/)) {
    expect(await canFetch(`/${name}`), name).toBe(name !== "service-worker.js");
  }
  expect(await canFetch("/auth/providers")).toBe(false);
});

test("no bundle holds the test login or a development server's address", () => {
  const bundles = builtFiles(/\.js$/).map((name) => readFileSync(path.join(webBuild(), name)));

  expect(bundles.length).toBeGreaterThan(0);
  for (const trace of [TEST_LOGIN, "Stand-in", "127.0.0.1:", "localhost:3000"]) {
    expect(
      bundles.some((bundle) => bundle.includes(trace)),
      trace
    ).toBe(false);
  }
});
