import { ProgressView, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  padding,
  privacySensitive,
  tint,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetContent } from "@paytide/shared";
import type { WidgetEnvironment } from "expo-widgets";
import type { ReactElement } from "react";

import type { ColorName } from "@/theme";

/** Both are absent while iOS draws its placeholder. */
export interface IosWidgetProps {
  content?: WidgetContent;
  colors?: Record<ColorName, string>;
}

/**
 * Babel turns this function into a string that the widget extension evaluates. Its body can refer
 * only to its props and to the exports of @expo/ui, so the theme arrives as a prop.
 */
export function IosWidgetLayout(
  { content, colors }: IosWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  "widget";
  if (!content || !colors) {
    return <Text modifiers={[containerBackground("clear", "widget")]}>Safe to spend</Text>;
  }

  const labelFont = font({ size: 13, weight: "semibold" });
  const heading = (
    <Text modifiers={[labelFont, foregroundStyle(colors.secondary)]}>Safe to spend</Text>
  );
  const fillColor = "message" in content ? colors.raised : colors[`${content.statusLevel}Fill`];
  const gradient = {
    type: "linearGradient" as const,
    colors: [fillColor, colors.surface],
    startPoint: { x: 0, y: 0 },
    endPoint: { x: 1, y: 1 },
  };
  const cardModifiers = [
    padding({ all: 14 }),
    frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: "leading" }),
    // iOS 16 has neither content margins nor a container background.
    environment.widgetContentMargins
      ? containerBackground(gradient, "widget")
      : background(gradient),
  ];

  if ("message" in content) {
    return (
      <VStack alignment="leading" modifiers={cardModifiers}>
        {heading}
        <Spacer />
        <Text modifiers={[font({ size: 16, weight: "semibold" }), foregroundStyle(colors.text)]}>
          {content.message}
        </Text>
      </VStack>
    );
  }

  const shrinkToFit = minimumScaleFactor(0.4);
  const noteColor = content.hasLaterShortfall ? colors.amber : colors.secondary;
  return (
    <VStack alignment="leading" spacing={3} modifiers={cardModifiers}>
      {heading}
      <Text
        modifiers={[
          font({ size: 34, weight: "bold" }),
          foregroundStyle(colors[content.statusLevel]),
          lineLimit(1),
          shrinkToFit,
          privacySensitive(),
        ]}
      >
        {content.amountText}
      </Text>
      <Text
        modifiers={[
          font({ size: 12 }),
          foregroundStyle(noteColor),
          shrinkToFit,
          privacySensitive(),
        ]}
      >
        {content.noteText}
      </Text>
      <Spacer minLength={0} />
      <Text modifiers={[labelFont, foregroundStyle(colors.text), lineLimit(1), shrinkToFit]}>
        {content.cycleText}
      </Text>
      <ProgressView value={content.elapsedFraction} modifiers={[tint(colors.accent)]} />
    </VStack>
  );
}
