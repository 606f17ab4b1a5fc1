import type { Queries } from "../db/tables";
import type { Transaction } from "../db/transaction";
import { Refusal } from "../platform/refusal";
import { digest, newToken } from "./secrets";

async function hasOrganization(db: Queries): Promise<boolean> {
  return (await db.selectFrom("organizations").select("id").limit(1).execute()).length > 0;
}

/** Each node prints a link of its own, and any of them works on any node until one is used. */
export async function issueSetupToken({ db }: Transaction): Promise<string | null> {
  if (await hasOrganization(db)) return null;
  const token = newToken();
  await db
    .insertInto("setupTokens")
    .values({ tokenHash: digest(token) })
    .execute();
  return token;
}

/** Takes every token at once, so that of two simultaneous set-ups the second finds none. */
export async function spendSetupToken({ db }: Transaction, token: string): Promise<void> {
  const tokens = await db.deleteFrom("setupTokens").returning("tokenHash").execute();
  if (!tokens.some(({ tokenHash }) => tokenHash === digest(token)) || (await hasOrganization(db)))
    throw new Refusal("setup_link_invalid");
}
