import type { Locator, Page } from "@playwright/test";
import type { TestUser } from "../server/__tests__/support";
import type { Translator } from "../server/translation/translator";
import { expect } from "./support";
import { wordsOf } from "./support/words";

export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole("button", { name, exact: true });
export const composer = (page: Page) => page.getByRole("main").locator("textarea:visible");
export const bubble = (page: Page, text: string | RegExp) =>
  page.getByTestId("message").filter({ hasText: text });
export const channelRow = (page: Page, name: string) =>
  page.getByTestId("channel-row").filter({ hasText: name });
export const sheet = (page: Page) => page.getByRole("dialog").last();

export async function openChat(page: Page, name: string) {
  await channelRow(page, name).click();
  await expect(composer(page)).toBeVisible();
}

export async function send(page: Page, text: string, language = "en") {
  await composer(page).fill(text);
  await button(page, wordsOf(language, "chat").composer.send).click();
}

/** Opens a message's actions, and picks one. */
export async function act(page: Page, message: Locator, action: string) {
  await button(message, /^Actions for/).click();
  await button(sheet(page), action).click();
}

/** Posts messages in order as someone whose screen does not matter, and gives their ids. */
export async function post(
  user: TestUser,
  channelId: string,
  bodies: string | string[],
  extra: Record<string, unknown> = {},
) {
  const socket = await user.connect();
  const answers = [];
  for (const body of [bodies].flat()) answers.push(await socket.send(channelId, body, extra));
  await socket.close();
  expect(answers.filter(({ type }) => type !== "message.ack")).toEqual([]);
  return answers.map(({ id }) => id as string);
}

/** The tagged stand-in, except that a test can hold one text back and choose its outcome. */
export function heldTranslator() {
  const held = new Map<string, Promise<string | null>>();
  const releases: ((text: null) => void)[] = [];
  const translator: Translator = {
    coverage: () => "model",
    close: async () => releases.forEach((release) => release(null)),
    async translate({ text, to }) {
      const chosen = await held.get(text);
      return new Map(
        to.map((language) => [
          language,
          chosen === null
            ? { ok: false, reason: "failed_checks" }
            : { ok: true, text: chosen ?? `[${language}] ${text}`, rough: false },
        ]),
      );
    },
  };
  /** Gives the function that lets the translation finish, or fail with null. */
  function hold(text: string) {
    let release!: (translation: string | null) => void;
    held.set(text, new Promise((resolve) => (release = resolve)));
    releases.push(release);
    return release;
  }
  return { translator, hold };
}
