import type { Span } from "./pieces";

/** A number with whatever gives it its meaning: a sign, a currency, a scale or a time of day. */
export interface Quantity extends Span {
  /** Every way it can be read. Two quantities agree when they share one. */
  readings: string[];
  isOrdinal: boolean;
  /** How to write it for a reader of another language, without a model's help. */
  writeIn(language: string): string;
}

const unitWords: [unit: string, words: string][] = [
  ["€", "euros?|евро"],
  ["$", "d[oó]ll?ar(?:e?s)?|bucks"],
  ["R$", "reais"],
  ["pesos", "pesos?"],
  ["%", "percent|per cent|por cento|por ciento|pour cent|prozent"],
];
const scaleWords: [scale: number, words: string][] = [
  [1e3, "thousand|mil|mille|tausend"],
  [1e6, "millions?|milh(?:ão|ões)|mill(?:ón|ones)|millionen"],
];
const eveningWords =
  /tarde|noite|noche|afternoon|evening|night|soir|midi|abend|nachmittag|вечер|дня|下午|晚|chiều|tối|مساء|शाम|रात/i;
const morningWords = /manhã|madrugada|mañana|morning|matin|morgen|früh|утр|上午|早|sáng|صباح|सुबह/i;

const anyOf = (table: [unknown, string][]): string => table.map(([, words]) => words).join("|");
const lookUp = <Key>(table: [Key, string][], word: string | undefined): Key | undefined =>
  word === undefined
    ? undefined
    : table.find(([, words]) => new RegExp(`^(?:${words})$`, "iu").test(word))?.[0];

const currency = String.raw`(?<!\p{L})(?:(?:R|US|MX) ?|U|CA|C|AU|NZ|HK)\$|\p{Sc}|(?<!\p{L})(?:USD|EUR|BRL|GBP|MXN|CAD|CHF|CNY|INR)(?!\p{L})`;
const quantityPattern = new RegExp(
  [
    String.raw`(?<hour>[01]?\d|2[0-4])(?:(?:[:h]|\.(?=\d\d ?(?:[ap]\.?m|h|uhr)))(?<minute>[0-5]\d)(?!\d)(?:min\b)?|(?= ?[ap]\.? ?m(?!\p{L})|h(?:r?s)?(?!\p{L})))` +
      String.raw`(?: ?(?<half>[ap])(?:\. ?m\.?|m)(?!\p{L})|h(?:r?s)?(?!\p{L}))?`,
    String.raw`(?<minus>(?<![^\s(:])[-−])?(?:(?<before>${currency}) ?)?` +
      String.raw`(?<digits>\d{1,3}(?:[ \u00a0\u202f]\d{3})+(?!\d)(?:[.,]\d+)?|\d+(?:[.,]\d+)*)(?<fraction> ?[¼-¾⅐-⅞])?` +
      String.raw`(?<ordinal>\.?[ºª](?![CF])|(?:st|nd|rd|th|er|ère|ème)(?!\p{L}))?` +
      String.raw`(?<scaled> (?<scale>${anyOf(scaleWords)})(?!\p{L})(?: de)?)?` +
      String.raw`(?: ?(?<after>(?:${currency})(?! ?\d)|%|[°º] ?[CF](?!\p{L}))| (?<word>${anyOf(unitWords)})(?!\p{L}))?`,
  ].join("|"),
  "giu",
);

const decimalMarks = new Map<string, string>();

function decimalMarkOf(language: string): string {
  let mark = decimalMarks.get(language);
  if (!mark) decimalMarks.set(language, (mark = (1.5).toLocaleString(language).includes(",") ? "," : "."));
  return mark;
}

/** Arabic, Persian, Devanagari, Bengali and full-width digits, as ASCII digits in the same positions. */
function withPlainDigits(text: string): string {
  return text
    .replace(/[٠-٩۰-۹０-９]/g, (digit) => String(digit.charCodeAt(0) & 0xf))
    .replace(/[०-९০-৯]/g, (digit) => String((digit.charCodeAt(0) & 0xf) - 6))
    .replace(/٫/g, ".");
}

/** "1.250" is over a thousand in Portuguese and just over one in English; "447,90" is the same in both. */
function valueOf(digits: string, language: string): string {
  const groups = digits.replace(/\s/g, "").split(/[.,]/);
  if (groups.length === 1) return groups[0]!.replace(/^0(?=\d$)/, "");
  const marks = digits.match(/[.,]/g)!;
  const lastMark = marks.at(-1);
  const isRepeated = marks.length > 1 && marks[0] === lastMark;
  const isGrouping =
    groups.at(-1)!.length === 3 &&
    (isRepeated ||
      (marks.length === 1 && lastMark !== decimalMarkOf(language) && /^[1-9]\d{0,2}$/.test(groups[0]!)));
  if (isGrouping) return groups.join("");
  if (isRepeated) return digits;
  const fraction = groups.pop()!.replace(/0+$/, "");
  return groups.join("") + (fraction && `.${fraction}`);
}

function clockReadings(
  hour: number,
  minute: string,
  text: string,
  isSource: boolean,
  isClock: boolean,
): string[] {
  const at = (value: number): string => (minute === "00" ? String(value) : `${value}:${minute}`);
  const readings = [at(hour)];
  if (hour < 12 && eveningWords.test(text)) readings.push(at(hour + 12));
  // A bare "at 8" must not become "8 am".
  if (hour < 12 && isSource && (isClock || morningWords.test(text))) readings.push(`${at(hour)}am`);
  return readings;
}

function readTime(
  match: RegExpExecArray,
  typed: string,
  isSource: boolean,
): Pick<Quantity, "readings" | "writeIn"> {
  const { hour: typedHour, minute = "00", half } = match.groups!;
  if (!half) {
    return {
      readings: clockReadings(Number(typedHour), minute, match.input, isSource, /^0|h/i.test(typed)),
      writeIn: () => typed,
    };
  }
  const isMorning = half.toLowerCase() === "a";
  const hour = (Number(typedHour) % 12) + (isMorning ? 0 : 12);
  const readings = clockReadings(hour, minute, "", true, true);
  return {
    readings: isMorning && !isSource ? readings.slice(1) : readings,
    writeIn: (language) => (language === "en" ? typed : `${String(hour).padStart(2, "0")}:${minute}`),
  };
}

function readAmount(
  match: RegExpExecArray,
  typed: string,
  from: string,
  isSource: boolean,
): Pick<Quantity, "readings" | "writeIn"> {
  const { minus, before, digits = "", fraction = "", scale, after, word } = match.groups!;
  const plain = valueOf(digits, from);
  const value =
    (minus ? "-" : "") +
    (scale ? Math.round(Number(plain) * lookUp(scaleWords, scale)!) : plain) +
    fraction.trim();
  const sign = (before ?? after)?.toUpperCase().replace("º", "°").replace(" ", "");
  const spelledUnit = lookUp(unitWords, word);

  // A written-out currency may become its sign, but a sign stays a sign.
  const units = sign
    ? [sign]
    : spelledUnit
      ? [`${spelledUnit} in words`, ...(isSource ? [spelledUnit] : [])]
      : [""];
  let readings = units.map((unit) => value + unit);
  if (units[0] === "" && !scale) {
    if (/^\d\d?$/.test(value))
      readings = clockReadings(Number(value), "00", match.input, isSource, digits[0] === "0");
    // A door code or an order number must not gain a separator.
    if (/^\d{4,}$/.test(digits)) readings = isSource ? [`=${digits}`] : [value, `=${digits}`];
  }
  const isAmbiguous = /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits);
  return {
    readings,
    writeIn: (language) =>
      (isAmbiguous || /[.,]\d+[.,]/.test(digits)) &&
      plain !== digits &&
      decimalMarkOf(language) !== decimalMarkOf(from)
        ? typed.replace(/(?<=\d)[.,](?=\d)/g, (mark) => (mark === "." ? "," : "."))
        : typed,
  };
}

export function findQuantities(text: string, language: string, isSource: boolean): Quantity[] {
  if (!/\p{Nd}/u.test(text)) return [];
  return [...withPlainDigits(text).matchAll(quantityPattern)].map((match) => {
    const { hour, ordinal, scaled } = match.groups!;
    // The word for "million" is left for the model to translate.
    let length = scaled ? match[0].indexOf(scaled) : match[0].length;
    // The stop of "p.m." may be the sentence's as well.
    if (match.index + length === text.length && text.endsWith(".")) length--;
    const typed = match[0].slice(0, length);
    return {
      start: match.index,
      end: match.index + length,
      isOrdinal: ordinal !== undefined,
      ...(hour === undefined
        ? readAmount(match, typed, language, isSource)
        : readTime(match, typed, isSource)),
    };
  });
}

/** Whether a translation has the source's numbers, times and amounts, and no others. */
export function keepsQuantities(source: string, from: string, translation: string, to: string): boolean {
  const wanted = findQuantities(source, from, true);
  // With no digits to compare with, "twenty euros" may well have become "€20".
  if (wanted.length === 0)
    return /\p{Sc}/u.test(source) === /\p{Sc}/u.test(translation) || /\d/.test(translation);
  const unmatched = findQuantities(translation, to, false);
  for (const quantity of wanted.sort((a, b) => a.readings.length - b.readings.length)) {
    const position = unmatched.findIndex(({ readings }) =>
      readings.some((one) => quantity.readings.includes(one)),
    );
    if (position >= 0) unmatched.splice(position, 1);
    // "1st" may be written out.
    else if (!quantity.isOrdinal) return false;
  }
  return unmatched.length === 0;
}
