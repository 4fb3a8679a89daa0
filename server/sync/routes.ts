import compress from "@fastify/compress";
import type { FastifyInstance } from "fastify";
import Joi from "joi";
import { HOUR } from "@/domain/clock";
import { LIMITS } from "@/domain/limits";
import type { Stamp, TableName } from "@/domain/records";
import { toStamp } from "@/domain/stamps";
import { parseRecord, stampRule } from "@/domain/sync/record-rules";
import { TABLE_NAMES, type PushAnswer, type Rejection } from "@/domain/sync/wire";
import { notSignedIn } from "@/server/accounts/authentication";
import { repeatWhileOpen } from "@/server/housekeeping";
import { ApiError } from "@/server/http/api-error";
import type { ServerParts } from "@/server/parts";
import { writeAccount } from "./ledger";
import { readPage } from "./pull";
import { purgeExpired } from "./purge";
import { storePush, type Pushed } from "./push";

/** Room for a full push whose every text is at its limit, in characters of four bytes. */
const PUSH_BYTES = 8 * 1024 * 1024;

type PushBody = Record<TableName, ({ id?: unknown } | null)[]>;

const listRule = Joi.array().default([]);
const pushRule = Joi.object({ folders: listRule, notes: listRule, words: listRule });
const pullRule = Joi.object({ since: stampRule.empty("").default(toStamp(0)) });

/** Checks records one by one, so that a bad one is rejected alone. */
function readPush(body: PushBody) {
  if (TABLE_NAMES.reduce((sum, kind) => sum + body[kind].length, 0) > LIMITS.recordsPerPush) {
    const message = `A push takes up to ${LIMITS.recordsPerPush} records.`;
    throw new ApiError(413, "too_many_records", message);
  }
  const valid: Pushed[] = [];
  const invalid: Rejection[] = [];
  for (const kind of TABLE_NAMES) {
    for (const candidate of body[kind]) {
      const record = parseRecord(kind, candidate);
      if (record) {
        valid.push({ kind, record });
      } else {
        const id = typeof candidate?.id === "string" ? candidate.id : null;
        invalid.push({ id, code: "invalid_record" });
      }
    }
  }
  return { valid, invalid };
}

export async function syncRoutes(server: FastifyInstance, { database, clock }: ServerParts) {
  // A full account is 40 MB of JSON. Everyday answers are too small to be worth the work.
  await server.register(compress, {
    encodings: ["gzip"],
    threshold: 8 * 1024,
    globalDecompression: false,
  });

  server.post<{ Body: PushBody }>(
    "/sync/push",
    { bodyLimit: PUSH_BYTES, schema: { body: pushRule } },
    async (request): Promise<PushAnswer> => {
      const { valid, invalid } = readPush(request.body);
      const answer = await writeAccount(database, request.user.id, clock.now(), (ledger) =>
        storePush(ledger, valid)
      );
      if (!answer) {
        throw notSignedIn();
      }
      return { ...answer, rejected: [...invalid, ...answer.rejected] };
    }
  );

  server.get<{ Querystring: { since: Stamp } }>(
    "/sync/pull",
    { schema: { querystring: pullRule } },
    (request) => readPage(database, request.user.id, request.query.since)
  );

  repeatWhileOpen(server, clock, HOUR, () => purgeExpired(database, clock.now()));
}
