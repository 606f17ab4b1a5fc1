import type { TranslationStatus } from "@business-messaging/contract";
import { useIsFocused } from "@react-navigation/native";
import { translationApi } from "@/services/translation";

const installPollMs = 500;
const idlePollMs = 10_000;

interface StatusQuery {
  data?: TranslationStatus;
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** The server's languages and models, followed closely while one is being installed. */
export function useTranslationStatus(): StatusQuery {
  const { data } = translationApi.endpoints.translationStatus.useQueryState();
  const isInstalling = Object.values(data?.installs ?? {}).some(({ state }) => state === "installing");
  const pollMs = isInstalling ? installPollMs : idlePollMs;
  return translationApi.useTranslationStatusQuery(undefined, {
    pollingInterval: useIsFocused() ? pollMs : 0,
  });
}
