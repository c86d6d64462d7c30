export * from "./permission-prompt.ts";
export * from "./plan-reminders.ts";
export type { ReminderRecord } from "./reminder-records.ts";
