import type {
  ModelOffers,
  TranslationOutcome,
  TranslationStatus,
  TranslationTrial,
} from "@business-messaging/contract";
import { serverApi } from "./api-queries";

export const translationApi = serverApi
  .enhanceEndpoints({ addTagTypes: ["TranslationStatus"] })
  .injectEndpoints({
    endpoints: (build) => ({
      translationStatus: build.query<TranslationStatus, void>({
        query: () => "/admin/translation/status",
        providesTags: ["TranslationStatus"],
      }),
      /** Makes the server call the model registry, so it runs only when an admin asks. */
      checkModelOffers: build.mutation<ModelOffers, string[]>({
        query: (languages) => ({ url: "/admin/translation/offers", method: "POST", data: { languages } }),
      }),
      installModels: build.mutation<TranslationStatus, string[]>({
        query: (languages) => ({ url: "/admin/translation/installs", method: "POST", data: { languages } }),
        invalidatesTags: ["TranslationStatus"],
      }),
      tryTranslation: build.mutation<TranslationOutcome, TranslationTrial>({
        query: (data) => ({ url: "/admin/translation/trials", method: "POST", data }),
      }),
    }),
  });
