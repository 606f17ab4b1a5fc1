import {
  createCompany,
  createOrganization,
  eventually,
  TestServer,
  type Company,
} from "../../__tests__/support";
import { startLoopbackRegistry } from "../models/__tests__/loopback-registry";
import { ScriptedEngine } from "./scripted-engine";

describe("the glossary and translated names", () => {
  let server: TestServer;
  let company: Company;
  beforeAll(async () => {
    server = await TestServer.start({
      translation: {
        engine: new ScriptedEngine((sentence, { to }) => sentence.replace("Leader", `Leader-${to}`)),
      },
    });
  });
  beforeEach(async () => {
    company = await createCompany(server);
  });
  afterAll(() => server.close());

  const trial = (admin: Company["ada"], text: string) =>
    admin.post("/admin/translation/trials", { text, from: "es-MX", to: "en" });
  const team = { term: "equipo", language: "es", translations: { "en-US": " team ", fr: "" } };

  test("an entry applies from the moment it is added, changed or deleted, in its own organization only", async () => {
    const { ada } = company;
    const other = await createOrganization(server);
    expect((await ada.get("/admin/glossary")).items).toEqual([]);
    expect(await trial(ada, "Hola equipo")).toEqual({ ok: true, text: "Hola equipo", rough: false });

    const entry = await ada.post("/admin/glossary", team);
    expect(entry).toEqual({ id: entry.id, term: "equipo", language: "es", translations: { en: "team" } });
    expect((await trial(ada, "Hola equipo")).text).toBe("Hola team");
    expect((await trial(other.ada, "Hola equipo")).text).toBe("Hola equipo");
    expect((await other.ada.request("PATCH", `/admin/glossary/${entry.id}`, { term: "x" })).status).toBe(404);
    expect((await other.ada.request("DELETE", `/admin/glossary/${entry.id}`)).status).toBe(404);

    await ada.patch(`/admin/glossary/${entry.id}`, { translations: { en: "crew" } });
    expect((await trial(ada, "Hola equipo")).text).toBe("Hola crew");
    await ada.delete(`/admin/glossary/${entry.id}`);
    expect((await trial(ada, "Hola equipo")).text).toBe("Hola equipo");
  });

  test("a bad entry is refused with its cause, and a refused change loses nothing", async () => {
    const { ada } = company;
    await ada.post("/admin/glossary", team);
    const other = await ada.post("/admin/glossary", { ...team, term: "caja" });
    const refusal = async (body: object, method = "POST", path = "") =>
      (await ada.request(method, `/admin/glossary${path}`, body)).body.code;
    expect(await refusal({ ...team, term: "EQUIPO" })).toBe("term_exists");
    expect(await refusal({ term: "Equipo" }, "PATCH", `/${other.id}`)).toBe("term_exists");
    expect(await refusal({ term: "turno", language: "es" })).toBe("term_needs_translation");
    expect(await refusal({ term: "???" })).toBe("term_needs_letters");
    expect(await refusal({ term: "x".repeat(81) })).toBe("too_long");
    expect(await refusal({ ...team, translations: "team" })).toBe("invalid");

    const first = await ada.get("/admin/glossary?limit=1");
    const second = await ada.get(`/admin/glossary?limit=1&cursor=${first.nextCursor}`);
    expect([first.items[0].term, second.items[0].term, second.nextCursor]).toEqual(["caja", "equipo", null]);
    expect((await ada.get("/admin/glossary?q=CAJ")).items).toEqual([other]);
  });

  test("only admins may use any of it", async () => {
    const routes = server.app.subjects.translations.routes;
    const answers = await Promise.all(
      routes.map(({ method, path }) => company.tom.request(method, path, method === "GET" ? undefined : {})),
    );
    expect(answers.map(({ status }) => status)).toEqual(routes.map(() => 403));
  });

  test("a name is translated as it is read, can be corrected, and is translated afresh when renamed", async () => {
    const { ada, lea, roles } = company;
    const leaReads = (name: string) =>
      eventually(async () =>
        expect(
          (await lea.get("/directory")).roles.find(({ id }: any) => id === roles.leader.id).localName,
        ).toBe(name),
      );
    const correct = (name: string) =>
      ada.patch(`/admin/translation/names/${roles.leader.id}`, { names: { fr: name } });
    await leaReads("Area Leader-fr");

    const socket = await lea.connect();
    expect((await correct("Chef de secteur")).translations).toContainEqual({
      language: "fr",
      text: "Chef de secteur",
      corrected: true,
    });
    await socket.waitFor("directory.changed");
    await socket.close();
    await ada.post("/admin/glossary", { term: "Area", language: "en", translations: { fr: "zone" } });
    await leaReads("Chef de secteur");

    await correct("");
    await leaReads("Zone Leader-fr");
    await correct("Chef de secteur");
    await ada.patch(`/admin/roles/${roles.leader.id}`, { name: "Shift Leader" });
    await leaReads("Shift Leader-fr");

    expect((await ada.get("/admin/translation/names?q=shift")).items).toMatchObject([
      { kind: "role", name: "Shift Leader" },
    ]);
    const stranger = await createOrganization(server);
    expect(
      (
        await stranger.ada.request("PATCH", `/admin/translation/names/${roles.leader.id}`, {
          names: { fr: "x" },
        })
      ).status,
    ).toBe(404);
  });
});

const modelsDir = process.env.TEST_MODELS_DIR;

(modelsDir ? test : test.skip)(
  "messages that waited for a model are translated once an admin installs it",
  async () => {
    const registry = await startLoopbackRegistry({ modelsDir: modelsDir! });
    const server = await TestServer.start({ env: { TRANSLATOR: "models", MODELS_URL: registry.url } });
    try {
      const { ada, addUser } = await createOrganization(server);
      const rosa = await addUser("Rosa", { language: "pt-BR" });
      const direct = await rosa.post("/channels/dm", { userId: ada.id });
      const [writer, reader] = await Promise.all([rosa.connect(), ada.connect()]);
      await writer.send(direct.id, "Olá equipe");
      await reader.waitFor("message.updated", ({ message }) => message.translationState === "unavailable");
      const status = () => ada.get("/admin/translation/status");
      expect((await status()).inUse).toContainEqual({
        language: "en",
        memberCount: 1,
        backlog: 0,
        failures: { no_model: 1, engine_error: 0, failed_checks: 0 },
      });
      expect(registry.requests).toEqual([]);

      const { source, offers } = await ada.post("/admin/translation/offers", { languages: ["pt-BR", "ht"] });
      expect(source).toBe(new URL(registry.url).host);
      expect(offers.map(({ bytes }: any) => bytes > 10e6)).toEqual([true, false]);

      registry.fault = "missing";
      await ada.post("/admin/translation/installs", { languages: ["pt"] });
      await eventually(async () =>
        expect((await status()).installs).toEqual({ pt: { state: "failed", reason: "missing_file" } }),
      );

      registry.fault = null;
      expect((await ada.post("/admin/translation/installs", { languages: ["pt"] })).installs.pt.state).toBe(
        "installing",
      );
      await eventually(async () => expect((await status()).support.pt).toBe("ready"), 60_000);
      await reader.waitFor("message.updated", ({ message }) => message.translations.en === "Hello team");
    } finally {
      await server.close();
      await registry.close();
    }
  },
  90_000,
);
