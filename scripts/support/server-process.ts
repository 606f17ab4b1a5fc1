import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

export interface ServerProcess {
  url: string;
  pid: number;
  /** Everything that it has printed. */
  output: string[];
  /** Resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export type Environment = Record<string, string | undefined>;

export const builtCli = [process.execPath, "dist/cli.js"];

/** Runs `serve` as its own process on loopback, from the build unless told otherwise, and waits until it listens. */
export async function spawnServer(
  env: Environment,
  [program = "", ...options]: string[] = builtCli,
): Promise<ServerProcess> {
  const child = spawn(program, [...options, "serve"], {
    env: { ...process.env, HOST: "127.0.0.1", PORT: "0", MODELS_URL: "off", DATABASE_URL: undefined, ...env },
    stdio: ["ignore", "pipe", "pipe"],
  });
  const exited = once(child, "close").then(([code]) => code as number | null);
  const output: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on("line", (line) => {
        output.push(line);
        const address = /^Serving at (\S+)/.exec(line)?.[1];
        if (address) resolve(address);
      });
    }
    exited.then(() => reject(new Error(output.join("\n"))), reject);
  });
  return {
    url,
    pid: child.pid as number,
    output,
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return exited;
    },
  };
}
