import { getPayCycle, isDateInRange } from "@paytide/shared";
import { router, useLocalSearchParams } from "expo-router";
import { useMemo, type ReactElement } from "react";

import { Column, EmptyState, GroupedList, IconButton, Screen, SectionTitle } from "@/components/ui";
import { useEventSheet } from "@/features/events";
import { useBudgetData, useToday } from "@/store";

import { CategoryCapsSection } from "./CategoryCapsSection";
import { CycleEntryRow } from "./CycleEntryRow";
import { parseCycleDate } from "./cycleNavigation";
import { CycleOverview } from "./CycleOverview";
import { CycleStepper } from "./CycleStepper";
import { listTimelineDays } from "./cycleTimeline";

export function PayCycleScreen(): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const date = parseCycleDate(useLocalSearchParams().date, today);
  const { openEvent, eventSheet } = useEventSheet();

  const cycle = useMemo(() => getPayCycle(budgetData, { today, date }), [budgetData, today, date]);
  const timelineDays = useMemo(
    () => listTimelineDays(budgetData, { ...cycle, today }),
    [budgetData, cycle, today],
  );

  function addExpense(): void {
    const expenseDate = isDateInRange(today, cycle) ? today : cycle.startDate;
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
        renderItem={(entry) => <CycleEntryRow {...entry} onOpenEvent={openEvent} />}
        header={
          <Column gap="md">
            <CycleStepper
              cycle={cycle}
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
