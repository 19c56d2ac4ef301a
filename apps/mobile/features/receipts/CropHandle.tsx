import { useMemo, type Dispatch, type ReactElement, type SetStateAction } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { triggerHaptic } from "@/services/haptics";
import type { CropBounds, Size } from "@/services/photos/PhotoService";
import { colors, MIN_TOUCH_SIZE, radius } from "@/theme";

import { getHandlePosition, isSideEdge, moveCropEdge, type CropEdge } from "./cropBounds";

const ACCESSIBILITY_STEP = 0.05;

export interface CropControlProps {
  bounds: CropBounds;
  onChange: Dispatch<SetStateAction<CropBounds>>;
}

interface CropHandleProps extends CropControlProps {
  /** One edge, or the two edges that meet at a corner. */
  edges: readonly [CropEdge] | readonly [CropEdge, CropEdge];
  /** The size of the photo on the screen. */
  displaySize: Size;
}

function buildSliderProps(edge: CropEdge, { bounds, onChange }: CropControlProps): ViewProps {
  return {
    accessible: true,
    accessibilityRole: "adjustable",
    "aria-label": `Crop ${edge} edge`,
    "aria-valuemin": 0,
    "aria-valuemax": 100,
    "aria-valuenow": Math.round(bounds[edge] * 100),
    accessibilityActions: [{ name: "increment" }, { name: "decrement" }],
    onAccessibilityAction: ({ nativeEvent }) => {
      const direction = nativeEvent.actionName === "increment" ? 1 : -1;
      onChange(moveCropEdge(bounds, edge, direction * ACCESSIBILITY_STEP));
    },
  };
}

/** Screen readers get the four edges as sliders, which makes the corners redundant for them. */
export function CropHandle({
  edges,
  displaySize,
  bounds,
  onChange,
}: CropHandleProps): ReactElement {
  const { width, height } = displaySize;
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(0)
        .onStart(() => triggerHaptic("selection"))
        .onChange(({ changeX, changeY }) => {
          for (const edge of edges) {
            const distance = isSideEdge(edge) ? changeX / width : changeY / height;
            onChange((previousBounds) => moveCropEdge(previousBounds, edge, distance));
          }
        }),
    [edges, width, height, onChange],
  );

  const { x, y } = getHandlePosition(bounds, edges);
  const isCorner = edges.length === 2;
  const edgeStyle = isSideEdge(edges[0]) ? styles.verticalGrip : styles.horizontalGrip;
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={[styles.target, { left: x * width, top: y * height }]}
        {...(!isCorner && buildSliderProps(edges[0], { bounds, onChange }))}
      >
        <View style={[styles.grip, isCorner ? styles.cornerGrip : edgeStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: "absolute",
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  grip: {
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
  cornerGrip: { width: 22, height: 22 },
  verticalGrip: { width: 11, height: 34 },
  horizontalGrip: { width: 34, height: 11 },
});
