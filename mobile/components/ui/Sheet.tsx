import { createContext, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { contentWidths, makeStyles, radius, space, useLayout } from "@/core/theme";
import { Backdrop } from "./Backdrop";
import { IconButton } from "./Button";
import { Row } from "./Card";
import { KeyboardAvoider } from "./keyboard";
import { confirmDiscard } from "./overlay-state";
import { OverlayHost } from "./OverlayHost";
import { SheetPanel } from "./SheetPanel";
import { Text } from "./Text";

/** Lets a form tell the sheet around it that closing would lose something. */
export const UnsavedSheetContext = createContext<((isUnsaved: boolean) => void) | null>(null);

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays in view under the content. */
  footer?: ReactNode;
  /** `padded` scrolls a column with gaps; `rows` scrolls ListRows edge to edge; `fill` is tall, for a list of your own. */
  layout?: "padded" | "rows" | "fill";
  /** Ask before closing. A Form inside does this by itself. */
  unsaved?: boolean;
}

/** A bottom sheet on phones and a centred panel on wide screens. Its content exists only while it is visible. */
export function Sheet({ visible, ...props }: SheetProps): ReactNode {
  return visible && <OpenSheet {...props} />;
}

function OpenSheet({
  title,
  onClose,
  children,
  footer,
  layout = "padded",
  unsaved,
}: Omit<SheetProps, "visible">): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const [hasUnsavedForm, setHasUnsavedForm] = useState(false);

  async function dismiss(): Promise<void> {
    if (!(unsaved || hasUnsavedForm) || (await confirmDiscard())) onClose();
  }

  const heading = (
    <Row style={styles.heading}>
      <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      <IconButton icon="close" color="muted" label={t("actions.close")} onPress={dismiss} />
    </Row>
  );

  return (
    <Backdrop label={title} onDismiss={dismiss}>
      <KeyboardAvoider style={[styles.stage, { marginTop: insets.top }]}>
        <SheetPanel
          handle={heading}
          onDismiss={dismiss}
          placeStyle={[styles.stage, isWide ? styles.centred : styles.atBottom]}
          style={[
            styles.panel,
            isWide ? styles.floating : { paddingBottom: insets.bottom },
            layout === "fill" && styles.tall,
          ]}
        >
          <UnsavedSheetContext value={setHasUnsavedForm}>
            {layout === "fill" ? (
              children
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles[layout]}>
                {children}
              </ScrollView>
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
          </UnsavedSheetContext>
        </SheetPanel>
      </KeyboardAvoider>
      <OverlayHost />
    </Backdrop>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stage: { flex: 1, pointerEvents: "box-none" },
  atBottom: { justifyContent: "flex-end" },
  centred: { justifyContent: "center", alignItems: "center" },
  panel: {
    width: "100%",
    maxHeight: "92%",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
    overflow: "hidden",
  },
  floating: { maxWidth: contentWidths.form, borderRadius: radius.sheet },
  tall: { height: 680 },
  heading: { paddingStart: space.lg, paddingEnd: space.sm, paddingTop: space.md, paddingBottom: space.xs },
  title: { flex: 1 },
  padded: { padding: space.lg, paddingTop: space.sm, gap: space.lg },
  rows: { paddingBottom: space.md },
  footer: {
    padding: space.lg,
    paddingTop: space.md,
    gap: space.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
