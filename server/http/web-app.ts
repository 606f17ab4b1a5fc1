import path from "node:path";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";

/** Serves the web build under /app/. Any path there that is no file is one of the app's screens. */
export async function serveWebApp(http: FastifyInstance, webDir: string): Promise<void> {
  await http.register(fastifyStatic, { root: webDir, serve: false, preCompressed: true });
  http.get("/", (_request, reply) => reply.redirect("/app/"));
  http.get("/app", (_request, reply) => reply.redirect("/app/"));
  http.get<{ Params: { "*": string } }>("/app/*", (request, reply) => {
    const file = request.params["*"];
    const hasContentHash = /[.-][0-9a-f]{32}[.@]/.test(file);
    return reply.sendFile(
      path.extname(file) ? file : "index.html",
      hasContentHash ? { immutable: true, maxAge: "1y" } : {},
    );
  });
}
