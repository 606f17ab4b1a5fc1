import type { Core } from "../core";
import type { SessionCaller, Subject } from "../http/route";
import type { PushGateway } from "../notifications/push-gateway";
import { hour } from "../platform/clock";
import { OperatorError } from "../platform/operator-error";
import { repeat, type RepeatingJob } from "../platform/repeat";
import type { Hub } from "../realtime/hub";
import { forgetOldAttempts } from "./attempts";
import { CodeMail } from "./code-mail";
import { cancelCodes } from "./codes";
import { Credentials } from "./credentials";
import { forgetOldFailures } from "./lockout";
import { authRoutes } from "./routes";
import { hashPassword } from "./secrets";
import { Sessions } from "./sessions";
import { issueSetupToken } from "./setup-tokens";
import { findAccount } from "./sign-in";

const keepUpEveryMs = 30_000;

export interface Auth {
  authenticate(token: string): Promise<SessionCaller | null>;
  /** Gives a token for a user whose identity is already settled. */
  openSession(userId: string): Promise<string>;
  /** A one-time token for the set-up link, or null once an organization exists. */
  issueSetupToken(): Promise<string | null>;
  /** For the command line: sets a password, lifts the lock and ends the user's sessions. */
  resetPassword(email: string, password: string): Promise<void>;
  /** Saves when sessions were last used, and closes sockets that have outlived theirs. A running server does it by itself. */
  keepSessionsCurrent(): Promise<void>;
  credentials: Credentials;
}

export function createAuth(core: Core, { hub, push }: { hub: Hub; push: PushGateway }): Auth & Subject {
  const sessions = new Sessions(core);
  const credentials = new Credentials(core, sessions, push);
  const codeMail = new CodeMail(core);
  let jobs: RepeatingJob[] = [];

  core.rosters.onChange(async (tx, { before, after, userIds }) => {
    for (const id of userIds) {
      const [was, is] = [before.users.get(id), after.users.get(id)];
      if (!was || !is) continue;
      if (was.active && !is.active) await sessions.endAllOf(tx, id);
      if (was.email !== is.email || (!was.active && is.active)) await cancelCodes(tx.db, id);
    }
  });

  async function keepSessionsCurrent(): Promise<void> {
    await sessions.followSockets(hub.sockets);
    await sessions.saveUses();
  }

  async function forgetWhatExpired(): Promise<void> {
    await keepSessionsCurrent();
    await core.transact(async (tx) => {
      await sessions.endIdle(tx);
      await forgetOldAttempts(tx.db, core.clock.now());
      await forgetOldFailures(tx.db, core.clock.now());
    });
  }

  return {
    routes: authRoutes(core, sessions, credentials, codeMail),
    credentials,
    keepSessionsCurrent,
    authenticate: (token) => sessions.authenticate(token),
    openSession: (userId) => core.transact((tx) => sessions.open(tx, userId)),
    issueSetupToken: () => core.transact(issueSetupToken),
    async resetPassword(email, password) {
      const account = await findAccount(core.db, email);
      if (!account) throw new OperatorError(`Nobody has the address ${email}.`);
      if (account.deactivatedAt !== null)
        throw new OperatorError(`${email} is deactivated. An active admin can reactivate them in the app.`);
      const passwordHash = await hashPassword(password);
      await core.transact((tx) => credentials.replacePassword(tx, account.id, passwordHash));
    },
    start() {
      jobs = [
        repeat(core.log, "save session uses", keepUpEveryMs, keepSessionsCurrent),
        repeat(core.log, "forget expired sign-ins", hour, forgetWhatExpired),
      ];
    },
    async stop() {
      await Promise.all([...jobs.map((job) => job.stop()), codeMail.settled()]);
      await sessions.saveUses();
    },
  };
}
