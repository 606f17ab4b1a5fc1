import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "@/components/ui";
import { useFormat } from "@/core/i18n";
import { makeStyles, radius, space } from "@/core/theme";
import { CelebrationCard } from "../message/CelebrationCard";
import { CommandCard } from "../message/CommandCard";
import { MessageBubble } from "../message/MessageBubble";
import { OutgoingBubble } from "../message/OutgoingBubble";
import { SystemNote } from "../message/SystemNote";
import { isMessage, isOutgoing, timeOf, type Item, type Placement } from "./items";

/** On a large screen, lines longer than this are hard to follow. */
export const conversationWidth = 920;

interface ItemRowProps extends Placement {
  item: Item;
  isFirstUnread: boolean;
  isHighlighted: boolean;
}

function contentOf(item: Item, startsGroup: boolean): ReactNode {
  if (isOutgoing(item)) return <OutgoingBubble entry={item} startsGroup={startsGroup} />;
  if (!isMessage(item)) return <CommandCard result={item} />;
  if (item.system) return <SystemNote line={item.system} message={item} />;
  if (item.celebration && !item.deletedAt)
    return <CelebrationCard celebration={item.celebration} message={item} />;
  return <MessageBubble message={item} startsGroup={startsGroup} />;
}

function DayHeading({ time }: { time: number }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  return (
    <Text variant="caption" color="muted" align="center" role="heading" aria-level={2} style={styles.day}>
      {format.day(time)}
    </Text>
  );
}

function UnreadHeading(): ReactNode {
  const { t } = useTranslation("chat");
  const styles = useStyles();
  return (
    <View style={styles.unread}>
      <View style={styles.rule} />
      <Text variant="label" color="accent" role="heading" aria-level={2}>
        {t("conversation.newMessages")}
      </Text>
      <View style={styles.rule} />
    </View>
  );
}

export const ItemRow = memo(function ItemRow({
  item,
  startsDay,
  startsGroup,
  isFirstUnread,
  isHighlighted,
}: ItemRowProps): ReactNode {
  const styles = useStyles();
  const time = timeOf(item);
  return (
    <View role="article" style={styles.column}>
      {startsDay && time !== undefined && <DayHeading time={time} />}
      {isFirstUnread && <UnreadHeading />}
      <View
        testID={isOutgoing(item) ? "outgoing" : "message"}
        style={[styles.row, startsGroup && styles.groupStart, isHighlighted && styles.highlighted]}
      >
        {contentOf(item, startsGroup)}
      </View>
    </View>
  );
});

const useStyles = makeStyles(({ colors, tones }) => ({
  column: { width: "100%", maxWidth: conversationWidth, alignSelf: "center" },
  row: { paddingHorizontal: space.md, paddingVertical: 2 },
  groupStart: { marginTop: space.sm },
  highlighted: { backgroundColor: tones.amber.fill, borderRadius: radius.tile },
  day: {
    alignSelf: "center",
    marginTop: space.lg,
    marginBottom: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: tones.neutral.fill,
    color: tones.neutral.text,
    fontWeight: "600",
  },
  unread: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.md,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.accent, opacity: 0.4 },
}));
