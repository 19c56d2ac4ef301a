import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";

import { applyPan, applyZoom, NO_ZOOM, toggleZoom } from "./zoomTransform";

/** Fills its parent. A pinch or a double tap zooms, and a drag moves the zoomed image. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }): ReactElement {
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const transform = useSharedValue(NO_ZOOM);

  const pinch = Gesture.Pinch()
    .withTestId("zoom-pinch")
    .onChange(({ scaleChange, focalX, focalY }) => {
      transform.set(applyZoom(transform.get(), scaleChange, { x: focalX, y: focalY }, viewport));
    });
  const pan = Gesture.Pan().onChange(({ changeX, changeY }) => {
    transform.set(applyPan(transform.get(), { x: changeX, y: changeY }, viewport));
  });
  const doubleTap = Gesture.Tap()
    .withTestId("zoom-double-tap")
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => {
      transform.set(toggleZoom(transform.get(), { x, y }, viewport));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { scale, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
        style={styles.viewport}
      >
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
