import { toDayOfMonth, type IsoDate, type Shift } from "@paytide/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Icon } from "@/components/ui";
import { useToday } from "@/store";
import { colors, radius, spacing } from "@/theme";

import { getBlockColor } from "./rosterDisplay";

interface RosterDayTileProps {
  date: IsoDate;
  shift: Shift | undefined;
  isPayday: boolean;
}

export function RosterDayTile({ date, shift, isPayday }: RosterDayTileProps): ReactElement {
  const isToday = date === useToday();
  const isOnShift = shift?.leavePaidPercent === null;
  const isOnLeave = shift !== undefined && !isOnShift;
  return (
    <View style={styles.cell}>
      <View
        style={[
          styles.day,
          isOnShift && styles.shiftDay,
          isOnLeave && styles.leaveDay,
          isToday && styles.today,
        ]}
      >
        <AppText variant="captionStrong" color={shift ? "text" : "muted"}>
          {toDayOfMonth(date)}
        </AppText>
        {isOnShift && (
          <View
            style={[styles.shiftBar, { backgroundColor: colors[getBlockColor(shift.blockIndex)] }]}
          />
        )}
      </View>
      {isPayday && (
        <View style={styles.corner}>
          <PayMarker />
        </View>
      )}
    </View>
  );
}

export function PayMarker(): ReactElement {
  return (
    <View style={styles.payMarker}>
      <Icon name="usd" size={9} color="background" />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { padding: 2 },
  day: {
    minHeight: 38,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.sm + 2,
  },
  shiftDay: { backgroundColor: colors.accentFill },
  leaveDay: { backgroundColor: colors.amberFill },
  today: { borderWidth: 1, borderColor: colors.secondary },
  shiftBar: {
    position: "absolute",
    left: spacing.sm,
    right: spacing.sm,
    bottom: 3,
    height: 3,
    borderRadius: radius.full,
  },
  corner: { position: "absolute", top: 0, right: 0 },
  payMarker: {
    width: 15,
    height: 15,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.green,
  },
});
