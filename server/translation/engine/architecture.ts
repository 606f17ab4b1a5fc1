import type { MarianFile, QuantizedTensor } from "./marian-file";

/** The sizes that differ between Mozilla's models, all read from the file. */
export interface Architecture {
  width: number;
  heads: number;
  encoderLayers: string[];
  decoderLayers: string[];
  sourceEmbeddings: QuantizedTensor;
  /** The same object as `sourceEmbeddings` where the model shares them. */
  targetEmbeddings: QuantizedTensor;
  logitsMultiplier: number;
}

const REQUIRED_SETTINGS = {
  "dec-cell": "ssru",
  "transformer-ffn-activation": "relu",
  "transformer-postprocess": "dan",
};

export function readArchitecture(file: MarianFile): Architecture {
  const config = file.config();
  for (const [setting, value] of Object.entries(REQUIRED_SETTINGS)) {
    if (config[setting] !== value) throw new Error(`Only models whose ${setting} is ${value} can be run`);
  }
  const layers = (side: string, depth: unknown): string[] =>
    Array.from({ length: Number(depth) }, (_, index) => `${side}_l${index + 1}`);
  const shared = file.has("Wemb") ? file.quantized("Wemb") : undefined;
  return {
    width: Number(config["dim-emb"]),
    heads: Number(config["transformer-heads"]),
    encoderLayers: layers("encoder", config["enc-depth"]),
    decoderLayers: layers("decoder", config["dec-depth"]),
    sourceEmbeddings: shared ?? file.quantized("encoder_Wemb"),
    targetEmbeddings: shared ?? file.quantized("decoder_Wemb"),
    logitsMultiplier: file.scalar(
      file.has("none_QuantMultA") ? "none_QuantMultA" : "decoder_Wemb_QuantMultA",
    ),
  };
}
