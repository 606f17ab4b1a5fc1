import { sessionEndedCloseCode, type ClientFrame, type ServerFrame } from "@business-messaging/contract";
import { retryDelay, type Socket, type Timings } from "./platform";
import { Timer } from "./timer";

interface LinkOptions {
  openSocket(): Socket;
  token: string;
  timings: Timings;
  onReady(): void;
  onFrame(frame: ServerFrame): void;
  /** The socket was lost, or an attempt failed. Another attempt follows by itself. */
  onDown(): void;
  onSessionEnded(): void;
}

/** Keeps one signed-in socket alive. A dead connection often never closes, so silence counts as a loss too. */
export class Link {
  private socket: Socket | null = null;
  private readyAt: number | null = null;
  private failures = 0;
  private stopped = false;
  /** Whatever is waited for next: an attempt, an answer or the heartbeat. */
  private readonly timer = new Timer();

  constructor(private readonly options: LinkOptions) {}

  get isReady(): boolean {
    return this.readyAt !== null;
  }

  /** Connects without waiting out the delay, or checks that the socket still works. */
  wake(): void {
    if (this.stopped) return;
    if (this.isReady) this.ping();
    else if (!this.socket) this.connect();
  }

  send(frame: ClientFrame): void {
    this.socket?.send(JSON.stringify(frame));
  }

  /** Gives up the socket, and tries again after a while. */
  drop(): void {
    if (!this.socket) return;
    const { timings, onDown } = this.options;
    // A socket that is closed as soon as it is ready must not reset the delay.
    if (this.readyAt !== null && Date.now() - this.readyAt > 4 * timings.firstRetryMs) this.failures = 0;
    this.release();
    this.timer.set(retryDelay(this.failures++, timings), () => this.connect());
    onDown();
  }

  stop(): void {
    this.stopped = true;
    this.release();
  }

  private connect(): void {
    const socket = (this.socket = this.options.openSocket());
    socket.onopen = () => this.send({ type: "auth", token: this.options.token });
    socket.onmessage = ({ data }) => this.receive(JSON.parse(String(data)));
    // A close follows every error.
    socket.onerror = () => undefined;
    socket.onclose = ({ code }) =>
      code === sessionEndedCloseCode ? this.options.onSessionEnded() : this.drop();
    this.awaitAnswer();
  }

  private receive(frame: ServerFrame): void {
    this.timer.set(this.options.timings.heartbeatMs, () => this.ping());
    if (frame.type === "ready") {
      this.readyAt = Date.now();
      this.options.onReady();
    } else if (frame.type !== "pong") this.options.onFrame(frame);
  }

  private ping(): void {
    this.send({ type: "ping" });
    this.awaitAnswer();
  }

  private awaitAnswer(): void {
    this.timer.set(this.options.timings.answerMs, () => this.drop());
  }

  private release(): void {
    const { socket } = this;
    this.timer.clear();
    this.socket = this.readyAt = null;
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }
}
