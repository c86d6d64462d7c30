import type { NotificationAdapter } from "@/platform/notifications";

import { showBrowserBanner } from "./browser-banner";
import { MemoryNotifications } from "./memory-notifications";

const PERMISSION_KEY = "preview/notification-permission";
const DELIVERY_INTERVAL_MS = 30_000;

/** Shows notifications as banners while the page is open. Permission is granted on request and outlasts a reload. */
export function createBrowserNotifications(): NotificationAdapter {
  const notifications = new MemoryNotifications(({ title, body }) =>
    showBrowserBanner(title, body, () => notifications.tapLatestNotification()),
  );
  if (localStorage.getItem(PERMISSION_KEY) === "granted") notifications.permission = "granted";
  notifications.requestPermission = () => {
    notifications.permission = "granted";
    localStorage.setItem(PERMISSION_KEY, "granted");
    return Promise.resolve();
  };
  setInterval(() => notifications.deliverScheduled(new Date()), DELIVERY_INTERVAL_MS);
  return notifications;
}
