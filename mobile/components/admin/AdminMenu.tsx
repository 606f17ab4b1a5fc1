import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Card, IconTile, Section, Text } from "@/components/ui";
import { adminGroups, type AdminGroup, type AdminPages } from "@/core/admin/admin-page";
import { navigate, type RouteName } from "@/core/navigation";
import { breakpoints, radius, space, useLayout, type Tone } from "@/core/theme";

const groupTones: Record<AdminGroup, Tone> = {
  people: "blue",
  structure: "violet",
  tickets: "amber",
  translation: "green",
  depot: "red",
};

/** Past this text size, two tiles no longer fit side by side on a phone. */
const largeText = 1.4;

export function AdminMenu({ pages }: { pages: AdminPages }): ReactNode {
  const { t } = useTranslation();
  const { isWide, width } = useLayout();
  const { fontScale } = useWindowDimensions();
  const tilesInRow = (isWide ? 4 : 2) / (fontScale > largeText || width < breakpoints.narrow ? 2 : 1);

  return adminGroups.map((group) => {
    const tiles = Object.entries(pages).flatMap(([name, { title, menu }]) =>
      menu?.group === group ? { ...menu, name: name as RouteName, title } : [],
    );
    return (
      tiles.length > 0 && (
        <Section key={group} title={t(`groups.${group}`, { ns: "admin" })}>
          <View style={styles.grid}>
            {tiles.map(({ name, title, icon, hint }) => (
              <View key={name} style={[styles.cell, { width: `${100 / tilesInRow}%` }]}>
                <Card testID={`menu-${name}`} style={styles.tile} onPress={() => navigate(name)}>
                  <IconTile name={icon} tone={groupTones[group]} size={44} />
                  <View style={styles.words}>
                    <Text variant="subtitle">{title(t)}</Text>
                    <Text variant="caption" color="muted">
                      {hint(t)}
                    </Text>
                  </View>
                </Card>
              </View>
            ))}
          </View>
        </Section>
      )
    );
  });
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -space.md / 2 },
  cell: { padding: space.md / 2 },
  tile: { flexGrow: 1, borderRadius: radius.panel },
  words: { gap: 2 },
});
