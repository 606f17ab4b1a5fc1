import { images } from "./001-images";
import { directory } from "./002-directory";
import { auth } from "./003-auth";
import { chat } from "./004-chat";
import { translation } from "./005-translation";
import { notifications } from "./006-notifications";
import { tickets } from "./007-tickets";
import { coins } from "./008-coins";
import { depot } from "./009-depot";
import type { SchemaChange } from "./schema-change";

/** In order. A database's format version is how many of these it has had. */
export const migrations: readonly SchemaChange[] = [
  images,
  directory,
  auth,
  chat,
  translation,
  notifications,
  tickets,
  coins,
  depot,
];
