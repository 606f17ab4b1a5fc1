import type { InstallFailureReason, ModelInstall, ModelOffers } from "@business-messaging/contract";
import type { Core } from "../../core";
import { ModelInstallError } from "../models/install-error";
import type { ModelInstaller } from "../models/model-installer";

declare module "../../db/bus" {
  interface BusEvents {
    /** Each node installs, since nodes need not share a models folder. */
    "models.wanted": { languages: string[] };
  }
}

/** Runs model downloads in the background, and remembers how they are going. */
export class Installs {
  readonly byLanguage = new Map<string, ModelInstall>();

  constructor(
    private readonly core: Core,
    private readonly installer: ModelInstaller,
  ) {
    core.bus.on("models.wanted", ({ languages }) =>
      languages.forEach((language) => void this.install(language)),
    );
  }

  get source(): string | null {
    return this.installer.source;
  }

  async offers(languages: string[]): Promise<ModelOffers> {
    try {
      return { ok: true, offers: await this.installer.offers(languages), source: this.installer.source! };
    } catch (error) {
      return { ok: false, reason: this.reasonOf(error) };
    }
  }

  private async install(language: string): Promise<void> {
    if (this.byLanguage.get(language)?.state === "installing") return;
    const report = (progress: { doneBytes: number; totalBytes: number }): void =>
      void this.byLanguage.set(language, { state: "installing", ...progress });
    report({ doneBytes: 0, totalBytes: 0 });
    try {
      await this.installer.install(language, report);
      this.byLanguage.delete(language);
    } catch (error) {
      this.byLanguage.set(language, { state: "failed", reason: this.reasonOf(error) });
    }
  }

  private reasonOf(error: unknown): InstallFailureReason {
    this.core.log.warn({ err: error }, "models could not be fetched");
    return error instanceof ModelInstallError ? error.reason : "interrupted";
  }
}
