import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice, toastError } from "@/components/ui";
import { askPermission, readPermission } from "@/core/notifications/system-notifications";
import type { Permission } from "@/core/notifications/system-types";
import { useAppSelector } from "@/store/hooks";

/** Says so when the device will not show notifications outside the app. */
export function PermissionNotice(): ReactNode {
  const { t } = useTranslation("notifications");
  const [permission, setPermission] = useState<Permission>("granted");
  // It may have been changed in the device's settings meanwhile.
  const inForeground = useAppSelector((state) => state.connection.inForeground);
  useEffect(() => void readPermission().then(setPermission, toastError), [inForeground]);

  if (permission === "granted") return null;
  const allow = {
    label: t("permission.allow"),
    onPress: () => askPermission().then(setPermission, toastError),
  };
  return (
    <Notice text={t(`permission.${permission}`)} action={permission === "askable" ? allow : undefined} />
  );
}
