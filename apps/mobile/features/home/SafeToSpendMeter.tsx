import type { SafeToSpend } from "@paytide/shared";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import {
  AppText,
  Badge,
  Card,
  Icon,
  Row,
  SpacedRow,
  Touchable,
  useFormatAmount,
} from "@/components/ui";
import { colors, tones } from "@/theme";

import { AssumedPaydayNotice } from "./AssumedPaydayNotice";
import { LaterShortfallNotice } from "./LaterShortfallNotice";
import { MeterBar } from "./MeterBar";
import { describeAllowance, getMeterBadge } from "./meterDisplay";

const CENTS_TEXT_LENGTH = ".00".length;
/** The longest amount that fits a 320-point screen at the hero size. */
const MAX_HERO_LENGTH = "$99,999.99".length;

interface SafeToSpendMeterProps {
  safeToSpend: SafeToSpend;
  onExplain: () => void;
}

export function SafeToSpendMeter({ safeToSpend, onExplain }: SafeToSpendMeterProps): ReactElement {
  const { statusLevel } = safeToSpend;
  const formatAmount = useFormatAmount();
  const amountText = formatAmount(safeToSpend.amount);
  const badge = getMeterBadge(safeToSpend);
  const allowanceText = describeAllowance(safeToSpend, formatAmount);

  return (
    <Card>
      <LinearGradient
        colors={[tones[statusLevel].fill, colors.surface]}
        start={{ x: 0.3, y: 0 }}
        end={{ x: 0.5, y: 0.75 }}
        style={StyleSheet.absoluteFill}
      />
      <Touchable
        aria-label={`Safe to spend ${amountText}, ${allowanceText}. ${badge.label}`}
        accessibilityHint="Shows how it is worked out"
        onPress={onExplain}
      >
        <SpacedRow>
          <Row gap="xs">
            <AppText variant="label" color="secondary">
              Safe to spend
            </AppText>
            <Icon name="info-circle" size={14} color="muted" />
          </Row>
          <Badge {...badge} />
        </SpacedRow>
        <SpacedRow align="baseline">
          <AppText
            variant={amountText.length > MAX_HERO_LENGTH ? "figure" : "hero"}
            color={statusLevel}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {amountText.slice(0, -CENTS_TEXT_LENGTH)}
            <AppText variant="title" color={statusLevel} style={styles.cents}>
              {amountText.slice(-CENTS_TEXT_LENGTH)}
            </AppText>
          </AppText>
          <AppText variant="caption" color="secondary">
            {allowanceText}
          </AppText>
        </SpacedRow>
      </Touchable>
      {safeToSpend.laterShortfallAmount > 0 && <LaterShortfallNotice safeToSpend={safeToSpend} />}
      <MeterBar safeToSpend={safeToSpend} />
      {safeToSpend.isPaydayAssumed && <AssumedPaydayNotice date={safeToSpend.nextPayday} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  // On Android, a nested line height would replace that of the whole line and clip the dollars.
  cents: { lineHeight: undefined },
});
