import type { WithPeopleNames } from "@business-messaging/contract";
import type { Option } from "@/components/ui";
import { searchPeople } from "@/services/directory";

interface NamedRecord {
  id: string;
  name: string;
  localName?: string;
}

/** Admins see names as typed, since those are what they edit and import, over their translations. */
export function optionsOf(records: readonly NamedRecord[] = []): Option[] {
  return records
    .map(({ id, name, localName }) => ({
      value: id,
      label: name,
      description: localName === name ? undefined : localName,
    }))
    .sort((one, other) => one.label.localeCompare(other.label));
}

export function namesIn(
  records: readonly NamedRecord[] | undefined,
  ids: readonly (string | null)[],
): string[] {
  return ids.flatMap((id) => records?.find((record) => record.id === id)?.name ?? []);
}

/** For a picker of people: those that a record already lists, and a search for the rest. */
export function peopleSource(
  record: WithPeopleNames | null,
  locations: readonly NamedRecord[] | undefined,
): { options: Option[]; search: (text: string) => Promise<Option[]> } {
  return {
    options: Object.entries(record?.peopleNames ?? {}).map(([value, label]) => ({
      value,
      label,
      avatar: true,
    })),
    search: async (q) =>
      (await searchPeople({ q })).map(({ id, displayName, locationId }) => ({
        value: id,
        label: displayName,
        description: namesIn(locations, [locationId])[0],
        avatar: true,
      })),
  };
}
