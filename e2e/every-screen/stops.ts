import { expect } from "../support";
import { composer } from "../chat-page";
import { filler, type WalkedCompany } from "./company";
import type { Walker } from "./walker";

export type Reader = "visitor" | "member" | "admin";

export interface Stop {
  /** Its name in `interface Routes`. */
  route: string;
  path: string | ((company: WalkedCompany) => string);
  /** Buttons that open a sheet, as catalogue keys. */
  sheets?: string[];
  /** Goes on to other states of the screen. */
  more?: (walker: Walker, company: WalkedCompany) => Promise<void>;
}

const conversation = ({ channel }: WalkedCompany) => `chats/${channel.id}`;

const visitor: Stop[] = [
  { route: "Setup", path: "setup?token=unused" },
  {
    route: "SignIn",
    path: "sign-in",
    sheets: ["auth:language"],
    async more(walker, { ada, newcomer }) {
      const { page } = walker;
      await walker.press("auth:useCode");
      await walker.press("auth:signIn");
      await walker.inspect("SignIn-problems");
      await ada.patch(`/admin/users/${newcomer.id}`, { language: walker.language });
      const { code } = await ada.post(`/admin/users/${newcomer.id}/code`, {});
      await page.getByRole("textbox", { name: walker.words("auth:email") }).fill(newcomer.email);
      await page.getByRole("textbox", { name: walker.words("auth:code.label") }).fill(code);
      await walker.press("auth:signIn");
      await expect(page.getByText(walker.words("auth:newPassword.title"))).toBeVisible();
      await walker.inspect("ChoosePassword");
    },
  },
];

const member: Stop[] = [
  { route: "Chats", path: "chats", sheets: ["chat:list.newMessage"] },
  {
    route: "Conversation",
    path: conversation,
    sheets: ["chat:details.open", "chat:composer.quickReplies", "chat:composer.celebrate"],
  },
  {
    route: "Search",
    path: "search",
    async more(walker) {
      await walker.page.getByRole("main").locator("input:visible").fill(filler[walker.language]);
      await expect(walker.page.getByTestId("search-hit").first()).toBeVisible();
      await walker.inspect("Search-hits");
    },
  },
  { route: "Tickets", path: "tickets" },
  { route: "NewRequest", path: "tickets/new" },
  { route: "TicketThread", path: ({ request }) => `tickets/thread/${request.channelId}` },
  { route: "Depot", path: "depot" },
  {
    route: "DepotItem",
    path: ({ item }) => `depot/items/${item.id}`,
    more: (walker) => walker.press("depot:addToCart"),
  },
  { route: "Cart", path: "depot/cart" },
  { route: "Orders", path: "depot/orders" },
  { route: "CoinHistory", path: "coins" },
  { route: "Notifications", path: "notifications" },
  { route: "NotificationSettings", path: "notifications/settings" },
  { route: "Profile", path: "profile", sheets: ["profile:language", "profile:changePassword"] },
];

const admin: Stop[] = [
  {
    route: "Conversation",
    path: conversation,
    sheets: ["chat:target.title", "chat:reach.read", "chat:message.actionsFor"],
    async more(walker) {
      await composer(walker.page).fill("/");
      await walker.inspect("Conversation-commands");
      await composer(walker.page).fill("/user Ada");
      await walker.press("chat:composer.send");
      await expect(walker.page.getByTestId("attempt").first()).toBeVisible();
      await walker.inspect("Conversation-user");
    },
  },
  { route: "Tickets", path: "tickets" },
  {
    route: "Ticket",
    path: ({ ticket }) => `tickets/${ticket.id}`,
    sheets: ["tickets:detail.details", "tickets:detail.status", "tickets:detail.assignee"],
  },
  { route: "Admin", path: "admin" },
  {
    route: "AdminUsers",
    path: "admin/users",
    async more(walker) {
      await walker.page.getByRole("button").filter({ hasText: "Ines" }).click();
      await walker.inspect("AdminUsers-account");
      await walker.closeSheet();
    },
  },
  { route: "AdminChannels", path: "admin/channels", sheets: ["admin:channels.add"] },
  { route: "AdminImport", path: "admin/import" },
  { route: "AdminCodes", path: "admin/codes" },
  { route: "AdminRoles", path: "admin/roles" },
  { route: "AdminLocations", path: "admin/locations" },
  { route: "AdminAreas", path: "admin/areas" },
  { route: "AdminOrganization", path: "admin/organization" },
  { route: "AdminDepartments", path: "admin/departments", sheets: ["admin:departments.add"] },
  { route: "AdminFollowUp", path: "admin/follow-up" },
  { route: "DepartmentQueue", path: ({ it }) => `admin/follow-up/${it.id}` },
  { route: "AdminLanguages", path: "admin/languages" },
  { route: "AdminGlossary", path: "admin/glossary", sheets: ["translation:glossary.add"] },
  { route: "AdminTranslatedNames", path: "admin/translated-names" },
  { route: "AdminItems", path: "admin/items", sheets: ["depot:admin.newItem"] },
  { route: "AdminOrders", path: "admin/orders" },
  { route: "AdminGrants", path: "admin/grants" },
];

export const stops: Record<Reader, Stop[]> = { visitor, member, admin };
