import fc from "fast-check";
import { createChatCompany, quiet, useServer } from "./support";

const held = useServer();
const person = fc.nat(3);
const action = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      kind: fc.constant("send"),
      person,
      role: fc.option(fc.nat(1), { freq: 2 }),
      quote: fc.option(fc.nat(), { freq: 2 }),
    }),
  },
  { weight: 3, arbitrary: fc.record({ kind: fc.constantFrom("read", "delete"), person, message: fc.nat() }) },
  {
    weight: 1,
    arbitrary: fc.record({ kind: fc.constant("assign"), person, role: fc.option(fc.nat(1), { freq: 3 }) }),
  },
) as fc.Arbitrary<any>;

test("frames, history, catch-up, previews, counts and search agree with a plain model of who sees what", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(action, { minLength: 15, maxLength: 30 }), async (actions) => {
      const { ada, ines, tom, omar, priya, roles, channelId, history, summary } = await createChatCompany(
        held.server,
      );
      const roleIds = [roles.member.id, roles.agent.id];
      const people = await Promise.all(
        [ines, tom, omar, priya].map(async (user, index) => ({
          user,
          socket: await user.connect(),
          role: (index < 2 ? 0 : 1) as number | null,
          readCount: 0,
          delivered: [] as string[],
        })),
      );
      type Person = (typeof people)[number];
      const messages: { id: string; sender: Person; audience: Person[] | null; deleted?: true }[] = [];
      const sees = (reader: Person, message: (typeof messages)[number]) =>
        reader.role !== null && (message.audience?.includes(reader) ?? true);

      for (const step of actions) {
        const actor = people[step.person]!;
        if (step.kind === "assign") {
          await held.server.settled();
          actor.role = step.role;
          await ada.patch(`/admin/users/${actor.user.id}`, {
            roleIds: step.role === null ? [] : [roleIds[step.role]],
          });
        } else if (step.kind === "send") {
          const quoted = step.quote === null ? undefined : messages[step.quote % messages.length];
          const targeted =
            step.role === null ? null : people.filter((other) => other === actor || other.role === step.role);
          const audience = quoted?.audience ?? targeted;
          const extra = { replyToId: quoted?.id, targetRoleIds: targeted && [roleIds[step.role]] };
          const { id } = await actor.socket.send(channelId, "447", extra);
          expect(id !== undefined).toBe(
            actor.role !== null && (!quoted || sees(actor, quoted)) && audience?.length !== 1,
          );
          if (!id) continue;
          actor.readCount = messages.push({ id, sender: actor, audience });
          for (const reader of people) if (sees(reader, messages.at(-1)!)) reader.delivered.push(id);
        } else if (messages.length > 0) {
          const index = step.message % messages.length;
          const message = messages[index]!;
          const { status } = await (step.kind === "read"
            ? actor.user.request("PUT", `/channels/${channelId}/cursor`, { messageId: message.id })
            : actor.user.request("DELETE", `/messages/${message.id}`));
          expect(status === 404).toBe(!sees(actor, message));
          if (status === 200 && step.kind === "read") actor.readCount = Math.max(actor.readCount, index + 1);
          else if (status === 200) message.deleted = true;
        }
      }

      await quiet(held.server, ...people.map(({ socket }) => socket));
      const idsOf = (list: any[]) => list.map(({ id }) => id);
      for (const reader of people) {
        const { user, socket } = reader;
        const visible = messages.filter((message) => sees(reader, message)).reverse();
        expect(idsOf(socket.ofType("message.new").map(({ message }) => message))).toEqual(reader.delivered);
        expect(idsOf((await user.get("/search?q=447")).items)).toEqual(
          idsOf(visible.filter(({ deleted }) => !deleted)),
        );
        const { channels } = await user.post("/catch-up", { channels: [{ channelId, version: 0 }] });
        expect(idsOf(channels[0]?.messages ?? [])).toEqual(idsOf(visible));
        if (reader.role !== null) {
          const unread = messages
            .slice(reader.readCount)
            .filter((message) => sees(reader, message) && !message.deleted);
          const { unreadCount, lastMessage } = await summary(user);
          expect([unreadCount, lastMessage?.id]).toEqual([unread.length, visible[0]?.id]);
          expect(idsOf(await history(user))).toEqual(idsOf(visible));
        }
        await socket.close();
      }
    }),
    { seed: 2027, numRuns: 8, endOnFailure: true },
  );
}, 120_000);
