import { foldText, type Mention } from "@business-messaging/contract";
import type { Member, Roster } from "../roster/roster";

const maxNameWords = 6;
const maxMentions = 50;
/** An "@" that does not stand inside a word, an e-mail address or a link. */
const mentionStart = /(?<![\p{Script=Latin}\p{N}_./])@(?=[\p{L}\p{N}])/gu;
/** Chinese has no spaces to end a name, so each of its characters counts as a word. */
const word = /\p{Script=Han}|(?:(?!\p{Script=Han})[\p{L}\p{N}\p{M}])+/gu;
const betweenNameWords = /^(?:[ ._'’-]?|[.,] )$/;

interface NameIndex {
  /** By whole name, and by the part of the e-mail address before its "@". */
  whole: Map<string, Set<Member>>;
  first: Map<string, Set<Member>>;
}

const wordsOf = (text: string): string[] => foldText(text).match(word) ?? [];

function indexNames(roster: Roster): NameIndex {
  const index: NameIndex = { whole: new Map(), first: new Map() };
  const add = (names: NameIndex["whole"], words: string[], user: Member): void => {
    const key = words.join(" ");
    names.set(key, (names.get(key) ?? new Set<Member>()).add(user));
  };
  for (const user of roster.activeUsers) {
    const name = wordsOf(user.displayName);
    add(index.whole, name, user);
    add(index.whole, wordsOf(user.email.split("@")[0]!), user);
    add(index.first, wordsOf(user.displayName.split(" ")[0]!), user);
  }
  return index;
}

/** The runs of words at the start of a text that could be a name, longest first. */
function possibleNames(text: string): string[] {
  const names: string[] = [];
  let end = 0;
  for (const match of text.matchAll(word)) {
    if (names.length === maxNameWords || (end > 0 && !betweenNameWords.test(text.slice(end, match.index))))
      break;
    end = match.index + match[0].length;
    names.unshift(text.slice(0, end));
  }
  return names;
}

/** The longest name after each "@" wins. Namesakes are all mentioned, but a first name counts only where one person has it. */
export function findMentions(
  roster: Roster,
  body: string,
  isPresent: (user: Member) => boolean,
): Mention[] | undefined {
  if (!body.includes("@")) return undefined;
  const { whole, first } = roster.memo(indexNames, () => indexNames(roster));
  const mentions = new Map<string, Mention>();
  for (const { index } of [...body.matchAll(mentionStart)].slice(0, maxMentions)) {
    for (const name of possibleNames(body.slice(index + 1, index + 120))) {
      const key = wordsOf(name).join(" ");
      let users = [...(whole.get(key) ?? [])].filter(isPresent);
      if (users.length === 0) {
        users = [...(first.get(key) ?? [])].filter(isPresent);
        if (users.length !== 1) continue;
      }
      for (const { id } of users) mentions.set(`${id} ${name}`, { userId: id, text: `@${name}` });
      break;
    }
  }
  return mentions.size > 0 ? [...mentions.values()] : undefined;
}
