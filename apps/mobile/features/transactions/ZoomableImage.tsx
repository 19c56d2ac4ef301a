import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Fills its parent. A pinch or a double tap zooms, and a drag moves the zoomed image. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }): ReactElement {
  const { width, height } = useWindowDimensions();
  const transform = useSharedValue({ scale: 1, x: 0, y: 0 });

  function updateTransform(scaleChange: number, changeX: number, changeY: number): void {
    "worklet";
    const previous = transform.get();
    const scale = clamp(previous.scale * scaleChange, 1, MAX_SCALE);
    const overflow = (scale - 1) / 2;
    transform.set({
      scale,
      x: clamp(previous.x + changeX, -width * overflow, width * overflow),
      y: clamp(previous.y + changeY, -height * overflow, height * overflow),
    });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => updateTransform(scaleChange, 0, 0)),
    Gesture.Pan().onChange(({ changeX, changeY }) => updateTransform(1, changeX, changeY)),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(24)
      .onEnd(() =>
        updateTransform(transform.get().scale > 1 ? 1 / MAX_SCALE : DOUBLE_TAP_SCALE, 0, 0),
      ),
  );

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          style={[styles.image, animatedStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
  image: { flex: 1 },
});
