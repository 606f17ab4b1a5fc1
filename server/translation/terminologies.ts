import type { GlossaryEntry } from "@business-messaging/contract";
import type { Core } from "../core";
import type { Queries } from "../db/tables";
import type { TranslationTables } from "../db/tables/translation";
import type { Roster } from "../roster/roster";
import { NameIndex } from "./text/names";
import { Terminology } from "./text/terminology";

declare module "../db/bus" {
  interface BusEvents {
    "glossary.changed": { orgId: string };
  }
}

export function toGlossaryEntry({
  id,
  term,
  language,
  translations,
}: TranslationTables["glossary"]): GlossaryEntry {
  return {
    id,
    term,
    language: language || null,
    translations: JSON.parse(translations) as Record<string, string>,
  };
}

async function loadGlossary(db: Queries, orgId: string): Promise<GlossaryEntry[]> {
  const rows = await db.selectFrom("glossary").selectAll().where("orgId", "=", orgId).orderBy("id").execute();
  return rows.map(toGlossaryEntry);
}

interface Glossary {
  loaded: Promise<GlossaryEntry[]>;
  entries: GlossaryEntry[];
}

/** Keeps each organization's glossary in memory, and indexes it with the roster's names. */
export class Terminologies {
  private readonly glossaries = new Map<string, Glossary>();
  private readonly names = new Map<string, NameIndex>();

  constructor(private readonly core: Core) {
    core.bus.on("glossary.changed", ({ orgId }) => void this.glossaries.delete(orgId));
    core.bus.on("bus.gap", () => this.glossaries.clear());
  }

  async load(orgId: string): Promise<Terminology> {
    const [roster, entries] = await Promise.all([
      this.core.rosters.atLeast(orgId, 0),
      this.glossaryOf(orgId).loaded,
    ]);
    return this.index(roster, entries);
  }

  /** With no query, and so with no glossary until a translation has loaded it. */
  atHand(roster: Roster): Terminology {
    return this.index(roster, this.glossaries.get(roster.organization.id)?.entries ?? noEntries);
  }

  private index(roster: Roster, entries: GlossaryEntry[]): Terminology {
    const byGlossary = roster.memo(Terminology, () => new WeakMap<GlossaryEntry[], Terminology>());
    let terminology = byGlossary.get(entries);
    if (!terminology) {
      const names = roster.memo(NameIndex, () => this.indexNames(roster));
      const places = [...roster.structure.locations.values()].map(({ name }) => name);
      terminology = new Terminology(roster.organization.id, entries, names, places);
      byGlossary.set(entries, terminology);
    }
    return terminology;
  }

  private indexNames({ organization, users }: Roster): NameIndex {
    const people = [...users.values()].map((user) => user.displayName);
    const names = this.names.get(organization.id)?.updatedFor(people) ?? new NameIndex(people);
    this.names.set(organization.id, names);
    return names;
  }

  private glossaryOf(orgId: string): Glossary {
    const known = this.glossaries.get(orgId);
    if (known) return known;
    const glossary: Glossary = { loaded: loadGlossary(this.core.db, orgId), entries: noEntries };
    glossary.loaded.then(
      (entries) => (glossary.entries = entries),
      () => this.glossaries.delete(orgId),
    );
    this.glossaries.set(orgId, glossary);
    return glossary;
  }
}

const noEntries: GlossaryEntry[] = [];
