import type { Server } from "node:http";
import type { Auth } from "../auth";
import type { Chat } from "../chat/chat";
import type { Core } from "../core";
import type { Hub } from "./hub";

export interface Sockets {
  /** Answers the sends under way, then closes every socket. */
  close(): Promise<void>;
}

export function acceptSockets(
  _core: Core,
  _server: Server,
  _uses: { hub: Hub; auth: Auth; chat: Chat },
): Sockets {
  return { close: async () => {} };
}
