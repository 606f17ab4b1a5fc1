import type { Ticket } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, Icon, Notice, Row, Text, Touchable, useColumnStyle, type IconName } from "@/components/ui";
import { useFormat } from "@/core/i18n";
import { navigate } from "@/core/navigation";
import { makeStyles, radius, space, touchTarget, useTheme, type Tone } from "@/core/theme";
import { statusLooks } from "./status-looks";

export type ComposerMode = "reply" | "ask" | "note";

const modes: { mode: ComposerMode; icon: IconName; tone: Tone }[] = [
  { mode: "reply", icon: "arrow-undo", tone: "blue" },
  { mode: "ask", icon: "help-circle", tone: "blue" },
  { mode: "note", icon: "lock-closed", tone: "amber" },
];

/** Tabs above an agent's text box. They wrap rather than scroll, so that none is ever out of sight. */
export function ComposerModes({
  mode: chosen,
  onChange,
}: {
  mode: ComposerMode;
  onChange: (mode: ComposerMode) => void;
}): ReactNode {
  const { t } = useTranslation("tickets");
  const styles = useStyles();
  const { colors, tones } = useTheme();
  return (
    <Row wrap gap={0} role="radiogroup" aria-label={t("compose.kind")} style={styles.modes}>
      {modes.map(({ mode, icon, tone }) => {
        const isChosen = mode === chosen;
        const ink = isChosen ? tones[tone].text : colors.muted;
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(mode)}
            style={styles.mode}
          >
            <Row gap={space.xs} style={[styles.modeLabel, isChosen && { borderColor: ink }]}>
              <Icon name={icon} size={14} tone={isChosen ? tone : undefined} />
              <Text variant="strong" style={[styles.modeText, { color: ink }]}>
                {t(`compose.${mode}`)}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

/** Tells a requester what their next message will do, while a ticket is on its way to closing. */
export function RequesterPrompt({ ticket: { status, closesAt } }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation("tickets");
  const styles = useStyles();
  const format = useFormat();
  if (!closesAt) return null;
  const { tone, icon } = statusLooks[status];
  const text = t(status === "resolved" ? "detail.resolved" : "detail.waitingOnYou", {
    when: format.relative(closesAt),
  });
  return (
    <View style={styles.prompt}>
      <Notice tone={tone} icon={icon} text={text} />
    </View>
  );
}

export function ClosedFooter({ ticketId, isOwn }: { ticketId: string; isOwn: boolean }): ReactNode {
  const { t } = useTranslation("tickets");
  const styles = useStyles();
  const column = useColumnStyle("form");
  return (
    <View style={styles.footer}>
      <View style={[column, styles.footerContent]}>
        <Text color="muted" align="center">
          {t("detail.closed")}
        </Text>
        <Button
          variant="soft"
          icon="add"
          label={t("form.title")}
          onPress={() => navigate("NewRequest", isOwn ? { ticketId } : undefined)}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  modes: { marginTop: -space.xs },
  mode: {
    minHeight: touchTarget,
    justifyContent: "center",
    paddingHorizontal: space.sm,
    borderRadius: radius.tile,
  },
  modeLabel: { paddingVertical: space.xs, borderBottomWidth: 2, borderColor: "transparent" },
  modeText: { fontSize: 13 },
  prompt: { paddingVertical: space.xs },
  footer: {
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  footerContent: { gap: space.sm },
}));
