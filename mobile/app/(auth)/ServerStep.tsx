import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Input } from "@/components/ui";
import { parseServerUrl } from "@/core/auth/server-address";
import { errorText } from "@/core/i18n";
import { checkServer } from "@/services/auth";
import { useAppDispatch } from "@/store/hooks";
import { preferencesChanged } from "@/store/preferences";
import { EntryLayout } from "./EntryLayout";

/** Where a phone is pointed at its company's server. */
export function ServerStep({ current, onDone }: { current: string | null; onDone: () => void }): ReactNode {
  const { t } = useTranslation(["auth", "common"]);
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState(current ?? "");
  const [error, setError] = useState<string>();
  const [isChecking, setChecking] = useState(false);

  async function connect(): Promise<void> {
    const serverUrl = parseServerUrl(typed);
    if (!serverUrl) return setError(t("server.invalid"));
    setChecking(true);
    try {
      await checkServer(serverUrl);
      dispatch(preferencesChanged({ serverUrl }));
      onDone();
    } catch (failure) {
      setError(errorText(failure));
    }
    setChecking(false);
  }

  const cancel = current && <Button variant="text" label={t("common:actions.cancel")} onPress={onDone} />;
  return (
    <EntryLayout title={t("server.title")} hint={t("server.hint")} footer={cancel}>
      <Input
        label={t("server.label")}
        value={typed}
        error={error}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={setTyped}
        onSubmitEditing={connect}
      />
      <Button label={t("common:actions.continue")} loading={isChecking} onPress={connect} />
    </EntryLayout>
  );
}
