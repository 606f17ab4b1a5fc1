import type { Page } from "@playwright/test";
import { createCompany, testPassword, type TestUser } from "../server/__tests__/support";
import { bubble, button, channelRow, composer, openChat, post, send, sheet } from "./chat-page";
import { expect, screenshot, test } from "./support";

const notice = (page: Page) => page.getByTestId("connection-notice").filter({ visible: true });
const storedText = (page: Page) => page.evaluate(() => JSON.stringify({ ...localStorage }));
const bodiesIn = async (reader: TestUser, channelId: string) =>
  (await reader.get(`/channels/${channelId}/messages`)).items.map(({ body }: any) => body).reverse();

test("a message sent in airplane mode shows as queued, and on reconnecting is sent once", async ({
  company,
  openApp,
}) => {
  const { tom, omar, channel } = company;
  const [page, colleague] = [await openApp(tom), await openApp(omar)];
  for (const each of [page, colleague]) await openChat(each, "Everyone");

  await page.context().setOffline(true);
  await expect(notice(page)).toContainText("You are offline");
  await send(page, "Running late");
  await expect(page.getByTestId("outgoing").getByTestId("queued")).toBeVisible();
  await screenshot(page, "offline");
  expect(await bodiesIn(omar, channel.id)).toEqual([]);

  await page.context().setOffline(false);
  for (const each of [page, colleague]) await expect(bubble(each, "Running late")).toHaveCount(1);
  await expect(page.getByTestId("outgoing")).toHaveCount(0);
  await expect(notice(page)).toHaveCount(0);
  expect(await bodiesIn(omar, channel.id)).toEqual(["Running late"]);
});

test("reopened with no server, the app shows its chats, draft and queue, which then leaves by itself", async ({
  startServer,
  openApp,
}) => {
  const server = await startServer();
  const { tom, omar, channel } = await createCompany(server);
  await post(omar, channel.id, "Who opens tomorrow?");
  const page = await openApp(tom, { server, serviceWorkers: "allow" });
  await openChat(page, "Everyone");
  await expect(bubble(page, "Who opens tomorrow?")).toBeVisible();
  await page.waitForFunction(async () => {
    const files = performance.getEntriesByType("resource").filter(({ name }) => /_expo|assets/.test(name));
    return (await Promise.all(files.map(({ name }) => caches.match(name, { ignoreVary: true })))).every(
      Boolean,
    );
  });

  await server.stop();
  for (const text of ["I do", "From six"]) await send(page, text);
  await composer(page).fill("And the keys");
  await expect(page.getByTestId("queued")).toHaveCount(2);
  const address = page.url();
  const reopened = await page.context().newPage();
  await expect.poll(() => storedText(page)).toContain("And the keys");
  await page.close();
  await reopened.goto(address);

  await expect(bubble(reopened, "Who opens tomorrow?")).toBeVisible();
  await expect(reopened.getByTestId("queued")).toHaveCount(2);
  await expect(composer(reopened)).toHaveValue("And the keys");
  await expect(notice(reopened)).toContainText("Reconnecting");
  await screenshot(reopened, "reconnecting");

  await server.resume();
  await expect(bubble(reopened, "From six")).toBeVisible({ timeout: 30_000 });
  expect(await bodiesIn(omar, channel.id)).toEqual(["Who opens tomorrow?", "I do", "From six"]);
});

test("a message queued for a channel that its writer has left is handed back", async ({
  company,
  openApp,
}) => {
  const { tom, ada } = company;
  const page = await openApp(tom);
  await openChat(page, "Everyone");
  await page.context().setOffline(true);
  await send(page, "The delivery is short two crates");
  await ada.patch(`/admin/users/${tom.id}`, { roleIds: [] });
  await page.context().setOffline(false);

  await button(notice(page), "Review").click();
  await expect(sheet(page)).toContainText("The delivery is short two crates");
  await expect(sheet(page)).toContainText("you are not in it");
  await screenshot(page, "stranded");
  await button(sheet(page), "Delete").click();
  await expect(notice(page)).toHaveCount(0);
});

test("on a shared phone, signing out warns of unsent messages, and the next person sees nothing", async ({
  company,
  openApp,
}) => {
  const { tom, omar, roles, channel } = company;
  const next = await company.addUser("Nadia", { password: testPassword, roleIds: [roles.member.id] });
  const direct = await omar.post("/channels/dm", { userId: tom.id });
  await post(omar, direct.id, "About your zebra payslip");
  const page = await openApp(tom);
  await openChat(page, "Omar");
  await expect(bubble(page, "zebra payslip")).toBeVisible();
  await page.context().setOffline(true);
  await send(page, "My zebra answer");
  await expect.poll(() => storedText(page)).toContain("zebra payslip");

  await button(page, "Back").click();
  await page.getByTestId("tab-Profile").click();
  await button(page, "Sign out").click();
  await expect(sheet(page)).toContainText("1 message has not been sent yet");
  await button(sheet(page), "Sign out").click();
  await page.getByLabel("E-mail address", { exact: true }).fill(next.email);
  await page.getByLabel("Password", { exact: true }).fill(testPassword);
  expect(await storedText(page)).not.toContain("zebra");

  await page.context().setOffline(false);
  await button(page, "Sign in").click();
  await page.getByTestId("tab-Chats").click();
  await expect(channelRow(page, "Everyone")).toBeVisible();
  await expect(page.getByTestId("channel-row")).toHaveCount(1);
  expect(await page.content()).not.toContain("zebra");
  expect([await bodiesIn(omar, direct.id), await bodiesIn(omar, channel.id)]).toEqual([
    ["About your zebra payslip"],
    [],
  ]);
});
