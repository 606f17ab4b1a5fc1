import type { ImportChange, ImportProblems, ImportReport } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, ListRow, Notice, Pill, Row, RowGroup, Section, Text } from "@/components/ui";
import { errorText, languageName, useFormat } from "@/core/i18n";

const missingRecords = /(role|location|department)_unknown/;

function Unlisted({ count }: { count: number }): ReactNode {
  const { t } = useTranslation("admin");
  return count > 0 && <Text color="muted">{t("andMore", { count })}</Text>;
}

export function ImportProblemList({ problems, problemCount }: ImportProblems): ReactNode {
  const { t } = useTranslation("admin");
  return (
    <>
      <Notice tone="red" text={t("import.problems", { count: problemCount })} />
      {problems.some(({ code }) => missingRecords.test(code)) && <Notice text={t("import.mayAddMissing")} />}
      <Card>
        {problems.map((problem, index) => (
          <Text key={index} selectable>
            {errorText(problem)}
          </Text>
        ))}
        <Unlisted count={problemCount - problems.length} />
      </Card>
    </>
  );
}

function ChangeRow({ action, displayName, email, fields }: ImportChange): ReactNode {
  const { t } = useTranslation(["admin", "common"]);
  const inWords = (field: string, value: string): string =>
    (field === "language" ? languageName(value) : value) || t("common:picker.none");
  const details =
    action === "create"
      ? [fields.flatMap(({ field, to }) => (field === "name" ? [] : inWords(field, to))).join(" · ")]
      : fields.map(({ field, from, to }) =>
          t("import.change", {
            field: t(`import.fields.${field}`),
            from: inWords(field, from),
            to: inWords(field, to),
          }),
        );
  return (
    <ListRow
      title={displayName}
      subtitle={[email, ...details].join("\n")}
      trailing={<Pill label={t(`import.${action}`)} tone={action === "create" ? "green" : "amber"} />}
    />
  );
}

export function ImportSummary({ report }: { report: ImportReport }): ReactNode {
  const { t } = useTranslation("admin");
  const format = useFormat();
  const { created, updated, unchanged, deactivated, added, ignoredColumns, changes } = report;
  const notes = [
    ...(["roles", "locations", "departments"] as const).map(
      (kind) => added[kind].length > 0 && t(`import.added.${kind}`, { names: format.list(added[kind]) }),
    ),
    ignoredColumns.length > 0 && t("import.ignoredColumns", { names: format.list(ignoredColumns) }),
    deactivated > 0 && t("import.deactivated", { number: format.number(deactivated) }),
  ].filter((note) => note !== false);

  return (
    <>
      <Row wrap>
        <Pill tone="green" label={t("import.created", { number: format.number(created) })} />
        <Pill tone="amber" label={t("import.updated", { number: format.number(updated) })} />
        <Pill label={t("import.unchanged", { number: format.number(unchanged) })} />
      </Row>
      {notes.map((note) => (
        <Notice key={note} text={note} />
      ))}
      {changes.length === 0 ? (
        <Notice text={t("import.nothingToDo")} />
      ) : (
        <Section title={t("import.changes")}>
          <RowGroup>
            {changes.map((change) => (
              <ChangeRow key={change.line} {...change} />
            ))}
          </RowGroup>
          <Unlisted count={created + updated - changes.length} />
        </Section>
      )}
    </>
  );
}
