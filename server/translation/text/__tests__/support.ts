import { ScriptedEngine } from "../../__tests__/scripted-engine";
import { NameIndex } from "../names";
import { Terminology } from "../terminology";
import { createTextTranslator } from "../text-translator";

export const staff = new NameIndex([
  "Rosa Blanco",
  "Tom Reed",
  "José Núñez",
  "Will Baker",
  "Mark Stone",
  "Lea Martin",
  "王伟",
  "Do An",
  "Store Manager",
]);
export const terminology = new Terminology("one", [], staff);

/** The real pipeline over an engine whose answers the test writes. */
export function pipeline(answer: ScriptedEngine["answer"] = (sentence) => sentence, options = {}) {
  const engine = new ScriptedEngine(answer);
  const translator = createTextTranslator({ models: engine, ...options });
  async function translate(text: string, from = "es", to = "en", terms = terminology) {
    const outcome = (
      await translator.translate({ text, from, to: [to], terminology: terms, priority: "live" })
    ).get(to)!;
    return outcome.ok ? outcome.text : outcome.reason;
  }
  return { engine, translator, translate };
}
