import { loadConfig } from "../../config";
import { createLog } from "../../platform/log";
import { startServer, type RunningServer, type ServerOptions } from "../../server";
import { TestClient } from "./client";
import { createStorage, type Storage } from "./storage";

/** Runs with real time, from wherever a test has moved it. */
export class TestClock {
  private offset = 0;
  now = () => Date.now() + this.offset;
  advance(milliseconds: number) {
    this.offset += milliseconds;
  }
  set(time: string | number) {
    this.offset = new Date(time).getTime() - Date.now();
  }
}

export interface TestServerOptions extends Omit<ServerOptions, "clock"> {
  env?: Record<string, string | undefined>;
  /** Makes this a second node on another server's database. */
  beside?: TestServer;
  /** Data to start from. It is removed with the server. */
  storage?: Storage;
  /** Where the clock stands as the server starts. */
  startAt?: number;
}

/** The real server on a free loopback port, with the tagged translator unless `env` says otherwise. */
export class TestServer {
  app!: RunningServer;
  readonly anonymous = new TestClient(this);
  /** Every statement run and every line logged. Tests may empty them. */
  readonly queries: string[] = [];
  readonly logLines: string[] = [];
  private running = false;

  private constructor(
    private readonly options: TestServerOptions,
    readonly storage: Storage,
    readonly clock: TestClock,
  ) {}

  static async start(options: TestServerOptions = {}) {
    const storage = options.storage ?? options.beside?.storage ?? (await createStorage());
    const server = new TestServer(options, storage, options.beside?.clock ?? new TestClock());
    if (options.startAt) server.clock.set(options.startAt);
    await server.resume();
    return server;
  }

  get url() {
    return this.app.url;
  }

  /** Starts again on the same port and data after `stop`. */
  async resume() {
    const config = loadConfig({
      PORT: this.app ? new URL(this.url).port : "0",
      TRANSLATOR: "tagged",
      MODELS_URL: "off",
      MODELS_DIR: `${this.storage.env.DATA_DIR}/models`,
      RATE_LIMIT_FACTOR: "1000",
      ...this.storage.env,
      ...this.options.env,
    });
    const write = (line: string) => {
      this.logLines.push(line);
      if (process.env.TEST_LOG) process.stderr.write(line);
    };
    const onQuery = (sql: string) => void (this.queries.length < 10_000 && this.queries.push(sql));
    this.app = await startServer(config, {
      log: createLog("debug", { write }),
      onQuery,
      ...this.options,
      clock: this.clock,
    });
    this.running = true;
  }

  async stop() {
    if (this.running) await this.app.close();
    this.running = false;
  }

  async restart() {
    await this.stop();
    await this.resume();
  }

  /** Resolves once this node has handled every event committed on it so far. */
  settled() {
    return this.app.core.bus.settled();
  }

  async close() {
    await this.stop();
    if (!this.options.beside) await this.storage.remove();
  }
}
