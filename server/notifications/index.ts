import type { Core } from "../core";
import type { Subject } from "../http/route";

export function createNotifications(_core: Core, _uses: object): Subject {
  return { routes: [] };
}
