import type { Span } from "./pieces";

/** A unit of weight, volume or length. Models swap these for the reader's own and keep the number: "2 pounds", "2 quilos". */
export interface Unit extends Span {
  symbol: string;
}

/** Each unit's symbol, its name in `Intl` (which spells it in every language), and other common spellings. */
const units: [symbol: string, intlName: string | null, spellings: string][] = [
  ["kg", "kilogram", "kgs kilo kilos quilo quilos килограммов кило 公斤"],
  ["g", "gram", ""],
  ["lb", "pound", "lbs"],
  ["oz", "ounce", ""],
  ["L", "liter", "litre litres"],
  ["ml", "milliliter", ""],
  ["gal", "gallon", "gallon gallons"],
  ["qt", null, "quart quarts"],
  ["pint", null, "pints pinta pintas pinte pintes"],
  ["km", "kilometer", "kilometre kilometres"],
  ["mi", "mile", ""],
  ["m", "meter", "metre metres"],
  ["cm", "centimeter", "centimetre centimetres"],
  ["ft", "foot", ""],
  ["inch", "inch", ""],
];

/** Between them, these counts bring out every plural form. */
const counts = [1, 2, 5, 11, 1.5];

interface Vocabulary {
  pattern: RegExp;
  symbols: Map<string, string>;
}

const vocabularies = new Map<string, Vocabulary>();

function namesIn(language: string, unit: string): string[] {
  const format = new Intl.NumberFormat(language, { style: "unit", unit, unitDisplay: "long" });
  return counts.flatMap((count) =>
    format.formatToParts(count).flatMap(({ type, value }) => (type === "unit" ? value.toLowerCase() : [])),
  );
}

function vocabularyOf(language: string): Vocabulary {
  let vocabulary = vocabularies.get(language);
  if (!vocabulary) {
    const symbols = new Map<string, string>();
    for (const [symbol, intlName, spellings] of units) {
      for (const name of [...spellings.split(" "), ...(intlName ? namesIn(language, intlName) : [])])
        if (/^[\p{L}\p{M} ]+$/u.test(name)) symbols.set(name, symbol);
    }
    const names = [...symbols.keys()].sort((a, b) => b.length - a.length).join("|");
    const signs = units.map(([symbol]) => symbol).join("|");
    for (const [symbol] of units) symbols.set(symbol.toLowerCase(), symbol);
    const letter = "[a-zà-ÿа-я]";
    const pattern = new RegExp(`(?:(?<!${letter})(?:${names})|(?<=\\d ?)(?:${signs}))(?!${letter})`, "gi");
    vocabularies.set(language, (vocabulary = { pattern, symbols }));
  }
  return vocabulary;
}

export function findUnits(text: string, language: string): Unit[] {
  const { pattern, symbols } = vocabularyOf(language);
  if (text.search(pattern) < 0) return [];
  return [...text.matchAll(pattern)].map(({ 0: name, index }) => ({
    start: index,
    end: index + name.length,
    symbol: symbols.get(name.toLowerCase()) ?? name,
  }));
}

/** One unit lost and another gained. Either alone proves nothing, since "foot" and "metro" are also other things. */
export function swapsUnits(source: string, from: string, translation: string, to: string): boolean {
  const wanted = findUnits(source, from);
  if (wanted.length === 0) return false;
  const gained = findUnits(translation, to).map(({ symbol }) => symbol);
  const lost = wanted.filter(({ symbol }) => {
    const position = gained.indexOf(symbol);
    if (position >= 0) gained.splice(position, 1);
    return position < 0;
  });
  return lost.length > 0 && gained.some((symbol) => !lost.some((unit) => unit.symbol === symbol));
}
