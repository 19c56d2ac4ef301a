import { formatDateRange, getPayCycle, isDateInRange } from "@paytide/shared";
import { router, useLocalSearchParams } from "expo-router";
import { useMemo, type ReactElement } from "react";

import { Column, EmptyState, GroupedList, IconButton, Screen, SectionTitle } from "@/components/ui";
import { parseRouteDate, PeriodStepper } from "@/features/calendar";
import { CashflowEventRow, useEventSheet } from "@/features/events";
import { useBudgetData, useToday } from "@/store";

import { BalanceUpdateRow } from "./BalanceUpdateRow";
import { CategoryCapsSection } from "./CategoryCapsSection";
import { CycleOverview } from "./CycleOverview";
import { listTimelineDays } from "./cycleTimeline";
import { describeCyclePosition } from "./describeCyclePosition";

export function PayCycleScreen(): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const date = parseRouteDate(useLocalSearchParams().date, today);
  const { openEvent, eventSheet } = useEventSheet();

  const cycle = useMemo(() => getPayCycle(budgetData, { today, date }), [budgetData, today, date]);
  const timelineDays = useMemo(
    () => listTimelineDays(budgetData, { ...cycle, today }),
    [budgetData, cycle, today],
  );
  const isCurrentCycle = isDateInRange(today, cycle);

  function addExpense(): void {
    const expenseDate = isCurrentCycle ? today : cycle.startDate;
    router.navigate({ pathname: "/transaction/new", params: { date: expenseDate } });
  }

  return (
    <Screen
      title="Pay cycle"
      isScrollable={false}
      actions={<IconButton icon="plus" label="Add expense" onPress={addExpense} />}
    >
      <GroupedList
        groups={timelineDays}
        getItemKey={({ event }) => event.id}
        renderItem={({ event, balance }) =>
          event.eventType === "balanceUpdate" ? (
            <BalanceUpdateRow event={event} balance={balance} />
          ) : (
            <CashflowEventRow event={event} balance={balance} onPress={openEvent} />
          )
        }
        header={
          <Column gap="md">
            <PeriodStepper
              period={cycle}
              periodName="cycle"
              title={formatDateRange(cycle, today)}
              caption={describeCyclePosition(cycle, today)}
              showTodayButton={!isCurrentCycle}
              onChangeDate={(newDate) => router.setParams({ date: newDate })}
            />
            <CycleOverview cycle={cycle} />
            <CategoryCapsSection cycle={cycle} />
          </Column>
        }
        emptyState={
          <Column>
            <SectionTitle title="Day by day" />
            <EmptyState
              icon="exchange"
              title="Nothing in or out"
              message="This cycle's pays, bills and expenses will be listed here, with your balance after each."
              action={{ label: "Add an expense", onPress: addExpense }}
            />
          </Column>
        }
      />
      {eventSheet}
    </Screen>
  );
}
