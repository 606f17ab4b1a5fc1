import { createCompany, TestServer, type Company } from "../../__tests__/support";

let server: TestServer;
let company: Company;
beforeAll(async () => void (server = await TestServer.start()));
afterAll(() => server.close());
beforeEach(async () => void (company = await createCompany(server)));

const namesAt = async (client, path: string) =>
  (await client.get(path)).items.map((person) => person.displayName);

describe("people search", () => {
  test("ignores case, accents and word order, and shows colleagues no address", async () => {
    const { tom, addUser } = company;
    const { id } = await addUser("Zoë Núñez");
    expect((await tom.get("/people?q=NUNEZ%20zo")).items).toEqual([
      { id, displayName: "Zoë Núñez", roleIds: [], locationId: null, language: "en" },
    ]);
    expect(await namesAt(tom, "/people?q=example.com")).toEqual([]);
  });

  test("pages by name through active people, namesakes included", async () => {
    const { ada, tom, omar, addUser } = company;
    await addUser("Lea");
    await ada.patch(`/admin/users/${omar.id}`, { status: "deactivated" });
    const names = [];
    for (let cursor = ""; cursor !== null;) {
      const page = await tom.get(`/people?limit=3&cursor=${cursor}`);
      names.push(page.items.map((person) => person.displayName));
      cursor = page.nextCursor;
    }
    expect(names).toEqual([
      ["Ada", "Ines", "Lea"],
      ["Lea", "Priya", "Tom"],
    ]);
  });

  test("narrows to a channel or direct message that the caller is in", async () => {
    const { tom, ines, ada, channel, addUser } = company;
    const outsider = await addUser("Tomas");
    expect(await namesAt(ines, `/people?q=tom&channelId=${channel.id}`)).toEqual(["Tom"]);
    expect((await outsider.request("GET", `/people?channelId=${channel.id}`)).status).toBe(404);
    const direct = await tom.post("/channels/dm", { userId: ines.id });
    expect(await namesAt(tom, `/people?channelId=${direct.id}`)).toEqual(["Ines", "Tom"]);
    expect((await ada.request("GET", `/people?channelId=${direct.id}`)).status).toBe(404);
  });
});

test("a member changes their own language and nothing else", async () => {
  const me = await company.tom.patch("/me", {
    language: "pt-BR",
    isAdmin: true,
    displayName: "Boss",
    roleIds: [],
  });
  expect(me).toMatchObject({
    language: "pt-BR",
    isAdmin: false,
    displayName: "Tom",
    roleIds: [company.roles.member.id],
  });
});

describe("/user", () => {
  const run = async (user, argument: string) =>
    (await user.connect()).send(company.channel.id, `/user ${argument}`);

  test("shows an admin the status and the last 10 attempts, and posts nothing", async () => {
    const { ada, tom, channel } = company;
    for (let attempt = 1; attempt <= 11; attempt++)
      await server.anonymous.request("POST", "/auth/code", {
        email: tom.email,
        code: "0",
        device: `Phone ${attempt}`,
      });
    const { result } = await run(ada, "@Tom");
    expect(result).toMatchObject({ user: { id: tom.id, status: "locked" }, lastSeenAt: expect.any(String) });
    expect(result.attempts).toHaveLength(10);
    expect(result.attempts[0]).toMatchObject({ success: false, reason: "locked", device: "Phone 11" });
    expect((await tom.get(`/channels/${channel.id}/messages`)).items).toEqual([]);
  });

  test("is for admins alone", async () => {
    expect(await run(company.lea, "Tom")).toMatchObject({
      type: "message.rejected",
      message: "Only admins can view user details.",
    });
  });

  test("takes a name, part of one, a mention or an address, and lists the choices when several fit", async () => {
    const { ada, tom, addUser } = company;
    const rosa = await addUser("Rosa Blanco");
    const other = await addUser("Rosa Tomás");
    const idOf = async (argument: string) => (await run(ada, argument)).result.user.id;
    for (const argument of [
      "rosa blanco",
      "blanc",
      "@Rosa.Blanco",
      rosa.email.toUpperCase(),
      `@${rosa.email}`,
    ])
      expect(await idOf(argument)).toBe(rosa.id);
    expect(await idOf("tom")).toBe(tom.id);
    expect((await run(ada, "Rosa")).message).toContain(
      `Rosa Blanco (${rosa.email}), Rosa Tomás (${other.email})`,
    );
    expect((await run(ada, "")).code).toBe("user_command_name_missing");
    expect((await run(ada, (await createCompany(server)).tom.email)).code).toBe("user_command_no_match");
  });
});
