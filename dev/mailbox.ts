import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { buffer } from "node:stream/consumers";
import PostalMime from "postal-mime";
import { SMTPServer } from "smtp-server";
import type { Mail } from "@/server/mail/mailer";

export interface ReceivedMail extends Mail {
  code: string | undefined;
}

/** The sender is kept waiting until this has finished. */
type MailListener = (mail: ReceivedMail) => void | Promise<void>;

export interface Mailbox {
  /** What SMTP_URL would be. */
  url: string;
  mails: ReceivedMail[];
  /** The newest sign-in code sent to `email`. */
  codeFor: (email: string) => string | undefined;
  close: () => Promise<void>;
  /** Listens again, on the same port, after `close`. */
  reopen: () => Promise<void>;
}

async function listen(port: number, receive: MailListener): Promise<SMTPServer> {
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, done) {
      buffer(stream)
        .then((source) => PostalMime.parse(source))
        .then(async ({ subject = "", text = "" }) => {
          for (const { address } of session.envelope.rcptTo) {
            await receive({ to: address, subject, text, code: /\b\d{6}\b/.exec(text)?.[0] });
          }
          done();
        }, done);
    },
  });
  // A sender that hangs up is no reason to end the process.
  smtp.on("error", () => {});
  await once(smtp.listen(port, "127.0.0.1"), "listening");
  return smtp;
}

/** A real SMTP server on loopback that keeps what it receives and delivers nothing. */
export async function startMailbox(onMail?: MailListener): Promise<Mailbox> {
  const mails: ReceivedMail[] = [];
  async function receive(mail: ReceivedMail) {
    mails.push(mail);
    await onMail?.(mail);
  }

  let smtp = await listen(0, receive);
  const { port } = smtp.server.address() as AddressInfo;
  return {
    url: `smtp://127.0.0.1:${port}`,
    mails,
    codeFor: (email) => mails.findLast((mail) => mail.to === email)?.code,
    close: () => new Promise((resolve) => smtp.close(resolve)),
    async reopen() {
      smtp = await listen(port, receive);
    },
  };
}
