import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";

const CHANNEL_ID = "service-reminders";

/** "undetermined" means that the system prompt can still be shown. */
export type NotificationPermission = "granted" | "undetermined" | "denied";

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
  /** Null presents the notification immediately. */
  triggerAt: string | null;
}

export interface NotificationAdapter {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<void>;
  openSystemSettings: () => Promise<void>;
  listScheduled: () => Promise<LocalNotification[]>;
  /** Lists the notifications that are in the notification centre. */
  listPresentedIds: () => Promise<string[]>;
  scheduleNotification: (notification: LocalNotification) => Promise<void>;
  cancelScheduled: (id: string) => Promise<void>;
  dismissPresented: (id: string) => Promise<void>;
  /** Reports each tap once, including one that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps: (listener: (path: string) => void) => () => void;
}

async function getPermission(): Promise<NotificationPermission> {
  // Android 13 prompts only once a channel exists. The user can also block the channel alone.
  if (Platform.OS === "android") {
    const channel = await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: "Service reminders",
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    if (channel?.importance === Notifications.AndroidImportance.NONE) return "denied";
  }
  // On Android, `granted` stays true when notifications are switched off; only `status` changes.
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED) return "granted";
  return canAskAgain && !granted ? "undetermined" : "denied";
}

async function requestPermission(): Promise<void> {
  if ((await getPermission()) === "undetermined") await Notifications.requestPermissionsAsync();
}

async function listScheduled(): Promise<LocalNotification[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content }) => ({
    id: identifier,
    title: content.title ?? "",
    body: content.body ?? "",
    path: String(content.data?.path),
    triggerAt: String(content.data?.triggerAt),
  }));
}

async function scheduleNotification({
  id,
  title,
  body,
  path,
  triggerAt,
}: LocalNotification): Promise<void> {
  // Android drops a date that has passed since planning, and iOS rejects it.
  const isInFuture = triggerAt !== null && Date.parse(triggerAt) > Date.now();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // iOS reports a date trigger as a time interval, so triggerAt is also kept in the data.
    content: { title, body, sound: true, data: { path, triggerAt } },
    trigger: isInFuture
      ? {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: new Date(triggerAt),
          channelId: CHANNEL_ID,
        }
      : { channelId: CHANNEL_ID },
  });
}

function subscribeToTaps(listener: (path: string) => void): () => void {
  const reportTap = (response: Notifications.NotificationResponse | null) => {
    const path = response?.notification.request.content.data?.path;
    if (typeof path !== "string") return;
    Notifications.clearLastNotificationResponse();
    listener(path);
  };
  reportTap(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  return () => subscription.remove();
}

export function createNotificationAdapter(): NotificationAdapter {
  // Without a handler, a notification is dropped while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
  return {
    getPermission,
    requestPermission,
    openSystemSettings: () => Linking.openSettings(),
    listScheduled,
    listPresentedIds: async () =>
      (await Notifications.getPresentedNotificationsAsync()).map(
        ({ request }) => request.identifier,
      ),
    scheduleNotification,
    cancelScheduled: Notifications.cancelScheduledNotificationAsync,
    dismissPresented: Notifications.dismissNotificationAsync,
    subscribeToTaps,
  };
}
