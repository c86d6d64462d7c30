import type { Component, ComponentKind, RidingStyle, SuspensionKind } from "../records/index.ts";

type ComponentDimensions = Pick<Component, "kind" | "travelMm" | "strokeMm">;
export type SagVerdict = "tooLittle" | "onTarget" | "tooMuch";

const TARGET_SAG_PERCENT: Record<RidingStyle, Record<SuspensionKind, number>> = {
  xc: { fork: 17, shock: 25 },
  trail: { fork: 20, shock: 28 },
  enduro: { fork: 20, shock: 30 },
  downhill: { fork: 22, shock: 33 },
  park: { fork: 18, shock: 30 },
};

/** Percentage points either side of the target. 1 mm of a 50 mm stroke is 2 points. */
export const SAG_TOLERANCE_PERCENT = 2;

export function getTargetSagPercent(kind: ComponentKind, style: RidingStyle): number {
  return TARGET_SAG_PERCENT[style][kind === "shock" ? "shock" : "fork"];
}

/** Returns the length that sag is a share of: a fork's travel or a shock's stroke. */
export function getSagReferenceMm(component: ComponentDimensions): number | null {
  return component.kind === "shock" ? component.strokeMm : component.travelMm;
}

/** Rounds to one decimal. Returns null when the travel or stroke is unknown, or `sagMm` is outside it. */
export function calculateSagPercent(component: ComponentDimensions, sagMm: number): number | null {
  const referenceMm = getSagReferenceMm(component);
  if (referenceMm === null || sagMm < 0 || sagMm > referenceMm) return null;
  return Math.round((sagMm / referenceMm) * 1000) / 10;
}

/** Rounds to one decimal. Returns null when the travel or stroke is unknown. */
export function calculateSagMm(component: ComponentDimensions, sagPercent: number): number | null {
  const referenceMm = getSagReferenceMm(component);
  return referenceMm === null ? null : Math.round((referenceMm * sagPercent) / 10) / 10;
}

export function classifySag(sagPercent: number, targetPercent: number): SagVerdict {
  if (Math.abs(sagPercent - targetPercent) <= SAG_TOLERANCE_PERCENT) return "onTarget";
  return sagPercent > targetPercent ? "tooMuch" : "tooLittle";
}
