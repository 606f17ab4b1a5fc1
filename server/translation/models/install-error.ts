export type InstallFailure =
  | "disabled"
  | "unreachable"
  | "bad_registry"
  | "not_offered"
  | "missing_file"
  | "interrupted"
  | "corrupt"
  | "disk";

export class ModelInstallError extends Error {
  constructor(
    readonly reason: InstallFailure,
    message: string,
    cause?: unknown,
  ) {
    super(message, { cause });
  }
}
