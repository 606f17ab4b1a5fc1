export const commandNames = ["ticket", "celebrate", "user"] as const;
export type CommandName = (typeof commandNames)[number];

export interface ParsedCommand {
  name: CommandName;
  argument: string;
}

export function parseCommand(body: string): ParsedCommand | null {
  const [, word = "", argument = ""] = /^\/(\w+)(?:\s+([^]*))?$/.exec(body.trim()) ?? [];
  const name = commandNames.find((known) => known === word.toLowerCase());
  return name ? { name, argument } : null;
}
