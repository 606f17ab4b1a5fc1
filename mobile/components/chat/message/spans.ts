import type { Mention } from "@business-messaging/contract";
import { find } from "linkifyjs";

export interface Span {
  text: string;
  href?: string;
  mentionedId?: string;
}

/** Other schemes could run code or open a file. */
const safeAddress = /^(https?:|mailto:)/i;

/** Cuts a text into plain words, links and mentions. Joined again, the spans are the text. */
export function spansOf(text: string, mentions: readonly Mention[] = []): Span[] {
  const marks: (Span & { start: number })[] = find(text, { defaultProtocol: "https" })
    .filter(({ href }) => safeAddress.test(href))
    .map(({ start, end, href }) => ({ start, text: text.slice(start, end), href }));
  for (const mention of mentions) {
    for (let start = text.indexOf("@"); start >= 0; start = text.indexOf("@", start + 1)) {
      if (text.startsWith(mention.text, start))
        marks.push({ start, text: mention.text, mentionedId: mention.userId });
    }
  }
  marks.sort((a, b) => a.start - b.start || b.text.length - a.text.length);

  const spans: Span[] = [];
  let position = 0;
  for (const { start, ...span } of marks) {
    if (start < position) continue;
    if (start > position) spans.push({ text: text.slice(position, start) });
    spans.push(span);
    position = start + span.text.length;
  }
  if (position < text.length) spans.push({ text: text.slice(position) });
  return spans;
}
