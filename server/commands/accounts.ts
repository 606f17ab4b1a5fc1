import { emailField, newOrganizationSchema, passwordField, yup } from "@business-messaging/contract";
import type { Command } from "commander";
import { createInterface } from "node:readline";
import { Writable } from "node:stream";
import { createApp, type App } from "../app";
import { loadConfig } from "../config";
import { openCore } from "../core";
import { validate } from "../platform/validate";

/** The first line of standard input. At a terminal it is asked for, and not shown. */
async function readPassword(): Promise<string> {
  if (process.stdin.isTTY) process.stderr.write("Password: ");
  const unseen = new Writable({ write: (_chunk, _encoding, done) => done() });
  const lines = createInterface({ input: process.stdin, output: unseen, terminal: process.stdin.isTTY });
  try {
    for await (const line of lines) return line;
    return "";
  } finally {
    lines.close();
    if (process.stdin.isTTY) process.stderr.write("\n");
  }
}

async function withApp(use: (app: App) => Promise<void>): Promise<void> {
  const core = await openCore(loadConfig());
  try {
    await use(createApp(core));
  } finally {
    await core.close();
  }
}

const resetSchema = yup.object({ email: emailField.required(), password: passwordField.required() });

export function addAccountCommands(program: Command): void {
  program
    .command("create-org")
    .description("create an empty organization and its first admin; reads the password from standard input")
    .requiredOption("--name <name>", "the organization's name")
    .requiredOption("--admin-name <name>", "the first admin's name")
    .requiredOption("--admin-email <address>", "the first admin's e-mail address")
    .option("--language <tag>", "the default language", "en")
    .option("--time-zone <zone>", "the time zone, such as America/Chicago", "UTC")
    .action(async (options: object) => {
      const organization = validate(newOrganizationSchema, { ...options, password: await readPassword() });
      await withApp(async ({ subjects }) => void (await subjects.directory.createOrganization(organization)));
      console.log(`Created ${organization.name}. ${organization.adminEmail} can sign in now.`);
    });

  program
    .command("reset-password")
    .description("set someone's password and lift their sign-in lock; reads the password from standard input")
    .argument("<email>", "their e-mail address")
    .action(async (address: string) => {
      const { email, password } = validate(resetSchema, { email: address, password: await readPassword() });
      await withApp(({ subjects }) => subjects.auth.resetPassword(email, password));
      console.log(`${email} has the new password.`);
    });
}
