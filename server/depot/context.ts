import type { Ledger } from "../coins/ledger";
import type { Core } from "../core";
import type { PushGateway } from "../notifications/push-gateway";
import type { Translations } from "../translation/translations";

export interface DepotUses {
  ledger: Ledger;
  push: PushGateway;
  translations: Translations;
}

export type DepotContext = Core & DepotUses;
