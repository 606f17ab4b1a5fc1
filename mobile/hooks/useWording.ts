import {
  textFor,
  type Channel,
  type Message,
  type Person,
  type Quote,
  type SendRequest,
} from "@business-messaging/contract";
import { useTranslation } from "react-i18next";
import { useFormat } from "@/core/i18n";
import { useDirectory } from "./useDirectory";
import { useMe } from "./useMe";

export interface Wording {
  /** A message or quote on one line, in the reader's language. */
  excerpt: (message: Message | Quote) => string;
  /** "You" for the reader. */
  sender: (message: Message | Quote) => string;
  /** To Team Members in North */
  audience: (target: Pick<SendRequest, "targetRoleIds" | "targetAreaId">) => string;
  /** Who belongs to a channel by its rule. */
  rule: (channel: Channel) => string;
  /** Someone's roles and location. */
  position: (person: Person) => string;
}

const excerptLength = 200;

/** Puts records of the chat into words. */
export function useWording(): Wording {
  const { t } = useTranslation("chat");
  const format = useFormat();
  const me = useMe();
  const directory = useDirectory();

  const roleNames = (ids: readonly string[] = []) =>
    format.list(
      directory?.roles.filter(({ id }) => ids.includes(id)).map(({ localName }) => localName) ?? [],
    );
  const locationNames = (ids: readonly (string | null)[]) =>
    format.list(directory?.locations.filter(({ id }) => ids.includes(id)).map(({ name }) => name) ?? []);

  return {
    excerpt(message) {
      if ("deleted" in message || "deletedAt" in message) return t("message.deleted");
      const words = message.senderId === me.id ? message.body : textFor(message, me.language);
      const line = words.slice(0, excerptLength).replace(/\s+/g, " ");
      if (!("celebration" in message && message.celebration)) return line;
      return `🎉 ${t("celebration.excerpt", { name: message.celebration.recipientName })} ${line}`.trim();
    },
    sender: ({ senderId, senderName }) => (senderId === me.id ? t("you") : senderName),
    audience({ targetRoleIds, targetAreaId }) {
      const roles = roleNames(targetRoleIds) || t("audience.formerRoles");
      const area = directory?.areas.find(({ id }) => id === targetAreaId)?.name;
      return area ? t("audience.rolesInArea", { roles, area }) : t("audience.roles", { roles });
    },
    rule({ audienceRoleIds, audienceLocationIds, memberIds }) {
      const roles = roleNames(audienceRoleIds);
      const locations = locationNames(audienceLocationIds);
      if (!roles && !locations) return t("details.rule.named");
      const rule = t(`details.rule.${!locations ? "roles" : roles ? "both" : "locations"}`, {
        roles,
        locations,
      });
      return memberIds.length > 0
        ? `${rule} ${t("details.rule.alsoNamed", { count: memberIds.length })}`
        : rule;
    },
    position: ({ roleIds, locationId }) =>
      [roleNames(roleIds), locationNames([locationId])].filter(Boolean).join(" · "),
  };
}
