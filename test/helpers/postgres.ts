import { randomBytes } from "node:crypto";
import {
  administer,
  createDatabase,
  developmentDatabaseUrl,
  quotedDatabaseName,
  siblingDatabaseUrl,
} from "@/dev/postgres";
import { withAdvice } from "@/dev/postgres-advice";

/** Creates an empty database beside the development one, and returns its address. */
export async function createTestDatabase(): Promise<string> {
  const name = `gleanleaf_test_${randomBytes(6).toString("hex")}`;
  const url = siblingDatabaseUrl(developmentDatabaseUrl(), name);
  await createDatabase(url).catch((error: Error) => {
    throw withAdvice(error, url);
  });
  return url;
}

export function dropTestDatabase(url: string): Promise<void> {
  return administer(url, `DROP DATABASE IF EXISTS ${quotedDatabaseName(url)} WITH (FORCE)`);
}

/** Cuts every connection to this one database and refuses new ones, until the result is called. */
export async function takeDatabaseDown(url: string): Promise<() => Promise<void>> {
  const name = quotedDatabaseName(url);
  await administer(url, `ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
  await administer(
    url,
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE '"' || datname || '"' = '${name}'`
  );
  return () => administer(url, `ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
}
