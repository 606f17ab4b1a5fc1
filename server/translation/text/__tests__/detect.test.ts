import { loadDetector } from "../detect";
import { terminology } from "./support";

const inUse = ["en", "es", "fr", "pt", "ht", "zh", "ru", "ar"];

test.each([
  ["Hola equipo", "es", "es"],
  ["vale", "es", "es"],
  ["ok", "en", "en"],
  ["toi se den muon vi ket xe", "vi", "vi"],
  ["gracias", "en", "en"],
  ["👍", "fr", "fr"],
  ["@Tom https://example.com/the-new-schedule-for-this-week mira", "es", "es"],
  ["vc pode vir hj pfv", "pt", "pt"],
  ["The freezer is broken, please call someone", "es", "en"],
  ["La reunión es mañana por la tarde en la tienda", "en", "es"],
  ["谢谢", "en", "zh"],
  ["спасибо", "es", "ru"],
  ["شكرا", "en", "ar"],
  ["thanks", "zh", "en"],
  ["请检查 walk-in freezer", "zh", "zh"],
  ["The label on the box says 寿司", "en", "en"],
  ["Mwen pral rive an reta jodi a paske bis la kraze", "ht", "ht"],
])("%j from a writer of %s is in %s", async (text, author, language) => {
  expect((await loadDetector())(text, author, inUse, terminology)).toBe(language);
});

test("only the organization's languages are considered", async () => {
  const german = "Der Kühlschrank ist kaputt und wir brauchen Hilfe";
  expect((await loadDetector())(german, "en", ["en", "de"], terminology)).toBe("de");
  expect((await loadDetector())(german, "en", ["en", "zh"], terminology)).toBe("en");
});
