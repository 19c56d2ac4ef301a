import { formatCompactCents, toDayOfMonth } from "@paytide/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Icon, Touchable, useFormatAmount } from "@/components/ui";
import { triggerHaptic } from "@/services/haptics";
import { useToday, useUserSettings } from "@/store";
import { colors, radius, spacing } from "@/theme";

import {
  describeMonthDay,
  getBalanceWarning,
  isOnLeave,
  isOnShift,
  SYMBOL_MARKERS,
} from "./dayMarkers";
import type { MonthDay } from "./monthDays";

interface DayTileProps {
  day: MonthDay;
  isSelected: boolean;
  onPress: (day: MonthDay) => void;
}

export function DayTile({ day, isSelected, onPress }: DayTileProps): ReactElement {
  const today = useToday();
  const { bufferAmount } = useUserSettings();
  const formatAmount = useFormatAmount();
  const isToday = day.date === today;
  const numberColor = isOnLeave(day) ? "amber" : "text";

  function selectDay(): void {
    triggerHaptic("selection");
    onPress(day);
  }

  return (
    <Touchable
      aria-label={describeMonthDay(day, { today, bufferAmount, formatAmount })}
      aria-selected={isSelected}
      onPress={selectDay}
      style={styles.touchArea}
    >
      <View style={[styles.tile, isOnLeave(day) && styles.leaveTile]}>
        <View style={[styles.number, isToday && styles.todayNumber]}>
          <AppText variant="label" color={isToday ? "background" : numberColor} align="center">
            {toDayOfMonth(day.date)}
          </AppText>
        </View>
        <View style={styles.markers}>
          {SYMBOL_MARKERS.filter(({ isOnDay }) => isOnDay(day)).map(({ label, icon, color }) => (
            <Icon key={label} name={icon} color={color} size={8} />
          ))}
        </View>
        {day.balance !== null && (
          <AppText
            variant="small"
            color={getBalanceWarning(day.balance, bufferAmount)?.tone ?? "muted"}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.balance}
          >
            {formatCompactCents(day.balance)}
          </AppText>
        )}
        {isOnShift(day) && <View style={styles.shiftBar} />}
        {isSelected && <View style={[StyleSheet.absoluteFill, styles.selection]} />}
      </View>
    </Touchable>
  );
}

const TILE_RADIUS = radius.md - 2;

const styles = StyleSheet.create({
  touchArea: { flexGrow: 1, padding: 2 },
  tile: {
    flexGrow: 1,
    minHeight: 61,
    alignItems: "center",
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    borderRadius: TILE_RADIUS,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
  leaveTile: { backgroundColor: colors.amberFill },
  number: { minWidth: 26, borderRadius: radius.full },
  todayNumber: { backgroundColor: colors.accent },
  markers: { height: 14, flexDirection: "row", alignItems: "center", gap: 2 },
  balance: { fontSize: 10, letterSpacing: -0.2 },
  shiftBar: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    height: 4,
    backgroundColor: colors.accent,
  },
  selection: { borderWidth: 1.5, borderColor: colors.text, borderRadius: TILE_RADIUS },
});
