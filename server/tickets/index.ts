import type { Core } from "../core";
import type { Subject } from "../http/route";
import { hour } from "../platform/clock";
import { groupBy } from "../platform/collections";
import { repeat, type RepeatingJob } from "../platform/repeat";
import { takeTurn, type Desk } from "./desk";
import { runFollowUp, type FollowUpRun } from "./follow-up";
import { deliverChanges } from "./live";
import { createRaising } from "./raising";
import { ticketRoutes } from "./routes";
import { followStaffChange } from "./staff-changes";
import { followThreadReply } from "./working";

export interface Tickets extends Subject {
  /** The job that runs at start-up and then hourly. */
  runFollowUp(): Promise<FollowUpRun>;
}

export function createTickets(core: Core, uses: Omit<Desk, "core">): Tickets {
  const desk: Desk = { core, ...uses };
  const raising = createRaising(desk);
  const stopping = new AbortController();
  let job: RepeatingJob | undefined;

  core.bus.on("tickets.changed", (event) => deliverChanges(desk, event));
  core.rosters.onChange((tx, change) => followStaffChange(desk, tx, change));
  // Before chat locks the thread, so that every change takes the two locks in the same order.
  uses.chat.beforeThreadReply(async (tx, { user }) => void (await takeTurn(desk, tx, user.orgId, user.id)));
  uses.chat.onThreadReply((tx, sender, reply) => followThreadReply(desk, tx, sender, reply));
  uses.chat.onCommand("ticket", async (caller, command) => {
    const { id, number } = await raising.fromCommand(caller, command);
    return { ticket: { id, number } };
  });
  uses.translations.onSettled("ticket", async (tx, settled) => {
    for (const [orgId, ofOrganization] of groupBy(settled, (text) => text.orgId))
      for (const [language, texts] of groupBy(ofOrganization, (text) => text.language))
        tx.publish({
          type: "tickets.changed",
          orgId,
          language,
          ticketIds: texts.map(({ textId }) => textId),
        });
  });

  return {
    routes: ticketRoutes(desk, raising),
    runFollowUp: () => runFollowUp(desk),
    start() {
      job = repeat(core.log, "ticket follow-up", hour, () => runFollowUp(desk, stopping.signal));
    },
    async stop() {
      stopping.abort();
      await job?.stop();
    },
  };
}
