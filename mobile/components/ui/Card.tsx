import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { Divider } from "react-native-paper";
import { makeStyles, radius, space } from "@/core/theme";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface CardProps extends Pick<TouchableProps, "onPress" | "aria-label" | "style" | "testID" | "children"> {
  /** No padding or gaps, for pictures and rows that reach the edges. */
  flush?: boolean;
}

export function Card({ flush, style, onPress, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  const cardStyle = [styles.card, !flush && styles.padded, style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

/** One card of ListRows with lines between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card flush>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** A part of a screen under a small heading. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <Text variant="label" color="muted" role="heading" aria-level={2} style={styles.sectionTitle}>
        {title}
      </Text>
      {children}
    </View>
  );
}

interface RowProps extends ViewProps {
  gap?: number;
  wrap?: boolean;
}

/** Children side by side, centred on one line. */
export function Row({ gap = space.sm, wrap, style, ...props }: RowProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.row, { gap }, wrap && styles.wrap, style]} />;
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: `0 2px 8px ${colors.shadow}`,
    overflow: "hidden",
  },
  padded: { padding: space.lg, gap: space.md },
  section: { gap: space.sm, marginTop: space.xs },
  sectionTitle: { paddingHorizontal: space.xs },
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
}));
