import { existsSync } from "node:fs";
import { userInfo } from "node:os";
import { Client, DatabaseError, escapeIdentifier } from "pg";
import { readEnvironment } from "@/server/settings/settings";

const SOCKET_FOLDERS = ["/var/run/postgresql", "/tmp"];
const NO_SUCH_DATABASE = "3D000";

/** The local server as psql reaches it: through its socket, as the OS user. */
function localDatabaseUrl(): string {
  const { PGHOST, PGPORT: port = "5432", PGUSER: user = userInfo().username } = process.env;
  const socketFolder = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${port}`));
  const query = new URLSearchParams({ host: PGHOST ?? socketFolder ?? "localhost", port, user });
  return `postgresql:///gleanleaf?${query}`;
}

/** DATABASE_URL from the environment or .env, or else the local server. Reads no other setting. */
export function developmentDatabaseUrl(): string {
  return readEnvironment().DATABASE_URL ?? localDatabaseUrl();
}

/** The address of another database on the same server. */
export function siblingDatabaseUrl(url: string, name: string): string {
  const sibling = new URL(url);
  sibling.pathname = `/${name}`;
  return sibling.href;
}

export function quotedDatabaseName(url: string): string {
  return escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
}

async function runOnce(url: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Runs a statement about the database at `url` from outside it. */
export function administer(url: string, statement: string): Promise<void> {
  return runOnce(siblingDatabaseUrl(url, "postgres"), statement);
}

export function createDatabase(url: string): Promise<void> {
  const name = quotedDatabaseName(url);
  return administer(url, `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await runOnce(url, "SELECT 1");
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === NO_SUCH_DATABASE)) {
      throw error;
    }
    await createDatabase(url);
  }
}
