export interface Direction {
  from: string;
  to: string;
}

const DIRECTION_NAME = /^([a-z]{2,3}(?:_[a-z]{4})?)-([a-z]{2,3}(?:_[a-z]{4})?)$/;

/** Mozilla writes a script in lower case after an underscore: `zh_hant` for our `zh-Hant`. */
const toMozillaCode = (language: string): string => language.toLowerCase().replace("-", "_");
const fromMozillaCode = (code: string): string =>
  code.replace(/_(\w)/, (_, initial: string) => `-${initial.toUpperCase()}`);

/** A direction's name in the registry, which is also the name of its folder: `pt-en`. */
export function directionName({ from, to }: Direction): string {
  return `${toMozillaCode(from)}-${toMozillaCode(to)}`;
}

export function parseDirectionName(name: string): Direction | null {
  const [, from, to] = DIRECTION_NAME.exec(name) ?? [];
  return from && to ? { from: fromMozillaCode(from), to: fromMozillaCode(to) } : null;
}
