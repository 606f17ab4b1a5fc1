import { hash } from "node:crypto";
import { directoryQuerySchema, type Directory } from "@business-messaging/contract";
import { route, type Route } from "../http/route";
import type { Structure } from "../roster/roster";
import type { Translations } from "../translation/translations";

const fingerprint = (value: unknown): string =>
  hash("sha256", JSON.stringify(value), "base64url").slice(0, 22);

/** The long part of the directory, which is the same in every language, so it is put together and hashed once. */
type Places = Pick<Directory, "areas" | "locations">;
const placesByStructure = new WeakMap<Structure, { places: Places; version: string }>();

function placesOf(structure: Structure): { places: Places; version: string } {
  let known = placesByStructure.get(structure);
  if (!known) {
    const places = { areas: [...structure.areas.values()], locations: [...structure.locations.values()] };
    placesByStructure.set(structure, (known = { places, version: fingerprint(places) }));
  }
  return known;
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
      const { places, version: placesVersion } = placesOf(roster.structure);
      const version = fingerprint([named, placesVersion]);
      return version === query.version ? undefined : { ...named, ...places, version };
    },
  });
}
