import { NameIndex } from "../names";
import { readWords } from "../phrase-index";

const knows = (index: NameIndex, name: string) => index.fullNameAt(readWords(name), 0) !== undefined;

test("a new colleague is added to the index that is there", () => {
  const index = new NameIndex(["Rosa Blanco"]);
  expect(index.updatedFor(["Rosa Blanco", "Tom Reed"])).toBe(index);
  expect(knows(index, "Tom Reed")).toBe(true);
});

test("former names do not pile up", () => {
  const index = new NameIndex(["Rosa Blanco"]).updatedFor(["Rosa Reed"]);
  expect([knows(index, "Rosa Blanco"), knows(index, "Rosa Reed")]).toEqual([false, true]);
});
