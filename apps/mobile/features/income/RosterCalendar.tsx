import {
  formatDateRange,
  listDates,
  listPays,
  listShifts,
  type BudgetData,
  type IsoDate,
} from "@paytide/shared";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText, Card, Column, Icon, Row, SpacedRow } from "@/components/ui";
import { WeekGrid } from "@/features/calendar";
import { useToday } from "@/store";

import { PayMarker, RosterDayTile } from "./RosterDayTile";
import { getPreviewRange, listShiftSummaries } from "./rosterDisplay";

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
  const shifts = listShifts(budgetData, range);
  const shiftsByDate = new Map(shifts.map((shift) => [shift.date, shift]));
  const payDates = new Set(listPays(budgetData, { today, ...range }).map(({ date }) => date));
  const days = listDates(range).map((date) => ({
    date,
    shift: shiftsByDate.get(date),
    isPayday: payDates.has(date),
  }));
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
      <WeekGrid
        aria-hidden
        days={days}
        renderDay={(day) => <RosterDayTile {...day} />}
        style={styles.grid}
      />
      <Column gap="xs">
        {summaries.map(({ text, color }) => (
          <Row key={text}>
            <Icon name="circle" size={10} color={color} />
            <AppText variant="caption" color="muted">
              {text}
            </AppText>
          </Row>
        ))}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Cancels the padding of the outer tiles.
  grid: { margin: -2 },
});
