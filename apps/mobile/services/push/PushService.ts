export interface PushPermission {
  status: "granted" | "denied" | "undetermined";
  /** False when only the system settings can change `status`. */
  canAskAgain: boolean;
}

export interface LocalNotification {
  id: string;
  /** Epoch milliseconds, in the future. */
  fireTime: number;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  route: string;
}

/** Notifications that the phone schedules for itself. No push token or server is involved. */
export interface PushService {
  getPermission(): Promise<PushPermission>;
  /** Shows the system's permission prompt. */
  register(): Promise<PushPermission>;
  openSystemSettings(): Promise<void>;
  /** Replaces a pending notification that has the same id. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(notificationId: string): Promise<void>;
  /** Removes every pending and delivered notification. */
  clear(): Promise<void>;
  /** Reports each tap once, the one that launched the app included. Returns the unsubscriber. */
  observeTaps(onTap: (route: string) => void): () => void;
}
