import type { Logger } from "pino";
import type { Config } from "./config";
import { Bus } from "./db/bus";
import { openDatabase, type Database } from "./db/database";
import { openRelay } from "./db/relay";
import { createTransact, type Transact } from "./db/transaction";
import { systemClock, type Clock } from "./platform/clock";
import { createLog } from "./platform/log";
import { createMailer, type Mailer } from "./platform/mailer";
import { Rosters } from "./roster/rosters";

/** What every subject is built on. */
export interface Core extends Database {
  config: Config;
  log: Logger;
  clock: Clock;
  transact: Transact;
  bus: Bus;
  rosters: Rosters;
  mailer: Mailer | null;
  close(): Promise<void>;
}

export interface CoreOptions {
  clock?: Clock;
  log?: Logger;
  onQuery?: (sql: string) => void;
}

export async function openCore(config: Config, options: CoreOptions = {}): Promise<Core> {
  const { clock = systemClock, log = createLog(config.logLevel), onQuery } = options;
  const { db, engine } = await openDatabase(config, log, { onQuery });
  const bus = new Bus(log);
  const relay = config.databaseUrl ? await openRelay(config.databaseUrl, bus, log) : null;
  return {
    config,
    log,
    clock,
    db,
    engine,
    bus,
    transact: createTransact(db, bus, relay),
    rosters: new Rosters(db, bus),
    mailer: createMailer(config),
    async close() {
      await relay?.close();
      await bus.settled();
      await db.destroy();
    },
  };
}
