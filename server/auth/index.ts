import type { Core } from "../core";
import type { SessionCaller, Subject } from "../http/route";
import type { PushGateway } from "../notifications/push-gateway";

export interface Auth {
  authenticate(token: string): Promise<SessionCaller | null>;
  /** Gives a token for a user whose identity is already settled. */
  openSession(userId: string): Promise<string>;
  /** A one-time token for the set-up link, or null once an organization exists. */
  issueSetupToken(): Promise<string | null>;
  /** For the command line: sets a password, lifts the lock and ends the user's sessions. */
  resetPassword(email: string, password: string): Promise<void>;
}

export function createAuth(_core: Core, _uses: { push: PushGateway }): Auth & Subject {
  return {
    routes: [],
    authenticate: async () => null,
    issueSetupToken: async () => null,
  } as unknown as Auth & Subject;
}
