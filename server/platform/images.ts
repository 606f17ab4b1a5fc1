import { imageLimits } from "@business-messaging/contract";
import sharp from "sharp";
import type { Queries } from "../db/tables";
import { newId } from "./ids";
import { found, Refusal } from "./refusal";

sharp.cache(false);
// Uploads reach only the decoders of ordinary pictures; not, say, SVG's.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({
  operation: [
    "VipsForeignLoadJpegBuffer",
    "VipsForeignLoadPngBuffer",
    "VipsForeignLoadWebpBuffer",
    "VipsForeignLoadNsgifBuffer",
  ],
});

/** A progressive picture or a GIF cannot be shrunk as it is read. It takes about 4 MB a megapixel, however small the file. */
const megapixelsHeldWhole = 51;

/** An upright JPEG within `longestSide`, with no metadata, so no location. Slow: call it before the transaction. */
export async function prepareImage(upload: Buffer, longestSide: number): Promise<Buffer> {
  let megapixels: number = imageLimits.megapixels;
  try {
    const { format, isProgressive } = await sharp(upload, { limitInputPixels: false }).metadata();
    if (isProgressive || format === "gif") megapixels = megapixelsHeldWhole;
    return await sharp(upload, { limitInputPixels: megapixels * 1e6, failOn: "error" })
      .autoOrient()
      .resize(longestSide, longestSide, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .jpeg({ quality: 80 })
      .toBuffer();
  } catch (error) {
    throw /pixel limit/.test(String(error))
      ? new Refusal("image_too_large", { megapixels })
      : new Refusal("not_an_image");
  }
}

/** Pictures live in the database, so that every node and every backup has them. */
export async function storeImage(db: Queries, jpeg: Buffer): Promise<string> {
  const id = newId();
  await db.insertInto("images").values({ id, jpeg }).execute();
  return id;
}

export async function readImage(db: Queries, id: string): Promise<Buffer> {
  return found(await db.selectFrom("images").select("jpeg").where("id", "=", id).executeTakeFirst()).jpeg;
}

export async function deleteImage(db: Queries, id: string): Promise<void> {
  await db.deleteFrom("images").where("id", "=", id).execute();
}
