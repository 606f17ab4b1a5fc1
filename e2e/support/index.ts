/* eslint-disable no-empty-pattern -- Playwright learns what a fixture needs from its first parameter */
import path from "node:path";
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from "@playwright/test";
import {
  createCompany,
  TestServer,
  type Company,
  type TestServerOptions,
} from "../../server/__tests__/support";

export { expect };
export const desktop = { viewport: { width: 1280, height: 800 } };

export interface OpenOptions extends BrowserContextOptions {
  /** Under /app/. */
  path?: string;
  /** Another server than the shared one. */
  server?: TestServer;
}

interface Fixtures {
  /** A company of its own on the shared server. */
  company: Company;
  /** Opens the app on a device of its own, signed in as this user, or signed out for null. */
  openApp(user: { token?: string } | null, options?: OpenOptions): Promise<Page>;
  /** A server for this test alone: for other settings, a moved clock, a restart or first run. */
  startServer(options?: TestServerOptions): Promise<TestServer>;
}

export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({}, use) => {
      const server = await TestServer.start();
      await use(server);
      await server.close();
    },
    { scope: "worker" },
  ],

  company: async ({ server }, use) => use(await createCompany(server)),

  startServer: async ({}, use) => {
    const servers: TestServer[] = [];
    await use(async (options) => {
      const server = await TestServer.start(options);
      servers.push(server);
      return server;
    });
    for (const server of servers.toReversed()) await server.close();
  },

  openApp: async ({ browser, server: sharedServer }, use) => {
    const devices: BrowserContext[] = [];
    const faults: string[] = [];
    await use(async (user, { path: appPath = "", server = sharedServer, ...options } = {}) => {
      const localStorage = user?.token ? [{ name: "session.token", value: user.token }] : [];
      const device = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
        serviceWorkers: "block",
        ...options,
      });
      devices.push(device);
      device.on("weberror", (error) => faults.push(error.error().stack ?? String(error.error())));
      device.on(
        "console",
        (line) => /Content Security Policy/i.test(line.text()) && faults.push(line.text()),
      );
      device.on(
        "request",
        (request) =>
          /^http/.test(request.url()) &&
          !request.url().startsWith(server.url) &&
          faults.push(`Called ${request.url()}`),
      );
      const page = await device.newPage();
      await page.goto(`${server.url}/app/${appPath}`);
      return page;
    });
    await Promise.all(devices.map((device) => device.close()));
    expect(faults, "uncaught errors, blocked content, or calls to anyone but the server").toEqual([]);
  },
});

/** Saves a picture where SCREENSHOTS_DIR is set. */
export async function screenshot(page: Page, name: string) {
  const folder = process.env.SCREENSHOTS_DIR;
  if (!folder) return;
  await page.waitForTimeout(500); // Sheets slide in.
  await page.screenshot({ path: path.join(folder, `${name}.png`) });
}
