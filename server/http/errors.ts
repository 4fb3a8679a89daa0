import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { isDatabaseOutage } from "@/server/database/outage";
import { ApiError } from "./api-error";

function toApiError(error: FastifyError): ApiError {
  if (error.code === "FST_ERR_VALIDATION") {
    return new ApiError(400, "invalid_request", error.message);
  }
  if (["FST_ERR_CTP_INVALID_JSON_BODY", "FST_ERR_CTP_EMPTY_JSON_BODY"].includes(error.code)) {
    return new ApiError(400, "malformed_json", "The request's body is not valid JSON.");
  }
  if (error.statusCode === 413) {
    return new ApiError(413, "body_too_large", "The request's body is too large.");
  }
  if (error.statusCode === 415) {
    return new ApiError(415, "unsupported_media_type", "This call takes another content type.");
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError(error.statusCode, "invalid_request", "The request could not be read.");
  }
  if (isDatabaseOutage(error)) {
    return new ApiError(503, "database_unavailable", "The database is not answering.", 5);
  }
  return new ApiError(500, "internal_error", "Something went wrong on the server.");
}

/** Answers any failure in the API's one error shape. */
export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply
): void {
  const isExpected = error instanceof ApiError;
  const { status, code, message, retryAfterSeconds } = isExpected ? error : toApiError(error);
  if (status >= 500 && !isExpected) {
    request.log.error({ err: error }, code);
  }
  if (retryAfterSeconds !== undefined) {
    reply.header("retry-after", retryAfterSeconds);
  }
  reply.status(status).send({ error: { code, message } });
}
