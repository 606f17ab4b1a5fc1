import type { Directory } from "@business-messaging/contract";
import { useAppSelector } from "@/store/hooks";

/** The organization and its structure; null until first loaded. */
export function useDirectory(): Directory | null {
  return useAppSelector((state) => state.directory);
}
