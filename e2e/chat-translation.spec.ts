import { existsSync } from "node:fs";
import type { Page } from "@playwright/test";
import { createCompany, eventually } from "../server/__tests__/support";
import { bubble, button, channelRow, heldTranslator, openChat, post, send } from "./chat-page";
import { expect, screenshot, test } from "./support";

const modelsDir = process.env.TEST_MODELS_DIR ?? "";
const hasModel = (direction: string) => existsSync(`${modelsDir}/${direction}`);

for (const { language, written } of [
  { language: "pt", written: "Olá equipe" },
  { language: "es", written: "Hola equipo" },
]) {
  test(`"${written}" reads "Hello team" on the real model, and toggles to the original`, async ({
    startServer,
    openApp,
  }) => {
    test.skip(!hasModel(`${language}-en`), `TEST_MODELS_DIR has no ${language}-en model`);
    const server = await startServer({ env: { TRANSLATOR: "models", MODELS_DIR: modelsDir } });
    const { addUser, roles, tom, channel } = await createCompany(server);
    const rosa = await addUser("Rosa", { language, roleIds: [roles.member.id] });
    const writer = await openApp(rosa, { server, path: `chats/${channel.id}` });
    const reader = await openApp(tom, { server });
    await expect(channelRow(reader, "Everyone")).toBeVisible();

    await send(writer, written, language);
    await expect(channelRow(reader, "Everyone")).toContainText("Rosa: Hello team");
    await openChat(reader, "Everyone");
    const message = reader.getByTestId("message");
    await expect(message.getByText("Hello team", { exact: true })).toBeVisible();
    await expect(message).not.toContainText("Rough translation");
    await button(message, "Show original").click();
    await expect(message.getByText(written, { exact: true })).toBeVisible();
    await expect(writer.getByTestId("message").getByText(written, { exact: true })).toBeVisible();
  });
}

test("with no model, Spanish reaches an English reader through Apertium, marked as rough", async ({
  startServer,
  openApp,
}) => {
  const server = await startServer({ env: { TRANSLATOR: "models" } });
  const { ines, tom, channel } = await createCompany(server);
  const page = await openApp(tom, { server, path: `chats/${channel.id}` });
  await post(ines, channel.id, "Hola equipo");

  const message = bubble(page, /Hello/);
  await expect(message).toContainText("Rough translation");
  await button(message, "Show original").click();
  await expect(bubble(page, "Hola equipo")).not.toContainText("Rough translation");
});

test("a slow translation replaces the original in place, survives a restart, and never outlives an edit", async ({
  startServer,
  openApp,
}) => {
  const { translator, hold } = heldTranslator();
  const server = await startServer({ translation: { translator } });
  const { ines, tom, channel } = await createCompany(server);
  const page = await openApp(tom, { server, path: `chats/${channel.id}` });
  const message = page.getByTestId("message");
  await expect(page.getByText("No messages yet").last()).toBeVisible();

  const finish = hold("Llegó el camión");
  await post(ines, channel.id, "Llegó el camión");
  await expect(bubble(page, "Llegó el camión")).toContainText("Translating");
  finish("The truck is here");
  await expect(message).toHaveText(/The truck is here/);
  await button(message, "Show original").click();
  await expect(message).toHaveText(/Llegó el camión/);
  await button(message, "Show translation").click();
  await expect(message).toHaveText(/The truck is here/);
  await page.reload();
  await expect(message).toHaveText(/The truck is here/);

  const finishFirst = hold("Entrada a las 8");
  const [id] = await post(ines, channel.id, "Entrada a las 8");
  await expect(bubble(page, "Entrada a las 8")).toContainText("Translating");
  await ines.patch(`/messages/${id}`, { body: "Entrada a las 9" });
  finishFirst("Start at 8");
  await expect(bubble(page, "[en] Entrada a las 9")).toContainText("Edited");

  hold("Necesito guantes")(null);
  await post(ines, channel.id, "Necesito guantes");
  await expect(bubble(page, "Necesito guantes")).toContainText("Translation unavailable");
  await expect(bubble(page, "Start at 8")).toHaveCount(0);
  await screenshot(page, "translation-states");
});

const scrollTo = (page: Page, top: number) =>
  page.getByTestId("message-list").evaluate((list, to) => void (list.scrollTop = to), top);

test("in a long history, one row's state stays with it and the reader keeps their place", async ({
  startServer,
  openApp,
}) => {
  const { translator, hold } = heldTranslator();
  const server = await startServer({ translation: { translator } });
  const { ines, tom, channel } = await createCompany(server);
  const bodies = Array.from({ length: 200 }, (_, index) => `Revisa la caja número ${index + 1}.`);
  const ids = await post(ines, channel.id, bodies);
  await tom.put(`/channels/${channel.id}/cursor`, { messageId: ids.at(-1) });
  const page = await openApp(tom, { server, path: `chats/${channel.id}` });

  await test.step("Show original belongs to one message, however rows are recycled", async () => {
    await button(bubble(page, "[en] Revisa la caja número 200."), "Show original").click();
    await eventually(async () => {
      await scrollTo(page, 0);
      await expect(bubble(page, "número 1.")).toBeInViewport({ timeout: 300 });
    }, 60_000);
    await expect(button(page, "Show translation")).toHaveCount(0);
    await eventually(async () => {
      await scrollTo(page, 1e6);
      await expect(bubble(page, "número 200.")).toBeInViewport({ timeout: 300 });
    });
    await expect(button(page, "Show translation")).toHaveCount(1);
    await expect(bubble(page, "número 200.")).not.toContainText("[en]");
  });

  const longer = (name: string) => `${name}\ntwo\nthree\nfour\nfive\nsix\nseven\neight\nnine\nten`;

  await test.step("at the end, a row that grows keeps its last line in view", async () => {
    const finish = hold("Cierra la puerta\nde atrás");
    await post(ines, channel.id, "Cierra la puerta\nde atrás");
    await expect(bubble(page, "Cierra la puerta")).toBeInViewport({ ratio: 1 });
    finish(longer("Shut the door"));
    await expect(bubble(page, "Shut the door")).toBeInViewport({ ratio: 1 });
  });

  await test.step("scrolled up, nothing moves, and what is below stays unread", async () => {
    const finish = hold("Abre la tienda");
    await post(ines, channel.id, "Abre la tienda");
    await expect(bubble(page, "Abre la tienda")).toBeInViewport({ ratio: 1 });
    const unread = async () => (await tom.get(`/channels/${channel.id}`)).unreadCount;
    await expect.poll(unread).toBe(0);
    await page.getByTestId("message-list").evaluate((list) => void (list.scrollTop -= 120));
    await expect(button(page, "Jump to latest")).toBeVisible();
    const place = await bubble(page, "número 200.").boundingBox();
    finish(longer("Open the shop"));
    await expect(bubble(page, "Open the shop")).toBeAttached();
    await post(ines, channel.id, "Ya está abierta la tienda");
    await expect(button(page, "Jump to latest, new: 1")).toBeVisible();
    expect(await bubble(page, "número 200.").boundingBox()).toEqual(place);
    expect(await unread()).toBe(1);

    await button(page, "Jump to latest, new: 1").click();
    await expect(bubble(page, "Ya está abierta")).toBeInViewport({ ratio: 1 });
    await expect.poll(unread).toBe(0);
  });
});
