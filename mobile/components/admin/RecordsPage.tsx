import { useState, type ComponentProps, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, QueryList, Row, SearchBox, type IconName } from "@/components/ui";
import { useLayout } from "@/core/theme";
import { useDebounced } from "@/hooks/useDebounced";
import { adminApi, type AdminRecord } from "@/services/admin";
import { RecordEditor, type EditorDescription } from "./RecordEditor";
import { RecordRow, TableHeading, type RowDescription } from "./RecordRow";

export interface RecordsPageProps<Item, Valid> extends RowDescription<Item> {
  /** A paged list, such as `/admin/roles`. Records are added there, and changed or deleted at `<url>/<id>`. */
  url: string;
  /** Filters, sent with each request for the list. */
  params?: object;
  /** False for a list that takes no `q`. */
  searchable?: boolean;
  empty: { icon: IconName; title: string; hint: string };
  /** Names the button and the sheet that add a record. Without it nothing can be added. */
  addLabel?: string;
  /** Above the rows. */
  header?: ReactNode;
  editor?: EditorDescription<Item, Valid>;
  /** What a tap on a row does, in place of opening the editor. */
  onOpen?: (item: Item) => void;
}

type ListQuery<Item> = ComponentProps<typeof QueryList<Item>>["query"];

/** The list and the form of one kind of record, made from their description. */
export function RecordsPage<Item extends AdminRecord, Valid extends object = object>({
  url,
  params,
  searchable = true,
  empty,
  addLabel,
  header,
  editor,
  onOpen,
  ...rows
}: RecordsPageProps<Item, Valid>): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const [text, setText] = useState("");
  const q = useDebounced(text.trim()) || undefined;
  const query = adminApi.useAdminRecordsInfiniteQuery({ url, params: { ...params, q } }) as ListQuery<Item>;
  const [editing, setEditing] = useState<{ item: Item | null } | null>(null);

  const open = onOpen ?? (editor && ((item: Item) => setEditing({ item })));
  const add = addLabel
    ? { label: addLabel, icon: "add" as const, onPress: () => setEditing({ item: null }) }
    : undefined;
  const hasRows = Boolean(query.data?.pages[0]?.items.length);
  const noMatches = {
    icon: "search-outline" as const,
    title: t("picker.noMatches"),
    hint: t("picker.noMatchesHint"),
  };
  const [hasSearched, setHasSearched] = useState(false);
  if (text && !hasSearched) setHasSearched(true);

  const toolbar = (hasRows || hasSearched) && (searchable || add) && (
    <Row>
      <View style={styles.fill}>{searchable && <SearchBox value={text} onChangeText={setText} />}</View>
      {add && <Button {...add} aria-label={add.label} label={isWide ? add.label : t("actions.add")} />}
    </Row>
  );

  return (
    <>
      <QueryList
        query={query}
        width="wide"
        empty={q ? noMatches : { ...empty, action: add }}
        header={
          <>
            {toolbar}
            {header}
            {isWide && hasRows && <TableHeading {...rows} />}
          </>
        }
        renderItem={(item) => <RecordRow {...rows} item={item} onPress={open && (() => open(item))} />}
      />
      {editor && editing && (
        <RecordEditor
          {...editor}
          url={url}
          item={editing.item}
          title={editing.item ? rows.columns[0].text(editing.item) : (addLabel ?? "")}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
