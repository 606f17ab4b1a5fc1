import { darkTheme, lightTheme } from "../palette";

function luminance(hex: string): number {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast([ink, ground]: string[]): number {
  const [darker, lighter] = [luminance(ink), luminance(ground)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.entries({ lightTheme, darkTheme }))(
  "%s keeps text at a contrast of 4.5",
  (_name, { colors, tones }) => {
    const inks = [colors.text, colors.muted, colors.accent, colors.danger, colors.success, colors.warning];
    const grounds = [colors.page, colors.entryPage, colors.card, colors.field, colors.accentSoft];
    const pairs = [
      ...inks.flatMap((ink) => grounds.map((ground) => [ink, ground])),
      ...Object.values(tones).flatMap(({ text, fill }) => [
        [text, fill],
        [text, colors.card],
        [colors.text, fill],
      ]),
      [colors.onAccent, colors.accent],
      [colors.onDanger, colors.danger],
    ];
    expect(pairs.filter((pair) => !(contrast(pair) >= 4.5))).toEqual([]);
  },
);
