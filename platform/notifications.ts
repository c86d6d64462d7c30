export type NotificationAdapter = object;

export function createNotificationAdapter(): NotificationAdapter {
  return {};
}
