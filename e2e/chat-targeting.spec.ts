import { act, bubble, button, channelRow, composer, openChat, post, send, sheet } from "./chat-page";
import { desktop, expect, screenshot, test } from "./support";

test("a leader's message reaches only the targeted role, and she sees who has read and confirmed it", async ({
  company,
  openApp,
}) => {
  const { ada, ines, tom, lea, omar, channel } = company;
  const harbour = await ada.post("/admin/locations", { name: "Harbour Street" });
  await ada.patch(`/admin/users/${ines.id}`, { locationId: harbour.id });
  await lea.patch("/me", { language: "en" });
  const path = `chats/${channel.id}`;
  const [leader, member, agent] = [
    await openApp(lea, { path }),
    await openApp(tom),
    await openApp(omar, { path }),
  ];
  await expect(composer(agent)).toBeVisible();
  await expect(button(agent, "Target roles")).toHaveCount(0);

  await button(leader, "Target roles").click();
  await sheet(leader).getByRole("checkbox", { name: "Team Member" }).click();
  await expect(sheet(leader)).toContainText("2 people will receive it");
  await sheet(leader).getByRole("switch", { name: "Ask for confirmation" }).click();
  await screenshot(leader, "target-sheet");
  await button(sheet(leader), "Done").click();
  await composer(leader).fill("Wear the new aprons from Monday");
  await screenshot(leader, "target-draft");
  await button(leader, "Send").click();
  const sent = bubble(leader, "Wear the new aprons");
  await expect(sent).toContainText("To Team Member");
  await expect(sent).toContainText("Read by 0 of 2");

  await expect(channelRow(member, "Everyone").getByTestId("unread-count")).toHaveText("1");
  const kindsFor = async (user: typeof tom) =>
    (await user.get("/notifications")).items.map(({ kind }: any) => kind);
  expect([await kindsFor(tom), await kindsFor(ines), await kindsFor(omar)]).toEqual([
    ["message.targeted"],
    ["message.targeted"],
    [],
  ]);
  await post(ada, channel.id, "For all of us");
  await expect(agent.getByTestId("message")).toHaveText([/For all of us/]);

  await openChat(member, "Everyone");
  await expect(sent).toContainText("Read by 1 of 2 · Confirmed by 0");
  const pinned = member.getByTestId("pinned");
  await member.reload();
  await expect(pinned).toContainText("Wear the new aprons");
  await screenshot(member, "pinned");

  await button(sent, /^Read by/).click();
  const people = leader.getByTestId("reach-people");
  await expect(people).toContainText("Tom");
  await button(pinned, "Got it").click();
  await expect(pinned).toHaveCount(0);
  await expect(bubble(member, "Wear the new aprons")).toContainText("You confirmed");
  await expect(sheet(leader)).toContainText("Confirmed by 1 of 2");
  await expect(people).toHaveText(/^Harbour Street · 1.*Ines\s*Not read$/);
  await screenshot(leader, "reach");

  await button(sheet(leader), "Remind the rest").click();
  await expect(leader.getByText("1 person was reminded")).toBeVisible();
  expect([(await kindsFor(ines)).length, (await kindsFor(tom)).length]).toEqual([2, 1]);
  await sheet(leader).getByRole("radio", { name: "Languages" }).click();
  await expect(leader.getByTestId("rendition").filter({ hasText: "Español" })).toContainText(
    "[es] Wear the new aprons from Monday",
  );
  await screenshot(leader, "languages");

  await act(member, bubble(member, "Wear the new aprons"), "Reply");
  await send(member, "Which size do I get?");
  await expect(bubble(leader, "Which size do I get?")).toContainText("To Team Member");
  await post(ada, channel.id, "And one more for all");
  await expect(agent.getByTestId("message")).toHaveText([/For all of us/, /And one more/]);
});

test("an admin narrows to an area, and a message that nobody would get keeps its text", async ({
  company,
  openApp,
}) => {
  const { ada, tom, ines, channel } = company;
  for (const [name, user] of [
    ["North", tom],
    ["South", ines],
  ] as const) {
    const area = await ada.post("/admin/areas", { name });
    const location = await ada.post("/admin/locations", { name: `${name} Store`, areaId: area.id });
    await ada.patch(`/admin/users/${user.id}`, { locationId: location.id });
  }
  await ada.post("/admin/roles", { name: "Baker", rank: 1 });
  const page = await openApp(ada, { path: `chats/${channel.id}`, ...desktop });

  await button(page, "Target roles").click();
  await sheet(page).getByRole("checkbox", { name: "Baker" }).click();
  await expect(sheet(page)).toContainText("Nobody in this channel would receive this message.");
  await button(sheet(page), "Done").click();
  await send(page, "Check the ovens");
  const refused = page.getByTestId("outgoing");
  await expect(refused).toContainText("Check the ovens");
  await expect(refused.getByRole("alert")).toContainText("Nobody in this channel");
  await screenshot(page, "refused-desktop");

  await button(refused, "Edit").click();
  await expect(composer(page)).toHaveValue("Check the ovens");
  await button(page, /^To Baker/).click();
  await sheet(page).getByRole("checkbox", { name: "Team Member" }).click();
  await sheet(page).getByRole("checkbox", { name: "Baker" }).click();
  await sheet(page).getByRole("radio", { name: "North" }).click();
  await expect(sheet(page)).toContainText("1 person will receive it");
  await screenshot(page, "target-desktop");
  await button(sheet(page), "Done").click();
  await composer(page).press("Enter");
  await expect(bubble(page, "Check the ovens")).toContainText("To Team Member in North");
  await expect(bubble(page, "Check the ovens")).toContainText("Read by 0 of 1");
  expect((await ines.get(`/channels/${channel.id}/messages`)).items).toEqual([]);
});
