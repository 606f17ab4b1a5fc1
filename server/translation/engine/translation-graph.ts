import { type Architecture, readArchitecture } from "./architecture";
import { decode, type Embed, MAX_GUESSES } from "./decoder";
import { Layers } from "./layers";
import type { MarianFile, QuantizedTensor } from "./marian-file";
import { FLOAT, INT32, INT64, OnnxGraph, type Value } from "./onnx-graph";
import { MAX_SENTENCE_TOKENS, outputCap } from "./tokens";

/**
 * A batch's tokens lie end to end, so that no matrix product is spent on padding. Only attention needs
 * a row a sentence; that grid is `[sentences, longest]`.
 */
export const GRAPH_INPUTS = {
  /** Every token of the batch. */
  tokens: [INT32, 1],
  /** For each token, its place in its sentence. */
  positions: [INT32, 1],
  /** For each token, its cell in the flattened grid. */
  cellOfToken: [INT32, 1],
  /** For each cell of the grid, its token. Padding may point at any. */
  tokenOfCell: [INT32, 2],
  /** `[sentences, 1, 1, longest]`: 0 for a token, and a large negative number for padding. */
  paddingBias: [FLOAT, 4],
  /** 0, 1, … for each sentence. */
  sentences: [INT64, 1],
  maxSteps: [INT64, 0],
} as const;

/** The chosen tokens, step by step and then by sentence. What follows a sentence's end token means nothing. */
export const GRAPH_OUTPUT = "chosen";

function positionTable(count: number, width: number): Float32Array {
  const half = width / 2;
  const table = new Float32Array(count * width);
  for (let i = 0; i < half; i++) {
    const frequency = 10000 ** (-i / (half - 1));
    for (let position = 0; position < count; position++) {
      table[position * width + i] = Math.sin(position * frequency);
      table[position * width + half + i] = Math.cos(position * frequency);
    }
  }
  return table;
}

/** The whole translation, encoder and greedy decoding loop, as one graph: a batch takes one call to the runtime. */
class TranslationGraph {
  readonly main = new OnnxGraph("main");
  private readonly layers: Layers;
  private readonly model: Architecture;
  private readonly positionEmbeddings: Value;

  constructor(file: MarianFile) {
    const { main } = this;
    this.layers = new Layers(main, file);
    this.model = readArchitecture(file);
    const { width, sourceEmbeddings, targetEmbeddings } = this.model;
    const positionCount = outputCap(MAX_SENTENCE_TOKENS) + MAX_GUESSES;
    this.positionEmbeddings = main.constant(positionTable(positionCount, width), [positionCount, width]);
    for (const [name, [type, rank]] of Object.entries(GRAPH_INPUTS)) main.input(name, type, rank);

    const embedSource = this.embedder(sourceEmbeddings);
    const embedTarget = targetEmbeddings === sourceEmbeddings ? embedSource : this.embedder(targetEmbeddings);
    const chosen = decode(main, {
      file,
      model: this.model,
      embed: embedTarget,
      positionEmbeddings: this.positionEmbeddings,
      sources: this.sourcesOf(this.encode(embedSource(main, "tokens"))),
    });
    main.node("Identity", [chosen], [GRAPH_OUTPUT], {});
    main.output(GRAPH_OUTPUT, INT64, 1);
  }

  private embedder({ values, shape, multiplier }: QuantizedTensor): Embed {
    const table = this.main.constant(values, shape);
    const scale = Math.sqrt(this.model.width) / multiplier;
    return (graph, tokens) =>
      graph.op("DequantizeLinear", [graph.op("Gather", [table, tokens]), graph.float(scale)]);
  }

  /** From `[tokens, width]` to `[sentences, heads, longest, width / heads]`. */
  private byHead(value: Value): Value {
    const { main, model } = this;
    const grid = main.op("Gather", [value, "tokenOfCell"]);
    const heads = main.op("Reshape", [grid, main.integers(0, 0, model.heads, -1)]);
    return main.op("Transpose", [heads], { perm: [0, 2, 1, 3] });
  }

  private encode(embedded: Value): Value {
    const { main, layers, model } = this;
    const gridShape = main.op("Shape", ["tokenOfCell"]);
    const longest = main.op("Gather", [gridShape, main.integers(1)]);
    const biasShape = main.op("Concat", [main.integers(1, 1), longest, longest], { axis: 0 });
    const bias = main.op("Expand", ["paddingBias", biasShape]);

    let state = main.op("Add", [embedded, main.op("Gather", [this.positionEmbeddings, "positions"])]);
    for (const layer of model.encoderLayers) {
      const prefix = `${layer}_self`;
      const grids = ["q", "k", "v"].map((part) =>
        main.op("Gather", [layers.dense(state, prefix, part), "tokenOfCell"]),
      );
      const attended = main.op("MultiHeadAttention", [...grids, "", "", bias], { num_heads: model.heads });
      const cells = main.op("Reshape", [attended, main.integers(-1, model.width)]);
      const change = layers.dense(main.op("Gather", [cells, "cellOfToken"]), prefix, "o");
      state = layers.feedForward(layers.addAndNormalize(state, change, `${prefix}_Wo`), `${layer}_ffn`);
    }
    return state;
  }

  /** What each decoder layer attends to: the source's keys and values. */
  private sourcesOf(encoded: Value): Value[][] {
    return this.model.decoderLayers.map((layer) =>
      ["k", "v"].map((part) => this.byHead(this.layers.dense(encoded, `${layer}_context`, part))),
    );
  }
}

export function buildTranslationGraph(file: MarianFile): Uint8Array {
  return new TranslationGraph(file).main.toModel();
}
