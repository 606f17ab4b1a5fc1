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
  whole: Map<string, Member[]>;
  first: Map<string, Member[]>;
}

const keyOf = (name: string): string => foldText(name).match(word)?.join(" ") ?? "";

/** A roster shares its unchanged members with the next version, so their names are folded only once. */
const memberKeys = new WeakMap<Member, { name: string; mailbox: string; first: string }>();

function indexNames(roster: Roster): NameIndex {
  const index: NameIndex = { whole: new Map(), first: new Map() };
  const add = (names: Map<string, Member[]>, key: string, user: Member): void => {
    if (!names.get(key)?.push(user)) names.set(key, [user]);
  };
  for (const user of roster.activeUsers) {
    const keys = memberKeys.get(user) ?? {
      name: keyOf(user.displayName),
      mailbox: keyOf(user.email.split("@")[0]!),
      first: keyOf(user.displayName.split(" ")[0]!),
    };
    memberKeys.set(user, keys);
    add(index.whole, keys.name, user);
    if (keys.mailbox !== keys.name) add(index.whole, keys.mailbox, user);
    add(index.first, keys.first, user);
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
      const key = keyOf(name);
      let users = (whole.get(key) ?? []).filter(isPresent);
      if (users.length === 0) {
        users = (first.get(key) ?? []).filter(isPresent);
        if (users.length !== 1) continue;
      }
      for (const { id } of users) mentions.set(`${id} ${name}`, { userId: id, text: `@${name}` });
      break;
    }
  }
  return mentions.size > 0 ? [...mentions.values()] : undefined;
}
