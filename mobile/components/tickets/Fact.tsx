import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon, Pill, Row, Text, type PillProps } from "@/components/ui";
import { space } from "@/core/theme";

/** A quiet icon and a few words. With a tone it is a pill, so that only what is wrong stands out. */
export function Fact({ label, icon, tone }: PillProps): ReactNode {
  if (tone) return <Pill label={label} icon={icon} tone={tone} />;
  return (
    <Row gap={space.xs} style={styles.shrinks}>
      {icon && <Icon name={icon} size={14} />}
      <Text variant="caption" color="muted" style={styles.shrinks}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ shrinks: { flexShrink: 1 } });
