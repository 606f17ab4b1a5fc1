import type { Architecture } from "./architecture";
import { type Activations, Layers } from "./layers";
import type { MarianFile } from "./marian-file";
import type { OnnxGraph, Value } from "./onnx-graph";
import { UNKNOWN_TOKEN } from "./tokens";

const BLOCK = 256;
const NEVER_CHOSEN = -10_000;
/** A vocabulary lists its tokens by frequency, and this share of it holds most of the choices. */
const COMMON_SHARE = 1 / 4;

export interface Choice {
  token: Value;
  logit: Value;
  /** The best logit in each block of tokens. */
  blockLogits: Value;
}

/** The best of the common tokens, or of all the others, for each `[…, width]` row of a value of this rank. */
export function chooseAmong(
  part: "common" | "rare",
  graph: OnnxGraph,
  { file, model }: { file: MarianFile; model: Architecture },
  { state, rank }: { state: Activations; rank: number },
): Choice {
  const { targetEmbeddings, width } = model;
  const blockCount = Math.ceil(targetEmbeddings.values.length / width / BLOCK);
  const bias = new Float32Array(Math.max(blockCount, 2) * BLOCK).fill(NEVER_CHOSEN);
  bias.set(file.floats("decoder_ff_logit_out_b"));
  bias[UNKNOWN_TOKEN] = NEVER_CHOSEN;
  const firstRare = Math.ceil(blockCount * COMMON_SHARE) * BLOCK;
  const [first, end] = part === "common" ? [0, firstRare] : [firstRare, bias.length];
  const weights = {
    values: targetEmbeddings.values.subarray(first * width, end * width),
    multiplier: targetEmbeddings.multiplier,
    inputs: width,
    outputs: end - first,
  };
  const logits = new Layers(graph, file).multiply(state, weights, bias.subarray(first, end));

  // The runtime's ArgMax is slow and its ReduceMax is fast, so find the best block first, then look inside it.
  const rowAxes = rank - 1;
  const last = { axes: [-1], keepdims: 0 };
  const blocks = graph.op("Reshape", [logits, graph.integers(...Array<number>(rowAxes).fill(0), -1, BLOCK)]);
  const blockLogits = graph.op("ReduceMax", [blocks], last);
  const block = graph.op("ArgMax", [blockLogits], { axis: -1 });
  const inBlock = graph.op("ArgMax", [graph.op("GatherND", [blocks, block], { batch_dims: rowAxes })], {
    axis: -1,
    keepdims: 0,
  });
  const starts = Array.from({ length: weights.outputs / BLOCK }, (_, index) => first + index * BLOCK);
  return {
    token: graph.op("Add", [graph.op("GatherND", [graph.integers(...starts), block]), inBlock]),
    logit: graph.op("ReduceMax", [blockLogits], last),
    blockLogits,
  };
}
