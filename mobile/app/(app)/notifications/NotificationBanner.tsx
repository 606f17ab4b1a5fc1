import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton, IconTile, Row, Text, Touchable } from "@/components/ui";
import { setUpNotifications } from "@/core/notifications/permission";
import { contentWidths, makeStyles, radius, space } from "@/core/theme";
import { useBanner } from "@/hooks/useBanner";

/** Clear of the header, so that Back and the bell can still be reached. */
const headerHeight = 56;

export function NotificationBanner(): ReactNode {
  const { t } = useTranslation("notifications");
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const banner = useBanner();
  const title = banner?.title;

  // Without the system's permission or the server, the banner still works.
  useEffect(() => void setUpNotifications().catch(() => undefined), []);
  useEffect(() => {
    if (title) AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View role="status" style={[styles.place, { top: top + headerHeight + space.sm }]}>
      {banner && (
        <Row gap={0} testID="notification-banner" style={styles.card}>
          <Touchable onPress={banner.open} style={styles.content}>
            <IconTile name={banner.icon} tone={banner.tone} />
            <View style={styles.words}>
              <Text variant="strong" numberOfLines={2}>
                {banner.title}
              </Text>
              {banner.body ? (
                <Text color="muted" numberOfLines={2} directionFrom={banner.body}>
                  {banner.body}
                </Text>
              ) : null}
            </View>
          </Touchable>
          <IconButton icon="close" color="muted" label={t("dismiss")} onPress={banner.dismiss} />
        </Row>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  place: {
    position: "absolute",
    start: space.md,
    end: space.md,
    alignItems: "flex-end",
    pointerEvents: "box-none",
  },
  card: {
    width: "100%",
    maxWidth: contentWidths.entry,
    paddingEnd: space.xs,
    borderRadius: radius.panel,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.card,
    boxShadow: `0 8px 24px ${colors.shadow}, 0 2px 8px ${colors.shadow}`,
    overflow: "hidden",
  },
  content: { flex: 1, flexDirection: "row", alignItems: "center", gap: space.md, padding: space.md },
  words: { flex: 1 },
}));
