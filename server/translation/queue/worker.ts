import { setImmediate as nextTurn } from "node:timers/promises";
import type { TranslationOutcome } from "@business-messaging/contract";
import type { Core } from "../../core";
import type { Transaction } from "../../db/transaction";
import { groupBy } from "../../platform/collections";
import { repeat, type RepeatingJob } from "../../platform/repeat";
import type { Priority } from "../sentence-engine";
import type { Terminology } from "../text/terminology";
import type { OwedText } from "../translations";
import type { Translator } from "../translator";
import { claimDue, holdUntil, insertOwed, nextDueAt, releaseAllClaims, reviveFailed } from "./claims";
import { claimMs, type Job } from "./job";
import { storeResults, type Result, type Stored } from "./results";
import { Scheduler } from "./scheduler";

declare module "../../db/bus" {
  interface BusEvents {
    /** Tells the node that stored owed translations that they are committed. Others ignore it. */
    "translation.owed": Record<never, never>;
  }
}

export interface WorkerParts {
  translator: Translator;
  terminologyOf(orgId: string): Promise<Terminology>;
  /** Changes when the installed models do. */
  modelsVersion(): string;
  announce(tx: Transaction, settled: Stored["settled"]): Promise<void>;
}

const priorities = ["live", "backlog"] as const;
const tickMs = 250;
/** How often to look for the work of a node that died. */
const idleSweepMs = 30_000;
const sweepSize = 200;
/** Beyond this many jobs of one priority, owed work waits in the database rather than in memory. */
const maxJobsHeld = 2000;

/** Translates what is owed. Every node runs one, and claims in the database keep them from doing the same work. */
export class TranslationWorker {
  private readonly schedulers = {
    live: new Scheduler({ total: 200_000, lane: 6000 }, (job) => this.run(job)),
    backlog: new Scheduler({ total: 12_000, lane: 8000 }, (job) => this.run(job)),
  };
  /** Each job from its claim until its results are stored, with when the claim was last renewed. */
  private readonly held = { live: new Map<Job, number>(), backlog: new Map<Job, number>() };
  /** Events are handed to this node's listeners as the very objects that were published. */
  private readonly uncommitted = new WeakMap<object, Job[]>();
  private unstored: Result[] = [];
  private storing: Promise<void> | null = null;
  private ticker: RepeatingJob | null = null;
  private isRunning = false;
  private sweepAt = 0;
  private revivedFor: string | null = null;

  constructor(
    private readonly core: Core,
    private readonly parts: WorkerParts,
  ) {
    core.bus.on("translation.owed", (event) => {
      const jobs = this.uncommitted.get(event);
      if (jobs?.length === 0) this.sweepAt = 0;
      else if (jobs) this.take(jobs);
    });
  }

  async start(): Promise<void> {
    const { db, engine, clock, log } = this.core;
    if (engine === "sqlite") await releaseAllClaims(db, clock.now());
    this.isRunning = true;
    await this.tick();
    this.ticker = repeat(log, "translation", tickMs, () => this.tick());
  }

  /** Leaves what is under way to the next start, or to another node. */
  async stop(): Promise<void> {
    this.isRunning = false;
    await this.ticker?.stop();
    for (const scheduler of Object.values(this.schedulers)) scheduler.clear();
    await this.storing;
    const jobs = [...this.held.live.keys(), ...this.held.backlog.keys()];
    await holdUntil(this.core.db, jobs, this.core.clock.now());
  }

  async owe(tx: Transaction, texts: readonly OwedText[], priority: Priority): Promise<void> {
    const claims = this.isRunning && this.held[priority].size < maxJobsHeld;
    const jobs = await insertOwed(tx.db, texts, {
      isLive: priority === "live",
      claims,
      now: this.core.clock.now(),
    });
    if (claims && jobs.length === 0) return;
    const event = { type: "translation.owed" } as const;
    this.uncommitted.set(event, jobs);
    tx.publish(event);
  }

  private take(jobs: Job[]): void {
    for (const priority of priorities) {
      const own = jobs.filter((job) => priorityOf(job) === priority);
      for (const job of own) this.held[priority].set(job, this.core.clock.now());
      if (own.length > 0) this.schedulers[priority].add(own);
    }
  }

  /** Makes no query unless something is due. */
  private async tick(): Promise<void> {
    const { db, clock } = this.core;
    const modelsVersion = this.parts.modelsVersion();
    if (modelsVersion !== this.revivedFor) {
      await this.storing;
      await reviveFailed(db, this.parts.translator);
      this.revivedFor = modelsVersion;
      this.sweepAt = 0;
    }
    await this.renewClaims();
    if (clock.now() < this.sweepAt) return;

    this.sweepAt = clock.now() + idleSweepMs;
    for (const priority of priorities) {
      if (this.held[priority].size < sweepSize)
        this.take(await claimDue(db, priority === "live", sweepSize, clock.now()));
    }
    const dueAt = await nextDueAt(db);
    this.sweepAt = Math.min(this.sweepAt, dueAt);
  }

  private async renewClaims(): Promise<void> {
    const now = this.core.clock.now();
    for (const held of Object.values(this.held)) {
      const ageing = [...held].filter(([, renewedAt]) => now - renewedAt > claimMs / 3).map(([job]) => job);
      for (const job of ageing) held.set(job, now);
      await holdUntil(this.core.db, ageing, now + claimMs);
    }
  }

  private async translate(job: Job, to: string[]): Promise<Map<string, TranslationOutcome>> {
    try {
      const terminology = await this.parts.terminologyOf(job.orgId);
      return await this.parts.translator.translate({
        text: job.body,
        from: job.sourceLang,
        to,
        terminology,
        priority: priorityOf(job),
      });
    } catch (error) {
      this.core.log.error({ err: error }, "translation failed");
      return new Map(to.map((language) => [language, { ok: false, reason: "engine_error" }]));
    }
  }

  private async run(job: Job): Promise<void> {
    // The sender's acknowledgement and the message's delivery come first.
    await nextTurn();
    if (!this.isRunning) return;
    const outcomes = await this.translate(
      job,
      job.targets.map(({ language }) => language),
    );
    // A crash fails everything that was in the engine, so try once more before telling anyone.
    const crashed = [...outcomes].filter(([, outcome]) => !outcome.ok && outcome.reason === "engine_error");
    if (crashed.length > 0 && this.isRunning) {
      const retried = await this.translate(
        job,
        crashed.map(([language]) => language),
      );
      for (const [language, outcome] of retried) outcomes.set(language, outcome);
    }
    if (!this.isRunning) return;
    for (const target of job.targets)
      this.unstored.push({ job, target, outcome: outcomes.get(target.language)! });
    this.storing ??= this.storeAll();
  }

  /** Results that arrive while one transaction commits share the next. */
  private async storeAll(): Promise<void> {
    do {
      await nextTurn();
      const results = this.unstored;
      this.unstored = [];
      await this.store(results);
      for (const { job } of results) this.held[priorityOf(job)].delete(job);
    } while (this.unstored.length > 0);
    this.storing = null;
  }

  private async store(results: Result[]): Promise<void> {
    const { transact, clock, log } = this.core;
    try {
      const retryAt = await transact(async (tx) => {
        const stored = await storeResults(tx.db, results, this.parts.translator, clock.now());
        await this.parts.announce(tx, stored.settled);
        return stored.nextDueAt;
      });
      this.sweepAt = Math.min(this.sweepAt, retryAt);
    } catch (error) {
      // Texts that fail together come due together, so one that cannot be stored would hold the others back for good.
      const byJob = [...groupBy(results, ({ job }) => job).values()];
      if (byJob.length > 1) return void (await Promise.all(byJob.map((own) => this.store(own))));
      log.error({ err: error }, "a translation could not be stored");
      this.sweepAt = Math.min(this.sweepAt, clock.now() + claimMs);
    }
  }
}

function priorityOf({ isLive }: Job): Priority {
  return isLive ? "live" : "backlog";
}
