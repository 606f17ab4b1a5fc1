import { organizationSchema, type Organization } from "@business-messaging/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DescribedFields } from "@/components/admin";
import { Card, Form, QueryView, Screen, SubmitButton, toast } from "@/components/ui";
import { changedFields } from "@/core/admin/changed-fields";
import { refreshAccount } from "@/core/auth/session-actions";

import { adminApi } from "@/services/admin";
import { useAppDispatch } from "@/store/hooks";
import { LanguageField } from "./translation/LanguageField";

export function OrganizationScreen(): ReactNode {
  return (
    <QueryView query={adminApi.useOrganizationQuery()}>{(stored) => <Settings stored={stored} />}</QueryView>
  );
}

function Settings({ stored }: { stored: Organization }): ReactNode {
  const { t } = useTranslation(["admin", "common"]);
  const dispatch = useAppDispatch();
  const [saveOrganization] = adminApi.useSaveOrganizationMutation();
  const [saved, setSaved] = useState(stored);

  async function save(values: Partial<Organization>): Promise<void> {
    await saveOrganization(changedFields(values, saved)).unwrap();
    setSaved({ ...saved, ...values });
    void dispatch(refreshAccount());
    toast(t("common:saved"));
  }

  return (
    <Form schema={organizationSchema} initialValues={stored} onSubmit={save}>
      <Screen width="form" footer={<SubmitButton label={t("common:actions.save")} />}>
        <Card>
          <DescribedFields
            fields={[
              { kind: "text", name: "name", label: t("name") },
              {
                kind: "custom",
                name: "defaultLanguage",
                element: (
                  <LanguageField
                    name="defaultLanguage"
                    label={t("organization.defaultLanguage")}
                    hint={t("organization.defaultLanguageHint")}
                  />
                ),
              },
              {
                kind: "timeZone",
                name: "timeZone",
                label: t("organization.timeZone"),
                hint: t("organization.timeZoneHint"),
              },
              {
                kind: "number",
                name: "followUpHours",
                label: t("organization.followUpHours"),
                hint: t("organization.followUpHoursHint"),
              },
              {
                kind: "number",
                name: "monthlyAwardCap",
                label: t("organization.monthlyAwardCap"),
                hint: t("organization.monthlyAwardCapHint"),
              },
            ]}
          />
        </Card>
      </Screen>
    </Form>
  );
}
