import type { yup } from "@business-messaging/contract";
import type { Member, Roster } from "../roster/roster";

/** A signed-in, active user, and their organization as it stood when they were checked. */
export interface Caller {
  user: Member;
  roster: Roster;
}

export interface SessionCaller extends Caller {
  sessionId: string;
}

export type Access = "public" | "member" | "admin";
export type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export interface RouteInput<Path, Who, Query, Body> {
  caller: Who extends "public" ? null : SessionCaller;
  params: Record<ParamNames<Path>, string>;
  query: Query;
  body: Body;
  /** The upload, on a route that declares one. */
  file: Buffer | undefined;
  /** The client's address, and what its program calls itself. */
  client: { address: string; userAgent: string };
}

interface RouteDefinition<Path, Who, Query, Body> {
  access: Who;
  query?: yup.Schema<Query>;
  body?: yup.Schema<Body>;
  /**
   * Takes a file: as the part named "file" of a multipart form, whose other parts are the body's fields, or as a whole
   * body of any type but JSON.
   */
  upload?: { megabytes: number };
  /** The answer is sent as JSON, a Buffer as a JPEG, and nothing as 204. */
  handle(input: RouteInput<Path, Who, Query, Body>): Promise<unknown>;
}

export interface Route extends RouteDefinition<string, Access, unknown, unknown> {
  method: Method;
  path: string;
}

export function route<const Path extends string, Who extends Access, Query = undefined, Body = undefined>(
  method: Method,
  path: Path,
  definition: RouteDefinition<Path, Who, Query, Body>,
): Route {
  return { method, path, ...definition } as unknown as Route;
}

/** A part of the product, as the server runs it. */
export interface Subject {
  routes: Route[];
  /** Starts background work. Commands other than `serve` never call it. */
  start?(): void | Promise<void>;
  stop?(): Promise<void>;
}
