import type { Duplex } from "node:stream";
import type { ServerFrame } from "@business-messaging/contract";
import WebSocket from "ws";

/** Past this much unsent, the reader has stalled. It is dropped, and catches up when it comes back. */
const maxUnsentBytes = 1024 * 1024;
/** Writing to more sockets than this in one go would hold up everything else. */
const writesPerTurn = 1000;

// ws exports its framing, but its published types leave that out.
const { Sender } = WebSocket as unknown as {
  Sender: { frame(data: string, options: { fin: boolean; opcode: number }): Buffer[] };
};

/** A frame as it goes on the wire, which is the same for every socket since none is compressed. */
export function encode(frame: ServerFrame): Buffer {
  return Buffer.concat(Sender.frame(JSON.stringify(frame), { fin: true, opcode: 1 }));
}

const unflushed: Connection[] = [];

function flushSome(): void {
  for (const connection of unflushed.splice(0, writesPerTurn)) connection.flush();
  if (unflushed.length > 0) setImmediate(flushSome);
}

/** The writing side of one socket. What is sent in one turn of the event loop leaves in one write. */
export class Connection {
  private pending: Buffer[] = [];
  private holds = 0;

  constructor(
    private readonly ws: WebSocket,
    private readonly stream: Duplex,
  ) {}

  get isOpen(): boolean {
    return this.ws.readyState === WebSocket.OPEN;
  }

  send(frame: ServerFrame): void {
    this.write(encode(frame));
  }

  write(encoded: Buffer): void {
    if (this.pending.push(encoded) === 1 && unflushed.push(this) === 1) setImmediate(flushSome);
  }

  flush(): void {
    const { pending, stream } = this;
    if (this.holds > 0 || pending.length === 0) return;
    this.pending = [];
    if (!this.isOpen) return;
    if (stream.writableLength > maxUnsentBytes) this.ws.terminate();
    else stream.write(pending.length === 1 ? pending[0] : Buffer.concat(pending));
  }

  /** Keeps frames back until the function that it gives is called. */
  hold(): () => void {
    this.holds++;
    return () => {
      this.holds--;
      this.flush();
    };
  }

  /** Frames not yet written are dropped: `flush` first to keep them. */
  close(code: number, reason: string): void {
    this.ws.close(code, reason);
    // The other side's answer to the close must be read.
    this.ws.resume();
  }
}
