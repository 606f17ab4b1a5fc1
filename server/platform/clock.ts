import type { IsoTime } from "@business-messaging/contract";

export interface Clock {
  /** Milliseconds since 1970, which is also how times are stored. */
  now(): number;
}

export const systemClock: Clock = { now: Date.now };

export const minute = 60_000;
export const hour = 60 * minute;
export const day = 24 * hour;

export function toIso(time: number): IsoTime;
export function toIso(time: number | null): IsoTime | null;
export function toIso(time: number | null): IsoTime | null {
  return time === null ? null : new Date(time).toISOString();
}
