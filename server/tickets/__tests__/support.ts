import { randomUUID } from "node:crypto";
import type { TestClient, TestServer } from "../../__tests__/support";
import { createPushGateway } from "../../notifications/push-gateway";
import type { Desk } from "../desk";

export function raise(requester: TestClient, department: { id: string }, fields: object = {}) {
  return requester.post("/tickets", {
    clientId: randomUUID(),
    departmentId: department.id,
    subject: "The scanner is dead",
    description: "It stopped working this morning.",
    ...fields,
  });
}

export const pathOf = (ticket: { id: string }, rest = "") => `/tickets/${ticket.id}${rest}`;

export function reply(author: TestClient, ticket: { id: string }, body: string, fields: object = {}) {
  return author.post(pathOf(ticket, "/notes"), { body, internal: false, ...fields });
}

export async function numbersIn(reader: TestClient, query = "view=queue"): Promise<number[]> {
  return (await reader.get(`/tickets?${query}`)).items.map((ticket: any) => ticket.number);
}

export async function notified(user: TestClient, kind: string): Promise<any[]> {
  return (await user.get("/notifications?limit=200")).items.filter((each: any) => each.kind === kind);
}

/** For calling the ticket functions without HTTP. */
export function deskOf({ app: { core, hub, subjects } }: TestServer): Desk {
  return {
    core,
    hub,
    chat: subjects.chat,
    translations: subjects.translations,
    push: createPushGateway(core),
  };
}
