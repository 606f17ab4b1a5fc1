import { createCompany, TestServer, testPassword } from "../../__tests__/support";

let server: TestServer;
beforeAll(async () => void (server = await TestServer.start()));
afterAll(() => server.close());

test("a member reads the organization's structure", async () => {
  const { tom, ada } = await createCompany(server);
  expect((await tom.get("/directory")).roles).toHaveLength(3);
  const { user } = await server.anonymous.post("/auth/login", { email: ada.email, password: testPassword });
  expect(user).toEqual(await ada.get("/me"));
});
