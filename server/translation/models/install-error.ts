import type { InstallFailureReason } from "@business-messaging/contract";

export class ModelInstallError extends Error {
  constructor(
    readonly reason: InstallFailureReason,
    message: string,
    cause?: unknown,
  ) {
    super(message, { cause });
  }
}
