export const colors = {
  background: "#0A1322",
  surface: "#132036",
  raised: "#1B2B46",
  border: "#283B5A",
  text: "#F2F6FC",
  secondary: "#C3CFE0",
  muted: "#93A4BD",
  accent: "#5CACFF",
  accentFill: "#16355C",
  deepAccent: "#2563C9",
  green: "#3DDC9B",
  greenFill: "#0C3B30",
  amber: "#FFC247",
  amberFill: "#43300B",
  red: "#FF8585",
  redFill: "#471A22",
  bills: "#A99BFF",
  buffer: "#667A9C",
  backdrop: "#000000A6",
} as const;
export type ColorName = keyof typeof colors;

/** Foreground and fill pairs, each with a contrast ratio above 4.5:1. */
export const tones = {
  neutral: { color: "secondary", fill: colors.raised },
  accent: { color: "accent", fill: colors.accentFill },
  green: { color: "green", fill: colors.greenFill },
  amber: { color: "amber", fill: colors.amberFill },
  red: { color: "red", fill: colors.redFill },
} as const satisfies Record<string, { color: ColorName; fill: string }>;
export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 6, md: 12, lg: 16, xl: 24, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
