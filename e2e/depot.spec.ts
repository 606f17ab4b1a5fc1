import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import sharp from "sharp";
import { desktop, expect, screenshot, test } from "./support";

const press = (page: Page, name: string) => page.getByRole("button", { name, exact: true }).click();
const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

test("an award over the monthly cap is refused, and one within it raises the recipient's balance", async ({
  company,
  openApp,
}) => {
  const { tom, omar, lea, channel } = company;
  for (const amount of [100, 100, 80])
    await tom.post("/awards", { clientId: randomUUID(), channelId: channel.id, recipientId: lea.id, amount });
  const recipient = await openApp(omar, { path: "coins" });
  await expect(shown(recipient, "balance")).toHaveText("0 coins");

  const page = await openApp(tom);
  await page.getByTestId("channel-row").click();
  await page.getByRole("textbox", { name: "Message" }).fill("/celebrate");
  await press(page, "Send");
  const sheet = page.getByRole("dialog", { name: "Celebrate a teammate" });
  await expect(sheet.getByText("Left to award this month: 20 of 300")).toBeVisible();
  await sheet.getByRole("button", { name: /^Teammate/ }).click();
  await expect(page.getByRole("radio", { name: /Omar/ })).toBeVisible();
  await expect(page.getByRole("radio", { name: /Tom/ })).toHaveCount(0);
  await page.getByRole("radio", { name: /Omar/ }).click();
  await sheet.getByLabel("Message").fill("Thanks for fixing the printer");
  await sheet.getByLabel(/^Coins/).fill("30");
  await press(page, "Celebrate");
  await expect(sheet.getByRole("alert")).toHaveText(
    "You can award 300 coins a month, and have 20 left this month.",
  );
  await screenshot(page, "celebrate");

  await sheet.getByLabel(/^Coins/).fill("20");
  await press(page, "Celebrate");
  await expect(
    page.getByTestId("message").filter({ hasText: "Thanks for fixing the printer" }),
  ).toContainText("Omar");
  await expect(shown(recipient, "balance")).toHaveText("20 coins");
  await expect(recipient.getByText("Awarded by Tom")).toBeVisible();
  await screenshot(recipient, "coin-history");
});

test("checkout is blocked by a low balance, a changed price and no connection, and keeps the cart each time", async ({
  company: { ada, tom },
  openApp,
}) => {
  const cap = await ada.post("/admin/items", {
    name: "Red cap",
    description: "One size fits all.",
    priceCoins: 30,
    stock: 5,
  });
  await ada.post("/admin/items", {
    name: "Insulated steel water bottle with a long name",
    priceCoins: 1200,
    stock: 0,
  });
  await ada.post("/admin/grants", { userId: tom.id, amount: 50 });
  const page = await openApp(tom, { path: "depot" });
  await press(page, "Add to cart: Red cap");
  await screenshot(page, "depot");
  await page.getByText("Red cap").click();
  await press(page, "Add to cart: Red cap");
  await screenshot(page, "depot-item");
  await press(page, "View cart");

  await press(page, "Check out");
  await expect(page.getByText("Insufficient coins")).toBeVisible();
  await screenshot(page, "cart");
  await page.reload();
  await expect(shown(page, "total")).toHaveText("60 coins");
  await expect(shown(page, "balance")).toHaveText("50 coins");

  await press(page, "One fewer: Red cap");
  await ada.patch(`/admin/items/${cap.id}`, { priceCoins: 35 });
  await press(page, "Check out");
  await expect(page.getByText("The price changed from 30 to 35.")).toBeVisible();
  expect((await tom.get("/coins")).balance).toBe(50);
  await press(page, "Accept new price");

  await page.context().setOffline(true);
  await expect(page.getByRole("button", { name: "Check out" })).toBeDisabled();
  await page.context().setOffline(false);
  await press(page, "Check out");
  await expect(page.getByText("1 × Red cap")).toBeVisible();
  expect((await tom.get("/coins")).balance).toBe(15);

  await ada.patch(`/admin/orders/${(await tom.get("/orders")).items[0].id}`, { status: "fulfilled" });
  await expect(page.getByText("Fulfilled", { exact: true })).toBeVisible();
  await screenshot(page, "orders");
});

test("an admin stocks one item; of two who check out at once, one sees Out of stock; cancelling refunds the other", async ({
  company: { ada, tom, omar },
  openApp,
}) => {
  const admin = await openApp(ada, { path: "admin/items", ...desktop, colorScheme: "dark" });
  await press(admin, "New item");
  const chooser = admin.waitForEvent("filechooser");
  await press(admin, "Choose a picture");
  const buffer = await sharp({ create: { width: 300, height: 200, channels: 3, background: "teal" } })
    .png()
    .toBuffer();
  await (await chooser).setFiles({ name: "mug.png", mimeType: "image/png", buffer });
  await expect(admin.getByAltText("Picture")).toBeVisible();
  await admin.getByLabel("Name", { exact: true }).fill("Mug");
  await admin.getByLabel("Price in coins").fill("10");
  await admin.getByLabel("Stock").fill("1");
  await screenshot(admin, "admin-item");
  await press(admin, "Save");
  await expect(admin.getByRole("button", { name: /Mug/ })).toBeVisible();

  await admin.goto(admin.url().replace("items", "grants"));
  for (const user of [tom, omar]) {
    await admin.getByRole("button", { name: /^Teammate/ }).click();
    await admin.getByRole("radio", { name: new RegExp(user.displayName) }).click();
    await admin.getByLabel("Coins", { exact: true }).fill("10");
    await press(admin, "Grant");
    await expect(admin.getByLabel("Coins", { exact: true })).toHaveValue("");
  }

  const buyers = await Promise.all([tom, omar].map((user) => openApp(user, { path: "depot" })));
  for (const page of buyers) {
    await expect(page.locator("img[src^='blob:']").first()).toHaveJSProperty("naturalWidth", 300);
    await press(page, "Add to cart: Mug");
    await page.getByRole("button", { name: /^Cart/ }).click();
    await expect(page.getByText("In stock: 1").filter({ visible: true })).toBeVisible();
  }
  await Promise.all(buyers.map((page) => press(page, "Check out")));
  const outcomes = await Promise.all(
    buyers.map((page) =>
      page.getByRole("alert").getByText("Out of stock").or(page.getByText("1 × Mug")).textContent(),
    ),
  );
  expect(outcomes.sort()).toEqual(["1 × Mug", "Out of stock"]);

  await admin.goto(admin.url().replace("grants", "orders"));
  await screenshot(admin, "admin-orders");
  await press(admin, "Cancel order");
  await admin.getByRole("dialog").getByRole("button", { name: "Cancel order" }).click();
  await expect(admin.getByText("No orders yet")).toBeVisible();
  for (const user of [tom, omar]) expect((await user.get("/coins")).balance).toBe(10);
});
