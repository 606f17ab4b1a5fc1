import type {
  GlossaryChange,
  GlossaryEntry,
  ModelOffers,
  NameCorrection,
  Page,
  TranslatedName,
  TranslationOutcome,
  TranslationStatus,
  TranslationTrial,
} from "@business-messaging/contract";
import { paged, serverApi, type Cursor } from "./api-queries";

export const translationApi = serverApi
  .enhanceEndpoints({ addTagTypes: ["TranslationStatus", "Glossary", "TranslatedName"] })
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
      glossary: build.infiniteQuery<Page<GlossaryEntry>, string, Cursor>({
        ...paged((q: string) => ({ url: "/admin/glossary", params: { q } })),
        providesTags: ["Glossary"],
      }),
      saveGlossaryEntry: build.mutation<GlossaryEntry, GlossaryChange & { id?: string }>({
        query: ({ id, ...data }) => ({
          url: id ? `/admin/glossary/${id}` : "/admin/glossary",
          method: id ? "PATCH" : "POST",
          data,
        }),
        invalidatesTags: ["Glossary"],
      }),
      deleteGlossaryEntry: build.mutation<void, string>({
        query: (id) => ({ url: `/admin/glossary/${id}`, method: "DELETE" }),
        invalidatesTags: ["Glossary"],
      }),
      translatedNames: build.infiniteQuery<Page<TranslatedName>, string, Cursor>({
        ...paged((q: string) => ({ url: "/admin/translation/names", params: { q } })),
        providesTags: ["TranslatedName"],
      }),
      correctName: build.mutation<TranslatedName, NameCorrection & { id: string }>({
        query: ({ id, ...data }) => ({ url: `/admin/translation/names/${id}`, method: "PATCH", data }),
        invalidatesTags: ["TranslatedName"],
      }),
    }),
  });
