import { useEffect, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { Row } from "@/components/ui";
import { colors, radius, spacing } from "@/theme";

import { bubbleStyles } from "./bubbleStyles";

const DOT_DELAYS_MS = [0, 160, 320];
const FADE_DURATION_MS = 480;

function TypingDot({ delayMs }: { delayMs: number }): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withDelay(delayMs, withRepeat(withTiming(0.3, { duration: FADE_DURATION_MS }), -1, true)),
    );
  }, [opacity, delayMs]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[styles.dot, animatedStyle]} />;
}

export function TypingIndicator(): ReactElement {
  return (
    <Row
      accessible
      role="progressbar"
      aria-label="The assistant is typing"
      gap="xs"
      style={bubbleStyles.assistant}
    >
      {DOT_DELAYS_MS.map((delayMs) => (
        <TypingDot key={delayMs} delayMs={delayMs} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 8,
    height: 8,
    marginVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
});
