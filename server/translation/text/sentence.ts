import { findFault, withoutPadding, type Fault } from "./checks";
import { anyMarker, markers, type Masked } from "./pieces";
import { hasLetters, wordsOf, writingOf } from "./scripts";
import { disguiseSentence, type Disguise } from "./stand-ins";

/** One direction of one engine. */
export interface Hop {
  from: string;
  to: string;
  isRough: boolean;
  run(sentence: string): Promise<string | null>;
}

interface Way extends Disguise {
  framing: keyof typeof framings;
}

/** Ways to present a sentence, in the order they are tried. */
const framings = {
  // Given a few words alone, a model makes up the rest ("It was horrible" became "It was an incredible experience").
  // As a line of dialogue, it does not.
  dialogue: {
    wrap: (input: string) => `- ${input}`,
    unwrap: (output: string) => output.replace(/^[-–—―]\s*/, ""),
  },
  plain: { wrap: (input: string) => input, unwrap: (output: string) => output },
  bare: { wrap: (input: string) => input.replace(/[.。।]$/, ""), unwrap: (output: string) => output },
};

const mostWordsAsDialogue = 3;

const morePrudent = { own: "common", common: "labels", labels: "brackets", brackets: undefined } as const;

function nextWay(way: Way, fault: Fault): Way | undefined {
  if (fault === "quantities" && !way.hidesQuantities) return { ...way, hidesQuantities: true };
  if (fault === "units" && !way.hidesUnits) return { ...way, hidesUnits: true };
  if (fault !== "pieces" && way.framing !== "bare")
    return { ...way, framing: way.framing === "dialogue" ? "plain" : "bare" };
  const pieces = morePrudent[way.pieces];
  return pieces && { ...way, pieces };
}

/** Apertium passes the capital of an opening stand-in on to the next word. */
function withoutFalseCapital(translation: Masked, source: Masked): Masked {
  if (!/^\p{Co} \p{Ll}/u.test(source.text)) return translation;
  return {
    ...translation,
    text: translation.text.replace(/(?<=^\p{Co} )\p{Lu}(?=\p{Ll})/u, (letter) => letter.toLowerCase()),
  };
}

async function translateWhole(sentence: Masked, { from, to, isRough, run }: Hop): Promise<Masked | null> {
  // A name would be transliterated into another script, and Apertium translates the ones it knows.
  const usesNames = !isRough && writingOf(from).isLatin && writingOf(to).isLatin;
  const faults = new Map<string, Fault>();
  let padded: Masked | null = null;
  const isShort =
    !isRough &&
    !sentence.text.startsWith("-") &&
    wordsOf(sentence.text).length + sentence.pieces.length <= mostWordsAsDialogue;
  const firstWay: Way = {
    pieces: "own",
    hidesQuantities: false,
    hidesUnits: false,
    framing: isShort ? "dialogue" : "plain",
  };

  for (let way: Way | undefined = firstWay; way;) {
    const disguised = disguiseSentence(sentence, way, from, to, usesNames);
    const { wrap, unwrap } = framings[way.framing];
    const input = wrap(disguised.input);
    let fault: Fault | null | undefined = faults.get(input);
    if (!fault) {
      const output = unwrap(((await run(input)) ?? "").replace(/[\p{Cc} \u2028\u2029]+/gu, " ").trim());
      const result = output ? disguised.read(output) : undefined;
      fault = result
        ? findFault(disguised.withoutStandIns, from, result.withoutStandIns, to)
        : output
          ? "pieces"
          : "empty";
      if (!fault) return isRough ? withoutFalseCapital(result!.translation, sentence) : result!.translation;
      if (fault === "padding") padded ??= result!.translation;
      faults.set(input, fault);
    }
    way = nextWay(way, fault);
  }
  return padded && { ...padded, text: withoutPadding(padded.text, sentence.text) };
}

/** What a model drops or garbles in a long sentence, it often manages a clause at a time. */
async function translateByClause(sentence: Masked, hop: Hop): Promise<Masked | null> {
  const clauses = sentence.text.split(/((?:[,;:]| [-–—]) |[，；：])/);
  if (clauses.length === 1) return null;
  const pieces = [...sentence.pieces];
  const results = await Promise.all(
    clauses.map((text) => {
      const clause = { text, pieces: pieces.splice(0, text.match(anyMarker)?.length ?? 0) };
      return hasLetters(text) ? translateWhole(clause, hop) : clause;
    }),
  );
  if (!results.every((result) => result !== null)) return null;
  return {
    text: results
      .map(({ text }, position) => (position < results.length - 1 ? text.replace(/\.$/, "") : text))
      .join(""),
    pieces: results.flatMap((result) => result.pieces),
  };
}

/** An emoji that the model keeps dropping from the middle of a sentence says as much at its end. */
async function translateWithEmojiLast({ text, pieces }: Masked, hop: Hop): Promise<Masked | null> {
  const emoji = pieces.filter(({ kind }) => kind === "symbol");
  if (emoji.length === 0) return null;
  const rest = {
    text: text.replace(new RegExp(` ?${markers.symbol}`, "g"), ""),
    pieces: pieces.filter((piece) => !emoji.includes(piece)),
  };
  const result = await translateWhole(rest, hop);
  const moved = ` ${markers.symbol}`.repeat(emoji.length);
  return (
    result && {
      text: result.text.replace(/[.!?。！？]*$/, `${moved}$&`),
      pieces: [...result.pieces, ...emoji],
    }
  );
}

/** Translates a tidied sentence, trying other ways until a result passes every check. Null if none does. */
export async function translateSentence(sentence: Masked, hop: Hop): Promise<Masked | null> {
  if (!hasLetters(sentence.text)) return sentence;
  return (
    (await translateWhole(sentence, hop)) ??
    (await translateByClause(sentence, hop)) ??
    translateWithEmojiLast(sentence, hop)
  );
}
