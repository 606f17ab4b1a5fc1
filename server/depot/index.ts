import type { Core } from "../core";
import type { Subject } from "../http/route";

export function createDepot(_core: Core, _uses: object): Subject {
  return { routes: [] };
}
