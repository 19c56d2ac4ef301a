import type { LocalNotification, PushPermission, PushService } from "@/services/push/PushService";

/** Records its calls and holds the pending notifications. It shows none. */
export class FakePushService implements PushService {
  permission: PushPermission = { status: "granted", canAskAgain: true };
  /** The user's answer to the permission prompt. */
  promptResult: PushPermission = { status: "granted", canAskAgain: true };
  readonly calls: { method: keyof PushService; notificationId?: string }[] = [];
  private readonly notifications = new Map<string, LocalNotification>();
  private onTap: ((route: string) => void) | null = null;
  private launchRoute: string | null = null;

  async getPermission(): Promise<PushPermission> {
    return this.permission;
  }

  async register(): Promise<PushPermission> {
    this.calls.push({ method: "register" });
    this.permission = this.promptResult;
    return this.permission;
  }

  async openSystemSettings(): Promise<void> {
    this.calls.push({ method: "openSystemSettings" });
  }

  async schedule(notification: LocalNotification): Promise<void> {
    this.calls.push({ method: "schedule", notificationId: notification.id });
    this.notifications.set(notification.id, notification);
  }

  async cancel(notificationId: string): Promise<void> {
    this.calls.push({ method: "cancel", notificationId });
    this.notifications.delete(notificationId);
  }

  async clear(): Promise<void> {
    this.calls.push({ method: "clear" });
    this.notifications.clear();
  }

  observeTaps(onTap: (route: string) => void): () => void {
    this.onTap = onTap;
    if (this.launchRoute !== null) {
      onTap(this.launchRoute);
      this.launchRoute = null;
    }
    return () => {
      this.onTap = null;
    };
  }

  listPending(): LocalNotification[] {
    return [...this.notifications.values()].sort(
      (first, second) => first.fireTime - second.fireTime,
    );
  }

  /** Removes and returns the notifications that a phone would have shown by `now`. */
  deliverDue(now: Date): LocalNotification[] {
    const dueNotifications = this.listPending().filter(({ fireTime }) => fireTime <= now.getTime());
    dueNotifications.forEach(({ id }) => this.notifications.delete(id));
    return dueNotifications;
  }

  /** A tap without an observer is kept, as the tap that launches the app is. */
  tapNotification({ route }: Pick<LocalNotification, "route">): void {
    if (this.onTap) {
      this.onTap(route);
    } else {
      this.launchRoute = route;
    }
  }
}
