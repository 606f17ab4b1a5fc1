import { foldText, type Page, type PageQuery } from "@business-messaging/contract";
import { pageOf, readCursor } from "../platform/paging";
import type { Member, Roster } from "../roster/roster";

export interface Listed<Item> {
  item: Item;
  id: string;
  foldedName: string;
}

const compare = (one: string, other: string): number => (one < other ? -1 : Number(one > other));

/** A roster shares its unchanged records with the next version, so most names are folded only once. */
const foldedNames = new WeakMap<object, string>();

export function listByName<Item extends { id: string }>(
  items: Iterable<Item>,
  nameOf: (item: Item) => string,
): Listed<Item>[] {
  return Array.from(items, (item) => {
    const foldedName = foldedNames.get(item) ?? foldText(nameOf(item));
    foldedNames.set(item, foldedName);
    return { item, id: item.id, foldedName };
  }).sort((one, other) => compare(one.foldedName, other.foldedName) || compare(one.id, other.id));
}

/** Deactivated people too. */
export function everyoneByName(roster: Roster): readonly Listed<Member>[] {
  return roster.memo(everyoneByName, () => listByName(roster.users.values(), (user) => user.displayName));
}

/** The page of items whose name, or other text, holds every word of `q`. */
export function searchByName<Item>(
  list: readonly Listed<Item>[],
  { q = "", cursor, limit }: PageQuery & { q?: string },
  { where, otherText }: { where?: (item: Item) => boolean; otherText?: (item: Item) => string } = {},
): Page<Item> {
  const words = [...new Set(foldText(q).split(" "))];
  const after = readCursor(cursor, ["string", "string"]);
  const matches: Listed<Item>[] = [];
  for (const entry of list) {
    const { item, id, foldedName } = entry;
    if (after && (compare(foldedName, after[0]) || compare(id, after[1])) <= 0) continue;
    if (where && !where(item)) continue;
    if (!words.every((word) => foldedName.includes(word) || otherText?.(item).includes(word))) continue;
    if (matches.push(entry) > limit) break;
  }
  const { items, nextCursor } = pageOf(matches, limit, ({ foldedName, id }) => [foldedName, id]);
  return { items: items.map(({ item }) => item), nextCursor };
}
