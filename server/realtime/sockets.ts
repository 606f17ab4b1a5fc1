import { once } from "node:events";
import type { IncomingMessage, Server } from "node:http";
import type { Duplex } from "node:stream";
import { chatLimits } from "@business-messaging/contract";
import { WebSocketServer } from "ws";
import type { Core } from "../core";
import { createRateLimit, type Rate } from "../platform/rate-limit";
import { Client, type ClientUses } from "./client";
import { closeReasons } from "./close-codes";

export interface Sockets {
  /** Answers the sends under way, then closes every socket. */
  close(): Promise<void>;
}

/** For each member, over all their devices. Enough for a long offline queue to leave at once. */
const sendRate: Rate = { count: 100, seconds: 10 };
const readRate: Rate = { count: 200, seconds: 10 };
const framesPerSweep = 5000;
const socketsPerMember = 100;
const defaultSweepMs = 10_000;
const farewellMs = 1000;

export function acceptSockets(
  { config, log }: Core,
  server: Server,
  subjects: Pick<ClientUses, "hub" | "auth" | "chat">,
  sweepMs = defaultSweepMs,
): Sockets {
  const uses: ClientUses = {
    ...subjects,
    log,
    limitSends: createRateLimit(config, sendRate),
    limitReads: createRateLimit(config, readRate),
    maxFramesPerSweep: framesPerSweep * Math.max(config.rateLimitFactor, 1),
    maxSocketsPerMember: socketsPerMember * Math.max(config.rateLimitFactor, 1),
  };
  const clients = new Set<Client>();
  // Compression must stay off: frames are encoded once for all their readers.
  const sockets = new WebSocketServer({
    noServer: true,
    path: "/ws",
    clientTracking: false,
    perMessageDeflate: false,
    maxPayload: chatLimits.frameBytes,
  });

  server.on("upgrade", (request: IncomingMessage, stream: Duplex, head: Buffer) =>
    sockets.handleUpgrade(request, stream, head, (ws) => {
      const client = new Client(uses, ws, stream);
      clients.add(client);
      ws.once("close", () => void client.settled().then(() => clients.delete(client)));
    }),
  );
  const sweeper = setInterval(() => clients.forEach((client) => client.sweep()), sweepMs).unref();

  return {
    async close() {
      clearInterval(sweeper);
      sockets.close();
      await Promise.all(
        [...clients].map(async (client) => {
          const { ws } = client;
          await client.finish(closeReasons.shuttingDown);
          if (ws.readyState === ws.CLOSED) return;
          await once(ws, "close", { signal: AbortSignal.timeout(farewellMs) }).catch(() => ws.terminate());
        }),
      );
    },
  };
}
