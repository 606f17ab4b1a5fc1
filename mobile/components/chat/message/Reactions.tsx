import { reactionEmoji, type Message, type ReactionEmoji } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Text, toastError, Touchable } from "@/components/ui";
import { makeStyles, radius, space, touchTarget } from "@/core/theme";
import { useMe } from "@/hooks/useMe";
import { useAppDispatch } from "@/store/hooks";
import { toggleReaction } from "@/store/message-actions";
import { useConversationScope } from "../conversation-context";

interface Reaction {
  emoji: ReactionEmoji;
  count: number;
  isMine: boolean;
  toggle: () => void;
}

function useReactions(message: Message): Reaction[] {
  const dispatch = useAppDispatch();
  const myId = useMe().id;
  return reactionEmoji.map((emoji) => {
    const userIds = message.reactions?.[emoji] ?? [];
    return {
      emoji,
      count: userIds.length,
      isMine: userIds.includes(myId),
      toggle: () => void dispatch(toggleReaction(message, emoji)).catch(toastError),
    };
  });
}

/** The reactions that a message has. Pressing one adds the reader's own, or takes it back. */
export function Reactions({ message }: { message: Message }): ReactNode {
  const { t } = useTranslation("chat");
  const styles = useStyles();
  const { isReadOnly } = useConversationScope();
  const given = useReactions(message).filter(({ count }) => count > 0);
  if (given.length === 0) return null;
  return (
    <View style={styles.given}>
      {given.map(({ emoji, count, isMine, toggle }) => (
        <Pressable
          key={emoji}
          role="button"
          aria-label={t(isMine ? "reactions.withMine" : "reactions.count", { emoji, count })}
          disabled={isReadOnly}
          onPress={toggle}
          style={({ pressed }) => [styles.target, pressed && styles.pressed]}
        >
          <View style={[styles.pill, isMine && styles.mine]}>
            <Text>{emoji}</Text>
            <Text variant="caption" color={isMine ? "accent" : "muted"} style={styles.count}>
              {count}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}

export function ReactionPicker({ message, onPicked }: { message: Message; onPicked: () => void }): ReactNode {
  const { t } = useTranslation("chat");
  const styles = useStyles();
  return (
    <View style={styles.picker}>
      {useReactions(message).map(({ emoji, isMine, toggle }) => (
        <Touchable
          key={emoji}
          aria-label={t(isMine ? "reactions.remove" : "reactions.add", { emoji })}
          onPress={() => {
            onPicked();
            toggle();
          }}
          style={[styles.choice, isMine && styles.mine]}
        >
          <Text align="center" allowFontScaling={false} style={styles.emoji}>
            {emoji}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  given: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: space.xs,
    marginVertical: -6,
    paddingHorizontal: space.xs,
  },
  target: { minHeight: touchTarget, minWidth: touchTarget, justifyContent: "center" },
  pressed: { opacity: 0.6 },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  count: { fontWeight: "600" },
  picker: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  choice: {
    width: 46,
    height: 46,
    justifyContent: "center",
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  emoji: { fontSize: 22, lineHeight: 30 },
  mine: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
