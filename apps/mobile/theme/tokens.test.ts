import { expect, it } from "vitest";

import { colors, tones } from "./tokens";

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(lightColor, darkColor) {
  return (getLuminance(lightColor) + 0.05) / (getLuminance(darkColor) + 0.05);
}

it.each(["text", "secondary", "muted", "accent", "green", "amber", "red", "bills"])(
  "gives %s text a contrast of 4.5:1 on the lightest surface",
  (colorName) => {
    expect(getContrastRatio(colors[colorName], colors.raised)).toBeGreaterThanOrEqual(4.5);
  },
);

it.each(Object.entries(tones))(
  "gives the %s tone a contrast of 4.5:1",
  (_name, { color, fill }) => {
    expect(getContrastRatio(colors[color], fill)).toBeGreaterThanOrEqual(4.5);
  },
);
