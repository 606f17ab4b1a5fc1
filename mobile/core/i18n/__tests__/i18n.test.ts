import { currentFormats, directionOf, errorText, i18n, languageName } from "..";
import { applyLanguage } from "../instance";

afterEach(() => applyLanguage("en"));

test.each([
  ["Hello مرحبا", "ltr"],
  ["12:30 مرحبا Tom", "rtl"],
  ["@Tom https://example.com שלום", "rtl"],
  ["👍", "ltr"],
])("%s runs %s", (text, direction) => {
  expect(directionOf(text)).toBe(direction);
});

test("plurals follow the language on an engine with no Intl.PluralRules", async () => {
  await applyLanguage("ru");
  i18n.addResources("ru", "test", { day_one: "день", day_few: "дня", day_many: "дней" });
  expect([21, 3, 11].map((count) => i18n.t("test:day", { count }))).toEqual(["день", "дня", "дней"]);
});

test("dates and numbers follow the language", async () => {
  const moment = new Date(2020, 2, 9, 15, 5);
  expect(currentFormats().dateTime(moment)).toBe("Mar 9, 2020, 3:05 PM");
  await applyLanguage("de");
  expect(currentFormats().dateTime(moment)).toBe("9. März 2020 15:05");
  expect(currentFormats().number(1240)).toBe("1.240");
});

test("the language asked for last wins, however long an earlier one takes to load", async () => {
  await Promise.all([applyLanguage("vi"), applyLanguage("en")]);
  expect(i18n.language).toBe("en");
});

test("a refusal is worded from its code, and its details stay text", () => {
  expect(errorText({ code: "too_long", max: 4000 })).toBe("Use at most 4,000 characters.");
  expect(errorText({ code: "email_taken", email: "<b>$t(saved)" })).toBe(
    "Someone already uses <b>$t(saved).",
  );
  expect(errorText({ code: "from_a_newer_server" })).toBe(errorText({ code: "server_error" }));
});

test("a regional tag is listed under its language's own name", () => {
  expect(["pt-BR", "zh-TW", "xx"].map(languageName)).toEqual(["Português", "繁體中文", "xx"]);
});
