import { changePasswordSchema } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Form, PasswordField, Sheet, SubmitButton, Text, toast } from "@/components/ui";
import { changeMyPassword } from "@/core/auth/session-actions";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

export function ChangePasswordSheet({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation(["profile", "auth"]);
  const dispatch = useAppDispatch();
  // Someone who forgot their password signs in with a code, and sets a new one here.
  const needsCurrent = useAppSelector(
    ({ session }) => session.method !== "code" && session.user?.hasPassword,
  );
  return (
    <Sheet visible={visible} title={t("changePassword")} onClose={onClose}>
      <Form
        schema={changePasswordSchema}
        initialValues={{ currentPassword: "", password: "" }}
        onSubmit={async ({ currentPassword, password }) => {
          await dispatch(changeMyPassword({ password, ...(needsCurrent && { currentPassword }) }));
          onClose();
          toast(t("passwordChanged"));
        }}
      >
        <Text color="muted">{t("changePasswordHint")}</Text>
        {needsCurrent && (
          <PasswordField
            name="currentPassword"
            label={t("auth:newPassword.current")}
            autoComplete="current-password"
          />
        )}
        <PasswordField
          name="password"
          label={t("auth:newPassword.label")}
          hint={t("auth:newPassword.rule")}
        />
        <SubmitButton label={t("auth:newPassword.submit")} />
      </Form>
    </Sheet>
  );
}
