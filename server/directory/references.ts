import { Refusal } from "../platform/refusal";

type Known = ReadonlyMap<string, unknown>;

/** Checked against one organization's records, so another's ids are refused like any that do not exist. */
export function knownId(known: Known, id: string | null | undefined, field: string): string | null {
  if (id === null || id === undefined) return null;
  if (!known.has(id)) throw new Refusal("unknown_record", { field });
  return id;
}

export function knownIds(known: Known, ids: readonly string[] | undefined, field: string): string[] {
  for (const id of ids ?? []) knownId(known, id, field);
  return [...new Set(ids)];
}

const constraintCodes = {
  unique: ["23505", "SQLITE_CONSTRAINT_UNIQUE"],
  reference: ["23503", "SQLITE_CONSTRAINT_FOREIGNKEY"],
};

/** Awaits a write, and turns the breach of a database constraint into a refusal. */
export async function refusingBreach<Result>(
  constraint: keyof typeof constraintCodes,
  refusal: () => Refusal,
  write: Promise<Result>,
): Promise<Result> {
  try {
    return await write;
  } catch (error) {
    throw constraintCodes[constraint].includes((error as { code: string }).code) ? refusal() : error;
  }
}
