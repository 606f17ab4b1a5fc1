import { foldText } from "@business-messaging/contract";
import ar from "@business-messaging/contract/locales/ar/replies.json";
import de from "@business-messaging/contract/locales/de/replies.json";
import en from "@business-messaging/contract/locales/en/replies.json";
import es from "@business-messaging/contract/locales/es/replies.json";
import fr from "@business-messaging/contract/locales/fr/replies.json";
import hi from "@business-messaging/contract/locales/hi/replies.json";
import pt from "@business-messaging/contract/locales/pt/replies.json";
import ru from "@business-messaging/contract/locales/ru/replies.json";
import vi from "@business-messaging/contract/locales/vi/replies.json";
import zh from "@business-messaging/contract/locales/zh/replies.json";
import { markers } from "./pieces";

export type ReplyKey = keyof typeof en;

const catalogues = new Map<string, Record<ReplyKey, string>>(
  Object.entries({ ar, de, en, es, fr, hi, pt, ru, vi, zh }),
);

/** Other common ways to type the same replies. */
const variants: Record<string, Partial<Record<ReplyKey, string>>> = {
  en: {
    yes: "yeah|yep|yup",
    no: "nope",
    ok: "okay|k",
    thanks: "thanks",
    onMyWay: "I'm on my way",
    runningLate: "I'm running late",
    onIt: "on it",
    cannotMakeIt: "can't make it",
    goodJob: "great job|nice work|well done",
    congratulations: "congrats",
    hello: "hi|hey",
  },
  es: {
    ok: "ok|vale|dale",
    onMyWay: "en camino|ya voy|voy para allá",
    runningLate: "voy tarde|llego tarde",
    done: "listo",
    sorry: "perdón",
  },
  fr: {
    ok: "ok|dac",
    onMyWay: "en route|j'arrive",
    done: "fait",
    sorry: "désolé|désolée",
    gotIt: "bien reçu",
  },
  pt: {
    ok: "ok|beleza|está bom",
    thanks: "obrigada|valeu",
    onMyWay: "a caminho|estou indo",
    runningLate: "estou atrasado|estou atrasada",
    done: "pronto",
    gotIt: "entendi",
    sorry: "desculpa",
    hello: "oi",
  },
  de: { ok: "ok", onMyWay: "unterwegs", done: "fertig" },
  ru: { ok: "ок|ладно", hello: "привет", runningLate: "опаздываю" },
  zh: { ok: "好", yes: "是|对", gotIt: "收到" },
};

/** Any reply may be followed by a comma and a name. These need no comma: "Thanks Rosa", but not "No Rosa". */
const greetings = new Set<ReplyKey>([
  "thanks",
  "hello",
  "goodMorning",
  "goodJob",
  "congratulations",
  "sorry",
  "bye",
  "ok",
]);
const addressed = new RegExp(`(?:,? [${markers.mention}${markers.person}])+(?=[.!。।]$)`);

const longestReply = 48;
const asks = (text: string): boolean => /[?？؟]/.test(text);

/** Accents may be left off, except in Vietnamese, where they tell most words apart. */
function keyOf(text: string, language: string): string {
  const folded = language === "vi" ? text.normalize().toLowerCase() : foldText(text);
  return folded.replace(/[\s.,!?¿¡'’…。！？؟।]/g, "");
}

const indexes = new Map(
  [...catalogues].map(([language, catalogue]) => {
    const wordings = [...Object.entries(catalogue), ...Object.entries(variants[language] ?? {})];
    const entries = wordings.flatMap(([key, list]) =>
      list.split("|").map((text) => [keyOf(text, language), key as ReplyKey] as const),
    );
    return [language, new Map(entries)];
  }),
);

export function findReply(sentence: string, language: string): ReplyKey | undefined {
  if (sentence.length > longestReply) return undefined;
  const key = indexes.get(language)?.get(keyOf(sentence, language));
  // "Done?" is not "Done".
  return key && (!asks(sentence) || asks(en[key])) ? key : undefined;
}

/** The catalogue's wording for a sentence that is one of the quick replies, ending as that sentence does. */
export function translateReply(sentence: string, from: string, to: string): string | undefined {
  const [addressee = ""] = addressed.exec(sentence) ?? [];
  const key = findReply(sentence.replace(addressed, ""), from);
  const reply = key && catalogues.get(to)?.[key];
  if (!reply || asks(reply)) return addressee ? undefined : reply;
  if (addressee && !addressee.startsWith(",") && !greetings.has(key)) return undefined;
  const wording = reply + addressee;
  if (/[!！]$/.test(sentence)) return `${to === "es" ? "¡" : ""}${wording}${to === "zh" ? "！" : "!"}`;
  return wording + (to === "zh" ? "。" : to === "hi" ? "।" : ".");
}
