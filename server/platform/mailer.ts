import { createTransport } from "nodemailer";
import type { Config } from "../config";

export interface Mailer {
  send(mail: { to: string; subject: string; text: string }): Promise<void>;
}

/** Null where the company has set no SMTP server. */
export function createMailer({ smtp }: Config): Mailer | null {
  if (!smtp) return null;
  const transport = createTransport(smtp.url, { from: smtp.from });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ to: { name: "", address: to }, subject, text });
    },
  };
}
