import { passwordField, userSchema, type User } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RecordsPage } from "@/components/admin";
import { AccountPanel } from "@/components/admin/AccountPanel";
import { Avatar, type PillProps } from "@/components/ui";
import { namesIn, optionsOf } from "@/core/admin/options";
import { languageName, useFormat } from "@/core/i18n";
import { useDirectory } from "@/hooks/useDirectory";
import { LanguageField } from "./translation/LanguageField";

/** A password field that is left blank sets no password. */
const editorSchema = userSchema.shape({
  password: passwordField.transform((password: string) => password || undefined),
});

export function UsersScreen(): ReactNode {
  const { t } = useTranslation("admin");
  const format = useFormat();
  const { roles, locations, departments, organization } = useDirectory() ?? {};
  const defaultLanguage = organization?.defaultLanguage ?? "en";

  function statusOf({ status, isAdmin }: User): PillProps | null {
    if (status === "deactivated") return { label: t("users.deactivated") };
    if (status === "locked") return { label: t("users.locked"), tone: "red", icon: "lock-closed" };
    return isAdmin ? { label: t("users.admin"), tone: "blue" } : null;
  }

  return (
    <RecordsPage<User>
      url="/admin/users"
      addLabel={t("users.add")}
      empty={{ icon: "people-outline", title: t("users.empty"), hint: t("users.emptyHint") }}
      leading={(user) => <Avatar name={user.displayName} size={40} />}
      status={statusOf}
      columns={[
        { label: t("users.name"), text: (user) => user.displayName, share: 3 },
        { label: t("users.email"), text: (user) => user.email, share: 4, wideOnly: true },
        {
          label: t("pages.roles.title"),
          text: (user) => format.list(namesIn(roles, user.roleIds)),
          share: 3,
        },
        {
          label: t("users.location"),
          text: (user) => namesIn(locations, [user.locationId]).join(),
          share: 2,
        },
        { label: t("users.language"), text: (user) => languageName(user.language), share: 2 },
      ]}
      editor={{
        schema: editorSchema,
        valuesOf: (user) => ({
          displayName: user?.displayName ?? "",
          email: user?.email ?? "",
          roleIds: user?.roleIds ?? [],
          locationId: user?.locationId ?? null,
          departmentId: user?.departmentId ?? null,
          language: user?.language ?? defaultLanguage,
          isAdmin: user?.isAdmin ?? false,
          password: "",
        }),
        fields: (user) => [
          {
            kind: "text",
            name: "displayName",
            label: t("users.name"),
            autoCapitalize: "words",
            autoComplete: "off",
          },
          { kind: "email", name: "email", label: t("users.email"), autoComplete: "off" },
          {
            kind: "custom",
            name: "language",
            element: <LanguageField name="language" label={t("users.defaultLanguage")} />,
          },
          { kind: "many", name: "roleIds", label: t("pages.roles.title"), options: optionsOf(roles) },
          {
            kind: "one",
            name: "locationId",
            label: t("users.location"),
            options: optionsOf(locations),
            optional: true,
          },
          {
            kind: "one",
            name: "departmentId",
            label: t("users.department"),
            hint: t("users.departmentHint"),
            options: optionsOf(departments),
            optional: true,
          },
          { kind: "switch", name: "isAdmin", label: t("users.admin"), hint: t("users.adminHint") },
          {
            kind: "password",
            name: "password",
            label: t(user ? "users.newPassword" : "users.firstPassword"),
            hint: t(user ? "users.newPasswordHint" : "users.firstPasswordHint"),
          },
        ],
        actions: (user) => <AccountPanel userId={user.id} />,
      }}
    />
  );
}
