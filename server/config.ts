import { isIP } from "node:net";
import path from "node:path";
import envPaths from "env-paths";
import { OperatorError } from "./platform/operator-error";

export interface Config {
  host: string;
  port: number;
  dataDir: string;
  databaseUrl: string | null;
  translator: "models" | "tagged";
  rateLimitFactor: number;
  modelsDir: string;
  /** Null where installing models is turned off. */
  modelsUrl: string | null;
  /** What all translation processes together may hold. */
  translationMemoryMb: number;
  /** The address that people open, for links in e-mail. */
  publicUrl: string | null;
  tls: { certFile: string; keyFile: string } | null;
  /** Addresses or ranges of the TLS proxies in front, whose forwarding headers are believed. */
  trustedProxies: string[];
  smtp: { url: string; from: string } | null;
  /** Serves metrics on loopback at this port. */
  metricsPort: number | null;
  logLevel: string;
  webDir: string;
}

const mozillaRegistry =
  "https://storage.googleapis.com/moz-fx-translations-data--303e-prod-translations-data/db/models.json";

const comma = /\s*,\s*/;
const isAddressOrRange = (text: string): boolean => isIP(text.replace(/\/\d{1,3}$/, "")) > 0;

type Environment = Record<string, string | undefined>;

/** Reads the settings, and names the first bad one. Values are left out of the message, as some hold passwords. */
export function loadConfig(env: Environment = process.env): Config {
  const text = (name: string): string | null => env[name]?.trim() || null;
  const checked = (name: string, expected: string, isValid: (value: string) => boolean): string | null => {
    const value = text(name);
    if (value !== null && !isValid(value)) throw new OperatorError(`${name} must be ${expected}.`);
    return value;
  };
  const oneOf = (name: string, ...choices: string[]): string | null =>
    checked(name, `one of: ${choices.join(", ")}`, (value) => choices.includes(value));
  const url = (name: string, ...schemes: string[]): string | null =>
    checked(
      name,
      `an address that starts with ${schemes.map((scheme) => `${scheme}://`).join(" or ")}`,
      (value) => schemes.some((scheme) => URL.parse(value)?.protocol === `${scheme}:`),
    );
  const port = (name: string): number | null => {
    const value = checked(
      name,
      "a port number from 0 to 65535",
      (digits) => /^\d+$/.test(digits) && +digits <= 65535,
    );
    return value === null ? null : Number(value);
  };
  const requireTogether = (...names: string[]): void => {
    const missing = names.find((name) => !text(name));
    const given = names.find(text);
    if (missing && given) throw new OperatorError(`${missing} must be set together with ${given}.`);
  };

  requireTogether("TLS_CERT_FILE", "TLS_KEY_FILE");
  requireTogether("SMTP_URL", "SMTP_FROM");
  const [certFile, keyFile] = [text("TLS_CERT_FILE"), text("TLS_KEY_FILE")];
  const [smtpUrl, smtpFrom] = [url("SMTP_URL", "smtp", "smtps"), text("SMTP_FROM")];

  return {
    host: text("HOST") ?? "127.0.0.1",
    port: port("PORT") ?? 4000,
    dataDir: path.resolve(text("DATA_DIR") ?? "data"),
    databaseUrl: url("DATABASE_URL", "postgres", "postgresql"),
    translator: oneOf("TRANSLATOR", "models", "tagged") === "tagged" ? "tagged" : "models",
    rateLimitFactor: Number(checked("RATE_LIMIT_FACTOR", "a number above 0", (value) => +value > 0) ?? 1),
    modelsDir: path.resolve(
      text("MODELS_DIR") ?? path.join(envPaths("business-messaging", { suffix: "" }).cache, "models"),
    ),
    modelsUrl: text("MODELS_URL") === "off" ? null : (url("MODELS_URL", "https", "http") ?? mozillaRegistry),
    translationMemoryMb: Number(
      checked("TRANSLATION_MEMORY_MB", "a number from 300 up", (value) => +value >= 300) ?? 900,
    ),
    publicUrl: url("PUBLIC_URL", "https", "http")?.replace(/\/$/, "") ?? null,
    tls: certFile && keyFile ? { certFile, keyFile } : null,
    trustedProxies:
      checked("TLS_PROXY", "IP addresses or ranges, with commas between", (list) =>
        list.split(comma).every(isAddressOrRange),
      )?.split(comma) ?? [],
    smtp: smtpUrl && smtpFrom ? { url: smtpUrl, from: smtpFrom } : null,
    metricsPort: port("METRICS_PORT"),
    logLevel: oneOf("LOG_LEVEL", "debug", "info", "warn", "error", "silent") ?? "info",
    // This file runs from server/ in a checkout and from dist/ once built.
    webDir: path.resolve(text("WEB_DIR") ?? path.join(__dirname, "../dist/web")),
  };
}
