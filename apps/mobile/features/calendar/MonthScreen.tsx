import { router } from "expo-router";
import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText, Button, Column, GroupedList, Row, Screen } from "@/components/ui";
import { CashflowEventRow, useEventSheet } from "@/features/events";
import { useBudgetData, useToday } from "@/store";
import { spacing } from "@/theme";

import { MonthView } from "./MonthView";
import { SelectedDayCard } from "./SelectedDayCard";
import { useMonthDays } from "./useMonthDays";

export function MonthScreen(): ReactElement {
  const [date, setDate] = useState(useToday());
  const days = useMonthDays(useBudgetData(), date);
  const selectedDay = days.find((day) => day.date === date);
  const { openEvent, eventSheet } = useEventSheet();

  return (
    <Screen title="Calendar" isScrollable={false}>
      <GroupedList
        groups={[{ key: "events", items: selectedDay?.events ?? [] }]}
        getItemKey={(event) => event.id}
        renderItem={(event) => <CashflowEventRow event={event} onPress={openEvent} />}
        header={
          <Column gap="md" style={styles.header}>
            <MonthView
              days={days}
              monthDate={date}
              selectedDate={date}
              onChangeMonth={setDate}
              onPressDay={(day) => setDate(day.date)}
            />
            {selectedDay && <SelectedDayCard day={selectedDay} />}
          </Column>
        }
        emptyState={
          <AppText variant="caption" color="muted" align="center">
            No money in or out on this day.
          </AppText>
        }
        footer={
          <Row align="stretch" style={styles.footer}>
            <Button
              fill
              variant="outline"
              label="Plan leave"
              onPress={() => router.navigate({ pathname: "/leave", params: { date } })}
            />
            <Button
              fill
              variant="outline"
              label="See pay cycle"
              onPress={() => router.navigate({ pathname: "/pay-cycle", params: { date } })}
            />
          </Row>
        }
      />
      {eventSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
});
