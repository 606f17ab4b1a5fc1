import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Avatar, Text, Touchable } from "@/components/ui";
import { makeStyles, radius, space, touchTarget } from "@/core/theme";
import type { Suggestion } from "@/hooks/useSuggestions";

interface SuggestionsProps {
  suggestions: readonly Suggestion[];
  /** The one that Enter or Tab would take. */
  active?: Suggestion;
  onPick: (suggestion: Suggestion) => void;
}

export function Suggestions({ suggestions, active, onPick }: SuggestionsProps): ReactNode {
  const { t } = useTranslation("chat");
  const styles = useStyles();
  const activeIndex = active ? suggestions.indexOf(active) : 0;
  // The rows move up under the arrow keys, so that the active one is always in view.
  const shown = suggestions.slice(Math.max(0, activeIndex - rowsInView + 1));
  return (
    <ScrollView keyboardShouldPersistTaps="always" style={styles.panel}>
      <View role="menu" aria-label={t("composer.suggestions")} aria-live="polite">
        {shown.map((suggestion) => (
          <Touchable
            key={suggestion.key}
            role="menuitem"
            onPress={() => onPick(suggestion)}
            style={[styles.row, suggestion === active && styles.active]}
          >
            <Avatar
              size={30}
              name={suggestion.title}
              icon={suggestion.icon}
              tone={suggestion.icon && "blue"}
            />
            <View style={styles.words}>
              <Text variant="strong" numberOfLines={1}>
                {suggestion.title}
              </Text>
              {suggestion.detail ? (
                <Text variant="caption" color="muted" numberOfLines={2}>
                  {suggestion.detail}
                </Text>
              ) : null}
            </View>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const rowsInView = 4;

const useStyles = makeStyles(({ colors }) => ({
  panel: { flexGrow: 0, maxHeight: (rowsInView + 0.5) * touchTarget },
  row: {
    minHeight: touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.sm,
    borderRadius: radius.tile,
  },
  active: { backgroundColor: colors.accentSoft },
  words: { flex: 1 },
}));
