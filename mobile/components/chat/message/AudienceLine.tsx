import type { SendRequest } from "@business-messaging/contract";
import type { ReactNode } from "react";
import { useWording } from "@/hooks/useWording";
import { Footnote } from "./Footnote";

interface AudienceLineProps {
  target: Pick<SendRequest, "targetRoleIds" | "targetAreaId">;
  isOnAccent: boolean;
}

export function AudienceLine({ target, isOnAccent }: AudienceLineProps): ReactNode {
  return (
    <Footnote
      strong
      icon="megaphone"
      color={isOnAccent ? "onAccent" : "accent"}
      text={useWording().audience(target)}
    />
  );
}
