import { setImmediate as nextTurn } from "node:timers/promises";
import type { TranslationFailure, TranslationOutcome } from "@business-messaging/contract";
import { LRUCache } from "lru-cache";
import { chunked } from "../../platform/collections";
import type { SentenceEngine } from "../sentence-engine";
import type { Coverage, TranslationRequest, Translator } from "../translator";
import { batchSentences } from "./batcher";
import { splitIntoParts, type Part } from "./layout";
import { markers, replacePieces, type Masked, type Piece } from "./pieces";
import { protect } from "./protect";
import { translateReply } from "./replies";
import { capitalise, writingOf } from "./scripts";
import { translateSentence, type Hop } from "./sentence";
import { isLabel, tidy, type Tidied } from "./tidy";

export interface TextTranslatorOptions {
  models: SentenceEngine;
  apertium?: SentenceEngine;
  /** Benchmarks turn the quick replies off. */
  usesQuickReplies?: boolean;
  /** The cache's size in characters; 0 for no cache. */
  cacheSize?: number;
  onEngineError?(error: unknown): void;
}

interface Step {
  engine: SentenceEngine;
  from: string;
  to: string;
}

/** Pieces are kept by position, so nothing of a glossary's wording is ever in the cache. */
interface CachedSentence {
  text: string;
  order: number[];
}

class Untranslatable extends Error {
  constructor(readonly reason: TranslationFailure) {
    super(reason);
  }
}

const pivot = "en";
/** Hundreds of short lines, prepared and checked all at once, would hold up the event loop. */
const partsPerTurn = 60;

/** Puts back the house terms that have no fixed wording in any of these languages, for the model to translate. */
function releaseTerms(sentence: Masked, languages: string[], write: (term: Piece) => string): Masked {
  const isReleased = ({ wordings }: Piece): boolean =>
    !!wordings && !languages.some((language) => wordings.has(language));
  if (!sentence.pieces.some(isReleased)) return sentence;
  return {
    text: replacePieces(sentence, (piece) => (isReleased(piece) ? write(piece) : markers[piece.kind])),
    pieces: sentence.pieces.filter((piece) => !isReleased(piece)),
  };
}

function writeSentence(translation: Masked, style: Tidied, language: string): string {
  return replacePieces(
    { ...translation, text: style.restyle(translation.text, language) },
    (piece, offset) => {
      const wording = piece.wordings?.get(language);
      if (wording === undefined) return piece.text;
      if (style.isShouted) return wording.toLocaleUpperCase(language);
      return offset === 0 && style.isCapitalised ? capitalise(wording) : wording;
    },
  );
}

/** Chinese and Japanese put no space between sentences; other languages need one. */
function joinParts(texts: string[], parts: Part[], language: string): string {
  const { isUnspaced } = writingOf(language);
  return texts
    .map((text, position) => {
      const followsSentence = parts[position - 1]?.isSentence;
      if (isUnspaced)
        return text === " " &&
          followsSentence &&
          /[。！？]$/.test(texts[position - 1]!) &&
          parts[position + 1]?.isSentence
          ? ""
          : text;
      return followsSentence && parts[position]!.isSentence ? ` ${text}` : text;
    })
    .join("");
}

export function createTextTranslator(options: TextTranslatorOptions): Translator {
  const { models, apertium, usesQuickReplies = true, cacheSize = 4_000_000 } = options;
  const cache =
    cacheSize > 0
      ? new LRUCache<string, CachedSentence>({
          maxSize: cacheSize,
          sizeCalculation: ({ text }, key) => key.length + text.length + 64,
        })
      : undefined;

  // The model engine batches across requests by itself. Apertium pays for each call, so its requests share them.
  const roughHops = new Map<string, Hop>();

  function stepsBetween(from: string, to: string): Step[] {
    if (models.supports(from, to)) return [{ engine: models, from, to }];
    if (models.supports(from, pivot) && models.supports(pivot, to)) {
      return [
        { engine: models, from, to: pivot },
        { engine: models, from: pivot, to },
      ];
    }
    return apertium?.supports(from, to) ? [{ engine: apertium, from, to }] : [];
  }

  function coverage(from: string, to: string): Coverage {
    const [step] = stepsBetween(from, to);
    return !step ? "none" : step.engine === models ? "model" : "rough";
  }

  /** Within one request, a sentence takes each step once, however many languages lie beyond it. */
  function createStepper({
    terminology,
    priority,
  }: TranslationRequest): (sentence: Masked, step: Step) => Promise<Masked> {
    const modelHops = new Map<string, Hop>();
    const started = new Map<string, Promise<CachedSentence>>();

    async function run(sentence: Masked, hop: Hop, key: string): Promise<CachedSentence> {
      const translation = await translateSentence(sentence, hop);
      if (!translation) throw new Untranslatable("failed_checks");
      const result = {
        text: translation.text,
        order: translation.pieces.map((piece) => sentence.pieces.indexOf(piece)),
      };
      cache?.set(key, result);
      return result;
    }

    return async (sentence, { engine, from, to }) => {
      const isRough = engine !== models;
      const hops = isRough ? roughHops : modelHops;
      const hopKey = `${from} ${to} ${priority}`;
      if (!hops.has(hopKey))
        hops.set(hopKey, { from, to, isRough, run: batchSentences(engine, { from, to, priority }) });
      const key = [
        terminology.scope,
        from,
        to,
        isRough,
        sentence.text,
        ...sentence.pieces.map(({ text }) => text),
      ].join("\n");
      let result = cache?.get(key);
      if (!result) {
        if (!started.has(key)) started.set(key, run(sentence, hops.get(hopKey)!, key));
        result = await started.get(key)!;
      }
      return { text: result.text, pieces: result.order.map((position) => sentence.pieces[position]!) };
    };
  }

  async function translate(request: TranslationRequest): Promise<Map<string, TranslationOutcome>> {
    const { text, from, terminology } = request;
    const parts = splitIntoParts(protect(text, terminology, from), from);
    const take = createStepper(request);

    async function translateInto(to: string): Promise<TranslationOutcome> {
      const steps = stepsBetween(from, to);
      let rough = false;

      async function translatePart(part: Part): Promise<string> {
        if (!part.isSentence || isLabel(part.text, from)) {
          const reply = part.isSentence && usesQuickReplies ? translateReply(part.text, from, to) : undefined;
          return reply?.slice(0, -1) ?? replacePieces(part, (piece) => piece.text);
        }
        const released = releaseTerms(part, [to, ...steps.map((step) => step.to)], (term) => term.text);
        const tidied = tidy(released.text, from);
        const reply = usesQuickReplies ? translateReply(tidied.text, from, to) : undefined;
        if (reply) return writeSentence({ text: reply, pieces: released.pieces }, tidied, to);

        let sentence: Masked = { text: tidied.text, pieces: released.pieces };
        if (steps.length === 0 && /\p{L}/u.test(sentence.text)) throw new Untranslatable("no_model");
        for (const step of steps) {
          // A term with an English wording only is put into English, and left to the second model from there.
          const input = releaseTerms(
            sentence,
            [step.to, to],
            (term) => term.wordings?.get(step.from) ?? term.text,
          );
          sentence = await take(input, step);
          rough ||= step.engine !== models;
        }
        return writeSentence(sentence, tidied, to);
      }

      try {
        const texts: string[] = [];
        for (const slice of chunked(parts, partsPerTurn)) {
          if (texts.length > 0) await nextTurn();
          texts.push(...(await Promise.all(slice.map(translatePart))));
        }
        return { ok: true, text: joinParts(texts, parts, to), rough };
      } catch (error) {
        if (error instanceof Untranslatable) return { ok: false, reason: error.reason };
        options.onEngineError?.(error);
        return { ok: false, reason: "engine_error" };
      }
    }

    return new Map(await Promise.all(request.to.map(async (to) => [to, await translateInto(to)] as const)));
  }

  return {
    coverage,
    translate,
    close: async () => void (await Promise.all([models.close(), apertium?.close()])),
  };
}
