import multipart from "@fastify/multipart";
import Fastify, {
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from "fastify";
import helmet from "helmet";
import type { Core } from "../core";
import { Refusal } from "../platform/refusal";
import { megabyte, mountRoutes, type Authenticate } from "./mount";
import type { Route } from "./route";
import { followRenewals, readCertificate } from "./transport";
import { serveWebApp } from "./web-app";

export async function createHttpServer(
  core: Core,
  routes: Route[],
  authenticate: Authenticate,
): Promise<FastifyInstance> {
  const { config, log } = core;

  function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
    let refusal: Refusal;
    if (error instanceof Refusal) refusal = error;
    else if (error.statusCode === 413)
      refusal = new Refusal("request_too_large", { megabytes: request.routeOptions.bodyLimit / megabyte });
    else if (error.statusCode && error.statusCode < 500)
      refusal = new Refusal("bad_request", { cause: error.message });
    else {
      // The route's pattern, as an address can hold a search or a set-up token.
      log.error({ err: error, method: request.method, route: request.routeOptions.url }, "request failed");
      refusal = new Refusal("server_error");
    }
    void reply.code(refusal.status).send(refusal.body);
  }

  const http = Fastify({
    https: config.tls && readCertificate(config.tls),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    requestTimeout: 300_000,
    frameworkErrors: answerError,
  }) as unknown as FastifyInstance;
  http.setErrorHandler(answerError);
  http.setNotFoundHandler(() => {
    throw new Refusal("not_found");
  });

  const addSecurityHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "data:", "blob:"],
        connectSrc: ["'self'", "data:", "blob:"],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
  });
  http.addHook("onRequest", (request, reply, done) =>
    addSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  await http.register(multipart);
  const parseJson = http.getDefaultJsonParser("error", "error");
  http.removeContentTypeParser(["text/plain", "application/json"]);
  // Many clients name JSON on every call, with or without a body.
  http.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, body, done) => {
    if (body === "") done(null, undefined);
    // A route's larger limit is for its file.
    else if (body.length > megabyte) done(new Refusal("request_too_large", { megabytes: 1 }));
    else void parseJson(request, body, done);
  });
  http.addContentTypeParser("*", { parseAs: "buffer" }, (_request, body, done) => done(null, body));

  mountRoutes(http, config, routes, authenticate);
  await serveWebApp(http, config.webDir);
  const renewals = followRenewals(core, http.server);
  http.addHook("onClose", async () => renewals?.stop());
  return http;
}
