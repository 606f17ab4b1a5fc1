import { keepsQuantities } from "../quantities";
import { pipeline } from "./support";

test("the first name of someone who is no colleague is not translated", async () => {
  const { translate } = pipeline((sentence) =>
    sentence.replace("O pedido de", "The order of").replace("Tiago", "James"),
  );
  expect(await translate("O pedido de Tiago", "pt")).toBe("The order of Tiago");
});

test("a first name inside a place's name is left to the model", async () => {
  const { translate } = pipeline((sentence) => sentence.replace("San Francisco", "旧金山"));
  expect(await translate("Go to San Francisco", "en", "zh")).toContain("旧金山");
});

test("text that looks like a stand-in is kept beside real ones", async () => {
  const text = "O item [0] e o {1} sumiram de https://example.com/a hoje";
  expect(await pipeline().translate(text, "pt")).toBe(text);
});

test("a long list of mentions reaches the model as one person", async () => {
  const { translate } = pipeline((sentence) => (sentence.includes(",") ? "" : sentence));
  const text = "Fale com @Tom, @Lea, @Will, @Mark, @Rosa.Blanco sobre isso";
  expect(await translate(text, "pt")).toBe(text);
});

test("a clipped negation reaches the model in full, and a number sign does not become one", async () => {
  const { translate } = pipeline();
  expect(await translate("hoje n vou", "pt")).toBe("hoje não vou");
  expect(await translate("pedido n 5 saiu", "pt")).toBe("pedido n 5 saiu");
});

test("a lone quotation mark and spaces inside emphasis are taken out", async () => {
  expect(await pipeline(() => '"I am * not * going today.').translate("Hoje eu *não* vou.", "pt")).toBe(
    "I am *not* going today.",
  );
});

test("a time with no half of the day does not gain one", () => {
  expect(keepsQuantities("a las 2:30", "es", "at 2:30 am", "en")).toBe(false);
  expect(keepsQuantities("às 02:30", "pt", "at 2:30 am", "en")).toBe(true);
});

test("a message of hundreds of lines is translated whole, a few lines at a time", async () => {
  const { engine, translate } = pipeline();
  const calls = jest.spyOn(engine, "translate");
  const text = Array.from({ length: 400 }, (_, line) => `mesa ${line}`).join("\n");
  expect(await translate(text, "pt")).toBe(text);
  expect(Math.max(...calls.mock.calls.map(([{ sentences }]) => sentences.length))).toBeLessThan(100);
});
