import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon, IconButton, Text, Touchable, type IconName } from "@/components/ui";
import { makeStyles, radius, space } from "@/core/theme";
import { useAudience, type Target } from "@/hooks/useAudience";
import { useWording } from "@/hooks/useWording";
import { useAppSelector } from "@/store/hooks";
import { selectMessage } from "@/store/messages";
import { useConversationScope } from "../conversation-context";

export const noTarget = { targetRoleIds: undefined, targetAreaId: undefined, asksConfirmation: undefined };

interface StripProps {
  icon: IconName;
  title: string;
  detail: string;
  isProblem?: boolean;
  clearLabel: string;
  onPress: () => void;
  onClear: () => void;
}

function Strip({ icon, title, detail, isProblem, clearLabel, onPress, onClear }: StripProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      <Touchable onPress={onPress} style={styles.main}>
        <Icon name={icon} color="accent" />
        <View style={styles.words}>
          <Text variant="strong" color="accent" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color={isProblem ? "danger" : "text"} numberOfLines={2} aria-live="polite">
            {detail}
          </Text>
        </View>
      </Touchable>
      <IconButton icon="close" color="muted" label={clearLabel} onPress={onClear} />
    </View>
  );
}

export function ReplyStrip({
  channelId,
  messageId,
  onCancel,
}: {
  channelId: string;
  messageId: string;
  onCancel: () => void;
}): ReactNode {
  const { t } = useTranslation("chat");
  const wording = useWording();
  const { jumpTo } = useConversationScope();
  const message = useAppSelector((state) => selectMessage(state, channelId, messageId));
  const replying = message ? t("composer.replyingTo", { name: message.senderName }) : t("composer.replying");
  return (
    <Strip
      icon="arrow-undo"
      // A reply to a targeted message goes to the same people.
      title={message?.targetRoleIds ? `${replying} · ${wording.audience(message)}` : replying}
      detail={message ? wording.excerpt(message) : t("message.goTo")}
      clearLabel={t("composer.cancelReply")}
      onPress={() => jumpTo(messageId)}
      onClear={onCancel}
    />
  );
}

interface AudienceStripProps {
  channelId: string;
  draft: Target;
  onEdit: () => void;
  onChange: (changes: Target) => void;
}

export function AudienceStrip({ channelId, draft, onEdit, onChange }: AudienceStripProps): ReactNode {
  const { t } = useTranslation("chat");
  const wording = useWording();
  const { summary, isRefused, targetAreaId } = useAudience(channelId, draft);
  return (
    <Strip
      icon="megaphone"
      title={wording.audience({ targetRoleIds: draft.targetRoleIds, targetAreaId })}
      detail={draft.asksConfirmation && !isRefused ? `${summary} · ${t("target.asksConfirmation")}` : summary}
      isProblem={isRefused}
      clearLabel={t("target.clear")}
      onPress={onEdit}
      onClear={() => onChange(noTarget)}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    marginVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.accentSoft,
  },
  main: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.card,
  },
  words: { flex: 1 },
}));
