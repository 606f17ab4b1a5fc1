import type { AccountAction, SignInReason } from "@business-messaging/contract";
import type { Flag, Json } from "../columns";

export interface AuthTables {
  sessions: {
    id: string;
    tokenHash: string;
    userId: string;
    /** The session began with a one-time code, and has not set a password since. */
    mayChoosePassword: Flag;
    lastUsedAt: number;
  };
  signInAttempts: {
    id: string;
    userId: string | null;
    email: string;
    at: number;
    reason: SignInReason;
    device: string;
  };
  signInLocks: {
    /** A user's id, or an address that nobody has, so that both answer alike. */
    account: string;
    /** The times of the failures that count toward a lock. */
    failures: Json;
    lockedUntil: number;
    updatedAt: number;
  };
  /** One of each origin a user, so that a stranger's request for a mailed code cannot cancel a printed one. */
  signInCodes: { userId: string; origin: "mail" | "admin"; codeHash: string; expiresAt: number };
  accountActions: { id: string; userId: string; adminId: string; action: AccountAction; at: number };
  setupTokens: { tokenHash: string };
}
