import { foldText } from "@business-messaging/contract";
import type { Caller } from "../../http/route";
import type { Conversation } from "../conversations";

export interface SearchTerms {
  /** All must be in a message. */
  words: string[];
  /** So must a word that starts with this. */
  prefix?: string;
  /** It must be filed under one of these. */
  scopes: string[];
}

const maxWordLength = 40;
const minPrefixLength = 3;
const maxQueryWords = 16;

// Scripts that put no spaces between words are indexed by single characters and by pairs.
const unspaced = String.raw`\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}\p{Script=Lao}\p{Script=Khmer}\p{Script=Myanmar}ー`;
const unspacedStart = new RegExp(`^[${unspaced}]`, "u");
const runs = new RegExp(
  String.raw`[${unspaced}]+|[[\p{L}\p{N}]--[${unspaced}]][[\p{L}\p{N}\p{M}]--[${unspaced}]]*`,
  "gv",
);

const runsOf = (text: string): string[] => foldText(text).normalize("NFC").match(runs) ?? [];
const isUnspaced = (run: string): boolean => unspacedStart.test(run);
const pairsOf = (characters: string[]): string[] =>
  characters.slice(1).map((second, index) => characters[index] + second);
const shortened = (word: string): string =>
  word.length > maxWordLength ? [...word].slice(0, maxWordLength).join("") : word;

export function wordsToIndex(texts: readonly string[]): string[] {
  const words = new Set<string>();
  for (const run of runsOf(texts.join(" "))) {
    if (isUnspaced(run)) for (const term of [...run, ...pairsOf([...run])]) words.add(term);
    else words.add(shortened(run));
  }
  return [...words];
}

export function wordsToFind(query: string): Omit<SearchTerms, "scopes"> {
  const found = runsOf(query);
  const last = found.at(-1);
  const isUnfinished = last && !isUnspaced(last) && last.length >= minPrefixLength;
  const words = (isUnfinished ? found.slice(0, -1) : found).flatMap((run) =>
    isUnspaced(run) && [...run].length > 1 ? pairsOf([...run]) : shortened(run),
  );
  return {
    words: [...new Set(words)].slice(0, maxQueryWords),
    prefix: isUnfinished ? shortened(last) : undefined,
  };
}

// Scopes are terms that no text can hold. They let the index pass over conversations that the searcher is not in.
const scope = (id: string): string => `§${id.replaceAll("-", "")}`;

export function scopesOfConversation({ id, orgId, kind, firstUserId, secondUserId }: Conversation): string[] {
  if (kind === "channel") return [scope(id)];
  // Threads are filed under their organization, since their department can change.
  return [id, firstUserId!, secondUserId ?? orgId].map(scope);
}

export function scopesOfSearcher({ user, roster }: Caller, channelId?: string): string[] {
  if (channelId) return [scope(channelId)];
  const worksOnTickets = user.isAdmin || roster.departmentsOf(user).length > 0;
  return [
    user.id,
    ...(worksOnTickets ? [user.orgId] : []),
    ...roster.channelsOf(user).map(({ id }) => id),
  ].map(scope);
}
