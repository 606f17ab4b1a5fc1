import { Agent } from "node:http";
import { setTimeout as sleep } from "node:timers/promises";
import WebSocket from "ws";
import { eventually, type TestServer, type TestUser } from "../../server/__tests__/support";

/** The app's own modules, loaded apart for each device because each holds one session. */
function loadApp() {
  let app: any;
  jest.isolateModules(() => {
    const files = [
      "core/connection/client",
      "services/api",
      "services/api-queries",
      "store",
      ...["banner", "channels", "connection", "drafts", "history", "message-actions", "messages"].map(
        (name) => `store/${name}`,
      ),
      ...["notifications", "outbox", "rows", "session"].map((name) => `store/${name}`),
    ];
    app = Object.assign({}, ...files.map((file) => jest.requireActual(`@/${file}`)));
  });
  return app;
}

const quickTimings = {
  firstRetryMs: 10,
  longestRetryMs: 100,
  readCursorMs: 20,
  saveCacheMs: 10,
  gatherMs: 30,
  translationMs: 10_000,
};

/** The real store, socket, outbox and cache against a real server, over a link that a test can spoil. */
export class TestDevice {
  /** Every action creator, thunk and selector. */
  readonly app = loadApp();
  store: any;
  storage = new Map<string, string>();
  timings: Record<string, number> = {};
  /** Frames sent and received since the device was made. */
  sent: any[] = [];
  received: any[] = [];
  /** Return false to lose a frame on its way. */
  passOutgoing: (frame: any, answer: (frame: object) => void) => boolean = () => true;
  passIncoming: (frame: any) => boolean = () => true;
  /** Holds an HTTP answer back, so that frames race it. */
  holdAnswer: (url: string) => unknown = () => undefined;
  isStorageFull = false;
  private hasNetwork = true;
  private onNetwork = (_: boolean) => {};
  private onForeground = (_: boolean) => {};
  private sockets = new Set<WebSocket>();
  private stopClient = () => {};
  private session: object | null = null;
  private token: string | null = null;

  constructor(private readonly server: TestServer) {
    const { api, ApiError } = this.app;
    const requireNetwork = () => {
      if (!this.hasNetwork) throw new ApiError({ code: "unreachable", status: 0 });
    };
    Object.assign(api.defaults, { proxy: false, httpAgent: new Agent() });
    api.interceptors.request.use((request: object) => (requireNetwork(), request));
    api.interceptors.response.use(async (response: any) => {
      await this.holdAnswer(response.config.url);
      requireNetwork();
      return response;
    });
  }

  get state() {
    return this.store.getState();
  }

  /** Dispatches one of the app's actions or thunks by name. */
  run(name: string, ...args: unknown[]) {
    return this.store.dispatch(this.app[name](...args));
  }

  select(name: string, ...args: unknown[]) {
    return this.app[name](this.state, ...args);
  }

  bodies(channelId: string): string[] {
    return this.select("selectMessages", channelId).map((message: any) => message.body);
  }

  unread(channelId: string): number | undefined {
    return this.select("selectChannel", channelId)?.unreadCount;
  }

  /** All that the device holds, in memory and in storage. */
  get everything() {
    return JSON.stringify([this.state, [...this.storage]]);
  }

  /** Starts the app, with the session that it had when it was last ended. */
  async launch() {
    this.store = this.app.createStore();
    this.app.configureApi({
      serverUrl: this.server.url,
      token: this.token,
      onSessionEnded: () => this.leave("sessionEnded"),
    });
    this.stopClient = this.app.startClient(this.store, this.platform());
    if (this.session) this.run("signedIn", this.session);
    else this.run("noSessionFound");
    await eventually(() => expect(this.select("selectIsRestoring")).toBe(false));
  }

  /** Ends the app with no warning. */
  kill() {
    if (this.state.session.user) this.session = { user: this.state.session.user, method: "password" };
    this.stopClient();
    // Cached queries hold timers, which would keep Jest running.
    this.store.dispatch(this.app.serverApi.util.resetApiState());
  }

  async relaunch() {
    this.kill();
    await this.launch();
  }

  async signIn(user: TestUser) {
    this.token = await this.server.app.subjects.auth.openSession(user.id);
    this.session = { user: await user.get("/me"), method: "password" };
    if (!this.store) return this.launch();
    this.app.configureApi({ token: this.token });
    this.run("signedIn", this.session);
    await eventually(() => expect(this.select("selectIsRestoring")).toBe(false));
  }

  leave(how: "signedOut" | "sessionEnded") {
    this.token = this.session = null;
    this.app.configureApi({ token: null });
    this.run(how);
  }

  async untilInStep() {
    await eventually(() => {
      expect(this.state.connection.status).toBe("online");
      expect(this.state.channels.loaded && this.state.notifications.settings).toBeTruthy();
    });
  }

  /** Opens a conversation, and gives the function that closes it. */
  async open(channelId: string): Promise<() => void> {
    const close = this.run("openConversation", channelId);
    await eventually(() =>
      expect(this.select("selectHistory", channelId)).toMatchObject({ loaded: true, loading: null }),
    );
    return close;
  }

  setNetwork(hasNetwork: boolean) {
    this.hasNetwork = hasNetwork;
    this.onNetwork(hasNetwork);
  }

  setForeground(inForeground: boolean) {
    this.onForeground(inForeground);
  }

  dropSocket() {
    for (const socket of this.sockets) socket.terminate();
  }

  private openSocket(url: string) {
    const handle: any = { send: () => {}, close: () => {} };
    if (!this.hasNetwork) {
      setImmediate(() => handle.onclose?.({ code: 1006 }));
      return handle;
    }
    const socket = new WebSocket(url);
    const receive = (frame: object) => {
      this.received.push(frame);
      handle.onmessage?.({ data: JSON.stringify(frame) });
    };
    this.sockets.add(socket);
    socket.on("open", () => handle.onopen?.());
    socket.on("error", () => {});
    socket.on(
      "message",
      (data) => this.passIncoming(JSON.parse(String(data))) && receive(JSON.parse(String(data))),
    );
    socket.on("close", (code) => (this.sockets.delete(socket), handle.onclose?.({ code })));
    handle.close = () => socket.terminate();
    handle.send = (json: string) => {
      this.sent.push(JSON.parse(json));
      if (this.passOutgoing(JSON.parse(json), (frame) => setImmediate(receive, frame))) socket.send(json);
    };
    return handle;
  }

  private platform() {
    return {
      timings: { ...quickTimings, ...this.timings },
      openSocket: (url: string) => this.openSocket(url),
      watchNetwork: (_url: string, onChange: (value: boolean) => void) => {
        (this.onNetwork = onChange)(this.hasNetwork);
        return () => (this.onNetwork = () => {});
      },
      watchForeground: (onChange: (value: boolean) => void) => {
        (this.onForeground = onChange)(true);
        return () => (this.onForeground = () => {});
      },
      storage: {
        getAllKeys: async () => [...this.storage.keys()],
        multiGet: async (keys: string[]) => keys.map((key) => [key, this.storage.get(key) ?? null]),
        multiRemove: async (keys: string[]) => keys.forEach((key) => this.storage.delete(key)),
        multiSet: async (pairs: [string, string][]) => {
          if (this.isStorageFull) throw new Error("The storage is full");
          for (const [key, value] of pairs) this.storage.set(key, value);
        },
      },
    };
  }
}

/** Lets what is already under way in this process, such as a write to storage, finish. */
export const nextTurn = () => sleep(0);

/** Devices that are switched off after each test. */
export function useDevices(getServer: () => TestServer) {
  const devices: TestDevice[] = [];
  afterEach(() => devices.splice(0).forEach((device) => device.kill()));
  return async (user: TestUser, setUp: Partial<TestDevice> = {}) => {
    const device = Object.assign(new TestDevice(getServer()), setUp);
    devices.push(device);
    await device.signIn(user);
    await device.untilInStep();
    return device;
  };
}
