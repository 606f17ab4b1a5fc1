import {
  createCompany,
  createOrganization,
  eventually,
  TestServer,
  type Company,
} from "../../__tests__/support";

let server: TestServer;
let company: Company;
beforeAll(async () => void (server = await TestServer.start()));
afterAll(() => server.close());
beforeEach(async () => void (company = await createCompany(server)));

const refusal = async (method: string, path: string, body?: unknown) =>
  (await company.ada.request(method, path, body)).body;
const channelNames = async (user) => (await user.get("/channels")).items.map(({ name }) => name).sort();

describe("users", () => {
  test("need only a name and an address, and start in the organization's language", async () => {
    const { ada } = await createOrganization(server, { language: "fr" });
    const user = await ada.post("/admin/users", { displayName: " Kim ", email: `KIM.${ada.email}` });
    expect(user).toMatchObject({
      displayName: "Kim",
      email: `kim.${ada.email}`,
      language: "fr",
      roleIds: [],
      locationId: null,
      status: "active",
      isAdmin: false,
      coinBalance: 0,
      hasPassword: false,
    });
    expect(await ada.patch(`/admin/users/${user.id}`, { language: "es" })).toEqual({
      ...user,
      language: "es",
    });
    expect((await ada.get("/admin/users?q=kim.ada@")).items).toHaveLength(1);
  });

  test("cannot share an address, even across organizations", async () => {
    const email = (await createOrganization(server)).ada.email.toUpperCase();
    const taken = { code: "email_taken", field: "email" };
    expect(await refusal("POST", "/admin/users", { displayName: "Kim", email })).toMatchObject(taken);
    expect(await refusal("PATCH", `/admin/users/${company.tom.id}`, { email })).toMatchObject(taken);
    const free = { email: `new.${company.tom.email}` };
    expect(await company.ada.patch(`/admin/users/${company.tom.id}`, free)).toMatchObject(free);
  });

  test("always include an active admin, even when two remove each other at once", async () => {
    const { ada, tom, orgId } = company;
    for (const change of [{ isAdmin: false }, { status: "deactivated" }])
      expect((await refusal("PATCH", `/admin/users/${ada.id}`, change)).code).toBe("last_admin");
    await ada.patch(`/admin/users/${tom.id}`, { isAdmin: true });
    await Promise.all([
      ada.request("PATCH", `/admin/users/${tom.id}`, { isAdmin: false }),
      tom.request("PATCH", `/admin/users/${ada.id}`, { status: "deactivated" }),
    ]);
    expect((await server.app.core.rosters.current(orgId)).activeAdmins).toHaveLength(1);
  });

  test("stop being a department's agent when they move away from it", async () => {
    const { ada, omar, priya, it } = company;
    const agents = async () => (await ada.get(`/admin/departments/${it.id}`)).agentIds;
    await ada.patch(`/admin/users/${omar.id}`, { departmentId: it.id });
    await ada.patch(`/admin/users/${omar.id}`, { displayName: "Omar H." });
    expect(await agents()).toEqual([omar.id, priya.id]);
    await ada.patch(`/admin/users/${omar.id}`, { departmentId: null });
    expect(await agents()).toEqual([priya.id]);
  });
});

test("a channel takes in whom its preview showed, and follows a move at once", async () => {
  const { ada, tom, ines, lea, roles } = company;
  const harbour = await ada.post("/admin/locations", { name: "Harbour" });
  for (const { id } of [tom, lea]) await ada.patch(`/admin/users/${id}`, { locationId: harbour.id });
  const rule = { audienceRoleIds: [roles.member.id], audienceLocationIds: [harbour.id], memberIds: [ada.id] };
  expect(await ada.post("/admin/channels/preview", rule)).toMatchObject({
    memberCount: 2,
    members: [{ id: ada.id }, { id: tom.id }],
  });
  expect((await ada.post("/admin/channels/preview", {})).memberCount).toBe(0);
  const crew = await ada.post("/admin/channels", { name: "Crew", ...rule });
  expect(crew).toMatchObject({ ...rule, kind: "location", memberCount: 2, peopleNames: { [ada.id]: "Ada" } });
  expect(await ada.patch(`/admin/channels/${crew.id}`, { name: "Harbour crew" })).toMatchObject({
    ...rule,
    kind: "location",
  });

  await ada.patch(`/admin/users/${tom.id}`, { locationId: null });
  await ada.patch(`/admin/users/${ines.id}`, { locationId: harbour.id });
  expect([await channelNames(tom), await channelNames(ines)]).toEqual([
    ["Everyone"],
    ["Everyone", "Harbour crew"],
  ]);
});

test("the channel routes never touch a direct message", async () => {
  const { ada, tom, ines } = company;
  const { id } = await tom.post("/channels/dm", { userId: ines.id });
  expect((await refusal("PATCH", `/admin/channels/${id}`, { memberIds: [ada.id] })).code).toBe("not_found");
  expect((await refusal("POST", "/admin/channels", { name: "Mine", kind: "dm" })).field).toBe("kind");
  expect((await ada.get("/admin/channels")).items).toHaveLength(1);
});

test("another organization's ids are refused in bodies and in paths", async () => {
  const other = await createCompany(server);
  const area = await other.ada.post("/admin/areas", { name: "North" });
  const location = await other.ada.post("/admin/locations", { name: "Harbour" });
  const bodies = [
    ["users", { roleIds: [other.roles.member.id] }],
    ["users", { locationId: location.id }],
    ["users", { departmentId: other.it.id }],
    ["locations", { areaId: area.id }],
    ["departments", { agentIds: [other.tom.id] }],
    ["channels", { audienceRoleIds: [other.roles.member.id] }],
    ["channels", { audienceLocationIds: [location.id] }],
    ["channels", { memberIds: [other.tom.id] }],
  ] as const;
  for (const [records, fields] of bodies) {
    const body = { name: "New", displayName: "New", email: "new@example.com", ...fields };
    expect(await refusal("POST", `/admin/${records}`, body)).toMatchObject({
      code: "unknown_record",
      field: Object.keys(fields)[0],
    });
  }
  const paths = {
    users: other.tom,
    roles: other.roles.leader,
    areas: area,
    locations: location,
    departments: other.it,
    channels: other.channel,
  };
  for (const [records, { id }] of Object.entries(paths))
    for (const method of ["GET", "PATCH", "DELETE"])
      expect((await refusal(method, `/admin/${records}/${id}`, method === "GET" ? undefined : {})).code).toBe(
        "not_found",
      );
});

test("a record is deleted only when nothing uses it and nothing would be lost", async () => {
  const { ada, tom, roles, it, channel } = company;
  const area = await ada.post("/admin/areas", { name: "North" });
  const location = await ada.post("/admin/locations", { name: "Harbour", areaId: area.id });
  const empty = await ada.post("/admin/channels", {
    name: "Harbour crew",
    audienceLocationIds: [location.id],
  });
  const department = await ada.post("/admin/departments", { name: "HR" });
  await (await tom.connect()).send(channel.id, "Morning");
  await tom.post("/tickets", {
    clientId: "t-1",
    departmentId: it.id,
    subject: "Scanner",
    description: "It is dead",
  });

  expect(await refusal("DELETE", `/admin/roles/${roles.member.id}`)).toMatchObject({
    code: "used_by_people",
    count: 2,
  });
  expect((await refusal("DELETE", `/admin/areas/${area.id}`)).message).toContain("Harbour");
  expect((await refusal("DELETE", `/admin/locations/${location.id}`)).message).toContain("Harbour crew");
  expect((await refusal("DELETE", `/admin/channels/${channel.id}`)).code).toBe("has_history");
  expect((await refusal("DELETE", `/admin/departments/${it.id}`)).code).toBe("has_history");

  for (const path of [
    `channels/${empty.id}`,
    `locations/${location.id}`,
    `areas/${area.id}`,
    `departments/${department.id}`,
  ])
    await ada.delete(`/admin/${path}`);
  expect(await ada.get("/admin/overview")).toMatchObject({
    areas: 0,
    locations: 0,
    departments: 1,
    channels: 1,
  });
});

test("members read the names that admins typed in their own language", async () => {
  const { ada, lea, roles } = company;
  await ada.patch(`/admin/roles/${roles.agent.id}`, { name: "Night cook" });
  await eventually(async () =>
    expect((await lea.get("/directory")).roles).toContainEqual(
      expect.objectContaining({ name: "Night cook", localName: "[fr] Night cook", rank: 1 }),
    ),
  );
});

test("the directory is sent again only when something in it has changed", async () => {
  const { ada, tom, lea, roles } = company;
  let { version } = await tom.get("/directory");
  const statusFor = async (reader: typeof tom) =>
    (await reader.request("GET", `/directory?version=${version}`)).status;
  expect(await statusFor(tom)).toBe(204);
  await eventually(async () => expect(await statusFor(lea)).toBe(200));

  const changes = [
    () => ada.post("/admin/locations", { name: "Harbour" }),
    () => ada.post("/admin/areas", { name: "Coast" }),
    () => ada.patch(`/admin/roles/${roles.agent.id}`, { name: "Porter" }),
    () => ada.patch("/admin/organization", { name: "Harbour Grill" }),
  ];
  for (const change of changes) {
    await change();
    const changed = await tom.get(`/directory?version=${version}`);
    expect(changed.version).not.toBe(version);
    version = changed.version;
    expect(await statusFor(tom)).toBe(204);
  }
});

test("settings change one at a time, and bad ones change nothing", async () => {
  const { ada, tom } = company;
  const before = await ada.patch("/admin/organization", {});
  const bad = [
    { monthlyAwardCap: -1 },
    { monthlyAwardCap: 1e12 },
    { followUpHours: 1.5 },
    { followUpHours: 0 },
    { timeZone: "Mars/Base" },
    { defaultLanguage: "Spanish" },
    { name: " " },
    { name: null },
  ];
  for (const change of bad)
    expect((await refusal("PATCH", "/admin/organization", change)).field).toBe(Object.keys(change)[0]);
  await ada.patch("/admin/organization", { followUpHours: 2, timeZone: "America/Chicago", isSample: true });
  expect((await tom.get("/directory")).organization).toEqual({
    ...before,
    followUpHours: 2,
    timeZone: "America/Chicago",
  });
});
