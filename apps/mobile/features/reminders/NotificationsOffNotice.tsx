import type { ReactElement } from "react";

import { Notice } from "@/components/ui";

import { useEnableNotifications, usePushPermission } from "./usePushPermission";

export function NotificationsOffNotice(): ReactElement | null {
  const { data: permission } = usePushPermission();
  const enableAction = useEnableNotifications();
  return permission && permission.status !== "granted" ? (
    <Notice
      icon="bell-slash"
      title="Notifications are off"
      message="Reminders show on Home instead."
      action={enableAction}
    />
  ) : null;
}
