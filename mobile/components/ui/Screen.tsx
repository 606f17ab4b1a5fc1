import { createContext, use, type ReactNode } from "react";
import { RefreshControl, ScrollView, View, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { contentWidths, makeStyles, space, useLayout } from "@/core/theme";
import { KeyboardAvoider, KeyboardScrollView } from "./keyboard";

export type ContentWidth = keyof typeof contentWidths;

/** True where the bottom bar sits under the screen and so already clears the home bar. */
export const AboveBottomBarContext = createContext(false);

/** The room that the end of a screen must leave for the home bar. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(AboveBottomBarContext) ? 0 : bottom;
}

/** A centred column with the screen's side padding. */
export function useColumnStyle(width: ContentWidth = "page"): ViewStyle {
  const { gutter } = useLayout();
  return {
    width: "100%",
    maxWidth: contentWidths[width] + 2 * gutter,
    alignSelf: "center",
    paddingHorizontal: gutter,
  };
}

interface ScreenProps {
  children: ReactNode;
  width?: ContentWidth;
  /** Stays in view at the end, above the keyboard: the screen's main button. */
  footer?: ReactNode;
  /** Pull to refresh. */
  onRefresh?: () => void;
}

/** A scrolling column of cards or fields, 16 apart. */
export function Screen({ children, width, footer, onRefresh }: ScreenProps): ReactNode {
  const styles = useStyles();
  const column = useColumnStyle(width);
  const bottomInset = useBottomInset();
  // With a footer the whole screen shrinks for the keyboard, so the scroller must not make room again.
  const Scroller = footer ? ScrollView : KeyboardScrollView;
  const body = (
    <Scroller
      style={styles.fill}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl refreshing={false} onRefresh={onRefresh} />}
      contentContainerStyle={[
        styles.content,
        column,
        { paddingBottom: space.xl + (footer ? 0 : bottomInset) },
      ]}
    >
      {children}
    </Scroller>
  );
  if (!footer) return body;
  return (
    <KeyboardAvoider style={styles.fill}>
      {body}
      <View style={[styles.footer, { paddingBottom: space.md + bottomInset }]}>
        <View style={[column, styles.footerContent]}>{footer}</View>
      </View>
    </KeyboardAvoider>
  );
}

/** Fills the screen without scrolling or padding, and stays above the keyboard and the home bar. */
export function FixedScreen({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.fill, { paddingBottom: bottomInset }]}>
      <KeyboardAvoider style={styles.fill}>{children}</KeyboardAvoider>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingTop: space.lg, gap: space.lg },
  footer: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  footerContent: { gap: space.sm },
}));
