import type { Translator } from "./translator";

/** A stand-in for tests: "Hello" in French is "[fr] Hello". */
export const taggedTranslator: Translator = {
  coverage: () => "model",
  translate: async ({ text, to }) =>
    new Map(to.map((language) => [language, { ok: true, text: `[${language}] ${text}`, rough: false }])),
  close: async () => {},
};
