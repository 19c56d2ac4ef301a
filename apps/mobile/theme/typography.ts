import type { TextStyle } from "react-native";

export const fontFamilies = {
  regular: "Inter_400Regular",
  semiBold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
} as const;

const { regular, semiBold, bold } = fontFamilies;

export const textVariants = {
  hero: { fontFamily: bold, fontSize: 46, lineHeight: 54, letterSpacing: -1.4 },
  figure: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.6 },
  subtitle: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
  heading: { fontFamily: semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: semiBold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: regular, fontSize: 11, lineHeight: 14 },
  smallStrong: { fontFamily: bold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof textVariants;

export const MAX_FONT_SCALE = 1.5;
