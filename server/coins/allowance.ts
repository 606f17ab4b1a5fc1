import { tz } from "@date-fns/tz";
import { startOfMonth } from "date-fns/startOfMonth";
import type { Queries } from "../db/tables";
import type { Caller } from "../http/route";

/** What someone may still award in the calendar month of the organization's time zone. */
export async function remainingAllowance(
  db: Queries,
  { user, roster }: Caller,
  now: number,
): Promise<number> {
  const { timeZone, monthlyAwardCap } = roster.organization;
  const { awarded } = await db
    .selectFrom("awards")
    .select(({ fn }) => fn.sum<number | null>("amount").as("awarded"))
    .where("senderId", "=", user.id)
    .where("createdAt", ">=", startOfMonth(now, { in: tz(timeZone) }).getTime())
    .executeTakeFirstOrThrow();
  return Math.max(0, monthlyAwardCap - (awarded ?? 0));
}
