import { WAVE_MARK } from "@paytide/shared";
import type { ReactElement } from "react";
import Svg, { Circle, Path } from "react-native-svg";

import { colors } from "@/theme";

import { AppText, Row } from "../ui";

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${WAVE_MARK.size} ${WAVE_MARK.size}`}
      fill="none"
      strokeWidth={WAVE_MARK.strokeWidth}
      strokeLinecap="round"
    >
      <Circle {...WAVE_MARK.coin} fill={colors.green} />
      <Path
        d={WAVE_MARK.dollarSignPath}
        stroke={colors.background}
        strokeWidth={WAVE_MARK.dollarSignStrokeWidth}
      />
      <Path d={WAVE_MARK.upperWavePath} stroke={colors.accent} />
      <Path d={WAVE_MARK.lowerWavePath} stroke={colors.deepAccent} />
    </Svg>
  );
}

export function Wordmark(): ReactElement {
  return (
    <Row accessible role="img" aria-label="Paytide">
      <Logo size={44} />
      <AppText variant="figure">
        Pay
        <AppText variant="figure" color="accent">
          tide
        </AppText>
      </AppText>
    </Row>
  );
}
