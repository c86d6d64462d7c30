import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import { BIKE_ID, buildBike, buildServiceItem, FORK_ID, SHOCK_ID } from "@/test/builders/records";
import { buildTrackedBike } from "@/test/builders/service";
import { buildFork } from "@/test/builders/suspension";

import { planReminders } from "./plan-reminders.ts";

const NOW = new Date("2026-07-01T12:00:00.000Z");

describe("intervalHours", () => {
  it("plans nothing below 90%", () => {
    const plan = planReminders([buildTrackedBike([buildServiceItem()], 44)], [], NOW);

    expect(plan).toEqual({ notifications: [], retainedIds: [], records: [] });
  });

  it("plans an immediate notification at 90% that opens the component", () => {
    const plan = planReminders([buildTrackedBike([buildServiceItem()], 45)], [], NOW);

    expect(plan.notifications).toMatchObject([
      {
        title: "Trail bike: fork service",
        body: "Lower leg service: 5 h left",
        path: `/bikes/${BIKE_ID}/parts/${FORK_ID}`,
        triggerAt: null,
      },
    ]);
  });

  it("plans one notification for several components that opens the Service tab", () => {
    const airCan = buildServiceItem({
      componentId: SHOCK_ID,
      task: "Air can service",
      intervalHours: 48,
    });

    const plan = planReminders([buildTrackedBike([buildServiceItem(), airCan], 45)], [], NOW);

    expect(plan.notifications).toMatchObject([
      {
        title: "Trail bike: 2 service tasks",
        body: "Shock · Air can service: 3 h left\nFork · Lower leg service: 5 h left",
        path: "/service",
      },
    ]);
  });

  it("names the bikes and lists at most 4 tasks", () => {
    const bikes = ["A", "B", "C", "D", "E"].map((name) => {
      const fork = buildFork({ id: randomUUID() });
      return buildTrackedBike([buildServiceItem({ componentId: fork.id })], 45, {
        bike: buildBike({ id: randomUUID(), name }),
        components: [fork],
      });
    });

    const [notification] = planReminders(bikes, [], NOW).notifications;

    expect(notification?.title).toBe("5 service tasks");
    expect(notification?.body).toMatch(/\nD fork · Lower leg service: 5 h left\nand 1 more$/);
  });
});

describe("intervalDays", () => {
  function buildDayItem(intervalDays: number, initialDoneAt = NOW.toISOString()) {
    return buildServiceItem({ intervalHours: null, intervalDays, initialDoneAt });
  }

  it.each([
    { doneAt: "2026-01-10T22:30:00.000Z", triggerAt: "2026-04-10T07:00:00.000Z" },
    { doneAt: "2026-08-10T22:30:00.000Z", triggerAt: "2026-11-09T08:00:00.000Z" },
  ])(
    "schedules 09:00 local time on day 90 of 100 across the daylight-saving change after $doneAt",
    ({ doneAt, triggerAt }) => {
      const plan = planReminders(
        [buildTrackedBike([buildDayItem(100, doneAt)])],
        [],
        new Date(doneAt),
      );

      expect(plan.notifications).toMatchObject([
        { body: "Lower leg service: 10 days left", triggerAt },
      ]);
    },
  );

  it("notifies immediately when the trigger time passed without a record", () => {
    const records = buildTrackedBike([buildDayItem(10, "2026-06-01T12:00:00.000Z")]);

    expect(planReminders([records], [], NOW).notifications).toMatchObject([
      { body: "Lower leg service: 20 days overdue", triggerAt: null },
    ]);
  });

  it("schedules no day reminder after the hour reminder of the same cycle", () => {
    const bikes = [buildTrackedBike([buildServiceItem({ intervalDays: 365 })], 45)];
    const { records } = planReminders(bikes, [], NOW);

    expect(planReminders(bikes, records, NOW).notifications).toEqual([]);
  });

  describe("with 70 trigger times", () => {
    const bikes = [
      buildTrackedBike(Array.from({ length: 70 }, (_, index) => buildDayItem(10 * (index + 1)))),
    ];

    it("schedules the earliest 64", () => {
      const { notifications } = planReminders(bikes, [], NOW);

      expect(notifications).toHaveLength(64);
      expect(notifications.at(-1)?.body).toBe("Lower leg service: 64 days left");
    });

    it("schedules the 65th once the first is sent", () => {
      const { records } = planReminders(bikes, [], NOW);

      const { notifications } = planReminders(bikes, records, new Date("2026-07-11T12:00:00.000Z"));

      expect(notifications.at(-1)?.body).toBe("Lower leg service: 65 days left");
    });
  });
});
