import multipart from "@fastify/multipart";
import type { FastifyError, FastifyInstance } from "fastify";
import Joi from "joi";
import { STUDY_LANGUAGES } from "@/domain/languages";
import { LIMITS } from "@/domain/limits";
import type { ScanLanguage } from "@/domain/scan";
import { ApiError } from "@/server/http/api-error";

const ROOM_FOR_FIELDS = 16 * 1024;

export interface Upload {
  lang: ScanLanguage;
  scanId: string;
  image: Buffer;
}

export const uploadRule = Joi.object<Upload>({
  lang: Joi.valid("auto", ...STUDY_LANGUAGES).required(),
  scanId: Joi.string().max(64).required(),
  image: Joi.binary().strict().required(),
});

function imageTooLarge(): ApiError {
  const megabytes = LIMITS.imageBytes / 1024 ** 2;
  return new ApiError(413, "image_too_large", `An image can be at most ${megabytes} MB.`);
}

/** Gives the routes of `scope` their form as `request.body`. The image is only ever in memory. */
export async function acceptUploads(scope: FastifyInstance): Promise<void> {
  scope.removeAllContentTypeParsers();
  await scope.register(multipart, {
    attachFieldsToBody: "keyValues",
    limits: { fileSize: LIMITS.imageBytes, files: 1, parts: 8, fieldSize: 1024 },
  });

  scope.addHook("onRequest", async (request) => {
    if (Number(request.headers["content-length"]) > LIMITS.imageBytes + ROOM_FOR_FIELDS) {
      throw imageTooLarge();
    }
  });

  scope.setErrorHandler((error: FastifyError) => {
    if (error.code === "FST_REQ_FILE_TOO_LARGE") {
      throw imageTooLarge();
    }
    // The form parser's own errors have no code or status, and would count as the server's fault.
    if (!error.code && /multipart/i.test(error.message)) {
      throw new ApiError(400, "invalid_request", "The form is incomplete or malformed.");
    }
    throw error;
  });
}
