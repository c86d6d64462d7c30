import { beforeEach, describe, expect, it, vi } from "vitest";

import { createNotificationAdapter } from "./notifications";

const { platform, expoNotifications } = vi.hoisted(() => ({
  platform: { OS: "ios" },
  expoNotifications: {
    AndroidImportance: { NONE: 2, DEFAULT: 5 },
    PermissionStatus: { GRANTED: "granted" },
    SchedulableTriggerInputTypes: { DATE: "date" },
    setNotificationHandler:
      vi.fn<(handler: { handleNotification: () => Promise<object> }) => void>(),
    setNotificationChannelAsync: vi.fn(),
    getPermissionsAsync: vi.fn(),
    requestPermissionsAsync: vi.fn(),
    scheduleNotificationAsync: vi.fn<(request: object) => Promise<string>>(),
    getAllScheduledNotificationsAsync: vi.fn(),
    cancelScheduledNotificationAsync: vi.fn(),
    dismissNotificationAsync: vi.fn(),
    getLastNotificationResponse: vi.fn(),
    clearLastNotificationResponse: vi.fn(),
    addNotificationResponseReceivedListener:
      vi.fn<(listener: (response: object) => void) => void>(),
  },
}));
vi.mock("expo-notifications", () => expoNotifications);
vi.mock("react-native", () => ({ Platform: platform }));

const NOTIFICATION = { id: "fork", title: "Fork service", body: "5 h left", path: "/service" };
const FUTURE_TRIGGER_AT = "2999-01-01T08:00:00.000Z";
const UNDETERMINED = { status: "undetermined", granted: false, canAskAgain: true };
const GRANTED = { status: "granted", granted: true, canAskAgain: true };

beforeEach(() => {
  vi.resetAllMocks();
  platform.OS = "ios";
});

describe("permission", () => {
  it.each([
    { ...GRANTED, expected: "granted" },
    { ...UNDETERMINED, expected: "undetermined" },
    { status: "denied", granted: false, canAskAgain: true, expected: "undetermined" },
    { status: "denied", granted: false, canAskAgain: false, expected: "denied" },
    { status: "denied", granted: true, canAskAgain: true, expected: "denied" },
  ])(
    "is $expected for status $status, granted $granted and canAskAgain $canAskAgain",
    async ({ expected, ...response }) => {
      expoNotifications.getPermissionsAsync.mockResolvedValue(response);

      expect(await createNotificationAdapter().getPermission()).toBe(expected);
    },
  );

  it("is denied on Android while the channel is blocked", async () => {
    platform.OS = "android";
    const importance = expoNotifications.AndroidImportance.NONE;
    expoNotifications.setNotificationChannelAsync.mockResolvedValue({ importance });
    expoNotifications.getPermissionsAsync.mockResolvedValue(GRANTED);

    expect(await createNotificationAdapter().getPermission()).toBe("denied");
  });

  it("is requested on Android after the channel is created", async () => {
    platform.OS = "android";
    expoNotifications.getPermissionsAsync.mockResolvedValue(UNDETERMINED);

    await createNotificationAdapter().requestPermission();

    expect(expoNotifications.requestPermissionsAsync).toHaveBeenCalledAfter(
      expoNotifications.setNotificationChannelAsync,
    );
  });
});

describe("scheduling", () => {
  it.each([
    { triggerAt: FUTURE_TRIGGER_AT, trigger: { type: "date", date: new Date(FUTURE_TRIGGER_AT) } },
    { triggerAt: "2020-01-01T08:00:00.000Z", trigger: {} },
    { triggerAt: null, trigger: {} },
  ])(
    "passes the channel, and a date only in the future, for triggerAt $triggerAt",
    async ({ triggerAt, trigger }) => {
      await createNotificationAdapter().scheduleNotification({ ...NOTIFICATION, triggerAt });

      expect(expoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith(
        expect.objectContaining({
          identifier: "fork",
          trigger: { ...trigger, channelId: "service-reminders" },
        }),
      );
    },
  );

  it("lists a scheduled notification as it was passed in", async () => {
    const adapter = createNotificationAdapter();
    const notification = { ...NOTIFICATION, triggerAt: FUTURE_TRIGGER_AT };
    await adapter.scheduleNotification(notification);
    const requests = expoNotifications.scheduleNotificationAsync.mock.calls.flat();
    expoNotifications.getAllScheduledNotificationsAsync.mockResolvedValue(requests);

    expect(await adapter.listScheduled()).toEqual([notification]);
  });

  it("shows a banner while the app is in the foreground", async () => {
    createNotificationAdapter();

    const handler = expoNotifications.setNotificationHandler.mock.lastCall?.[0];

    expect(await handler?.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });
});

describe("taps", () => {
  const response = { notification: { request: { content: { data: { path: "/service" } } } } };

  it("reports and clears the tap that launched the app", () => {
    expoNotifications.getLastNotificationResponse.mockReturnValue(response);
    const listener = vi.fn();

    createNotificationAdapter().subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledExactlyOnceWith("/service");
    expect(expoNotifications.clearLastNotificationResponse).toHaveBeenCalledOnce();
  });

  it("reports a tap while the app is running", () => {
    const listener = vi.fn();
    createNotificationAdapter().subscribeToTaps(listener);

    expoNotifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);

    expect(listener).toHaveBeenCalledExactlyOnceWith("/service");
  });
});
