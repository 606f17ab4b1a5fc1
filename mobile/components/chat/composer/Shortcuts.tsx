import replies from "@business-messaging/contract/locales/en/replies.json";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { Chip, Sheet } from "@/components/ui";
import { space } from "@/core/theme";

const replyKeys = Object.keys(replies) as (keyof typeof replies)[];
const commonestReplies = 6;

function ReplyChips({ count, onPick }: { count?: number; onPick: (text: string) => void }): ReactNode {
  const { t } = useTranslation(["chat", "replies"]);
  return replyKeys.slice(0, count).map((key) => {
    const text = t(`replies:${key}`);
    return (
      <Chip
        key={key}
        label={text}
        accessibilityHint={t("composer.sendsAtOnce")}
        onPress={() => onPick(text)}
      />
    );
  });
}

interface ShortcutsProps {
  onTarget?: () => void;
  onReply?: (text: string) => void;
}

/** The line above the text box: a leader's "Target roles", and the commonest replies. */
export const Shortcuts = memo(function Shortcuts({ onTarget, onReply }: ShortcutsProps): ReactNode {
  const { t } = useTranslation("chat");
  if (!onTarget && !onReply) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {onTarget && <Chip icon="megaphone-outline" label={t("target.title")} onPress={onTarget} />}
      {onReply && <ReplyChips count={commonestReplies} onPick={onReply} />}
    </ScrollView>
  );
});

export function QuickReplySheet({
  onPick,
  onClose,
}: {
  onPick: (text: string) => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation("chat");
  return (
    <Sheet visible title={t("composer.quickReplies")} onClose={onClose}>
      <View style={styles.all}>
        <ReplyChips
          onPick={(text) => {
            onClose();
            onPick(text);
          }}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -space.sm, marginBottom: -2 },
  line: { gap: 6, paddingHorizontal: space.md },
  all: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
});
