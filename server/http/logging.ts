import type { FastifyError, FastifyRequest, FastifyServerOptions } from "fastify";

export interface LogOptions {
  level: string;
  /** Standard output if left out. */
  stream?: { write: (line: string) => void };
}

/** Names the route's pattern and never the address, whose query may hold a word or a ticket. */
function describeRequest(request: FastifyRequest) {
  return { method: request.method, route: request.routeOptions.url };
}

/** Leaves the message out: PostgreSQL, SMTP servers and parsers all quote their input in it. */
function describeError(error: FastifyError) {
  const frames = (error.stack ?? "")
    .replace(error.message, "")
    .split("\n")
    .filter((line) => line.startsWith("    at "));
  return { type: error.name, code: error.code, message: "", stack: frames.join("\n") };
}

export function loggerOptions(log: LogOptions | undefined): FastifyServerOptions["logger"] {
  return log ? { ...log, serializers: { req: describeRequest, err: describeError } } : false;
}
