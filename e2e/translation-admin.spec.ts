import { createCompany, createOrganization } from "../server/__tests__/support";
import { ScriptedEngine } from "../server/translation/__tests__/scripted-engine";
import { startLoopbackRegistry } from "../server/translation/models/__tests__/loopback-registry";
import { desktop, expect, screenshot, test } from "./support";

const modelsDir = process.env.TEST_MODELS_DIR;

test("an admin installs a language, after a failed download, and tries a sentence", async ({
  startServer,
  openApp,
}) => {
  test.skip(!modelsDir, "needs the test models");
  test.slow();
  const registry = await startLoopbackRegistry({ modelsDir: modelsDir! });
  try {
    const server = await startServer({ env: { TRANSLATOR: "models", MODELS_URL: registry.url } });
    const { ada, addUser } = await createOrganization(server);
    await addUser("Rosa", { language: "pt" });
    await addUser("Jean", { language: "ht" });
    const page = await openApp(ada, { server, path: "admin/languages" });
    const portuguese = page.getByTestId("language-pt");
    await expect(portuguese).toContainText("No translation model");
    expect(registry.requests).toEqual([]);
    await screenshot(page, "languages-missing");

    await page.getByRole("button", { name: "Check download size" }).click();
    await expect(page.getByText(new RegExp(`\\d+ MB from ${new URL(registry.url).host}`))).toBeVisible();
    await expect(page.getByText("No model is published")).toBeVisible();
    await screenshot(page, "languages-offer");

    registry.fault = "cut";
    await page.getByRole("button", { name: "Install models" }).click();
    await expect(page.getByRole("alert")).toHaveText("The download was interrupted.", { timeout: 30_000 });
    await expect(page.getByText(/MODELS_URL/)).toBeVisible();
    await page.getByRole("button", { name: "Try again" }).scrollIntoViewIfNeeded();
    await screenshot(page, "languages-failed");

    registry.fault = null;
    await page.getByRole("button", { name: "Try again" }).click();
    await expect(page.getByRole("progressbar", { name: "Installing Português" })).toBeVisible();
    await screenshot(page, "languages-installing");
    await expect(portuguese).toContainText("Ready", { timeout: 60_000 });

    await page.getByLabel("Sentence").fill("Olá equipe");
    await page.getByRole("button", { name: "Translate", exact: true }).click();
    await expect(page.getByText("Hello team")).toBeVisible({ timeout: 30_000 });
    await screenshot(page, "languages-trial");
  } finally {
    await registry.close();
  }
});

test("an admin keeps the glossary and corrects a translated name", async ({ startServer, openApp }) => {
  const engine = new ScriptedEngine((sentence) =>
    sentence.replace("Hola", "Hello").replace("Leader", "Chef"),
  );
  const server = await startServer({ translation: { engine } });
  const { ada, lea, roles } = await createCompany(server);
  await ada.post("/admin/glossary", { term: "Big Salad" });
  const page = await openApp(ada, { server, path: "admin/glossary", colorScheme: "dark" });
  const sheet = page.getByRole("dialog").first();

  await page.getByRole("button", { name: "Add a term" }).click();
  await sheet.getByLabel("Term", { exact: true }).fill("team");
  await sheet.getByText("Fixed translation").click();
  await sheet.getByRole("button", { name: "Save" }).click();
  await expect(sheet.getByRole("alert")).toContainText("at least one other language");
  await sheet.getByLabel("In Español").fill("equipo");
  await screenshot(page, "glossary-editor-dark");
  await sheet.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Español: equipo")).toBeVisible();
  await screenshot(page, "glossary-dark");

  await page.getByRole("button", { name: "Try a sentence" }).click();
  await sheet.getByLabel("Sentence").fill("Hola equipo");
  await sheet.getByRole("button", { name: "Translate", exact: true }).click();
  await expect(sheet.getByText("Hello team")).toBeVisible();

  await page.setViewportSize(desktop.viewport);
  await page.emulateMedia({ colorScheme: "light" });
  await page.goto(`${server.url}/app/admin/translated-names`);
  await page.getByText(/Français: Area Chef/).click();
  await sheet.getByLabel("Français").fill("Chef de secteur");
  await screenshot(page, "names-editor-wide");
  await sheet.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText(/Français: Chef de secteur/)).toBeVisible();
  await screenshot(page, "names-wide");
  expect((await lea.get("/directory")).roles).toContainEqual(
    expect.objectContaining({ id: roles.leader.id, localName: "Chef de secteur" }),
  );
  const [{ translations }] = (await ada.get("/admin/translation/names?q=leader")).items;
  expect(translations.filter(({ corrected }: { corrected: boolean }) => corrected)).toHaveLength(1);

  await page.goto(`${server.url}/app/admin/languages`);
  await expect(page.getByTestId("language-fr")).toContainText("Ready");
  await screenshot(page, "languages-wide");
});

test("the user editor marks a language with no model before it is chosen, and says how to get one", async ({
  startServer,
  openApp,
}) => {
  const server = await startServer({ translation: { engine: new ScriptedEngine(String, () => false) } });
  const { ada } = await createOrganization(server);
  const page = await openApp(ada, { server, path: "admin" });
  await expect(page.getByRole("button", { name: "Languages your staff speak: English" })).toBeVisible();
  await screenshot(page, "first-run");
  await page.getByTestId("menu-AdminUsers").click();
  await page.getByRole("button", { name: /^Add/ }).first().click();
  await page.getByRole("button", { name: "Default language: English" }).click();
  const french = page.getByRole("radio", { name: /Français/ });
  await expect(french).toContainText("No translation model");
  await screenshot(page, "user-language-picker");
  await french.click();
  await expect(page.getByText("Downloading models is turned off on this server.")).toBeVisible();
  await page.getByText(/Install Apertium/).scrollIntoViewIfNeeded();
  await screenshot(page, "user-language-missing");
});
