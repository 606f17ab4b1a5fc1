import { ChildHandle } from "./child-handle";
import type { ModelReference } from "./protocol";
import { type Batch, BATCH_BYTES, type WorkQueue } from "./work-queue";

export interface EngineLog {
  warn(details: object, message: string): void;
}

export interface PoolSettings {
  log: EngineLog;
  maxChildren: number;
  memoryCapBytes: number;
  hangTimeoutMs: number;
}

interface Worker {
  child: ChildHandle;
  busy: boolean;
  /** The memory of each loaded model by its name, least recently used first. */
  models: Map<string, number>;
  /** What the load under way takes beyond the model's lasting memory. */
  loadingBytes: number;
  idleTimer?: NodeJS.Timeout;
}

export const MEGABYTE = 2 ** 20;
/** A child with no model: Node, the runtime, and room to run a batch. */
const CHILD_BYTES = 155 * MEGABYTE;
/** With less work waiting than these, it is done before a spare child could load a model, or start. */
const WORTH_LOADING_BYTES = 4 * BATCH_BYTES.backlog;
const WORTH_STARTING_BYTES = 12 * BATCH_BYTES.backlog;
const SPARE_IDLE_MS = 60_000;

/** The weights, a second copy of the embeddings and of the decoder, and the vocabulary. */
const memoryOf = ({ files }: ModelReference): number => files.modelBytes * 1.75 + 9 * MEGABYTE;
/** While a model loads, its file, its graph and the runtime's reading of that are in memory too. */
const loadingMemoryOf = ({ files }: ModelReference): number => files.modelBytes * 3.5;
const peakMemoryOf = (model: ModelReference): number => memoryOf(model) + loadingMemoryOf(model);
const sum = (values: Iterable<number>): number => [...values].reduce((total, value) => total + value, 0);

/**
 * Runs the queue's batches in child processes, within a memory cap. The main child takes any batch, and
 * unloads its least recently used models when it must. Spare children start while work piles up and memory
 * is left, take only batches whose model they have loaded, and are the first to go when memory is needed.
 */
export class ChildPool {
  private main: Worker | undefined;
  private spares: Worker[] = [];
  private closed = false;
  /** Includes children that have been told to stop and are not gone yet. */
  private readonly children = new Set<ChildHandle>();

  constructor(
    private readonly queue: WorkQueue,
    private readonly settings: PoolSettings,
  ) {}

  pids(): number[] {
    return this.workers().flatMap(({ child }) => child.pid ?? []);
  }

  /** Gives waiting work to every child that is free. */
  dispatch(): void {
    if (!this.main?.child.alive) this.main = undefined;
    this.spares = this.spares.filter(({ child }) => child.alive);

    const batch = this.main?.busy ? undefined : this.queue.take();
    if (batch) {
      const unload = this.makeRoom(batch.model);
      this.main ??= this.startWorker();
      void this.run(this.main, batch, unload);
    }
    for (const spare of this.spares) {
      const shared = spare.busy ? undefined : this.queue.take(({ name }) => spare.models.has(name));
      if (shared) void this.run(spare, shared);
    }
    this.prepareSpare();
  }

  async close(): Promise<void> {
    this.closed = true;
    await Promise.all([...this.children].map((child) => child.stop()));
  }

  private workers(): Worker[] {
    return [this.main ?? [], this.spares].flat().filter(({ child }) => child.alive);
  }

  private startWorker(): Worker {
    const child = new ChildHandle(this.settings.hangTimeoutMs);
    this.children.add(child);
    void child.ended.then(() => this.children.delete(child));
    return { child, busy: false, models: new Map(), loadingBytes: 0 };
  }

  private fits(moreBytes: number): boolean {
    const planned = sum(
      this.workers().map(({ models, loadingBytes }) => CHILD_BYTES + sum(models.values()) + loadingBytes),
    );
    return planned + moreBytes <= this.settings.memoryCapBytes;
  }

  private residentBytes(): number {
    return sum(this.workers().map(({ child }) => child.residentBytes));
  }

  /** Returns the models that the main child must unload before it can hold this one. */
  private makeRoom(model: ModelReference): string[] {
    const { main } = this;
    if (main?.models.has(model.name)) return [];
    const needed = peakMemoryOf(model) + (main ? 0 : CHILD_BYTES);
    while (!this.fits(needed) && this.spares.length > 0) {
      const spare = this.spares.pop();
      // A busy one is stopped as its batch ends, now that it is off the list.
      if (spare && !spare.busy) void spare.child.stop();
    }
    if (!main) return [];

    const unload: string[] = [];
    let freed = 0;
    for (const [name, bytes] of main.models) {
      if (this.fits(needed)) break;
      main.models.delete(name);
      unload.push(name);
      freed += bytes;
    }
    if (this.residentBytes() - freed + needed <= this.settings.memoryCapBytes) return unload;
    // The plan rests on estimates, and a heap fragments. Where the real figure is too high, a fresh child gives all back.
    void main.child.stop();
    this.main = undefined;
    return [];
  }

  /** Has a spare child load a model in demand. It gets no sentences with it, since they would wait for the load. */
  private prepareSpare(): void {
    const demand = this.queue.demand();
    const waitingBytes = sum(demand.map((lane) => lane.waitingBytes));
    if (waitingBytes < WORTH_LOADING_BYTES) return;
    // Only a model that the main child has taken up, so that one which cannot load is not tried without end.
    const model = demand.find(({ model: { name } }) => this.main?.models.has(name))?.model;
    if (!model) return;
    let spare = this.spares.find(({ busy }) => !busy);
    if (!spare) {
      const running = this.spares.length + 1;
      if (running >= this.settings.maxChildren || waitingBytes < running * WORTH_STARTING_BYTES) return;
      if (!this.fits(CHILD_BYTES + peakMemoryOf(model))) return;
      spare = this.startWorker();
      this.spares.push(spare);
    }
    if (this.fits(peakMemoryOf(model)))
      void this.run(spare, { model, sentences: [], complete() {}, fail() {} });
  }

  private async run(worker: Worker, batch: Batch, unload: string[] = []): Promise<void> {
    const { model, sentences } = batch;
    clearTimeout(worker.idleTimer);
    worker.busy = true;
    const wasLoaded = worker.models.delete(model.name);
    worker.models.set(model.name, memoryOf(model));
    worker.loadingBytes = wasLoaded ? 0 : loadingMemoryOf(model);
    try {
      batch.complete(await worker.child.run({ model, sentences, unload }));
    } catch (error) {
      if (!wasLoaded) worker.models.delete(model.name);
      if (!this.closed)
        this.settings.log.warn(
          { direction: model.name, cause: (error as Error).message },
          "A translation batch failed",
        );
      batch.fail(error as Error);
    }
    worker.busy = false;
    worker.loadingBytes = 0;
    if (worker !== this.main) this.retireIfDue(worker);
    this.dispatch();
  }

  private retireIfDue(spare: Worker): void {
    const stop = (): void => void spare.child.stop();
    if (this.residentBytes() > this.settings.memoryCapBytes || !this.spares.includes(spare)) stop();
    else spare.idleTimer = setTimeout(stop, SPARE_IDLE_MS).unref();
  }
}
