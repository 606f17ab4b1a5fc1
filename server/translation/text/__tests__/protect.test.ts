import fc from "fast-check";
import { splitIntoParts } from "../layout";
import { replacePieces } from "../pieces";
import { hasWords, protect } from "../protect";
import { terminology } from "./support";

const piecesOf = (text: string, language = "en") =>
  protect(text, terminology, language).pieces.map((piece) => piece.text);
const sentencesOf = (text: string, language = "en") =>
  splitIntoParts(protect(text, terminology, language), language)
    .filter((part) => part.isSentence)
    .map((part) => replacePieces(part, (piece) => piece.text));

test.each<[string, string[], string?]>([
  ["@Rosa.Blanco revisa la caja con @Tom.", ["@Rosa.Blanco", "@Tom"], "es"],
  ["ask @José Núñez Please, or @jose nunez", ["@José Núñez", "@jose nunez"]],
  ["请@王伟过来，看https://example.com/a然后告诉@Tom谢谢", ["@王伟", "https://example.com/a", "@Tom"], "zh"],
  [
    "see (https://example.com/a_(b)?c=1), then mail a.b+c@corp.internal.",
    ["https://example.com/a_(b)?c=1", "a.b+c@corp.internal"],
  ],
  ["está pronto.Me avisa", [], "pt"],
  ["open escala-março.xlsx with /ticket in #kitchen", ["escala-março.xlsx", "/ticket", "#kitchen"]],
  ["nice 👍🏽👨‍👩‍👧 🇧🇷 work :)", ["👍🏽👨‍👩‍👧 🇧🇷", ":)"]],
  ["PX0099931, INV-2024-7, 12B and #55 at 5pm, 10kg, 14h30, 3rd", ["PX0099931", "INV-2024-7", "12B", "#55"]],
  ["call +1 555 010 4477 on 03/04/2027", ["+1 555 010 4477", "03/04/2027"]],
  ["the label says 寿司 or Привет мир", ["寿司", "Привет мир"]],
  ["Fale com a Rosa Blanco e com o tom", ["Rosa Blanco", "tom"], "pt"],
  ["la caja rosa tiene un papel blanco", [], "es"],
  ["Will you ask Will? Will is here. Mark the boxes, do an audit", ["Will", "Will"]],
  ["WILL BAKER IS IN CHARGE", ["WILL BAKER"]],
  ["Store closes early, tell the store manager", []],
  ["the iPhone says temp < 5", ["iPhone", "<"]],
  ["Der Stone ist beim Herrn Baker", ["Baker"], "de"],
])("finds what must survive in %j", (text, pieces, ...[language]) => {
  expect(piecesOf(text, language)).toEqual(pieces);
});

test.each<[string, string[], string?]>([
  ["it broke. call Mr. Patel at 5 p.m. today", ["it broke.", "call Mr. Patel at 5 p.m. today"]],
  ["Done.Who is next?me", ["Done.", "Who is next?", "me"]],
  ["Wait... it costs 4.50 now", ["Wait... it costs 4.50 now"]],
  ["Llegó el camión 🚚 Abran la puerta 👍🏽", ["Llegó el camión", "Abran la puerta"], "es"],
  ["I ❤️ the 🔥 oven", ["I ❤️ the 🔥 oven"]],
  ["1. wash\n- dry\n[x] stack\n-18 is cold", ["wash", "dry", "stack", "-18 is cold"]],
  ["@Tom I'll be late", ["I'll be late"]],
  ["@Tom is late", ["@Tom is late"]],
  ["冰箱坏了。请来！", ["冰箱坏了。", "请来！"], "zh"],
  ["फ्रिज खराब है। जल्दी आइए", ["फ्रिज खराब है।", "जल्दी आइए"], "hi"],
  ["Am 3. Mai kommt er.", ["Am 3. Mai kommt er."], "de"],
])("cuts %j into sentences", (text, sentences, ...[language]) => {
  expect(sentencesOf(text, language)).toEqual(sentences);
});

test("a run-on is cut into lengths that a model can manage", () => {
  const sentences = sentencesOf("we need more cups and lids ".repeat(140));
  expect(Math.max(...sentences.map(({ length }) => length))).toBeLessThanOrEqual(400);
  expect(sentences.join(" ").split(" ")).toHaveLength(6 * 140);
});

test("a text of only emoji, links, mentions, codes and numbers needs no translation", () => {
  expect(["👍", "@Tom https://example.com/menu", "PX0099931 447,90 €", "?!"].filter(hasWords)).toEqual([]);
  expect(["ok", "好", "@Tom ven"].every(hasWords)).toBe(true);
});

test("the parts of any text, joined again, are that text", () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      " ",
      "\n",
      ". ",
      "- ",
      "@Tom",
      "Rosa Blanco",
      "https://a.com/b",
      "👍🏽",
      "\ue002",
      "\ue000",
      "`",
      "*",
      "(",
      ")",
      ":",
      "A4",
      "5pm",
      "。",
      "好",
      "word",
      "Word",
    ),
    fc.string({ unit: "grapheme", maxLength: 4 }),
  );
  fc.assert(
    fc.property(
      fc.array(fragment, { maxLength: 30 }),
      fc.constantFrom("en", "zh", "ar"),
      (fragments, language) => {
        const text = fragments.join("");
        const parts = splitIntoParts(protect(text, terminology, language), language);
        expect(parts.map((part) => replacePieces(part, (piece) => piece.text)).join("")).toBe(text);
      },
    ),
    { seed: 5, numRuns: 1500 },
  );
});
