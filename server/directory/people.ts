import { foldText, peopleQuerySchema, type Page, type Person } from "@business-messaging/contract";
import { readUserCard } from "../auth/accounts";
import type { CommandHandler } from "../chat/chat";
import { membersOf, openConversation } from "../chat/visibility";
import type { Core } from "../core";
import { route, type Caller, type Route } from "../http/route";
import { Refusal } from "../platform/refusal";
import { toPerson, type Member, type Roster } from "../roster/roster";
import { everyoneByName, searchByName } from "./name-search";

const choicesShown = 8;

async function membersOfOwnChannel({ db }: Core, caller: Caller, channelId: string): Promise<Set<Member>> {
  const { conversation } = await openConversation(db, caller, channelId);
  return new Set(membersOf(caller.roster, conversation));
}

export function peopleRoutes(core: Core): Route[] {
  return [
    route("GET", "/people", {
      access: "member",
      query: peopleQuerySchema,
      async handle({ caller, query }): Promise<Page<Person>> {
        const members = query.channelId ? await membersOfOwnChannel(core, caller, query.channelId) : null;
        const where = (user: Member): boolean => members?.has(user) ?? user.active;
        const page = searchByName(everyoneByName(caller.roster), query, { where });
        return { ...page, items: page.items.map(toPerson) };
      },
    }),
  ];
}

/** An address or a whole name wins over people whose names merely hold the words. */
function bestMatches(roster: Roster, text: string): Member[] {
  const everyone = everyoneByName(roster);
  // A mention joins the words of a name with dots.
  const name = foldText(text.replace(/[._]/g, " "));
  const exactForms = [foldText(text), name];
  const email = text.toLowerCase();
  const exact = everyone.filter(
    ({ item, foldedName }) => item.email === email || exactForms.includes(foldedName),
  );
  if (exact.length > 0) return exact.map(({ item }) => item);
  const search = (q: string, otherText?: (user: Member) => string): Member[] =>
    q ? searchByName(everyone, { q, limit: choicesShown + 1 }, { otherText }).items : [];
  const byName = search(name);
  return byName.length > 0 ? byName : search(text, (user) => user.email.replace(/@.*/, "@"));
}

export function userCommand(core: Core): CommandHandler {
  return async ({ user, roster }, { argument }) => {
    if (!user.isAdmin) throw new Refusal("user_command_forbidden");
    const query = argument.trim().replace(/^@/, "").slice(0, 300);
    if (!query) throw new Refusal("user_command_name_missing");
    const matches = bestMatches(roster, query);
    const [match] = matches;
    if (!match) throw new Refusal("user_command_no_match", { query });
    if (matches.length === 1) return { result: await readUserCard(core, match) };
    const choices = matches
      .slice(0, choicesShown)
      .map(({ displayName, email }) => `${displayName} (${email})`);
    if (matches.length > choicesShown) choices.push("…");
    throw new Refusal("user_command_ambiguous", { choices: choices.join(", ") });
  };
}
