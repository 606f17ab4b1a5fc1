import { useAppSelector } from "@/store/hooks";
import { selectUnsentCount } from "@/store/outbox";

/** How many messages would be lost by signing out now. */
export function useUnsentCount(): number {
  return useAppSelector(selectUnsentCount);
}
