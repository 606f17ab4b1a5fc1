#!/usr/bin/env node
import { Command } from "commander";
import { description, name, version } from "../package.json";
import { addAccountCommands } from "./commands/accounts";
import { addDataCommands } from "./commands/data";
import { addDemoCommand } from "./commands/demo";
import { addModelsCommands } from "./commands/models";
import { addServeCommand } from "./commands/serve";
import { OperatorError } from "./platform/operator-error";
import { Refusal } from "./platform/refusal";

const program = new Command(name)
  .description(description)
  .version(version)
  .showHelpAfterError("Add --help for usage.");
for (const addCommands of [
  addServeCommand,
  addAccountCommands,
  addModelsCommands,
  addDataCommands,
  addDemoCommand,
])
  addCommands(program);

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError || error instanceof Refusal ? error.message : error);
  process.exit(1);
});
