import type { ServerFrame } from "@business-messaging/contract";
import type { Core } from "../core";
import type { BusEvent } from "../db/bus";
import { closeReasons } from "./close-codes";
import { encode, type Connection } from "./connection";

declare module "../db/bus" {
  interface BusEvents {
    /** Sends one frame to these users' sockets, on every node. */
    frame: { userIds: string[]; frame: ServerFrame };
    /** Closes these sessions' sockets, on every node. */
    "sessions.ended": { sessionIds: string[] };
  }
}

export interface SignedInSocket {
  orgId: string;
  userId: string;
  sessionId: string;
  connection: Connection;
}

/** The sockets connected to this node. Call it from bus handlers, which run on every node. */
export interface Hub {
  isConnected(userId: string): boolean;
  socketCountOf(userId: string): number;
  connectedUserIds(orgId: string): Iterable<string>;
  /** Serialises the frame once. */
  send(userIds: Iterable<string>, frame: ServerFrame): void;
  readonly socketCount: number;
  readonly sockets: ReadonlySet<SignedInSocket>;
  /** Gives the function that takes the socket out again. */
  add(socket: SignedInSocket): () => void;
  /** Rises with each event that may end a session. A token checked before it rose must be checked again. */
  readonly revocations: number;
}

export function createHub({ bus, rosters, log }: Core): Hub {
  const sockets = new Set<SignedInSocket>();
  const byUser = new Map<string, SignedInSocket[]>();
  const usersByOrg = new Map<string, Set<string>>();
  let revocations = 0;

  function remove(socket: SignedInSocket): void {
    if (!sockets.delete(socket)) return;
    const others = byUser.get(socket.userId)!.filter((other) => other !== socket);
    if (others.length > 0) byUser.set(socket.userId, others);
    else {
      byUser.delete(socket.userId);
      usersByOrg.get(socket.orgId)!.delete(socket.userId);
    }
  }

  function close(socket: SignedInSocket, [code, reason]: readonly [number, string]): void {
    remove(socket);
    socket.connection.close(code, reason);
  }

  const hub: Hub = {
    sockets,
    isConnected: (userId) => byUser.has(userId),
    socketCountOf: (userId) => byUser.get(userId)?.length ?? 0,
    connectedUserIds: (orgId) => usersByOrg.get(orgId) ?? [],
    send(userIds, frame) {
      let encoded: Buffer | undefined;
      for (const userId of userIds) {
        const own = byUser.get(userId);
        if (own) for (const { connection } of own) connection.write((encoded ??= encode(frame)));
      }
    },
    add(socket) {
      sockets.add(socket);
      byUser.set(socket.userId, [...(byUser.get(socket.userId) ?? []), socket]);
      usersByOrg.set(socket.orgId, (usersByOrg.get(socket.orgId) ?? new Set<string>()).add(socket.userId));
      return () => remove(socket);
    },
    get socketCount() {
      return sockets.size;
    },
    get revocations() {
      return revocations;
    },
  };

  /** Nothing is written to the changed users until it is known whether they were deactivated. */
  async function followRoster({
    orgId,
    version,
    userIds,
    structureChanged,
  }: BusEvent<"roster.changed">): Promise<void> {
    const held = userIds.flatMap((userId) => byUser.get(userId) ?? []);
    const releases = held.map(({ connection }) => connection.hold());
    try {
      const { users } = await rosters.atLeast(orgId, version);
      for (const socket of held)
        if (!users.get(socket.userId)?.active) close(socket, closeReasons.sessionEnded);
      hub.send(structureChanged ? hub.connectedUserIds(orgId) : userIds, { type: "directory.changed" });
    } catch (error) {
      log.error({ err: error }, "roster could not be read");
      bus.deliver([{ type: "bus.gap" }]);
      for (const socket of held) close(socket, closeReasons.eventsMissed);
    }
    for (const release of releases) release();
  }

  bus.on("frame", ({ userIds, frame }) => hub.send(userIds, frame));
  bus.on("roster.changed", (event) => {
    if (event.userIds.length > 0) revocations++;
    // Not awaited, or a second change would wait behind this one with its users' frames still flowing.
    void followRoster(event);
  });
  bus.on("sessions.ended", ({ sessionIds }) => {
    revocations++;
    const ended = new Set(sessionIds);
    for (const socket of sockets) if (ended.has(socket.sessionId)) close(socket, closeReasons.sessionEnded);
  });
  bus.on("bus.gap", () => {
    revocations++;
    for (const socket of sockets) close(socket, closeReasons.eventsMissed);
  });
  return hub;
}
