// Models take spoken times and clipped weekdays word for word: "half past six" became "half of the last six", and "quinta" "farm".

const hourWords: Record<string, string> = {
  en: "one two three four five six seven eight nine ten eleven twelve",
  pt: "uma duas três quatro cinco seis sete oito nove dez onze meio-dia",
  es: "una dos tres cuatro cinco seis siete ocho nueve diez once doce",
};

const minuteWords: Record<string, Record<string, number>> = {
  en: { five: 5, ten: 10, quarter: 15, fifteen: 15, twenty: 20, half: 30, thirty: 30, "forty-five": 45 },
  pt: { cinco: 5, dez: 10, quinze: 15, vinte: 20, meia: 30, trinta: 30 },
  es: { cinco: 5, diez: 10, cuarto: 15, veinte: 20, media: 30 },
};

/** H is the hour and M the minutes; where `to` matches, they are counted back. No form may also be a range or a count. */
const timeForms: Record<string, string[]> = {
  en: [
    "(?:a )?M past H",
    "(?<=^|\\b(?:at|by|until|till?|around|it'?s) )(?:a )?(?=quarter)M (?<to>to|till?) H",
    "(?<=\\b(?:at|by|until|till?) )H (?=fifteen|thirty|forty)M",
  ],
  pt: [
    "(?<=^|(?:^| )(?:[àa]s|são|faltam|umas|chego|entro|saio|volto) )M (?<to>pras|para as) H(?! \\p{L}+s\\b)",
    "(?<=(?:^| )(?:[àa]s|das|são) |(?=meio-dia))H e (?=meia|quinze|vinte|trinta)M(?! e | de [^m]| \\p{L}{2,}s\\b)",
  ],
  es: ["(?<=\\blas? )H (?:y (?=cuarto|media)|(?<to>menos) )M"],
};

const timePatterns = new Map(
  Object.entries(timeForms).map(([language, forms]) => {
    const hour = `(?<hour>${hourWords[language]!.replaceAll(" ", "|")}|1[0-2]|[1-9])`;
    const minute = `(?<minute>${Object.keys(minuteWords[language]!).join("|")}|5|1[05]|2[05])`;
    const toPattern = (form: string): RegExp =>
      new RegExp(
        String.raw`(?<![\p{L}\d:.,-]|(?:twenty|vinte e) )${form.replace("H", hour).replace("M", minute)}(?![\p{L}\d-]|[:.,]\d| five)`,
        "giu",
      );
    return [language, forms.map(toPattern)];
  }),
);

function writeTimesInDigits(sentence: string, language: string): string {
  const write = (...match: unknown[]): string => {
    const { hour = "", minute = "", to } = match.at(-1) as Record<string, string | undefined>;
    const hours = Number(hour) || hourWords[language]!.split(" ").indexOf(hour.toLowerCase()) + 1;
    const minutes = Number(minute) || minuteWords[language]![minute.toLowerCase()]!;
    return to ? `${hours - 1 || 12}:${60 - minutes}` : `${hours}:${String(minutes).padStart(2, "0")}`;
  };
  return (timePatterns.get(language) ?? []).reduce((text, pattern) => text.replace(pattern, write), sentence);
}

interface Weekdays {
  names: string[];
  /** Finds a clipped name where the words around it show that it is one. */
  pattern: RegExp;
}

const englishDay = "(?:mon|tues?|weds?|thu(?:rs?)?|fri|sat|sun)";
const portugueseDay = "(?:segunda|terça|quarta|quinta|sexta|seg|qua|qui|sex|s[aá]b|dom)";
const afterPortugueseDay = String.raw`$|[,;]| (?:[àa]s?|de|e|ou|eu|não|sim|tem|que vem|\d\S*)(?![\p{L}-])`;

const weekdays: Record<string, Weekdays> = {
  en: {
    names: ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday"],
    pattern: new RegExp(
      String.raw`\b(?:tues|weds|thurs?|fri|(?<=\b(?:on|this|next|last|every|until|till?|off|see you) |\b${englishDay}(?: and | or | to |, |[-/]))${englishDay}|${englishDay}(?=(?: and | or |[-/])${englishDay}\b))\b(?!['’])`,
      "gi",
    ),
  },
  pt: {
    names: [
      "segunda-feira",
      "terça-feira",
      "quarta-feira",
      "quinta-feira",
      "sexta-feira",
      "sábado",
      "domingo",
    ],
    pattern: new RegExp(
      String.raw`(?<=^|, |(?:^| )(?:na|até|de|para|nes[st]a|essa|próxima|toda) |${portugueseDay} (?:a|e|ou) )${portugueseDay}(?=${afterPortugueseDay})`,
      "giu",
    ),
  },
};

function writeWeekdaysInFull(sentence: string, language: string): string {
  const days = weekdays[language];
  if (!days) return sentence;
  return sentence.replace(days.pattern, (clipped) => {
    const start = clipped.slice(0, 3).toLowerCase().replace("sab", "sáb");
    return days.names.find((name) => name.toLowerCase().startsWith(start))!;
  });
}

export function clarifyTimes(sentence: string, language: string): string {
  return writeWeekdaysInFull(writeTimesInDigits(sentence, language), language);
}
