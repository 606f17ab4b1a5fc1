import { hash } from "node:crypto";
import { directoryQuerySchema, type Directory } from "@business-messaging/contract";
import { route, type Route } from "../http/route";
import type { Roster } from "../roster/roster";
import type { Translations } from "../translation/translations";

const fingerprint = (value: unknown): string =>
  hash("sha256", JSON.stringify(value), "base64url").slice(0, 22);

/** The long part of the directory, which is the same in every language, so it is put together and hashed once. */
function placesOf(roster: Roster): { places: Pick<Directory, "areas" | "locations">; version: string } {
  return roster.memo(placesOf, () => {
    const { areas, locations } = roster.structure;
    const places = { areas: [...areas.values()], locations: [...locations.values()] };
    return { places, version: fingerprint(places) };
  });
}

/** Every device asks on each reconnection, so one that holds the present version is sent nothing. */
export function directoryRoute(translations: Translations): Route {
  return route("GET", "/directory", {
    access: "member",
    query: directoryQuerySchema,
    async handle({ caller: { user, roster }, query }): Promise<Directory | undefined> {
      const { organization, roles, departments } = roster.structure;
      const named = {
        organization,
        roles: await translations.withLocalNames([...roles.values()], user.language),
        departments: await translations.withLocalNames([...departments.values()], user.language),
      };
      const { places, version: placesVersion } = placesOf(roster);
      const version = fingerprint([named, placesVersion]);
      return version === query.version ? undefined : { ...named, ...places, version };
    },
  });
}
