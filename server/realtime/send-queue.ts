import type { SendRequest, ServerFrame } from "@business-messaging/contract";
import type { Logger } from "pino";
import type { WebSocket } from "ws";
import type { ChatInbox, Identity, SendOutcome } from "../chat/chat";
import type { RateLimit } from "../platform/rate-limit";
import { Refusal } from "../platform/refusal";
import { readClientId, readSend, type RawFrame } from "./client-frames";
import type { Connection } from "./connection";

const sendsAtOnce = 100;
const serverErrorRetryMs = 1000;
/** How long past its retry time a failed send keeps its place at the front. */
const placeKeptMs = 5000;

export interface SendQueueUses {
  chat: ChatInbox;
  log: Logger;
  limitSends: RateLimit;
}

function answerFor(clientId: string, outcome: SendOutcome): ServerFrame {
  if (outcome instanceof Refusal) return { ...outcome.body, type: "message.rejected", clientId };
  if ("result" in outcome) return { type: "command.result", clientId, result: outcome.result };
  if ("ticket" in outcome)
    return { type: "message.ack", clientId, id: outcome.ticket.id, ticket: outcome.ticket };
  return { type: "message.ack", clientId, id: outcome.id };
}

/** Carries out and answers one socket's sends in the order they came. */
export class SendQueue {
  private readonly waiting: { clientId: string; frame: RawFrame }[] = [];
  /** A send that met a passing failure. Others are refused until it comes again, or they would overtake it. */
  private stuck: { clientId: string; code: "rate_limited" | "server_error"; retryAt: number } | null = null;
  /** Resolves once everything taken so far is answered. */
  drained: Promise<void> | null = null;

  constructor(
    private readonly uses: SendQueueUses,
    private readonly sender: Identity,
    private readonly connection: Connection,
    private readonly ws: WebSocket,
  ) {}

  add(frame: RawFrame): void {
    if (this.waiting.push({ clientId: readClientId(frame), frame }) >= sendsAtOnce) this.ws.pause();
    this.drained ??= this.drain();
  }

  private async drain(): Promise<void> {
    do {
      const taken = this.waiting.splice(0, sendsAtOnce);
      if (this.ws.isPaused && this.waiting.length === 0) this.ws.resume();
      const screened: (SendRequest | Refusal)[] = [];
      for (const { clientId, frame } of taken) screened.push(await this.screen(clientId, frame));

      for (let next = 0; next < taken.length;) {
        for (const outcome of await this.carryOut(screened.slice(next)))
          this.connection.send(answerFor(taken[next++]!.clientId, outcome));
      }
    } while (this.waiting.length > 0);
    this.drained = null;
  }

  private async screen(clientId: string, frame: RawFrame): Promise<SendRequest | Refusal> {
    if (this.stuck) {
      const retryAfterMs = Math.ceil(this.stuck.retryAt - performance.now());
      if (clientId !== this.stuck.clientId && retryAfterMs > -placeKeptMs)
        return new Refusal(this.stuck.code, { retryAfterMs: Math.max(retryAfterMs, serverErrorRetryMs) });
      this.stuck = null;
    }
    try {
      await this.uses.limitSends(this.sender.userId);
      return readSend(frame);
    } catch (error) {
      const refusal = error as Refusal;
      const { code, retryAfterMs } = refusal.body;
      if (code === "rate_limited")
        this.stuck = { clientId, code, retryAt: performance.now() + Number(retryAfterMs) };
      return refusal;
    }
  }

  /** Gives the outcomes of one or more from the front. */
  private async carryOut([first, ...rest]: (SendRequest | Refusal)[]): Promise<SendOutcome[]> {
    if (first instanceof Refusal) return [first];
    const run: [SendRequest, ...SendRequest[]] = [first!];
    for (const request of rest) {
      if (request instanceof Refusal) break;
      run.push(request);
    }
    try {
      return await this.uses.chat.send(this.sender, run);
    } catch (error) {
      this.uses.log.error({ err: error }, "send failed");
      this.stuck = {
        clientId: run[0].clientId,
        code: "server_error",
        retryAt: performance.now() + serverErrorRetryMs,
      };
      const failure = new Refusal("server_error", { retryAfterMs: serverErrorRetryMs });
      return [failure, ...rest.map((request) => (request instanceof Refusal ? request : failure))];
    }
  }
}
