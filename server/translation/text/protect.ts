import { find as findLinks } from "linkifyjs";
import { readWords, type Word } from "./phrase-index";
import { anyMarker, markers, type Masked, type Piece, type PieceSpan } from "./pieces";
import { hasLetters, unspaced, wordCharacter, writingOf } from "./scripts";
import { spellsTerm, Terminology } from "./terminology";

const wordStart = `(?<!${wordCharacter})`;
const wordEnd = `(?!${wordCharacter})`;
const pattern = (...alternatives: string[]): RegExp => new RegExp(alternatives.join("|"), "gu");

const quotedCode = /```[^]*?```|`[^`\n]+`/g;

const addresses = pattern(
  String.raw`(?<![\wÀ-ÿ.+-])[\wÀ-ÿ.+-]+@[\w-]+(?:\.[\w-]+)*`,
  String.raw`(?<!${wordCharacter}|[._-])${wordCharacter}(?:${wordCharacter}|[._-]){0,120}\.(?:pdf|docx?|xlsx?|pptx?|csv|txt|jpe?g|png|gif|heic|mp[34]|zip|exe)\b`,
  String.raw`(?<!\S)(?:[A-Za-z]:|\\)\\\S*[^\s.,]`,
);

const mentions = pattern(
  String.raw`${wordStart}@(?:${wordCharacter}(?:[._-]*${wordCharacter})*|[${unspaced}]+)`,
);

const symbols = [
  pattern(
    String.raw`(?:(?![°№])[\p{Extended_Pictographic}\p{So}\p{Co}\u2190-\u21ff][\p{Emoji_Modifier}\ufe0e\ufe0f\u200d\u{e0020}-\u{e007f}]*)+`,
    String.raw`[#*\d]\ufe0f?\u20e3`,
    String.raw`(?<!\S)(?:[:;=]['-]?[)(DPpO/|*]+|<3+|[xX]D+|\^_*\^|-_-|[-=]+>|:[a-z_]+:)(?![\p{L}\p{N}])`,
    String.raw`(?<=\p{L})[:;]-?[)(]+(?!\S)`,
  ),
  // Laughter reads the same everywhere, and sends a model into a loop.
  new RegExp(
    String.raw`${wordStart}(?:k{3,}|(?:rs){2,}|a?(?:[hj][aei]){2,}[hj]?|lol|lmao|mdr)${wordEnd}`,
    "giu",
  ),
];

const opaque = pattern(
  String.raw`<\/?[a-z][a-z\d]*(?: [\w-]+=[^<>\n]{1,200})?\/?>`,
  // Models have no token for braces, and put spaces in angle brackets.
  String.raw`\{[^\s{}]{1,40}\}|<\d{1,9}>`,
  String.raw`(?<![^\s("“])\/[a-zA-Z][\w/-]*${wordEnd}`,
  String.raw`${wordStart}#(?=\d*\p{L})${wordCharacter}(?:[_-]?${wordCharacter})*`,
  String.raw`(?<!\w)[A-Za-z\d]+(?:_[A-Za-z\d]+)+`,
  String.raw`${wordStart}${wordCharacter}{48,}`,
);

const spellings = pattern(
  // "iPhone", "McFlurry"
  String.raw`${wordStart}[A-Z]?[a-z]+(?:[A-Z][a-z]+)+${wordEnd}`,
  String.raw`(?<=[\p{L}\p{N}] ?)[<>≤≥±≠]=?(?= ?-?\d)`,
);

const codes = pattern(
  // Telephone numbers, dates and other digit groups, whose order and punctuation matter.
  String.raw`(?<![\w+])(?:\+\d{1,3}[ -]?(?:\(\d{1,4}\)[ -]?)?|\(\d{2,4}\) ?)\d{2,}(?:[ .-]\d{2,})+(?!\w)`,
  String.raw`(?<![\w.,:/-])(?:\d+(?:\/\d+)+|\d+(?:-\d+){2,}|\d{3,5}-\d{4}(?<!\b(?:1\d|20)\d\d-\d{4})|\d+(?:\.\d+)*\.\d{1,2}\.\d+|\d+(?:\.\d+)+[-/][\d/-]*\d{2}(?![.,]\d)(?<=\d{3}-\d\d))(?![\w:])`,
  // No amount starts with a zero and has several groups.
  String.raw`(?<![\w.,:])0\d+(?:\.\d{3})+(?![\w]|[.,/-]\d)`,
  String.raw`(?<![\w&])[#*]\d+#?(?![\w*])`,
  String.raw`(?<!\d ?)[¼-¾⅐-⅞]`,
  // Letters then digits (PX0099931, A4, INV-2024-7), or digits then capitals that are no unit (4B, 7XK2).
  String.raw`${wordStart}(?!(?:USD|EUR|BRL|GBP|MXN)\d)(?:[A-Z]+-)*(?:[A-Za-z]+|[A-Z]+-)\d[A-Za-z\d]*(?:[-/.][A-Za-z]*\d[A-Za-z\d]*|-[A-Z]+\b)*${wordEnd}`,
  String.raw`(?<![\p{L}\p{N}.,:])\d+(?!(?:[AP]M|[hH](?:\d\d(?:min|m)?|S|RS)?|KG|ML|MIN|ST|ND|RD|TH)\b)(?:-?[A-Z]+\b|[A-Za-z]+\d)[A-Za-z\d]*(?:-[A-Z\d]+\b)*${wordEnd}`,
);

/** Chinese runs straight into a link, but may also be part of its path. */
const textBesideLinks = new RegExp(
  String.raw`(?<![/=#${unspaced}])[${unspaced}]+|[\u3000-\u303f\uff00-\uff20]`,
  "gu",
);

function links(text: string): PieceSpan[] {
  if (!/[.:]\S/.test(text)) return [];
  return (
    findLinks(text.replace(textBesideLinks, (run) => " ".repeat(run.length)))
      // "pronto.Me avisa" is a missing space, not a site in Montenegro.
      .filter(({ value }) => !/^\p{L}+\.\p{Lu}\p{Ll}+$/u.test(value))
      .map(({ start, end }) => ({ kind: "opaque", start, end }))
  );
}

function matches(text: string, expression: RegExp, kind: Piece["kind"]): PieceSpan[] {
  const spans: PieceSpan[] = [];
  // `matchAll` would copy the expression on every call, and some of these are large.
  expression.lastIndex = 0;
  for (let match = expression.exec(text); match; match = expression.exec(text)) {
    spans.push({ kind, start: match.index, end: expression.lastIndex });
  }
  return spans;
}

function mentionSpans(text: string, words: Word[], { names }: Terminology): PieceSpan[] {
  if (!text.includes("@")) return [];
  const wordAt = new Map(words.map((word, position) => [word.start, position]));
  const spans = matches(text, mentions, "mention").map((span) => {
    const first = wordAt.get(span.start + 1);
    const last = first === undefined ? undefined : names.fullNameAt(words, first);
    if (last === undefined) return span;
    const nameEnd = words[last]!.end;
    return { ...span, end: /^[._-]\w/.test(text.slice(nameEnd, span.end)) ? span.end : nameEnd };
  });
  return joinLongLists(text, spans);
}

const mostMentionsApart = 3;

/** A model loses count in a long list of people, so the list becomes one piece. */
function joinLongLists(text: string, spans: PieceSpan[]): PieceSpan[] {
  const lists: PieceSpan[][] = [];
  for (const span of spans) {
    const list = lists.at(-1);
    if (list && /^,? $/.test(text.slice(list.at(-1)!.end, span.start))) list.push(span);
    else lists.push([span]);
  }
  return lists.flatMap((list) =>
    list.length > mostMentionsApart ? { ...list[0]!, end: list.at(-1)!.end } : list,
  );
}

function termSpans(text: string, words: Word[], language: string, terminology: Terminology): PieceSpan[] {
  const terms = terminology.termsIn(language);
  return words.flatMap(({ start }, first): PieceSpan[] => {
    const term = terms.longestAt(words, first);
    const lastOfName = terminology.names.nameAt(words, first, language) ?? -1;
    if (term && term.last >= lastOfName) {
      const { end } = words[term.last]!;
      if (spellsTerm(text.slice(start, end), term.value)) {
        return [{ kind: "term", start, end, wordings: term.value.wordings }];
      }
    }
    return lastOfName < 0 ? [] : [{ kind: "person", start, end: words[lastOfName]!.end }];
  });
}

/** Where spans overlap, the one listed first wins. */
function mask(text: string, candidates: PieceSpan[]): Masked {
  if (candidates.length === 0) return { text, pieces: [] };
  const taken = new Uint8Array(text.length);
  const spans = candidates.filter(({ start, end }) => {
    if (taken.subarray(start, end).includes(1)) return false;
    taken.fill(1, start, end);
    return true;
  });
  const masked: Masked = { text: "", pieces: [] };
  let position = 0;
  for (const { start, end, ...piece } of spans.sort((a, b) => a.start - b.start)) {
    const previous = masked.pieces.at(-1);
    if (piece.kind === "symbol" && previous?.kind === "symbol" && /^ ?$/.test(text.slice(position, start))) {
      previous.text += text.slice(position, end);
    } else {
      masked.text += text.slice(position, start) + markers[piece.kind];
      masked.pieces.push({ ...piece, text: text.slice(start, end) });
    }
    position = end;
  }
  masked.text += text.slice(position);
  return masked;
}

/** Takes out of a text whatever must survive exactly. */
export function protect(text: string, terminology: Terminology, language: string): Masked {
  const words = readWords(text);
  const terms = termSpans(text, words, language, terminology);
  const isPartOfCode = ({ start, end }: PieceSpan): boolean =>
    text[start - 1] === "-" || /^-\d/.test(text.slice(end, end + 2));
  return mask(text, [
    ...matches(text, quotedCode, "opaque"),
    ...links(text),
    ...matches(text, addresses, "opaque"),
    ...mentionSpans(text, words, terminology),
    ...symbols.flatMap((expression) => matches(text, expression, "symbol")),
    ...matches(text, opaque, "opaque"),
    // A term such as "Combo B12" outranks the code inside it.
    ...terms.filter((term) => !isPartOfCode(term)),
    ...(/\p{N}/u.test(text) ? matches(text, codes, "code") : []),
    ...terms,
    ...matches(text, spellings, "code"),
    ...matches(text, writingOf(language).foreignRuns, "foreign"),
    // A marker that the writer typed must be a piece, even where a longer run of symbols lost to another span.
    ...matches(text, anyMarker, "symbol"),
  ]);
}

const noTerminology = new Terminology();

/** False for a text of nothing but emoji, links, mentions, codes and numbers. */
export function hasWords(text: string): boolean {
  const hasTwoPlainWords = /(?:^|\s)\p{L}{2,} \p{L}{2,}(?:$|[\s,.!?])/u.test(text) && !/[`@]/.test(text);
  if (hasTwoPlainWords) return true;
  const rest = protect(text, noTerminology, "en");
  return hasLetters(rest.text) || rest.text.includes(markers.foreign);
}
