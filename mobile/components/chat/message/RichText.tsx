import type { Mention } from "@business-messaging/contract";
import { useMemo, type ReactNode } from "react";
import { Linking, Platform, Text as Span } from "react-native";
import { Text, toastError } from "@/components/ui";
import type { TextProps } from "@/components/ui/Text";
import { makeStyles, radius } from "@/core/theme";
import { useMe } from "@/hooks/useMe";
import { spansOf } from "./spans";

interface RichTextProps extends Omit<TextProps, "children"> {
  text: string;
  mentions?: readonly Mention[];
}

/** A browser gets a real link, which the keyboard reaches and which opens beside the app. */
function linkProps(href: string): object {
  if (Platform.OS === "web")
    return { href, hrefAttrs: { target: "_blank", rel: "noopener noreferrer" }, onClick: stopHere };
  return { onPress: () => Linking.openURL(href).catch(toastError) };
}

function stopHere(event: { stopPropagation: () => void }): void {
  event.stopPropagation();
}

/** Someone's words in their own direction, with links to tap and mentions marked. */
export function RichText({ text, mentions, variant = "message", ...props }: RichTextProps): ReactNode {
  const styles = useStyles();
  const myId = useMe().id;
  const spans = useMemo(() => spansOf(text, mentions), [text, mentions]);
  const accent = props.color !== "onAccent" && styles.accent;
  return (
    <Text {...props} variant={variant} directionFrom={text} style={styles.text}>
      {spans.map(({ text: words, href, mentionedId }, index) => {
        if (href) {
          return (
            <Span key={index} role="link" {...linkProps(href)} style={[styles.link, accent]}>
              {words}
            </Span>
          );
        }
        if (!mentionedId) return words;
        return (
          <Span
            key={index}
            testID="mention"
            style={[styles.mention, accent, mentionedId === myId && styles.me]}
          >
            {words}
          </Span>
        );
      })}
    </Text>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  text: { flexShrink: 1, maxWidth: "100%" },
  accent: { color: tones.blue.text },
  link: { textDecorationLine: "underline" },
  mention: { fontWeight: "700" },
  me: { color: tones.amber.text, backgroundColor: tones.amber.fill, borderRadius: radius.badge },
}));
