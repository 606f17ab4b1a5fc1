import type { Page } from "@playwright/test";
import sharp from "sharp";
import { createCompany } from "../server/__tests__/support";
import { hour } from "../server/platform/clock";
import { numbersIn, pathOf, raise, reply } from "../server/tickets/__tests__/support";
import { act, bubble, button, composer, post, send, sheet } from "./chat-page";
import { desktop, expect, screenshot, test } from "./support";
import { wordsOf } from "./support/words";

const summary = (page: Page) => page.getByTestId("ticket-summary");
const choose = (page: Page, name: string | RegExp) => page.getByRole("radio", { name }).click();

test("a request in Spanish, with a photo, is open in the IT agent's queue and answered in English", async ({
  company,
  openApp,
}) => {
  const { ines, omar, ada } = company;
  await ada.post("/admin/departments", { name: "Payroll", acceptsTickets: true });
  const spanish = wordsOf("es", "tickets");
  const agent = await openApp(omar, { path: "tickets" });
  await expect(agent.getByText("The queue is clear")).toBeVisible();

  const requester = await openApp(ines, { path: "tickets" });
  await button(requester, spanish.form.title).click();
  await choose(requester, /IT$/);
  await requester.getByLabel(spanish.form.subject).fill("El escáner no funciona");
  await requester.getByLabel(spanish.form.description).fill("No enciende.\nYa lo desconecté.");
  async function attach(buffer: Buffer) {
    const chooser = requester.waitForEvent("filechooser");
    await button(requester, spanish.form.choosePhoto).click();
    await (await chooser).setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
  }
  await attach(Buffer.from("not a picture"));
  await expect(requester.getByText(wordsOf("es", "common").photo.unreadable)).toBeVisible();
  await attach(
    await sharp({ create: { width: 900, height: 600, channels: 3, background: "teal" } })
      .jpeg()
      .toBuffer(),
  );
  await expect(button(requester, spanish.form.removePhoto)).toBeVisible();
  await screenshot(requester, "new-request");
  await button(requester, spanish.form.send).click();
  await expect(summary(requester)).toContainText(spanish.status.open);
  await expect(bubble(requester, "Ya lo desconecté")).toBeVisible();
  expect((await ines.get("/tickets")).items[0].description).toBe("No enciende.\nYa lo desconecté.");

  const card = agent.getByTestId("ticket-1");
  await expect(card).toContainText("[en] El escáner no funciona");
  await expect(card).toContainText("Open");
  await expect(agent.getByTestId("badge-Tickets")).toHaveText("1");
  await card.click();
  await expect(button(agent, "Attached photo").locator("img").last()).toHaveJSProperty("naturalWidth", 900);
  await button(summary(agent), "Show original").click();
  await expect(summary(agent)).not.toContainText("[en]");

  await choose(agent, "Ask for an answer");
  await send(agent, "Which till is it?");
  await expect(bubble(requester, "[es] Which till is it?")).toBeVisible();
  await expect(summary(requester)).toContainText(spanish.status.waiting_you);
  await send(requester, "La segunda caja", "es");
  await expect(summary(agent)).toContainText("In progress");

  await button(agent, "Status: In progress").click();
  await button(sheet(agent), /^Resolved/).click();
  await button(agent, "Status: Resolved").click();
  await button(sheet(agent), /^Closed/).click();
  await button(agent, "Close ticket").click();
  await expect(requester.getByText(spanish.detail.closed)).toBeVisible();
  await button(requester, spanish.form.title).click();
  await expect(requester.getByLabel(spanish.form.subject)).toHaveValue("El escáner no funciona");
});

test("an idle ticket reminds its assignee, moves its follow-up, and is then escalated", async ({
  startServer,
  openApp,
}) => {
  const server = await startServer();
  const { tom, omar, ada, it } = await createCompany(server);
  const ticket = await raise(tom, it);
  await omar.patch(pathOf(ticket), { assigneeId: omar.id });
  const agent = await openApp(omar, { server, path: "tickets", ...desktop });
  await expect(agent.getByTestId("ticket-1")).toContainText(/Follow-up in (24 hours|1 day)/);

  server.clock.advance(25 * hour);
  await server.app.subjects.tickets.runFollowUp();
  await expect(agent.getByTestId("ticket-1")).toContainText("Overdue");
  await agent.getByTestId("notification-banner").click();
  await expect(agent.getByText("Reminder sent to Omar")).toBeVisible();
  const { dueAt } = await omar.get(pathOf(ticket));
  expect(Date.parse(dueAt) - Date.parse(ticket.dueAt)).toBeGreaterThanOrEqual(25 * hour);
  const dueDay = new Date(dueAt).toLocaleDateString("en-US", { dateStyle: "medium" });
  await expect(agent.getByText("Next follow-up").locator("..")).toContainText(dueDay);

  const admin = await openApp(ada, { server, path: "admin/follow-up" });
  await admin.getByLabel("Hours until a reminder").fill("2");
  await button(admin, "Save").click();
  await expect(admin.getByText("Saved")).toBeVisible();
  server.clock.advance(3 * hour);
  await server.app.subjects.tickets.runFollowUp();
  await expect(summary(agent)).toContainText("Escalated");
  await admin.getByRole("button", { name: /^IT.*1\s*Escalated/ }).click();
  await expect(admin.getByTestId("ticket-1")).toContainText("Escalated");
});

test("an internal note, even one left unfinished, never reaches the requester", async ({
  company,
  openApp,
}) => {
  const { tom, omar, priya, ada, lea, it } = company;
  await ada.post("/admin/departments", { name: "Payroll", acceptsTickets: true, agentIds: [lea.id] });
  const ticket = await raise(tom, it);
  const requester = await openApp(tom, { path: `tickets/${ticket.id}` });
  const agent = await openApp(omar, { path: `tickets/${ticket.id}` });

  await composer(agent).fill("zebra-41 check the warranty");
  await choose(agent, "Internal note");
  await expect.poll(() => agent.evaluate(() => Object.keys(localStorage).join())).toContain(":note");
  await agent.reload();
  await expect(agent.getByRole("radio", { name: "Internal note" })).toBeChecked();
  await button(agent, "Send").click();
  await expect(bubble(agent, "zebra-41")).toContainText("Internal note");
  await expect(summary(agent)).toContainText("Open");

  await button(agent, "Assignee: Unassigned").click();
  await choose(agent, priya.displayName);
  await expect(bubble(requester, "Assigned to Priya")).toBeVisible();
  await expect(requester.getByRole("radio")).toHaveCount(0);
  expect(await requester.content()).not.toContain("zebra");

  await button(agent, "Details and timeline").click();
  await expect(sheet(agent)).toContainText("Omar assigned this to Priya");
  await button(agent, "Move to another department").click();
  await choose(agent, "Payroll");
  await button(agent, "Move").click();
  await expect(agent.getByText("The queue is clear")).toBeVisible();
  expect(await numbersIn(lea)).toEqual([1]);
});

test("offline, tickets stay readable and /ticket makes one ticket on reconnecting", async ({
  company,
  openApp,
}) => {
  const { tom, omar, it, channel } = company;
  await reply(omar, await raise(tom, it), "A new one is on its way");
  const page = await openApp(tom, { path: "chats" });
  await expect(page.getByTestId("badge-Tickets")).toHaveText("1");
  await page.getByTestId("channel-row").click();
  await expect(composer(page)).toBeVisible();

  await page.context().setOffline(true);
  await send(page, "/ticket it the freezer alarm keeps ringing");
  await expect(page.getByTestId("outgoing")).toBeVisible();
  await button(page, "Back").click();
  await page.getByTestId("tab-Tickets").click();
  await page.getByTestId("ticket-1").click();
  await expect(page.getByText("It stopped working this morning.")).toBeVisible();
  await button(page, "Back").click();

  await page.context().setOffline(false);
  await expect(page.getByTestId("ticket-2")).toContainText("the freezer alarm keeps ringing");
  expect(await numbersIn(omar, "view=queue&sort=age")).toEqual([1, 2]);
  expect((await omar.get(`/channels/${channel.id}/messages`)).items).toEqual([]);
});

test("a message becomes a request, with none of its text in the address", async ({ company, openApp }) => {
  const { ines, tom, channel } = company;
  await post(ines, channel.id, "El congelador gotea");
  const page = await openApp(tom, { path: "chats" });
  await page.getByTestId("channel-row").click();
  await act(page, bubble(page, "[en] El congelador gotea"), "Make a request from this message");
  await expect(page.getByLabel("Description")).toHaveValue("[en] El congelador gotea");
  expect(page.url()).not.toContain("congelador");
  await button(page, "Send request").click();
  await expect(summary(page)).toContainText("El congelador gotea");
});
