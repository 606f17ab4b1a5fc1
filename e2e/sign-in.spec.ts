import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { createOrganization, testPassword } from "../server/__tests__/support";
import { expect, screenshot, test } from "./support";
import { wordsOf } from "./support/words";

const button = (page: Page, name: string) => page.getByRole("button", { name, exact: true });
const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });

async function signIn(page: Page, email: string, password: string) {
  await field(page, "E-mail address").fill(email);
  await field(page, "Password").fill(password);
  await button(page, "Sign in").click();
}

async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === "serious" || impact === "critical")).toEqual([]);
}

test("the set-up link makes the organization and its first admin", async ({ startServer, openApp }) => {
  const server = await startServer();
  const token = await server.app.subjects.auth.issueSetupToken();
  const page = await openApp(null, { server, path: `setup?token=${token}`, timezoneId: "Europe/Lisbon" });

  await button(page, "Create organization").click();
  await expect(page.getByText("This is required.")).toHaveCount(4);
  await field(page, "Organization name").fill("Harbor Grill");
  await field(page, "Your name").fill("Ada");
  await field(page, "E-mail address").fill("ada@example.com");
  await field(page, "Password").fill(testPassword);
  await expect(button(page, "Time zone: Europe/Lisbon")).toBeVisible();
  await expectAccessible(page);
  await button(page, "Create organization").click();

  await expect(page.getByRole("heading", { name: "Harbor Grill" })).toBeVisible();
  await expect(page).toHaveURL(/\/app\/admin$/);
});

test("refusals are named, and a sign-in leads to the screen that was asked for", async ({
  server,
  openApp,
}) => {
  const { ada, addUser } = await createOrganization(server);
  const tom = await addUser("Tom", { password: testPassword });
  const page = await openApp(null, { path: "profile" });
  const alert = page.getByRole("alert");

  await signIn(page, tom.email, "not the password");
  await expect(alert).toHaveText("The e-mail address or password is wrong.");
  await expectAccessible(page);
  for (let attempt = 2; attempt <= 5; attempt++) {
    await server.anonymous
      .post("/auth/login", { email: tom.email, password: "wrong" })
      .catch(() => undefined);
  }
  await signIn(page, tom.email, testPassword);
  await expect(alert).toHaveText(/locked until (\d+:\d\d [AP]M|Tomorrow)/);
  await screenshot(page, "sign-in-locked");

  await ada.patch(`/admin/users/${tom.id}`, { status: "deactivated" });
  await button(page, "Sign in").click();
  await expect(alert).toHaveText(/deactivated/);

  await page.context().setOffline(true);
  await signIn(page, ada.email, testPassword);
  await expect(alert).toHaveText(/cannot be reached/);
  await page.context().setOffline(false);
  await field(page, "Password").press("Enter");
  await expect(page.getByText(ada.email)).toBeVisible();
  await expect(page).toHaveURL(/\/app\/profile$/);
  await expectAccessible(page);
});

test("a first code leads to choosing a password, and signing out leaves nothing in any tab", async ({
  server,
  openApp,
}) => {
  const { ada, addUser } = await createOrganization(server);
  const tom = await addUser("Tom");
  const { code } = await ada.post(`/admin/users/${tom.id}/code`, {});
  const page = await openApp(null);

  await field(page, "E-mail address").fill(tom.email);
  await button(page, "Use a one-time code").click();
  await button(page, "E-mail me a code").click();
  await expect(page.getByText("Ask an admin for a code.")).toBeVisible();
  await field(page, "One-time code").fill(code);
  await button(page, "Sign in").click();
  await field(page, "New password").fill(testPassword);
  await button(page, "Save password").click();

  await page.getByTestId("tab-Profile").click();
  await expect(page.getByTestId("tab-Admin")).toBeHidden();
  await button(page, "Change password").click();
  await field(page, "Current password").fill("not the password");
  await field(page, "New password").fill("a second password");
  await button(page, "Save password").click();
  await expect(page.getByText("The current password is wrong.")).toBeVisible();
  await field(page, "Current password").fill(testPassword);
  await button(page, "Save password").click();
  await expect(page.getByText("Password changed")).toBeVisible();
  await screenshot(page, "password-changed");

  const secondTab = await page.context().newPage();
  await secondTab.goto(page.url());
  await expect(secondTab.getByText(tom.email)).toBeVisible();
  await button(page, "Sign out").click();
  await expect(button(secondTab, "Sign in")).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`${tom.id}|Test Kitchen|token`));
  await secondTab.close();

  await signIn(page, tom.email, "a second password");
  await expect(page).toHaveURL(/\/app\/chats$/);
});

test("the interface follows the device, then the member, on every device at once", async ({
  server,
  openApp,
}) => {
  const { ada, addUser } = await createOrganization(server);
  const tom = await addUser("Tom");
  const page = await openApp(tom, { path: "profile", locale: "fr-CA" });
  const html = page.locator("html");

  await page.getByRole("button", { name: "Language" }).click();
  await page.getByRole("radio", { name: "العربية" }).click();
  await expect(html).toHaveAttribute("dir", "rtl");
  await expect(page.getByTestId("tab-Profile")).toHaveAccessibleName(wordsOf("ar", "common").tabs.Profile);
  const startOf = async (tab: string) => (await page.getByTestId(`tab-${tab}`).boundingBox())!.x;
  expect(await startOf("Chats")).toBeGreaterThan(await startOf("Profile"));

  await ada.patch(`/admin/users/${tom.id}`, { language: "de" });
  await expect(html).toHaveAttribute("lang", "de");
  await expect(html).toHaveAttribute("dir", "ltr");

  await ada.patch(`/admin/users/${tom.id}`, { status: "deactivated" });
  await expect(page.getByText(wordsOf("fr", "auth").sessionEnded)).toBeVisible();
  await expect(html).toHaveAttribute("lang", "fr");
});

test("the web app starts with no server, signed in and in the chosen theme", async ({
  startServer,
  openApp,
}) => {
  const server = await startServer();
  const { ada } = await createOrganization(server);
  const page = await openApp(ada, { server, path: "profile", serviceWorkers: "allow" });
  await page.getByRole("radio", { name: "Dark" }).press("Space");
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain("Test Kitchen");
  const filesToKeep = () =>
    page.evaluate(async () => {
      const kept = await Promise.all(
        [...document.scripts].map(({ src }) => caches.match(src, { ignoreVary: true })),
      );
      return kept.filter((file) => !file).length;
    });
  await expect.poll(filesToKeep).toBe(0);

  await server.stop();
  const browserCache = await page.context().newCDPSession(page);
  await browserCache.send("Network.clearBrowserCache");
  await page.reload();
  await expect(page.getByRole("heading", { name: "Test Kitchen" })).toBeVisible();
  await expect(page.getByRole("radio", { name: "Dark" })).toBeChecked();
  await screenshot(page, "offline-start");
});
