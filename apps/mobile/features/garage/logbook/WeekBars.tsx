import { formatKm, isDateInRange, type LogbookWeek } from "@paytide/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Column, Row } from "@/components/ui";
import { useToday } from "@/store";
import { colors, radius } from "@/theme";

const BAR_HEIGHT = 56;

function describeWeek({ weekNumber, businessKm, privateKm }: LogbookWeek): string {
  return `Week ${weekNumber}: ${formatKm(businessKm)} business, ${formatKm(privateKm)} private.`;
}

/** The logged kilometres of each of the 12 weeks. Weeks that have not begun are outlines. */
export function WeekBars({ weeks }: { weeks: readonly LogbookWeek[] }): ReactElement {
  const today = useToday();
  const pointsPerKm =
    BAR_HEIGHT / Math.max(1, ...weeks.map((week) => week.businessKm + week.privateKm));
  const description = weeks
    .filter((week) => week.startDate <= today)
    .map(describeWeek)
    .join(" ");

  return (
    <Row accessible role="img" aria-label={description} gap="xs">
      {weeks.map((week) => {
        const isCurrent = isDateInRange(today, week);
        return (
          <Column key={week.weekNumber} fill gap="xs">
            <View style={[styles.track, week.startDate > today && styles.futureTrack]}>
              <View style={[styles.privateBar, { height: week.privateKm * pointsPerKm }]} />
              <View style={[styles.businessBar, { height: week.businessKm * pointsPerKm }]} />
            </View>
            <AppText
              variant={isCurrent ? "smallStrong" : "small"}
              color={isCurrent ? "text" : "muted"}
              align="center"
              maxFontSizeMultiplier={1.2}
            >
              {week.weekNumber}
            </AppText>
          </Column>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    height: BAR_HEIGHT,
    justifyContent: "flex-end",
    borderRadius: radius.sm,
    backgroundColor: colors.raised,
    overflow: "hidden",
  },
  futureTrack: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  businessBar: { backgroundColor: colors.accent },
  privateBar: { backgroundColor: colors.bills },
});
