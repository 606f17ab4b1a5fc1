import { hash, verify } from "@node-rs/argon2";
import { createHash, randomBytes } from "node:crypto";

export function newToken(): string {
  return randomBytes(32).toString("base64url");
}

/** For random secrets. Passwords need the slow hash below. */
export function digest(secret: string): string {
  return createHash("sha256").update(secret).digest("base64url");
}

/** Argon2id with 19 MiB and two passes. Keyboards compose accents differently, hence the normal form. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize("NFKC"), { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 });
}

/** Takes as long without a hash as with one, so that the time does not tell which addresses exist. */
export async function isPassword(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize("NFKC"));
  await hashPassword(password);
  return false;
}
