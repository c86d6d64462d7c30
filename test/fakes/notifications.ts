import type { NotificationAdapter } from "@/platform/notifications";

export function createFakeNotifications(): NotificationAdapter {
  return {};
}
