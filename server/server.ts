import type { AddressInfo } from "node:net";
import { sql } from "kysely";
import { createApp, type App, type AppOptions } from "./app";
import type { Config } from "./config";
import { openCore, type CoreOptions } from "./core";
import { createHttpServer } from "./http/http-server";
import { route, type Route, type Subject } from "./http/route";
import { serveMetrics } from "./ops/metrics";
import { acceptSockets } from "./realtime/sockets";

export interface RunningServer extends App {
  url: string;
  routes: Route[];
  /** Finishes what is under way, then lets go of everything. */
  close(): Promise<void>;
}

export type ServerOptions = CoreOptions & AppOptions;

export async function startServer(config: Config, options: ServerOptions = {}): Promise<RunningServer> {
  const core = await openCore(config, options);
  const app = createApp(core, options);
  const { auth, chat } = app.subjects;
  const subjects: Subject[] = Object.values(app.subjects);
  const health = route("GET", "/health", {
    access: "public",
    handle: () => sql`select 1`.execute(core.db).then(() => ({ status: "ok" })),
  });
  const routes = [health, ...subjects.flatMap((subject) => subject.routes)];

  const http = await createHttpServer(core, routes, (token) => auth.authenticate(token));
  const sockets = acceptSockets(core, http.server, { hub: app.hub, auth, chat });
  const stopMetrics = config.metricsPort === null ? null : await serveMetrics(app, http, config.metricsPort);
  for (const subject of subjects) await subject.start?.();
  await http.listen({ host: config.host, port: config.port, backlog: 4096 });

  const { port } = http.server.address() as AddressInfo;
  return {
    ...app,
    routes,
    url: `${config.tls ? "https" : "http"}://${config.host.includes(":") ? `[${config.host}]` : config.host}:${port}`,
    async close() {
      stopMetrics?.();
      await Promise.all([http.close(), sockets.close()]);
      for (const subject of subjects.toReversed()) await subject.stop?.();
      await core.close();
    },
  };
}
