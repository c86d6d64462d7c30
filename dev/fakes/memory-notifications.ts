import type {
  LocalNotification,
  NotificationAdapter,
  NotificationPermission,
} from "@/platform/notifications";

/** A phone's notification centre, in memory. */
export class MemoryNotifications implements NotificationAdapter {
  permission: NotificationPermission = "undetermined";
  /** The user's answer to the system prompt. */
  promptResult: NotificationPermission = "granted";
  openSettingsCount = 0;
  readonly scheduled = new Map<string, LocalNotification>();
  readonly presentedIds = new Set<string>();
  /** Every notification that was presented, oldest first. */
  readonly delivered: LocalNotification[] = [];
  private tapListener: ((path: string) => void) | null = null;
  private launchPath: string | null = null;

  constructor(private readonly onDeliver?: (notification: LocalNotification) => void) {}

  getPermission = () => Promise.resolve(this.permission);

  requestPermission = () => {
    if (this.permission === "undetermined") this.permission = this.promptResult;
    return Promise.resolve();
  };

  openSystemSettings = () => {
    this.openSettingsCount += 1;
    return Promise.resolve();
  };

  listScheduled = () => Promise.resolve([...this.scheduled.values()]);

  listPresentedIds = () => Promise.resolve([...this.presentedIds]);

  scheduleNotification = (notification: LocalNotification) => {
    if (notification.triggerAt === null) this.deliverNotification(notification);
    else this.scheduled.set(notification.id, notification);
    return Promise.resolve();
  };

  cancelScheduled = (id: string) => {
    this.scheduled.delete(id);
    return Promise.resolve();
  };

  dismissPresented = (id: string) => {
    this.presentedIds.delete(id);
    return Promise.resolve();
  };

  subscribeToTaps = (listener: (path: string) => void) => {
    if (this.launchPath !== null) listener(this.launchPath);
    this.launchPath = null;
    this.tapListener = listener;
    return () => {
      this.tapListener = null;
    };
  };

  /** Delivers what the system would have delivered by `now`. */
  deliverScheduled(now: Date): void {
    for (const notification of this.scheduled.values()) {
      if (notification.triggerAt !== null && notification.triggerAt > now.toISOString()) continue;
      this.scheduled.delete(notification.id);
      this.deliverNotification(notification);
    }
  }

  /** A tap without a listener is reported to the next one, as after a cold start. */
  tapLatestNotification(): void {
    const notification = this.delivered.at(-1);
    if (!notification) throw new Error("no notification has been delivered");
    this.presentedIds.delete(notification.id);
    if (this.tapListener) this.tapListener(notification.path);
    else this.launchPath = notification.path;
  }

  private deliverNotification(notification: LocalNotification): void {
    if (this.permission !== "granted") return;
    this.presentedIds.add(notification.id);
    this.delivered.push(notification);
    this.onDeliver?.(notification);
  }
}
