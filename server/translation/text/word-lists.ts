import { foldWord } from "./phrase-index";

export type WordList = (language: string, foldedWord: string | undefined) => boolean;

function wordList(byLanguage: Record<string, string>): WordList {
  const sets = new Map(
    Object.entries(byLanguage).map(([language, words]) => [
      language,
      new Set(words.split(/\s+/).map(foldWord)),
    ]),
  );
  return (language, word) => word !== undefined && (sets.get(language)?.has(word) ?? false);
}

/** Words that people are also called, so that a capital at the start of a sentence proves nothing. */
export const isEverydayWord = wordList({
  en: `will may can mark bill pat sue rob don chase hope joy grace faith grant art guy max ray dawn sunny summer
    autumn winter april june august march happy lucky precious blessing gift love mercy charity patience ginger
    olive basil pepper cherry candy honey rose chip jack drew carry long young man son van win won hang sang sun
    the than them thin tin ten bin ban pan tan hot you she her his him not new any just rich frank miles penny
    monday friday sunday god good best early`,
  es: `luz sol mar paz cruz rosa flor clara blanca alba aurora dolores socorro domingo julio abril angel leon lucia
    pilar consuelo esperanza gloria victoria soledad mercedes linda bella salvador santos justo franco feliz
    marco ivan van dan ven son sin con una uno mia sean tan hay ada salome`,
  fr: `rose pierre claire blanche prudence constance aime desire juste noel avril olive marine ange sans son ton mon
    ben bon pas lui elle ira sera dit`,
  pt: `luz sol mar paz cruz rosa flor clara branca aurora socorro domingo domingos graca gloria vitoria linda bela
    vera marco salvador santos franco feliz celeste ali tem sem com bem vem vai sim ela ele dia mas lia leia
    tom caio nina dores`,
  de: `ernst frank mark kai rose mai august wolf else dem den der die das man ich wir sie war hat kann will bin`,
});

/** After these, a colleague's name is a name even in lower case. */
export const introducesPerson = wordList({
  en: "with ask asked tell told call called text thanks thank hi hey hello dear cc mr mrs ms",
  es: "con dile pregunta preguntale llama avisa avisale gracias hola sr sra don doña",
  fr: "avec demande demandez appelle appelez merci salut bonjour chez mme",
  pt: "com pra pro para chama chame liga ligue avisa avise pergunta pergunte obrigado obrigada valeu oi olá sr sra dona",
  de: "mit frag danke hallo herr herrn frau",
});

export const isArticle = wordList({ es: "a al la el", fr: "à", pt: "a o ao à" });

export const isFeminineArticle = wordList({ es: "la sra doña", pt: "a à da na pela dona sra", de: "frau" });

/** After these words a verb stands, not a person: "Mark the boxes", "Will you come?". */
export const followsVerb = wordList({
  en: "the a an i you we he she they it this that these those my your our his her their me us them him all be do",
  es: "el la los las un una de",
  pt: "o a os as um uma de",
  fr: "le la les un une de",
});

/** Shows that the name before it is the sentence's subject, not who is spoken to. */
export const followsSubject = wordList({
  en: "is isn has hasn was wasn will won and says said needs wants called does doesn just s could please pls",
  es: "está es va tiene fue y dijo dice necesita quiere llegó",
  fr: "est a va était et dit veut",
  pt: "está é vai tem foi e disse precisa quer chegou ficou fica",
  de: "ist hat war wird und sagt braucht kommt",
});

export const precedesDate = wordList({ en: "in on of by until since from next last this every early late" });

/** Short words that are stressed with capitals ("do NOT open"), where others of their length are acronyms. */
export const isStressedWord = wordList({
  en: "not no now all yes off on out hot do any one new big bad too are is the and you",
  es: "no ya hoy sin muy mal",
  fr: "pas non ne oui",
  pt: "nao sim sem ja nem mal",
  de: "nie aus",
});

/** A full stop after these does not end a sentence. */
export const isAbbreviation = wordList({
  en: "mr mrs ms dr prof st ave blvd rd jr sr vs approx dept inc ltd co corp mt gen gov sen rep lt col sgt capt rev ext tel",
  es: "sr sra srta dr dra lic ing prof av avda ud uds aprox tel depto dpto núm pág ej ee",
  fr: "mme mlle dr pr av bd env tél ex st ste",
  pt: "sr sra srta dr dra prof profa eng av aprox tel depto dep núm pág ex obs qtd ref sto sta jr",
  de: "hr fr dr prof nr str ca bzw ggf evtl inkl tel vgl",
  ru: "ул им тел стр напр",
});

const commonGivenNames = new Set(
  `james john robert michael william david richard joseph thomas tom charles chris daniel matthew anthony paul steven
  steve andrew kevin brian george edward jason ryan jacob eric peter mike jim bob joe sam tim ken alex henry
  mary patricia jennifer elizabeth barbara susan jessica sarah karen nancy lisa betty sandra ashley emily michelle
  amanda laura amy anna emma jane alice kate lucy helen julia
  maria ana jose joao juan carlos luis pedro paulo pablo antonio francisco miguel jorge lucas gabriel rafael diego
  fernando ricardo roberto bruno felipe manuel marcos carmen sofia isabel teresa juliana fernanda camila mariana marta
  tiago guilherme guillermo henrique enrique eduardo andre andres mateus mateo filipe tomas esteban joana juana catarina
  jean marie michel sophie hans klaus mohammed ahmed omar fatima`.split(/\s+/),
);

const isEnglishProperWord = wordList({
  en: `monday tuesday wednesday thursday friday saturday sunday january february april june july september october
    november december christmas easter english spanish french portuguese german chinese vietnamese arabic russian
    japanese italian american mexican`,
});

export const isCommonGivenName: WordList = (language, word = "") =>
  commonGivenNames.has(word) && !isEverydayWord(language, word);

/** Words that keep a capital in careful writing. A model takes "tom" for a noun, and "Tom" for a person. */
export const isProperWord: WordList = (language, word) =>
  isEnglishProperWord(language, word) || isCommonGivenName(language, word);

/** Shared accounts are named after jobs and places ("Front Desk", "Store Manager"), which does not make these names. */
export const jobWords = new Set(
  `team lead leader manager store shop admin administrator agent user test member staff crew support help desk front
  back kitchen office area shift night day new hire cook chef driver cashier owner payroll service general assistant
  supervisor worker employee sample demo equipo equipe gerente tienda loja cocina cozinha caja caixa usuario soporte
  suporte lider agente turno oficina magasin cuisine accueil`.split(/\s+/),
);
