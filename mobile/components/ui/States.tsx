import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActivityIndicator } from "react-native-paper";
import { errorText } from "@/core/i18n";
import { makeStyles, radius, space, useTheme, type Tone } from "@/core/theme";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.centre}>
      <View style={styles.halo}>
        <Icon name={icon} size={34} tone="neutral" />
      </View>
      <Text variant="subtitle" align="center" style={styles.words}>
        {title}
      </Text>
      {hint ? (
        <Text color="muted" align="center" style={styles.words}>
          {hint}
        </Text>
      ) : null}
      {action && <Button compact {...action} style={styles.action} />}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry?: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={t("loadFailed")}
      hint={errorText(error)}
      action={
        onRetry && { label: t("actions.retry"), icon: "refresh", variant: "secondary", onPress: onRetry }
      }
    />
  );
}

export function LoadingState(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.centre}>
      <ActivityIndicator aria-label={t("loading")} />
      <Text variant="caption" color="muted" align="center" aria-hidden>
        {t("loading")}
      </Text>
    </View>
  );
}

const noticeIcons: Partial<Record<Tone, IconName>> = {
  red: "alert-circle",
  amber: "warning",
  green: "checkmark-circle",
};

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
}

/** A tinted box within a screen. Screen readers announce it as it appears. */
export function Notice({ text, tone = "blue", icon, action }: NoticeProps): ReactNode {
  const styles = useStyles();
  const { text: ink, fill } = useTheme().tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: fill }]}>
      <Icon name={icon ?? noticeIcons[tone] ?? "information-circle"} size={18} tone={tone} />
      <Text
        role={tone === "red" ? "alert" : "status"}
        aria-live="polite"
        style={[styles.noticeText, { color: ink }]}
      >
        {text}
      </Text>
      {action && <Button compact variant="secondary" {...action} />}
    </View>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  centre: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.sm, padding: space.xxl },
  halo: {
    padding: 19,
    marginBottom: space.sm,
    borderRadius: radius.round,
    backgroundColor: tones.neutral.fill,
  },
  words: { maxWidth: 340 },
  action: { marginTop: space.md },
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.field,
  },
  noticeText: { flex: 1, fontWeight: "500" },
}));
