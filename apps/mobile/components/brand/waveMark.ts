/** The Paytide mark in a 64 × 64 box: a coin that rises over two waves. */
export const WAVE_MARK = {
  size: 64,
  strokeWidth: 6,
  coin: { cx: 40, cy: 18, r: 10 },
  upperWavePath: "M8 35C14 28 22 28 29 33S47 41 56 32",
  lowerWavePath: "M8 50C14 43 22 43 29 48S47 56 56 47",
} as const;
