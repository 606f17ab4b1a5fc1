import { hash } from "node:crypto";
import type { Translatable } from "@business-messaging/contract";
import type { TranslationRow } from "../../db/tables/translation";
import type { SourceText } from "../translations";

/** A text that this node has claimed, to translate into some languages. */
export interface Job extends Required<SourceText> {
  sourceHash: string;
  claim: string;
  isLive: boolean;
  targets: { language: string; attempts: number; wasAnnounced: boolean }[];
}

/** How long a claim holds. A node renews its own, so this is how long a dead node's work waits. */
export const claimMs = 15_000;

export function hashSource({ body, sourceLang }: Pick<SourceText, "body" | "sourceLang">): string {
  return hash("sha256", `${sourceLang} ${body}`, "base64url").slice(0, 16);
}

export function toTranslatable(
  { body, sourceLang }: Pick<SourceText, "body" | "sourceLang">,
  { language, text, rough, failure }: Pick<TranslationRow, "language" | "text" | "rough" | "failure">,
): Translatable {
  if (text === null)
    return { body, sourceLang, translations: {}, translationState: failure ? "unavailable" : "pending" };
  return {
    body,
    sourceLang,
    translations: { [language]: text },
    translationState: "done",
    ...(rough ? { rough: true } : {}),
  };
}
