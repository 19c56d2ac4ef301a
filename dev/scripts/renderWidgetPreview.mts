// Draws the sample widget that Android's widget picker shows.
import { readFileSync } from "node:fs";

import { chromium } from "@playwright/test";

import { colors, radius, spacing } from "@/theme/tokens";

import { getChromiumLaunchOptions } from "../../test/chromium";

function buildFontFace(style: string): string {
  const path = `node_modules/@expo-google-fonts/inter/${style}/Inter_${style}.ttf`;
  return `@font-face { font-family: Inter; font-weight: ${parseInt(style)};
    src: url(data:font/ttf;base64,${readFileSync(path, "base64")}) }`;
}

const html = `
  <style>${["400Regular", "600SemiBold", "700Bold"].map(buildFontFace).join("")}</style>
  <main style="position: fixed; inset: 0; display: flex; flex-direction: column;
    padding: ${spacing.lg}px; border-radius: ${radius.xl}px; font: 600 13px Inter;
    color: ${colors.secondary};
    background: linear-gradient(135deg, ${colors.greenFill}, ${colors.surface})">
    <div>Safe to spend</div>
    <div style="font: 700 36px/46px Inter; color: ${colors.green}">$486.20</div>
    <div style="font: 400 12px Inter; flex: 1">Covered to payday</div>
    <div style="color: ${colors.text}">6 days to payday</div>
    <div style="margin-top: 4px; border-radius: 3px; background: ${colors.border}">
      <div style="width: 57%; height: 6px; border-radius: 3px; background: ${colors.accent}"></div>
    </div>
  </main>`;

const browser = await chromium.launch(getChromiumLaunchOptions());
const page = await browser.newPage({ viewport: { width: 220, height: 160 }, deviceScaleFactor: 3 });
await page.setContent(html);
await page.screenshot({ path: "apps/mobile/assets/widget-preview.png", omitBackground: true });
await browser.close();
