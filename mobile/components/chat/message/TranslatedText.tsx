import type { Mention, Translatable } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { TextProps } from "@/components/ui/Text";
import { space } from "@/core/theme";
import { useReading, type Reading } from "@/hooks/useReading";
import { Footnote } from "./Footnote";
import { InlineAction } from "./InlineAction";
import { RichText } from "./RichText";

/** How a text came to read as it does, with the way to its other version. */
export function TranslationNote({
  state,
  isRough,
  toggle,
}: Omit<Reading, "words" | "toggle"> & { toggle?: () => void }): ReactNode {
  const { t } = useTranslation("chat");
  if (state === "as_written") return null;
  if (state === "pending") return <Footnote icon="language" text={t("translation.pending")} />;
  if (state === "unavailable")
    return <Footnote icon="alert-circle-outline" color="warning" text={t("translation.unavailable")} />;
  const label = t(state === "original" ? "translation.showTranslation" : "translation.showOriginal");
  return (
    <>
      {toggle && <InlineAction icon="language" label={label} onPress={toggle} />}
      {isRough && <Footnote text={t("translation.rough")} />}
    </>
  );
}

interface TranslatedTextProps extends Pick<
  TextProps,
  "variant" | "color" | "align" | "numberOfLines" | "role"
> {
  /** Remembers "Show original" for this text alone. */
  id: string;
  text: Translatable & { mentions?: Mention[] };
  /** The reader wrote it, and so sees it as written. */
  isOwn?: boolean;
  /** At the end of the line under the text, such as its time. */
  trailing?: ReactNode;
}

export function TranslatedText({ id, text, isOwn, trailing, ...textProps }: TranslatedTextProps): ReactNode {
  const reading = useReading(id, text, isOwn);
  const words = reading.words !== "" && (
    <RichText {...textProps} text={reading.words} mentions={text.mentions} />
  );
  const isCentred = textProps.align === "center";
  if (reading.state === "as_written" && !isCentred) return <TextWithTail text={words} tail={trailing} />;
  return (
    <View style={styles.block}>
      {words}
      <View style={[styles.under, isCentred && styles.centred]}>
        <TranslationNote {...reading} />
        {trailing}
      </View>
    </View>
  );
}

/** The tail shares the line of a short text, and goes under a longer one. */
export function TextWithTail({ text, tail }: { text: ReactNode; tail: ReactNode }): ReactNode {
  return (
    <View style={[styles.under, styles.tailed]}>
      {text}
      {tail}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.xs, flexShrink: 1 },
  under: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.md, rowGap: 2 },
  tailed: { alignItems: "flex-end", flexShrink: 1 },
  centred: { justifyContent: "center" },
});
