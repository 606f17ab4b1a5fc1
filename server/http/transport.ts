import { readFileSync } from "node:fs";
import type { Server } from "node:net";
import { createSecureContext, type Server as TlsServer } from "node:tls";
import type { Config } from "../config";
import type { Core } from "../core";
import { hour } from "../platform/clock";
import { OperatorError } from "../platform/operator-error";
import { repeat, type RepeatingJob } from "../platform/repeat";

const loopback = /^(localhost|::1|127(\.\d{1,3}){3})$/i;

/** Plain HTTP is for loopback alone. */
export function requireEncryption({ host, tls, trustedProxies }: Config): void {
  if (loopback.test(host) || tls || trustedProxies.length > 0) return;
  throw new OperatorError(
    [
      `HOST is ${host}, where passwords and messages would cross the network unencrypted. Do one of these:`,
      "- Get a certificate for the server's name (Let's Encrypt's certbot is free), and set TLS_CERT_FILE and TLS_KEY_FILE.",
      "- Put a TLS proxy in front (Caddy gets its own certificate), and set TLS_PROXY to the proxy's address.",
    ].join("\n"),
  );
}

export function readCertificate({ certFile, keyFile }: NonNullable<Config["tls"]>): {
  cert: Buffer;
  key: Buffer;
} {
  try {
    const certificate = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    createSecureContext(certificate);
    return certificate;
  } catch (error) {
    throw new OperatorError(
      `TLS_CERT_FILE and TLS_KEY_FILE must be a certificate and its key, in PEM: ${(error as Error).message}`,
    );
  }
}

/** Takes up a renewed certificate without a restart. While the files are unusable, the one in use stays. */
export function followRenewals({ config: { tls }, log }: Core, server: Server): RepeatingJob | null {
  return (
    tls &&
    repeat(log, "certificate renewal", hour, async () =>
      (server as TlsServer).setSecureContext(readCertificate(tls)),
    )
  );
}
