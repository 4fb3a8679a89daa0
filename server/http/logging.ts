import { LogController, type FastifyError, type FastifyReply, type FastifyRequest } from "fastify";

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

/** One line for each request, in place of Fastify's two and of those that quote the address. */
class RequestLog extends LogController {
  override incomingRequest() {}

  override requestCompleted(error: unknown, request: FastifyRequest, reply: FastifyReply) {
    const line = { req: request, res: reply, responseTime: reply.elapsedTime };
    reply.log.info(line, error ? "request_broken_off" : "request_answered");
  }

  override replyAlreadySent(_error: unknown, request: FastifyRequest) {
    request.log.warn({ req: request }, "reply_already_sent");
  }

  override headersAlreadySent(error: unknown, request: FastifyRequest) {
    this.replyAlreadySent(error, request);
  }
}

export function loggingOptions(log: LogOptions | undefined) {
  return {
    logger: log ? { ...log, serializers: { req: describeRequest, err: describeError } } : false,
    logController: new RequestLog(),
  };
}
