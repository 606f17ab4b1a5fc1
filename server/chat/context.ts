import type { Core } from "../core";
import type { PushGateway } from "../notifications/push-gateway";
import type { Hub } from "../realtime/hub";
import type { Translations } from "../translation/translations";

export interface ChatUses {
  hub: Hub;
  push: PushGateway;
  translations: Translations;
}

export type ChatContext = Core & ChatUses;
