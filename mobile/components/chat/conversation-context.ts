import type { ChannelKind, Message, SystemLine } from "@business-messaging/contract";
import { createContext, use } from "react";

export type MessageSheet = "actions" | "edit" | "reach" | "languages";

/** What rows need of the conversation around them. It keeps its identity, so that it re-renders none of them. */
export interface ConversationScope {
  kind: ChannelKind | undefined;
  isReadOnly: boolean;
  openSheet: (sheet: MessageSheet, message: Message) => void;
  jumpTo: (messageId: string) => void;
  focusComposer: () => void;
  wordLine?: (line: SystemLine, message: Message) => string;
}

export const ConversationContext = createContext<ConversationScope | null>(null);

export function useConversationScope(): ConversationScope {
  const scope = use(ConversationContext);
  if (!scope) throw new Error("A message was drawn outside a Conversation.");
  return scope;
}

export interface MessageSheetProps {
  message: Message;
  onClose: () => void;
}
