import { randomBytes } from "node:crypto";
import {
  administer,
  createDatabase,
  developmentDatabaseUrl,
  quotedDatabaseName,
  siblingDatabaseUrl,
} from "@/dev/postgres";

/** Creates an empty database beside the development one, and returns its address. */
export async function createTestDatabase(): Promise<string> {
  const name = `gleanleaf_test_${randomBytes(6).toString("hex")}`;
  const url = siblingDatabaseUrl(developmentDatabaseUrl(), name);
  await createDatabase(url);
  return url;
}

export function dropTestDatabase(url: string): Promise<void> {
  return administer(url, `DROP DATABASE IF EXISTS ${quotedDatabaseName(url)} WITH (FORCE)`);
}
