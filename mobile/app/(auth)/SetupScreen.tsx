import { newOrganizationSchema, type NewOrganization } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  EmailField,
  Form,
  Notice,
  PasswordField,
  PickerField,
  SubmitButton,
  TextField,
  TimeZoneField,
  deviceTimeZone,
} from "@/components/ui";
import { deviceName } from "@/core/auth/device-name";
import { startSession } from "@/core/auth/session-actions";
import { errorText, languageOptions } from "@/core/i18n";
import { replace, type ScreenProps } from "@/core/navigation";
import { setUp } from "@/services/auth";
import { useAppDispatch } from "@/store/hooks";
import { EntryLayout } from "./EntryLayout";

/** Opened by the one-time link that a server with no organization prints. */
export function SetupScreen({ route }: ScreenProps<"Setup">): ReactNode {
  const { t, i18n } = useTranslation("auth");
  const dispatch = useAppDispatch();
  const token = route.params.token ?? "";

  async function create(organization: NewOrganization): Promise<void> {
    await dispatch(startSession(await setUp({ ...organization, token, device: deviceName }), "setup"));
  }

  const signInInstead = (
    <Button variant="text" label={t("setup.signInInstead")} onPress={() => replace("SignIn")} />
  );
  return (
    <EntryLayout title={t("setup.title")} hint={t("setup.hint")} footer={signInInstead}>
      {token ? (
        <Form
          guard={false}
          schema={newOrganizationSchema}
          initialValues={{
            name: "",
            adminName: "",
            adminEmail: "",
            password: "",
            language: i18n.language,
            timeZone: deviceTimeZone(),
          }}
          onSubmit={create}
        >
          <TextField name="name" label={t("setup.name")} autoComplete="organization" autoCapitalize="words" />
          <TextField
            name="adminName"
            label={t("setup.adminName")}
            autoComplete="name"
            autoCapitalize="words"
          />
          <EmailField name="adminEmail" label={t("email")} autoComplete="username" />
          <PasswordField name="password" label={t("password")} hint={t("newPassword.rule")} />
          <PickerField name="language" label={t("setup.language")} options={languageOptions} />
          <TimeZoneField name="timeZone" label={t("setup.timeZone")} />
          <SubmitButton label={t("setup.submit")} />
        </Form>
      ) : (
        <Notice tone="red" text={errorText({ code: "setup_link_invalid" })} />
      )}
    </EntryLayout>
  );
}
