/** Maximum character counts, shared by the record schemas and the forms. */
export const TEXT_LIMITS = { name: 100, email: 254, message: 1000, notes: 4000 } as const;

export interface NumberRange {
  min: number;
  max: number;
}

/** Inclusive ranges in stored units, shared by the record schemas and the forms. */
export const NUMBER_LIMITS = {
  riderWeightKg: { min: 20, max: 200 },
  year: { min: 1980, max: 2100 },
  travelMm: { min: 30, max: 300 },
  strokeMm: { min: 20, max: 120 },
  sagMm: { min: 0, max: 300 },
  adjusterValue: { min: -50, max: 1000 },
  durationSec: { min: 60, max: 86_400 },
  distanceM: { min: 0, max: 1_000_000 },
  elevationM: { min: 0, max: 30_000 },
  feel: { min: 1, max: 5 },
  intervalHours: { min: 1, max: 5000 },
  intervalDays: { min: 1, max: 3650 },
  priorHours: { min: 0, max: 50_000 },
  cost: { min: 0, max: 100_000_000 },
} as const satisfies Record<string, NumberRange>;

export const MAX_ADJUSTERS_PER_COMPONENT = 16;
