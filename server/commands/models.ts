import { baseLanguage, languageTagPattern } from "@business-messaging/contract";
import type { Command } from "commander";
import { loadConfig } from "../config";
import { OperatorError } from "../platform/operator-error";
import { directionName } from "../translation/models/directions";
import { ModelInstallError } from "../translation/models/install-error";
import { createModelInstaller, type InstallProgress } from "../translation/models/model-installer";
import { createModelStore } from "../translation/models/model-store";

const WAYS_ON =
  "Try again, set MODELS_URL to a mirror, copy the models' folders into MODELS_DIR from another machine, or install Apertium.";

const megabytes = (bytes: number): string => `${Math.round(bytes / 1e6)} MB`;

/** Prints a line for each tenth, which reads as well in a log as on a terminal. */
function progressPrinter(language: string, source: string | null): (progress: InstallProgress) => void {
  let printed = -1;
  return ({ doneBytes, totalBytes }) => {
    const percent = Math.floor((doneBytes / totalBytes) * 10) * 10;
    if (!(percent > printed)) return;
    printed = percent;
    console.log(`${language}: ${percent}% of ${megabytes(totalBytes)} from ${source}`);
  };
}

async function addModels(tags: string[]): Promise<void> {
  const malformed = tags.find((tag) => !languageTagPattern.test(tag));
  if (malformed !== undefined)
    throw new OperatorError(`"${malformed}" is not a language code such as es or zh-Hant.`);
  const { modelsDir, modelsUrl } = loadConfig();
  const store = createModelStore(modelsDir);
  const installer = createModelInstaller({ store, modelsUrl });
  const failures: string[] = [];

  for (const language of new Set(tags.map(baseLanguage))) {
    try {
      await installer.install(language, progressPrinter(language, installer.source));
      const ways = [store.has(language, "en") && "to", store.has("en", language) && "from"].filter(Boolean);
      console.log(
        language === "en" ? "en: needs no model" : `${language}: ready, ${ways.join(" and ")} English`,
      );
    } catch (error) {
      if (!(error instanceof ModelInstallError)) throw error;
      failures.push(`${language}: ${error.message}.`);
    }
  }
  if (failures.length > 0) throw new OperatorError([...failures, WAYS_ON].join("\n"));
}

function listModels(): void {
  const store = createModelStore(loadConfig().modelsDir);
  const directions = store.directions();
  console.log(
    directions.length > 0
      ? `Models in ${store.folder}:`
      : `No models in ${store.folder}. Add some: models add es fr`,
  );
  for (const direction of directions) {
    console.log(
      `  ${directionName(direction).padEnd(12)}${megabytes(store.filesOf(direction)?.modelBytes ?? 0)}`,
    );
  }
}

export function addModelsCommands(program: Command): void {
  const models = program.command("models").description("manage translation models");
  models
    .command("add")
    .description("download the models that translate these languages to and from English")
    .argument("<language...>", "language codes, such as es fr zh-Hant")
    .action(addModels);
  models.command("list").description("show the installed models").action(listModels);
}
