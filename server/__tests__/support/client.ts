import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import WebSocket from "ws";

/** Tries again until `check` stops throwing. */
export async function eventually<Value>(
  check: () => Value | Promise<Value>,
  timeoutMs = 15_000,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(10);
    }
  }
}

/** A real socket that keeps every frame it gets. */
export class TestSocket {
  readonly frames: any[] = [];
  /** Resolves to the close code. */
  readonly closed: Promise<number>;

  constructor(readonly ws: WebSocket) {
    ws.on("message", (data) => this.frames.push(JSON.parse(String(data))));
    ws.on("error", () => {});
    this.closed = new Promise((resolve) => ws.on("close", resolve));
  }

  static async open(serverUrl: string, options?: WebSocket.ClientOptions) {
    const socket = new TestSocket(new WebSocket(`${serverUrl.replace(/^http/, "ws")}/ws`, options));
    await once(socket.ws, "open");
    return socket;
  }

  write(frame: object) {
    this.ws.send(JSON.stringify(frame));
  }

  ofType(type: string) {
    return this.frames.filter((frame) => frame.type === type);
  }

  /** The first frame from `since` on that fits, whether it has come yet or not. */
  async waitFor(type: string | RegExp, fits: (frame: any) => unknown = () => true, since = 0) {
    const timeout = new Error(`No ${type} frame came`);
    const signal = AbortSignal.timeout(15_000);
    for (let index = since; ; index++) {
      if (index === this.frames.length)
        await once(this.ws, "message", { signal }).catch(() => Promise.reject(timeout));
      const frame = this.frames[index];
      if ((typeof type === "string" ? frame.type === type : type.test(frame.type)) && fits(frame))
        return frame;
    }
  }

  /** Sends a message and gives its one answer: the ack, the rejection or the command's result. */
  send(channelId: string, body: string, extra: Record<string, unknown> = {}) {
    const frame = { type: "message.send", clientId: randomUUID(), channelId, body, ...extra };
    const since = this.frames.length;
    this.write(frame);
    return this.waitFor(
      /^(message\.(ack|rejected)|command\.result)$/,
      ({ clientId }) => clientId === frame.clientId,
      since,
    );
  }

  /** Resolves once everything that the server has written so far has arrived. */
  async flush() {
    const since = this.frames.length;
    this.write({ type: "ping" });
    await this.waitFor("pong", undefined, since);
  }

  async close() {
    this.ws.terminate();
    await this.closed;
  }
}

/** Calls the server over HTTP and sockets, as one user. The verbs give the body, and throw on a refusal. */
export class TestClient {
  constructor(
    private readonly server: { url: string },
    readonly token?: string,
  ) {}

  /** The same user on another node. */
  on(server: { url: string }) {
    return new TestClient(server, this.token);
  }

  async request(method: string, path: string, body?: unknown, headers: Record<string, string> = {}) {
    const isJson = body !== undefined && !(body instanceof FormData || Buffer.isBuffer(body));
    const response = await fetch(this.server.url + path, {
      method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(isJson && { "content-type": "application/json" }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : (body as any),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answer: any = response.headers.get("content-type")?.includes("json")
      ? JSON.parse(String(bytes))
      : bytes;
    return { status: response.status, body: answer, headers: response.headers };
  }

  private async succeed(method: string, path: string, body?: unknown) {
    const response = await this.request(method, path, body);
    if (response.status >= 300)
      throw new Error(`${method} ${path}: ${response.status} ${JSON.stringify(response.body)}`);
    return response.body;
  }

  get = (path: string) => this.succeed("GET", path);
  post = (path: string, body?: unknown) => this.succeed("POST", path, body);
  put = (path: string, body?: unknown) => this.succeed("PUT", path, body);
  patch = (path: string, body?: unknown) => this.succeed("PATCH", path, body);
  delete = (path: string) => this.succeed("DELETE", path);

  async connect(options?: WebSocket.ClientOptions) {
    const socket = await TestSocket.open(this.server.url, options);
    socket.write({ type: "auth", token: this.token });
    await socket.waitFor("ready");
    return socket;
  }
}
