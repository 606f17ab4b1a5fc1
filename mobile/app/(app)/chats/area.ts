import { LoadingState } from "@/components/ui";
import type { Area } from "@/core/navigation";

declare module "@/core/navigation/routes" {
  interface Routes {
    Chats: undefined;
    Conversation: { channelId: string; messageId?: string };
    Search: undefined;
  }
}

export const chatsArea: Area = {
  tab: "Chats",
  screens: {
    Chats: { component: LoadingState, path: "chats" },
    Conversation: { component: LoadingState, path: "chats/:channelId" },
    Search: { component: LoadingState, path: "search", title: (t) => t("actions.search") },
  },
};
