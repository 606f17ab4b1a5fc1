import { type ChildProcess, fork } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";
import type { ChildReply, ChildTask } from "./protocol";

// TypeScript in a checkout, and JavaScript beside the bundle once built.
const EXTENSION = path.extname(__filename);
const ENTRY = path.join(__dirname, `engine-child${EXTENSION}`);

const ALLOCATOR_SETTINGS = {
  // Has glibc give a model's large blocks back to the system when they are freed, but keep a batch's for the next.
  MALLOC_MMAP_THRESHOLD_: "6000000",
  MALLOC_TRIM_THRESHOLD_: "16000000",
  // Every token reads megabytes of weights, which is faster from huge pages.
  GLIBC_TUNABLES: "glibc.malloc.hugetlb=1",
};

function forkChild(): ChildProcess {
  const loader = EXTENSION === ".ts" ? ["--require", createRequire(__filename).resolve("tsx/cjs")] : [];
  return fork(ENTRY, {
    execArgv: [...loader, "--expose-gc"],
    env: { ...ALLOCATOR_SETTINGS, ...process.env },
    stdio: ["ignore", "ignore", "inherit", "ipc"],
  });
}

/** The parent's side of one child process. A child that crashes or hangs is never used again. */
export class ChildHandle {
  /** Resolves, with the cause, once the process is gone. */
  readonly ended: Promise<string>;
  alive = true;
  residentBytes = 0;
  private readonly process = forkChild();
  private settleTask: ((outcome: ChildReply | Error) => void) | undefined;

  constructor(private readonly hangTimeoutMs: number) {
    this.process.on("message", (reply: ChildReply) => this.settleTask?.(reply));
    this.ended = new Promise((resolve) => {
      const end = (cause: string): void => {
        void this.stop(`The translation engine ended (${cause})`);
        resolve(cause);
      };
      this.process.on("exit", (code, signal) => end(signal ?? `exit code ${code}`));
      this.process.on("error", (error) => end(error.message));
    });
  }

  get pid(): number | undefined {
    return this.process.pid;
  }

  run(task: ChildTask): Promise<(string | null)[]> {
    return new Promise((resolve, reject) => {
      const watchdog = setTimeout(
        () => void this.stop("The translation engine stopped answering"),
        this.hangTimeoutMs,
      );
      this.settleTask = (outcome) => {
        clearTimeout(watchdog);
        this.settleTask = undefined;
        if (outcome instanceof Error) return reject(outcome);
        this.residentBytes = outcome.residentBytes;
        if ("error" in outcome) reject(new Error(`The ${task.model.name} model failed: ${outcome.error}`));
        else resolve(outcome.translations);
      };
      this.process.send(task);
    });
  }

  async stop(reason = "The translation engine was stopped"): Promise<void> {
    if (this.alive) this.process.kill("SIGKILL");
    this.alive = false;
    this.settleTask?.(new Error(reason));
    await this.ended;
  }
}
