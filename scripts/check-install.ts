import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { chromium } from "@playwright/test";
import { TestClient } from "../server/__tests__/support/client";
import { findChromium } from "./support/programs";
import { spawnServer } from "./support/server-process";

// Installs the package outside the checkout, from a tarball and from git, and has each copy do the main job in a browser.
// It takes minutes, so CI leaves it out. Arguments name the ways to try.

function npm(cwd: string, ...options: string[]): string {
  const env = { ...process.env, ONNXRUNTIME_NODE_INSTALL: "skip" };
  return execFileSync("npm", options, {
    cwd,
    env,
    encoding: "utf8",
    stdio: ["ignore", "pipe", "inherit"],
  }).trim();
}

async function doMainJob(command: string, dataDir: string): Promise<void> {
  const server = await spawnServer({ DATA_DIR: dataDir, MODELS_DIR: npm(".", "run", "-s", "test:models") }, [
    command,
  ]);
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const anonymous = new TestClient(server);
    const password = "an invented password";
    await anonymous.get("/health");
    const setupToken = /setup\?token=(\S+)/.exec(server.output.join("\n"))?.[1];
    const admin = await anonymous.post("/setup", {
      token: setupToken,
      name: "Trial",
      adminName: "Reader",
      adminEmail: "reader@example.com",
      password,
    });
    const reader = new TestClient(server, admin.token);
    const writer = await reader.post("/admin/users", {
      displayName: "Writer",
      email: "writer@example.com",
      language: "pt",
      password,
    });
    const channel = await reader.post("/admin/channels", {
      name: "Kitchen",
      memberIds: [admin.user.id, writer.id],
    });
    const { token } = await anonymous.post("/auth/login", { email: writer.email, password });
    await (await new TestClient(server, token).connect()).send(channel.id, "A cozinha está limpa.");

    const page = await browser.newPage();
    const failedRequests: string[] = [];
    page.on("response", (response) => response.status() >= 400 && failedRequests.push(response.url()));
    await page.goto(server.url);
    await page.getByLabel("E-mail address").fill("reader@example.com");
    await page.getByLabel("Password", { exact: true }).fill(password);
    await page.getByRole("button", { name: "Sign in", exact: true }).click();
    await page.getByTestId("tab-Chats").click();
    await page
      .getByText(/kitchen is clean/i)
      .first()
      .waitFor();
    assert.deepEqual(failedRequests, []);
  } finally {
    await browser.close();
    await server.stop();
  }
}

const sources: Record<string, (folder: string) => string> = {
  tarball: (folder) => path.join(folder, npm(".", "pack", "--silent", "--pack-destination", folder)),
  git: () => `git+file://${process.cwd()}`,
};

async function main(): Promise<void> {
  for (const [way, sourceIn] of Object.entries(sources)) {
    if (process.argv.length > 2 && !process.argv.includes(way)) continue;
    const folder = mkdtempSync(path.join(tmpdir(), "messaging-install-"));
    try {
      npm(folder, "install", "--prefix", folder, sourceIn(folder));
      await doMainJob(path.join(folder, "node_modules/.bin/business-messaging"), path.join(folder, "data"));
      console.log(`Installed from ${way}: a Portuguese message was read in English.`);
    } finally {
      rmSync(folder, { recursive: true, force: true });
    }
  }
}

void main();
