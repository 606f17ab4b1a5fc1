import { spawnSync } from "node:child_process";

/** Runs the built command line, which `npm test` builds first. */
export function runCli(commandLine: string[], env: Record<string, string | undefined> = {}, input = "") {
  const { status, stdout, stderr } = spawnSync(process.execPath, ["dist/cli.js", ...commandLine], {
    env: { ...process.env, MODELS_URL: "off", DATABASE_URL: undefined, ...env },
    input,
    encoding: "utf8",
    timeout: 60_000,
  });
  return { status, stdout, stderr };
}
