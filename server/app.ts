import { createAuth } from "./auth";
import { createChat } from "./chat";
import { createCoins } from "./coins";
import type { Core } from "./core";
import { createDepot } from "./depot";
import { createDirectory } from "./directory";
import { createNotifications } from "./notifications";
import { createPushGateway } from "./notifications/push-gateway";
import { createHub, type Hub } from "./realtime/hub";
import { createTickets } from "./tickets";
import { createTranslations } from "./translation";

export interface App {
  core: Core;
  hub: Hub;
  subjects: {
    translations: ReturnType<typeof createTranslations>;
    auth: ReturnType<typeof createAuth>;
    chat: ReturnType<typeof createChat>;
    directory: ReturnType<typeof createDirectory>;
    notifications: ReturnType<typeof createNotifications>;
    tickets: ReturnType<typeof createTickets>;
    coins: ReturnType<typeof createCoins>;
    depot: ReturnType<typeof createDepot>;
  };
}

/** Lets tests put a faulty engine under the real translation pipeline. */
export type AppOptions = { translation?: Omit<Parameters<typeof createTranslations>[1], "hub"> };

/** The one place where subjects meet. */
export function createApp(core: Core, options: AppOptions = {}): App {
  const hub = createHub(core);
  const push = createPushGateway(core);
  const translations = createTranslations(core, { hub, ...options.translation });
  const auth = createAuth(core, { hub, push });
  const chat = createChat(core, { hub, push, translations });
  const directory = createDirectory(core, { auth, chat, push, translations });
  const notifications = createNotifications(core, { hub, chat, push });
  const tickets = createTickets(core, { hub, chat, push, translations });
  const coins = createCoins(core, { chat, push });
  const depot = createDepot(core, { ledger: coins.ledger, push, translations });
  return {
    core,
    hub,
    subjects: { translations, auth, chat, directory, notifications, tickets, coins, depot },
  };
}
