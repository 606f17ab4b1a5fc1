import { adminListQuerySchema, type yup } from "@business-messaging/contract";
import type { Kysely } from "kysely";
import type { Core } from "../core";
import type { Tables } from "../db/tables";
import type { Transaction } from "../db/transaction";
import { route, type Caller, type Route } from "../http/route";
import { newId } from "../platform/ids";
import { found, Refusal } from "../platform/refusal";
import type { Roster, Structure } from "../roster/roster";
import { listByName, searchByName } from "./name-search";
import { refusingBreach } from "./references";

type Table = Exclude<keyof Structure, "organization">;
type Stored<Name extends Table> = NonNullable<ReturnType<Structure[Name]["get"]>>;

/** One kind of record that admins keep: a role, an area, a location, a department or a channel. */
export interface RecordKind<Name extends Table, Input extends object> {
  table: Name;
  schema: yup.ObjectSchema<Input>;
  /** Checks the input and fills what it leaves out, from the stored record or with defaults. */
  toRow(
    input: Partial<Input>,
    stored: Stored<Name> | undefined,
    editor: Caller,
  ): Omit<Tables[Name], "id" | "orgId">;
  /** Throws if deleting the record would change who sees what, or lose anything. */
  checkUnused(id: string, roster: Roster, tx: Transaction): void | Promise<void>;
  present(records: Stored<Name>[], reader: Caller): unknown[] | Promise<unknown[]>;
}

/** The columns that all five tables have. */
type AnyRecordTable = Kysely<Record<Table, { id: string; orgId: string }>>;

export function recordRoutes<Name extends Table, Input extends object>(
  core: Core,
  kind: RecordKind<Name, Input>,
): Route[] {
  const table: Table = kind.table;
  const path = `/admin/${table}` as const;
  const recordsOf = ({ structure }: Roster) => structure[table] as ReadonlyMap<string, Stored<Name>>;
  const queriesOf = (tx: Transaction) => tx.db as unknown as AnyRecordTable;

  async function presentOne(id: string, reader: Caller): Promise<unknown> {
    const [record] = await kind.present([found(recordsOf(reader.roster).get(id))], reader);
    return record;
  }

  /** Changes a record, or adds one where `storedId` is null. */
  async function save({ user }: Caller, storedId: string | null, input: Partial<Input>): Promise<unknown> {
    const id = storedId ?? newId();
    const { after } = await core.transact((tx) =>
      core.rosters.change(tx, user.orgId, async (roster) => {
        const stored = storedId === null ? undefined : found(recordsOf(roster).get(storedId));
        // The id is left out of the update, or PostgreSQL would lock out new tickets that refer to it, and deadlock with them.
        const row = { ...kind.toRow(input, stored, { user, roster }), orgId: user.orgId };
        await queriesOf(tx)
          .insertInto(table)
          .values({ ...row, id })
          .onConflict((conflict) => conflict.column("id").doUpdateSet(row))
          .execute();
      }),
    );
    return presentOne(id, { user, roster: after });
  }

  async function remove({ user }: Caller, id: string): Promise<void> {
    await core.transact((tx) =>
      core.rosters.change(tx, user.orgId, async (roster) => {
        found(recordsOf(roster).get(id));
        await kind.checkUnused(id, roster, tx);
        const deletion = queriesOf(tx).deleteFrom(table).where("id", "=", id).execute();
        await refusingBreach("reference", () => new Refusal("has_history"), deletion);
      }),
    );
  }

  return [
    route("GET", path, {
      access: "admin",
      query: adminListQuerySchema,
      async handle({ caller, query }) {
        const records = recordsOf(caller.roster);
        const list = caller.roster.memo(kind, () => listByName(records.values(), (record) => record.name));
        const page = searchByName(list, query);
        return { ...page, items: await kind.present(page.items, caller) };
      },
    }),
    route("GET", `${path}/:id`, {
      access: "admin",
      handle: ({ caller, params }) => presentOne(params.id, caller),
    }),
    route("POST", path, {
      access: "admin",
      body: kind.schema as yup.Schema<Partial<Input>>,
      handle: ({ caller, body }) => save(caller, null, body),
    }),
    route("PATCH", `${path}/:id`, {
      access: "admin",
      body: kind.schema.partial() as yup.Schema<Partial<Input>>,
      handle: ({ caller, params, body }) => save(caller, params.id, body),
    }),
    route("DELETE", `${path}/:id`, {
      access: "admin",
      handle: ({ caller, params }) => remove(caller, params.id),
    }),
  ];
}
