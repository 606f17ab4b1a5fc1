import { testPassword } from "./company";
import type { createBusyCompany } from "./everything";

type Company = Awaited<ReturnType<typeof createBusyCompany>>;

/**
 * In the busy company, Ines raised the ticket and shares a direct message with Lea. Lea targeted Ines and Tom. Omar is the
 * ticket's agent, and Ada the admin. The outsider is another organization's admin.
 */
export const callers = ["signedOut", "deactivated", "outsider", "tom", "ines", "lea", "omar", "ada"] as const;
export type CallerName = (typeof callers)[number];

export interface AccessRow {
  route: string;
  allowed: readonly CallerName[];
  /** Takes the place of `:id`. */
  id?: string;
  query?: string;
  body?: object;
  /** What those allowed get, where that is not a success. */
  status?: number;
  /** What the rest get, where that is not 403 or 404. */
  refusedWith?: number[];
}

const staff = ["tom", "ines", "lea", "omar", "ada"] as const;
const signedIn = [...staff, "outsider"] as const;
const admin = ["ada"] as const;
/** The outsider may call these too, but reaches only their own organization. */
const anyAdmin = ["ada", "outsider"] as const;
const inDm = ["ines", "lea"] as const;
const onTicket = ["ines", "omar", "ada"] as const;

const rows = (allowed: readonly CallerName[], routes: string[], rest: Partial<AccessRow> = {}): AccessRow[] =>
  routes.map((route) => ({ route, allowed, ...rest }));

/** Who may call each route. Rows run in order, so those that remove something come last. */
export function accessTable(company: Company): AccessRow[] {
  const {
    tom,
    ines,
    lea,
    roles,
    it,
    channel,
    area,
    location,
    term,
    targeted,
    dm,
    direct,
    ticket,
    note,
    item,
    order,
  } = company;
  const structure = {
    roles: roles.member,
    areas: area,
    locations: location,
    departments: it,
    channels: channel,
  };
  const name = { name: "Renamed" };
  return [
    { route: "GET /health", allowed: callers },
    {
      route: "POST /auth/login",
      allowed: callers,
      body: { email: company.ada.email, password: testPassword },
    },
    { route: "POST /auth/code", allowed: callers, body: { email: "nobody@example.com" } },
    {
      route: "POST /setup",
      allowed: callers,
      status: 403,
      body: {
        token: "guess",
        name: "X",
        adminName: "X",
        adminEmail: "x@example.com",
        password: testPassword,
      },
    },

    ...rows(signedIn, [
      "GET /me",
      "GET /directory",
      "GET /people",
      "GET /channels",
      "GET /notifications",
      "GET /notifications/summary",
      "GET /notifications/settings",
      "GET /tickets/counts",
      "GET /coins",
      "GET /depot/items",
      "GET /orders",
    ]),
    ...rows(signedIn, ["PATCH /me", "POST /notifications/read", "PATCH /notifications/settings"], {
      body: {},
    }),
    ...["warranty", "sábado", "réunion", "enciende"].map((word) => ({
      route: "GET /search",
      allowed: signedIn,
      query: `q=${encodeURIComponent(word)}`,
    })),
    ...["view=mine", "view=queue"].map((query) => ({ route: "GET /tickets", allowed: signedIn, query })),
    { route: "POST /notifications/register", allowed: signedIn, body: { token: "device" } },
    {
      route: "POST /catch-up",
      allowed: signedIn,
      body: {
        channels: [channel.id, dm.id, ticket.channelId].map((channelId) => ({ channelId, version: 0 })),
      },
    },
    {
      route: "PUT /me/password",
      allowed: signedIn,
      status: 400,
      body: { currentPassword: "wrong", password: "short" },
    },

    ...rows(staff, ["GET /channels/:id", "GET /channels/:id/members", "GET /channels/:id/messages"], {
      id: channel.id,
    }),
    ...rows(inDm, ["GET /channels/:id", "GET /channels/:id/members", "GET /channels/:id/messages"], {
      id: dm.id,
    }),
    { route: "PUT /channels/:id/cursor", allowed: inDm, id: dm.id, body: { messageId: direct.id } },
    {
      route: "PUT /notifications/settings/channels/:id",
      allowed: signedIn,
      id: dm.id,
      body: { muted: false },
    },
    { route: "POST /channels/dm", allowed: staff, body: { userId: company.newcomer.id } },
    {
      route: "POST /channels/:id/audience",
      allowed: ["lea", "ada"],
      id: channel.id,
      body: { targetRoleIds: [roles.leader.id] },
    },
    { route: "GET /messages/:id", allowed: inDm, id: direct.id },
    { route: "GET /messages/:id", allowed: ["lea", "ines", "tom"], id: targeted.id },
    { route: "GET /messages/:id", allowed: ["omar", "ada"], id: note.id },
    { route: "POST /messages/:id/reactions", allowed: inDm, id: direct.id, body: { emoji: "👍" } },
    {
      route: "PATCH /messages/:id",
      allowed: ["ines"],
      id: direct.id,
      body: { body: "Necesito el sábado libre, por favor" },
    },
    ...rows(
      ["lea"],
      ["GET /messages/:id/reach", "GET /messages/:id/translations", "POST /messages/:id/remind"],
      { id: targeted.id },
    ),
    {
      route: "POST /messages/:id/confirm",
      allowed: ["ines", "tom"],
      id: targeted.id,
      refusedWith: [404, 409],
    },

    {
      route: "POST /tickets",
      allowed: staff,
      body: { clientId: "own", departmentId: it.id, subject: "Printer", description: "Jammed" },
    },
    ...rows(
      onTicket,
      ["GET /tickets/:id", "GET /tickets/:id/photo", "GET /tickets/:id/notes", "GET /tickets/:id/timeline"],
      { id: ticket.id },
    ),
    ...rows(onTicket, ["GET /channels/:id/ticket", "GET /channels/:id/messages"], { id: ticket.channelId }),
    { route: "POST /tickets/:id/notes", allowed: onTicket, id: ticket.id, body: { body: "Any news?" } },
    {
      route: "POST /tickets/:id/notes",
      allowed: ["omar", "ada"],
      id: ticket.id,
      body: { body: "The warranty is over", internal: true },
    },
    { route: "GET /tickets/:id/assignees", allowed: ["omar", "ada"], id: ticket.id },
    { route: "PATCH /tickets/:id", allowed: ["omar", "ada"], id: ticket.id, body: { status: "resolved" } },

    {
      route: "POST /awards",
      allowed: staff,
      body: { clientId: "own", channelId: channel.id, recipientId: company.newcomer.id, amount: 1 },
    },
    ...rows(staff, ["GET /depot/items/:id", "GET /depot/items/:id/image"], { id: item.id }),
    {
      route: "POST /orders",
      allowed: staff,
      status: 409,
      body: { clientId: "own", lines: [{ itemId: item.id, qty: 999 }] },
    },

    ...rows(
      anyAdmin,
      [
        "users",
        "roles",
        "areas",
        "locations",
        "departments",
        "channels",
        "items",
        "orders",
        "glossary",
        "organization",
        "overview",
        "first-codes",
        "follow-up",
        "translation/names",
        "translation/status",
      ].map((page) => `GET /admin/${page}`),
    ),
    { route: "PATCH /admin/organization", allowed: anyAdmin, body: { followUpHours: 12 } },
    {
      route: "POST /admin/users",
      allowed: admin,
      body: { displayName: "Kim", email: `kim.${tom.email}`, roleIds: [roles.member.id] },
    },
    { route: "POST /admin/users/import", allowed: anyAdmin, status: 422 },
    ...rows(admin, ["GET /admin/users/:id", "GET /admin/users/:id/account", "POST /admin/users/:id/code"], {
      id: lea.id,
    }),
    { route: "PATCH /admin/users/:id", allowed: admin, id: ines.id, body: { displayName: "Inés" } },
    { route: "POST /admin/first-codes", allowed: admin, body: { locationId: location.id } },
    { route: "POST /admin/channels/preview", allowed: admin, body: { audienceRoleIds: [roles.member.id] } },
    ...Object.entries(structure).flatMap(([list, { id }]): AccessRow[] => [
      { route: `POST /admin/${list}`, allowed: anyAdmin, body: { name: "Added" } },
      { route: `GET /admin/${list}/:id`, allowed: admin, id },
      { route: `PATCH /admin/${list}/:id`, allowed: admin, id, body: name },
      { route: `DELETE /admin/${list}/:id`, allowed: admin, id, status: 409 },
    ]),
    ...[dm.id, ticket.channelId].flatMap((id) => [
      ...rows([], ["GET /admin/channels/:id", "DELETE /admin/channels/:id"], { id }),
      { route: "PATCH /admin/channels/:id", allowed: [], id, body: { memberIds: [company.ada.id] } },
    ]),
    { route: "POST /admin/grants", allowed: admin, body: { userId: tom.id, amount: 1 } },
    { route: "POST /admin/items", allowed: anyAdmin, body: { name: "Mug", priceCoins: 1, stock: 1 } },
    { route: "PATCH /admin/items/:id", allowed: admin, id: item.id, body: name },
    { route: "PATCH /admin/orders/:id", allowed: admin, id: order.id, body: { status: "fulfilled" } },
    { route: "POST /admin/glossary", allowed: anyAdmin, body: { term: "Lantern Burger" } },
    {
      route: "PATCH /admin/glossary/:id",
      allowed: admin,
      id: term.id,
      body: { translations: { en: "crew" } },
    },
    {
      route: "PATCH /admin/translation/names/:id",
      allowed: admin,
      id: channel.id,
      body: { names: { es: "Todos" } },
    },
    {
      route: "POST /admin/translation/trials",
      allowed: anyAdmin,
      body: { text: "Hola", from: "es", to: "en" },
    },
    ...rows(anyAdmin, ["POST /admin/translation/offers", "POST /admin/translation/installs"], {
      body: { languages: ["es"] },
    }),

    { route: "DELETE /admin/glossary/:id", allowed: admin, id: term.id },
    { route: "DELETE /messages/:id", allowed: ["ines"], id: direct.id },
    { route: "POST /auth/logout", allowed: signedIn },
  ];
}

export function addressOf({ route, id = "", query }: AccessRow): [method: string, path: string] {
  const [method, path] = route.split(" ");
  return [method, path.replace(":id", id) + (query ? `?${query}` : "")];
}
