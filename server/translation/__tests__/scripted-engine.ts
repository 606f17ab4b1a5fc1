import type { SentenceEngine, SentenceRequest } from "../sentence-engine";

type Answer = (sentence: string, request: SentenceRequest) => string | null | Promise<string | null>;

/** An engine whose answers a test writes. It may throw, wait or answer badly. */
export class ScriptedEngine implements SentenceEngine {
  readonly requests: SentenceRequest[] = [];

  constructor(
    public answer: Answer,
    public supports: (from: string, to: string) => boolean = () => true,
  ) {}

  get sentences() {
    return this.requests.flatMap((request) => request.sentences);
  }

  async translate(request: SentenceRequest) {
    this.requests.push(request);
    return Promise.all(request.sentences.map((sentence) => this.answer(sentence, request)));
  }

  async close() {}
}
