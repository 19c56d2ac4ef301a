import type { BalanceChartGeometry, Cents } from "@paytide/shared";
import { useId, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from "react-native-svg";

import { colors } from "@/theme";

/** Lets markers on the edge of the plot area draw in full. */
const PLOT_OVERFLOW = 8;

export const BUFFER_STROKE = { stroke: colors.amber, strokeDasharray: "3 4" };

export interface ChartPoint {
  x: number;
  y: number;
}

interface BalancePlotProps {
  geometry: BalanceChartGeometry;
  width: number;
  height: number;
  bufferAmount: Cents;
  lowestPoint: (ChartPoint & { isNegative: boolean }) | undefined;
  selectedPoint: ChartPoint | undefined;
}

export function BalancePlot(props: BalancePlotProps): ReactElement {
  const { geometry, width, height, bufferAmount, lowestPoint, selectedPoint } = props;
  const gradientId = useId();
  const outerWidth = width + 2 * PLOT_OVERFLOW;
  const outerHeight = height + 2 * PLOT_OVERFLOW;
  const gridPath = geometry.ticks.map((tick) => `M0 ${geometry.getY(tick)}H${width}`).join("");

  return (
    <Svg
      width={outerWidth}
      height={outerHeight}
      viewBox={`${-PLOT_OVERFLOW} ${-PLOT_OVERFLOW} ${outerWidth} ${outerHeight}`}
      fill="none"
      style={styles.svg}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.accent} stopOpacity={0.34} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      <Path d={gridPath} stroke={colors.border} />
      <Path d={geometry.areaPath} fill={`url(#${gradientId})`} />
      {bufferAmount > 0 && (
        <Path d={`M0 ${geometry.getY(bufferAmount)}H${width}`} {...BUFFER_STROKE} />
      )}
      {geometry.comparisonPath !== "" && (
        <Path
          d={geometry.comparisonPath}
          stroke={colors.muted}
          strokeWidth={1.2}
          strokeDasharray="3 3"
        />
      )}
      <Path d={geometry.linePath} stroke={colors.accent} strokeWidth={2} strokeLinejoin="round" />
      {lowestPoint && (
        <Circle
          cx={lowestPoint.x}
          cy={lowestPoint.y}
          r={5}
          fill={lowestPoint.isNegative ? colors.red : colors.amber}
        />
      )}
      {selectedPoint && (
        <>
          <Line
            x1={selectedPoint.x}
            x2={selectedPoint.x}
            y1={-4}
            y2={height}
            stroke={colors.muted}
          />
          <Circle
            cx={selectedPoint.x}
            cy={selectedPoint.y}
            r={5.5}
            fill={colors.text}
            stroke={colors.accent}
            strokeWidth={3}
          />
        </>
      )}
    </Svg>
  );
}

const styles = StyleSheet.create({
  svg: { position: "absolute", left: -PLOT_OVERFLOW, top: -PLOT_OVERFLOW, pointerEvents: "none" },
});
