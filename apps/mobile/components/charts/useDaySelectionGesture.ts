import { useMemo } from "react";
import { Gesture, type ComposedGesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const ACTIVATION_DISTANCE = 8;

interface DaySelectionOptions {
  plotWidth: number;
  dayCount: number;
  isEnabled: boolean;
  onSelectIndex: (dayIndex: number) => void;
}

/**
 * Returns a tap or horizontal drag that selects a day. It runs on the UI thread and calls
 * `onSelectIndex` only when the day changes. A vertical drag is left to the scroll view.
 */
export function useDaySelectionGesture({
  plotWidth,
  dayCount,
  isEnabled,
  onSelectIndex,
}: DaySelectionOptions): ComposedGesture {
  const lastDayIndex = useSharedValue(-1);

  return useMemo(() => {
    const selectDay = ({ x }: { x: number }): void => {
      "worklet";
      const dayIndex = Math.round(Math.min(Math.max(x / plotWidth, 0), 1) * (dayCount - 1));
      if (dayIndex !== lastDayIndex.get()) {
        lastDayIndex.set(dayIndex);
        scheduleOnRN(onSelectIndex, dayIndex);
      }
    };

    const pan = Gesture.Pan()
      .enabled(isEnabled)
      .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
      .onBegin(() => lastDayIndex.set(-1))
      .onUpdate(selectDay);
    return Gesture.Race(pan, Gesture.Tap().enabled(isEnabled).onEnd(selectDay));
  }, [plotWidth, dayCount, isEnabled, onSelectIndex, lastDayIndex]);
}
