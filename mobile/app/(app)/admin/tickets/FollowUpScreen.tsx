import { organizationSchema, type FollowUpOverview } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DepartmentLoadCard } from "@/components/tickets/DepartmentLoadCard";
import { Fact } from "@/components/tickets/Fact";
import {
  Card,
  EmptyState,
  Form,
  Notice,
  NumberField,
  QueryView,
  Screen,
  Section,
  SubmitButton,
  toast,
} from "@/components/ui";
import { useFormat } from "@/core/i18n";
import { useNow } from "@/hooks/useNow";
import { adminApi } from "@/services/admin";
import { ticketsApi } from "@/services/tickets";

const hoursSchema = organizationSchema.pick(["followUpHours"]);
/** Two hourly runs in a row have not happened. */
const lateAfterMs = 2 * 60 * 60_000;

function Reminders({ overview: { followUpHours, lastRunAt } }: { overview: FollowUpOverview }): ReactNode {
  const { t } = useTranslation(["tickets", "common"]);
  const format = useFormat();
  const now = useNow();
  const [save] = adminApi.useSaveOrganizationMutation();
  return (
    <Form
      schema={hoursSchema}
      initialValues={{ followUpHours }}
      onSubmit={async (values, form) => {
        await save(values).unwrap();
        form.resetForm({ values });
        toast(t("common:saved"));
      }}
    >
      {({ dirty }) => (
        <Card>
          <NumberField name="followUpHours" label={t("followUp.hours")} hint={t("followUp.hoursHint")} />
          {dirty && <SubmitButton label={t("common:actions.save")} />}
          <Fact
            icon="time-outline"
            label={
              lastRunAt ? t("followUp.lastRun", { when: format.dateTime(lastRunAt) }) : t("followUp.neverRun")
            }
          />
          {lastRunAt !== null && now - Date.parse(lastRunAt) > lateAfterMs && (
            <Notice tone="amber" text={t("followUp.late")} />
          )}
        </Card>
      )}
    </Form>
  );
}

export function FollowUpScreen(): ReactNode {
  const { t } = useTranslation("tickets");
  const query = ticketsApi.useFollowUpOverviewQuery();
  return (
    <QueryView query={query}>
      {(overview) => (
        <Screen onRefresh={query.refetch}>
          <Section title={t("followUp.reminders")}>
            <Reminders overview={overview} />
          </Section>
          <Section title={t("followUp.departments")}>
            {overview.departments.map((load) => (
              <DepartmentLoadCard key={load.departmentId} load={load} />
            ))}
            {overview.departments.length === 0 && (
              <EmptyState
                icon="briefcase-outline"
                title={t("form.noDepartments")}
                hint={t("form.noDepartmentsHint")}
              />
            )}
          </Section>
        </Screen>
      )}
    </QueryView>
  );
}
