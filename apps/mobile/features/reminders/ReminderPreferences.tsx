import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button, Column, ItemRow, RowGroup } from "@/components/ui";

import { LeadDaysCard } from "./LeadDaysCard";
import { NotificationsOffNotice } from "./NotificationsOffNotice";
import { useEnableNotifications, usePushPermission } from "./usePushPermission";

/** The lead days and the notification permission. Each change is saved at once. */
export function ReminderPreferences(): ReactElement {
  const status = usePushPermission().data?.status;
  const enableAction = useEnableNotifications();
  return (
    <Column gap="md">
      <LeadDaysCard />
      {status === "undetermined" ? (
        <Button
          variant="secondary"
          icon="bell"
          label="Turn on notifications"
          onPress={enableAction.onPress}
        />
      ) : (
        <NotificationsOffNotice />
      )}
      <RowGroup>
        <ItemRow
          hasChevron
          icon="bell"
          title="Coming reminders"
          caption={status === "granted" ? "Notifications are on" : "What's next, and when"}
          onPress={() => router.navigate("/reminders")}
        />
      </RowGroup>
    </Column>
  );
}
