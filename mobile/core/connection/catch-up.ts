import { failureOf } from "@/services/api";
import type { AppStore } from "@/store";
import { connectionChanged } from "@/store/connection";
import { caughtUp } from "@/store/events";
import { prefetchConversations, synchronize } from "@/store/synchronize";
import { retryDelay, type Timings } from "./platform";
import { Timer } from "./timer";

/** Runs one catch-up at a time. Any number of requests during one lead to a single further one. */
export class CatchUpRunner {
  private isWanted = false;
  private isRunning = false;
  private stopped = false;
  private failures = 0;
  private readonly retry = new Timer();

  constructor(
    private readonly store: AppStore,
    private readonly timings: Timings,
  ) {}

  request(): void {
    this.isWanted = true;
    this.retry.clear();
    if (!this.isRunning) void this.run();
  }

  stop(): void {
    this.stopped = true;
    this.retry.clear();
  }

  private async run(): Promise<void> {
    const { dispatch, getState } = this.store;
    this.isRunning = true;
    while (this.isWanted && !this.stopped) {
      this.isWanted = false;
      try {
        await dispatch(synchronize);
        if (this.stopped) break;
        this.failures = 0;
        dispatch(caughtUp());
        dispatch(prefetchConversations).catch(() => undefined);
      } catch (error) {
        if (this.stopped) break;
        dispatch(connectionChanged({ syncFailure: failureOf(error) }));
        // With no socket, the next one to become ready asks again.
        if (getState().connection.status === "online" && !this.isWanted)
          this.retry.set(retryDelay(this.failures++, this.timings), () => this.request());
      }
    }
    this.isRunning = false;
  }
}
