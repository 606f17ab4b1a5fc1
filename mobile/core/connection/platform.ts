/** The part of AsyncStorage that the client uses. */
export interface DeviceStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

export type Socket = Pick<WebSocket, "send" | "close" | "onopen" | "onmessage" | "onclose" | "onerror">;

export type Stop = () => void;

/** All that the client needs of the device, so that the same code runs on a phone, in a browser and in tests. */
export interface Platform {
  storage: DeviceStorage;
  openSocket(url: string): Socket;
  /** Each calls back with the present value, and then with each change. */
  watchNetwork(serverUrl: string, onChange: (hasNetwork: boolean) => void): Stop;
  watchForeground(onChange: (inForeground: boolean) => void): Stop;
  timings?: Partial<Timings>;
}

export const defaultTimings = {
  firstRetryMs: 500,
  longestRetryMs: 15_000,
  /** A silent socket is pinged after this long. */
  heartbeatMs: 25_000,
  /** For `ready`, a pong or a send's answer. */
  answerMs: 10_000,
  readCursorMs: 1500,
  saveCacheMs: 500,
  /** Announcements that come this close together share a banner. */
  gatherMs: 300,
  /** How long a banner waits for a translation before it shows the original. */
  translationMs: 4000,
};
export type Timings = typeof defaultTimings;

/** Doubles with each failure. Half of it is random, so that phones that lost the server together do not return together. */
export function retryDelay(failures: number, { firstRetryMs, longestRetryMs }: Timings): number {
  return Math.min(longestRetryMs, firstRetryMs * 2 ** failures) * (0.5 + Math.random() / 2);
}

/** The same frame may succeed later. */
export const isPassingFailure = (code: string): boolean => code === "rate_limited" || code === "server_error";
