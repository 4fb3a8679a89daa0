import { createTransport } from "nodemailer";
import { SECOND } from "@/domain/clock";

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send: (mail: Mail) => Promise<void>;
}

const LOOPBACK_HOSTS = ["localhost", "127.0.0.1", "[::1]"];

/** Connects anew for each mail, so there is nothing to repair after the SMTP server was away. */
export function smtpMailer(url: string, from: string): Mailer {
  const { password, hostname } = new URL(url);
  const transport = createTransport({
    url,
    // With smtp://, encryption is otherwise used only if the server offers it.
    requireTLS: password !== "" && !LOOPBACK_HOSTS.includes(hostname),
    connectionTimeout: 10 * SECOND,
    greetingTimeout: 10 * SECOND,
    socketTimeout: 15 * SECOND,
  });
  return {
    async send({ to, subject, text }) {
      // As an object, the address is never parsed as a list of several.
      await transport.sendMail({ from, to: { name: "", address: to }, subject, text });
    },
  };
}

/** Whether the SMTP server said that the recipient does not exist, which no retry will cure. */
export function isRecipientRefused(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === "RCPT TO" && [501, 550, 551, 553].includes(responseCode);
}
