/**
 * Greedy decoding, in rounds. Most of a step's time goes on reading the output layer, so a lone sentence guesses a few
 * tokens from the common part of the vocabulary, and the rare part is then read once to check them all. The first guess
 * that a rare token beats is replaced and those after it are dropped, so the result is that of plain greedy decoding.
 */
import type { Architecture } from "./architecture";
import { type Activations, Layers } from "./layers";
import type { MarianFile } from "./marian-file";
import { BOOL, FLOAT, INT64, OnnxGraph, UINT8, type Value } from "./onnx-graph";
import { chooseAmong } from "./output-layer";

export const MAX_GUESSES = 8;
/** Where the next token is a rare one, no common token stands out. A guess that leads by less is checked at once. */
const SURE_LEAD = 8.8;

export type Embed = (graph: OnnxGraph, tokens: Value) => Value;

export interface Decoder {
  file: MarianFile;
  model: Architecture;
  embed: Embed;
  positionEmbeddings: Value;
  /** For each layer, the source's keys and values. */
  sources: Value[][];
}

/** What a step starts from. Only `position` is not `[sentences, width]`. */
interface Progress {
  position: Value;
  previous: Value;
  cells: Value[];
}

const listed = ({ position, previous, cells }: Progress): Value[] => [position, previous, ...cells];

function openLoopBody(graph: OnnxGraph, { decoderLayers }: Architecture): Progress {
  graph.input(graph.newValue(), INT64, 0);
  graph.input(graph.newValue(), BOOL, 0);
  const rows = (): Value => graph.input(graph.newValue(), FLOAT, 2);
  return {
    position: graph.input(graph.newValue(), INT64, 1),
    previous: rows(),
    cells: decoderLayers.map(rows),
  };
}

function closeLoopBody(graph: OnnxGraph, goesOn: Value, { position, previous, cells }: Progress): void {
  graph.output(goesOn, BOOL, 0);
  graph.output(position, INT64, 1);
  for (const rows of [previous, ...cells]) graph.output(rows, FLOAT, 2);
}

function runLayers(
  step: OnnxGraph,
  { file, model, positionEmbeddings, sources }: Decoder,
  paddingBias: Value,
  from: Progress,
): { state: Activations; cells: Value[] } {
  const layers = new Layers(step, file);
  let state = step.op("Add", [from.previous, step.op("Gather", [positionEmbeddings, from.position])]);
  const cells = model.decoderLayers.map((layer, index) => {
    const forget = step.op("Sigmoid", [layers.dense(state, `${layer}_rnn`, "f")]);
    const fresh = layers.dense(state, `${layer}_rnn`, "");
    const difference = step.op("Sub", [from.cells[index]!, fresh]);
    const cell = step.op("Add", [fresh, step.op("Mul", [forget, difference])]);
    state = layers.addAndNormalize(state, step.op("Relu", [cell]), `${layer}_rnn_ffn`);

    const prefix = `${layer}_context`;
    const query = step.op("Reshape", [layers.dense(state, prefix, "q"), step.integers(-1, 1, model.width)]);
    const attended = step.op("MultiHeadAttention", [query, ...sources[index]!, "", "", paddingBias], {
      num_heads: model.heads,
    });
    const change = layers.dense(step.op("Flatten", [attended]), prefix, "o");
    state = layers.feedForward(layers.addAndNormalize(state, change, `${prefix}_Wo`), `${layer}_ffn`);
    return cell;
  });
  return { state: layers.quantize(state, model.logitsMultiplier), cells };
}

/** Each is `[steps, sentences, …]`, but `positions` is `[steps, 1]`. */
interface Guesses {
  positions: Value;
  tokens: Value;
  logits: Value;
  states: Activations;
  cells: Value[];
}

/** Takes steps for the sentences in `open`. Several sentences share each read of the weights already, and take one. */
function guess(round: OnnxGraph, decoder: Decoder, open: Value, start: Progress): Guesses {
  const ofOpen = (value: Value): Value => round.op("Gather", [value, open]);
  const sources = decoder.sources.map((source) => source.map(ofOpen));
  const step = new OnnxGraph("step", round);
  const from = openLoopBody(step, decoder.model);
  const { state, cells } = runLayers(step, { ...decoder, sources }, ofOpen("paddingBias"), from);
  const { token, logit, blockLogits } = chooseAmong("common", step, decoder, { state, rank: 2 });

  const lead = step.op("Sub", [logit, step.op("ReduceMean", [blockLogits], { keepdims: 0 })]);
  const isSure = step.op("Greater", [lead, step.float(SURE_LEAD)]);
  // The end token is 0.
  const eachGoesOn = step.op("And", [isSure, step.op("Cast", [token], { to: BOOL })]);
  const goesOn = step.op("Gather", [eachGoesOn, step.integer(0)]);
  const position = step.op("Add", [from.position, step.integers(1)]);
  closeLoopBody(step, goesOn, { position, previous: decoder.embed(step, token), cells });
  step.output(step.op("Identity", [from.position]), INT64, 1);
  step.output(token, INT64, 1);
  step.output(logit, FLOAT, 1);
  step.output(state.bytes, UINT8, 2);
  for (const cell of cells) step.output(step.op("Identity", [cell]), FLOAT, 2);

  const isAlone = round.op("Equal", [round.op("Size", [open]), round.integer(1)]);
  const maxSteps = round.op("Where", [isAlone, round.integer(MAX_GUESSES), round.integer(1)]);
  const [positions = "", tokens = "", logits = "", bytes = "", ...cellsByStep] = round
    .loop(maxSteps, listed(start), step)
    .slice(listed(start).length);
  return { positions, tokens, logits, states: { ...state, bytes }, cells: cellsByStep };
}

/** Gives the chosen tokens. Each round carries on only the sentences that have not ended. */
export function decode(main: OnnxGraph, decoder: Decoder): Value {
  const { model, embed } = decoder;
  const count = main.op("Shape", ["sentences"]);
  const round = new OnnxGraph("round", main);
  const start = openLoopBody(round, model);
  const open = round.input("open", INT64, 1);
  const chosenBefore = round.input("chosenBefore", INT64, 1);

  const guesses = guess(round, decoder, open, start);
  const rare = chooseAmong("rare", round, decoder, { state: guesses.states, rank: 3 });
  const isBeaten = round.op("Greater", [rare.logit, guesses.logits]);
  const chosen = round.op("Where", [isBeaten, rare.token, guesses.tokens]);
  const beatenBefore = round.op("CumSum", [round.op("Cast", [isBeaten], { to: FLOAT }), round.integer(0)], {
    exclusive: 1,
  });
  const lastSound = round.op("ArgMin", [round.op("ReduceMax", [beatenBefore], { axes: [1], keepdims: 0 })], {
    keepdims: 0,
    select_last_index: 1,
  });
  const atLastSound = (byStep: Value): Value => round.op("Gather", [byStep, lastSound]);
  const flatten = (value: Value): Value => round.op("Reshape", [value, round.integers(-1)]);

  const token = atLastSound(chosen);
  const unfinished = flatten(round.op("NonZero", [token]));
  const keep = (value: Value): Value => round.op("Gather", [value, unfinished]);
  const position = round.op("Add", [atLastSound(guesses.positions), round.integers(1)]);
  const goesOn = round.op("And", [
    round.op("Cast", [round.op("Size", [unfinished])], { to: BOOL }),
    round.op("Less", [round.op("Squeeze", [position]), "maxSteps"]),
  ]);
  closeLoopBody(round, goesOn, {
    position,
    previous: embed(round, keep(token)),
    cells: guesses.cells.map((byStep) => keep(atLastSound(byStep))),
  });
  round.output(keep(open), INT64, 1);
  // Dropped guesses are written too, and the next round writes over them.
  const places = round.op("Add", [round.op("Mul", [guesses.positions, count]), open]);
  round.output(round.op("ScatterElements", [chosenBefore, flatten(places), flatten(chosen)]), INT64, 1);

  const zeros = main.op("ConstantOfShape", [
    main.op("Concat", [count, main.integers(model.width)], { axis: 0 }),
  ]);
  const placeCount = main.op("Mul", [main.op("Add", ["maxSteps", main.integer(MAX_GUESSES)]), count]);
  const first = { position: main.integers(0), previous: zeros, cells: start.cells.map(() => zeros) };
  const nothingChosen = main.op("Expand", [main.integers(0), placeCount]);
  return main.loop("maxSteps", [...listed(first), "sentences", nothingChosen], round).at(-1)!;
}
