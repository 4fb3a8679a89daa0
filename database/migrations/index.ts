import { inTransaction, type Connection } from "../sql";
import { notebook } from "./001-notebook";
import { scans } from "./002-scans";

/** A released migration never changes: a new format is a new file at the end of this list. */
const MIGRATIONS = [notebook, scans];

export async function migrate(connection: Connection): Promise<void> {
  const [row] = await connection.getAllAsync<{ user_version: number }>("PRAGMA user_version", []);
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(`The notebook has format ${version}, which needs a newer Gleanleaf.`);
  }
  if (version < MIGRATIONS.length) {
    const steps = [...MIGRATIONS.slice(version), `PRAGMA user_version = ${MIGRATIONS.length}`];
    await inTransaction(connection, () => connection.execAsync(steps.join(";\n")));
  }
}
