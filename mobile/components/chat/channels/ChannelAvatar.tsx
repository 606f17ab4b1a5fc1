import type { Channel } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { Avatar, toneOfName } from "@/components/ui";

/** A round face for a person, and a tile for a channel. */
export function ChannelAvatar({ channel, size }: { channel: Channel; size: number }): ReactNode {
  if (channel.kind === "dm") return <Avatar name={channel.localName} size={size} />;
  return (
    <Avatar
      square
      name={channel.localName}
      tone={toneOfName(channel.name)}
      size={size}
      icon={channel.kind === "location" ? "storefront" : "people"}
    />
  );
}
