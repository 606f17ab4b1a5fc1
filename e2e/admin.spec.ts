import type { Page } from "@playwright/test";
import { TestClient, testPassword } from "../server/__tests__/support";
import { desktop, expect, screenshot, test } from "./support";
import { wordsOf } from "./support/words";

const button = (page: Page, name: string | RegExp) => page.getByRole("button", { name, exact: true });
const field = (page: Page, label: string) => page.getByRole("textbox", { name: label, exact: true });
const openRow = (page: Page, text: string) => page.getByRole("button").filter({ hasText: text }).click();

async function pickOne(page: Page, label: string, option: string) {
  await button(page, new RegExp(`^${label}:`)).click();
  await page.getByRole("radio", { name: option }).click();
}

async function pickMany(page: Page, label: string, option: string) {
  await button(page, new RegExp(`^${label}:`)).click();
  await page.getByRole("checkbox", { name: option }).click();
  await button(page, "Done").click();
}

async function save(page: Page) {
  await button(page, "Save").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

const chooseFile = async (page: Page, buttonName: string, buffer: Buffer) => {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button(page, buttonName).click()]);
  await chooser.setFiles({ name: "staff.csv", mimeType: "text/csv", buffer });
};

test("the set-up link and the checklist lead to a working company", async ({ startServer, openApp }) => {
  const server = await startServer();
  const token = await server.app.subjects.auth.issueSetupToken();
  const page = await openApp(null, { server, path: `setup?token=${token}` });
  await field(page, "Organization name").fill("Harbour Grill");
  await field(page, "Your name").fill("Ada");
  await field(page, "E-mail address").fill("ada@example.com");
  await page.getByLabel("Password", { exact: true }).fill(testPassword);
  await button(page, "Create organization").click();
  await expect(page.getByTestId("checklist")).toContainText("0 of 5 done");
  await screenshot(page, "admin-checklist");

  async function doStep(step: string, add: string, name: string, fillRest = async () => {}) {
    await button(page, `${step}: To do`).click();
    await button(page, add).click();
    await field(page, "Name").fill(name);
    await fillRest();
    await save(page);
    await expect(page.getByRole("button").filter({ hasText: name }).last()).toBeVisible();
    await button(page, "Back").click();
  }
  await doStep("Add roles", "Add role", "Cook");
  await doStep("Add locations", "Add location", "Downtown");
  await doStep("Add your people", "Add user", "Lea Martin", async () => {
    await field(page, "E-mail address").fill("lea@example.com");
    await pickOne(page, "Default language", "Français");
    await pickMany(page, "Roles", "Cook");
    await pickOne(page, "Location", "Downtown");
    await screenshot(page, "admin-user-form");
    await page.getByLabel("Password (optional)").fill(testPassword);
  });
  await doStep("Add departments", "Add department", "Payroll", () => pickMany(page, "Agents", "Lea Martin"));
  await expect(page.getByTestId("checklist")).toContainText("4 of 5 done");
  await doStep("Create a channel", "Add channel", "Kitchen", async () => {
    await expect(page.getByText("Nobody is in this channel yet")).toBeVisible();
    await pickMany(page, "Roles", "Cook");
    await expect(page.getByTestId("rule-members")).toHaveText("Lea Martin");
    await pickMany(page, "Also add by name", "Ada");
    await expect(page.getByText("2 members")).toBeVisible();
    await screenshot(page, "admin-channel-form");
  });
  await expect(page.getByTestId("checklist")).toHaveCount(0);
  await screenshot(page, "admin-menu");

  const signIn = async (email: string) =>
    new TestClient(
      server,
      (await server.anonymous.post("/auth/login", { email, password: testPassword })).token,
    );
  const ada = await signIn("ada@example.com");
  const [kitchen] = (await ada.get("/channels")).items;
  await (await ada.connect()).send(kitchen.id, "The new menu starts on Monday");
  const leaPage = await openApp(await signIn("lea@example.com"), { server });
  await expect(leaPage.getByText("[fr] The new menu starts on Monday")).toBeVisible();
  await expect(leaPage.getByTestId("tab-Profile")).toContainText(wordsOf("fr", "common").tabs.Profile);
  await expect(leaPage.getByTestId("tab-Admin")).toHaveCount(0);
});

test("an admin looks after accounts, structure and settings", async ({ server, company, openApp }) => {
  const { ada, tom, ines } = company;
  for (let attempt = 0; attempt < 5; attempt++)
    await server.anonymous.request("POST", "/auth/code", { email: tom.email, code: "0" });
  const page = await openApp(ada, { ...desktop, colorScheme: "dark", path: "admin/users" });
  await expect(page.getByText("Locked")).toBeVisible();
  await screenshot(page, "admin-users-wide");

  await page.getByLabel("Search", { exact: true }).last().fill("tom");
  await expect(page.getByText(ines.email)).toBeHidden();
  await openRow(page, "Tom");
  await button(page, "Unlock").click();
  await expect(button(page, "Unlock")).toBeHidden();
  await button(page, "Issue a sign-in code").click();
  const code = await page.getByTestId("issued-code").textContent();
  await screenshot(page, "admin-account-wide");
  expect((await server.anonymous.post("/auth/code", { email: tom.email, code })).user.id).toBe(tom.id);

  await button(page, "Deactivate").click();
  await button(page, "Deactivate").last().click();
  await expect(button(page, "Reactivate")).toBeVisible();
  expect((await tom.request("GET", "/me")).status).toBe(401);

  await field(page, "E-mail address").fill(ines.email);
  await button(page, "Save").click();
  await expect(page.getByText(`Someone already uses ${ines.email}.`)).toBeVisible();
  await field(page, "E-mail address").fill(`new.${tom.email}`);
  await save(page);
  await expect(page.getByText(`new.${tom.email}`)).toBeVisible();

  await button(page, "Back").click();
  await page.getByTestId("tab-Admin").click();
  await page.getByTestId("menu-AdminOrganization").waitFor();
  await screenshot(page, "admin-menu-wide");
  await page.getByTestId("menu-AdminOrganization").click();
  await field(page, "Monthly coin budget").fill("-5");
  await button(page, "Save").click();
  await expect(page.getByText("Use 0 or more.")).toBeVisible();
  await screenshot(page, "admin-settings-wide");
  await field(page, "Monthly coin budget").fill("500");
  await button(page, "Save").click();
  await expect.poll(async () => (await ada.get("/admin/organization")).monthlyAwardCap).toBe(500);

  await button(page, "Back").click();
  await page.getByTestId("menu-AdminRoles").click();
  await openRow(page, "Area Leader");
  await button(page, "Delete").click();
  await button(page, "Delete").last().click();
  await expect(page.getByText("People still have this (1).")).toBeVisible();
});

test("a spreadsheet's file becomes staff, with first codes to print", async ({
  server,
  company,
  openApp,
}) => {
  const domain = company.ada.email.split("@")[1];
  const marked = "Kim <b>&amp; Co</b>";
  const file = (secondEmail: string) =>
    `Name;E-mail;Role;Store;Language\r\nZoë Núñez;zoe@${domain};Team Member;Harbour;Español\r\n"${marked}";${secondEmail};Agent;Harbour;en\r\nTom;${company.tom.email};Agent;Airport;\r\n`;
  const page = await openApp(company.ada, { path: "admin/import" });
  await button(page, "Choose a file").waitFor();
  await screenshot(page, "admin-import");

  await chooseFile(page, "Choose a file", Buffer.from(file(`ZOE@${domain}`)));
  await expect(page.getByText(`Line 3 repeats zoe@${domain} from line 2.`)).toBeVisible();
  await expect(page.getByText("Line 2: there is no location “Harbour”.")).toBeVisible();
  await screenshot(page, "admin-import-problems");

  await chooseFile(page, "Choose another file", Buffer.from(file(`kim@${domain}`), "latin1"));
  await pickOne(page, "Encoding", "Excel on Windows");
  await page.getByRole("switch").click();
  await expect(page.getByText("New locations: Harbour, Airport")).toBeVisible();
  await expect(page.getByText("Roles: Agent (was Team Member)")).toBeVisible();
  await screenshot(page, "admin-import-preview");
  expect((await company.ada.get("/admin/users?q=zoe")).items).toEqual([]);
  await button(page, "Import 3 people").click();
  await expect(page.getByText("The file was imported.")).toBeVisible();

  await button(page, "Make codes").last().click();
  await openRow(page, "Harbour");
  await button(page, "Make codes").last().click();
  await button(page, "Print").waitFor();
  await screenshot(page, "admin-codes");
  await page
    .context()
    .addInitScript(() => (window.print = () => document.body.setAttribute("data-printed", "")));
  await button(page, "Print").click();
  const slips = page.frameLocator("iframe").locator("[data-printed] section");
  await expect(slips.locator("h2")).toHaveText([marked, "Zoë Núñez"]);
  await expect(slips.last()).toContainText(wordsOf("es", "auth").useCode);
  const code = await slips.last().locator(".code").textContent();
  const { user } = await server.anonymous.post("/auth/code", { email: `zoe@${domain}`, code });
  expect(user).toMatchObject({ displayName: "Zoë Núñez", language: "es", hasPassword: false });
});
