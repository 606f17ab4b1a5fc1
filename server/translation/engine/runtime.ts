import type * as Onnx from "onnxruntime-web";

export type Runtime = typeof Onnx;

/* eslint-disable @typescript-eslint/no-require-imports -- loaded late: after the setting below, and only if installed */

/** The native runtime is an optional dependency; the WebAssembly one runs anywhere, more slowly. */
export function loadRuntime(): Runtime {
  // It reports to Microsoft unless this is set before it loads.
  process.env.ORT_DISABLE_TELEMETRY = "1";
  try {
    return require("onnxruntime-node") as Runtime;
  } catch {
    const runtime = require("onnxruntime-web") as Runtime;
    runtime.env.wasm.numThreads = 1;
    return runtime;
  }
}
