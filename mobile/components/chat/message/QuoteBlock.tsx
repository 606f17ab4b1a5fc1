import type { Message, Quote } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text, Touchable } from "@/components/ui";
import { makeStyles, radius, space, touchTarget } from "@/core/theme";
import { useWording } from "@/hooks/useWording";
import { useConversationScope } from "../conversation-context";

/** The message that is being answered, in the reader's language. Pressing it goes there. */
export function QuoteBlock({
  quote,
  isOnAccent,
}: {
  quote: Quote | Message;
  isOnAccent?: boolean;
}): ReactNode {
  const { t } = useTranslation("chat");
  const styles = useStyles();
  const wording = useWording();
  const { jumpTo } = useConversationScope();
  const name = wording.sender(quote);
  const text = wording.excerpt(quote);
  const ink = isOnAccent ? "onAccent" : "text";
  return (
    <Touchable
      aria-label={t("message.quote", { name, text })}
      accessibilityHint={t("message.goTo")}
      onPress={() => jumpTo(quote.id)}
      style={[styles.quote, isOnAccent && styles.onAccent]}
    >
      <Text variant="caption" color={ink} numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Text color={ink} numberOfLines={2} directionFrom={text} style={styles.text}>
        {text}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  quote: {
    minHeight: touchTarget,
    justifyContent: "center",
    marginTop: 2,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.badge,
    borderStartWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.pressed,
  },
  onAccent: { borderColor: colors.onAccent },
  name: { fontWeight: "700" },
  text: { fontSize: 13, lineHeight: 18 },
}));
