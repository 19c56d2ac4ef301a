import { compareDates, formatDateRange, type IsoDate, type LeavePeriod } from "@paytide/shared";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import {
  Column,
  EmptyState,
  GroupedList,
  IconButton,
  ItemRow,
  Notice,
  Screen,
  type ListGroup,
} from "@/components/ui";
import {
  describeLeaveKind,
  MonthView,
  useMonthDays,
  type MonthSelectionProps,
} from "@/features/calendar";
import { createRecordId, useBudgetData, useToday } from "@/store";
import { spacing } from "@/theme";

import type { LeaveSelection } from "./LeaveEditor";
import { buildNewLeave } from "./leaveForm";
import { describeLeaveExtent, getLeaveRange } from "./leaveText";

const TAP_HINT = "Tap your first day off, then your last.";

interface LeaveOverviewProps extends MonthSelectionProps {
  onSelect: (selection: LeaveSelection) => void;
}

export function LeaveOverview({ onSelect, ...monthProps }: LeaveOverviewProps): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const days = useMonthDays(budgetData, monthProps.monthDate);

  function startLeave(date: IsoDate, origin: LeaveSelection["origin"]): void {
    onSelect({ leave: { id: createRecordId(), ...buildNewLeave(budgetData, date) }, origin });
  }

  function editLeave(leave: LeavePeriod, monthDate: IsoDate): void {
    monthProps.onChangeMonth(monthDate);
    onSelect({ leave, origin: "savedLeave" });
  }

  const addLeave = (): void => startLeave(monthProps.monthDate, "addButton");

  return (
    <Screen
      title="Leave planner"
      isScrollable={false}
      actions={<IconButton icon="plus" label="Add leave" onPress={addLeave} />}
    >
      <GroupedList
        groups={groupLeavePeriods(budgetData.leavePeriods, today)}
        getItemKey={(leave) => leave.id}
        renderItem={(leave) => (
          <ItemRow
            icon="sun-o"
            iconColor="amber"
            title={formatDateRange(getLeaveRange(leave), today)}
            badge={{
              label: describeLeaveKind(leave),
              tone: leave.kind === "paid" ? "green" : "amber",
            }}
            caption={describeLeaveExtent(budgetData, leave)}
            hasChevron
            onPress={() => editLeave(leave, leave.start)}
          />
        )}
        header={
          <Column gap="md" style={styles.header}>
            <MonthView
              {...monthProps}
              days={days}
              onPressDay={({ date, leavePeriods: [leave] }) =>
                leave ? editLeave(leave, date) : startLeave(date, "day")
              }
            />
            {budgetData.leavePeriods.length > 0 && <Notice icon="hand-o-up" message={TAP_HINT} />}
          </Column>
        }
        emptyState={
          <EmptyState
            icon="sun-o"
            title="See what time off will cost"
            message={`${TAP_HINT} You'll see each pay that changes before you save.`}
            action={{ label: "Choose dates", onPress: addLeave }}
          />
        }
      />
    </Screen>
  );
}

function groupLeavePeriods(
  leavePeriods: readonly LeavePeriod[],
  today: IsoDate,
): ListGroup<LeavePeriod>[] {
  const sortedPeriods = [...leavePeriods].sort((first, second) =>
    compareDates(first.start, second.start),
  );
  const plannedPeriods = sortedPeriods.filter(({ end }) => end >= today);
  const pastPeriods = sortedPeriods.filter(({ end }) => end < today).reverse();
  return [
    { key: "planned", heading: { title: "Planned leave" }, items: plannedPeriods },
    { key: "past", heading: { title: "Past leave" }, items: pastPeriods },
  ];
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
});
