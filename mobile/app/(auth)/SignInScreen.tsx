import { codeSchema, loginSchema, yup } from "@business-messaging/contract";
import { useFormikContext } from "formik";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Divider } from "react-native-paper";
import {
  Button,
  EmailField,
  Form,
  Notice,
  PasswordField,
  Row,
  SubmitButton,
  Text,
  TextField,
} from "@/components/ui";
import { deviceName } from "@/core/auth/device-name";
import { canChooseServer, defaultServerUrl } from "@/core/auth/server-address";
import { startSession } from "@/core/auth/session-actions";
import { errorText } from "@/core/i18n";
import { space } from "@/core/theme";
import { failureOf } from "@/services/api";
import { logIn, redeemCode, requestCode } from "@/services/auth";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { EntryLayout } from "./EntryLayout";
import { ServerStep } from "./ServerStep";

const withCodeSchema = codeSchema.shape({ code: (codeSchema.fields.code as yup.StringSchema).required() });

interface Attempt {
  email: string;
  password?: string;
  code?: string;
}

function CodeRequest(): ReactNode {
  const { t } = useTranslation("auth");
  const form = useFormikContext<Attempt>();
  const [isAsking, setAsking] = useState(false);
  const [answer, setAnswer] = useState<{ email: string; byEmail: boolean } | { error: unknown }>();

  async function ask(): Promise<void> {
    setAsking(true);
    try {
      const { email } = await codeSchema.validate({ email: form.values.email });
      setAnswer({ email, ...(await requestCode(email)) });
    } catch (error) {
      setAnswer({ error: yup.ValidationError.isError(error) ? { code: "not_an_email" } : failureOf(error) });
    }
    setAsking(false);
  }

  return (
    <>
      <Button variant="soft" icon="mail-outline" label={t("code.request")} loading={isAsking} onPress={ask} />
      {answer &&
        ("error" in answer ? (
          <Notice tone="red" text={errorText(answer.error)} />
        ) : (
          <Notice
            tone={answer.byEmail ? "green" : "amber"}
            text={answer.byEmail ? t("code.sent", { email: answer.email }) : t("code.askAdmin")}
          />
        ))}
    </>
  );
}

export function SignInScreen(): ReactNode {
  const { t } = useTranslation("auth");
  const dispatch = useAppDispatch();
  const serverUrl = useAppSelector((state) => state.preferences.serverUrl) ?? defaultServerUrl();
  const hasSessionEnded = useAppSelector((state) => state.session.status === "ended");
  const [withCode, setWithCode] = useState(false);
  const [isChangingServer, setChangingServer] = useState(false);

  if (!serverUrl || isChangingServer)
    return <ServerStep current={serverUrl} onDone={() => setChangingServer(false)} />;

  async function signIn({ email, password = "", code = "" }: Attempt): Promise<void> {
    const attempt = { email, device: deviceName };
    const answer = await (withCode ? redeemCode({ ...attempt, code }) : logIn({ ...attempt, password }));
    await dispatch(startSession(answer, withCode ? "code" : "password"));
  }

  const changeServer = canChooseServer && (
    <Button
      variant="text"
      label={t("server.change", { host: new URL(serverUrl).host })}
      onPress={() => setChangingServer(true)}
    />
  );

  return (
    <EntryLayout title={t("signIn")} hint={t(withCode ? "code.hint" : "passwordHint")} footer={changeServer}>
      {hasSessionEnded && <Notice tone="amber" text={t("sessionEnded")} />}
      <Form<Attempt, Attempt>
        guard={false}
        schema={withCode ? withCodeSchema : loginSchema}
        initialValues={{ email: "" }}
        onSubmit={signIn}
      >
        {(form) => (
          <>
            <EmailField name="email" label={t("email")} autoComplete="username" />
            {withCode ? (
              <>
                <CodeRequest />
                <TextField
                  name="code"
                  label={t("code.label")}
                  autoComplete="one-time-code"
                  autoCapitalize="characters"
                  autoCorrect={false}
                />
              </>
            ) : (
              <PasswordField name="password" label={t("password")} autoComplete="current-password" />
            )}
            <SubmitButton label={t("signIn")} />
            <Row gap={space.md}>
              <Divider style={styles.rule} />
              <Text variant="caption" color="muted">
                {t("or")}
              </Text>
              <Divider style={styles.rule} />
            </Row>
            <Button
              variant="secondary"
              icon={withCode ? "key-outline" : "keypad-outline"}
              label={t(withCode ? "usePassword" : "useCode")}
              onPress={() => {
                setWithCode(!withCode);
                form.resetForm({ values: { email: form.values.email } });
              }}
            />
          </>
        )}
      </Form>
    </EntryLayout>
  );
}

const styles = StyleSheet.create({ rule: { flex: 1 } });
