import {
  isQuietTime,
  mayAnnounce,
  type AppNotification,
  type NotificationKind,
} from "@business-messaging/contract";
import type { Chat } from "../chat/chat";
import type { Core } from "../core";
import { rowsPerStatement } from "../db/columns";
import type { Caller } from "../http/route";
import { day, minute } from "../platform/clock";
import { chunked } from "../platform/collections";
import type { Mailer } from "../platform/mailer";
import { mailLine } from "../platform/wording";
import { present } from "./present";
import { readSettings } from "./settings";

/** A claim lasts this long, so what a crashed node or a failed send left behind is tried again. */
export const mailRetryMs = 10 * minute;
const giveUpAfterMs = 3 * day;
/** One run of the follow-up job takes a few seconds. This keeps all of its reminders in one e-mail. */
const gatherMs = minute / 2;
const numbersListed = 50;

function listNumbers(numbers: readonly unknown[]): string {
  const listed = numbers.slice(0, numbersListed).map((number) => `#${number}`);
  return listed.join(", ") + (numbers.length > numbersListed ? ` (+${numbers.length - numbersListed})` : "");
}

/** Numbers and counts only: e-mail leaves the company's server, so it holds nothing that anyone wrote. */
function compose(
  { user, roster }: Caller,
  unseen: readonly AppNotification[],
  publicUrl: string | null,
): Parameters<Mailer["send"]>[0] {
  const ticketNumbers = (kind: NotificationKind): number[] =>
    [...new Set(unseen.filter((each) => each.kind === kind).map(({ values }) => Number(values.number)))].sort(
      (a, b) => a - b,
    );
  const followUps = ticketNumbers("ticket.follow_up");
  const escalations = ticketNumbers("ticket.escalated");
  const count = new Set(
    unseen.filter(({ kind }) => kind.startsWith("message.")).map((each) => each.messageId),
  ).size;
  const lines = [
    escalations.length > 0 &&
      mailLine(user.language, "digestEscalations", { numbers: listNumbers(escalations) }),
    followUps.length > 0 && mailLine(user.language, "digestFollowUps", { numbers: listNumbers(followUps) }),
    count > 0 && mailLine(user.language, "digestMessages", { count }),
    publicUrl && mailLine(user.language, "digestLink", { link: `${publicUrl}/app/notifications` }),
  ];
  return {
    to: user.email,
    subject: mailLine(user.language, "digestSubject", { organization: roster.organization.name }),
    text: lines.filter(Boolean).join("\n\n"),
  };
}

async function mailOne(core: Core, chat: Chat, mailer: Mailer, userId: string, orgId: string): Promise<void> {
  const now = core.clock.now();
  const roster = await core.rosters.current(orgId);
  const { timeZone } = roster.organization;
  const settings = await readSettings(core.db, userId);
  const own = core.db.updateTable("notifications").where("userId", "=", userId).where("readAt", "is", null);

  // Only one node's update finds the rows still due.
  const claimed = await own
    .set({ mailDueAt: now + mailRetryMs })
    .where("mailDueAt", "<=", now + gatherMs)
    .returningAll()
    .execute();
  if (claimed.length === 0 || isQuietTime(settings, now, timeZone)) return;

  const [user] = roster.activeAmong([userId]);
  if (user) {
    const wanted = claimed.filter(
      (row) => now - row.createdAt < giveUpAfterMs && mayAnnounce(settings, row, now, timeZone),
    );
    const unseen: AppNotification[] = [];
    for (const chunk of chunked(wanted, rowsPerStatement))
      unseen.push(...(await present(chat, { user, roster }, chunk)));
    if (unseen.length > 0) await mailer.send(compose({ user, roster }, unseen, core.config.publicUrl));
  }
  for (const chunk of chunked(claimed, rowsPerStatement)) {
    const ids = chunk.map(({ id }) => id);
    await own.set({ mailDueAt: null }).where("id", "in", ids).execute();
  }
}

/** Sends each person one e-mail about what they have left unseen. Quiet hours put it off; a muted kind or channel drops it. */
export async function sendDigests(core: Core, chat: Chat, signal?: AbortSignal): Promise<void> {
  const { mailer } = core;
  if (!mailer) return;
  const people = await core.db
    .selectFrom("notifications")
    .select(["userId", "orgId"])
    .distinct()
    .where("mailDueAt", "<=", core.clock.now())
    .execute();
  for (const { userId, orgId } of people) {
    if (signal?.aborted) return;
    await mailOne(core, chat, mailer, userId, orgId).catch((error: unknown) =>
      core.log.warn({ err: error, userId }, "e-mail digest failed, and will be tried again"),
    );
  }
}
