import { errorMessages } from "@business-messaging/contract";
import replies from "@business-messaging/contract/locales/en/replies.json";
import admin from "./admin.json";
import auth from "./auth.json";
import chat from "./chat.json";
import coins from "./coins.json";
import common from "./common.json";
import depot from "./depot.json";
import notifications from "./notifications.json";
import profile from "./profile.json";
import tickets from "./tickets.json";
import translation from "./translation.json";

/** Always bundled: it gives the keys their types and stands in while another language cannot be loaded. */
export const english = {
  admin,
  auth,
  chat,
  coins,
  common,
  depot,
  errors: errorMessages,
  notifications,
  profile,
  replies,
  tickets,
  translation,
};
