import { randomBytes } from "node:crypto";
import { TestClient } from "./client";
import type { TestServer } from "./server";

export const testPassword = "correct horse battery";

export type TestUser = TestClient & { id: string; email: string; displayName: string };

async function signIn(
  server: TestServer,
  user: { id: string; email: string; displayName: string },
): Promise<TestUser> {
  const token = await server.app.subjects.auth.openSession(user.id);
  return Object.assign(new TestClient(server, token), {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
  });
}

/** A new, empty organization with its admin. One server holds any number, so tests can share a server. */
export async function createOrganization(
  server: TestServer,
  settings: { language?: string; timeZone?: string } = {},
) {
  const domain = `${randomBytes(4).toString("hex")}.example.com`;
  const adminEmail = `ada@${domain}`;
  const { orgId, adminId } = await server.app.subjects.directory.createOrganization({
    name: "Test Kitchen",
    adminName: "Ada",
    adminEmail,
    password: testPassword,
    language: "en",
    timeZone: "UTC",
    ...settings,
  });
  const ada = await signIn(server, { id: adminId, email: adminEmail, displayName: "Ada" });
  let userCount = 0;

  /** Adds a signed-in user. Give `password` only where the test needs one, as hashing is slow. */
  async function addUser(displayName: string, fields: Record<string, unknown> = {}) {
    const email = `user${++userCount}@${domain}`;
    return signIn(server, await ada.post("/admin/users", { displayName, email, language: "en", ...fields }));
  }

  return { orgId, ada, addUser };
}

/** Invented staff: team members Ines (Spanish) and Tom, leader Lea (French), IT agents Omar and Priya, admin Ada; all in one channel. */
export async function createCompany(
  server: TestServer,
  settings: Parameters<typeof createOrganization>[1] = {},
) {
  const organization = await createOrganization(server, settings);
  const { ada, addUser } = organization;
  const roles = {
    member: await ada.post("/admin/roles", { name: "Team Member", rank: 1 }),
    agent: await ada.post("/admin/roles", { name: "Agent", rank: 1 }),
    leader: await ada.post("/admin/roles", { name: "Area Leader", rank: 3 }),
  };
  const ines = await addUser("Ines", { language: "es", roleIds: [roles.member.id] });
  const tom = await addUser("Tom", { roleIds: [roles.member.id] });
  const lea = await addUser("Lea", { language: "fr", roleIds: [roles.leader.id] });
  const omar = await addUser("Omar", { roleIds: [roles.agent.id] });
  const priya = await addUser("Priya", { roleIds: [roles.agent.id] });
  const it = await ada.post("/admin/departments", {
    name: "IT",
    acceptsTickets: true,
    agentIds: [omar.id, priya.id],
  });
  const channel = await ada.post("/admin/channels", {
    name: "Everyone",
    kind: "role",
    audienceRoleIds: Object.values(roles).map((role) => role.id),
    memberIds: [ada.id],
  });
  return { ...organization, roles, ines, tom, lea, omar, priya, it, channel };
}

export type Company = Awaited<ReturnType<typeof createCompany>>;
