import type { Role } from "./directory";

type RankedRole = Pick<Role, "id" | "rank">;
interface Sender {
  isAdmin: boolean;
  roleIds: readonly string[];
}

/** The highest rank among a user's roles. */
export function rankOf(user: Sender, roles: readonly RankedRole[]): number {
  return Math.max(...roles.filter((role) => user.roleIds.includes(role.id)).map((role) => role.rank));
}

/** Admins may, and so may anyone who ranks at least as high as the lowest targeted role. */
export function mayTarget(
  sender: Sender,
  targetRoleIds: readonly string[],
  roles: readonly RankedRole[],
): boolean {
  const targeted = roles.filter((role) => targetRoleIds.includes(role.id));
  if (targeted.length === 0 || targeted.length < new Set(targetRoleIds).size) return false;
  return sender.isAdmin || rankOf(sender, roles) >= Math.min(...targeted.map((role) => role.rank));
}

/** Who is shown the "Target roles" picker. */
export function isLeader(user: Sender, roles: readonly RankedRole[]): boolean {
  return user.isAdmin || rankOf(user, roles) > Math.min(...roles.map((role) => role.rank));
}
