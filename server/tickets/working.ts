import type {
  Message,
  NewNote,
  Page,
  PageQuery,
  TicketChange,
  TicketNote,
} from "@business-messaging/contract";
import type { Posted } from "../chat/chat";
import type { TicketRow } from "../db/tables/tickets";
import type { Transaction } from "../db/transaction";
import type { Caller } from "../http/route";
import { newId } from "../platform/ids";
import { found, Refusal } from "../platform/refusal";
import { saveRevisions, takeTurn, type Desk } from "./desk";
import { pushAbout } from "./notices";
import { findTicket, ticketIdOfThread } from "./reading";
import { Revision } from "./revision";
import { mayWork } from "./staffing";

/** Starts a change to a ticket as it stands, and as the caller's rights stand, once it is their turn. */
async function revise(desk: Desk, tx: Transaction, { user }: Caller, ticketId: string): Promise<Revision> {
  const moment = await takeTurn(desk, tx, user.orgId, user.id);
  return new Revision(await findTicket(tx.db, { user, roster: moment.roster }, ticketId), moment);
}

export function changeTicket(
  desk: Desk,
  caller: Caller,
  ticketId: string,
  { departmentId, assigneeId, status }: TicketChange,
): Promise<TicketRow> {
  return desk.core.transact(async (tx) => {
    const revision = await revise(desk, tx, caller, ticketId);
    const { before, moment } = revision;
    if (!mayWork(moment.roster, before, caller.user.id)) throw new Refusal("ticket_agents_only");
    if (departmentId) revision.moveTo(departmentId);
    if (assigneeId !== undefined) revision.assign(assigneeId || null);
    if (status && status !== before.status) revision.setStatus(status);
    await saveRevisions(desk, tx, [revision]);
    return tx.db.selectFrom("tickets").selectAll().where("id", "=", ticketId).executeTakeFirstOrThrow();
  });
}

async function recordMessage(
  desk: Desk,
  tx: Transaction,
  revision: Revision,
  message: Posted,
  asksForAnswer = false,
): Promise<void> {
  const { before: ticket, moment } = revision;
  revision.refuseIfClosed();
  if (message.internal) {
    // The requester sees the ticket's status and times, so a note must leave them all as they are.
    const assignee = moment.roster.activeAmong(ticket.assigneeId ? [ticket.assigneeId] : []);
    const colleagues = assignee.filter(({ id }) => id !== ticket.requesterId);
    const notice = {
      kind: "ticket.reply",
      messageId: message.id,
      at: message.createdAt,
      values: { internal: 1 },
    } as const;
    return desk.push.send(tx, pushAbout(ticket, moment, colleagues, notice));
  }
  if (message.senderId === ticket.requesterId) revision.requesterReplies(message);
  else revision.agentReplies(message, asksForAnswer);
  await saveRevisions(desk, tx, [revision]);
}

/** Follows a message that reached a ticket's thread over a socket. */
export async function followThreadReply(
  desk: Desk,
  tx: Transaction,
  sender: Caller,
  reply: Posted,
): Promise<void> {
  const ticketId = await ticketIdOfThread(tx.db, reply.channelId);
  await recordMessage(desk, tx, await revise(desk, tx, sender, ticketId), reply);
}

function toNote(ticketId: string, message: Message): TicketNote {
  const { id, senderId, senderName, createdAt, body, sourceLang, translations, translationState, rough } =
    message;
  const text = { body, sourceLang, translations, translationState, rough };
  return {
    id,
    ticketId,
    authorId: senderId,
    authorName: senderName,
    internal: message.internal ?? false,
    createdAt,
    ...text,
  };
}

export async function addNote(
  desk: Desk,
  caller: Caller,
  ticketId: string,
  { clientId = newId(), body, internal, asksForAnswer }: NewNote,
): Promise<TicketNote> {
  if (internal && asksForAnswer) throw new Refusal("invalid", { field: "asksForAnswer" });
  const { id } = await desk.core.transact(async (tx) => {
    const revision = await revise(desk, tx, caller, ticketId);
    const { requesterId, channelId } = revision.before;
    if ((internal || asksForAnswer) && requesterId === caller.user.id)
      throw new Refusal("ticket_agents_only");
    const posted = await desk.chat.post(tx, caller, { clientId, channelId, body, internal });
    if (!posted.duplicate) await recordMessage(desk, tx, revision, posted, asksForAnswer);
    return posted;
  });
  return toNote(ticketId, found((await desk.chat.readMessages(caller, [id])).get(id)));
}

/** The replies and notes that the caller may see, newest first. The description and system lines are left out. */
export async function listNotes(
  { core, chat }: Desk,
  caller: Caller,
  ticketId: string,
  query: PageQuery,
): Promise<Page<TicketNote>> {
  const { channelId } = await findTicket(core.db, caller, ticketId);
  const { items, nextCursor } = await chat.history(caller, channelId, query);
  const notes = items.filter(({ kind, clientId }) => kind === "text" && clientId !== ticketId);
  return { items: notes.map((message) => toNote(ticketId, message)), nextCursor };
}
