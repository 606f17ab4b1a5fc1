import { cacheRestored, type AppStore, type RootState } from "@/store";
import { storedCart } from "@/store/cart";
import { newestOf } from "@/store/message-window";
import type { Conversation } from "@/store/messages";
import { storedTickets } from "@/store/tickets";
import type { Shelves } from "./shelves";
import { Timer } from "./timer";

/** Raise it when the shape of anything kept here changes: what an older app kept is then dropped. */
const formatVersion = 1;

/** With 30 conversations this stays well inside a browser's 5 MB and Android's 6 MB. */
const keptPerConversation = { messages: 50, characters: 40_000 };

export const isCacheKey = (key: string): boolean => key.startsWith("cache|");
export const cachePrefix = (owner: string): string => `cache|${formatVersion}|${owner}|`;

function storedConversation(conversation: Conversation): Conversation {
  let [count, characters] = [0, 0];
  for (const id of conversation.ids.slice(-keptPerConversation.messages).reverse()) {
    characters += JSON.stringify(conversation.byId[id]).length;
    if (count > 0 && characters > keptPerConversation.characters) break;
    count += 1;
  }
  return newestOf(conversation, count);
}

interface Part {
  /** The part is written again when this changes identity. */
  source: unknown;
  stored(): unknown;
}

function part<Source>(source: Source, toStored: (source: Source) => unknown = (same) => same): Part {
  return { source, stored: () => toStored(source) };
}

/** Conversations and drafts have a key each, so that a write is small and two tabs keep each other's. */
function partsOf(state: RootState): Map<string, Part> {
  return new Map([
    ["directory", part(state.directory)],
    ["channels", part(state.channels)],
    ["notifications", part(state.notifications)],
    ["tickets", part(state.tickets, storedTickets)],
    ["cart", part(state.cart, storedCart)],
    ...Object.entries(state.drafts).map(([id, draft]) => [`draft/${id}`, part(draft)] as const),
    ...Object.entries(state.messages.conversations).map(
      ([id, conversation]) => [`conversation/${id}`, part(conversation, storedConversation)] as const,
    ),
  ]);
}

function stateOf(parts: Map<string, unknown>, { messages }: RootState): Partial<RootState> {
  const under = (prefix: string): unknown =>
    Object.fromEntries(
      [...parts]
        .filter(([name]) => name.startsWith(prefix))
        .map(([name, value]) => [name.slice(prefix.length), value]),
    );
  return {
    ...Object.fromEntries([...parts].filter(([name]) => !name.includes("/"))),
    drafts: under("draft/"),
    messages: { ...messages, conversations: under("conversation/") },
  } as Partial<RootState>;
}

/** One member's copy of the store on the device, which lets the app open with no server. */
export class Cache {
  private saved = new Map<string, Part>();
  private readonly timer = new Timer();

  constructor(
    private readonly store: AppStore,
    private readonly shelves: Shelves,
    private readonly prefix: string,
    private readonly delayMs: number,
  ) {}

  /** Reads the copy, and gives the function that puts it in the store. */
  async read(): Promise<() => void> {
    const parts = await this.shelves.read(this.prefix);
    return () => {
      this.store.dispatch(cacheRestored(stateOf(parts, this.store.getState())));
      this.saved = new Map([...partsOf(this.store.getState())].filter(([name]) => parts.has(name)));
    };
  }

  saveSoon(): void {
    if (!this.timer.isSet) this.timer.set(this.delayMs, () => this.save());
  }

  save(): void {
    this.timer.clear();
    const parts = partsOf(this.store.getState());
    const changes = [...new Set([...parts.keys(), ...this.saved.keys()])]
      .filter((name) => parts.get(name)?.source !== this.saved.get(name)?.source)
      .map((name) => [name, parts.get(name)?.stored()] as const);
    this.saved = parts;
    if (changes.length === 0) return;
    // On a full device, no copy is better than an old one that still shows what was deleted since.
    this.shelves
      .write(this.prefix, changes)
      .catch(() =>
        this.shelves.write(
          this.prefix,
          changes.map(([name]) => [name, undefined]),
        ),
      )
      .catch(() => undefined);
  }

  stop(): void {
    this.timer.clear();
  }
}
