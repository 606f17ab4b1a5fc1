import { importEncodings, type ImportOptions, type ImportProblems } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { ImportProblemList, ImportSummary } from "@/components/admin/ImportOutcome";
import {
  Button,
  Card,
  ListRow,
  LoadingState,
  Notice,
  RowGroup,
  Screen,
  Section,
  Select,
  SwitchRow,
  Text,
  toast,
  toastError,
} from "@/components/ui";
import { errorText, languageName } from "@/core/i18n";
import { replace } from "@/core/navigation";
import { useDirectory } from "@/hooks/useDirectory";
import { useStaffImport, type ImportAttempt } from "@/hooks/useStaffImport";
import { ApiError } from "@/services/api";
import { pickStaffFile } from "@/services/staff-import";

/** A header in the admin's language, which the server reads too, over a row with the company's own names. */
function useExampleFile(): string {
  const { t, i18n } = useTranslation("admin");
  const { roles = [], locations = [], departments = [] } = useDirectory() ?? {};
  const cells = [
    [t("import.fields.name"), "Ana"],
    [t("users.email"), "ana@example.com"],
    [t("import.fields.roles"), roles[0]?.name],
    [t("import.fields.location"), locations[0]?.name],
    [t("import.fields.department"), departments[0]?.name],
    [t("import.fields.language"), languageName(i18n.language)],
  ];
  return [0, 1].map((row) => cells.map((column) => column[row]).join(",")).join("\n");
}

export function ImportScreen(): ReactNode {
  const { t } = useTranslation("admin");
  const [attempt, send] = useStaffImport();
  const example = useExampleFile();

  async function choose(): Promise<void> {
    try {
      const file = await pickStaffFile();
      if (file)
        await send(file, { preview: true, encoding: "utf-8", addMissing: attempt?.options.addMissing });
    } catch (error) {
      if (error instanceof ApiError) toastError(error);
      else toast(t("import.unreadable"), { isError: true });
    }
  }

  if (!attempt) {
    return (
      <Screen footer={<Button icon="document-outline" label={t("import.choose")} onPress={choose} />}>
        <Card>
          <Text variant="message">{t("import.intro")}</Text>
          <Text color="muted">{t("import.columnsHint")}</Text>
        </Card>
        <Section title={t("import.exampleTitle")}>
          <Card>
            <ScrollView horizontal tabIndex={0}>
              <Text variant="caption" selectable directionFrom={example}>
                {example}
              </Text>
            </ScrollView>
          </Card>
        </Section>
      </Screen>
    );
  }

  const { file, options, report, failure } = attempt;
  const resend = (changes: Partial<ImportOptions>) => send(file, { ...options, preview: true, ...changes });
  const count = report ? report.created + report.updated : 0;
  const isImporting = !options.preview && !report && !failure;
  const footer = (
    <>
      {count > 0 && !report?.applied && (
        <Button label={t("import.apply", { count })} onPress={() => resend({ preview: false })} />
      )}
      {report?.applied && report.created > 0 && (
        <Button icon="key-outline" label={t("codes.make")} onPress={() => replace("AdminCodes")} />
      )}
      <Button variant="secondary" label={t("import.chooseAnother")} disabled={isImporting} onPress={choose} />
    </>
  );
  return (
    <Screen footer={footer}>
      {report?.applied ? (
        <Notice tone="green" text={t("import.done")} />
      ) : (
        !isImporting && <FileOptions {...attempt} onChange={resend} />
      )}
      {report ? <ImportSummary report={report} /> : <Refused {...attempt} onRetry={() => resend({})} />}
    </Screen>
  );
}

function FileOptions({
  file,
  options,
  failure,
  onChange,
}: ImportAttempt & { onChange: (changes: Partial<ImportOptions>) => void }): ReactNode {
  const { t } = useTranslation("admin");
  return (
    <>
      <RowGroup>
        <ListRow icon="document-text-outline" title={file.name} />
        <SwitchRow
          title={t("import.addMissing")}
          subtitle={t("import.addMissingHint")}
          value={options.addMissing ?? false}
          onChange={(addMissing) => onChange({ addMissing })}
        />
      </RowGroup>
      {(failure?.code === "import_wrong_encoding" || options.encoding !== "utf-8") && (
        <Select
          label={t("import.encoding")}
          hint={failure ? undefined : t("import.encodingHint")}
          options={importEncodings.map((value) => ({ value, label: t(`import.encodings.${value}`) }))}
          values={[options.encoding]}
          onChange={([encoding]) => onChange({ encoding: encoding as ImportOptions["encoding"] })}
        />
      )}
    </>
  );
}

function Refused({ failure, onRetry }: ImportAttempt & { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  if (!failure) return <LoadingState />;
  if (failure.code === "import_invalid")
    return <ImportProblemList {...(failure as unknown as ImportProblems)} />;
  const retry = failure.code.startsWith("import_")
    ? undefined
    : { label: t("actions.retry"), onPress: onRetry };
  return <Notice tone="red" text={errorText(failure)} action={retry} />;
}
