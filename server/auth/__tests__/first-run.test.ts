import {
  createOrganization,
  postgresUrl,
  TestClient,
  testPassword,
  TestServer,
} from "../../__tests__/support";

let server: TestServer;
beforeEach(async () => void (server = await TestServer.start()));
afterEach(() => server.close());

const setUp = (node: TestServer, token: string, adminEmail = "ada@example.com") =>
  node.anonymous.request("POST", "/setup", {
    token,
    name: "Test Kitchen",
    adminName: "Ada",
    adminEmail,
    password: testPassword,
    language: "fr",
  });

test("the link's holder becomes the first admin of an empty organization", async () => {
  const token = await server.app.subjects.auth.issueSetupToken();
  expect((await setUp(server, "not the token")).body.code).toBe("setup_link_invalid");
  const { body } = await setUp(server, token);
  expect(body.user).toMatchObject({ isAdmin: true, language: "fr", hasPassword: true });
  expect(await new TestClient(server, body.token).get("/directory")).toMatchObject({
    organization: { name: "Test Kitchen", followUpHours: 24, monthlyAwardCap: 300 },
    roles: [],
    locations: [],
    departments: [],
  });
  expect((await setUp(server, token, "tom@example.com")).status).toBe(403);
  expect(await server.app.subjects.auth.issueSetupToken()).toBeNull();
});

test("of simultaneous set-ups with every node's link, one succeeds", async () => {
  const nodes = [server, postgresUrl ? await TestServer.start({ beside: server }) : server];
  const tokens = await Promise.all(nodes.map((node) => node.app.subjects.auth.issueSetupToken()));
  const answers = await Promise.all(
    [0, 1, 2, 3].map((index) => setUp(nodes[index % 2], tokens[index >> 1], `admin${index}@example.com`)),
  );
  if (nodes[1] !== server) await nodes[1].close();
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 403, 403, 403]);
});

test("the link dies when an organization comes from the command line", async () => {
  const token = await server.app.subjects.auth.issueSetupToken();
  await createOrganization(server);
  expect((await setUp(server, token)).status).toBe(403);
});
