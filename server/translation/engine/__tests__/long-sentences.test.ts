import fc from "fast-check";
import { splitToFit, translateInParts } from "../long-sentences";

test("cuts after a clause before it cuts between words", () => {
  expect(
    splitToFit("We open at nine today, and we close the doors at ten", ({ length }) => length < 40),
  ).toEqual(["We open at nine today, ", "and we close the doors at ten"]);
});

test("any text is cut into parts that fit, with nothing lost and no character broken", () => {
  const text = fc.string({
    unit: fc.constantFrom("a", "é", " ", ", ", "。", "👍", "\n"),
    maxLength: 400,
    size: "max",
  });
  fc.assert(
    fc.property(text, fc.integer({ min: 4, max: 80 }), (whole, limit) => {
      const parts = splitToFit(whole, ({ length }) => length <= limit);
      expect(parts.join("")).toBe(whole);
      expect(parts.filter((part) => part.length > limit || !part.isWellFormed())).toEqual([]);
    }),
    { seed: 5 },
  );
});

test("parts are joined as the target language writes, and one failed part fails its sentence", async () => {
  const parts = [["a", "b"], ["c", null], ["d"]];
  const echo = async (flat) => flat;
  expect(await translateInParts(parts, "en", echo)).toEqual(["a b", null, "d"]);
  expect(await translateInParts(parts, "ja", echo)).toEqual(["ab", null, "d"]);
});
