import { minute } from "../../platform/clock";
import { createChatCompany, quiet, refusal, useServer } from "./support";

const held = useServer();

describe("a targeted message", () => {
  test("reaches and notifies exactly those roles, and leaves no trace for others", async () => {
    const { ada, ines, tom, lea, omar, channelId, toMembers, say, bodies, summary, notices } =
      await createChatCompany(held.server);
    const sockets = await Promise.all([ines, tom, omar, ada].map((user) => user.connect()));
    const before = await summary(omar);
    expect(await lea.post(`/channels/${channelId}/audience`, toMembers)).toEqual({
      recipientCount: 2,
      targetAreaId: null,
    });
    const id = await say(lea, "Réunion à midi @Omar", toMembers);
    await quiet(held.server, ...sockets);

    for (const socket of sockets.slice(0, 2))
      expect(socket.ofType("message.new")).toMatchObject([{ message: { id, ...toMembers } }]);
    for (const user of [ines, tom]) expect(await notices(user)).toEqual(["message.targeted"]);
    for (const socket of sockets.slice(2))
      expect(JSON.stringify(socket.frames)).not.toMatch(new RegExp(`${id}|${channelId}`));
    for (const user of [omar, ada]) {
      expect([await bodies(user), await notices(user)]).toEqual([[], []]);
      expect(await user.post("/catch-up", { channels: [{ channelId, version: 0 }] })).toEqual({
        channels: [],
        language: "en",
      });
      expect(await refusal(user, "GET", `/messages/${id}`)).toBe("404 not_found");
      expect(await refusal(user, "PUT", `/channels/${channelId}/cursor`, { messageId: id })).toBe(
        "404 not_found",
      );
      expect(await refusal(user, "GET", `/channels/${channelId}/messages?around=${id}`)).toBe(
        "404 not_found",
      );
    }
    expect(await summary(omar)).toEqual(before);
    expect(await bodies(lea)).toEqual(["Réunion à midi @Omar"]);
  });

  test("keeps the recipients it was sent to, and stops counting for one who leaves the channel", async () => {
    const { ada, tom, lea, omar, roles, toMembers, say, bodies, unread } = await createChatCompany(
      held.server,
    );
    await say(lea, "Inventaire", toMembers);
    expect([await unread(tom), await unread(omar)]).toEqual([1, 0]);
    await ada.patch(`/admin/users/${omar.id}`, { roleIds: [roles.member.id] });
    await ada.patch(`/admin/users/${tom.id}`, { roleIds: [] });
    expect(await bodies(omar)).toEqual([]);
    expect((await tom.get("/channels")).items).toEqual([]);
  });

  test("is refused above the sender's rank, for unknown roles, for nobody, and outside channels", async () => {
    const { tom, lea, roles, channelId, toMembers, bodies } = await createChatCompany(held.server);
    const [member, leader] = [await tom.connect(), await lea.connect()];
    const direct = (await lea.post("/channels/dm", { userId: tom.id })).id;
    const answers = [
      await member.send(channelId, "Hi", { targetRoleIds: [roles.leader.id] }),
      await leader.send(channelId, "Hi", { targetRoleIds: [roles.member.id, "unknown"] }),
      await leader.send(channelId, "Hi", { targetRoleIds: [roles.leader.id] }),
      await leader.send(direct, "Hi", toMembers),
      await leader.send(channelId, "Hi", { targetAreaId: "north" }),
      await leader.send(channelId, "Hi", { asksConfirmation: true }),
    ];
    expect(answers.map(({ code }) => code)).toEqual([
      "may_not_target",
      "may_not_target",
      "no_recipients",
      "targeting_needs_channel",
      "required",
      "confirmation_needs_roles",
    ]);
    expect(await bodies(lea)).toEqual([]);
    expect(
      await member.send(channelId, "Hi", { targetRoleIds: [roles.member.id, roles.leader.id] }),
    ).toMatchObject({ type: "message.ack" });
  });

  test("from a leader stays out of other areas, and an admin may narrow it to one", async () => {
    const { ada, ines, tom, lea, roles, channelId, toMembers, addUser, say } = await createChatCompany(
      held.server,
    );
    const [north, south] = [
      await ada.post("/admin/areas", { name: "North" }),
      await ada.post("/admin/areas", { name: "South" }),
    ];
    const storeIn = async (area: any) =>
      (await ada.post("/admin/locations", { name: area.name, areaId: area.id })).id;
    const northStore = await storeIn(north);
    for (const user of [lea, ines]) await ada.patch(`/admin/users/${user.id}`, { locationId: northStore });
    await ada.patch(`/admin/users/${tom.id}`, { locationId: await storeIn(south) });
    await addUser("Kim", { roleIds: [roles.member.id] });
    const reached = async (sender: typeof lea, extra = {}) => {
      const { recipients } = await sender.get(
        `/messages/${await say(sender, "Hello", { ...toMembers, ...extra })}/reach`,
      );
      return recipients.map(({ displayName }: any) => displayName).sort();
    };

    expect(await reached(lea)).toEqual(["Ines", "Kim"]);
    expect(await reached(ada)).toEqual(["Ines", "Kim", "Tom"]);
    expect(await reached(ada, { targetAreaId: south.id })).toEqual(["Tom"]);
    const path = `/channels/${channelId}/audience`;
    expect(await lea.post(path, toMembers)).toEqual({ recipientCount: 2, targetAreaId: north.id });
    expect(await refusal(lea, "POST", path, { ...toMembers, targetAreaId: south.id })).toBe(
      "403 may_not_target_area",
    );
  });

  test("passes its audience on to replies, and cannot be quoted from outside it", async () => {
    const { ines, tom, lea, omar, roles, channelId, toMembers, say, bodies, history } =
      await createChatCompany(held.server);
    const replyToId = await say(lea, "Qui ferme ?", toMembers);
    const reply = await say(tom, "I do", { replyToId, targetRoleIds: [roles.agent.id] });
    await say(ines, "Gracias", { replyToId: reply });
    expect(await bodies(lea)).toEqual(["Qui ferme ?", "I do", "Gracias"]);
    expect((await history(ines))[1]).toMatchObject({
      inheritsAudience: true,
      ...toMembers,
      replyTo: { id: replyToId },
    });
    expect(await bodies(omar)).toEqual([]);
    expect(await (await omar.connect()).send(channelId, "?", { replyToId })).toMatchObject({
      code: "quote_not_found",
    });
    const direct = (await tom.post("/channels/dm", { userId: omar.id })).id;
    expect(await (await tom.connect()).send(direct, "Look", { replyToId })).toMatchObject({
      code: "quote_not_found",
    });
  });
});

describe("reach", () => {
  test("follows reads live, for the sender alone", async () => {
    const { ines, tom, lea, channelId, toMembers, say } = await createChatCompany(held.server);
    const id = await say(lea, "Inventaire", toMembers);
    const socket = await lea.connect();
    await tom.put(`/channels/${channelId}/cursor`, { messageId: id });
    expect(await socket.waitFor("reach.updated")).toMatchObject({
      messageId: id,
      recipientCount: 2,
      readCount: 1,
    });
    const { recipients } = await lea.get(`/messages/${id}/reach`);
    expect(recipients.filter(({ read }: any) => !read)).toMatchObject([{ userId: ines.id }]);
    await say(ines, "Vale");
    await socket.waitFor("reach.updated", ({ readCount }) => readCount === 2);
    expect(await refusal(tom, "GET", `/messages/${id}/reach`)).toBe("404 not_found");
    expect(await refusal(lea, "GET", `/messages/${await say(lea, "Merci")}/reach`)).toBe("404 not_found");
  });

  test("a message stays pinned until confirmed, and confirming twice changes nothing", async () => {
    const { ines, tom, lea, omar, toMembers, say, summary } = await createChatCompany(held.server);
    const socket = await tom.connect();
    const id = await say(lea, "Nouveau code", { ...toMembers, asksConfirmation: true });
    expect((await socket.waitFor("channel.updated")).channel.awaitingConfirmation).toMatchObject([{ id }]);
    await Promise.all([tom.post(`/messages/${id}/confirm`), tom.post(`/messages/${id}/confirm`)]);
    await socket.waitFor("channel.updated", ({ channel }) => channel.awaitingConfirmation.length === 0);
    expect(await lea.get(`/messages/${id}/reach`)).toMatchObject({ readCount: 1, confirmedCount: 1 });
    expect(await refusal(omar, "POST", `/messages/${id}/confirm`)).toBe("404 not_found");
    expect(await refusal(lea, "POST", `/messages/${id}/confirm`)).toBe("409 confirmation_not_asked");
    expect((await summary(ines)).awaitingConfirmation).toMatchObject([{ id }]);
    await lea.delete(`/messages/${id}`);
    expect((await summary(ines)).awaitingConfirmation).toEqual([]);
  });

  test("reminding the rest notifies only them, and not again at once", async () => {
    const { ines, tom, lea, channelId, toMembers, say, notices } = await createChatCompany(held.server);
    const id = await say(lea, "Nouveau code", { ...toMembers, asksConfirmation: true });
    await tom.post(`/messages/${id}/confirm`);
    await ines.put(`/channels/${channelId}/cursor`, { messageId: id });
    const path = `/messages/${id}/remind`;
    expect(await lea.post(path)).toEqual({ remindedCount: 1 });
    expect(await notices(ines)).toContain("message.reminder");
    expect(await notices(tom)).toEqual(["message.targeted"]);
    expect(await refusal(lea, "POST", path)).toBe("429 reminded_recently");
    expect(await refusal(tom, "POST", path)).toBe("404 not_found");
    held.server.clock.advance(5 * minute);
    expect(await lea.post(path)).toEqual({ remindedCount: 1 });
  });

  test("the sender sees how a message reads in each recipient's language", async () => {
    const { tom, lea, toMembers, say } = await createChatCompany(held.server);
    const socket = await tom.connect();
    const id = await say(lea, "Inventaire ce soir", toMembers);
    await socket.waitFor("message.updated");
    const { items } = await lea.get(`/messages/${id}/translations`);
    expect(items.map(({ language }: any) => language).sort()).toEqual(["en", "es"]);
    expect(items).toContainEqual(
      expect.objectContaining({ readerCount: 1, translations: { en: "[en] Inventaire ce soir" } }),
    );
    expect(await refusal(tom, "GET", `/messages/${id}/translations`)).toBe("404 not_found");
  });
});
