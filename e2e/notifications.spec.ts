import type { Page } from "@playwright/test";
import { createCompany } from "../server/__tests__/support";
import { bubble, button, channelRow, heldTranslator, post, sheet } from "./chat-page";
import { expect, screenshot, test } from "./support";

const banner = (page: Page) => page.getByTestId("notification-banner");
const bell = (page: Page, unread: number) =>
  button(page, unread ? `Notifications, new: ${unread}` : "Notifications");
const row = (page: Page, text: string) => page.getByTestId("notification-row").filter({ hasText: text });

test("the banner and the preview are in the reader's language, or show the original when translation fails", async ({
  startServer,
  openApp,
}) => {
  const { translator, hold } = heldTranslator();
  const server = await startServer({ translation: { translator } });
  const { tom, ines, channel } = await createCompany(server);
  const page = await openApp(tom, { server });
  await expect(channelRow(page, "Everyone")).toBeVisible();

  const finish = hold("La reunión es mañana");
  await post(ines, channel.id, "La reunión es mañana");
  await expect(channelRow(page, "La reunión es mañana")).toBeVisible();
  finish("The meeting is tomorrow");
  await expect(banner(page)).toContainText("Ines in EveryoneThe meeting is tomorrow");
  await expect(channelRow(page, "The meeting is tomorrow")).toBeVisible();
  await screenshot(page, "banner");
  await button(banner(page), "Dismiss").click();

  hold("Faltan guantes en la cocina")(null);
  await post(ines, channel.id, "Faltan guantes en la cocina");
  await expect(channelRow(page, "Faltan guantes en la cocina")).toBeVisible();
  await banner(page).getByText("Faltan guantes en la cocina").click();
  await expect(bubble(page, "Faltan guantes en la cocina")).toBeVisible();
  await expect(banner(page)).toHaveCount(0);
});

test("what came while the app was closed shares one banner, and each row behind the bell opens its place", async ({
  company,
  openApp,
}) => {
  const { tom, lea, omar, ada, roles, channel, it } = company;
  await post(lea, channel.id, "Inventaire ce soir après la fermeture", { targetRoleIds: [roles.member.id] });
  const [mistake] = await post(omar, channel.id, "@Tom wrong chat");
  const ticket = await tom.post("/tickets", {
    clientId: "t1",
    departmentId: it.id,
    subject: "Scanner is dead",
    description: "No light",
  });
  await post(omar, ticket.channelId, "Try the other socket");
  await ada.post("/admin/grants", { userId: tom.id, amount: 25 });
  const { unreadCount } = await tom.get("/notifications/summary");

  const page = await openApp(tom);
  await banner(page).getByText(`${unreadCount} new notifications`).click();
  await expect(row(page, "Lea wrote to your role")).toContainText("[en] Inventaire ce soir");
  await expect(row(page, "Ada gave you coins")).toContainText("25 coins");
  await expect(row(page, "Omar mentioned you in Everyone")).toBeVisible();
  await screenshot(page, "list");
  await omar.delete(`/messages/${mistake}`);
  await expect(row(page, "wrong chat")).toHaveCount(0);

  await row(page, `Omar replied to ticket #${ticket.number}`).click();
  await expect(bubble(page, "Try the other socket")).toBeVisible();
  await button(page, "Back").click();
  await row(page, "Lea wrote to your role").click();
  await expect(bubble(page, "Inventaire ce soir")).toBeVisible();
  await button(page, "Back").click();

  await button(page, "Mark all as read").click();
  await expect(page.getByRole("button", { name: /^Unread/ })).toHaveCount(0);
  await screenshot(page, "list-read");
  await button(page, "Back").click();
  await expect(bell(page, 0)).toBeVisible();
});

test("settings silence a kind, a chat or the night, while the bell keeps counting", async ({
  company,
  openApp,
}) => {
  const { tom, omar, ada, channel } = company;
  const page = await openApp(tom, { path: "profile" });
  await button(page, "Notification settings").click();

  await page.getByRole("switch", { name: /Quiet hours/ }).click();
  await button(page, /^Until/).click();
  await sheet(page).getByRole("radio", { name: "1:30 AM", exact: true }).click();
  await page.getByRole("switch", { name: "Direct messages" }).click();
  await button(page, /^Mute a chat/).click();
  await sheet(page).getByRole("radio", { name: "Everyone" }).click();
  await expect(button(page, "Unmute Everyone")).toBeVisible();
  await expect
    .poll(() => tom.get("/notifications/settings"))
    .toEqual({
      mutedTopics: ["direct"],
      mutedChannelIds: [channel.id],
      quietHours: { start: "22:00", end: "01:30" },
    });
  await screenshot(page, "settings");

  // Turned off on another device, so that the rest holds at any time of day.
  await tom.patch("/notifications/settings", { quietHours: null });
  await expect(page.getByRole("switch", { name: /Quiet hours/ })).not.toBeChecked();
  await button(page, "Back").click();
  await post(omar, (await omar.post("/channels/dm", { userId: tom.id })).id, "Lunch?");
  await post(omar, channel.id, "@Tom lunch?");
  await ada.post("/admin/grants", { userId: tom.id, amount: 1 });
  await expect(banner(page)).toContainText("Ada gave you coins");
  await expect(banner(page)).not.toContainText("new notifications");
  await expect(bell(page, 3)).toBeVisible();
});
