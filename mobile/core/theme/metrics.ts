import type { TextStyle } from "react-native";

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { badge: 6, tile: 8, field: 10, card: 12, panel: 16, sheet: 20, round: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const touchTarget = 44;
export const controlHeight = 48;

export const breakpoints = { narrow: 360, wide: 768, extraWide: 1200 } as const;

export const contentWidths = { entry: 440, form: 560, page: 760, wide: 1200 } as const;

export const typeScale = {
  display: { fontSize: 26, lineHeight: 34, fontWeight: "700" },
  title: { fontSize: 22, lineHeight: 28, fontWeight: "600" },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: "700" },
  subtitle: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  message: { fontSize: 15, lineHeight: 21, fontWeight: "400" },
  body: { fontSize: 14, lineHeight: 20, fontWeight: "400" },
  strong: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  label: { fontSize: 12, lineHeight: 16, fontWeight: "600", letterSpacing: 0.6, textTransform: "uppercase" },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: "400" },
  tiny: { fontSize: 11, lineHeight: 16, fontWeight: "500" },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typeScale;
