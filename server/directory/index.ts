import type { NewOrganization } from "@business-messaging/contract";
import type { Auth } from "../auth";
import type { Chat } from "../chat/chat";
import type { Core } from "../core";
import type { Subject } from "../http/route";
import type { PushGateway } from "../notifications/push-gateway";
import type { Translations } from "../translation/translations";

export interface DirectorySubject extends Subject {
  createOrganization(
    organization: NewOrganization & { isSample?: boolean },
  ): Promise<{ orgId: string; adminId: string }>;
}

export function createDirectory(
  _core: Core,
  _uses: { auth: Auth; chat: Chat; push: PushGateway; translations: Translations },
): DirectorySubject {
  return { routes: [] } as unknown as DirectorySubject;
}
