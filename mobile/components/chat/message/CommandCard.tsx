import type { SignInAttempt, UserCard, UserStatus } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Avatar, Button, Card, Icon, IconButton, IconTile, Pill, Row, Text } from "@/components/ui";
import { useFormat } from "@/core/i18n";
import { navigate } from "@/core/navigation";
import { space, type Tone } from "@/core/theme";
import { useWording } from "@/hooks/useWording";
import { useAppDispatch } from "@/store/hooks";
import { commandResultDismissed, type CommandResult } from "@/store/rows";
import { Footnote } from "./Footnote";

const statusTones: Record<UserStatus, Tone> = { active: "green", locked: "amber", deactivated: "red" };

/** What a command answered, for its caller alone. */
export function CommandCard({ result }: { result: CommandResult }): ReactNode {
  const { t } = useTranslation("chat");
  const dispatch = useAppDispatch();
  return (
    <Card testID="command-card" style={styles.card}>
      <Row style={styles.top}>
        <Footnote icon="eye-outline" text={t("commands.onlyYou")} />
        <IconButton
          icon="close"
          color="muted"
          label={t("commands.dismiss")}
          onPress={() => dispatch(commandResultDismissed(result.clientId))}
        />
      </Row>
      {"card" in result ? (
        <UserDetails {...result.card} />
      ) : (
        <>
          <Row gap={space.md}>
            <IconTile name="checkmark-circle" tone="green" />
            <View style={styles.fill}>
              <Text variant="subtitle">{t("commands.ticketCreated", { number: result.ticket.number })}</Text>
              <Text color="muted">{t("commands.ticketPrivate")}</Text>
            </View>
          </Row>
          <Button
            compact
            variant="soft"
            label={t("commands.openTicket")}
            onPress={() => navigate("Ticket", { ticketId: result.ticket.id })}
          />
        </>
      )}
    </Card>
  );
}

function UserDetails({ user, lastSeenAt, attempts }: UserCard): ReactNode {
  const { t } = useTranslation("chat");
  const format = useFormat();
  const position = useWording().position(user);
  return (
    <>
      <Row gap={space.md}>
        <Avatar name={user.displayName} />
        <View style={styles.fill}>
          <Text variant="subtitle">{user.displayName}</Text>
          <Text color="muted">{user.email}</Text>
          {position !== "" && <Text color="muted">{position}</Text>}
        </View>
      </Row>
      <Row wrap>
        <Pill tone={statusTones[user.status]} label={t(`userCard.status.${user.status}`)} />
        <Footnote
          text={
            lastSeenAt
              ? t("userCard.lastSeen", { time: format.dateTime(lastSeenAt) })
              : t("userCard.neverSeen")
          }
        />
      </Row>
      <Text variant="label" color="muted">
        {t("userCard.attempts")}
      </Text>
      {attempts.length === 0 && <Text color="muted">{t("userCard.noAttempts")}</Text>}
      {attempts.map((attempt) => (
        <Attempt key={attempt.id} {...attempt} />
      ))}
    </>
  );
}

function Attempt({ success, reason, at, device }: SignInAttempt): ReactNode {
  const { t } = useTranslation("chat");
  const format = useFormat();
  return (
    <Row testID="attempt" gap={space.md}>
      <Icon name={success ? "checkmark-circle" : "close-circle"} color={success ? "success" : "danger"} />
      <View style={styles.fill}>
        <Text>{t(`userCard.reason.${reason}`)}</Text>
        <Text variant="caption" color="muted">
          {`${format.dateTime(at)} · ${device || t("userCard.unknownDevice")}`}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { width: "100%", maxWidth: 420, alignSelf: "flex-end" },
  top: { justifyContent: "space-between", marginVertical: -space.md, marginEnd: -space.md },
  fill: { flex: 1 },
});
