import { expect, it } from "vitest";

import { buildUser } from "@/test/builders/records";

import { countRemainingTunes, formatTuneResetDate } from "./quota.ts";

const JANUARY_COUNT = { tunesUsedThisMonth: 2, tuneCountMonth: "2027-01" };

it.each([
  ["2027-01-31T23:59:59.999Z", 1],
  ["2027-02-01T00:00:00.000Z", 3],
  ["2028-01-15T00:00:00.000Z", 3],
])("at %s leaves %i tunes after 2 in January 2027", (timestamp, expectedCount) => {
  expect(countRemainingTunes(buildUser(JANUARY_COUNT), new Date(timestamp))).toBe(expectedCount);
});

it.each([
  ["2027-01-14T00:00:00.000Z", null],
  ["2027-01-16T00:00:00.000Z", 0],
])(
  "at %s returns %s for 9 tunes on a subscription until 15 January",
  (timestamp, expectedCount) => {
    const user = buildUser({
      ...JANUARY_COUNT,
      tunesUsedThisMonth: 9,
      isSubscriber: true,
      subscriptionExpiresAt: "2027-01-15T00:00:00.000Z",
    });

    expect(countRemainingTunes(user, new Date(timestamp))).toBe(expectedCount);
  },
);

it.each([
  ["2027-01-31T23:30:00.000Z", "1 February"],
  ["2027-12-01T00:30:00.000Z", "1 January"],
])("at %s formats the reset date as %s", (timestamp, expectedDate) => {
  expect(formatTuneResetDate(new Date(timestamp))).toBe(expectedDate);
});
