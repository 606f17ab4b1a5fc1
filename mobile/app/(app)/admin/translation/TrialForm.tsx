import { translationTrialSchema } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Form, Notice, PickerField, Pill, Row, SubmitButton, Text, TextField } from "@/components/ui";
import { languageOptions } from "@/core/i18n";
import { makeStyles, radius, space } from "@/core/theme";
import { translationApi } from "@/services/translation";

/** Shows what readers would get, glossary and checks included. */
export function TrialForm({ languages }: { languages: string[] }): ReactNode {
  const { t } = useTranslation("translation");
  const styles = useStyles();
  const [translate, { data: outcome }] = translationApi.useTryTranslationMutation();
  const [to = "en", from = to === "en" ? "es" : "en"] = languages;
  return (
    <>
      <Form
        guard={false}
        schema={translationTrialSchema}
        initialValues={{ text: "", from, to }}
        onSubmit={(trial) => translate(trial).unwrap()}
      >
        <Row gap={space.md} style={styles.pair}>
          {(["from", "to"] as const).map((name) => (
            <View key={name} style={styles.half}>
              <PickerField name={name} label={t(`trial.${name}`)} options={languageOptions} />
            </View>
          ))}
        </Row>
        <TextField name="text" label={t("trial.text")} />
        <SubmitButton variant="soft" label={t("trial.submit")} />
      </Form>
      {outcome?.ok === false && <Notice tone="amber" text={t(`trial.failed.${outcome.reason}`)} />}
      {outcome?.ok && (
        <View style={styles.result}>
          <Text variant="message" role="status" aria-live="polite" directionFrom={outcome.text} selectable>
            {outcome.text}
          </Text>
          {outcome.rough && (
            <Row>
              <Pill tone="amber" label={t("support.rough")} />
            </Row>
          )}
        </View>
      )}
    </>
  );
}

const useStyles = makeStyles(({ tones }) => ({
  pair: { alignItems: "flex-start" },
  half: { flex: 1 },
  result: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.field,
    backgroundColor: tones.neutral.fill,
  },
}));
