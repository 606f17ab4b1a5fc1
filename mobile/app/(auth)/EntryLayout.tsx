import { Image } from "expo-image";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { Button, Picker, Row, Text, useColumnStyle } from "@/components/ui";
import { KeyboardScrollView } from "@/components/ui/keyboard";
import { interfaceLanguageOptions, languageName } from "@/core/i18n";
import { makeStyles, radius, space } from "@/core/theme";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { preferencesChanged } from "@/store/preferences";

function LanguageSwitch(): ReactNode {
  const { t, i18n } = useTranslation(["auth", "common"]);
  const dispatch = useAppDispatch();
  const [isOpen, setOpen] = useState(false);
  const name = languageName(i18n.language);
  return (
    <>
      <Button
        compact
        variant="text"
        icon="globe-outline"
        label={name}
        aria-label={t("common:labelWithValue", { label: t("language"), value: name })}
        onPress={() => setOpen(true)}
      />
      <Picker
        visible={isOpen}
        title={t("language")}
        options={interfaceLanguageOptions}
        selected={[i18n.language]}
        onPick={({ value }) => dispatch(preferencesChanged({ signInLanguage: value }))}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

interface EntryLayoutProps {
  title: string;
  hint: string;
  children: ReactNode;
  /** Under the card. */
  footer?: ReactNode;
}

/** The page of every step before the app: the product's name above one card. */
export function EntryLayout({ title, hint, children, footer }: EntryLayoutProps): ReactNode {
  const { t } = useTranslation(["auth", "common"]);
  const styles = useStyles();
  const column = useColumnStyle("entry");
  const isSignedIn = useAppSelector((state) => state.session.user !== null);
  return (
    <SafeAreaView role="main" style={styles.page}>
      <KeyboardScrollView contentContainerStyle={styles.scroller}>
        <Row style={styles.corner}>{!isSignedIn && <LanguageSwitch />}</Row>
        <View style={[column, styles.column]}>
          <View style={styles.brand}>
            <Image
              source={require("@/assets/favicon.png")}
              alt=""
              accessibilityLabel=""
              style={styles.logo}
            />
            <Text variant="display" align="center">
              {t("common:appName")}
            </Text>
            <Text color="muted" align="center">
              {t("tagline")}
            </Text>
          </View>
          <View style={styles.card}>
            <View style={styles.heading}>
              <Text variant="heading" role="heading">
                {title}
              </Text>
              <Text color="muted">{hint}</Text>
            </View>
            {children}
          </View>
          {footer}
        </View>
      </KeyboardScrollView>
    </SafeAreaView>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.entryPage },
  scroller: { flexGrow: 1 },
  corner: { justifyContent: "flex-end", padding: space.sm },
  column: { flexGrow: 1, justifyContent: "center", gap: space.md, paddingBottom: 56 },
  brand: { alignItems: "center", marginBottom: space.md },
  logo: { width: 64, height: 64, marginBottom: space.md },
  card: {
    padding: space.xl,
    gap: space.lg,
    borderRadius: radius.panel,
    backgroundColor: colors.card,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  heading: { gap: space.xs },
}));
