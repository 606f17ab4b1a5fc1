const lightColors = {
  accent: "#2563eb",
  onAccent: "#ffffff",
  accentSoft: "#eef4ff",
  page: "#f5f7fb",
  entryPage: "#f0f4ff",
  card: "#ffffff",
  field: "#f8fafc",
  text: "#111827",
  muted: "#5b6b82",
  border: "#dbe3ee",
  fieldBorder: "#c3cedd",
  success: "#047857",
  warning: "#b45309",
  danger: "#c81e1e",
  onDanger: "#ffffff",
  pressed: "rgba(17, 24, 39, 0.08)",
  backdrop: "rgba(0, 0, 0, 0.55)",
  shadow: "rgba(15, 23, 42, 0.06)",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  accent: "#60a5fa",
  onAccent: "#0f172a",
  accentSoft: "#243550",
  page: "#18202c",
  entryPage: "#0f172a",
  card: "#222b38",
  field: "#1b2431",
  text: "#e5e7eb",
  muted: "#a8b4c7",
  border: "#334155",
  fieldBorder: "#475569",
  success: "#6ee7b7",
  warning: "#fcd34d",
  danger: "#f98b8b",
  onDanger: "#0f172a",
  pressed: "rgba(255, 255, 255, 0.1)",
  backdrop: "rgba(0, 0, 0, 0.65)",
  shadow: "rgba(0, 0, 0, 0.2)",
};

export type Tone = "neutral" | "blue" | "violet" | "green" | "amber" | "red";

export interface Theme {
  dark: boolean;
  colors: Colors;
  /** Text on a soft fill, for pills, notices and avatars. */
  tones: Record<Tone, { text: string; fill: string }>;
}

export const lightTheme: Theme = {
  dark: false,
  colors: lightColors,
  tones: {
    neutral: { text: "#475569", fill: "#e8edf4" },
    blue: { text: "#1d4ed8", fill: "#dbeafe" },
    violet: { text: "#6d28d9", fill: "#ede9fe" },
    green: { text: "#047857", fill: "#d1fae5" },
    amber: { text: "#92400e", fill: "#fef3c7" },
    red: { text: "#b91c1c", fill: "#fee2e2" },
  },
};

export const darkTheme: Theme = {
  dark: true,
  colors: darkColors,
  tones: {
    neutral: { text: "#cbd5e1", fill: "#334155" },
    blue: { text: "#93c5fd", fill: "#1e3a5f" },
    violet: { text: "#c4b5fd", fill: "#3a2f66" },
    green: { text: "#6ee7b7", fill: "#14453a" },
    amber: { text: "#fcd34d", fill: "#47371a" },
    red: { text: "#fca5a5", fill: "#53242a" },
  },
};
