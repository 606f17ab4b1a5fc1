import { createHash } from "node:crypto";
import { createWriteStream } from "node:fs";
import { pipeline } from "node:stream/promises";
import { createGunzip } from "node:zlib";
import { ModelInstallError } from "./install-error";

export interface RemoteFile {
  url: URL;
  /** The file's name once unpacked. */
  name: string;
  /** The registry gives these, of the unpacked bytes, for models but not for vocabularies. */
  bytes?: number;
  sha256?: string;
}

const MAX_VOCABULARY_BYTES = 50 * 2 ** 20;

/** Node's fetch gives up by itself on a server that does not connect, or that falls silent. */
export async function request(url: URL, signal: AbortSignal): Promise<Response> {
  const response = await fetch(url, { signal }).catch((error: Error) => {
    const { code = error.message } = (error.cause ?? {}) as NodeJS.ErrnoException;
    throw new ModelInstallError("unreachable", `${url.host} could not be reached (${code})`, error);
  });
  if (response.ok) return response;
  await response.body?.cancel();
  const reason = response.status === 404 ? "missing_file" : "unreachable";
  throw new ModelInstallError(reason, `${url.host} answered ${response.status} for ${url.pathname}`);
}

/** Failures of the network arrive wrapped by fetch, so an error that names a system call is the disk's. */
export function asInstallError(error: unknown, subject: string): ModelInstallError {
  if (error instanceof ModelInstallError) return error;
  const { code, syscall } = error as NodeJS.ErrnoException;
  if (syscall)
    return new ModelInstallError(
      "disk",
      `${subject} could not be written to the models folder (${code})`,
      error,
    );
  if (code === "Z_DATA_ERROR") return new ModelInstallError("corrupt", `${subject} arrived damaged`, error);
  return new ModelInstallError("interrupted", `The download of ${subject} was cut short`, error);
}

/** Unpacks a gzipped file to `destination`, reporting each piece's unpacked length, and checks it. */
export async function downloadFile(
  file: RemoteFile,
  destination: string,
  signal: AbortSignal,
  onBytes: (count: number) => void,
): Promise<void> {
  const mismatch = new ModelInstallError(
    "corrupt",
    `${file.name} is not the file that the registry describes`,
  );
  const hash = createHash("sha256");
  let received = 0;
  async function* inspect(chunks: AsyncIterable<Buffer>): AsyncIterable<Buffer> {
    for await (const chunk of chunks) {
      received += chunk.length;
      if (received > (file.bytes ?? MAX_VOCABULARY_BYTES)) throw mismatch;
      hash.update(chunk);
      onBytes(chunk.length);
      yield chunk;
    }
  }

  const { body } = await request(file.url, signal);
  await pipeline(body ?? [], createGunzip(), inspect, createWriteStream(destination, { flush: true }));
  if (received === 0 || (file.sha256 && hash.digest("hex") !== file.sha256)) throw mismatch;
}
