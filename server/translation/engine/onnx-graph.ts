import { onnx } from "onnx-proto";

const { DataType } = onnx.TensorProto;
const { AttributeType } = onnx.AttributeProto;

/** The name of a value in a graph. An empty name leaves an optional input out. */
export type Value = string;
export type ElementType = onnx.TensorProto.DataType;
export const { BOOL, FLOAT, INT32, INT64, UINT8 } = DataType;

type Data = Float32Array | Int8Array | Uint8Array | Int32Array | BigInt64Array;
type Attribute = number | number[] | { float: number } | OnnxGraph;

const RUNTIME_DOMAIN = "com.microsoft";
const RUNTIME_OPERATORS = new Set(["MatMulIntegerToFloat", "MultiHeadAttention", "QGemm"]);

function elementTypeOf(data: Data): ElementType {
  if (data instanceof Float32Array) return FLOAT;
  if (data instanceof Int8Array) return DataType.INT8;
  if (data instanceof Int32Array) return INT32;
  return data instanceof BigInt64Array ? INT64 : UINT8;
}

function describeAttribute(name: string, value: Attribute): onnx.IAttributeProto {
  if (typeof value === "number") return { name, type: AttributeType.INT, i: value };
  if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value };
  if (value instanceof OnnxGraph) return { name, type: AttributeType.GRAPH, g: value.proto };
  return { name, type: AttributeType.FLOAT, f: value.float };
}

function describeValue(name: Value, elemType: ElementType, rank: number): onnx.IValueInfoProto {
  return {
    name,
    type: { tensorType: { elemType, shape: { dim: Array.from({ length: rank }, () => ({})) } } },
  };
}

/** Writes an ONNX graph one operator at a time. A loop's body is a graph of its own, which sees its parent's values. */
export class OnnxGraph {
  readonly proto: onnx.GraphProto;
  private valueCount = 0;

  constructor(
    name: string,
    private readonly parent?: OnnxGraph,
  ) {
    this.proto = onnx.GraphProto.create({ name });
  }

  input(name: string, type: ElementType, rank: number): Value {
    this.proto.input.push(describeValue(name, type, rank));
    return name;
  }

  output(value: Value, type: ElementType, rank: number): void {
    this.proto.output.push(describeValue(value, type, rank));
  }

  constant(data: Data, dims: number[] = [data.length]): Value {
    // The runtime keeps two more copies of whatever a loop's body holds.
    if (this.parent) return this.parent.constant(data, dims);
    const name = this.newValue();
    const rawData = new Uint8Array(data.buffer, data.byteOffset, data.byteLength);
    this.proto.initializer.push({ name, dims, dataType: elementTypeOf(data), rawData });
    return name;
  }

  /** The runtime packs a matrix once only if it is a constant of this graph or its parent. Folding a Reshape makes it one. */
  matrix(data: Int8Array, dims: [number, number]): Value {
    const { parent } = this;
    if (!parent?.parent) return this.constant(data, dims);
    return parent.op("Reshape", [this.constant(data), this.integers(...dims)]);
  }

  float(value: number): Value {
    return this.constant(Float32Array.of(value), []);
  }

  byte(value: number): Value {
    return this.constant(Uint8Array.of(value), []);
  }

  integer(value: number): Value {
    return this.constant(BigInt64Array.of(BigInt(value)), []);
  }

  integers(...values: number[]): Value {
    return this.constant(BigInt64Array.from(values, BigInt));
  }

  op(opType: string, input: Value[], attributes: Record<string, Attribute> = {}): Value {
    const result = this.newValue();
    this.node(opType, input, [result], attributes);
    return result;
  }

  node(opType: string, input: Value[], output: Value[], attributes: Record<string, Attribute>): void {
    this.proto.node.push({
      opType,
      input,
      output,
      domain: RUNTIME_OPERATORS.has(opType) ? RUNTIME_DOMAIN : "",
      attribute: Object.entries(attributes).map(([name, value]) => describeAttribute(name, value)),
    });
  }

  /** Gives the body's outputs after its first: the last of each carried value, then the others stacked by turn. */
  loop(maxTurns: Value, carried: Value[], body: OnnxGraph): Value[] {
    const results = body.proto.output.slice(1).map(() => this.newValue());
    this.node("Loop", [maxTurns, this.op("Cast", [maxTurns], { to: BOOL }), ...carried], results, { body });
    return results;
  }

  newValue(): Value {
    return `${this.proto.name}_${this.valueCount++}`;
  }

  toModel(): Uint8Array {
    const opsetImport = [
      { domain: "", version: 17 },
      { domain: RUNTIME_DOMAIN, version: 1 },
    ];
    return onnx.ModelProto.encode({ irVersion: 8, opsetImport, graph: this.proto }).finish();
  }
}
