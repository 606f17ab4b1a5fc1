import { changePasswordSchema } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Form, PasswordField, SubmitButton } from "@/components/ui";
import { changeMyPassword } from "@/core/auth/session-actions";
import { useSignOut } from "@/hooks/useSignOut";
import { useAppDispatch } from "@/store/hooks";
import { EntryLayout } from "./EntryLayout";

/** Follows a first sign-in code, which works only once. */
export function ChoosePasswordScreen(): ReactNode {
  const { t } = useTranslation(["auth", "profile"]);
  const dispatch = useAppDispatch();
  const signOut = useSignOut();
  return (
    <EntryLayout
      title={t("newPassword.title")}
      hint={t("newPassword.hint")}
      footer={<Button variant="text" label={t("profile:signOut")} onPress={signOut} />}
    >
      <Form
        guard={false}
        schema={changePasswordSchema}
        initialValues={{ password: "" }}
        onSubmit={(values) => dispatch(changeMyPassword(values))}
      >
        <PasswordField
          name="password"
          label={t("newPassword.label")}
          hint={t("newPassword.rule")}
          autoFocus
        />
        <SubmitButton label={t("newPassword.submit")} />
      </Form>
    </EntryLayout>
  );
}
