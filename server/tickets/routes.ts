import {
  newNoteSchema,
  newTicketSchema,
  imageLimits,
  pageQuerySchema,
  ticketChangeSchema,
  ticketListSchema,
} from "@business-messaging/contract";
import { route, type Route } from "../http/route";
import { readImage } from "../platform/images";
import { found, Refusal } from "../platform/refusal";
import { toPerson } from "../roster/roster";
import type { Desk } from "./desk";
import { readOverview } from "./overview";
import { countTickets, listTickets } from "./queue";
import type { Raising } from "./raising";
import { findTicket, presentOne, readTimeline, ticketIdOfThread } from "./reading";
import { mayWork, workersOf } from "./staffing";
import { addNote, changeTicket, listNotes } from "./working";

export function ticketRoutes(desk: Desk, raising: Raising): Route[] {
  const { db } = desk.core;
  return [
    route("POST", "/tickets", {
      access: "member",
      body: newTicketSchema,
      upload: imageLimits,
      handle: async ({ caller, body, file }) =>
        presentOne(desk, caller, await raising.fromForm(caller, body, file)),
    }),
    route("GET", "/tickets", {
      access: "member",
      query: ticketListSchema,
      handle: ({ caller, query }) => listTickets(desk, caller, query),
    }),
    route("GET", "/tickets/counts", { access: "member", handle: ({ caller }) => countTickets(desk, caller) }),
    route("GET", "/tickets/:id", {
      access: "member",
      handle: async ({ caller, params }) => presentOne(desk, caller, await findTicket(db, caller, params.id)),
    }),
    route("GET", "/channels/:id/ticket", {
      access: "member",
      handle: async ({ caller, params }) =>
        presentOne(desk, caller, await findTicket(db, caller, await ticketIdOfThread(db, params.id))),
    }),
    route("PATCH", "/tickets/:id", {
      access: "member",
      body: ticketChangeSchema,
      handle: async ({ caller, params, body }) =>
        presentOne(desk, caller, await changeTicket(desk, caller, params.id, body)),
    }),
    route("GET", "/tickets/:id/photo", {
      access: "member",
      handle: async ({ caller, params }) =>
        readImage(db, found((await findTicket(db, caller, params.id)).photoId)),
    }),
    route("GET", "/tickets/:id/notes", {
      access: "member",
      query: pageQuerySchema,
      handle: ({ caller, params, query }) => listNotes(desk, caller, params.id, query),
    }),
    route("POST", "/tickets/:id/notes", {
      access: "member",
      body: newNoteSchema,
      handle: ({ caller, params, body }) => addNote(desk, caller, params.id, body),
    }),
    route("GET", "/tickets/:id/timeline", {
      access: "member",
      query: pageQuerySchema,
      handle: ({ caller, params, query }) => readTimeline(desk, caller, params.id, query),
    }),
    route("GET", "/tickets/:id/assignees", {
      access: "member",
      async handle({ caller, params }) {
        const ticket = await findTicket(db, caller, params.id);
        if (!mayWork(caller.roster, ticket, caller.user.id)) throw new Refusal("ticket_agents_only");
        return { items: workersOf(caller.roster, ticket).map(toPerson), nextCursor: null };
      },
    }),
    route("GET", "/admin/follow-up", {
      access: "admin",
      handle: ({ caller }) => readOverview(desk, caller.roster),
    }),
  ];
}
