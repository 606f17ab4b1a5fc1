import { execFile, spawn, spawnSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { open, unlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { text as readText } from "node:stream/consumers";

const PROGRAM = "apertium";
const RUN_TIMEOUT_MS = 30_000;
const LISTING_LIFETIME_MS = 30_000;

/** Plain pairs only, such as `spa-eng` and `es-fr`: regional and subject variants have longer names. */
function parseModes(listing: string): Map<string, string> {
  const modes = new Map<string, string>();
  for (const [, from = "", to = ""] of listing.matchAll(/^\s*([a-z]{2,3})-([a-z]{2,3})$/gm)) {
    modes.set(`${new Intl.Locale(from).language} ${new Intl.Locale(to).language}`, `${from}-${to}`);
  }
  return modes;
}

/** Finds Apertium's name for a direction. The list is renewed in the background, so new packages need no restart. */
export function createModeFinder(): (from: string, to: string) => string | undefined {
  let modes = parseModes(spawnSync(PROGRAM, ["-l"], { encoding: "utf8" }).stdout ?? "");
  let listedAt = performance.now();
  return (from, to) => {
    if (performance.now() - listedAt > LISTING_LIFETIME_MS) {
      listedAt = performance.now();
      execFile(PROGRAM, ["-l"], (_error, listing) => (modes = parseModes(listing)));
    }
    return modes.get(`${from} ${to}`);
  };
}

export async function runApertium(mode: string, text: string, closing: AbortSignal): Promise<string> {
  // Apertium opens /dev/stdin, which fails on the sockets that Node gives a child. A nameless file works.
  const inputPath = path.join(tmpdir(), `apertium-${randomUUID()}`);
  const input = await open(inputPath, "wx+", 0o600);
  try {
    await unlink(inputPath);
    await input.write(text, 0);
    closing.throwIfAborted();
    // It is a pipeline of a dozen programs. A process group of their own lets them be ended together.
    const child = spawn(PROGRAM, ["-u", mode], { stdio: [input.fd, "pipe", "ignore"], detached: true });
    const kill = (): void => {
      if (child.pid && child.exitCode === null && child.signalCode === null)
        process.kill(-child.pid, "SIGKILL");
    };
    const watchdog = setTimeout(kill, RUN_TIMEOUT_MS);
    closing.addEventListener("abort", kill);
    try {
      const [output, [status]] = await Promise.all([readText(child.stdout!), once(child, "close")]);
      if (status !== 0) throw new Error(`Apertium's ${mode} failed or stopped answering`);
      return output;
    } finally {
      clearTimeout(watchdog);
      closing.removeEventListener("abort", kill);
    }
  } finally {
    await input.close();
  }
}
