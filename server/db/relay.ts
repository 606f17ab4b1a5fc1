import { randomBytes } from "node:crypto";
import { sql } from "kysely";
import pg from "pg";
import type { Logger } from "pino";
import { repeat } from "../platform/repeat";
import type { Bus, BusEvent } from "./bus";
import { statement, type Slots } from "./statement";
import type { Queries } from "./tables";

/** Carries events to the other nodes on a PostgreSQL database. */
export interface Relay {
  /** Other nodes hear them if and when the transaction commits. */
  announce(tx: Queries, events: readonly BusEvent[]): Promise<void>;
  close(): Promise<void>;
}

const channel = "business_messaging";
const listenerCheckMs = 1000;
/** A notification holds under 8,000 bytes, and a code point takes up to four. */
const payloadPart = /[^]{1,1950}/gu;

const notify = statement(
  (slots: Slots<string[]>) =>
    sql`select count(pg_notify(${channel}, payload)) from unnest(${slots.value((payloads) => payloads)}::text[]) as payload`,
);

export async function openRelay(databaseUrl: string, bus: Bus, log: Logger): Promise<Relay> {
  const nodeId = randomBytes(6).toString("hex");
  let listener: pg.Client | null = null;

  async function listen(): Promise<pg.Client> {
    const client = new pg.Client({
      connectionString: databaseUrl,
      application_name: "business-messaging listener",
      connectionTimeoutMillis: 5000,
      query_timeout: 10_000,
    });
    // One transaction's notifications arrive together and in order.
    let received = "";
    client.on("notification", ({ payload = "" }) => {
      const [header = "", sender, partsLeft] = /^(\w+) (\d+) /.exec(payload) ?? [];
      if (!sender || sender === nodeId) return;
      received += payload.slice(header.length);
      if (partsLeft !== "0") return;
      bus.deliver(JSON.parse(received));
      received = "";
    });
    client.on("error", (error) => log.warn({ err: error }, "event listener lost"));
    await client.connect();
    await client.query(`listen ${channel}`);
    return client;
  }

  listener = await listen();
  // Asking also finds a connection that died without a word.
  const watchdog = repeat(log, "event listener", listenerCheckMs, async () => {
    if (await listener?.query("select 1").catch(() => null)) return;
    void listener?.end();
    listener = null;
    listener = await listen();
    bus.deliver([{ type: "bus.gap" }]);
  });

  return {
    async announce(tx, events) {
      const parts = JSON.stringify(events).match(payloadPart) ?? [];
      const payloads = parts.map((part, index) => `${nodeId} ${parts.length - 1 - index} ${part}`);
      await notify(tx, payloads);
    },
    async close() {
      await watchdog.stop();
      await listener?.end();
    },
  };
}
