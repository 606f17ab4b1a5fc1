import { setTimeout as sleep } from "node:timers/promises";
import { reactionEmoji } from "@business-messaging/contract";
import fc from "fast-check";
import {
  createCompany,
  eventually,
  TestServer,
  type TestSocket,
  type TestUser,
} from "../../server/__tests__/support";
import { nextTurn, TestDevice } from "./device";
import { expectFreshState, wholeHistory } from "./fresh-state";

const weights = {
  send: 8,
  sendFromDevice: 6,
  target: 4,
  reply: 3,
  mention: 2,
  direct: 2,
  burst: 1,
  react: 3,
  edit: 3,
  delete: 3,
  confirm: 2,
  read: 3,
  readOnDevice: 4,
  open: 3,
  close: 1,
  loadOlder: 1,
  reveal: 1,
  changeMembers: 2,
  changeRole: 1,
  changeLanguage: 2,
  drop: 2,
  toggleNetwork: 3,
  restartApp: 2,
  restartServer: 1,
  check: 2,
};

const choice = fc.nat(59);
const step = fc.record({
  action: fc.oneof(
    ...Object.entries(weights).map(([action, weight]) => ({
      weight,
      arbitrary: fc.constant(action as keyof typeof weights),
    })),
  ),
  who: choice,
  where: choice,
  which: choice,
  /** How long the devices' HTTP answers take from here on, so that frames overtake them. */
  lagMs: fc.constantFrom(0, 0, 5, 25),
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

const pick = <Item>(items: readonly Item[], index: number) => items[index % items.length]!;

let server: TestServer;
let devices: TestDevice[];
beforeAll(async () => {
  server = await TestServer.start();
  devices = [new TestDevice(server), new TestDevice(server)];
});
afterAll(async () => {
  for (const device of devices) device.kill();
  await server.close();
});

async function play(steps: Step[]) {
  const { ada, ines, tom, lea, omar, roles, channel } = await createCompany(server);
  const people = [ines, tom, lea, omar, ada];
  const kitchen = await ada.post("/admin/channels", {
    name: "Kitchen",
    kind: "role",
    memberIds: people.map(({ id }) => id),
  });
  const channelIds: string[] = [channel.id, kitchen.id];
  const watched = [tom, ines].map((user, index) => ({
    user,
    device: devices[index]!,
    isOnline: true,
    closers: [] as (() => void)[],
    queued: [] as { channelId: string; clientId: string }[],
  }));
  const sockets = new Map<TestUser, TestSocket>();
  let marks = 0;
  const text = () => `The order zq${++marks}x is ready`;

  async function send(user: TestUser, channelId: string, body: string, extra = {}) {
    if (!sockets.has(user)) sockets.set(user, await user.connect());
    sockets.get(user)!.ws.setMaxListeners(0);
    return sockets.get(user)!.send(channelId, body, extra);
  }

  async function check() {
    for (const { device, user, isOnline } of watched)
      if (isOnline) await eventually(() => expectFreshState(device, user), 10_000);
  }

  /** Refusals are part of the game: people act on channels they have left and on messages that are not theirs. */
  async function take({ action, who, where, which }: Step) {
    const user = pick(people, who);
    const mine = pick(watched, who);
    const { device } = mine;
    const channelId = pick(channelIds, where);
    const someMessage = async (reader = user, fits = (_: any) => true) => {
      const { body } = await reader.request("GET", `/channels/${channelId}/messages?limit=200`);
      const fitting = (body.items ?? []).filter(fits);
      return pick<any>(which % 2 ? fitting.slice(0, 3) : fitting, which)?.id ?? "none";
    };
    const isOwn = (message: any) => message.senderId === user.id;

    switch (action) {
      case "send":
        return send(user, channelId, text());
      case "sendFromDevice":
        device.run("sendMessage", { channelId, body: text() });
        mine.queued.push(device.state.outbox.entries.at(-1));
        return nextTurn();
      case "target": {
        const targetRoleIds = [pick([roles.member, roles.member, roles.agent], which).id];
        return send(pick([lea, ada], who), channelId, text(), {
          targetRoleIds,
          asksConfirmation: which < 30,
        });
      }
      case "reply":
        return send(user, channelId, text(), { replyToId: await someMessage() });
      case "mention":
        return send(user, channelId, `@${pick([tom, ines], which).displayName} ${text()}`);
      case "direct": {
        const { status, body } = await user.request("POST", "/channels/dm", {
          userId: pick([tom, ines], which).id,
        });
        if (status >= 300) return;
        if (!channelIds.includes(body.id)) channelIds.push(body.id);
        return send(user, body.id, text());
      }
      case "burst":
        await send(user, channelId, text());
        return Promise.all(
          Array.from({ length: pick([25, 25, 55], which) }, () => send(user, channelId, text())),
        );
      case "react":
        return user.request("POST", `/messages/${await someMessage()}/reactions`, {
          emoji: pick(reactionEmoji, which % 2),
          reacted: which < 45,
        });
      case "edit":
        return user.request("PATCH", `/messages/${await someMessage(user, isOwn)}`, { body: text() });
      case "delete":
        return user.request(
          "DELETE",
          `/messages/${await someMessage(user, (message) => user === ada || isOwn(message))}`,
        );
      case "confirm": {
        const message = pick<any>(
          device.select("selectChannel", channelId)?.awaitingConfirmation ?? [],
          which,
        );
        if (!message) return;
        if (which < 30) return mine.user.request("POST", `/messages/${message.id}/confirm`);
        return device.run("confirmMessage", message).catch(() => {});
      }
      case "read":
        return mine.user.request("PUT", `/channels/${channelId}/cursor`, {
          messageId: await someMessage(mine.user),
        });
      case "readOnDevice": {
        const message = device.select("selectMessages", channelId).at(which < 45 ? -1 : -2);
        return message && device.run("markRead", message);
      }
      case "open":
        return mine.closers.push(device.run("openConversation", channelId));
      case "close":
        return mine.closers.shift()?.();
      case "loadOlder":
        return void device.run(which < 40 ? "loadOlder" : "loadNewer", channelId);
      case "reveal":
        return void device.run("revealMessage", channelId, await someMessage(mine.user));
      case "changeMembers": {
        const memberIds = people.filter((_, index) => index > 1 || (which >> index) % 2).map(({ id }) => id);
        return ada.patch(`/admin/channels/${kitchen.id}`, { memberIds });
      }
      case "changeRole":
        return ada.patch(`/admin/users/${mine.user.id}`, {
          roleIds: pick([[roles.member.id], [roles.agent.id], []], which),
        });
      case "changeLanguage":
        return mine.user.patch("/me", { language: pick(["en", "es", "fr", "pt-BR"], which) });
      case "drop":
        return device.dropSocket();
      case "toggleNetwork":
        return device.setNetwork((mine.isOnline = !mine.isOnline));
      case "restartApp":
        mine.closers = [];
        return device.relaunch();
      case "restartServer":
        sockets.clear();
        return server.restart();
      case "check":
        return check();
    }
  }

  try {
    for (const { device, user } of watched) {
      device.setNetwork(true);
      await device.signIn(user);
    }
    for (const each of steps) {
      for (const { device } of watched) device.holdAnswer = () => each.lagMs && sleep(each.lagMs);
      await take(each);
    }
    for (const each of watched) if (!each.isOnline) each.device.setNetwork((each.isOnline = true));
    await check();

    // What a device queued was refused with a reason, or is there once and in the order of writing.
    for (const { device, user, queued } of watched) {
      const refused = new Set(
        device.state.outbox.entries.filter((entry: any) => entry.failure).map((entry: any) => entry.clientId),
      );
      for (const { id } of (await user.get("/channels")).items) {
        const written = queued.filter(({ channelId }) => channelId === id).map(({ clientId }) => clientId);
        const isAccepted = (clientId: string) => written.includes(clientId) && !refused.has(clientId);
        const stored = (await wholeHistory(user, id)).map(({ clientId }) => clientId);
        expect(stored.filter(isAccepted)).toEqual(written.filter(isAccepted));
      }
    }
  } finally {
    for (const { device } of watched) device.leave("signedOut");
    await Promise.all([...sockets.values()].map((socket) => socket.close()));
  }
}

// SYNC_SEED and SYNC_RUNS explore further than the suite's own run.
test("whatever happens, a device's state from events equals a fresh fetch and holds nothing it may not see", async () => {
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 25, maxLength: 50 }), play), {
    seed: Number(process.env.SYNC_SEED ?? 20270106),
    numRuns: Number(process.env.SYNC_RUNS ?? 15),
    endOnFailure: true,
  });
}, 900_000);
