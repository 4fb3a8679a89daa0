import { createTestDatabase, dropTestDatabase } from "@/test/helpers/postgres";
import { runProgram } from "@/test/helpers/server-process";
import { freePort, holdPort, type HeldPort } from "../ports";

let squatter: HeldPort;
let takenPort: string;
let databaseUrl: string;

beforeAll(async () => {
  squatter = await holdPort();
  takenPort = String(squatter.port);
  databaseUrl = await createTestDatabase();
});
afterAll(async () => {
  await squatter.release();
  await dropTestDatabase(databaseUrl);
});

async function lastWords(settings: Record<string, string>, appPort?: string) {
  const command = ["dev/main.ts", "--app-port", appPort ?? String(await freePort())];
  const program = await runProgram(command, { DATABASE_URL: databaseUrl, ...settings });
  const { exitCode, errorOutput } = await program.ended;
  expect(exitCode).toBe(1);
  return errorOutput.trim().split("\n").at(-1);
}

describe("npm run dev says in one line what to do", () => {
  test("when PostgreSQL does not answer", async () => {
    const line = await lastWords({ DATABASE_URL: `postgresql://learner@127.0.0.1:${takenPort}/a` });
    expect(line).toMatch(/^PostgreSQL does not answer at 127.0.0.1:\d+.*postgresql start/);
  });

  test("when PostgreSQL refuses the login", async () => {
    const url = new URL(databaseUrl);
    url.searchParams.set("user", "gleanleaf_nobody");
    const line = await lastWords({ DATABASE_URL: url.href });
    expect(line).toMatch(/^PostgreSQL refused.*createuser --createdb gleanleaf_nobody$/);
  });

  test("when a port is taken", async () => {
    expect(await lastWords({ PORT: takenPort })).toMatch(/^Port \d+ is taken.*set PORT/);
    expect(await lastWords({}, takenPort)).toMatch(/^Port \d+ is taken.*--app-port/);
  });
});
