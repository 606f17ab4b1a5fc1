import type { AppNotification } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { shallowEqual } from "react-redux";
import { IconTile, Text, Touchable } from "@/components/ui";
import { useFormat } from "@/core/i18n";
import { openAnnouncement, wordAnnouncement } from "@/core/notifications/wording";
import { makeStyles, radius, space } from "@/core/theme";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { markNotificationsSeen } from "@/store/notifications";

export function NotificationRow({ notification }: { notification: AppNotification }): ReactNode {
  const { t } = useTranslation("notifications");
  const styles = useStyles();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const { icon, tone, title, body } = useAppSelector(
    (state) => wordAnnouncement(state, notification),
    shallowEqual,
  );
  const isUnread = notification.readAt === null;
  const when = format.relative(notification.createdAt);

  function open(): void {
    // Offline it stays unread, which the list goes on showing.
    if (isUnread) dispatch(markNotificationsSeen([notification.id])).catch(() => undefined);
    openAnnouncement(notification);
  }

  return (
    <Touchable
      testID="notification-row"
      aria-label={format.list(
        [isUnread && t("unread"), title, body, when].filter((part): part is string => !!part),
      )}
      onPress={open}
      style={[styles.row, isUnread && styles.unread]}
    >
      <View style={[styles.stripe, isUnread && styles.unreadStripe]} />
      <IconTile name={icon} tone={tone} />
      <View style={styles.words}>
        <Text variant={isUnread ? "strong" : "body"}>{title}</Text>
        {body ? (
          <Text numberOfLines={2} directionFrom={body}>
            {body}
          </Text>
        ) : null}
        <Text variant="caption" color="muted">
          {when}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: "row",
    gap: space.md,
    padding: space.md,
    paddingStart: space.lg,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    overflow: "hidden",
  },
  unread: { borderColor: colors.accent },
  stripe: { position: "absolute", top: 0, bottom: 0, start: 0, width: 4, backgroundColor: colors.border },
  unreadStripe: { backgroundColor: colors.accent },
  words: { flex: 1, gap: 2 },
}));
