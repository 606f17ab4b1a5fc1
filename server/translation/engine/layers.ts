import type { MarianFile, QuantizedTensor } from "./marian-file";
import type { OnnxGraph, Value } from "./onnx-graph";

const SIGNED_ZERO_POINT = 128;
const NORM_EPSILON = 1e-6;

/** Activations as bytes: each is its real value times `multiplier`, plus `zeroPoint`. */
interface Activations {
  bytes: Value;
  multiplier: number;
  zeroPoint: number;
}

/** A matrix stored `[outputs][inputs]`. */
type Weights = Pick<QuantizedTensor, "values" | "multiplier"> & { outputs: number };

/**
 * The parts that the encoder and decoder share, over values shaped `[rows, width]`. Activations are quantised
 * with the file's own fixed scales, so that a sentence's result does not depend on the rest of its batch.
 */
export class Layers {
  private readonly quantizedValues = new Map<string, Activations>();

  constructor(
    private readonly graph: OnnxGraph,
    private readonly file: MarianFile,
  ) {}

  quantize(value: Value, multiplier: number): Activations {
    const key = `${value} ${multiplier}`;
    const activations = this.quantizedValues.get(key) ?? {
      bytes: this.graph.op("QuantizeLinear", [
        value,
        this.graph.float(1 / multiplier),
        this.graph.byte(SIGNED_ZERO_POINT),
      ]),
      multiplier,
      zeroPoint: SIGNED_ZERO_POINT,
    };
    this.quantizedValues.set(key, activations);
    return activations;
  }

  /** `input · weights + bias`: as floats, or as bytes where `outputScale` gives a scale and a zero point. */
  multiply(input: Activations, weights: Weights, bias?: Float32Array, outputScale: Value[] = []): Value {
    const { graph } = this;
    const sumMultiplier = input.multiplier * weights.multiplier;
    return graph.op(
      "QGemm",
      [
        input.bytes,
        graph.float(1 / input.multiplier),
        graph.byte(input.zeroPoint),
        graph.constant(weights.values, [weights.outputs, weights.values.length / weights.outputs]),
        graph.float(1 / weights.multiplier),
        graph.constant(Int8Array.of(0), []),
        bias ? graph.constant(Int32Array.from(bias, (value) => Math.round(value * sumMultiplier))) : "",
        ...outputScale,
      ],
      { transB: 1 },
    );
  }

  /** The layer made of the tensors `{prefix}_W{suffix}` and, where there is one, `{prefix}_b{suffix}`. */
  dense(input: Value | Activations, prefix: string, suffix: string, outputScale?: Value[]): Value {
    const { file } = this;
    const name = `${prefix}_W${suffix}`;
    const biasName = `${prefix}_b${suffix}`;
    const { shape, values, multiplier } = file.quantized(name);
    return this.multiply(
      typeof input === "string" ? this.quantize(input, file.scalar(`${name}_QuantMultA`)) : input,
      { values, multiplier, outputs: shape[1] ?? 0 },
      file.has(biasName) ? file.floats(biasName) : undefined,
      outputScale,
    );
  }

  addAndNormalize(input: Value, change: Value, prefix: string): Value {
    const [scale, bias] = [this.file.floats(`${prefix}_ln_scale`), this.file.floats(`${prefix}_ln_bias`)];
    return this.graph.op(
      "SkipLayerNormalization",
      [change, input, this.graph.constant(scale), this.graph.constant(bias)],
      {
        epsilon: { float: NORM_EPSILON },
      },
    );
  }

  feedForward(input: Value, prefix: string): Value {
    // Written straight to bytes whose zero point is 0, negative sums saturate: that is the ReLU.
    const multiplier = this.file.scalar(`${prefix}_W2_QuantMultA`);
    const bytes = this.dense(input, prefix, "1", [this.graph.float(1 / multiplier), this.graph.byte(0)]);
    const change = this.dense({ bytes, multiplier, zeroPoint: 0 }, prefix, "2");
    return this.addAndNormalize(input, change, `${prefix}_ffn`);
  }
}
