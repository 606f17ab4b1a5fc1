import { useTranslation } from "react-i18next";
import { confirm } from "@/components/ui";
import { signOut } from "@/core/auth/session-actions";
import { useUnsentCount } from "@/core/outbox/useUnsentCount";
import { useAppDispatch } from "@/store/hooks";

/** Signs out, after a warning if that would lose unsent messages. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation("profile");
  const dispatch = useAppDispatch();
  const count = useUnsentCount();
  return async () => {
    const warning = {
      title: t("unsent.title"),
      message: t("unsent.message", { count }),
      confirmLabel: t("signOut"),
      destructive: true,
    };
    if (count === 0 || (await confirm(warning))) await dispatch(signOut());
  };
}
