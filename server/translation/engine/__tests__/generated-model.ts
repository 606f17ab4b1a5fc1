// Models of any shape with seeded random weights, in Mozilla's file formats.
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { stringify } from "yaml";
import { CONFIG_TENSOR, FLOAT32_TYPE, INT8_TYPE } from "../marian-file";

export interface Shape {
  width: number;
  decoderDepth: number;
  feedForward: number;
  sourceWords: number;
  /** Given, the two sides have embeddings of their own. */
  targetWords?: number;
  /** Added to the end token's logit. */
  endBias: number;
}

export const ENCODER_DEPTH = 2;
export const HEADS = 8;

const u64 = (...values: number[]) => Buffer.from(BigUint64Array.from(values, BigInt).buffer);
const f32 = (values: number[]) => Buffer.from(Float32Array.from(values).buffer);
const padded = (data: Buffer) => Buffer.concat([data], Math.ceil(data.length / 256) * 256);

/** The file, and the real values of its tensors as they are stored. */
export function generateModel({
  width,
  decoderDepth,
  feedForward,
  sourceWords,
  targetWords,
  endBias,
}: Shape) {
  let seed = 7;
  const random = () => ((seed = (seed * 48271) % 2147483647) / 2147483647) * 2 - 1;
  const values = new Map<string, number[]>();
  const stored: { name: string; type: number; shape: number[]; data: Buffer }[] = [];

  function floats(name: string, numbers: number[]) {
    values.set(name, numbers);
    stored.push({ name, type: FLOAT32_TYPE, shape: [1, numbers.length], data: padded(f32(numbers)) });
  }
  function bytes(name: string, shape: number[], multiplier: number, whole: Int8Array) {
    values.set(
      name,
      Array.from(whole, (value) => value / multiplier),
    );
    stored.push({
      name,
      type: INT8_TYPE,
      shape,
      data: padded(Buffer.concat([Buffer.from(whole.buffer), f32([multiplier])])),
    });
  }
  // Within ±50, so that no processor's 16-bit sums saturate.
  const matrix = (name: string, rows: number, columns: number, largest: number) =>
    bytes(
      name,
      [rows, columns],
      50 / largest,
      new Int8Array(rows * columns).map(() => random() * 50),
    );
  const noise = (length: number, around = 0) => Array.from({ length }, () => around + random() * 0.2);
  function dense(prefix: string, suffix: string, inputs = width, outputs = width) {
    matrix(`${prefix}_W${suffix}`, inputs, outputs, 0.9 / Math.sqrt(inputs));
    floats(`${prefix}_W${suffix}_QuantMultA`, [24 + random() * 4]);
    if (suffix) floats(`${prefix}_b${suffix}`, noise(outputs));
  }
  function norm(prefix: string) {
    // Left unflipped, shared embeddings would have each token choose itself again.
    const flipped = prefix === `decoder_l${decoderDepth}_ffn_ffn`;
    floats(
      `${prefix}_ln_scale`,
      noise(width, 1).map((scale, i) => (flipped && i % 2 ? -scale : scale)),
    );
    floats(`${prefix}_ln_bias`, noise(width));
  }
  function attentionAndFeedForward(layer: string, attention: string) {
    for (const part of "qkvo") dense(`${layer}_${attention}`, part);
    norm(`${layer}_${attention}_Wo`);
    dense(`${layer}_ffn`, "1", width, feedForward);
    dense(`${layer}_ffn`, "2", feedForward, width);
    norm(`${layer}_ffn_ffn`);
  }

  const embeddings = targetWords
    ? { encoder_Wemb: sourceWords, decoder_Wemb: targetWords }
    : { Wemb: sourceWords };
  for (const [name, words] of Object.entries(embeddings)) {
    const whole = new Int8Array(words * width).map(() => random() * 20);
    // The end token leans on the slower sines of the position, so that outputs end after some steps.
    for (let i = 0; i < width; i++) whole[i] = i % 2 === 0 && i > width * 0.07 && i < width * 0.2 ? 120 : 0;
    bytes(name, [words, width], 20 * Math.sqrt(width), whole);
  }
  if (targetWords) bytes("decoder_Wemb_QuantMultA", [1, 1], 127 / 25, Int8Array.of(127));
  else floats("none_QuantMultA", [25]);
  // The unknown token would win every time if it could be chosen.
  floats("decoder_ff_logit_out_b", [endBias, 50, ...noise((targetWords ?? sourceWords) - 2)]);
  for (let layer = 1; layer <= ENCODER_DEPTH; layer++) attentionAndFeedForward(`encoder_l${layer}`, "self");
  for (let layer = 1; layer <= decoderDepth; layer++) {
    for (const part of ["", "f"]) dense(`decoder_l${layer}_rnn`, part);
    norm(`decoder_l${layer}_rnn_ffn`);
    attentionAndFeedForward(`decoder_l${layer}`, "context");
  }
  const config = Buffer.from(
    `${stringify({
      "dim-emb": width,
      "enc-depth": ENCODER_DEPTH,
      "dec-depth": decoderDepth,
      "dec-cell": "ssru",
      "transformer-heads": HEADS,
      "transformer-ffn-activation": "relu",
      "transformer-postprocess": "dan",
    })}\0`,
  );
  stored.push({ name: CONFIG_TENSOR, type: 0x101, shape: [config.length], data: config });

  const file = Buffer.concat([
    u64(1, stored.length),
    ...stored.map(({ name, type, shape, data }) => u64(name.length + 1, type, shape.length, data.length)),
    ...stored.map(({ name }) => Buffer.from(`${name}\0`)),
    ...stored.map(({ shape }) => Buffer.from(Int32Array.from(shape).buffer)),
    u64(3),
    Buffer.alloc(3),
    ...stored.map(({ data }) => data),
  ]);
  return { file, values };
}

/** A SentencePiece file whose words are `{letter}2`, `{letter}3` and so on, each with that number as its id. */
export function generateVocabulary(letter: string, words: number): Buffer {
  const [NORMAL, UNKNOWN, CONTROL] = [1, 2, 3];
  const field = (tag: number, content: Buffer) => Buffer.concat([Buffer.of(tag, content.length), content]);
  const piece = (text: string, type: number) =>
    field(0x0a, Buffer.concat([field(0x0a, Buffer.from(text)), Buffer.of(0x18, type)]));
  const wordPieces = Array.from({ length: words - 2 }, (_, index) => piece(`▁${letter}${index + 2}`, NORMAL));
  return Buffer.concat([piece("</s>", CONTROL), piece("<unk>", UNKNOWN), ...wordPieces]);
}

/** Source words are `s2`, `s3`, …. With a vocabulary of its own, the target's are `t2`, `t3`, …. */
export function writeModelFolder(folder: string, shape: Shape) {
  const model = generateModel(shape);
  mkdirSync(folder, { recursive: true });
  writeFileSync(path.join(folder, "model.test.bin"), model.file);
  writeFileSync(
    path.join(folder, `${shape.targetWords ? "src" : ""}vocab.test.spm`),
    generateVocabulary("s", shape.sourceWords),
  );
  if (shape.targetWords)
    writeFileSync(path.join(folder, "trgvocab.test.spm"), generateVocabulary("t", shape.targetWords));
  return model;
}
