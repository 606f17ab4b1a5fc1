import type { Area } from "@/core/navigation";
import { selectTotalUnread } from "@/store/channels";
import { useAppSelector } from "@/store/hooks";
import { ChatsScreen } from "./ChatsScreen";
import { ConversationScreen } from "./ConversationScreen";
import { SearchScreen } from "./SearchScreen";

declare module "@/core/navigation/routes" {
  interface Routes {
    /** On a wide screen, with the conversation that is open beside the list. */
    Chats: { channelId?: string; messageId?: string } | undefined;
    Conversation: { channelId: string; messageId?: string };
    Search: { channelId?: string } | undefined;
  }
}

export const chatsArea: Area = {
  tab: "Chats",
  useBadge: () => useAppSelector(selectTotalUnread),
  screens: {
    Chats: { component: ChatsScreen, path: "chats" },
    Conversation: { component: ConversationScreen, path: "chats/:channelId" },
    Search: { component: SearchScreen, path: "search", title: (t) => t("actions.search") },
  },
};
