import { readFile } from "node:fs/promises";
import type { InferenceSession, Tensor } from "onnxruntime-web";
import { MarianFile } from "./marian-file";
import type { Runtime } from "./runtime";
import { END_TOKEN, outputCap } from "./tokens";
import { buildTranslationGraph, type GRAPH_INPUTS, GRAPH_OUTPUT } from "./translation-graph";

/** A model at the level of token ids. */
export interface Network {
  /** Sentences are given and returned without the end token; null where the output cap was reached. */
  translate(sentences: number[][]): Promise<(number[] | null)[]>;
  release(): Promise<void>;
}

const PADDING_BIAS = -10_000;

const SESSION_OPTIONS: InferenceSession.SessionOptions = {
  // More cores are used by running more children.
  intraOpNumThreads: 1,
  // Only to fold constants: the graph is written with fused operators already.
  graphOptimizationLevel: "basic",
  // Each session would keep an arena of its own, as large as its largest batch.
  enableCpuMemArena: false,
  enableMemPattern: false,
  logSeverityLevel: 3,
};

function packBatch({ Tensor }: Runtime, sentences: number[][]): Record<keyof typeof GRAPH_INPUTS, Tensor> {
  const count = sentences.length;
  const longest = Math.max(...sentences.map(({ length }) => length));
  const columns = longest + 1;
  const tokens: number[] = [];
  const positions: number[] = [];
  const cellOfToken: number[] = [];
  const tokenOfCell = new Int32Array(count * columns);
  const paddingBias = new Float32Array(count * columns).fill(PADDING_BIAS);
  sentences.forEach((sentence, row) => {
    for (let position = 0; position <= sentence.length; position++) {
      const cell = row * columns + position;
      tokenOfCell[cell] = tokens.length;
      paddingBias[cell] = 0;
      tokens.push(sentence[position] ?? END_TOKEN);
      positions.push(position);
      cellOfToken.push(cell);
    }
  });
  return {
    tokens: new Tensor("int32", tokens),
    positions: new Tensor("int32", positions),
    cellOfToken: new Tensor("int32", cellOfToken),
    tokenOfCell: new Tensor("int32", tokenOfCell, [count, columns]),
    paddingBias: new Tensor("float32", paddingBias, [count, 1, 1, columns]),
    sentences: new Tensor("int64", [...sentences.keys()]),
    maxSteps: new Tensor("int64", [outputCap(longest)], []),
  };
}

function unpackBatch(chosen: BigInt64Array, sentences: number[][]): (number[] | null)[] {
  return sentences.map((sentence, row) => {
    const output: number[] = [];
    while (output.length < outputCap(sentence.length)) {
      const token = Number(chosen[output.length * sentences.length + row]);
      if (token === END_TOKEN) return output;
      output.push(token);
    }
    return null;
  });
}

export async function loadNetwork(runtime: Runtime, modelPath: string): Promise<Network> {
  const graph = buildTranslationGraph(new MarianFile(await readFile(modelPath)));
  const session = await runtime.InferenceSession.create(graph, SESSION_OPTIONS);
  return {
    async translate(sentences) {
      if (sentences.length === 0) return [];
      const outputs = await session.run(packBatch(runtime, sentences));
      return unpackBatch(outputs[GRAPH_OUTPUT]?.data as BigInt64Array, sentences);
    },
    release: () => session.release(),
  };
}
