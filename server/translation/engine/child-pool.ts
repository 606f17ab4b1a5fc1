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
  idleTimer?: NodeJS.Timeout;
}

export const MEGABYTE = 2 ** 20;
/** A child with no model: Node, the runtime, and room to load a model and run a batch. */
const CHILD_BYTES = 200 * MEGABYTE;
/** With less work waiting than these, it is done before a spare child could load a model, or start. */
const WORTH_LOADING_BYTES = 4 * BATCH_BYTES;
const WORTH_STARTING_BYTES = 12 * BATCH_BYTES;
const SPARE_IDLE_MS = 60_000;

/** The weights, a second copy of the embeddings, and the vocabulary. */
const memoryOf = ({ files }: ModelReference): number => files.modelBytes * 1.6 + 10 * MEGABYTE;
const sum = (values: Iterable<number>): number => [...values].reduce((total, value) => total + value, 0);

/**
 * Runs the queue's batches in child processes, within a memory cap. The main child takes any batch, and
 * unloads its least recently used models when it must. Spare children start while work piles up and memory
 * is left, take only batches whose model they have loaded, and are the first to go when memory is needed.
 */
export class ChildPool {
  private main: Worker | undefined;
  private spares: Worker[] = [];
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
      this.main ??= this.startWorker();
      void this.run(this.main, batch, this.makeRoom(this.main, batch.model));
    }
    for (const spare of this.spares) {
      const shared = spare.busy ? undefined : this.queue.take(({ name }) => spare.models.has(name));
      if (shared) void this.run(spare, shared);
    }
    this.prepareSpare();
  }

  async close(): Promise<void> {
    await Promise.all([...this.children].map((child) => child.stop()));
  }

  private workers(): Worker[] {
    return [this.main ?? [], this.spares].flat().filter(({ child }) => child.alive);
  }

  private startWorker(): Worker {
    const child = new ChildHandle(this.settings.hangTimeoutMs);
    this.children.add(child);
    void child.ended.then(() => this.children.delete(child));
    return { child, busy: false, models: new Map() };
  }

  private fits(moreBytes: number): boolean {
    const planned = sum(this.workers().map(({ models }) => CHILD_BYTES + sum(models.values())));
    return planned + moreBytes <= this.settings.memoryCapBytes;
  }

  /** Returns the models that the main child must unload before it can hold this one. */
  private makeRoom(main: Worker, model: ModelReference): string[] {
    const unload: string[] = [];
    if (main.models.has(model.name)) return unload;
    while (!this.fits(memoryOf(model)) && this.spares.length > 0) {
      const spare = this.spares.pop();
      // A busy one is stopped as its batch ends, now that it is off the list.
      if (spare && !spare.busy) void spare.child.stop();
    }
    for (const name of main.models.keys()) {
      if (this.fits(memoryOf(model))) break;
      main.models.delete(name);
      unload.push(name);
    }
    return unload;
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
      if (!this.fits(CHILD_BYTES + memoryOf(model))) return;
      spare = this.startWorker();
      this.spares.push(spare);
    }
    if (this.fits(memoryOf(model))) void this.run(spare, { model, sentences: [], complete() {}, fail() {} });
  }

  private async run(worker: Worker, batch: Batch, unload: string[] = []): Promise<void> {
    const { model, sentences } = batch;
    clearTimeout(worker.idleTimer);
    worker.busy = true;
    const wasLoaded = worker.models.delete(model.name);
    worker.models.set(model.name, memoryOf(model));
    try {
      batch.complete(await worker.child.run({ model, sentences, unload }));
    } catch (error) {
      if (!wasLoaded) worker.models.delete(model.name);
      this.settings.log.warn(
        { direction: model.name, cause: (error as Error).message },
        "A translation batch failed",
      );
      batch.fail(error as Error);
    }
    worker.busy = false;
    this.retireIfDue(worker);
    this.dispatch();
  }

  private retireIfDue(worker: Worker): void {
    const stop = (): void => void worker.child.stop();
    // The plan rests on estimates. Should the real figure pass the cap, a fresh child gives the memory back.
    const overCap =
      sum(this.workers().map(({ child }) => child.residentBytes)) > this.settings.memoryCapBytes;
    if (worker === this.main) {
      if (overCap && this.spares.length === 0 && worker.models.size > 1) stop();
    } else if (overCap || !this.spares.includes(worker)) stop();
    else worker.idleTimer = setTimeout(stop, SPARE_IDLE_MS).unref();
  }
}
