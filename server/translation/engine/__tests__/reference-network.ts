// The architecture in plain arithmetic, with no quantising, batching or ONNX: what the graphs are held against.
import { ENCODER_DEPTH, HEADS, type Shape } from "./generated-model";

type Vector = number[];

const total = (values: Vector) => values.reduce((sum, value) => sum + value, 0);
const add = (a: Vector, b: Vector) => a.map((value, i) => value + b[i]);
const relu = (values: Vector) => values.map((value) => (value > 0 ? value : 0));
function dot(a: Vector, b: Vector, offset = 0) {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += a[i] * b[offset + i];
  return sum;
}

/** The logits before each token of `output`, and after the last. */
export function referenceLogits(
  values: Map<string, Vector>,
  shape: Shape,
  source: number[],
  output: number[],
): Vector[] {
  const { width } = shape;
  const half = width / 2;
  const [sourceTable, targetTable] = ["encoder", "decoder"].map(
    (side) => values.get("Wemb") ?? values.get(`${side}_Wemb`),
  );

  const multiply = (x: Vector, matrix: Vector, bias?: Vector) =>
    Array.from(
      { length: matrix.length / x.length },
      (_, row) => dot(x, matrix, row * x.length) + (bias?.[row] ?? 0),
    );
  const dense = (x: Vector, prefix: string, suffix: string) =>
    multiply(x, values.get(`${prefix}_W${suffix}`), values.get(`${prefix}_b${suffix}`));
  const embed = (table: Vector, token: number | null, position: number) =>
    Array.from({ length: width }, (_, i) => {
      const angle = position * 10000 ** (-(i % half) / (half - 1));
      return (
        (token === null ? 0 : table[token * width + i] * Math.sqrt(width)) +
        (i < half ? Math.sin(angle) : Math.cos(angle))
      );
    });
  function norm(x: Vector, prefix: string) {
    const mean = total(x) / width;
    const centred = x.map((value) => value - mean);
    const deviation = Math.sqrt(dot(centred, centred) / width + 1e-6);
    const [scale, bias] = [values.get(`${prefix}_ln_scale`), values.get(`${prefix}_ln_bias`)];
    return centred.map((value, i) => (value / deviation) * scale[i] + bias[i]);
  }
  function attend(states: Vector[], memory: Vector[], prefix: string) {
    const [keys, contents] = ["k", "v"].map((part) => memory.map((x) => dense(x, prefix, part)));
    const size = width / HEADS;
    return states.map((x) => {
      const query = dense(x, prefix, "q");
      const heads = Array.from({ length: HEADS }, (_, head) => {
        const part = query.slice(head * size, (head + 1) * size);
        const weights = keys.map((key) => Math.exp(dot(part, key, head * size) / Math.sqrt(size)));
        return part.map(
          (_, i) =>
            dot(
              weights,
              contents.map((content) => content[head * size + i]),
            ) / total(weights),
        );
      });
      return norm(add(x, dense(heads.flat(), prefix, "o")), `${prefix}_Wo`);
    });
  }
  const feedForward = (states: Vector[], prefix: string) =>
    states.map((x) => norm(add(x, dense(relu(dense(x, prefix, "1")), prefix, "2")), `${prefix}_ffn`));

  let encoded = [...source, 0].map((token, position) => embed(sourceTable, token, position));
  for (let n = 1; n <= ENCODER_DEPTH; n++)
    encoded = feedForward(attend(encoded, encoded, `encoder_l${n}_self`), `encoder_l${n}_ffn`);

  let states = [null, ...output].map((token, position) => embed(targetTable, token, position));
  for (let n = 1; n <= shape.decoderDepth; n++) {
    const prefix = `decoder_l${n}_rnn`;
    let cell: Vector = Array(width).fill(0);
    states = states.map((x) => {
      const forget = dense(x, prefix, "f").map((value) => 1 / (1 + Math.exp(-value)));
      cell = dense(x, prefix, "").map((fresh, i) => forget[i] * cell[i] + (1 - forget[i]) * fresh);
      return norm(add(x, relu(cell)), `${prefix}_ffn`);
    });
    states = feedForward(attend(states, encoded, `decoder_l${n}_context`), `decoder_l${n}_ffn`);
  }
  return states.map((x) => multiply(x, targetTable, values.get("decoder_ff_logit_out_b")));
}
