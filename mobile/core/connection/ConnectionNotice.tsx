import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, Icon, Row, Text, type ButtonProps, type IconName } from "@/components/ui";
import { StrandedMessages } from "@/core/outbox/StrandedMessages";
import { space, useTheme, type Tone } from "@/core/theme";
import { useDebounced } from "@/hooks/useDebounced";
import type { RootState } from "@/store";
import { syncRequested } from "@/store/connection";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { selectStrandedEntries } from "@/store/outbox";

/** Most drops mend by themselves sooner than this, and are not worth moving the screen for. */
const graceMs = 1500;

function Strip({
  icon,
  tone,
  text,
  action,
}: {
  icon: IconName;
  tone: Tone;
  text: string;
  action?: ButtonProps;
}): ReactNode {
  const { text: color, fill: backgroundColor } = useTheme().tones[tone];
  return (
    <Row testID="connection-notice" style={[styles.strip, { backgroundColor }]}>
      <Icon name={icon} size={16} tone={tone} />
      <Text role="status" aria-live="polite" variant="caption" style={[styles.words, { color }]}>
        {text}
      </Text>
      {action && <Button compact variant="text" {...action} />}
    </Row>
  );
}

function selectTrouble({
  connection: { status, hasNetwork, syncFailure },
}: RootState): "offline" | "reconnecting" | "behind" | null {
  if (status === "offline") return hasNetwork ? "reconnecting" : "offline";
  return syncFailure ? "behind" : null;
}

/** The strip under every header while the server is out of reach, or an unsent message needs attention. */
export function ConnectionNotice(): ReactNode {
  const { t } = useTranslation(["notifications", "common"]);
  const dispatch = useAppDispatch();
  const trouble = useAppSelector(selectTrouble);
  const hasLasted = useDebounced(trouble !== null, graceMs);
  const isUnsaved = useAppSelector((state) => state.outbox.unsaved);
  const strandedCount = useAppSelector((state) => selectStrandedEntries(state).length);
  const [isReviewing, setReviewing] = useState(false);

  const retry = { label: t("common:actions.retry"), onPress: () => dispatch(syncRequested()) };
  return (
    <>
      {trouble && (hasLasted || trouble === "offline") && (
        <Strip
          icon="cloud-offline-outline"
          tone="amber"
          text={t(`connection.${trouble}`)}
          action={trouble === "offline" ? undefined : retry}
        />
      )}
      {trouble && isUnsaved && <Strip icon="warning" tone="red" text={t("connection.unsaved")} />}
      {strandedCount > 0 && (
        <Strip
          icon="alert-circle"
          tone="red"
          text={t("stranded.count", { count: strandedCount })}
          action={{ label: t("stranded.review"), onPress: () => setReviewing(true) }}
        />
      )}
      <StrandedMessages visible={isReviewing} onClose={() => setReviewing(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { paddingStart: space.lg, paddingEnd: space.xs },
  words: { flex: 1, paddingVertical: space.sm, paddingEnd: space.md, fontWeight: "600" },
});
