import AxeBuilder from "@axe-core/playwright";
import type { Page, Request } from "@playwright/test";
import { expect, screenshot } from "../support";
import { wordsOf } from "../support/words";
import { filler, properNames, typedNames } from "./company";
import { englishFinder } from "./english";
import { measure } from "./measure";

/** Moves through one loaded page, and inspects what it shows. */
export class Walker {
  private readonly requests = new Set<Request>();
  private readonly englishIn: (text: string) => string[];

  constructor(
    readonly page: Page,
    readonly language: string,
    private readonly reader: string,
  ) {
    this.englishIn = englishFinder(language);
    page.on("request", (request) => this.requests.add(request));
    page.on("requestfinished", (request) => this.requests.delete(request));
    page.on("requestfailed", (request) => this.requests.delete(request));
  }

  /** Matches a catalogue's text, such as `chat:target.title`, at the start of a name. */
  words(key: string): RegExp {
    const [namespace, path] = key.split(":");
    const text: string = path
      .split(".")
      .reduce((part, name) => part[name], wordsOf(this.language, namespace));
    return new RegExp(
      `^\\P{L}*${text
        .replace(/[.?+()]/g, "\\$&")
        .replace(/{{.*?}}/g, ".*")
        .replace(/\s/g, "\\s")}`,
      "u",
    );
  }

  /** Presses the last control with these words, which is the top sheet's if one is open. */
  async press(key: string, role: "button" | "radio" | "checkbox" = "button") {
    await this.page
      .getByRole(role, { name: this.words(key) })
      .last()
      .click();
  }

  async closeSheet() {
    const sheets = this.page.locator("[aria-modal]");
    const count = await sheets.count();
    await this.press("common:actions.close");
    await expect(sheets).toHaveCount(count - 1);
  }

  /** Presses a button, inspects the sheet that it opens, and closes it. */
  async inspectSheet(key: string) {
    await this.press(key);
    await expect(this.page.getByRole("dialog").last()).toBeVisible();
    await this.inspect(key.replace(":", "."));
    await this.closeSheet();
  }

  /** As the browser's own Back and Forward do, with no reload. */
  async go(path: string) {
    await this.page.evaluate((url) => {
      history.replaceState(null, "", url);
      dispatchEvent(new PopStateEvent("popstate"));
    }, `/app/${path}`);
  }

  async inspect(name: string) {
    await this.settle();
    const label = `${this.language}-${this.reader}-${name}`;
    // Translations of history and names may still be on their way.
    await expect
      .configure({ soft: true })
      .poll(() => this.faults(), { message: label, timeout: 8000 })
      .toEqual([]);
    const { violations } = await new AxeBuilder({ page: this.page })
      .setLegacyMode()
      .options({ resultTypes: ["violations"] })
      .analyze();
    const serious = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`),
      );
    expect.soft(serious, label).toEqual([]);
    await screenshot(this.page, label);
  }

  /** Waits until nothing loads, moves or fades. */
  private async settle() {
    const isStill = () =>
      this.page.evaluate(async () => {
        const before = document.body.innerHTML;
        for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
        const isLoading = [...document.querySelectorAll("[role=progressbar]:not([aria-valuenow])")].some(
          (spinner) => spinner.checkVisibility({ visibilityProperty: true }),
        );
        return !isLoading && document.body.innerHTML === before && document.getAnimations().length === 0;
      });
    await expect
      .poll(async () => (await isStill()) && this.requests.size === 0, { intervals: [20] })
      .toBe(true);
  }

  private async faults(): Promise<string[]> {
    const { texts, clipped, smallTargets, scrollsSideways, direction } = await this.page.evaluate(measure);
    const isAdminPage = this.page.url().includes("/admin/");
    const ours = (text: string) =>
      text.replace(properNames, " ").replace(isAdminPage ? typedNames : /^$/, " ");
    return [
      ...[...new Set(texts)]
        .filter((text) => this.englishIn(ours(text)).length > 0)
        .map((text) => `English: ${text}`),
      // A preview of someone's words is meant to be cut short.
      ...clipped.filter((text) => !text.includes(filler[this.language])).map((text) => `clipped: ${text}`),
      ...smallTargets.map((target) => `small target: ${target}`),
      ...(scrollsSideways ? ["scrolls sideways"] : []),
      ...(direction === (this.language === "ar" ? "rtl" : "ltr") ? [] : [`laid out ${direction}`]),
    ];
  }
}
