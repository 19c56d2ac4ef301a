import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { useFormatAmount } from "@/components/ui";
import { colors, radius } from "@/theme";

import { STEP_AMOUNT, type Reservation } from "./useReservation";
import { DRAG_DISTANCE, useWaterLevel } from "./useWaterLevel";
import { WaterFill } from "./WaterFill";

const COMPACT_HEIGHT = 60;
const HANDLE_HEIGHT = 8;
const ACCESSIBILITY_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

interface WaterBarProps {
  reservation: Reservation;
  width: number;
  /** A short bar without a handle, which only a long press can drag. */
  isCompact?: boolean;
}

export function WaterBar({ reservation, width, isCompact = false }: WaterBarProps): ReactElement {
  const { setAside, amount, addAmount } = reservation;
  const formatAmount = useFormatAmount();
  const { level, gesture } = useWaterLevel(reservation, !isCompact);
  const height = isCompact ? COMPACT_HEIGHT : DRAG_DISTANCE;
  const handleStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - level.get()) * (height - HANDLE_HEIGHT) }],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // Unlike role="slider", this gives the view the iOS trait that enables the two actions.
        accessibilityRole="adjustable"
        aria-label={`Put aside for ${setAside.name}`}
        aria-valuetext={`${formatAmount(amount)} of ${formatAmount(setAside.target)}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          addAmount(nativeEvent.actionName === "increment" ? STEP_AMOUNT : -STEP_AMOUNT)
        }
        style={[styles.bar, { width, height }]}
      >
        <WaterFill width={width} height={height} level={level} amount={amount} />
        {!isCompact && <Animated.View style={[styles.handle, handleStyle]} />}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radius.md, backgroundColor: colors.raised, overflow: "hidden" },
  handle: {
    position: "absolute",
    top: 0,
    alignSelf: "center",
    width: 32,
    height: HANDLE_HEIGHT,
    borderRadius: radius.full,
    backgroundColor: colors.text,
  },
});
