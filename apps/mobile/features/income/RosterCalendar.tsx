import {
  formatDate,
  formatDateRange,
  listDates,
  listPays,
  listShifts,
  type BudgetData,
  type IsoDate,
  type Shift,
} from "@paytide/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Card, Column, Icon, Row, SpacedRow } from "@/components/ui";
import { useToday } from "@/store";
import { colors, radius, spacing } from "@/theme";

import { BlockSwatch } from "./BlockSwatch";
import { getPreviewRange, listShiftSummaries } from "./rosterDisplay";

const WEEKDAY_COUNT = 7;

interface RosterCalendarProps {
  /** Holds one roster and no other income. */
  budgetData: BudgetData;
  /** Defaults to today. */
  startDate?: IsoDate;
}

/** The coming weeks of shifts and paydays. */
export function RosterCalendar({ budgetData, startDate }: RosterCalendarProps): ReactElement {
  const today = useToday();
  const range = getPreviewRange(startDate ?? today);
  const dates = listDates(range);
  const shifts = listShifts(budgetData, range);
  const shiftsByDate = new Map(shifts.map((shift) => [shift.date, shift]));
  const payDates = new Set(listPays(budgetData, { today, ...range }).map(({ date }) => date));
  const summaries = budgetData.incomeSources.flatMap((source) =>
    listShiftSummaries(source, shifts, today),
  );

  return (
    <Card>
      <SpacedRow>
        <AppText variant="heading">{formatDateRange(range, today)}</AppText>
        <Row gap="xs">
          <PayMarker />
          <AppText variant="caption" color="muted">
            Payday
          </AppText>
        </Row>
      </SpacedRow>
      <View aria-hidden style={styles.grid}>
        {dates.slice(0, WEEKDAY_COUNT).map((date) => (
          <AppText key={date} variant="small" color="muted" align="center" style={styles.cell}>
            {formatDate(date, "longWeekday").charAt(0)}
          </AppText>
        ))}
        {dates.map((date) => (
          <RosterDay
            key={date}
            date={date}
            shift={shiftsByDate.get(date)}
            isToday={date === today}
            isPayday={payDates.has(date)}
          />
        ))}
      </View>
      <Column gap="xs">
        {summaries.map((summary, blockIndex) => (
          <Row key={summary}>
            <BlockSwatch blockIndex={blockIndex} />
            <AppText variant="caption" color="muted">
              {summary}
            </AppText>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

interface RosterDayProps {
  date: IsoDate;
  shift: Shift | undefined;
  isToday: boolean;
  isPayday: boolean;
}

function RosterDay({ date, shift, isToday, isPayday }: RosterDayProps): ReactElement {
  return (
    <View style={styles.cell}>
      <View style={[styles.day, shift && styles.shiftDay, isToday && styles.today]}>
        <AppText variant="captionStrong" color={shift ? "text" : "muted"}>
          {Number(date.slice(8))}
        </AppText>
        {shift && <BlockSwatch blockIndex={shift.blockIndex} style={styles.shiftBar} />}
      </View>
      {isPayday && (
        <View style={styles.corner}>
          <PayMarker />
        </View>
      )}
    </View>
  );
}

function PayMarker(): ReactElement {
  return (
    <View style={styles.payMarker}>
      <Icon name="usd" size={9} color="background" />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -2 },
  // Just under a seventh, so that rounding cannot wrap the last column.
  cell: { width: "14.28%", padding: 2 },
  day: {
    minHeight: 38,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.sm + 2,
  },
  shiftDay: { backgroundColor: colors.accentFill },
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
