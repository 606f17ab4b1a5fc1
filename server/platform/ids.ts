import { randomUUID } from "node:crypto";

/** A version 7 UUID. Its leading time keeps inserts at the end of each index; Node's pooled generator gives the rest. */
export function newId(): string {
  const time = Date.now().toString(16).padStart(12, "0");
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
}
