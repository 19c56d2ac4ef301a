import { formatCount, formatDate, type SafeToSpend } from "@paytide/shared";
import { router } from "expo-router";
import { useMemo, type ReactElement } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import {
  AppText,
  Card,
  MoneyText,
  PROGRESS_BAR_HEIGHT,
  ProgressBar,
  SpacedRow,
  useFormatAmount,
} from "@/components/ui";
import { useBudgetData, useToday } from "@/store";
import { colors, radius } from "@/theme";

import { buildPayCycleTrack } from "./payCycleTrackModel";

interface TrackMarkerProps {
  position: number;
  size: number;
  style: ViewStyle;
}

function TrackMarker({ position, size, style }: TrackMarkerProps): ReactElement {
  const frame: ViewStyle = {
    width: size,
    height: size,
    top: (PROGRESS_BAR_HEIGHT - size) / 2,
    left: `${position * 100}%`,
    marginLeft: -size * position,
  };
  return <View style={[styles.marker, frame, style]} />;
}

export function PayCycleTrack({ safeToSpend }: { safeToSpend: SafeToSpend }): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const formatAmount = useFormatAmount();
  const track = useMemo(
    () => buildPayCycleTrack(budgetData, { safeToSpend, today }),
    [budgetData, safeToSpend, today],
  );
  const { nextPayAmount } = safeToSpend;
  const payText = nextPayAmount > 0 ? `, ${formatAmount(nextPayAmount)} expected` : "";

  return (
    <Card
      aria-label={`Pay cycle: ${track.title}${payText}, ${formatCount(track.billPositions.length, "day")} with bills`}
      onPress={() => router.navigate("/pay-cycle")}
    >
      <SpacedRow>
        <AppText variant="heading">{track.title}</AppText>
        {nextPayAmount > 0 && <MoneyText color="green" amount={nextPayAmount} showPlusSign />}
      </SpacedRow>
      <View>
        <ProgressBar fraction={track.todayPosition} label="Pay cycle elapsed" />
        {track.billPositions.map((position) => (
          <TrackMarker key={position} position={position} size={6} style={styles.bill} />
        ))}
        {track.paydayPosition !== null && (
          <TrackMarker position={track.paydayPosition} size={10} style={styles.payday} />
        )}
        <TrackMarker position={track.todayPosition} size={16} style={styles.today} />
      </View>
      <SpacedRow>
        <AppText variant="caption" color="muted">
          {formatDate(track.startDate)}
        </AppText>
        <AppText variant="caption" color="muted">
          {formatDate(track.endDate)}
        </AppText>
      </SpacedRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  marker: { position: "absolute", borderRadius: radius.full },
  bill: { backgroundColor: colors.bills },
  payday: { backgroundColor: colors.green },
  today: { borderWidth: 3, borderColor: colors.accent, backgroundColor: colors.text },
});
