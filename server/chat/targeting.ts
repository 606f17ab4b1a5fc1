import { mayTarget } from "@business-messaging/contract";
import type { Caller } from "../http/route";
import { Refusal } from "../platform/refusal";
import type { Member } from "../roster/roster";
import type { Conversation } from "./conversations";
import { membersOf } from "./visibility";

export interface Target {
  targetRoleIds: readonly string[];
  targetAreaId?: string | null;
}

/** Who a targeted message would reach, its sender aside, and the area that it is kept to. */
export function resolveTarget(
  { user: sender, roster }: Caller,
  conversation: Conversation,
  { targetRoleIds, targetAreaId }: Target,
): { recipients: Member[]; areaId: string | null } {
  if (conversation.kind !== "channel") throw new Refusal("targeting_needs_channel");
  if (!mayTarget(sender, targetRoleIds, [...roster.structure.roles.values()]))
    throw new Refusal("may_not_target");
  const ownAreaId = sender.isAdmin ? null : roster.areaOf(sender);
  if (targetAreaId && !roster.structure.areas.has(targetAreaId))
    throw new Refusal("invalid", { field: "targetAreaId" });
  if (targetAreaId && ownAreaId && targetAreaId !== ownAreaId) throw new Refusal("may_not_target_area");

  const areaId = ownAreaId ?? (targetAreaId || null);
  // A leader's own area only keeps other areas out, so people with no area are reached. A chosen area is exact.
  const isInArea = (user: Member): boolean =>
    areaId === null || (roster.areaOf(user) ?? ownAreaId) === areaId;
  const roleIds = new Set(targetRoleIds);
  const recipients = membersOf(roster, conversation).filter(
    (user) => user.id !== sender.id && user.roleIds.some((id) => roleIds.has(id)) && isInArea(user),
  );
  return { recipients, areaId };
}
