import { createLog } from "../../platform/log";
import { createApertiumEngine } from "../apertium/apertium-engine";
import { createModelEngine } from "../engine/model-engine";
import { staff } from "../text/__tests__/support";
import { Terminology } from "../text/terminology";
import { createTextTranslator } from "../text/text-translator";

const models = createModelEngine({
  modelsDir: process.env.TEST_MODELS_DIR ?? `${__dirname}/no-models`,
  log: createLog("silent"),
  maxChildren: 1,
});
const translator = createTextTranslator({
  models,
  apertium: createApertiumEngine(),
  usesQuickReplies: false,
});
afterAll(() => translator.close());

async function translate(
  text: string,
  from: string,
  to: string,
  terminology = new Terminology("", [], staff),
) {
  const outcome = (await translator.translate({ text, from, to: [to], terminology, priority: "live" })).get(
    to,
  )!;
  if (!outcome.ok) throw new Error(`Unavailable: ${outcome.reason}`);
  return outcome.text;
}

const when = (isPossible: boolean) => (isPossible ? test : test.skip);
const covered = (from: string, to: string) => translator.coverage(from, to) !== "none";

const samples = {
  pt: {
    greeting: "Olá equipe",
    mentions: "@Rosa.Blanco confira o caixa com @Tom",
    link: "Horário novo: ",
    emoji: "Chegou o caminhão 🚚 Abram a porta dos fundos 👍🏽",
    amount: "Faltam 447,90 € do pedido PX0099931",
    name: "Fale com a Rosa Blanco",
    list: "Tarefas:\n\n- varrer\n- fechar!!\n",
    shouted: "A PORTA NÃO FUNCIONA",
    repeated: "não não não",
    threeSentences: /(freezer|congelador).*peixe.*Lea/s,
  },
  es: {
    greeting: "Hola equipo",
    mentions: "@Rosa.Blanco revisa la caja con @Tom",
    link: "Horario nuevo: ",
    emoji: "Llegó el camión 🚚 Abran la puerta trasera 👍🏽",
    amount: "Faltan 447,90 € del pedido PX0099931",
    name: "Habla con Rosa Blanco",
    list: "Tareas:\n\n- barrer\n- cerrar!!\n",
    shouted: "LA PUERTA NO FUNCIONA",
    repeated: "no no no",
    threeSentences: /(congelador|freezer).*(pescado|pez).*Lea/s,
  },
};

describe.each(Object.entries(samples))("between %s and English", (language, sample) => {
  const intoEnglish = (text: string) => translate(text, language, "en");
  const itIfCovered = when(covered(language, "en"));

  when(translator.coverage(language, "en") === "model")(
    "the models greet the team word for word",
    async () => {
      expect(await intoEnglish(sample.greeting)).toBe("Hello team");
    },
  );

  itIfCovered("mentions and names come through once each, with no stand-in left", async () => {
    expect(await intoEnglish(sample.mentions)).toMatch(/^@Rosa\.Blanco [a-zA-Z ]+ with @Tom$/);
    expect(await intoEnglish(sample.name)).toMatch(/ (to|with) Rosa Blanco$/);
  });

  itIfCovered("a link is kept character for character", async () => {
    const link = "https://example.com/turnos/semana-2?tienda=7";
    expect((await intoEnglish(sample.link + link)).split(": ")).toEqual([
      expect.stringMatching(/new/i),
      link,
    ]);
  });

  itIfCovered("an emoji does not cut the message short", async () => {
    expect(await intoEnglish(sample.emoji)).toMatch(/(truck|lorry).*🚚.*(back|rear) ?door.* 👍🏽$/iu);
  });

  itIfCovered("an amount keeps its value and currency, and a code its digits", async () => {
    const text = await intoEnglish(sample.amount);
    expect(text).toMatch(/€ ?447[.,]90|447[.,]90 ?€/);
    expect(text).toContain("PX0099931");
  });

  itIfCovered("lines, bullets, capitals and a person's repetition are kept", async () => {
    expect(await intoEnglish(sample.list)).toMatch(/^Tasks:\n\n- [a-z ]+\n- [a-z ]+!!\n$/);
    expect(await intoEnglish(sample.shouted)).toMatch(/^THE DOOR .*(NOT|N'T) WORK/);
    expect(await intoEnglish(sample.repeated)).toMatch(/^not?\b/);
  });

  when(covered("en", language))("no sentence is dropped", async () => {
    const text = "The freezer is broken. Move the fish to the cooler. Call Lea before noon.";
    expect(await translate(text, "en", language)).toMatch(sample.threeSentences);
  });

  itIfCovered("the glossary applies", async () => {
    const glossary = [{ term: sample.greeting.split(" ")[1]!, language, translations: { en: "crew" } }];
    expect(await translate(sample.greeting, language, "en", new Terminology("glossary", glossary))).toMatch(
      /^(Hello|Hi),? crew$/,
    );
  });
});

describe.each(
  Object.entries({
    es: /\bno\b|desacuerdo|discrep/i,
    fr: /\bpas\b|désaccord/i,
    pt: /não|discordo/i,
    de: /nicht|widerspreche/i,
    zh: /不|别|勿|反对/,
    vi: /không|đừng/i,
    ar: /لا|أختلف|أعارض/,
    ru: /не /i,
    hi: /नहीं|मत |न |असहमत/,
  }),
)("into %s", (language, negative) => {
  when(covered("en", language))("a negative stays negative", async () => {
    for (const text of [
      "Do not open the gas valve.",
      "I disagree with the new schedule.",
      "DONT TOUCH THE FRYER",
      "the safe isn't locked",
    ]) {
      expect(await translate(text, "en", language)).toMatch(negative);
    }
  });
});
