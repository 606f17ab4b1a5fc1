import { execFileSync } from "node:child_process";
import { chownSync, mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { freePort } from "./ports";
import { findPostgresProgram } from "./programs";

export interface ThrowawayPostgres {
  url: string;
  port: number;
  /** The postmaster, whose children are the rest. */
  pid(): number;
  /** Starts it again after it was killed. */
  start(): void;
  remove(): void;
}

/** A real PostgreSQL on loopback, in a temporary folder. Tests need not wait for the disk; benchmarks must. */
export async function startPostgres({ waitsForDisk = true } = {}): Promise<ThrowawayPostgres> {
  const folder = mkdtempSync(path.join(tmpdir(), "messaging-postgres-"));
  // PostgreSQL refuses to run as root.
  const idOf = (flag: string): number => Number(execFileSync("id", [flag, "postgres"]));
  const account = process.getuid?.() === 0 ? { uid: idOf("-u"), gid: idOf("-g") } : undefined;
  if (account) chownSync(folder, account.uid, account.gid);
  const run = (program: string, ...options: string[]): void =>
    void execFileSync(findPostgresProgram(program) ?? program, ["-D", folder, ...options], {
      ...account,
      cwd: folder,
      stdio: "pipe",
    });

  const port = await freePort();
  const settings = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c max_connections=300 -c fsync=${waitsForDisk}`;
  const start = (): void => run("pg_ctl", "-o", settings, "-l", path.join(folder, "log"), "-w", "start");
  run("initdb", "--auth=trust", "--username=postgres", "--encoding=UTF8", "--locale=C", "--no-sync");
  start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    port,
    pid: () => parseInt(readFileSync(path.join(folder, "postmaster.pid"), "utf8")),
    start,
    remove() {
      run("pg_ctl", "-m", "immediate", "stop");
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
