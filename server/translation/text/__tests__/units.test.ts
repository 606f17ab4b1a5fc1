import { swapsUnits } from "../units";
import { pipeline } from "./support";

type Pair = [source: string, from: string, translation: string, to: string];

test.each<Pair>([
  ["2 pounds of beef", "en", "2 quilos de carne", "pt"],
  ["2 quilos e meio quilo", "pt", "2 kilos and half a pound", "en"],
  ["a quart of cream", "en", "un litre de crème", "fr"],
  ["5lbs", "en", "5 килограммов", "ru"],
  ["3 miles", "en", "3 km", "de"],
])("%j (%s) must not become %j", (...pair) => expect(swapsUnits(...pair)).toBe(true));

test.each<Pair>([
  ["2 pounds of beef", "en", "2 libras de carne", "pt"],
  ["5kg de tomate", "pt", "5 kilograms of tomato", "en"],
  ["vou de metro", "pt", "I take the subway", "en"],
  ["100 km (62 miles)", "en", "100 quilômetros (62 milhas)", "pt"],
])("%j (%s) may become %j", (...pair) => expect(swapsUnits(...pair)).toBe(false));

test("a unit that the model swaps is hidden from it, and shown as its symbol", async () => {
  const { translate } = pipeline((sentence) => sentence.replace("Buy", "Compre").replace("pounds", "quilos"));
  expect(await translate("Buy 2 pounds", "en", "pt")).toBe("Compre 2 lb");
});
