import { parse } from "yaml";

export const FLOAT32_TYPE = 0x404;
export const INT8_TYPE = 0x4101;
export const CONFIG_TENSOR = "special:model.yml";

/** Whole numbers that give the real values when divided by `multiplier`. */
export interface QuantizedTensor {
  shape: number[];
  values: Int8Array;
  multiplier: number;
}

interface StoredTensor {
  type: number;
  shape: number[];
  data: Buffer;
}

const sizeOf = (shape: number[]): number => shape.reduce((product, length) => product * length, 1);

function readTensors(file: Buffer): Map<string, StoredTensor> {
  let offset = 0;
  const take = (length: number): Buffer => {
    if (offset + length > file.length) throw new Error("The model file is cut short or damaged");
    offset += length;
    return file.subarray(offset - length, offset);
  };
  const takeCount = (): number => Number(take(8).readBigUInt64LE());

  if (takeCount() !== 1) throw new Error("The model file is not in Marian's binary format");
  const headers = [];
  for (let left = takeCount(); left > 0; left--) {
    headers.push({ nameLength: takeCount(), type: takeCount(), rank: takeCount(), dataLength: takeCount() });
  }
  const named = headers.map((header) => ({
    ...header,
    name: take(header.nameLength).subarray(0, -1).toString(),
  }));
  const shaped = named.map((header) => {
    const lengths = take(header.rank * 4);
    return {
      ...header,
      shape: Array.from({ length: header.rank }, (_, axis) => lengths.readInt32LE(axis * 4)),
    };
  });
  take(takeCount());
  return new Map(
    shaped.map(({ name, type, shape, dataLength }) => [name, { type, shape, data: take(dataLength) }]),
  );
}

/** The tensors of a model in Marian's binary format. */
export class MarianFile {
  private readonly tensors: Map<string, StoredTensor>;

  constructor(file: Buffer) {
    this.tensors = readTensors(file);
  }

  has(name: string): boolean {
    return this.tensors.has(name);
  }

  config(): Record<string, unknown> {
    return parse(this.stored(CONFIG_TENSOR).data.toString().replaceAll("\0", "")) as Record<string, unknown>;
  }

  /** A matrix is declared `[in, out]` but stored `[out][in]`. Embeddings are stored as declared. */
  quantized(name: string): QuantizedTensor {
    const { type, shape, data } = this.stored(name);
    if (type !== INT8_TYPE) throw new Error(`The model's ${name} is not an 8-bit tensor`);
    const size = sizeOf(shape);
    return {
      shape,
      multiplier: data.readFloatLE(size),
      values: new Int8Array(data.buffer, data.byteOffset, size),
    };
  }

  floats(name: string): Float32Array {
    const { type, shape, data } = this.stored(name);
    if (type === FLOAT32_TYPE)
      return Float32Array.from({ length: sizeOf(shape) }, (_, i) => data.readFloatLE(i * 4));
    const { values, multiplier } = this.quantized(name);
    return Float32Array.from(values, (value) => value / multiplier);
  }

  scalar(name: string): number {
    return this.floats(name)[0] ?? NaN;
  }

  private stored(name: string): StoredTensor {
    const tensor = this.tensors.get(name);
    if (!tensor) throw new Error(`The model has no ${name}`);
    return tensor;
  }
}
