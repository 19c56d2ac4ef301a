import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop, Text } from "react-native-svg";

import { colors, fontFamilies, radius, spacing } from "@/theme";

const VIEW_BOX_WIDTH = 390;
const VIEW_BOX_HEIGHT = 112;

const BALANCE_PATH =
  "M0 66C22 66 36 42 66 42S120 74 160 74S206 36 236 36S276 58 304 58S356 14 390 12";
const BACKGROUND_WAVE_PATH = "M0 84C40 96 70 66 116 62S190 92 246 80S330 52 390 66";
const AREA_EDGES = `V${VIEW_BOX_HEIGHT}H0Z`;

const EVENT_MARKERS = [
  { label: "Payday", x: 66, y: 42, color: colors.green, fill: colors.greenFill },
  { label: "Rent", x: 160, y: 74, color: colors.bills, fill: colors.raised },
  { label: "Payday", x: 236, y: 36, color: colors.green, fill: colors.greenFill },
  { label: "Rego", x: 304, y: 58, color: colors.bills, fill: colors.raised },
];

function Marker({ label, x, y, color, fill }: (typeof EVENT_MARKERS)[number]): ReactElement {
  const labelWidth = label.length * 6.5 + 16;
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect x={-labelWidth / 2} y={-33} width={labelWidth} height={21} rx={radius.sm} fill={fill} />
      <Text y={-18.5} textAnchor="middle" fontFamily={fontFamilies.bold} fontSize={11} fill={color}>
        {label}
      </Text>
      <Circle r={6} fill={color} stroke={colors.background} strokeWidth={2.5} />
    </G>
  );
}

/** A balance that rises with each pay and falls with each bill, drawn as a tide. */
export function TideIllustration(): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}>
        <Defs>
          <LinearGradient id="tide" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.deepAccent} stopOpacity={0.7} />
            <Stop offset="1" stopColor={colors.deepAccent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={BACKGROUND_WAVE_PATH + AREA_EDGES} fill="url(#tide)" opacity={0.5} />
        <Path d={BALANCE_PATH + AREA_EDGES} fill="url(#tide)" />
        <Path d={BALANCE_PATH} fill="none" stroke={colors.accent} strokeWidth={2.5} />
        {EVENT_MARKERS.map((marker) => (
          <Marker key={marker.x} {...marker} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: VIEW_BOX_WIDTH / VIEW_BOX_HEIGHT, marginHorizontal: -spacing.lg },
});
