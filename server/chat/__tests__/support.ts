import {
  createCompany,
  TestServer,
  type TestClient,
  type TestServerOptions,
  type TestSocket,
} from "../../__tests__/support";

/** One server for a file. Each test makes its own company on it. */
export function useServer(options?: TestServerOptions) {
  const held = {} as { server: TestServer };
  beforeAll(async () => void (held.server = await TestServer.start(options)));
  afterAll(() => held.server.close());
  return held;
}

/** The test company, with shorthands for its one channel. */
export async function createChatCompany(server: TestServer) {
  const company = await createCompany(server);
  const channelId: string = company.channel.id;
  const history = async (reader: TestClient, id = channelId) =>
    (await reader.get(`/channels/${id}/messages`)).items;
  const summary = async (reader: TestClient, id = channelId) =>
    (await reader.get("/channels")).items.find((channel: any) => channel.id === id);
  return {
    ...company,
    channelId,
    history,
    summary,
    bodies: async (reader: TestClient, id = channelId) =>
      (await history(reader, id)).map(({ body }: any) => body).reverse(),
    unread: async (reader: TestClient, id = channelId) => (await summary(reader, id)).unreadCount,
    notices: async (reader: TestClient) =>
      (await reader.get("/notifications")).items.map(({ kind }: any) => kind),
    toMembers: { targetRoleIds: [company.roles.member.id] },
    /** Sends from a socket of its own, and gives the message's id. */
    async say(
      sender: TestClient,
      body: string,
      extra: Record<string, unknown> = {},
      id = channelId,
    ): Promise<string> {
      const socket = await sender.connect();
      const answer = await socket.send(id, body, extra);
      await socket.close();
      expect(answer).toMatchObject({ type: "message.ack" });
      return answer.id;
    },
    /** A ticket's thread with IT, without the ticket. */
    openThread: (requesterId: string) =>
      server.app.core.transact((tx) =>
        server.app.subjects.chat.openThread(tx, {
          orgId: company.orgId,
          requesterId,
          departmentId: company.it.id,
        }),
      ),
    async post(senderId: string, draft: { channelId: string; body: string; internal?: boolean }) {
      const { core, subjects } = server.app;
      const roster = await core.rosters.current(company.orgId);
      const sender = { user: roster.users.get(senderId)!, roster };
      return core.transact((tx) =>
        subjects.chat.post(tx, sender, { clientId: crypto.randomUUID(), ...draft }),
      );
    },
  };
}

/** Resolves once everything committed so far has reached these sockets. */
export async function quiet(server: TestServer, ...sockets: TestSocket[]) {
  await server.settled();
  await Promise.all(sockets.map((socket) => socket.flush()));
}

export async function refusal(client: TestClient, method: string, path: string, body?: unknown) {
  const { status, body: answer } = await client.request(method, path, body);
  return `${status} ${answer.code}`;
}
