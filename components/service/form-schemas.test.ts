import { describe, expect, it } from "vitest";

import { buildServiceItem } from "@/test/builders/records";
import { buildTrackedBike } from "@/test/builders/service";
import { buildFork } from "@/test/builders/suspension";

import { buildTaskFormValues, createTaskFormSchema, readTaskForm } from "./task-form-values";
import { buildVisitFormValues, createVisitFormSchema, readVisitForm } from "./visit-form-values";

const NOW = new Date("2026-07-01T12:00");
const TOMORROW = new Date("2026-07-02T00:00");
const target = { records: buildTrackedBike([buildServiceItem()], 45), component: buildFork() };

describe("the task form", () => {
  const schema = createTaskFormSchema(target, ["Lower leg service"], () => NOW);
  const validValues = { ...buildTaskFormValues(undefined), task: "Wipers", intervalHours: "25" };

  it.each([
    { path: "intervalHours", value: "0", message: "Enter 1 to 5000 hours" },
    { path: "intervalHours", value: "", message: "Enter hours, days or both" },
    { path: "intervalDays", value: "0", message: "Enter 1 to 3650 days" },
    { path: "intervalDays", value: "1.5", message: "Enter a whole number" },
    { path: "task", value: "  ", message: "Name the task" },
    { path: "task", value: "lower leg service ", message: "This part already has that task" },
    { path: "lastServiceDate", value: TOMORROW, message: "Pick today or an earlier date" },
    { path: "totalHours", value: "44", message: "Enter 45 to 50000 hours" },
  ])("rejects $path $value", async ({ path, value, message }) => {
    await expect(schema.validate({ ...validValues, [path]: value })).rejects.toMatchObject({
      path,
      message,
    });
  });

  it("accepts days alone, and fewer hours than were ridden before lastServiceDate", () => {
    const lastServiceDate = new Date("2026-06-15");
    const values = {
      ...validValues,
      intervalHours: "",
      intervalDays: " 90 ",
      lastServiceDate,
      totalHours: "2,5",
    };

    expect(schema.isValidSync(values)).toBe(true);
    expect(readTaskForm(values)).toMatchObject({
      intervalHours: null,
      intervalDays: 90,
      totalHours: 2.5,
    });
  });
});

describe("the visit form", () => {
  const schema = createVisitFormSchema(() => NOW);
  const validValues = { ...buildVisitFormValues(target, NOW, "EUR"), cost: "20" };

  it.each([
    { path: "cost", value: "-5", message: "Enter 0 to 100000000" },
    { path: "currency", value: "euros", message: "Use a code like EUR" },
    { path: "date", value: TOMORROW, message: "Pick today or an earlier date" },
    { path: "serviceItemIds", value: [], message: "Tick what was done" },
  ])("rejects $path $value", async ({ path, value, message }) => {
    await expect(schema.validate({ ...validValues, [path]: value })).rejects.toMatchObject({
      path,
      message,
    });
  });

  it("accepts a decimal comma and a lowercase currency", () => {
    const values = { ...validValues, cost: "24,50", currency: "gbp " };

    expect(schema.isValidSync(values)).toBe(true);
    expect(readVisitForm(values)).toMatchObject({ cost: 24.5, currency: "GBP" });
  });
});
