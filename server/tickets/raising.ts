import {
  matchDepartment,
  subjectFrom,
  ticketLimits,
  type NewTicket,
  type Named,
} from "@business-messaging/contract";
import type { Queries } from "../db/tables";
import type { TicketRow } from "../db/tables/tickets";
import type { Transaction } from "../db/transaction";
import type { Caller } from "../http/route";
import { newId } from "../platform/ids";
import { prepareImage, storeImage } from "../platform/images";
import { createRateLimit, type Rate } from "../platform/rate-limit";
import { Refusal } from "../platform/refusal";
import { saveRevisions, takeTurn, type Desk } from "./desk";
import { subjectText } from "./reading";
import { refuseUnlessTakingTickets, Revision } from "./revision";
import { responsibleFor } from "./staffing";

const raisingRate: Rate = { count: 60, seconds: 600 };

/** Either way, a clientId that was used before gives the ticket that it made. */
export interface Raising {
  fromForm(caller: Caller, request: NewTicket, photo?: Buffer): Promise<TicketRow>;
  fromCommand(caller: Caller, command: { clientId: string; argument: string }): Promise<TicketRow>;
}

function findEarlier(db: Queries, { user }: Caller, clientId: string): Promise<TicketRow | undefined> {
  return db
    .selectFrom("tickets")
    .selectAll()
    .where("requesterId", "=", user.id)
    .where("clientId", "=", clientId)
    .executeTakeFirst();
}

async function insertTicket(
  desk: Desk,
  tx: Transaction,
  caller: Caller,
  request: NewTicket,
  jpeg: Buffer | undefined,
): Promise<TicketRow> {
  const { chat, translations } = desk;
  const { id: requesterId, orgId, language } = caller.user;
  const { clientId, departmentId, subject, description } = request;
  const moment = await takeTurn(desk, tx, orgId, requesterId);
  const { roster, now } = moment;
  const earlier = await findEarlier(tx.db, caller, clientId);
  if (earlier) return earlier;
  refuseUnlessTakingTickets(roster, departmentId);

  const { lastNumber } = await tx.db
    .updateTable("ticketDesks")
    .set((row) => ({ lastNumber: row("lastNumber", "+", 1) }))
    .where("orgId", "=", orgId)
    .returning("lastNumber")
    .executeTakeFirstOrThrow();
  const row: TicketRow = {
    id: newId(),
    orgId,
    number: lastNumber,
    clientId,
    requesterId,
    departmentId,
    channelId: await chat.openThread(tx, { orgId, requesterId, departmentId }),
    subject,
    // A few words say little of their language, so the description's is the better prior.
    subjectLang: translations.detect(roster, subject, translations.detect(roster, description, language)),
    description,
    photoId: jpeg ? await storeImage(tx.db, jpeg) : null,
    assigneeId: null,
    status: "open",
    createdAt: now,
    activityAt: now,
    dueFrom: now,
    unansweredSince: now,
    missCount: 0,
    closesAt: null,
    resolvedAt: null,
    shownToAdmins: 0,
    version: 0,
  };
  await tx.db.insertInto("tickets").values(row).execute();
  await chat.post(tx, caller, { clientId: row.id, channelId: row.channelId, body: description });
  const languages = [...new Set(responsibleFor(roster, row).map((user) => user.readsLanguage))];
  await translations.owe(tx, [{ ...subjectText(row), languages }], "live");

  const creation = new Revision(row, moment);
  creation.happenings.push({ kind: "created", departmentId });
  await saveRevisions(desk, tx, [creation]);
  return { ...row, ...creation.after, version: row.version + 1 };
}

async function readCommand(
  { translations }: Desk,
  { user, roster }: Caller,
  argument: string,
): Promise<Omit<NewTicket, "clientId">> {
  const takingTickets = [...roster.structure.departments.values()].filter((each) => each.acceptsTickets);
  if (takingTickets.length === 0) throw new Refusal("no_ticket_departments");
  const departments: Named[] = await translations.withLocalNames(takingTickets, user.readsLanguage);
  const match = matchDepartment(argument, departments);
  if (match.outcome !== "found")
    throw new Refusal(`ticket_department_${match.outcome}`, {
      choices: match.choices.map(({ localName }) => localName).join(", "),
      departmentIds: match.choices.map(({ id }) => id),
    });
  const subject = subjectFrom(match.text);
  if (subject.length < ticketLimits.shortestSubject) throw new Refusal("ticket_text_missing");
  return { departmentId: match.department.id, subject, description: match.text };
}

export function createRaising(desk: Desk): Raising {
  const { core } = desk;
  const limitRaising = createRateLimit(core.config, raisingRate);

  async function raise(caller: Caller, request: NewTicket, photo?: Buffer): Promise<TicketRow> {
    await limitRaising(caller.user.id);
    const jpeg = photo && (await prepareImage(photo, ticketLimits.photoSide));
    return core.transact((tx) => insertTicket(desk, tx, caller, request, jpeg));
  }

  return {
    fromForm: async (caller, request, photo) =>
      (await findEarlier(core.db, caller, request.clientId)) ?? raise(caller, request, photo),
    fromCommand: async (caller, { clientId, argument }) =>
      (await findEarlier(core.db, caller, clientId)) ??
      raise(caller, { clientId, ...(await readCommand(desk, caller, argument)) }),
  };
}
