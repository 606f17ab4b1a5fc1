import type { IssuedCode } from "@business-messaging/contract";
import { FlashList } from "@shopify/flash-list";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  Card,
  confirm,
  EmptyState,
  List,
  ListRow,
  Notice,
  QueryView,
  Sheet,
  Text,
  toast,
  toastError,
} from "@/components/ui";
import { codeSlipsPage } from "@/core/admin/code-slips";
import { groupDigits } from "@/core/admin/code-text";
import { namesIn } from "@/core/admin/options";
import { printPage } from "@/core/admin/print";
import { useDirectory } from "@/hooks/useDirectory";
import { adminApi } from "@/services/admin";
import { apiSettings } from "@/services/api";

interface Batch {
  location: string;
  codes: IssuedCode[];
}

export function CodesScreen(): ReactNode {
  const { t } = useTranslation("admin");
  const locations = useDirectory()?.locations;
  const query = adminApi.useAwaitingFirstSignInQuery();
  const [issueCodes, { isLoading, reset }] = adminApi.useIssueFirstCodesMutation();
  const [batch, setBatch] = useState<Batch | null>(null);

  async function issue(locationId: string | null, location: string): Promise<void> {
    const question = { title: t("codes.question", { location }), message: t("codes.warning") };
    if (!(await confirm({ ...question, confirmLabel: t("codes.make") }))) return;
    await issueCodes(locationId)
      .unwrap()
      .then(({ items }) => setBatch({ location, codes: items }), toastError);
    reset();
  }

  return (
    <>
      <QueryView query={query}>
        {({ items }) => (
          <List
            items={items
              .map((item) => ({
                ...item,
                name: namesIn(locations, [item.locationId])[0] ?? t("codes.noLocation"),
              }))
              .sort((one, other) => one.name.localeCompare(other.name))}
            keyOf={({ locationId }) => String(locationId)}
            onRefresh={query.refetch}
            header={items.length > 0 && <Text color="muted">{t("codes.intro")}</Text>}
            empty={<EmptyState icon="key-outline" title={t("codes.empty")} hint={t("codes.emptyHint")} />}
            renderItem={({ locationId, name, count }) => (
              <Card flush>
                <ListRow
                  icon="storefront-outline"
                  title={name}
                  subtitle={t("codes.people", { count })}
                  disabled={isLoading}
                  onPress={() => issue(locationId, name)}
                />
              </Card>
            )}
          />
        )}
      </QueryView>
      {batch && <BatchSheet {...batch} onClose={() => setBatch(null)} />}
    </>
  );
}

function BatchSheet({ location, codes, onClose }: Batch & { onClose: () => void }): ReactNode {
  const { t } = useTranslation("admin");
  const organization = useDirectory()?.organization.name ?? "";

  async function print(): Promise<void> {
    try {
      await printPage(
        await codeSlipsPage({ organization, location, codes, address: apiSettings().serverUrl }),
      );
    } catch {
      toast(t("codes.printFailed"), { isError: true });
    }
  }

  const footer = (
    <>
      <Notice tone="amber" text={t("codes.shownOnce")} />
      <Button icon="print-outline" label={t("codes.print")} onPress={print} />
    </>
  );
  return (
    <Sheet visible layout="fill" title={location} footer={footer} onClose={onClose}>
      <FlashList
        data={codes}
        keyExtractor={({ userId }) => userId}
        renderItem={({ item }) => (
          <ListRow
            title={item.displayName}
            subtitle={item.email}
            trailing={
              <Text variant="strong" selectable>
                {groupDigits(item.code)}
              </Text>
            }
          />
        )}
      />
    </Sheet>
  );
}
