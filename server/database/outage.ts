import { DatabaseError } from "pg";

// Lost connections (08), refused logins (28), a missing database (3D), a server that is out of
// resources (53), closed to connections (55000) or shutting down (57).
const OUTAGE_STATES = /^(08|28|3D|53|55000|57)/;
const NETWORK_CODES = /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)/;
// pg gives these no code.
const DRIVER_MESSAGES =
  /^(Connection terminated|timeout exceeded when|Query read timeout|Client .* not queryable)/;

/** Whether a query failed because PostgreSQL cannot be reached, so that a retry may succeed. */
export function isDatabaseOutage(error: NodeJS.ErrnoException): boolean {
  const code = error.code ?? "";
  if (error instanceof DatabaseError) {
    return OUTAGE_STATES.test(code);
  }
  return (
    error.syscall === "connect" || NETWORK_CODES.test(code) || DRIVER_MESSAGES.test(error.message)
  );
}
