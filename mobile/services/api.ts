import type { ErrorCode } from "@business-messaging/contract";
import axios, { isAxiosError } from "axios";

/** Why a call failed, as plain data: the server's refusal, or `unreachable`. */
export interface Failure {
  code: ErrorCode | "unreachable";
  /** The HTTP status, or 0 with no answer. */
  status: number;
  field?: string;
  [detail: string]: unknown;
}

export class ApiError extends Error {
  readonly code: Failure["code"];

  constructor(readonly failure: Failure) {
    super(failure.code);
    this.name = "ApiError";
    this.code = failure.code;
  }
}

export interface ApiSettings {
  /** The server's origin, with no slash at the end. */
  serverUrl: string;
  token: string | null;
  /** Called when the server no longer accepts the token. */
  onSessionEnded: () => void;
}

const requestTimeoutMs = 15_000;
const uploadTimeoutMs = 120_000;

const settings: ApiSettings = { serverUrl: "", token: null, onSessionEnded: () => undefined };

export function configureApi(changes: Partial<ApiSettings>): void {
  Object.assign(settings, changes);
}

export function apiSettings(): Readonly<ApiSettings> {
  return settings;
}

export function authHeaders(): Record<string, string> {
  return settings.token ? { Authorization: `Bearer ${settings.token}` } : {};
}

/** Reads anything thrown by a call, an RTK Query error or a socket refusal. */
export function failureOf(error: unknown): Failure {
  if (error instanceof ApiError) return error.failure;
  if (hasCode(error) && !(error instanceof Error)) return { status: 0, ...error };
  return { code: "server_error", status: 0 };
}

function hasCode(value: unknown): value is { code: ErrorCode } {
  return typeof value === "object" && value !== null && "code" in value && typeof value.code === "string";
}

/** The one client. Every failure is thrown as an ApiError. */
export const api = axios.create({ allowAbsoluteUrls: false });

api.interceptors.request.use((request) => {
  request.baseURL ??= settings.serverUrl;
  request.headers.set(authHeaders(), false);
  request.timeout ||= request.data instanceof FormData ? uploadTimeoutMs : requestTimeoutMs;
  return request;
});

api.interceptors.response.use(undefined, (error: unknown) => {
  if (!isAxiosError(error)) throw error;
  const status = error.response?.status ?? 0;
  const body: unknown = error.response?.data;
  // An answer with no code came from a proxy or a captive portal, not from our server.
  if (!hasCode(body)) throw new ApiError({ code: "unreachable", status });
  // A late answer to an earlier session's request must not end the present one.
  const usedCurrentToken =
    settings.token && error.config?.headers.Authorization === authHeaders().Authorization;
  if (body.code === "signed_out" && usedCurrentToken) settings.onSessionEnded();
  throw new ApiError({ ...body, status });
});
