import type { FastifyInstance } from "fastify";
import {
  codeRequestRule,
  verifyRequestRule,
  type CodeRequest,
  type VerifyRequest,
} from "@/domain/account";
import { startSession } from "@/server/accounts/sessions";
import { findOrCreateUser } from "@/server/accounts/users";
import { MAILS_PER_NETWORK, SIGN_INS_PER_NETWORK } from "@/server/http/rate-limits";
import { codeMail } from "@/server/mail/code-mail";
import { isRecipientRefused } from "@/server/mail/mailer";
import type { ServerParts } from "@/server/parts";
import { issueCode, redeemCode } from "./codes";
import { confirmLink } from "./identities";
import { refusal } from "./refusal";

export async function codeRoutes(server: FastifyInstance, parts: ServerParts) {
  const { database, mailer, clock } = parts;

  server.post<{ Body: CodeRequest }>(
    "/auth/code",
    { schema: { body: codeRequestRule }, config: { rateLimit: MAILS_PER_NETWORK } },
    async (request, reply) => {
      const { email, language } = request.body;
      await issueCode(database, email, clock.now(), async (code) => {
        try {
          await mailer.send(codeMail(email, code, language));
        } catch (error) {
          request.log.warn({ err: error }, "mail_not_sent");
          throw refusal(isRecipientRefused(error) ? "email_refused" : "mail_unavailable");
        }
      });
      return reply.status(204).send();
    }
  );

  server.post<{ Body: VerifyRequest }>(
    "/auth/verify",
    { schema: { body: verifyRequestRule }, config: { rateLimit: SIGN_INS_PER_NETWORK } },
    async ({ body }) => {
      const now = clock.now();
      return redeemCode(database, body, now, async (transaction) => {
        const user = await findOrCreateUser(transaction, body.email, body.settings, now);
        if (body.link) {
          await confirmLink(transaction, body.link, user, now);
        }
        return startSession(transaction, user, now);
      });
    }
  );
}
