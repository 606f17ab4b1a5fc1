import {
  commandNames,
  suggestDepartments,
  type ChannelKind,
  type CommandName,
} from "@business-messaging/contract";
import { skipToken } from "@reduxjs/toolkit/query";
import { useTranslation } from "react-i18next";
import { continuesName, type Completion } from "@/components/chat/composer/completion";
import type { IconName } from "@/components/ui";
import { usePeopleSuggestionsQuery } from "@/services/chat-queries";
import { useDebounced } from "./useDebounced";
import { useDirectory } from "./useDirectory";
import { useMe } from "./useMe";
import { useWording } from "./useWording";

export interface Suggestion {
  key: string;
  title: string;
  detail?: string;
  /** Without one, the title's initials are shown. */
  icon?: IconName;
  /** What goes into the composer. */
  text: string;
}

const commandIcons: Record<CommandName, IconName> = {
  ticket: "help-buoy-outline",
  celebrate: "gift-outline",
  user: "person-outline",
};
const mostPeople = 8;

/** The commands that this member may run, the departments that take requests, or the people that fit what is being typed. */
export function useSuggestions(
  completion: Completion | null,
  channelId: string,
  channelKind?: ChannelKind,
): Suggestion[] {
  const { t } = useTranslation("chat");
  const me = useMe();
  const wording = useWording();
  const departments = useDirectory()?.departments ?? [];
  const { kind, typed = "" } = completion ?? {};
  const wantsPeople = kind === "mention" || kind === "user";
  const q = useDebounced(wantsPeople ? typed.trim() : "", 120);
  const { data: people } = usePeopleSuggestionsQuery(
    wantsPeople ? { q, channelId: kind === "mention" ? channelId : undefined, limit: mostPeople } : skipToken,
  );

  if (kind === "command") {
    const mayRun: Record<CommandName, boolean> = {
      ticket: true,
      celebrate: channelKind !== "ticket",
      user: me.isAdmin,
    };
    return commandNames
      .filter((name) => mayRun[name] && name.startsWith(typed.toLowerCase()))
      .map((name) => ({
        key: name,
        title: `/${name}`,
        detail: t(`commands.about.${name}`),
        icon: commandIcons[name],
        text: `/${name}`,
      }));
  }
  if (kind === "department") {
    const open = departments.filter(({ acceptsTickets }) => acceptsTickets);
    return suggestDepartments(typed, open)
      .filter(
        ({ name, localName }) =>
          !typed.endsWith(" ") || continuesName(typed, name) || continuesName(typed, localName),
      )
      .map(({ id, localName }) => ({
        key: id,
        title: localName,
        icon: "briefcase-outline",
        text: localName,
      }));
  }
  if (!wantsPeople) return [];
  return (people?.items ?? [])
    .filter(({ id, displayName }) => id !== me.id && continuesName(typed, displayName))
    .map((person) => ({
      key: person.id,
      title: person.displayName,
      detail: wording.position(person),
      text: `${kind === "mention" ? "@" : ""}${person.displayName}`,
    }));
}
