import type { MarianFile, QuantizedTensor } from "./marian-file";
import type { OnnxGraph, Value } from "./onnx-graph";

const SIGNED_ZERO_POINT = 128;
const NORM_EPSILON = 1e-6;
/** Rows transposed together, so that they stay in the cache. */
const TRANSPOSE_TILE = 64;

/** Activations as bytes: each is its real value times `multiplier`, plus `zeroPoint`. */
export interface Activations {
  bytes: Value;
  multiplier: number;
  zeroPoint: number;
}

/** A matrix stored `[outputs][inputs]`. Outputs past the end of `values` have weights of zero. */
type Weights = Pick<QuantizedTensor, "values" | "multiplier"> & { inputs: number; outputs: number };

interface DenseLayer {
  weights: Weights;
  bias: Float32Array | undefined;
  inputMultiplier: number;
}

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

  /** `input · weights + bias`. */
  multiply(input: Activations, weights: Weights, bias?: Float32Array): Value {
    const { graph } = this;
    return graph.op("MatMulIntegerToFloat", [
      input.bytes,
      this.matrix(weights),
      graph.float(1 / input.multiplier),
      graph.float(1 / weights.multiplier),
      graph.byte(input.zeroPoint),
      "",
      bias ? graph.constant(bias) : "",
    ]);
  }

  /** The layer made of the tensors `{prefix}_W{suffix}` and, where there is one, `{prefix}_b{suffix}`. */
  dense(input: Value, prefix: string, suffix: string): Value {
    const { weights, bias, inputMultiplier } = this.readDense(prefix, suffix);
    return this.multiply(this.quantize(input, inputMultiplier), weights, bias);
  }

  /** Two operators, because the runtime's fused SkipLayerNormalization takes five times as long on a batch. */
  addAndNormalize(input: Value, change: Value, prefix: string): Value {
    const { graph, file } = this;
    const settings = ["scale", "bias"].map((part) => graph.constant(file.floats(`${prefix}_ln_${part}`)));
    return graph.op("LayerNormalization", [graph.op("Add", [input, change]), ...settings], {
      epsilon: { float: NORM_EPSILON },
    });
  }

  feedForward(input: Value, prefix: string): Value {
    const { graph } = this;
    const widen = this.readDense(prefix, "1");
    const narrow = this.readDense(prefix, "2");
    const sumMultiplier = widen.inputMultiplier * widen.weights.multiplier;
    // The wide values go straight to bytes. With a zero point of 0 negative sums saturate, which is the ReLU.
    const bytes = graph.op("QGemm", [
      this.quantize(input, widen.inputMultiplier).bytes,
      graph.float(1 / widen.inputMultiplier),
      graph.byte(SIGNED_ZERO_POINT),
      this.matrix(widen.weights),
      graph.float(1 / widen.weights.multiplier),
      graph.constant(Int8Array.of(0), []),
      widen.bias
        ? graph.constant(Int32Array.from(widen.bias, (value) => Math.round(value * sumMultiplier)))
        : "",
      graph.float(1 / narrow.inputMultiplier),
      graph.byte(0),
    ]);
    const change = this.multiply(
      { bytes, multiplier: narrow.inputMultiplier, zeroPoint: 0 },
      narrow.weights,
      narrow.bias,
    );
    return this.addAndNormalize(input, change, `${prefix}_ffn`);
  }

  private readDense(prefix: string, suffix: string): DenseLayer {
    const { file } = this;
    const [name, biasName] = [`${prefix}_W${suffix}`, `${prefix}_b${suffix}`];
    const { shape, values, multiplier } = file.quantized(name);
    return {
      weights: { values, multiplier, inputs: shape[0] ?? 0, outputs: shape[1] ?? 0 },
      bias: file.has(biasName) ? file.floats(biasName) : undefined,
      inputMultiplier: file.scalar(`${name}_QuantMultA`),
    };
  }

  /** The runtime takes a matrix as `[inputs][outputs]`. */
  private matrix({ values, inputs, outputs }: Weights): Value {
    const transposed = new Int8Array(inputs * outputs);
    const rows = values.length / inputs;
    for (let first = 0; first < rows; first += TRANSPOSE_TILE) {
      const end = Math.min(first + TRANSPOSE_TILE, rows);
      for (let input = 0; input < inputs; input++) {
        for (let row = first; row < end; row++)
          transposed[input * outputs + row] = values[row * inputs + input]!;
      }
    }
    return this.graph.matrix(transposed, [inputs, outputs]);
  }
}
