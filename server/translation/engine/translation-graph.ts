import { type Architecture, readArchitecture } from "./architecture";
import { Layers } from "./layers";
import type { MarianFile, QuantizedTensor } from "./marian-file";
import { BOOL, FLOAT, INT32, INT64, OnnxGraph, type Value } from "./onnx-graph";
import { MAX_SENTENCE_TOKENS, outputCap, UNKNOWN_TOKEN } from "./tokens";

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
  sentences: [INT32, 1],
  maxSteps: [INT64, 0],
} as const;

/** The chosen tokens, as `[steps, sentences]`. */
export const GRAPH_OUTPUT = "chosen";

const LOGIT_BLOCK = 256;
const NEVER_CHOSEN = -10_000;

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

type Embed = (graph: OnnxGraph, tokens: Value) => Value;

/** The whole translation, encoder and greedy decoding loop, as one graph: a batch takes one call to the runtime. */
class TranslationGraph {
  readonly main = new OnnxGraph("main");
  private readonly layers: Layers;
  private readonly model: Architecture;
  private readonly positionEmbeddings: Value;

  constructor(private readonly file: MarianFile) {
    const { main } = this;
    this.layers = new Layers(main, file);
    this.model = readArchitecture(file);
    const { width, sourceEmbeddings, targetEmbeddings } = this.model;
    const positionCount = outputCap(MAX_SENTENCE_TOKENS);
    this.positionEmbeddings = main.constant(positionTable(positionCount, width), [positionCount, width]);
    for (const [name, [type, rank]] of Object.entries(GRAPH_INPUTS)) main.input(name, type, rank);

    const embedSource = this.embedder(sourceEmbeddings);
    const embedTarget = targetEmbeddings === sourceEmbeddings ? embedSource : this.embedder(targetEmbeddings);
    this.decode(this.encode(embedSource(main, "tokens")), embedTarget);
    main.output(GRAPH_OUTPUT, INT64, 2);
  }

  private embedder({ values, shape, multiplier }: QuantizedTensor): Embed {
    const table = this.main.constant(values, shape);
    const scale = Math.sqrt(this.model.width) / multiplier;
    return (graph, tokens) =>
      graph.op("DequantizeLinear", [graph.op("Gather", [table, tokens]), graph.float(scale)]);
  }

  /** From `[tokens, width]` to `[sentences, heads, longest, width / heads]`. */
  private byHead(value: Value, perm: number[]): Value {
    const { main, model } = this;
    const grid = main.op("Gather", [value, "tokenOfCell"]);
    return main.op("Transpose", [main.op("Reshape", [grid, main.integers(0, 0, model.heads, -1)])], { perm });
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

  /** Each step carries on only the sentences that have not ended, with their last token and their cells. */
  private decode(encoded: Value, embed: Embed): void {
    const { main, model } = this;
    const step = new OnnxGraph("step", main);
    const layers = new Layers(step, this.file);
    const position = step.input("position", INT64, 0);
    step.input("goingOn", BOOL, 0);
    const open = step.input("open", INT32, 1);
    const previous = step.input("previous", FLOAT, 2);
    const bias = step.op("Gather", ["paddingBias", open]);

    let state = step.op("Add", [previous, step.op("Gather", [this.positionEmbeddings, position])]);
    const cells: Value[] = [];
    for (const layer of model.decoderLayers) {
      const forget = step.op("Sigmoid", [layers.dense(state, `${layer}_rnn`, "f")]);
      const fresh = layers.dense(state, `${layer}_rnn`, "");
      const difference = step.op("Sub", [step.input(`${layer}_cell`, FLOAT, 2), fresh]);
      const cell = step.op("Add", [fresh, step.op("Mul", [forget, difference])]);
      cells.push(cell);
      state = layers.addAndNormalize(state, step.op("Relu", [cell]), `${layer}_rnn_ffn`);

      const prefix = `${layer}_context`;
      const source = ["k", "v"].map((part) =>
        step.op("Gather", [this.byHead(this.layers.dense(encoded, prefix, part), [0, 2, 1, 3]), open]),
      );
      const query = step.op("Reshape", [layers.dense(state, prefix, "q"), step.integers(-1, 1, model.width)]);
      const attended = step.op("MultiHeadAttention", [query, ...source, "", "", bias], {
        num_heads: model.heads,
      });
      const change = layers.dense(step.op("Flatten", [attended]), prefix, "o");
      state = layers.feedForward(layers.addAndNormalize(state, change, `${prefix}_Wo`), `${layer}_ffn`);
    }

    const chosen = this.chooseTokens(step, layers, state);
    // The end token is 0.
    const unfinished = step.op("Reshape", [step.op("NonZero", [chosen]), step.integers(-1)]);
    const keep = (value: Value): Value => step.op("Gather", [value, unfinished]);
    const count = main.op("Shape", ["sentences"]);
    const ended = main.op("Expand", [main.integers(0), count]);
    step.output(step.op("Cast", [step.op("Size", [unfinished])], { to: BOOL }), BOOL, 0);
    step.output(keep(open), INT32, 1);
    step.output(embed(step, keep(chosen)), FLOAT, 2);
    for (const cell of cells) step.output(keep(cell), FLOAT, 2);
    step.output(step.op("ScatterElements", [ended, open, chosen]), INT64, 1);

    const zeros = main.op("ConstantOfShape", [
      main.op("Concat", [count, main.integers(model.width)], { axis: 0 }),
    ]);
    const carried = ["sentences", zeros, ...cells.map(() => zeros)];
    const always = main.op("Cast", ["maxSteps"], { to: BOOL });
    main.node(
      "Loop",
      ["maxSteps", always, ...carried],
      [...carried.map(() => main.newValue()), GRAPH_OUTPUT],
      { body: step },
    );
  }

  /** The runtime's ArgMax is slow and its ReduceMax is fast, so find the best block of logits first, then look inside it. */
  private chooseTokens(step: OnnxGraph, layers: Layers, state: Value): Value {
    const { targetEmbeddings, logitsMultiplier, width } = this.model;
    const outputs = Math.ceil(targetEmbeddings.values.length / width / LOGIT_BLOCK) * LOGIT_BLOCK;
    const bias = new Float32Array(outputs).fill(NEVER_CHOSEN);
    bias.set(this.file.floats("decoder_ff_logit_out_b"));
    bias[UNKNOWN_TOKEN] = NEVER_CHOSEN;

    const weights = { ...targetEmbeddings, inputs: width, outputs };
    const logits = layers.multiply(layers.quantize(state, logitsMultiplier), weights, bias);
    const blocks = step.op("Reshape", [logits, step.integers(0, -1, LOGIT_BLOCK)]);
    const block = step.op("ArgMax", [step.op("ReduceMax", [blocks], { axes: [2], keepdims: 0 })], {
      axis: 1,
    });
    const inBlock = step.op("ArgMax", [step.op("GatherND", [blocks, block], { batch_dims: 1 })], { axis: 1 });
    const token = step.op("Add", [step.op("Mul", [block, step.integers(LOGIT_BLOCK)]), inBlock]);
    return step.op("Reshape", [token, step.integers(-1)]);
  }
}

export function buildTranslationGraph(file: MarianFile): Uint8Array {
  return new TranslationGraph(file).main.toModel();
}
