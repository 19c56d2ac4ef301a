import { listCurrentReminderItems } from "@paytide/shared";
import { router } from "expo-router";
import { useMemo, type ReactElement } from "react";

import { RowGroup, Section } from "@/components/ui";
import { useBudgetData, useToday, useUserSettings } from "@/store";

import { NotificationsOffNotice } from "./NotificationsOffNotice";
import { ReminderItemRow } from "./ReminderItemRow";
import { usePushPermission } from "./usePushPermission";

const MAX_ROW_COUNT = 5;

/** Shows the current reminders while the phone cannot notify the user of them. */
export function HomeReminders(): ReactElement | null {
  const budgetData = useBudgetData();
  const today = useToday();
  const settings = useUserSettings();
  const status = usePushPermission().data?.status;
  const isOff = status === "denied" || status === "undetermined";
  const items = useMemo(
    () => (isOff ? listCurrentReminderItems(budgetData, { ...settings, today }) : []),
    [isOff, budgetData, settings, today],
  );

  // A user who was never asked, as on a second phone, is prompted only once something is due.
  if (status !== "denied" && items.length === 0) {
    return null;
  }
  return (
    <Section
      title="Reminders"
      action={{
        label: items.length > MAX_ROW_COUNT ? `See all ${items.length}` : "See all",
        accessibilityLabel: "See all reminders",
        onPress: () => router.navigate("/reminders"),
      }}
    >
      <NotificationsOffNotice />
      {items.length > 0 && (
        <RowGroup>
          {items.slice(0, MAX_ROW_COUNT).map((item) => (
            <ReminderItemRow key={item.id} item={item} />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
