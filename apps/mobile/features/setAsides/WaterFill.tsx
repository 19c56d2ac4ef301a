import { useEffect, useId, type ReactElement } from "react";
import Animated, {
  Easing,
  useAnimatedProps,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import Svg, { Defs, LinearGradient, Path, Stop } from "react-native-svg";

import { colors } from "@/theme";

import { buildWaterPath } from "./waterGeometry";

const AnimatedPath = Animated.createAnimatedComponent(Path);

// Reanimated skips a timing animation while the system's reduced motion setting is on.
const WAVE_TIMING = { duration: 2_400, easing: Easing.out(Easing.cubic) };

interface WaterFillProps {
  width: number;
  height: number;
  level: SharedValue<number>;
  /** Each change sets the waves moving. They then stop, so that an idle screen draws nothing. */
  amount: number;
}

export function WaterFill({ width, height, level, amount }: WaterFillProps): ReactElement {
  const gradientId = useId();
  const phase = useSharedValue(0);

  useEffect(() => {
    phase.set(withTiming(Math.floor(phase.get()) + 2, WAVE_TIMING));
  }, [amount, phase]);

  const backWaveProps = useAnimatedProps(() => ({
    d: buildWaterPath(width, height, level.get(), 0.45 - phase.get()),
  }));
  const frontWaveProps = useAnimatedProps(() => ({
    d: buildWaterPath(width, height, level.get(), phase.get()),
  }));

  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.accent} />
          <Stop offset="1" stopColor={colors.deepAccent} />
        </LinearGradient>
      </Defs>
      <AnimatedPath animatedProps={backWaveProps} fill={colors.accent} fillOpacity={0.4} />
      <AnimatedPath animatedProps={frontWaveProps} fill={`url(#${gradientId})`} />
    </Svg>
  );
}
