import { channelSchema, type AdminChannel } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RecordsPage } from "@/components/admin";
import { RuleMembers } from "@/components/admin/RuleMembers";
import { namesIn, optionsOf, peopleSource } from "@/core/admin/options";
import { useFormat } from "@/core/i18n";
import { useDirectory } from "@/hooks/useDirectory";

export function ChannelsScreen(): ReactNode {
  const { t } = useTranslation("admin");
  const format = useFormat();
  const { roles, locations } = useDirectory() ?? {};
  return (
    <RecordsPage<AdminChannel>
      url="/admin/channels"
      addLabel={t("channels.add")}
      empty={{ icon: "chatbubbles-outline", title: t("channels.empty"), hint: t("channels.emptyHint") }}
      columns={[
        { label: t("name"), text: (channel) => channel.name, share: 2 },
        {
          label: t("channels.members"),
          text: ({ memberCount }) => t("channels.memberCount", { count: memberCount }),
        },
        {
          label: t("pages.roles.title"),
          text: (channel) => format.list(namesIn(roles, channel.audienceRoleIds)),
          share: 2,
        },
        {
          label: t("pages.locations.title"),
          text: (channel) => format.list(namesIn(locations, channel.audienceLocationIds)),
          share: 2,
        },
      ]}
      editor={{
        schema: channelSchema,
        canDelete: true,
        valuesOf: (channel) => ({
          name: channel?.name ?? "",
          audienceRoleIds: channel?.audienceRoleIds ?? [],
          audienceLocationIds: channel?.audienceLocationIds ?? [],
          memberIds: channel?.memberIds ?? [],
        }),
        fields: (channel) => [
          { kind: "text", name: "name", label: t("name") },
          {
            kind: "many",
            name: "audienceRoleIds",
            label: t("pages.roles.title"),
            placeholder: t("channels.anyRole"),
            options: optionsOf(roles),
          },
          {
            kind: "many",
            name: "audienceLocationIds",
            label: t("pages.locations.title"),
            placeholder: t("channels.anyLocation"),
            hint: t("channels.ruleHint"),
            options: optionsOf(locations),
          },
          {
            kind: "many",
            name: "memberIds",
            label: t("channels.addedByName"),
            ...peopleSource(channel, locations),
          },
          { kind: "custom", name: "preview", element: <RuleMembers /> },
        ],
      }}
    />
  );
}
