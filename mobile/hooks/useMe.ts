import type { User } from "@business-messaging/contract";
import { useAppSelector } from "@/store/hooks";

/** The signed-in member. Only for screens behind sign-in, which leave the tree as the session ends. */
export function useMe(): User {
  const user = useAppSelector((state) => state.session.user);
  if (!user) throw new Error("useMe was called outside a session.");
  return user;
}
