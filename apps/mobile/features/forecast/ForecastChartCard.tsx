import {
  addDays,
  countDaysBetween,
  formatDateFromToday,
  listCashflowEvents,
  type CashflowEvent,
} from "@paytide/shared";
import { useCallback, useMemo, useState, type ReactElement } from "react";

import { BalanceChart } from "@/components/charts";
import { AppText, Card, Column, MoneyText } from "@/components/ui";
import { useBudgetData, useToday, useUserSettings } from "@/store";

import type { ForecastOverview } from "./forecastOverview";
import { SelectedDayEvents } from "./SelectedDayEvents";

interface ForecastChartCardProps {
  overview: ForecastOverview;
  onOpenEvent: (event: CashflowEvent) => void;
}

/** Owns the selected day, so that touching the chart renders only this card. */
export function ForecastChartCard({ overview, onOpenEvent }: ForecastChartCardProps): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const { bufferAmount } = useUserSettings();
  const [selectedDate, setSelectedDate] = useState(overview.nextPayday ?? today);
  const selectIndex = useCallback(
    (dayIndex: number) => setSelectedDate(addDays(today, dayIndex)),
    [today],
  );

  const { days } = overview;
  // A shorter range or a new day can leave `selectedDate` outside the chart.
  const selectedIndex = Math.min(
    Math.max(countDaysBetween(today, selectedDate), 0),
    days.length - 1,
  );
  const { date, balance } = days[selectedIndex] ?? overview.minBalancePoint;
  const events = useMemo(
    () => listCashflowEvents(budgetData, { today, startDate: date, endDate: date }),
    [budgetData, today, date],
  );

  return (
    <Card>
      <Column accessible testID="selected-day">
        <AppText variant="caption" color="muted">
          {date === today ? "End of today" : formatDateFromToday(date, today)}
          {events.some(isPaydayEvent) && " · payday"}
        </AppText>
        <MoneyText variant="figure" amount={balance} color={balance < 0 ? "red" : "text"} />
      </Column>
      <BalanceChart
        days={days}
        today={today}
        bufferAmount={bufferAmount}
        hasLowestMarker
        selectedIndex={selectedIndex}
        onSelectIndex={selectIndex}
      />
      <SelectedDayEvents key={date} events={events} onOpenEvent={onOpenEvent} />
    </Card>
  );
}

function isPaydayEvent(event: CashflowEvent): boolean {
  return event.eventType === "income" && event.frequency !== "once" && event.amount > 0;
}
