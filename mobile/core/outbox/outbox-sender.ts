import type { ServerFrame } from "@business-messaging/contract";
import type { Link } from "@/core/connection/link";
import { isPassingFailure, retryDelay, type Timings } from "@/core/connection/platform";
import { Timer } from "@/core/connection/timer";
import { failureOf } from "@/services/api";
import type { AppStore } from "@/store";
import { discardMessage, entryChanged, type OutboxEntry } from "@/store/outbox";
import { commandAnswered } from "@/store/rows";

type Answer = Extract<ServerFrame, { type: "message.ack" | "message.rejected" | "command.result" }>;

/** Sends the outbox one message at a time, each only after the last was answered, so that none can overtake another. */
export class OutboxSender {
  private inFlight: OutboxEntry | null = null;
  private failures = 0;
  /** Runs while an answer is awaited, or until a passing failure may be tried again. */
  private readonly wait = new Timer();
  private readonly tidy = new Timer();

  constructor(
    private readonly store: AppStore,
    private readonly link: Link,
    private readonly timings: Timings,
    private readonly isBeingWritten: (clientId: string) => boolean,
  ) {}

  sendNext(): void {
    if (!this.link.isReady || this.wait.isSet) return;
    const entry = this.store.getState().outbox.entries.find(({ status }) => status === "queued");
    if (!entry || this.isBeingWritten(entry.clientId)) return;
    const { status, failure, queuedAt, ...request } = entry;
    this.inFlight = entry;
    this.wait.set(this.timings.answerMs, () => this.link.drop());
    this.link.send({ type: "message.send", ...request });
  }

  hear(frame: ServerFrame): void {
    const isAnswer =
      frame.type === "message.ack" || frame.type === "message.rejected" || frame.type === "command.result";
    const entry = this.inFlight;
    if (!isAnswer || frame.clientId !== entry?.clientId) return;
    this.inFlight = null;
    if (frame.type === "message.rejected" && isPassingFailure(frame.code)) {
      const delayMs = Math.max(Number(frame.retryAfterMs ?? 0), retryDelay(this.failures++, this.timings));
      this.wait.set(delayMs, () => this.sendNext());
      this.store.dispatch(
        entryChanged({ clientId: entry.clientId, status: "queued", failure: failureOf(frame) }),
      );
      return;
    }
    this.failures = 0;
    this.settle(entry, frame);
    this.wait.clear();
    this.sendNext();
  }

  /** The socket is gone. What was under way goes again, with the same clientId, on the next. */
  reset(): void {
    this.inFlight = null;
    this.wait.clear();
  }

  stop(): void {
    this.reset();
    this.tidy.clear();
  }

  private settle({ clientId, channelId }: OutboxEntry, answer: Answer): void {
    const { dispatch } = this.store;
    if (answer.type === "message.rejected") {
      dispatch(entryChanged({ clientId, status: "failed", failure: failureOf(answer) }));
    } else if (answer.type === "command.result") {
      dispatch(commandAnswered({ clientId, channelId, card: answer.result }));
      dispatch(discardMessage(clientId));
    } else if (answer.ticket) {
      dispatch(commandAnswered({ clientId, channelId, ticket: answer.ticket }));
      dispatch(discardMessage(clientId));
    } else if (this.store.getState().messages.conversations[channelId]?.byId[answer.id]) {
      dispatch(discardMessage(clientId));
    } else {
      // Its bubble stays until the message takes its place. One stored long ago may lie outside what is held, and never come.
      dispatch(entryChanged({ clientId, status: "sent" }));
      this.tidy.set(this.timings.answerMs, () => this.discardSent());
    }
  }

  private discardSent(): void {
    for (const { status, clientId } of this.store.getState().outbox.entries)
      if (status === "sent") this.store.dispatch(discardMessage(clientId));
  }
}
