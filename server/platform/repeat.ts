import type { Logger } from "pino";

export interface RepeatingJob {
  /** Resolves once a run that is under way has ended. */
  stop(): Promise<void>;
}

/** Runs a job now and then at each interval, never twice at once. A failure is logged, and the next run tries again. */
export function repeat(
  log: Logger,
  name: string,
  intervalMs: number,
  job: () => Promise<unknown>,
): RepeatingJob {
  let running: Promise<unknown> | null = null;
  const run = (): void => {
    running ??= job()
      .catch((error: unknown) => log.error({ err: error, job: name }, "job failed"))
      .finally(() => (running = null));
  };
  const timer = setInterval(run, intervalMs);
  run();
  return {
    async stop() {
      clearInterval(timer);
      await running;
    },
  };
}
