import { buildReminders, formatDateFromToday, type ReminderItem } from "@paytide/shared";
import { router } from "expo-router";
import { useDeferredValue, useMemo, type ReactElement } from "react";

import { Column, EmptyState, GroupedList, Screen, type ListGroup } from "@/components/ui";
import { useBudgetData, useToday, useUserSettings } from "@/store";

import { LeadDaysCard } from "./LeadDaysCard";
import { NotificationsOffNotice } from "./NotificationsOffNotice";
import { ReminderItemRow } from "./ReminderItemRow";

function useReminderGroups(): ListGroup<ReminderItem>[] {
  const budgetData = useDeferredValue(useBudgetData());
  const settings = useDeferredValue(useUserSettings());
  const today = useDeferredValue(useToday());
  return useMemo(
    () =>
      buildReminders(budgetData, { ...settings, today })
        .filter(({ items }) => items.length > 0)
        .map(({ date, items }) => ({
          key: date,
          heading:
            date === today
              ? { title: "Now" }
              : { title: formatDateFromToday(date, today), detail: "Reminder at 9 am" },
          items,
        })),
    [budgetData, settings, today],
  );
}

export function ReminderListScreen(): ReactElement {
  const groups = useReminderGroups();
  return (
    <Screen title="Reminders" isScrollable={false}>
      <GroupedList
        groups={groups}
        getItemKey={(item) => item.id}
        renderItem={(item) => <ReminderItemRow item={item} />}
        header={
          <Column gap="md">
            <NotificationsOffNotice />
            <LeadDaysCard />
            {groups.length === 0 && (
              <EmptyState
                icon="bell"
                title="No reminders coming"
                message="You'll hear ahead of bills, set-asides that are short, and dips under your buffer."
                action={{ label: "Add a bill", onPress: () => router.navigate("/bill/new") }}
              />
            )}
          </Column>
        }
      />
    </Screen>
  );
}
