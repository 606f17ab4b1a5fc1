import type { Kysely } from "kysely";
import type { AuthTables } from "./tables/auth";
import type { ChatTables } from "./tables/chat";
import type { CoinsTables } from "./tables/coins";
import type { DepotTables } from "./tables/depot";
import type { DirectoryTables } from "./tables/directory";
import type { NotificationsTables } from "./tables/notifications";
import type { PlatformTables } from "./tables/platform";
import type { TicketsTables } from "./tables/tickets";
import type { TranslationTables } from "./tables/translation";

/** Times are milliseconds since 1970. */
export interface Tables
  extends
    PlatformTables,
    DirectoryTables,
    AuthTables,
    ChatTables,
    TranslationTables,
    NotificationsTables,
    TicketsTables,
    CoinsTables,
    DepotTables {}

export type Queries = Kysely<Tables>;
export type Engine = "sqlite" | "postgres";
