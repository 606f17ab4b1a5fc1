import type { Core } from "../core";
import type { Subject } from "../http/route";
import type { PushGateway } from "../notifications/push-gateway";
import type { Hub } from "../realtime/hub";
import type { Translations } from "../translation/translations";
import type { Chat } from "./chat";

export function createChat(
  _core: Core,
  _uses: { hub: Hub; push: PushGateway; translations: Translations },
): Chat & Subject {
  return { routes: [], onThreadReply: () => {}, onCommand: () => {} } as unknown as Chat & Subject;
}
