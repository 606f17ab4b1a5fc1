import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Avatar, IconButton, Pill, Row, Text } from "@/components/ui";
import { ConnectionNotice } from "@/core/connection/ConnectionNotice";
import { goBack, navigate } from "@/core/navigation";
import type { HeaderOptions } from "@/core/navigation/useHeader";
import { makeStyles, space, useLayout } from "@/core/theme";
import { useDirectory } from "@/hooks/useDirectory";

function Bar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const { gutter } = useLayout();
  return (
    <View role="banner">
      <View
        style={[
          styles.bar,
          { paddingTop: top, paddingHorizontal: Math.max(left, right) + gutter - space.md },
        ]}
      >
        <Row gap={0} style={styles.content}>
          {children}
        </Row>
      </View>
      <ConnectionNotice />
    </View>
  );
}

/** Above the tabs: the company, search and the bell. */
export function HomeHeader({
  actions,
  useBellCount,
}: HeaderOptions & { useBellCount?: () => number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const organization = useDirectory()?.organization;
  const name = organization?.name ?? t("appName");
  const bellCount = useBellCount?.();
  return (
    <Bar>
      <Row gap={space.md} style={styles.company}>
        <Avatar square size={32} tone="blue" name={name} />
        <Text variant="subtitle" role="heading" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        {organization?.isSample && <Pill tone="amber" label={t("sampleCompany")} style={styles.sample} />}
      </Row>
      {actions}
      <IconButton icon="search-outline" label={t("actions.search")} onPress={() => navigate("Search")} />
      <IconButton
        icon="notifications-outline"
        label={t("notifications")}
        count={bellCount}
        onPress={() => navigate("Notifications")}
      />
    </Bar>
  );
}

export function BackHeader({ title, subtitle, actions }: HeaderOptions): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Bar>
      <IconButton icon="chevron-back" label={t("actions.back")} onPress={goBack} />
      <View style={styles.titles}>
        {title ? (
          <Text variant="subtitle" role="heading" numberOfLines={subtitle ? 1 : 2}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {actions}
    </Bar>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.border },
  content: { minHeight: 56 },
  company: { flex: 1, paddingStart: space.md, paddingEnd: space.xs },
  name: { flexShrink: 1 },
  sample: { flexShrink: 0 },
  titles: { flex: 1, paddingHorizontal: space.xs },
}));
