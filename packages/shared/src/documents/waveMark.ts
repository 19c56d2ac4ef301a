/** The Paytide mark in a 64 × 64 box: a coin that rises over two waves. */
export const WAVE_MARK = {
  size: 64,
  strokeWidth: 6,
  coin: { cx: 39, cy: 19, r: 12.5 },
  dollarSignPath:
    "M42.6 15.6C41.4 13.2 35.4 13.3 35.4 16.3S42.8 18.4 42.8 21.6S36.4 24.9 35.2 22.3M39 11.6V13.9M39 24.2V26.4",
  dollarSignStrokeWidth: 2.2,
  upperWavePath: "M8 35C14 28 22 28 29 33S47 41 56 32",
  lowerWavePath: "M8 50C14 43 22 43 29 48S47 56 56 47",
} as const;
