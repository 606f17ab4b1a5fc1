import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Badge, Icon, Text, Touchable, type IconName } from "@/components/ui";
import { openTab } from "@/core/navigation/navigate";
import type { Area, TabName } from "@/core/navigation/routes";
import { contentWidths, makeStyles, radius, space } from "@/core/theme";

const icons: Record<TabName, [resting: IconName, active: IconName]> = {
  Chats: ["chatbubbles-outline", "chatbubbles"],
  Tickets: ["ticket-outline", "ticket"],
  Depot: ["storefront-outline", "storefront"],
  Profile: ["person-outline", "person"],
  Admin: ["settings-outline", "settings"],
};

function Tab({
  tab,
  useBadge,
  isActive,
}: Pick<Area, "useBadge"> & { tab: TabName; isActive: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const count = useBadge?.() ?? 0;
  const label = t(`tabs.${tab}`);
  const ink = isActive ? "accent" : "muted";
  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      aria-label={count > 0 ? t("labelWithCount", { label, number: count }) : label}
      testID={`tab-${tab}`}
      onPress={() => openTab(tab)}
      style={[styles.tab, isActive && styles.active]}
    >
      <View>
        <Icon name={icons[tab][isActive ? 1 : 0]} size={22} color={ink} />
        <Badge count={count} style={styles.badge} testID={`badge-${tab}`} />
      </View>
      <Text
        variant="tiny"
        color={ink}
        align="center"
        maxFontSizeMultiplier={1.3}
        style={isActive && styles.activeLabel}
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function BottomBar({ areas, active }: { areas: readonly Area[]; active?: string }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: Math.max(bottom, 6) }]}>
      <View role="tablist" style={styles.tabs}>
        {areas.map(
          ({ tab, useBadge }) =>
            tab && <Tab key={tab} tab={tab} useBadge={useBadge} isActive={tab === active} />,
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    paddingTop: 6,
    paddingHorizontal: space.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tabs: { flexDirection: "row", width: "100%", maxWidth: contentWidths.page, alignSelf: "center" },
  tab: {
    flex: 1,
    minHeight: 52,
    alignItems: "center",
    justifyContent: "center",
    paddingTop: 7,
    paddingBottom: 3,
    gap: 2,
    borderRadius: radius.tile,
  },
  active: { backgroundColor: colors.accentSoft },
  activeLabel: { fontWeight: "600" },
  badge: { position: "absolute", top: -6, start: 14 },
}));
