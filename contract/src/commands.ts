export const commandNames = ["ticket", "celebrate", "user"] as const;
export type CommandName = (typeof commandNames)[number];

export interface ParsedCommand {
  name: CommandName;
  argument: string;
}

// A request's text is private, so a command is recognised however it was typed: after the invisible marks that keyboards
// and pastes add, with a full-width slash, or with no space behind its name.
const unseen = "\\u00ad\\u061c\\u200b-\\u200f\\u202a-\\u202e\\u2060-\\u2069";
const commandPattern = new RegExp(
  `^[\\s${unseen}]*[/／][${unseen}]*([a-z0-9]+)[\\s${unseen}:：,，،]*([^]*)$`,
  "i",
);

export function parseCommand(body: string): ParsedCommand | null {
  const [, word = "", argument = ""] = commandPattern.exec(body.trim()) ?? [];
  const name = commandNames.find((known) => known === word.toLowerCase());
  return name ? { name, argument } : null;
}
