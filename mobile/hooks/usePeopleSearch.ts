import type { Option } from "@/components/ui";
import { searchPeople } from "@/services/directory";
import { useMe } from "./useMe";
import { useWording } from "./useWording";

/** A picker's search for colleagues, each with their role and location. */
export function usePeopleSearch({ channelId, withoutMe }: { channelId?: string; withoutMe?: boolean } = {}): (
  text: string,
) => Promise<Option[]> {
  const me = useMe();
  const wording = useWording();
  return async (q) =>
    (await searchPeople({ q, channelId }))
      .filter(({ id }) => !withoutMe || id !== me.id)
      .map((person) => ({
        value: person.id,
        label: person.displayName,
        description: wording.position(person),
        avatar: true,
      }));
}
