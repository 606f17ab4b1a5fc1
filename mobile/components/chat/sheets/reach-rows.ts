import type { Location, ReachRecipient } from "@business-messaging/contract";

export interface LocationHeading {
  /** Undefined for people with no location. */
  location?: Location;
  count: number;
}

export type ReachRow = LocationHeading | ReachRecipient;

/** People under their locations, those with the most people first, as one flat list for a recycling view. */
export function byLocation(people: readonly ReachRecipient[], locations: readonly Location[]): ReachRow[] {
  const known = new Map<string | null, Location>(locations.map((location) => [location.id, location]));
  const groups = new Map<Location | undefined, ReachRecipient[]>();
  for (const person of people) {
    const location = known.get(person.locationId);
    const group = groups.get(location) ?? [];
    group.push(person);
    groups.set(location, group);
  }
  return [...groups]
    .sort(([, a], [, b]) => b.length - a.length)
    .flatMap(([location, group]) => [{ location, count: group.length }, ...group]);
}
