import {
  textFor,
  type DepotItem,
  type NewItem,
  type Page,
  type PageQuery,
} from "@business-messaging/contract";
import { toFlag } from "../db/columns";
import type { Queries } from "../db/tables";
import type { DepotTables } from "../db/tables/depot";
import type { Caller } from "../http/route";
import { newId } from "../platform/ids";
import { deleteImage, prepareImage, readImage, storeImage } from "../platform/images";
import { pageOf, readCursor } from "../platform/paging";
import { found } from "../platform/refusal";
import type { DepotContext } from "./context";

type ItemRow = DepotTables["items"];

const pictureSide = 800;

/** The picture's id is in its address, so a new picture is never mistaken for a cached one. */
function imageUrlOf({ id, imageId, imageUrl }: ItemRow): string | null {
  return imageId ? `/depot/items/${id}/image?v=${imageId}` : imageUrl;
}

async function present(
  { translations }: DepotContext,
  { user }: Caller,
  rows: ItemRow[],
): Promise<DepotItem[]> {
  const named = await translations.withLocalNames(rows, user.readsLanguage);
  const descriptions = await translations.read(
    rows.map(({ id, orgId, description, descriptionLang }) => ({
      kind: "name",
      textId: `${id}:description`,
      orgId,
      body: description,
      sourceLang: descriptionLang,
    })),
    user.readsLanguage,
  );
  return rows.map((row, index) => ({
    id: row.id,
    orgId: row.orgId,
    name: row.name,
    localName: named[index]?.localName ?? row.name,
    description: row.description,
    localDescription: descriptions[index] ? textFor(descriptions[index], user.language) : row.description,
    imageUrl: imageUrlOf(row),
    priceCoins: row.priceCoins,
    stock: row.stock,
    archived: row.archived === 1,
  }));
}

async function findItem(db: Queries, { user }: Caller, id: string): Promise<ItemRow> {
  return found(
    await db
      .selectFrom("items")
      .selectAll()
      .where("id", "=", id)
      .where("orgId", "=", user.orgId)
      .executeTakeFirst(),
  );
}

export async function listItems(
  context: DepotContext,
  caller: Caller,
  { cursor, limit, withArchived }: PageQuery & { withArchived: boolean },
): Promise<Page<DepotItem>> {
  const [afterId] = readCursor(cursor, ["string"]) ?? [""];
  const rows = await context.db
    .selectFrom("items")
    .selectAll()
    .where("orgId", "=", caller.user.orgId)
    .where("id", ">", afterId)
    .$if(!withArchived, (query) => query.where("archived", "=", 0))
    .orderBy("id")
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = pageOf(rows, limit, (row) => [row.id]);
  return { items: await present(context, caller, items), nextCursor };
}

/** Archived items too, since a cart or an order may still hold one. */
export async function readItem(context: DepotContext, caller: Caller, id: string): Promise<DepotItem> {
  return found((await present(context, caller, [await findItem(context.db, caller, id)]))[0]);
}

export async function readItemImage({ db }: DepotContext, caller: Caller, id: string): Promise<Buffer> {
  return readImage(db, found((await findItem(db, caller, id)).imageId));
}

export async function createItem(
  context: DepotContext,
  admin: Caller,
  item: NewItem,
  upload?: Buffer,
): Promise<DepotItem> {
  const { name, description = "", imageUrl, priceCoins, stock, archived } = item;
  const languageOf = (text: string): string =>
    context.translations.detect(admin.roster, text, admin.user.language);
  const jpeg = upload && (await prepareImage(upload, pictureSide));
  const id = newId();
  await context.transact(async ({ db }) => {
    const imageId = jpeg ? await storeImage(db, jpeg) : null;
    await db
      .insertInto("items")
      .values({
        id,
        orgId: admin.user.orgId,
        name,
        nameLang: languageOf(name),
        description,
        descriptionLang: languageOf(description),
        imageId,
        imageUrl: imageUrl || null,
        priceCoins,
        stock,
        archived: toFlag(archived),
      })
      .execute();
  });
  return readItem(context, admin, id);
}

/** Writes only the fields given, so that a new name does not undo a sale made meanwhile. */
export async function changeItem(
  context: DepotContext,
  admin: Caller,
  id: string,
  change: Partial<NewItem>,
  upload?: Buffer,
): Promise<DepotItem> {
  const { name, description, imageUrl, priceCoins, stock, archived } = change;
  const jpeg = upload && (await prepareImage(upload, pictureSide));
  await context.transact(async ({ db }) => {
    const before = await findItem(db, admin, id);
    const languageIfChanged = (text: string | undefined, old: string): string | undefined =>
      text === undefined || text === old
        ? undefined
        : context.translations.detect(admin.roster, text, admin.user.language);
    const replacesPicture = jpeg !== undefined || (imageUrl !== undefined && imageUrl !== imageUrlOf(before));
    await db
      .updateTable("items")
      .set({
        id,
        name,
        description,
        priceCoins,
        stock,
        nameLang: languageIfChanged(name, before.name),
        descriptionLang: languageIfChanged(description, before.description),
        archived: archived === undefined ? undefined : toFlag(archived),
        ...(replacesPicture &&
          (jpeg
            ? { imageId: await storeImage(db, jpeg), imageUrl: null }
            : { imageId: null, imageUrl: imageUrl || null })),
      })
      .where("id", "=", id)
      .execute();
    if (replacesPicture && before.imageId) await deleteImage(db, before.imageId);
  });
  return readItem(context, admin, id);
}
