import type { ServerFrame } from "@business-messaging/contract";
import type { Core } from "../core";

declare module "../db/bus" {
  interface BusEvents {
    /** Sends one frame to these users' sockets, on every node. */
    frame: { userIds: string[]; frame: ServerFrame };
    /** Closes these sessions' sockets, on every node. */
    "sessions.ended": { sessionIds: string[] };
  }
}

/** The sockets connected to this node. Call it from bus handlers, which run on every node. */
export interface Hub {
  isConnected(userId: string): boolean;
  connectedUserIds(orgId: string): Iterable<string>;
  /** Serialises the frame once. */
  send(userIds: Iterable<string>, frame: ServerFrame): void;
  readonly socketCount: number;
}

export function createHub(_core: Core): Hub {
  return { isConnected: () => false, connectedUserIds: () => [], send: () => {}, socketCount: 0 };
}
