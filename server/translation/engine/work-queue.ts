import type { Priority } from "../sentence-engine";
import type { ModelReference } from "./protocol";

/** Sentences of one direction that run together. A batch cannot be interrupted, so its size bounds a live sentence's wait. */
export interface Batch {
  model: ModelReference;
  sentences: string[];
  complete(translations: (string | null)[]): void;
  /** Fails every request that has a sentence in this batch. */
  fail(error: Error): void;
}

interface Sentence {
  request: Request;
  index: number;
  text: string;
  bytes: number;
}

interface Request {
  /** Requests are served in rising order of this. */
  turn: number;
  /** Sorted by length, longest first, and taken from the end: sentences of one length finish together. */
  waiting: Sentence[];
  results: (string | null)[];
  unfinished: number;
  resolve(results: (string | null)[]): void;
  reject(error: Error): void;
}

/** The requests of one direction and priority, in the order of their turns. */
interface Lane {
  model: ModelReference;
  priority: Priority;
  requests: Request[];
  waitingBytes: number;
}

/** About 12 and 24 chat sentences. Larger batches are no faster a sentence. */
export const BATCH_BYTES: Record<Priority, number> = { live: 650, backlog: 1300 };
/** What a sentence costs beyond its text: its end token, and a row of logits in memory. */
const SENTENCE_OVERHEAD_BYTES = 16;
/** A long request gives way to shorter ones that come after it, but only for a time that grows with its length. */
const YIELD_MS_PER_BYTE = 5;
/** A request does not wait for a batch to be filled from ones whose turn is this much later. */
const SHARING_WINDOW_MS = 3000;

const totalBytes = (sentences: Sentence[]): number => sentences.reduce((sum, { bytes }) => sum + bytes, 0);
const nextTurn = (lane: Lane): number => lane.requests[0]?.turn ?? Infinity;

export class WorkQueue {
  private readonly lanes: Record<Priority, Map<string, Lane>> = { live: new Map(), backlog: new Map() };

  add(model: ModelReference, texts: string[], priority: Priority): Promise<(string | null)[]> {
    return new Promise((resolve, reject) => {
      if (texts.length === 0) return resolve([]);
      const request: Request = {
        turn: 0,
        waiting: [],
        results: [],
        unfinished: texts.length,
        resolve,
        reject,
      };
      request.waiting = texts
        .map((text, index) => ({
          request,
          index,
          text,
          bytes: Buffer.byteLength(text) + SENTENCE_OVERHEAD_BYTES,
        }))
        .sort((a, b) => b.bytes - a.bytes);
      const bytes = totalBytes(request.waiting);
      request.turn = performance.now() + bytes * YIELD_MS_PER_BYTE;

      const lane = this.lanes[priority].get(model.name) ?? { model, priority, requests: [], waitingBytes: 0 };
      this.lanes[priority].set(model.name, lane);
      lane.requests.splice(lane.requests.findLastIndex(({ turn }) => turn <= request.turn) + 1, 0, request);
      lane.waitingBytes += bytes;
    });
  }

  /** The most urgent batch among the models that `canRun` accepts. */
  take(canRun: (model: ModelReference) => boolean = () => true): Batch | undefined {
    for (const lanes of [this.lanes.live, this.lanes.backlog]) {
      const [lane] = [...lanes.values()]
        .filter(({ model }) => canRun(model))
        .sort((a, b) => nextTurn(a) - nextTurn(b));
      if (lane) return this.takeFrom(lane);
    }
    return undefined;
  }

  /** The models that have work waiting, and how much, most first. */
  demand(): { model: ModelReference; waitingBytes: number }[] {
    return [...this.lanes.live.values(), ...this.lanes.backlog.values()].sort(
      (a, b) => b.waitingBytes - a.waitingBytes,
    );
  }

  failAll(error: Error): void {
    for (let batch = this.take(); batch; batch = this.take()) batch.fail(error);
  }

  private takeFrom(lane: Lane): Batch {
    const lanes = this.lanes[lane.priority];
    const lastTurn = nextTurn(lane) + SHARING_WINDOW_MS;
    const taken: Sentence[] = [];
    let bytes = 0;
    for (let next; (next = lane.requests[0]?.waiting.at(-1));) {
      const full = taken.length > 0 && bytes + next.bytes > BATCH_BYTES[lane.priority];
      if (full || next.request.turn > lastTurn) break;
      taken.push(next);
      bytes += next.bytes;
      next.request.waiting.pop();
      if (next.request.waiting.length === 0) lane.requests.shift();
    }
    lane.waitingBytes -= bytes;
    if (lane.requests.length === 0) lanes.delete(lane.model.name);

    return {
      model: lane.model,
      sentences: taken.map(({ text }) => text),
      complete(translations) {
        taken.forEach(({ request, index }, place) => {
          request.results[index] = translations[place] ?? null;
          if (--request.unfinished === 0) request.resolve(request.results);
        });
      },
      fail(error) {
        for (const { request } of taken) {
          request.reject(error);
          if (request.waiting.length === 0) continue;
          lane.waitingBytes -= totalBytes(request.waiting.splice(0));
          lane.requests.splice(lane.requests.indexOf(request), 1);
          if (lane.requests.length === 0) lanes.delete(lane.model.name);
        }
      },
    };
  }
}
