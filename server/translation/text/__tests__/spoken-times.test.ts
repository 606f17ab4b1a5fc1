import { clarifyTimes } from "../spoken-times";

test.each([
  ["en", "leave at half past six", "leave at 6:30"],
  ["en", "by a quarter to one.", "by 12:45."],
  ["en", "come at four fifteen", "come at 4:15"],
  ["en", "off fri and sat", "off Friday and Saturday"],
  ["en", "open mon-thurs", "open Monday-Thursday"],
  ["pt", "chego dez pras sete", "chego 6:50"],
  ["pt", "saio às oito e meia da noite", "saio às 8:30 da noite"],
  ["pt", "das duas e meia às seis", "das 2:30 às seis"],
  ["pt", "meio-dia e meia", "12:30"],
  ["pt", "terça não, quarta sim", "terça-feira não, quarta-feira sim"],
  ["es", "a las tres menos cuarto", "a las 2:45"],
])("in %s, %j is written out as %j", (language, typed, written) =>
  expect(clarifyTimes(typed, language)).toBe(written),
);

test.each([
  ["en", "from ten to six"],
  ["en", "give a quarter to two kids"],
  ["en", "at seven thirty five"],
  ["en", "twenty five past six"],
  ["en", "he sat in the sun"],
  ["pt", "mudou das 10 pras 11"],
  ["pt", "deixa 20 pras 8"],
  ["pt", "às duas e vinte e cinco"],
  ["pt", "são duas e meia de farinha"],
  ["pt", "na segunda gaveta"],
])("in %s, %j is left as it is", (language, typed) => expect(clarifyTimes(typed, language)).toBe(typed));
