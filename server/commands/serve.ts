import type { Command } from "commander";
import { loadConfig, type Config } from "../config";
import { lockDataDir } from "../db/data-dir-lock";
import { requireEncryption } from "../http/transport";
import { OperatorError } from "../platform/operator-error";
import { startServer, type RunningServer } from "../server";

const shutdownGraceMs = 15_000;

/** Serves until a signal asks it to stop. */
export async function serve(config: Config): Promise<RunningServer> {
  const unlock = config.databaseUrl ? null : lockDataDir(config.dataDir);
  const server = await startServer(config).catch((error: NodeJS.ErrnoException) => {
    if (error.syscall !== "listen" && error.syscall !== "getaddrinfo") throw error;
    throw new OperatorError(`Cannot listen where HOST and PORT (or METRICS_PORT) say: ${error.message}`);
  });

  let stopping = false;
  const stop = async (): Promise<void> => {
    // Under `npm start`, one Ctrl-C arrives twice.
    if (stopping) return;
    stopping = true;
    server.core.log.info("stopping");
    setTimeout(() => process.exit(1), shutdownGraceMs);
    await server.close();
    unlock?.();
    process.exit(0);
  };
  process.on("SIGINT", stop).on("SIGTERM", stop);
  return server;
}

export function addServeCommand(program: Command): void {
  program
    .command("serve")
    .description("migrate the database, then serve the API, the socket and the web app")
    .action(async () => {
      const config = loadConfig();
      requireEncryption(config);
      const { url, subjects } = await serve(config);
      const setupToken = await subjects.auth.issueSetupToken();
      const setupLink =
        setupToken && `\nSet up your organization: ${config.publicUrl ?? url}/app/setup?token=${setupToken}`;
      console.log(`Serving at ${url}${setupLink ?? ""}`);
    });
}
