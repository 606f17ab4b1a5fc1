import type { AppStore } from "@/store";
import type { Link } from "./link";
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

  /** What was sent and not confirmed goes again: on a new socket, or after the server refused a frame. */
  reset(): void {
    this.reported.clear();
    this.pause.clear();
  }
}
