import { WAVE_MARK } from "@paytide/shared";
import sharp from "sharp";

import { colors } from "@/theme/tokens";

interface AssetOptions {
  fileName: string;
  pixelSize: number;
  /** The space around the mark, in the mark's own units. */
  margin: number;
  background?: string;
  singleColor?: string;
}

async function renderAsset(options: AssetOptions): Promise<void> {
  const { fileName, pixelSize, margin, background, singleColor } = options;
  const { coin, size, strokeWidth, upperWavePath, lowerWavePath } = WAVE_MARK;
  const boxSize = size + 2 * margin;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}"
      viewBox="${-margin} ${-margin} ${boxSize} ${boxSize}"
      fill="none" stroke-width="${strokeWidth}" stroke-linecap="round">
      <circle cx="${coin.cx}" cy="${coin.cy}" r="${coin.r}" fill="${singleColor ?? colors.green}"/>
      <path d="${WAVE_MARK.dollarSignPath}" stroke="${singleColor ?? colors.background}"
        stroke-width="${WAVE_MARK.dollarSignStrokeWidth}"/>
      <path d="${upperWavePath}" stroke="${singleColor ?? colors.accent}"/>
      <path d="${lowerWavePath}" stroke="${singleColor ?? colors.deepAccent}"/>
    </svg>`;
  await sharp(Buffer.from(svg))
    .flatten(background !== undefined && { background })
    .png()
    .toFile(`apps/mobile/assets/${fileName}`);
}

await renderAsset({
  fileName: "icon.png",
  pixelSize: 1024,
  margin: 10,
  background: colors.background,
});
await renderAsset({ fileName: "adaptive-icon.png", pixelSize: 1024, margin: 26 });
await renderAsset({ fileName: "splash-icon.png", pixelSize: 1024, margin: 10 });
await renderAsset({
  fileName: "notification-icon.png",
  pixelSize: 96,
  margin: 0,
  singleColor: "#FFF",
});
