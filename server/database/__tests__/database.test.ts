import { readdirSync } from "node:fs";
import path from "node:path";
import { sql } from "kysely";
import { outcomeOf } from "@/test/helpers/api-caller";
import { createTestDatabase, dropTestDatabase, takeDatabaseDown } from "@/test/helpers/postgres";
import { startTestServer } from "@/test/helpers/server";
import { openDatabase } from "../database";
import { migrate } from "../migrate";
import { isDatabaseOutage } from "../outage";

test("servers that start together run every migration, each once", async () => {
  const url = await createTestDatabase();
  const first = openDatabase(url);
  const databases = [first, openDatabase(url), openDatabase(url), openDatabase(url)];
  try {
    await Promise.all(databases.map(migrate));
    const { rows } = await sql<{
      name: string;
    }>`SELECT name FROM kysely_migration ORDER BY name`.execute(first);
    const files = readdirSync(path.join(__dirname, "../migrations"));
    expect(rows.map(({ name }) => `${name}.ts`)).toEqual(files.sort());
  } finally {
    await Promise.all(databases.map((database) => database.destroy()));
    await dropTestDatabase(url);
  }
});

test("without PostgreSQL the server answers 503, and recovers by itself", async () => {
  const server = await startTestServer({ log: undefined });
  const learner = await server.signIn();
  const check = async () => [
    outcomeOf(await server.get("/health")),
    outcomeOf(await learner.get("/account")),
  ];
  let bringBack = async () => {};
  try {
    const interrupted = server.database.transaction().execute(async (transaction) => {
      await transaction.deleteFrom("users").execute();
      bringBack = await takeDatabaseDown(server.databaseUrl);
    });
    expect(await interrupted.catch(isDatabaseOutage)).toBe(true);
    expect(await check()).toEqual(["503 database_unavailable", "503 database_unavailable"]);
    await bringBack();
    expect(await check()).toEqual(["200", "200"]);
  } finally {
    await server.close();
  }
});
