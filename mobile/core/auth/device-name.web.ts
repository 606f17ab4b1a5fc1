const browsers = {
  Edge: /Edg/,
  Opera: /OPR/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const systems = {
  Android: /Android/,
  iOS: /iPhone|iPad/,
  Windows: /Windows/,
  macOS: /Mac OS/,
  ChromeOS: /CrOS/,
  Linux: /Linux/,
};

const firstMatch = (names: Record<string, RegExp>) =>
  Object.keys(names).find((name) => names[name]?.test(navigator.userAgent));

export const deviceName = [firstMatch(browsers), firstMatch(systems)].filter(Boolean).join(", ");
