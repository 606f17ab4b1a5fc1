import { createCompany, TestClient, testPassword } from "../server/__tests__/support";
import { bubble, button, channelRow, post } from "./chat-page";
import { expect, screenshot, test } from "./support";
import { wordsOf } from "./support/words";

test("a user created with French gets a French interface, and Spanish messages in French through Apertium", async ({
  startServer,
  openApp,
}) => {
  const server = await startServer({ env: { TRANSLATOR: "models" } });
  const { ada, ines, channel } = await createCompany(server);
  const admin = await openApp(ada, { server, path: "admin/users" });
  await button(admin, "Add user").click();
  await admin.getByRole("textbox", { name: "Name", exact: true }).fill("Chloé");
  await admin.getByRole("textbox", { name: "E-mail address" }).fill("chloe@example.com");
  await button(admin, /^Default language:/).click();
  await admin.getByRole("radio", { name: "Français" }).click();
  await button(admin, /^Roles:/).click();
  await admin.getByRole("checkbox", { name: "Team Member" }).click();
  await button(admin, "Done").click();
  await admin.getByLabel("Password (optional)").fill(testPassword);
  await button(admin, "Save").click();
  await expect(admin.getByRole("dialog")).toHaveCount(0);

  // Her phone is in English until she signs in.
  const page = await openApp(null, { server, path: `chats/${channel.id}` });
  await page.getByRole("textbox", { name: "E-mail address" }).fill("chloe@example.com");
  await page.getByLabel("Password", { exact: true }).fill(testPassword);
  await button(page, "Sign in").click();
  await expect(button(page, "Retour")).toBeVisible();

  await post(ines, channel.id, "La cocina está cerrada");
  const message = bubble(page, "La cuisine est fermée");
  await expect(message).toContainText("Traduction approximative");
  await screenshot(page, "french-through-apertium");
  await button(message, "Voir l’original").click();
  await expect(bubble(page, "La cocina está cerrada")).toBeVisible();
});

test("an admin's change of a member's language reaches both their open devices, with history and names", async ({
  server,
  company,
  openApp,
}) => {
  const { ada, tom, ines, channel } = company;
  await post(ines, channel.id, "Llegó el camión");
  const phone = await openApp(tom, { path: `chats/${channel.id}` });
  const tablet = await openApp(new TestClient(server, await server.app.subjects.auth.openSession(tom.id)));
  await expect(bubble(phone, "[en] Llegó el camión")).toBeVisible();
  await expect(channelRow(tablet, "Everyone")).toContainText("[en] Llegó el camión");

  await ada.patch(`/admin/users/${tom.id}`, { language: "ar" });

  for (const page of [phone, tablet]) await expect(page.locator("html")).toHaveAttribute("dir", "rtl");
  await expect(bubble(phone, "[ar] Llegó el camión")).toContainText(
    wordsOf("ar", "chat").translation.showOriginal,
  );
  await expect(phone.getByRole("heading", { name: "[ar] Everyone" })).toBeVisible();
  await expect(channelRow(tablet, "[ar] Everyone")).toContainText("[ar] Llegó el camión");
  await tablet.getByRole("tab", { name: wordsOf("ar", "common").tabs.Profile }).click();
  await expect(tablet.getByText("[ar] Team Member")).toBeVisible();
});
