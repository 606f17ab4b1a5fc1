import type { Channel } from "@business-messaging/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui";
import { navigate } from "@/core/navigation";
import { selectChannel } from "@/store/channels";
import { useAppSelector } from "@/store/hooks";
import { ChannelDetails } from "./ChannelDetails";

/** The line under a conversation's name. */
export function useChannelSubtitle(channel: Channel | undefined): string | undefined {
  const { t } = useTranslation("chat");
  if (!channel) return undefined;
  return channel.kind === "dm"
    ? t("conversation.direct")
    : t("details.members", { count: channel.memberCount });
}

/** The buttons at the end of a conversation's header. */
export function ChannelActions({ channelId }: { channelId: string }): ReactNode {
  const { t } = useTranslation("chat");
  const [showsDetails, setShowsDetails] = useState(false);
  // Each message changes the channel, which matters here only while its details show.
  const channel = useAppSelector(
    (state) => selectChannel(state, channelId),
    (held, next) => (showsDetails ? held === next : !held === !next),
  );
  if (!channel) return null;
  return (
    <>
      <IconButton
        icon="search-outline"
        label={t("search.here")}
        onPress={() => navigate("Search", { channelId })}
      />
      <IconButton
        icon="information-circle-outline"
        label={t("details.open")}
        onPress={() => setShowsDetails(true)}
      />
      {showsDetails && <ChannelDetails channel={channel} onClose={() => setShowsDetails(false)} />}
    </>
  );
}
