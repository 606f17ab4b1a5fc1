import { useIsFocused } from "@react-navigation/native";
import { useLayoutEffect, useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Button, IconButton, QueryList, Row, Text, toastError } from "@/components/ui";
import { navigate, useHeader } from "@/core/navigation";
import { useLiveNotifications } from "@/hooks/useLiveNotifications";
import { notificationsApi } from "@/services/notifications";
import { bannerDismissed, selectBanner } from "@/store/banner";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { markNotificationsSeen, selectUnreadNotificationCount } from "@/store/notifications";
import { NotificationRow } from "./NotificationRow";

export function NotificationsScreen(): ReactNode {
  const { t } = useTranslation("notifications");
  const dispatch = useAppDispatch();
  const query = notificationsApi.useNotificationsInfiniteQuery();
  useLiveNotifications(query);
  const count = useAppSelector(selectUnreadNotificationCount);

  const actions = useMemo(
    () => (
      <IconButton
        icon="settings-outline"
        label={t("openSettings")}
        onPress={() => navigate("NotificationSettings")}
      />
    ),
    [t],
  );
  useHeader({ actions });

  // The list says it already.
  const isFocused = useIsFocused();
  const isBannerListed = useAppSelector(
    (state) =>
      state.connection.inForeground &&
      selectBanner(state).length > 0 &&
      selectBanner(state).every(({ kind }) => kind !== "message.channel"),
  );
  useLayoutEffect(() => {
    if (isFocused && isBannerListed) dispatch(bannerDismissed());
  }, [dispatch, isFocused, isBannerListed]);

  const header = count > 0 && (
    <Row wrap style={styles.summary}>
      <Text variant="subtitle">{t("unreadCount", { count })}</Text>
      <Button
        compact
        variant="secondary"
        icon="checkmark-done"
        label={t("markAllRead")}
        onPress={() => dispatch(markNotificationsSeen()).catch(toastError)}
      />
    </Row>
  );

  return (
    <QueryList
      query={query}
      header={header}
      renderItem={(notification) => <NotificationRow notification={notification} />}
      empty={{ icon: "notifications-outline", title: t("empty.title"), hint: t("empty.hint") }}
    />
  );
}

const styles = StyleSheet.create({ summary: { justifyContent: "space-between" } });
