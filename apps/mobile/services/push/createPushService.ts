import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

import type { LocalNotification, PushService } from "./PushService";

const CHANNEL_ID = "reminders";

/** Android shows neither its permission prompt nor a notification without a channel. */
async function createChannel(): Promise<void> {
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: "Reminders",
      description: "Bills, set-asides and low balances",
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

async function scheduleNotification(notification: LocalNotification): Promise<void> {
  const { id, fireTime, title, body, route } = notification;
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { route } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireTime,
      channelId: CHANNEL_ID,
    },
  });
}

function observeTaps(onTap: (route: string) => void): () => void {
  function handleResponse({ notification }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    const route = notification.request.content.data?.route;
    if (typeof route === "string") {
      onTap(route);
    }
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createPushService(): PushService {
  // Without a handler, a notification that fires while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: Notifications.getPermissionsAsync,
    async register() {
      await createChannel();
      return Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    openSystemSettings: () => Linking.openSettings(),
    schedule: scheduleNotification,
    cancel: Notifications.cancelScheduledNotificationAsync,
    async clear() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    observeTaps,
  };
}
