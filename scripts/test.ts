import { spawnSync } from "node:child_process";
import { existsSync, mkdirSync, readFileSync, rmSync } from "node:fs";
import path from "node:path";
import { startPostgres } from "./support/postgres";
import { findChromium, findPostgresProgram, findProgram } from "./support/programs";
import type { Environment } from "./support/server-process";

interface Outcome {
  name: string;
  status: "passed" | "failed" | "skipped";
}

interface JestReport {
  testResults: { assertionResults: { fullName: string; status: string }[] }[];
}

interface PlaywrightSuite {
  specs?: { title: string; tests: { status: string }[] }[];
  suites?: PlaywrightSuite[];
}

const reportFile = path.resolve(".cache/test-report.json");
const withoutDatabase = "/contract/|/translation/(apertium|engine|models|text)/";
const outcomes: Outcome[] = [];
const missing: string[] = [];

function need<Found>(found: Found, tests: string, remedy: string): Found {
  if (!found) missing.push(`${tests}. To run them: ${remedy}`);
  return found;
}

function runSuite<Report>(
  title: string,
  command: string[],
  env: Environment,
  read: (report: Report) => Outcome[],
): void {
  console.log(`\n── ${title} ──`);
  rmSync(reportFile, { force: true });
  const { status } = spawnSync("npx", ["--no", "--", ...command], {
    stdio: "inherit",
    env: { ...process.env, MODELS_URL: "off", ...env },
  });
  const results = existsSync(reportFile) ? read(JSON.parse(readFileSync(reportFile, "utf8"))) : [];
  if (status !== 0 && !results.some((result) => result.status === "failed"))
    results.push({ name: "the run itself", status: "failed" });
  outcomes.push(...results.map((result) => ({ ...result, name: `${title}: ${result.name}` })));
}

function runJest(title: string, options: string[], env: Environment = {}): void {
  runSuite<JestReport>(
    title,
    ["jest", "--json", `--outputFile=${reportFile}`, "--maxWorkers=100%", ...options],
    env,
    (report) =>
      report.testResults.flatMap((file) =>
        file.assertionResults.map(({ fullName: name, status }) => ({
          name,
          status: status === "passed" || status === "failed" ? status : "skipped",
        })),
      ),
  );
}

function browserOutcomes({ specs = [], suites = [] }: PlaywrightSuite): Outcome[] {
  const statuses: Record<string, Outcome["status"]> = { expected: "passed", skipped: "skipped" };
  const own = specs.flatMap(({ title, tests }) =>
    tests.map(({ status }): Outcome => ({ name: title, status: statuses[status] ?? "failed" })),
  );
  return [...own, ...suites.flatMap(browserOutcomes)];
}

async function main(): Promise<void> {
  mkdirSync(".cache", { recursive: true });
  const models = spawnSync("npm", ["run", "-s", "test:models"], {
    encoding: "utf8",
    stdio: ["ignore", "pipe", "inherit"],
  });
  const env = {
    TEST_MODELS_DIR: need(
      models.status === 0 ? models.stdout.trim() : undefined,
      "Tests on the real translation models",
      "install Python's pip",
    ),
  };
  need(
    findProgram("apertium"),
    "Apertium tests",
    "apt install apertium apertium-eng-spa apertium-fr-es apertium-es-pt",
  );
  need(findProgram("openssl"), "TLS tests", "apt install openssl");
  const hasPostgres = need(
    findPostgresProgram("initdb"),
    "The server suite on PostgreSQL, and tests of several nodes",
    "apt install postgresql",
  );
  const hasChromium = need(
    findChromium(),
    "All browser tests",
    "apt install chromium fonts-noto-core fonts-noto-cjk fonts-noto-color-emoji, or set CHROMIUM_PATH",
  );
  if (process.env.CI && missing.length > 0)
    throw new Error(`CI may skip nothing for want of a program:\n${missing.join("\n")}`);

  runJest("Server on SQLite", [], { ...env, TEST_DATABASE_URL: "" });
  if (hasPostgres) {
    const postgres = await startPostgres({ waitsForDisk: false });
    try {
      runJest("Server on PostgreSQL", [`--testPathIgnorePatterns=${withoutDatabase}`], {
        ...env,
        TEST_DATABASE_URL: postgres.url,
      });
    } finally {
      postgres.remove();
    }
  }
  runJest("App components", ["--config=mobile/jest.config.js"]);
  if (hasChromium) {
    runSuite(
      "Browser",
      ["playwright", "test", "--reporter=list,json"],
      { ...env, PLAYWRIGHT_JSON_OUTPUT_NAME: reportFile },
      browserOutcomes,
    );
  }

  const named = (status: Outcome["status"]): string[] =>
    outcomes.filter((outcome) => outcome.status === status).map(({ name }) => name);
  for (const name of [...named("skipped"), ...missing]) console.log(`Skipped: ${name}`);
  for (const name of named("failed")) console.log(`FAILED: ${name}`);
  console.log(
    `${named("passed").length} passed, ${named("failed").length} failed, ${named("skipped").length} skipped`,
  );
  process.exitCode = named("failed").length > 0 ? 1 : 0;
}

void main();
