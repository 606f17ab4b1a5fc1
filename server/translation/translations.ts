import type { NameKind, Translatable } from "@business-messaging/contract";
import type { Queries } from "../db/tables";
import type { Transaction } from "../db/transaction";
import type { Roster, TypedName } from "../roster/roster";
import type { Priority } from "./sentence-engine";

/** Whose text it is, which decides who hears of its translation. Admins can correct only a `name`. */
export type TextKind = "message" | "ticket" | "name";

export interface SourceText {
  kind: TextKind;
  /** The record's id; with a suffix (`<id>:description`) where a record has several texts. */
  textId: string;
  orgId: string;
  body: string;
  sourceLang: string;
  /** Texts of one lane (a channel) are started in order, and lanes take turns. */
  lane?: string;
}

export interface OwedText extends SourceText {
  /** Base tags. Those that need no translation are passed over. */
  languages: readonly string[];
}

export interface SettledText {
  textId: string;
  orgId: string;
  language: string;
}

/** Stored translations, and the queue of those still owed. */
export interface Translations {
  /** The base tag of the language that a text is in, with its writer's language as the prior. */
  detect(roster: Roster, text: string, writerLanguage: string): string;
  /** The text as a reader of `language` gets it right after `owe`, without a query: pending, or in no need of translation. */
  untranslated(text: SourceText, language: string): Translatable;
  /** Stores that these new texts are to be translated. No query where nothing is owed. After an edit, `forget` first. */
  owe(tx: Transaction, texts: readonly OwedText[], priority: Priority): Promise<void>;
  /** Removes every translation of these texts, and discards those under way. */
  forget(tx: Transaction, textIds: readonly string[]): Promise<void>;
  /**
   * The texts, in order, as a reader of `language` gets them. What was never asked for, or was made from other words, is
   * owed now, behind live messages. Not for use inside a transaction.
   */
  read(texts: readonly SourceText[], language: string): Promise<Translatable[]>;
  /** Adds `localName`, in the same way. Connected readers get `directory.changed` when a name's translation arrives. */
  withLocalNames<Record extends TypedName>(
    records: readonly Record[],
    language: string,
  ): Promise<(Omit<Record, "nameLang"> & { localName: string })[]>;
  /** Runs inside the transaction that stores finished (or finally failed) translations of one kind. */
  onSettled(
    kind: TextKind,
    handle: (tx: Transaction, settled: (SettledText & Translatable)[]) => Promise<void>,
  ): void;
  /** Every finished translation of these texts, in any language. Owes nothing. */
  stored(db: Queries, textIds: readonly string[]): Promise<Map<string, string[]>>;
  /** Puts a subject's names on the page where admins correct translations. The roster's are there already. */
  listNames(kind: NameKind, list: (orgId: string) => Promise<TypedName[]>): void;
  /** How many translations are owed, over all organizations. */
  backlog(): Promise<number>;
}
