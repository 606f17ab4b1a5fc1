import { foldText } from "@business-messaging/contract";
import { FlashList } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { space } from "@/core/theme";
import { useDebounced } from "@/hooks/useDebounced";
import { Avatar } from "./Avatar";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import { SearchBox } from "./Input";
import { ListRow } from "./ListRow";
import { Sheet } from "./Sheet";
import { EmptyState, ErrorState, LoadingState } from "./States";

export interface Option {
  value: string;
  label: string;
  description?: string;
  icon?: IconName;
  /** Shows the label's initials, as for a person. */
  avatar?: boolean;
  disabled?: boolean;
}

export interface OptionSource {
  /** Everything to choose from; with `search`, only those needed to name what is already chosen. */
  options?: readonly Option[];
  /** Asks the server as the member types. */
  search?: (text: string) => Promise<Option[]>;
}

export interface PickerProps extends OptionSource {
  visible: boolean;
  title: string;
  onClose: () => void;
  selected?: readonly string[];
  /** Called for each tap. A single picker then closes; with `multiple`, toggle the value in `selected`. */
  onPick: (option: Option) => void;
  multiple?: boolean;
  /** Above the Done button of a multiple picker. */
  footer?: ReactNode;
}

/** Up to this many options fit on a phone without a search box. */
const shortList = 10;

export function Picker({
  visible,
  title,
  onClose,
  onPick,
  selected = [],
  multiple,
  footer,
  ...source
}: PickerProps): ReactNode {
  const { t } = useTranslation();
  const { options = [], search } = source;
  const isSearchable = Boolean(search) || options.length > shortList;

  function renderOption(option: Option): ReactElement {
    const isChosen = selected.includes(option.value);
    const multipleMark = isChosen ? "checkbox" : "square-outline";
    const mark = multiple ? multipleMark : isChosen && "checkmark-circle";
    return (
      <ListRow
        key={option.value}
        role={multiple ? "checkbox" : "radio"}
        aria-checked={isChosen}
        title={option.label}
        subtitle={option.description}
        icon={option.icon}
        leading={option.avatar ? <Avatar name={option.label} /> : undefined}
        disabled={option.disabled}
        trailing={mark && <Icon name={mark} size={22} color={isChosen ? "accent" : "muted"} />}
        onPress={() => {
          if (!multiple) onClose();
          onPick(option);
        }}
      />
    );
  }

  const done = multiple && (
    <>
      {footer}
      <Button label={t("actions.done")} onPress={onClose} />
    </>
  );

  return (
    <Sheet
      visible={visible}
      title={title}
      onClose={onClose}
      layout={isSearchable ? "fill" : "rows"}
      footer={done}
    >
      {isSearchable ? (
        <SearchableOptions {...source} renderOption={renderOption} />
      ) : options.length > 0 ? (
        options.map(renderOption)
      ) : (
        <EmptyState icon="list-outline" title={t("picker.empty")} />
      )}
    </Sheet>
  );
}

interface Found {
  options?: readonly Option[];
  error?: unknown;
}

function useFoundOptions(
  { options = [], search }: OptionSource,
  text: string,
): Found & { retry: () => void } {
  const [found, setFound] = useState<Found>({});
  const [attempt, setAttempt] = useState(0);
  const settledText = useDebounced(text.trim());
  const ask = useEffectEvent((query: string) => search?.(query));

  useEffect(() => {
    let isCurrent = true;
    ask(settledText)?.then(
      (answer) => isCurrent && setFound({ options: answer }),
      (error: unknown) => isCurrent && setFound({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [settledText, attempt]);

  const retry = () => setAttempt(attempt + 1);
  if (search) return { ...found, retry };
  const wanted = foldText(text);
  return {
    options: options.filter(({ label, description = "" }) =>
      foldText(`${label} ${description}`).includes(wanted),
    ),
    retry,
  };
}

function SearchableOptions({
  renderOption,
  ...source
}: OptionSource & { renderOption: (option: Option) => ReactElement }): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const { options, error, retry } = useFoundOptions(source, text);
  const nothing = text ? (
    <EmptyState icon="search-outline" title={t("picker.noMatches")} hint={t("picker.noMatchesHint")} />
  ) : (
    <EmptyState icon="list-outline" title={t("picker.empty")} />
  );
  return (
    <View style={styles.fill}>
      <View style={styles.search}>
        <SearchBox value={text} onChangeText={setText} autoFocus={Boolean(source.search)} />
      </View>
      <FlashList
        data={options}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          error ? <ErrorState error={error} onRetry={retry} /> : options ? nothing : <LoadingState />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  search: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
