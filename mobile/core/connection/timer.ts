/** One timeout that can be set again, and cleared without keeping its handle. */
export class Timer {
  private handle: ReturnType<typeof setTimeout> | null = null;

  get isSet(): boolean {
    return this.handle !== null;
  }

  set(delayMs: number, run: () => void): void {
    this.clear();
    this.handle = setTimeout(() => {
      this.handle = null;
      run();
    }, delayMs);
  }

  clear(): void {
    if (this.handle !== null) clearTimeout(this.handle);
    this.handle = null;
  }
}
