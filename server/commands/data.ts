import path from "node:path";
import type { Command } from "commander";
import { loadConfig } from "../config";
import { backUp, moveToPostgres, restore } from "../ops/backup";

export function addDataCommands(program: Command): void {
  program
    .command("backup")
    .description("write everything to one file, while the server runs")
    .argument("<file>", "a file that does not exist yet")
    .action(async (file: string) => {
      await backUp(loadConfig(), path.resolve(file));
      console.log(`Backed up to ${file}.`);
    });

  program
    .command("restore")
    .description("fill an empty database, on either engine, from a backup")
    .argument("<file>", "a file that backup wrote")
    .action(async (file: string) => {
      await restore(loadConfig(), path.resolve(file));
      console.log(`Restored from ${file}.`);
    });

  program
    .command("move-to-postgres")
    .description(
      "copy everything from SQLite in DATA_DIR to the empty database in DATABASE_URL; stop the server first",
    )
    .action(async () => {
      await moveToPostgres(loadConfig());
      console.log("Moved. Serve with DATABASE_URL set from now on. The SQLite file is left as it was.");
    });
}
