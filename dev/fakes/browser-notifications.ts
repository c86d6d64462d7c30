import type { NotificationAdapter } from "@/platform/notifications";

export function createBrowserNotifications(): NotificationAdapter {
  return {};
}
