import { raise, reply as answer } from "../server/tickets/__tests__/support";
import { act, bubble, button, channelRow, composer, openChat, post, send, sheet } from "./chat-page";
import { desktop, expect, screenshot, test } from "./support";

const touch = { hasTouch: true, isMobile: true };

test("someone in no channel is told why, and can write to a colleague; their own message is never unread", async ({
  company,
  openApp,
}) => {
  const page = await openApp(await company.addUser("Noor"));
  const colleague = await openApp(company.tom, desktop);
  await expect(page.getByText("No channels yet — an admin adds you to channels.")).toBeVisible();
  await screenshot(page, "list-empty");

  await button(page, "New message").click();
  await sheet(page).getByRole("textbox").fill("to");
  await sheet(page).getByRole("radio", { name: "Tom" }).click();
  await send(page, "Which door do I use?");
  await expect(channelRow(colleague, "Noor").getByTestId("unread-count")).toHaveText("1");

  await composer(page).fill("Also, where");
  await button(page, "Back").click();
  await expect(channelRow(page, "Tom")).toContainText("Draft: Also, where");
  await expect(page.getByTestId("unread-count")).toHaveCount(0);
  await expect(page.getByTestId("badge-Chats")).toHaveCount(0);

  await openChat(colleague, "Noor");
  await expect(colleague.getByTestId("unread-count")).toHaveCount(0);
  await button(colleague, "On my way").click();
  await expect(channelRow(page, "Tom")).toContainText("On my way");
  await openChat(page, "Tom");
  await expect(composer(page)).toHaveValue("Also, where");
});

test("a conversation opens at the first unread message, and counts as read only what was shown", async ({
  company,
  openApp,
}) => {
  const { omar, tom, channel } = company;
  const ids = await post(
    omar,
    channel.id,
    Array.from({ length: 90 }, (_, index) => `Shelf ${index + 1} is done.`),
  );
  await tom.put(`/channels/${channel.id}/cursor`, { messageId: ids[19] });
  const page = await openApp(tom);
  await expect(channelRow(page, "Everyone").getByTestId("unread-count")).toHaveText("70");
  await openChat(page, "Everyone");

  await expect(bubble(page, "Shelf 21 is")).toBeInViewport();
  await expect(page.getByRole("heading", { name: "New messages" })).toBeInViewport();
  const unread = async () => (await tom.get(`/channels/${channel.id}`)).unreadCount;
  await expect.poll(unread).toBeLessThan(70);
  await expect(bubble(page, `Shelf ${90 - (await unread())} is`)).toBeInViewport();
  const shelves = async () =>
    (await page.getByRole("article").allInnerTexts()).map((text) => Number(/Shelf (\d+)/.exec(text)![1]));
  await expect
    .poll(
      async () => (await shelves()).every((shelf, index, all) => shelf > (all[index - 1] ?? 0)),
      "screen readers and Tab meet the rows in order",
    )
    .toBe(true);
  await screenshot(page, "unread-line");
  await button(page, "Search this conversation").click();
  await expect(page.getByText("Search in any language")).toBeVisible();
  await button(page, "Back").click();
  await expect(bubble(page, "Shelf 21 is"), "the place outlasts a screen on top").toBeInViewport();
  await button(page, /^Jump to latest/).click();
  await expect(bubble(page, "Shelf 90 is")).toBeInViewport();
  await expect.poll(unread).toBe(0);

  await post(
    omar,
    channel.id,
    Array.from({ length: 40 }, (_, index) => `Crate ${index + 1} is in.`),
  );
  await expect(bubble(page, "Crate 40 is"), "a burst leaves the view at the end").toBeInViewport({
    ratio: 1,
  });
  await expect.poll(unread).toBe(0);
  await page.setViewportSize(desktop.viewport);
  await expect(channelRow(page, "Everyone")).toBeVisible();
  await expect(bubble(page, "Crate 40 is")).toBeInViewport();
});

test("with many pages unread it still opens at the first, and so does a ticket's thread", async ({
  company,
  openApp,
}) => {
  const { omar, tom, ada, channel } = company;
  const ids = await post(
    omar,
    channel.id,
    Array.from({ length: 200 }, (_, index) => `Shelf ${index + 1} is done.`),
  );
  await tom.put(`/channels/${channel.id}/cursor`, { messageId: ids[39] });
  const state = () => tom.get(`/channels/${channel.id}`);
  const { lastReadAt } = await state();
  const page = await openApp(tom, { path: `chats/${channel.id}` });

  await expect(bubble(page, "Shelf 41 is")).toBeInViewport();
  await expect(page.getByRole("heading", { name: "New messages" })).toBeInViewport();
  await expect.poll(async () => (await state()).lastReadAt).not.toBe(lastReadAt);
  expect((await state()).unreadCount).toBeGreaterThanOrEqual(100);
  await screenshot(page, "unread-far");
  await button(page, /^Jump to latest/).click();
  await expect(bubble(page, "Shelf 200 is")).toBeInViewport();
  await expect.poll(async () => (await state()).unreadCount).toBe(0);

  const newcomer = await openApp(company.priya, { path: `chats/${channel.id}` });
  await expect(bubble(newcomer, "Shelf 200 is")).toBeInViewport();

  await ada.put(`/channels/${channel.id}/cursor`, { messageId: ids[0] });
  const farBehind = await openApp(ada, { path: `chats/${channel.id}` });
  await expect(bubble(farBehind, "Shelf 2 is")).toBeInViewport();
  await send(farBehind, "Hello all");
  await expect(bubble(farBehind, "Hello all")).toBeInViewport();

  const ticket = await raise(tom, company.it);
  await answer(omar, ticket, "Which till is it?");
  await page.goto(page.url().replace(/\/app\/.*/, `/app/tickets/${ticket.id}`));
  await expect(page.getByRole("article").filter({ hasText: "New messages" })).toHaveCount(1);
  await screenshot(page, "unread-thread");
});

test("by touch: reply with a quote, react, edit, copy, search, make a request and delete", async ({
  company,
  openApp,
}) => {
  const { ines, tom, omar, channel } = company;
  await post(ines, channel.id, "El congelador no funciona desde ayer");
  const fillers = await post(
    omar,
    channel.id,
    Array.from({ length: 70 }, (_, index) => `Till ${index + 1} is counted.`),
  );
  await tom.put(`/channels/${channel.id}/cursor`, { messageId: fillers.at(-1) });
  const page = await openApp(tom, { ...touch, permissions: ["clipboard-read", "clipboard-write"] });
  const other = await openApp(omar, { path: `chats/${channel.id}` });
  const hold = async (text: string, action: string) => {
    await bubble(page, text).getByText(text).last().tap();
    await button(sheet(page), action).tap();
  };

  await button(page, "Search").tap();
  await page.getByRole("textbox", { name: "Search messages" }).fill("CONGELADOR");
  await expect(page.getByTestId("search-hit")).toContainText("[en] El congelador");
  await screenshot(page, "search");
  await page.getByTestId("search-hit").tap();
  await expect(bubble(page, "congelador")).toBeInViewport();

  await hold("El congelador", "Copy text");
  await expect(page.getByText("Copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    "[en] El congelador no funciona desde ayer",
  );
  await hold("El congelador", "Reply");
  await composer(page).fill("I call the repair man at 8, see https://example.com/rota?shop=7");
  await screenshot(page, "replying");
  await button(page, "Send").tap();
  await expect(bubble(page, "repair man")).toBeInViewport();

  const reply = bubble(other, "repair man");
  await expect(reply.getByRole("link")).toHaveAttribute("href", "https://example.com/rota?shop=7");
  await act(other, reply, "React with 👍");
  await button(bubble(page, "repair man"), "👍 from 1 person").tap();
  await expect(button(reply, "👍 from 2 people, including you")).toBeVisible();
  await button(reply, /^In reply to Ines: \[en\] El congelador/).click();
  await expect(bubble(other, "Till 1 is")).toBeInViewport();
  await button(other, /^Jump to latest/).click();

  await bubble(page, "repair man")
    .getByText(/^\d+:\d\d/)
    .tap();
  await screenshot(page, "actions");
  await button(sheet(page), "Edit").tap();
  await sheet(page).getByRole("textbox").fill("");
  await button(sheet(page), "Save").tap();
  await expect(sheet(page).getByRole("alert")).toHaveText("Write something first.");
  await sheet(page).getByRole("textbox").fill("I call the repair man at 9");
  await button(sheet(page), "Save").tap();
  await expect(reply).toContainText(/at 9\s*Edited/);

  await hold("repair man", "Make a request from this message");
  await expect(page.getByRole("textbox", { name: /Description|Details/ })).toHaveValue(
    "I call the repair man at 9",
  );

  await button(reply, /^Actions for/).click();
  await expect(button(sheet(other), "Reply")).toBeVisible();
  await expect(button(sheet(other), /^(Edit|Delete)$/)).toHaveCount(0);
  await page.goto(page.url().replace(/\/app\/.*/, `/app/chats/${channel.id}`));
  await hold("repair man", "Delete");
  await button(page.getByRole("dialog", { name: "Delete this message?" }), "Delete").tap();
  await expect(bubble(other, "This message was deleted")).toBeVisible();
  await expect(other.getByText("repair man")).toHaveCount(0);
});

test("by keyboard: mentions, commands, the length limit and channel details", async ({
  company,
  openApp,
}) => {
  const { tom, roles, channel, addUser } = company;
  const zoe = await addUser("Zoë Núñez", { roleIds: [roles.member.id] });
  const page = await openApp(tom, { ...desktop, path: `chats/${channel.id}` });
  const mentioned = await openApp(zoe, { path: `chats/${channel.id}` });
  const suggestions = page.getByRole("menuitem");
  await expect(composer(page)).toBeFocused();

  await page.keyboard.type("Thanks @zoe nu");
  await expect(suggestions).toHaveText([/Zoë Núñez/]);
  await page.keyboard.press("Enter");
  await page.keyboard.type("for");
  await page.keyboard.press("Shift+Enter");
  await page.keyboard.type("closing");
  await expect(composer(page)).toHaveValue("Thanks @Zoë Núñez for\nclosing");
  await page.keyboard.press("Enter");
  await expect(bubble(mentioned, "closing").getByTestId("mention")).toHaveText("@Zoë Núñez");
  expect((await zoe.get("/notifications")).items).toHaveLength(1);

  await page.keyboard.type("/");
  await expect(suggestions).toHaveText([/\/ticket/, /\/celebrate/]);
  await screenshot(page, "commands-desktop");
  await page.keyboard.press("Tab");
  await expect(suggestions).toHaveText([/IT/]);
  await page.keyboard.press("Tab");
  await page.keyboard.type("the scanner is dead");
  await page.keyboard.press("Enter");
  await expect(page.getByTestId("command-card")).toContainText("Ticket #1 created");
  await expect(mentioned.getByText("scanner")).toHaveCount(0);

  await send(page, "/user Zoë Núñez");
  await expect(page.getByTestId("outgoing").getByRole("alert")).toContainText(
    "Only admins can view user details.",
  );
  await screenshot(page, "command-results-desktop");
  await button(page, "Discard").press("Enter");
  await expect(page.getByTestId("outgoing")).toHaveCount(0);

  await composer(page).fill("x".repeat(4001));
  await page.keyboard.press("Enter");
  await expect(page.getByRole("alert")).toContainText("A message can have at most 4,000 characters.");
  await expect(composer(page)).toHaveValue("x".repeat(4001));
  await composer(page).fill("");

  await button(page, "Conversation details").press("Enter");
  await expect(sheet(page)).toContainText(
    /Everyone with one of these roles: .*Team Member.*Also 1 person added by name\./,
  );
  await expect(page.getByTestId("member").filter({ hasText: "Ines" })).toContainText(/Team Member.*Español/);
  await sheet(page).getByRole("switch", { name: "Mute" }).press("Enter");
  await expect
    .poll(async () => (await tom.get("/notifications/settings")).mutedChannelIds)
    .toEqual([channel.id]);
  await screenshot(page, "details-desktop");
  await page.keyboard.press("Escape");

  await button(page, "Open ticket").press("Enter");
  await expect(page).toHaveURL(/\/tickets\//);
});

test("an admin sees someone's status and failed sign-ins with /user, and can delete another's message", async ({
  company,
  server,
  openApp,
}) => {
  const { ada, tom, channel } = company;
  for (let attempt = 0; attempt < 3; attempt++) {
    await server.anonymous.request("POST", "/auth/login", {
      email: tom.email,
      password: "not this one",
      device: "Till tablet",
    });
  }
  await post(company.omar, channel.id, "Off to the bank");
  const page = await openApp(ada, { path: `chats/${channel.id}` });
  await expect(bubble(page, "Off to the bank")).toBeVisible();
  await send(page, "/user Tom");

  const card = page.getByTestId("command-card");
  await expect(card).toContainText(/Tom.*Team Member.*Active/);
  await expect(card.getByTestId("attempt").filter({ hasText: "Failed: wrong password" })).toHaveText(
    Array(3).fill(/\d+:\d\d [AP]M · Till tablet/),
  );
  await screenshot(page, "user-card");
  expect((await tom.get(`/channels/${channel.id}/messages`)).items).toHaveLength(1);
  await post(company.omar, channel.id, "Back from the bank");
  await expect(page.getByTestId("message")).toHaveText([/Off to/, /Only you/, /Back from the bank/]);
  await button(card, "Dismiss").click();
  await expect(card).toHaveCount(0);

  await act(page, bubble(page, "Off to the bank"), "Delete");
  await button(page.getByRole("dialog", { name: "Delete this message?" }), "Delete").click();
  await expect(page.getByTestId("message")).toHaveText([/This message was deleted/, /Back from the bank/]);
  expect(JSON.stringify(await tom.get(`/channels/${channel.id}/messages`))).not.toContain("Off to");
});
