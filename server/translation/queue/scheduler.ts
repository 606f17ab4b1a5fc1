import type { Job } from "./job";

/** A job weighs its characters plus this, for each language. */
const jobOverhead = 100;

interface Limits {
  /** Work is started while less than this weight is running: in all, and in one lane. */
  total: number;
  lane: number;
}

interface Lane {
  waiting: Job[];
  running: number;
}

const weightOf = ({ body, targets }: Job): number => (body.length + jobOverhead) * targets.length;

/** Starts jobs with lanes taking turns, so that one busy channel holds up no other. */
export class Scheduler {
  /** In the order of their turns. */
  private readonly lanes = new Map<string, Lane>();
  private running = 0;

  constructor(
    private readonly limits: Limits,
    /** Must not reject. */
    private readonly run: (job: Job) => Promise<void>,
  ) {}

  add(jobs: Job[]): void {
    for (const job of jobs) {
      const lane = this.lanes.get(job.lane) ?? { waiting: [], running: 0 };
      this.lanes.set(job.lane, lane);
      lane.waiting.push(job);
    }
    this.startJobs();
  }

  clear(): void {
    for (const lane of this.lanes.values()) lane.waiting.length = 0;
  }

  private startJobs(): void {
    // A lane that starts a job is put back at the end, where this loop meets it again.
    for (const [name, lane] of this.lanes) {
      if (this.running >= this.limits.total) return;
      const job = lane.running < this.limits.lane ? lane.waiting.shift() : undefined;
      if (!job) continue;
      this.lanes.delete(name);
      this.lanes.set(name, lane);
      const weight = weightOf(job);
      lane.running += weight;
      this.running += weight;
      void this.run(job).then(() => {
        lane.running -= weight;
        this.running -= weight;
        if (lane.running === 0 && lane.waiting.length === 0) this.lanes.delete(name);
        this.startJobs();
      });
    }
  }
}
