import type {
  InstallFailureReason,
  ModelInstall,
  ModelOffer,
  TranslationStatus,
} from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Notice, ProgressBar, Row, Text } from "@/components/ui";
import { errorText, languageName, useFormat } from "@/core/i18n";
import { space } from "@/core/theme";
import { translationApi } from "@/services/translation";

interface ModelInstallerProps {
  status: TranslationStatus;
  /** Base tags that lack a model. */
  languages: string[];
}

function useSize(): (bytes: number) => string {
  const { t } = useTranslation("translation");
  const format = useFormat();
  return (bytes) => t("install.megabytes", { number: format.number(Math.ceil(bytes / 1e6)) });
}

function LanguageLine({ language, detail }: { language: string; detail: string }): ReactNode {
  return (
    <Row wrap style={styles.line}>
      <Text variant="strong">{languageName(language)}</Text>
      <Text color="muted">{detail}</Text>
    </Row>
  );
}

function Progress({
  language,
  install,
}: {
  language: string;
  install: ModelInstall & { state: "installing" };
}): ReactNode {
  const { t } = useTranslation("translation");
  const size = useSize();
  const { doneBytes, totalBytes } = install;
  return (
    <View style={styles.tight}>
      <LanguageLine
        language={language}
        detail={
          totalBytes > 0 ? t("install.progressOf", { done: size(doneBytes), total: size(totalBytes) }) : ""
        }
      />
      <ProgressBar
        value={doneBytes / totalBytes}
        label={t("install.progress", { language: languageName(language) })}
      />
    </View>
  );
}

function Offer({ offer }: { offer: ModelOffer }): ReactNode {
  const { t } = useTranslation("translation");
  const size = useSize()(offer.bytes);
  const isOneWay = offer.toEnglish === "none" || offer.fromEnglish === "none";
  const detail =
    offer.bytes === 0 ? t("install.notOffered") : isOneWay ? t("install.oneWay", { size }) : size;
  return <LanguageLine language={offer.language} detail={detail} />;
}

function Failure({ reason, source }: { reason: InstallFailureReason; source: string | null }): ReactNode {
  const { t } = useTranslation("translation");
  return (
    <>
      <Notice
        tone={reason === "disabled" ? "blue" : "red"}
        text={t(`install.failed.${reason}`, { source })}
      />
      <View style={styles.tight}>
        <Text variant="strong">{t("install.waysOn")}</Text>
        {(["mirror", "folder", "apertium"] as const).map((way) => (
          <Row key={way} style={styles.way}>
            <Text color="muted" aria-hidden>
              •
            </Text>
            <Text color="muted" style={styles.wayText}>
              {t(`install.${way}`)}
            </Text>
          </Row>
        ))}
      </View>
    </>
  );
}

/** Names the size and source of the missing models, installs them, and says how to go on after a failure. */
export function ModelInstaller({ status, languages }: ModelInstallerProps): ReactNode {
  const { t } = useTranslation(["translation", "common"]);
  const format = useFormat();
  const size = useSize();
  const [checkOffers, check] = translationApi.useCheckModelOffersMutation();
  const [install, installing] = translationApi.useInstallModelsMutation();
  if (languages.length === 0) return null;

  const { source, installs } = status;
  const progress = languages.flatMap((language) => {
    const state = installs[language];
    return state?.state === "installing" ? (
      <Progress key={language} language={language} install={state} />
    ) : (
      []
    );
  });
  if (progress.length > 0) return <View style={styles.column}>{progress}</View>;

  const answer = languages.every((language) => check.originalArgs?.includes(language))
    ? check.data
    : undefined;
  const offers = answer?.ok ? answer.offers.filter(({ language }) => languages.includes(language)) : [];
  const wanted = offers.filter(({ bytes }) => bytes > 0);
  const failedInstall = languages
    .map((language) => installs[language])
    .find((state) => state?.state === "failed");
  const failure = source === null ? "disabled" : answer?.ok === false ? answer.reason : failedInstall?.reason;
  const requestError = check.error ?? installing.error;

  return (
    <View style={styles.column}>
      {offers.length === 0 && (
        <Notice
          tone="amber"
          text={t("install.missing", { languages: format.list(languages.map(languageName)) })}
        />
      )}
      {offers.map((offer) => (
        <Offer key={offer.language} offer={offer} />
      ))}
      {wanted.length > 0 && (
        <Text color="muted">
          {t("install.total", { size: size(wanted.reduce((sum, { bytes }) => sum + bytes, 0)), source })}
        </Text>
      )}
      {failure && <Failure reason={failure} source={source} />}
      {requestError && <Notice tone="red" text={errorText(requestError)} />}
      {wanted.length > 0 && (
        <Button
          icon="download-outline"
          label={failure ? t("common:actions.retry") : t("install.start")}
          loading={installing.isLoading}
          onPress={() => install(wanted.map(({ language }) => language))}
        />
      )}
      {source !== null && offers.length === 0 && (
        <Button
          variant="secondary"
          label={failure ? t("common:actions.retry") : t("install.check")}
          loading={check.isLoading}
          onPress={() => checkOffers(languages)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.md },
  tight: { gap: space.xs },
  line: { justifyContent: "space-between" },
  way: { alignItems: "flex-start" },
  wayText: { flex: 1 },
});
