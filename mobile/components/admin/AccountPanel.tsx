import type { AccountHistory } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, confirm, Notice, QueryView, Section, Text, toastError } from "@/components/ui";
import { groupDigits } from "@/core/admin/code-text";
import { useFormat } from "@/core/i18n";
import { adminApi } from "@/services/admin";

/** What an admin can do to an account at once, without saving the form. */
export function AccountPanel({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation("admin");
  return (
    <Section title={t("account.title")}>
      <QueryView query={adminApi.useAccountHistoryQuery(userId)}>
        {(account) => <Account {...account} />}
      </QueryView>
    </Section>
  );
}

function Account({ user, lastSeenAt, adminActions }: AccountHistory): ReactNode {
  const { t } = useTranslation("admin");
  const format = useFormat();
  const [saveRecord, saving] = adminApi.useSaveAdminRecordMutation();
  const [issueCode, { data: issued, isLoading: isIssuing }] = adminApi.useIssueCodeMutation();

  async function setStatus(status: "active" | "deactivated"): Promise<void> {
    await saveRecord({ url: "/admin/users", id: user.id, values: { status } }).unwrap().catch(toastError);
  }

  async function deactivate(): Promise<void> {
    const isSure = await confirm({
      title: t("account.deactivateQuestion", { name: user.displayName }),
      message: t("account.deactivateWarning"),
      confirmLabel: t("account.deactivate"),
      destructive: true,
    });
    if (isSure) await setStatus("deactivated");
  }

  const restore = { loading: saving.isLoading, onPress: () => setStatus("active") };
  return (
    <>
      <Text color="muted">
        {lastSeenAt ? t("account.lastSeen", { time: format.dateTime(lastSeenAt) }) : t("account.neverSeen")}
      </Text>
      {adminActions.map(({ action, adminName, at }, index) => (
        <Text key={index} variant="caption" color="muted">
          {t(`account.${action}`, { name: adminName, time: format.dateTime(at) })}
        </Text>
      ))}
      {user.status === "locked" && (
        <Notice tone="amber" text={t("account.locked")} action={{ ...restore, label: t("account.unlock") }} />
      )}
      {user.status === "deactivated" ? (
        <Notice
          tone="amber"
          text={t("account.deactivated")}
          action={{ ...restore, label: t("account.reactivate") }}
        />
      ) : (
        <>
          {issued && (
            <Card>
              <Text variant="display" align="center" selectable aria-live="polite" testID="issued-code">
                {groupDigits(issued.code)}
              </Text>
              <Text color="muted" align="center">
                {t("account.codeHint", { email: issued.email, time: format.time(issued.expiresAt) })}
              </Text>
            </Card>
          )}
          <Button
            variant="secondary"
            icon="key-outline"
            label={t("account.issueCode")}
            loading={isIssuing}
            onPress={() => issueCode(user.id).unwrap().catch(toastError)}
          />
          <Button
            variant="dangerOutline"
            icon="person-remove-outline"
            label={t("account.deactivate")}
            onPress={deactivate}
          />
        </>
      )}
    </>
  );
}
