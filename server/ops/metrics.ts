import { once } from "node:events";
import { createServer } from "node:http";
import type { FastifyInstance } from "fastify";
import { collectDefaultMetrics, Gauge, Histogram, Registry } from "prom-client";
import type { App } from "../app";

/** Serves Prometheus metrics on a loopback port of their own, so that no proxy in front of the app can expose them. */
export async function serveMetrics(app: App, http: FastifyInstance, port: number): Promise<() => void> {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const gauge = (name: string, help: string, read: () => number | Promise<number>): void =>
    void new Gauge({
      name,
      help,
      registers,
      async collect() {
        this.set(await read());
      },
    });
  gauge("messaging_sockets", "Sockets connected to this node", () => app.hub.socketCount);
  gauge("messaging_translations_owed", "Translations waiting to be made, on all nodes", () =>
    app.subjects.translations.backlog(),
  );

  const requests = new Histogram({
    name: "messaging_http_request_seconds",
    help: "Time taken to answer HTTP requests",
    labelNames: ["method", "route", "status"],
    buckets: [0.005, 0.02, 0.1, 0.5, 2],
    registers,
  });
  http.addHook("onResponse", async ({ method, routeOptions }, reply) =>
    requests.observe(
      { method, route: routeOptions.url ?? "unknown", status: reply.statusCode },
      reply.elapsedTime / 1000,
    ),
  );

  const server = createServer((_request, response) => {
    registry.metrics().then(
      (text) => response.setHeader("content-type", registry.contentType).end(text),
      () => response.writeHead(500).end(),
    );
  });
  await once(server.listen(port, "127.0.0.1"), "listening");
  return () => server.close().closeAllConnections();
}
