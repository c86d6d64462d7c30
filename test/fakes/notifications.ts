import { MemoryNotifications } from "@/dev/fakes/memory-notifications";

/** A phone whose user has already allowed notifications. */
export function createFakeNotifications(): MemoryNotifications {
  const notifications = new MemoryNotifications();
  notifications.permission = "granted";
  return notifications;
}
