import type { LanguageSupport, LanguageUse } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, ListRow, Pill, QueryView, RowGroup, Screen, Section } from "@/components/ui";
import { languageName, useFormat } from "@/core/i18n";
import { useTranslationStatus } from "@/hooks/useTranslationStatus";
import { StaffLanguages } from "./StaffLanguages";
import { languagesInUse, supportOf, supportTones } from "./support";
import { TrialForm } from "./TrialForm";

const failureKinds = ["no_model", "engine_error", "failed_checks"] as const;

function LanguageRow({ use, support }: { use: LanguageUse; support: LanguageSupport }): ReactNode {
  const { t } = useTranslation("translation");
  const { number } = useFormat();
  const facts = [
    t("members", { number: number(use.memberCount) }),
    ...(use.backlog > 0 ? [t("backlog", { number: number(use.backlog) })] : []),
    ...failureKinds
      .filter((kind) => use.failures[kind] > 0)
      .map((kind) => t(`failures.${kind}`, { number: number(use.failures[kind]) })),
  ];
  return (
    <ListRow
      testID={`language-${use.language}`}
      title={languageName(use.language)}
      subtitle={facts.join("\n")}
      trailing={<Pill label={t(`support.${support}`)} tone={supportTones[support]} style={styles.pill} />}
    />
  );
}

export function LanguagesScreen(): ReactNode {
  const { t } = useTranslation("translation");
  const query = useTranslationStatus();
  return (
    <Screen onRefresh={query.refetch}>
      <QueryView query={query}>
        {(status) => (
          <>
            <Section title={t("languagesInUse")}>
              <RowGroup>
                {status.inUse.map((use) => (
                  <LanguageRow key={use.language} use={use} support={supportOf(status, use.language)} />
                ))}
              </RowGroup>
              <Card>
                <StaffLanguages />
              </Card>
            </Section>
            <Section title={t("trial.title")}>
              <Card>
                <TrialForm languages={languagesInUse(status)} />
              </Card>
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ pill: { maxWidth: "50%" } });
