import type { ServerFrame } from "@business-messaging/contract";
import type { AppStore } from "@/store";
import type { Link } from "./link";
import { isPassingFailure } from "./platform";
import { Timer } from "./timer";

/** Tells the server how far the member has read: the first time at once, and then no more often than `pauseMs`. */
export class ReadSender {
  /** The last message reported on this socket, by channel. */
  private readonly reported = new Map<string, string>();
  private readonly pause = new Timer();

  constructor(
    private readonly store: AppStore,
    private readonly link: Link,
    private readonly pauseMs: number,
  ) {}

  sendSoon(): void {
    if (!this.pause.isSet) this.send();
  }

  send(): void {
    if (!this.link.isReady) return;
    for (const [channelId, { messageId }] of Object.entries(this.store.getState().channels.pendingReads)) {
      if (this.reported.get(channelId) === messageId) continue;
      this.reported.set(channelId, messageId);
      this.link.send({ type: "cursor.set", channelId, messageId });
      this.pause.set(this.pauseMs, () => this.send());
    }
  }

  /** A refusal does not say which frame it answers, so all that is unconfirmed goes again. */
  hear(frame: ServerFrame): void {
    if (frame.type !== "error" || !isPassingFailure(frame.code)) return;
    this.reported.clear();
    this.pause.set(this.pauseMs, () => this.send());
  }

  /** The socket is gone. What was sent and not confirmed goes again on the next. */
  reset(): void {
    this.reported.clear();
    this.pause.clear();
  }
}
