import { baseLanguage, errorMessages, interfaceLanguages } from "@business-messaging/contract";
import appConfig from "@/app.config";
import { readCatalogues } from "@/testing/catalogues";

const pluralKey = /^(.*)_(zero|one|two|few|many|other)$/;

function flatten(catalogue, prefix = ""): [string, string][] {
  return Object.entries(catalogue).flatMap(([key, value]) =>
    typeof value === "object" ? flatten(value, `${prefix}${key}.`) : [[prefix + key, value]],
  );
}

/** What is wrong with one language's catalogues, measured against the English ones. */
function faultsIn(language: string, catalogues: object, source: object): string[] {
  const english = new Map(flatten(source));
  const texts = new Map(flatten(catalogues));
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  const wanted = new Map<string, { model: string; mayOmitCount: boolean }>();
  for (const [key, model] of english) {
    const [, stem, form] = pluralKey.exec(key) ?? [];
    if (!stem || !english.has(`${stem}_other`)) wanted.set(key, { model, mayOmitCount: false });
    // i18next takes `_zero` in any language.
    else if (form === "zero") wanted.set(key, { model, mayOmitCount: true });
    else if (form === "other") {
      for (const each of forms) {
        // "One message" and its like may spell the number out.
        wanted.set(`${stem}_${each}`, { model, mayOmitCount: ["zero", "one", "two"].includes(each) });
      }
    }
  }

  const faults = [...texts.keys()].filter((key) => !wanted.has(key)).map((key) => `extra ${key}`);
  for (const [key, { model, mayOmitCount }] of wanted) {
    const placeholders = (text: string) =>
      [...new Set([...text.matchAll(/{{\s*(\w+).*?}}/g)].map(([, name]) => name))]
        .filter((name) => !(mayOmitCount && name === "count"))
        .sort()
        .join();
    const text = texts.get(key);
    if (!text?.trim()) faults.push(`missing ${key}`);
    else if (placeholders(text) !== placeholders(model)) faults.push(`placeholders of ${key}`);
  }
  return faults;
}

const english = { ...readCatalogues("en"), errors: errorMessages };

test.each(interfaceLanguages)(
  "the %s catalogues have every key, plural form and placeholder, and no more",
  (language) => {
    expect(faultsIn(language, language === "en" ? english : readCatalogues(language), english)).toEqual([]);
  },
);

test("iOS asks for the camera and photos in every interface language", () => {
  const locales = Object.entries<any>(appConfig.locales!);
  expect(locales.map(([tag]) => baseLanguage(tag)).sort()).toEqual([...interfaceLanguages].sort());
  const prompts = locales.flatMap(([, { ios }]) => [
    ios.NSCameraUsageDescription,
    ios.NSPhotoLibraryUsageDescription,
  ]);
  expect(new Set(prompts).size).toBe(prompts.length);
  // Expo writes them into InfoPlist.strings without escaping.
  for (const prompt of prompts) expect(prompt).toMatch(/^[^"\\]+$/);
});

test("the check finds a missing namespace, and a missing language", () => {
  const source = { auth: { signIn: "Sign in" }, chat: { send: "Send" } };
  expect(faultsIn("de", { auth: { signIn: "Anmelden" } }, source)).toEqual(["missing chat.send"]);
  expect(faultsIn("de", {}, source)).toEqual(["missing auth.signIn", "missing chat.send"]);
});

test("the check finds each kind of fault", () => {
  const source = { hello: "Hello {{name}}", bye: "Bye", day_one: "A day", day_other: "{{count}} days" };
  const russian = {
    hello: "Привет",
    more: "Ещё",
    day_one: "{{count}} день",
    day_many: "дней",
    day_other: "{{count}} дня",
  };
  expect(faultsIn("ru", russian, source).sort()).toEqual([
    "extra more",
    "missing bye",
    "missing day_few",
    "placeholders of day_many",
    "placeholders of hello",
  ]);
});
