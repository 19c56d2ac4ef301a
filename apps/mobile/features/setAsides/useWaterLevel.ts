import { useEffect, useMemo } from "react";
import { Gesture, type ComposedGesture, type PanGesture } from "react-native-gesture-handler";
import { Easing, useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { MIN_TOUCH_SIZE } from "@/theme";

import type { Reservation } from "./useReservation";
import { getAmountAtLevel, getDragStep, getFillLevel } from "./waterGeometry";

/** The distance from empty to full, which is also the height of a bar with a handle. */
export const DRAG_DISTANCE = 156;

/** Shorter than the scroll view's own threshold, so that a drag on the handle wins. */
const ACTIVATION_DISTANCE = 4;
const JITTER_DISTANCE = 2;
/** Longer than a finger usually rests before it scrolls. */
const LONG_PRESS_DURATION_MS = 350;
const LEVEL_TIMING = { duration: 600, easing: Easing.out(Easing.cubic) };

/**
 * Returns the animated level (0 to 1) of a water bar and the gesture that drags it on the UI
 * thread. A drag starts at once on the handle, and after a long press elsewhere on the bar, so a
 * swipe across the bar still scrolls.
 */
export function useWaterLevel(
  { setAside, amount, previewDrag, finishDrag }: Reservation,
  hasHandle: boolean,
): { level: SharedValue<number>; gesture: ComposedGesture } {
  const { id, saved, target } = setAside;
  const level = useSharedValue(0);
  const draggedAmount = useSharedValue<number | null>(null);

  useEffect(() => {
    if (draggedAmount.get() === null) {
      level.set(withTiming(getFillLevel(amount, target), LEVEL_TIMING));
    }
  }, [amount, target, level, draggedAmount]);

  const gesture = useMemo(() => {
    const startLevel = getFillLevel(saved, target);
    const step = getDragStep(target);

    const createPan = (): PanGesture =>
      Gesture.Pan()
        .onStart(() => {
          draggedAmount.set(saved);
          scheduleOnRN(previewDrag, saved);
        })
        .onUpdate(({ translationY }) => {
          const nextLevel = Math.min(Math.max(startLevel - translationY / DRAG_DISTANCE, 0), 1);
          // A resting finger must not round an exact amount to the nearest step.
          const isAtStart = Math.abs(translationY) < JITTER_DISTANCE;
          const nextAmount = isAtStart ? saved : getAmountAtLevel(nextLevel, target, step);
          level.set(nextLevel);
          if (nextAmount !== draggedAmount.get()) {
            draggedAmount.set(nextAmount);
            scheduleOnRN(previewDrag, nextAmount);
          }
        })
        .onEnd((_event, isReleased) => {
          const finalAmount = isReleased ? (draggedAmount.get() ?? saved) : saved;
          draggedAmount.set(null);
          level.set(withTiming(getFillLevel(finalAmount, target)));
          scheduleOnRN(finishDrag, finalAmount);
        });

    const handleY = (1 - startLevel) * DRAG_DISTANCE;
    const handleTop = Math.min(
      Math.max(handleY - MIN_TOUCH_SIZE / 2, 0),
      DRAG_DISTANCE - MIN_TOUCH_SIZE,
    );
    return Gesture.Race(
      createPan()
        .enabled(hasHandle)
        .hitSlop({ top: -handleTop, height: MIN_TOUCH_SIZE })
        .activeOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .withTestId(`handle-drag-${id}`),
      createPan()
        .activateAfterLongPress(LONG_PRESS_DURATION_MS)
        .withTestId(`long-press-drag-${id}`),
    );
  }, [id, saved, target, hasHandle, previewDrag, finishDrag, level, draggedAmount]);

  return { level, gesture };
}
