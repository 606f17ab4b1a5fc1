import type { CodeRequested } from "@business-messaging/contract";
import type { Core } from "../core";
import { minute } from "../platform/clock";
import type { Mailer } from "../platform/mailer";
import { createRateLimit, type RateLimit } from "../platform/rate-limit";
import { mailLine } from "../platform/wording";
import { codeKinds, replaceCodes } from "./codes";
import { findAccount } from "./sign-in";

/** Sends one-time codes through the company's SMTP server. */
export class CodeMail {
  private readonly limitMailbox: RateLimit;
  private readonly sending = new Set<Promise<void>>();

  constructor(private readonly core: Core) {
    this.limitMailbox = createRateLimit(core.config, { count: 5, seconds: 15 * 60 });
  }

  /** Answers before it looks the address up, so that neither the answer nor its time tells who has an account. */
  async request(email: string): Promise<CodeRequested> {
    const { mailer, log } = this.core;
    if (!mailer) return { byEmail: false };
    await this.limitMailbox(email);
    const sent: Promise<void> = this.send(mailer, email)
      .catch((error: unknown) => log.error({ err: error }, "a sign-in code could not be mailed"))
      .finally(() => this.sending.delete(sent));
    this.sending.add(sent);
    return { byEmail: true };
  }

  async settled(): Promise<void> {
    await Promise.all(this.sending);
  }

  private async send(mailer: Mailer, email: string): Promise<void> {
    const { db, rosters, transact, clock } = this.core;
    const account = await findAccount(db, email);
    if (!account) return;
    const roster = await rosters.current(account.orgId);
    const recipients = roster.activeAmong([account.id]);
    if (recipients.length === 0) return;
    for (const { user, code } of await transact((tx) =>
      replaceCodes(tx.db, recipients, "mailed", clock.now()),
    )) {
      await mailer.send({
        to: user.email,
        subject: mailLine(user.language, "codeSubject", { organization: roster.organization.name }),
        text: mailLine(user.language, "codeBody", { code, minutes: codeKinds.mailed.lifetime / minute }),
      });
    }
  }
}
