import { interfaceLanguages, languageNames } from "@business-messaging/contract";
import fc from "fast-check";
import { ScriptedEngine } from "../../__tests__/scripted-engine";
import { Terminology } from "../terminology";
import { pipeline, staff, terminology } from "./support";

describe("a bad result is never shown", () => {
  test.each<[string, string, (sentence: string) => string | null]>([
    ["a damaged stand-in", "@Rosa.Blanco revisa la caja con @Tom", () => "Check the till with X."],
    [
      "a doubled stand-in",
      "revisa la caja con @Tom",
      (sentence) => `${sentence} ${sentence.split(" ").at(-1)}`,
    ],
    [
      "a lost digit",
      "Faltan 447,90 € del pedido PX0099931",
      (sentence) => sentence.replace(/\d(?!.*\d)/, ""),
    ],
    ["a loop", "tomorrow", () => "mañana ".repeat(40)],
    ["a loop inside a word", "tomorrow", () => "mañananananananana"],
    ["an empty answer", "Necesito guantes", () => ""],
    ["a blank answer", "Necesito guantes", () => " "],
    ["only punctuation", "Necesito guantes", () => "- ."],
    ["a cut-off answer", "Necesito guantes", () => null],
    [
      "most of a sentence dropped",
      "Lleva el pescado a la nevera grande antes de que llegue el inspector",
      () => "Take it.",
    ],
    [
      "an invented speech",
      "Gracias jefe",
      () => "Thank you for visiting our website and for reading all about our products.",
    ],
    [
      "one failed sentence of three",
      "The freezer is broken. Move the fish. Call Lea.",
      (sentence) => (sentence.includes("fish") ? "" : sentence),
    ],
  ])("%s", async (_fault, text, answer) => {
    expect(await pipeline(answer).translate(text)).toBe("failed_checks");
  });

  test("nor cached, while a good one is", async () => {
    const { engine, translate } = pipeline(() => "mañana ".repeat(40));
    await translate("tomorrow", "en", "es");
    engine.answer = () => "Mañana.";
    expect(await translate("tomorrow", "en", "es")).toBe("mañana");
    engine.answer = () => "Otra cosa.";
    expect(await translate("Tomorrow.", "en", "es")).toBe("Mañana.");
  });

  test("whatever an engine does to a sentence, what is shown has every piece", async () => {
    const pieces = [
      "@Tom",
      "José Núñez",
      "https://example.com/a?b=1",
      "PX0099931",
      "👍🏽",
      "447,90 €",
      "ana@example.com",
    ];
    const damage = fc.array(
      fc.tuple(fc.nat(60), fc.nat(4), fc.constantFrom("", "", "7", "X1", " ", "Daniel")),
      { maxLength: 2 },
    );
    let shown = 0;
    await fc.assert(
      fc.asyncProperty(
        fc.shuffledSubarray(pieces, { minLength: 1 }),
        fc.infiniteStream(damage),
        async (used, damages) => {
          const { translate } = pipeline((sentence) =>
            damages
              .next()
              .value.reduce(
                (text: string, [at, length, junk]: [number, number, string]) =>
                  text.slice(0, at) + junk + text.slice(at + length),
                sentence,
              ),
          );
          const result = await translate(`mira ${used.join(" y luego ")} hoy`);
          if (result === "failed_checks") return;
          shown++;
          for (const piece of used)
            expect(
              result
                .replace(/,9\b/, ",90")
                .replace(/(\d) *€/, "$1 €")
                .split(piece),
            ).toHaveLength(2);
        },
      ),
      { seed: 11, numRuns: 400 },
    );
    expect(shown).toBeGreaterThan(200);
  });
});

describe("another way is tried first", () => {
  test("an amount that loses its currency is hidden from the model, and written the reader's way", async () => {
    const { translate } = pipeline((sentence) => sentence.replace("Faltan", "Missing").replace(" €", ""));
    expect(await translate("Faltan 1.447,90 € hoy")).toBe("Missing 1,447.90 € hoy");
  });

  test("a name that gets translated gives way to a stand-in", async () => {
    const { translate } = pipeline((sentence) =>
      sentence.replace("José", "Joseph").replace("Habla con", "Talk to"),
    );
    expect(await translate("Habla con José Núñez ahora")).toBe("Talk to José Núñez ahora");
  });

  test("an emoji that the model drops moves to the end", async () => {
    expect(await pipeline(() => "I love it.").translate("Me 🔥 encanta")).toBe("I love it 🔥");
  });

  test("a doubled word is undone, but a person may repeat themselves", async () => {
    expect(await pipeline(() => "Gloves, gloves.").translate("guantes")).toBe("gloves");
    expect(await pipeline().translate("no no no")).toBe("no no no");
  });
});

describe("the writer's layout and style are kept", () => {
  test("lines, blank lines and bullets", async () => {
    const words: Record<string, string> = { Tareas: "Tasks", Barrer: "Sweep", Cerrar: "Close" };
    const { translate } = pipeline((sentence) => sentence.replace(/\p{L}+/u, (word) => words[word]!));
    expect(await translate("Tareas:\n\n- barrer\n- cerrar!!\n")).toBe("Tasks:\n\n- sweep\n- close!!\n");
  });

  test("the model gets a tidy sentence", async () => {
    const { engine, translate } = pipeline(() => "The fryer does not work.");
    expect(await translate("A FRITADEIRA NÃO FUNCIONA MAIS", "pt")).toBe("THE FRYER DOES NOT WORK");
    await translate("vc nao vem hjjjj???", "pt");
    expect(engine.sentences).toEqual(["A fritadeira não funciona mais.", "Você não vem hoje?"]);
  });

  test("an acronym on its own is left alone", async () => {
    expect(await pipeline(() => "Ele.").translate("IT", "en", "pt")).toBe("IT");
  });

  test("sentences are spaced as the reader's language spaces them", async () => {
    expect(await pipeline(() => "冰箱坏了。").translate("It is broken. It is warm.", "en", "zh")).toBe(
      "冰箱坏了。冰箱坏了。",
    );
    expect(await pipeline(() => "It is broken.").translate("冰箱坏了。烤箱坏了。", "zh")).toBe(
      "It is broken. It is broken.",
    );
  });

  test("every language that can be chosen can be written in", async () => {
    const { translate } = pipeline();
    for (const language of [...Object.keys(languageNames), "xx", "sat", "mga"]) {
      expect(await translate("Table 12 now", language)).toBe("Table 12 now");
    }
  });
});

describe("quick replies", () => {
  test("take the catalogue's wording, with no engine", async () => {
    const { engine, translate } = pipeline();
    engine.supports = () => false;
    expect(await translate("Running late", "en", "es")).toBe("Voy a llegar tarde");
    expect(await translate("omw!! 🚗", "en", "fr")).toBe("je suis en route!! 🚗");
    expect(await translate("Thanks @Tom", "en", "pt")).toBe("Obrigado @Tom");
    expect(await translate("Done?", "en", "pt")).toBe("no_model");
  });

  test("can be turned off", async () => {
    expect(
      await pipeline(() => "Corriendo tarde.", { usesQuickReplies: false }).translate(
        "Running late",
        "en",
        "es",
      ),
    ).toBe("Corriendo tarde");
  });

  test.each(interfaceLanguages)("each one sent in %s reads as its English wording", async (language) => {
    const catalogueOf = (tag: string) => require(`../../../../contract/locales/${tag}/replies.json`); // eslint-disable-line @typescript-eslint/no-require-imports
    const { translate } = pipeline(() => null);
    const read = await Promise.all(
      Object.entries<string>(catalogueOf(language)).map(async ([key, text]) => [
        key,
        await translate(text, language),
      ]),
    );
    expect(Object.fromEntries(read)).toEqual(catalogueOf("en"));
  });
});

describe("the glossary", () => {
  const glossary = (scope: string, wording: string) =>
    new Terminology(
      scope,
      [
        { term: "Big Salad", language: null, translations: {} },
        { term: "cámara fría", language: "es", translations: { en: wording } },
      ],
      staff,
    );

  test("leaves brands alone and fixes house terms, in both directions", async () => {
    const { engine, translate } = pipeline();
    const terms = glossary("one", "walk-in");
    expect(await translate("Camara fria y big salads", "es", "en", terms)).toBe("Walk-in y big salads");
    expect(await translate("clean the walk in", "en", "es", terms)).toBe("clean the cámara fría");
    expect(engine.sentences.join()).not.toMatch(/salad|fria|walk/i);
  });

  test("leaves a term to the model where the reader's language has no wording", async () => {
    const { engine, translate } = pipeline();
    await translate("Limpia la cámara fría hoy", "es", "fr", glossary("one", "walk-in"));
    expect(engine.sentences).toEqual(["Limpia la cámara fría hoy."]);
  });

  test("is never served from the cache to another organization, or after it changes", async () => {
    const { translate } = pipeline();
    expect(await translate("a la cámara fría", "es", "en", glossary("one", "walk-in"))).toBe("a la walk-in");
    expect(await translate("a la cámara fría", "es", "en", glossary("two", "cooler"))).toBe("a la cooler");
    expect(await translate("a la cámara fría", "es", "en", glossary("one", "fridge"))).toBe("a la fridge");
  });
});

describe("the choice of engine", () => {
  const supporting =
    (...directions: string[]) =>
    (from: string, to: string) =>
      directions.includes(`${from}-${to}`);

  test("models first, through English once; then Apertium's direct pairs as rough; else none", async () => {
    const apertium = new ScriptedEngine((sentence) => sentence, supporting("es-fr", "es-pt", "en-ca"));
    const { engine, translator } = pipeline(undefined, { apertium });
    engine.supports = supporting("es-en", "en-fr", "en-de");
    const outcomes = await translator.translate({
      text: "Necesito guantes",
      from: "es",
      to: ["en", "fr", "de", "pt", "ca"],
      terminology,
      priority: "live",
    });
    expect([...outcomes.values()].map((outcome) => (outcome.ok ? outcome.rough : outcome.reason))).toEqual([
      false,
      false,
      false,
      true,
      "no_model",
    ]);
    expect(engine.requests.map(({ from, to, sentences }) => `${from}-${to} ${sentences.length}`)).toEqual([
      "es-en 1",
      "en-fr 1",
      "en-de 1",
    ]);
  });

  test("a crash is told apart from a bad result", async () => {
    expect(await pipeline(() => Promise.reject(new Error("crashed"))).translate("Necesito guantes")).toBe(
      "engine_error",
    );
  });

  test("the cache is bounded", async () => {
    const { engine, translate } = pipeline(undefined, { cacheSize: 1000 });
    for (const table of [...Array(50).keys(), 49, 0]) await translate(`Limpia la mesa ${table}`);
    expect(engine.sentences).toHaveLength(51);
  });
});
