import { foldText } from "@business-messaging/contract";

/** What the words before the caret are on their way to becoming. A choice replaces them from `start`. */
export interface Completion {
  kind: "command" | "department" | "user" | "mention";
  start: number;
  typed: string;
}

/** A name may have spaces, so a mention stays open for a few words. An "@" inside an e-mail address opens none. */
const openMention = /(?:^|[^a-z0-9._@/-])@((?:[^\s@]{1,40} ){0,4}[^\s@]{0,40})$/i;
const longestMention = 210;

export function completionAt(text: string, caret: number): Completion | null {
  const before = text.slice(0, caret);
  if (/^\/\w*$/.test(before)) return { kind: "command", start: 0, typed: before.slice(1) };
  const [, command, argument = ""] = /^\/(ticket|user) +(.{0,120})$/i.exec(before) ?? [];
  if (command)
    return {
      kind: command.toLowerCase() === "user" ? "user" : "department",
      start: before.length - argument.length,
      typed: argument,
    };
  const typed = openMention.exec(before.slice(-longestMention))?.[1];
  return typed === undefined ? null : { kind: "mention", start: before.length - typed.length - 1, typed };
}

/** Whether some word of the name, and what follows it, begins as typed. A finished name and a space no longer does. */
export function continuesName(typed: string, name: string): boolean {
  const start = foldText(typed) + (typed.endsWith(" ") ? " " : "");
  return (
    ` ${foldText(name)}`.includes(` ${start}`) || (!/[a-z ]/i.test(start) && foldText(name).includes(start))
  );
}

export function complete(
  text: string,
  caret: number,
  { start }: Completion,
  choice: string,
): { text: string; caret: number } {
  const head = `${text.slice(0, start)}${choice} `;
  return { text: head + text.slice(caret).replace(/^ /, ""), caret: head.length };
}
