import type { ReactNode } from "react";

/** The strip under every header while the server is out of reach. */
export function ConnectionNotice(): ReactNode {
  return null;
}
