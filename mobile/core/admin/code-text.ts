/** In fours, to be read out or typed. The server ignores the dashes, which keep their order in right-to-left text too. */
export function groupDigits(code: string): string {
  return code.replace(/\d{4}(?=\d)/g, "$&-");
}
