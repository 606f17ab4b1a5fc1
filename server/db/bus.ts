import type { Logger } from "pino";

/** What nodes tell each other, by type. Each subject adds its own with `declare module`. Payloads are plain JSON. */
export interface BusEvents {
  /** This node may have missed events. Never published: the relay raises it. */
  "bus.gap": Record<never, never>;
}

export type BusEvent<Type extends keyof BusEvents = keyof BusEvents> = {
  [Each in Type]: { type: Each } & BusEvents[Each];
}[Type];

type Listener = (event: BusEvent) => void;

/** Hands committed events to this node's listeners. */
export class Bus {
  private readonly listeners = new Map<string, Listener[]>();
  private readonly running = new Set<Promise<void>>();

  constructor(private readonly log: Logger) {}

  /** A handler gets its events one at a time and in order. A slow one holds up no other. */
  on<Type extends keyof BusEvents>(
    type: Type,
    handle: (event: BusEvent<Type>) => void | Promise<void>,
  ): void {
    let previous = Promise.resolve();
    const listener: Listener = (event) => {
      const handled: Promise<void> = previous
        .then(() => handle(event as BusEvent<Type>))
        .catch((error: unknown) => {
          this.log.error({ err: error, event: type }, "event handler failed");
          if (type !== "bus.gap") this.deliver([{ type: "bus.gap" }]);
        })
        .finally(() => this.running.delete(handled));
      this.running.add(handled);
      previous = handled;
    };
    this.listeners.set(type, [...(this.listeners.get(type) ?? []), listener]);
  }

  deliver(events: readonly BusEvent[]): void {
    for (const event of events) for (const listener of this.listeners.get(event.type) ?? []) listener(event);
  }

  /** Resolves once every handler has finished what it was given. */
  async settled(): Promise<void> {
    while (this.running.size > 0) await Promise.all(this.running);
  }
}
