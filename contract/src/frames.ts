import type { ChatFrame } from "./chat";
import type { CoinFrame } from "./coins";
import type { DirectoryFrame } from "./directory";
import type { NotificationFrame } from "./notifications";
import type { TicketFrame } from "./tickets";

export type ServerFrame = ChatFrame | CoinFrame | DirectoryFrame | NotificationFrame | TicketFrame;
