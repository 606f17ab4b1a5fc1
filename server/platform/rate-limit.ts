import { RateLimiterMemory } from "rate-limiter-flexible";
import type { Config } from "../config";
import { Refusal } from "./refusal";

export interface Rate {
  count: number;
  seconds: number;
}

/** Counts one use under a key, and rejects with `rate_limited` past the limit. Each node counts for itself. */
export type RateLimit = (key: string) => Promise<void>;

export function createRateLimit(config: Config, rate: Rate): RateLimit {
  const limiter = new RateLimiterMemory({
    points: Math.ceil(rate.count * config.rateLimitFactor),
    duration: rate.seconds,
  });
  return (key) =>
    limiter.consume(key).then(
      () => undefined,
      ({ msBeforeNext }: { msBeforeNext: number }) => {
        throw new Refusal("rate_limited", { retryAfterMs: msBeforeNext });
      },
    );
}
