import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo, type ReactNode } from "react";
import { Conversation } from "@/components/chat";
import { ChannelActions, useChannelSubtitle } from "@/components/chat/channels/ChannelActions";
import { FixedScreen } from "@/components/ui";
import { navigate, useHeader, type ScreenProps } from "@/core/navigation";
import { useLayout } from "@/core/theme";
import { selectChannel } from "@/store/channels";
import { useAppSelector } from "@/store/hooks";

export function ConversationScreen({ route }: ScreenProps<"Conversation">): ReactNode {
  const { channelId, messageId } = route.params;
  const { isWide } = useLayout();
  const isFocused = useIsFocused();
  const channel = useAppSelector((state) => selectChannel(state, channelId));
  const actions = useMemo(() => <ChannelActions channelId={channelId} />, [channelId]);
  useHeader({ title: channel?.localName, subtitle: useChannelSubtitle(channel), actions });

  // A wide screen shows conversations beside the list. A first screen's effects run before the navigator is ready.
  useEffect(() => {
    if (!isWide || !isFocused) return;
    const timer = setTimeout(() => navigate("Chats", { channelId, messageId }));
    return () => clearTimeout(timer);
  }, [isWide, isFocused, channelId, messageId]);

  return (
    !isWide && (
      <FixedScreen>
        <Conversation channelId={channelId} messageId={messageId} />
      </FixedScreen>
    )
  );
}
