import type { NewOrganization } from "@business-messaging/contract";
import type { Auth } from "../auth";
import type { Chat } from "../chat/chat";
import type { Core } from "../core";
import type { Subject } from "../http/route";
import type { PushGateway } from "../notifications/push-gateway";
import type { Translations } from "../translation/translations";
import { directoryRoute } from "./directory-route";
import { importRoutes } from "./import/routes";
import { foundOrganization, organizationRoutes } from "./organizations";
import { peopleRoutes, userCommand } from "./people";
import { structureRoutes } from "./structure";
import { userRoutes } from "./users";

export interface DirectorySubject extends Subject {
  createOrganization(
    organization: NewOrganization & { isSample?: boolean },
  ): Promise<{ orgId: string; adminId: string }>;
}

export function createDirectory(
  core: Core,
  { auth, chat, translations }: { auth: Auth; chat: Chat; push: PushGateway; translations: Translations },
): DirectorySubject {
  chat.onCommand("user", userCommand(core));
  return {
    routes: [
      directoryRoute(translations),
      ...organizationRoutes(core, auth),
      ...userRoutes(core, auth),
      ...structureRoutes(core, translations),
      ...peopleRoutes(core),
      ...importRoutes(core, translations),
    ],
    async createOrganization(organization) {
      const { orgId, id } = await foundOrganization(core, organization);
      return { orgId, adminId: id };
    },
  };
}
