import { mkdirSync } from "node:fs";
import path from "node:path";
import Sqlite from "better-sqlite3";
import { OperatorError } from "../platform/operator-error";

/**
 * Two servers on one SQLite file would not hear each other's events. The system lets go of this lock however the process
 * ends. Keep the returned function, which unlocks: the lock also goes if it is garbage-collected.
 */
export function lockDataDir(dataDir: string): () => void {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    const lock = new Sqlite(path.join(dataDir, "server.lock"), { timeout: 0 });
    lock.exec("begin exclusive");
    return () => void lock.close();
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      code === "SQLITE_BUSY"
        ? `A server is running on ${dataDir}. Stop it first. Several servers need PostgreSQL (DATABASE_URL).`
        : `Cannot use DATA_DIR: ${message}`,
    );
  }
}
