import type { FastifyInstance, FastifyRequest } from "fastify";
import type { Config } from "../config";
import { createRateLimit, type Rate } from "../platform/rate-limit";
import { Refusal } from "../platform/refusal";
import { validate } from "../platform/validate";
import type { Route, SessionCaller } from "./route";

export const megabyte = 1024 * 1024;

/** Signed-in people are counted one by one, so that a store's phones can share an address. */
const memberRate: Rate = { count: 1200, seconds: 60 };
const addressRate: Rate = { count: 1200, seconds: 60 };
const uploadRate: Rate = { count: 30, seconds: 60 };

export type Authenticate = (token: string) => Promise<SessionCaller | null>;

async function readUpload(
  request: FastifyRequest,
  megabytes: number,
): Promise<{ fields: unknown; file?: Buffer }> {
  if (Buffer.isBuffer(request.body)) return { fields: {}, file: request.body };
  if (!request.isMultipart()) return { fields: request.body };
  const fields = new Map<string, unknown>();
  let file: Buffer | undefined;
  try {
    for await (const part of request.parts({
      limits: { fileSize: megabytes * megabyte, files: 1, fields: 20 },
    })) {
      if (part.type === "file") file = await part.toBuffer();
      else fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw code === "FST_REQ_FILE_TOO_LARGE"
      ? new Refusal("request_too_large", { megabytes })
      : new Refusal("bad_request", { cause: message });
  }
  return { fields: Object.fromEntries(fields), file };
}

export function mountRoutes(
  http: FastifyInstance,
  config: Config,
  routes: Route[],
  authenticate: Authenticate,
): void {
  const limitMember = createRateLimit(config, memberRate);
  const limitAddress = createRateLimit(config, addressRate);
  const limitUploads = createRateLimit(config, uploadRate);

  async function admit({ access, upload }: Route, request: FastifyRequest): Promise<SessionCaller | null> {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1];
    const caller = token && access !== "public" ? await authenticate(token) : null;
    await (caller ? limitMember(caller.user.id) : limitAddress(request.ip));
    if (access !== "public" && !caller) throw new Refusal("signed_out");
    if (access === "admin" && !caller?.user.isAdmin) throw new Refusal("admins_only");
    const isJson = request.headers["content-type"]?.startsWith("application/json");
    if (upload && !isJson) await limitUploads(caller?.user.id ?? request.ip);
    return caller;
  }

  http.decorateRequest("caller", null);
  for (const route of routes) {
    http.route({
      method: route.method,
      url: route.path,
      bodyLimit: (route.upload?.megabytes ?? 1) * megabyte,
      // Before the body is read, so that strangers cannot make the server take in an upload.
      onRequest: async (request) => request.setDecorator("caller", await admit(route, request)),
      async handler(request, reply) {
        const caller = request.getDecorator<SessionCaller | null>("caller");
        const { fields, file } = route.upload
          ? await readUpload(request, route.upload.megabytes)
          : { fields: request.body };
        if (route.body && Buffer.isBuffer(fields))
          throw new Refusal("bad_request", { cause: "send JSON, as application/json" });
        if (request.url.includes("%00")) throw new Refusal("invalid");
        const answer = await route.handle({
          caller,
          params: request.params as Record<string, string>,
          query: route.query && validate(route.query, { ...(request.query as object) }),
          body: route.body && validate(route.body, fields ?? {}),
          file,
          client: { address: request.ip, userAgent: request.headers["user-agent"] ?? "" },
        });
        reply.header("cache-control", "no-store");
        if (Buffer.isBuffer(answer)) reply.type("image/jpeg");
        return reply.code(answer === undefined ? 204 : 200).send(answer);
      },
    });
  }
}
