import type { Duplex } from "node:stream";
import type { WebSocket } from "ws";
import type { Auth } from "../auth";
import type { Identity } from "../chat/chat";
import type { RateLimit } from "../platform/rate-limit";
import { Refusal } from "../platform/refusal";
import {
  parseFrame,
  readClientId,
  readCursorMove,
  readToken,
  unknownFrameType,
  type RawFrame,
} from "./client-frames";
import { closeReasons } from "./close-codes";
import { Connection } from "./connection";
import type { Hub } from "./hub";
import { SendQueue, type SendQueueUses } from "./send-queue";

export interface ClientUses extends SendQueueUses {
  hub: Hub;
  auth: Pick<Auth, "authenticate">;
  limitReads: RateLimit;
  /** Frames of any kind between two sweeps, past which the socket is closed. */
  maxFramesPerSweep: number;
  maxSocketsPerMember: number;
}

/** Counted in sweeps. */
const patience = { forAuth: 2, beforePing: 3, beforeGivingUp: 6 };

/** The reading side of one socket: who it is, and what its frames ask for. */
export class Client {
  private readonly connection: Connection;
  private session: { identity: Identity; sends: SendQueue } | null = null;
  /** Frames that came while the token was being checked. */
  private early: RawFrame[] | null = null;
  private authenticating: Promise<void> | null = null;
  private readsUnderWay: Promise<unknown> | null = null;
  private isLeaving = false;
  private sweeps = 0;
  private silentSweeps = 0;
  private framesThisSweep = 0;

  constructor(
    private readonly uses: ClientUses,
    readonly ws: WebSocket,
    stream: Duplex,
  ) {
    this.connection = new Connection(ws, stream);
    ws.on("message", (data, isBinary) => this.receive(data as Buffer, isBinary));
    ws.on("ping", () => this.admit());
    ws.on("pong", () => this.admit());
    // ws has already closed the socket with the code that says why, such as 1009 for an oversized frame.
    ws.on("error", () => {});
  }

  /** Finds sockets that never authenticated, and those whose other end has gone without a word. */
  sweep(): void {
    this.framesThisSweep = 0;
    if (++this.silentSweeps >= patience.beforeGivingUp) this.ws.terminate();
    else if (!this.session && ++this.sweeps >= patience.forAuth) this.leave(closeReasons.neverAuthenticated);
    else if (this.silentSweeps === patience.beforePing) this.ws.ping();
  }

  /** Takes no more frames, answers those under way, and closes. */
  async finish([code, reason]: readonly [number, string]): Promise<void> {
    this.isLeaving = true;
    await this.settled();
    this.connection.flush();
    this.connection.close(code, reason);
  }

  /** Resolves once nothing is being done for this socket. */
  async settled(): Promise<void> {
    await this.authenticating;
    await Promise.all([this.session?.sends.drained, this.readsUnderWay]);
  }

  private leave(reason: readonly [number, string]): void {
    if (!this.isLeaving) void this.finish(reason);
  }

  private admit(): boolean {
    if (this.isLeaving || !this.connection.isOpen) return false;
    this.silentSweeps = 0;
    if (++this.framesThisSweep <= this.uses.maxFramesPerSweep) return true;
    this.turnAway();
    return false;
  }

  private turnAway(): void {
    this.refuse(new Refusal("rate_limited"));
    this.leave(closeReasons.flooding);
  }

  private receive(data: Buffer, isBinary: boolean): void {
    if (!this.admit()) return;
    try {
      this.handle(parseFrame(data, isBinary));
    } catch (error) {
      this.refuse(error);
    }
  }

  private handle(frame: RawFrame): void {
    if (this.early) {
      this.early.push(frame);
      return this.ws.pause();
    }
    if (frame.type === "ping") return this.connection.send({ type: "pong" });
    if (!this.session) return this.handleStranger(frame);
    if (frame.type === "message.send") this.session.sends.add(frame);
    else if (frame.type === "cursor.set") this.markRead(this.session.identity, ...readCursorMove(frame));
    else if (frame.type === "auth")
      throw new Refusal("malformed_frame", { cause: "this socket is already signed in" });
    else throw unknownFrameType();
  }

  private handleStranger(frame: RawFrame): void {
    if (frame.type === "auth") {
      const token = readToken(frame);
      this.early = [];
      this.authenticating = this.authenticate(token).catch((error: unknown) => {
        this.refuse(error);
        this.leave(error instanceof Refusal ? closeReasons.sessionEnded : closeReasons.serverError);
      });
      return;
    }
    const refusal = new Refusal("signed_out");
    if (frame.type === "message.send")
      this.connection.send({ ...refusal.body, type: "message.rejected", clientId: readClientId(frame) });
    else this.refuse(refusal);
    this.leave(closeReasons.sessionEnded);
  }

  private async authenticate(token: string): Promise<void> {
    const { hub, auth } = this.uses;
    const revocations = hub.revocations;
    const caller = await auth.authenticate(token);
    if (!caller) throw new Refusal("signed_out");
    if (this.isLeaving || !this.connection.isOpen) return;
    if (hub.revocations !== revocations) return this.authenticate(token);
    if (hub.socketCountOf(caller.user.id) >= this.uses.maxSocketsPerMember) return this.turnAway();

    const { connection, ws, early } = this;
    const identity = { orgId: caller.user.orgId, userId: caller.user.id };
    this.session = { identity, sends: new SendQueue(this.uses, identity, connection, ws) };
    this.early = null;
    ws.once("close", hub.add({ ...identity, sessionId: caller.sessionId, connection }));
    connection.send({ type: "ready" });
    if (ws.isPaused) ws.resume();
    for (const frame of early ?? []) {
      try {
        this.handle(frame);
      } catch (error) {
        this.refuse(error);
      }
    }
  }

  private markRead(reader: Identity, channelId: string, messageId: string): void {
    const { chat, limitReads } = this.uses;
    // Reads are committed in order, so the last one is the one to wait for.
    this.readsUnderWay = limitReads(reader.userId)
      .then(() => chat.markRead(reader, channelId, messageId))
      .catch((error: unknown) => this.refuse(error));
  }

  private refuse(error: unknown): void {
    if (!(error instanceof Refusal)) this.uses.log.error({ err: error }, "frame failed");
    this.connection.send({
      ...(error instanceof Refusal ? error : new Refusal("server_error")).body,
      type: "error",
    });
  }
}
