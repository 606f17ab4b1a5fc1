import { createBusyCompany } from "../../server/__tests__/support/everything";
import type { TestServer } from "../../server/__tests__/support";
import type { Translator } from "../../server/translation/translator";
import { post } from "../chat-page";

/** Stands for every word that people wrote, so that any English left on a screen is the app's own. */
export const filler: Record<string, string> = { fr: "blabla", ar: "كلام" };

export const fillerTranslator: Translator = {
  coverage: () => "model",
  close: async () => {},
  async translate({ text, to }) {
    const wordedIn = (language: string) => text.replace(/(?<![@\p{L}])\p{L}+/gu, filler[language] ?? "$&");
    return new Map(to.map((language) => [language, { ok: true, text: wordedIn(language), rough: false }]));
  },
};

/** Names, addresses, commands and Tom's own words, which read the same in every language. */
export const properNames =
  /Test Kitchen|Test phone|Harbor|North|\b(Ada|Ines|Tom|Lea|Omar|Priya|Noor|Ana|UTC)\b|\/celebrate|^On it$|[\w.]+@[\w.]+/g;

/** Admin pages show records as they were typed. */
export const typedNames = /Team Member|Area Leader|Agent|Everyone|\bIT\b|\bCap\b|equipo|blabla|\bteam\b/g;

/** The busy company, with its admin Ada and its team member Tom reading `language`. */
export async function createWalkedCompany(server: TestServer, language: string) {
  const company = await createBusyCompany(server);
  const { ada, tom, omar, channel, roles, it } = company;
  const words = `${filler[language]} ${filler[language]}`;
  for (const { id } of [ada, tom]) await ada.patch(`/admin/users/${id}`, { language });
  await post(ada, channel.id, words, { targetRoleIds: [roles.member.id], asksConfirmation: true });
  const request = await tom.post("/tickets", {
    clientId: "request",
    departmentId: it.id,
    subject: words,
    description: words,
  });
  await omar.patch(`/tickets/${request.id}`, { assigneeId: omar.id, status: "waiting_requester" });
  return { ...company, request };
}

export type WalkedCompany = Awaited<ReturnType<typeof createWalkedCompany>>;
