import type { Bus, BusEvent } from "./bus";
import type { Relay } from "./relay";
import type { Queries } from "./tables";

export interface Transaction {
  db: Queries;
  /** Every node hears the event once the transaction is durable, and none does if it rolls back. */
  publish(event: BusEvent): void;
}

/** The work may run again after a deadlock, so it must change nothing outside the database. */
export type Transact = <Result>(work: (tx: Transaction) => Promise<Result>) => Promise<Result>;

const postgresDeadlock = "40P01";
const maxAttempts = 5;

export function createTransact(db: Queries, bus: Bus, relay: Relay | null): Transact {
  return async (work) => {
    for (let attempt = 1; ; attempt++) {
      const events: BusEvent[] = [];
      let mayHaveCommitted = false;
      try {
        const result = await db.transaction().execute(async (queries) => {
          const value = await work({ db: queries, publish: (event) => events.push(event) });
          if (events.length > 0) await relay?.announce(queries, events);
          mayHaveCommitted = true;
          return value;
        });
        bus.deliver(events);
        return result;
      } catch (error) {
        // A connection lost during the commit leaves its outcome unknown.
        if (mayHaveCommitted && relay) bus.deliver([{ type: "bus.gap" }]);
        if ((error as { code?: string }).code !== postgresDeadlock || attempt === maxAttempts) throw error;
      }
    }
  };
}
