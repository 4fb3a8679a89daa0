import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { precompress } from "@/scripts/web-build/compress";
import { outcomeOf } from "@/test/helpers/api-caller";
import { startTestServer, type TestServer } from "@/test/helpers/server";

const HASH = "0123456789abcdef0123456789abcdef";
const HASHED_FILES = [`_expo/entry-${HASH}.js`, `assets/node_modules/@fonts/Serif.${HASH}.ttf`];
const asBrowser = { headers: { accept: "text/html", "accept-encoding": "gzip, br" } };
let folder: string;
let server: TestServer;

beforeAll(async () => {
  folder = await mkdtemp(path.join(tmpdir(), "gleanleaf-"));
  for (const name of ["index.html", "service-worker.js", ...HASHED_FILES]) {
    await mkdir(path.dirname(path.join(folder, name)), { recursive: true });
    await writeFile(path.join(folder, name), name);
  }
  await precompress(folder);
  server = await startTestServer({ webBuild: folder });
});
afterAll(() => Promise.all([server.close(), rm(folder, { recursive: true })]));

test.each(["/", "/sign-in?ticket=a.b", "/note/42", "/scan/review"])(
  "%s opens the app, which is checked for a new version each time",
  async (address) => {
    const response = await fetch(server.url + address, asBrowser);
    expect([response.status, await response.text()]).toEqual([200, "index.html"]);
    expect(response.headers.get("content-type")).toMatch(/^text\/html/);
    expect(response.headers.get("cache-control")).toBe("no-cache");
    expect(response.headers.get("content-security-policy")).toMatch(/^default-src 'self';/);
  }
);

test.each(HASHED_FILES)("%s is compressed and cached for good", async (name) => {
  const response = await fetch(`${server.url}/${name}`, asBrowser);
  expect(await response.text()).toBe(name);
  expect(response.headers.get("content-encoding")).toBe("br");
  expect(response.headers.get("vary")).toMatch(/accept-encoding/i);
  expect(response.headers.get("cache-control")).toContain("immutable");
});

test("the service worker is never cached", async () => {
  const response = await fetch(`${server.url}/service-worker.js`);
  expect(response.headers.get("cache-control")).toBe("no-cache");
});

test("unknown calls and missing files are 404s, not the app", async () => {
  const typedIn = await fetch(`${server.url}/sync/nothing`, asBrowser);
  expect(outcomeOf({ status: typedIn.status, body: await typedIn.json() })).toBe("404 not_found");
  expect(outcomeOf(await server.get("/_expo/gone.js"))).toBe("404 not_found");
  expect(outcomeOf(await server.post("/note/42", {}))).toBe("404 not_found");
});
