import type { Bike } from "./bike.ts";
import type { Component, ComponentKind } from "./component.ts";
import type { Terrain } from "./ride.ts";
import type { Outcome } from "./setup.ts";
import type { RidingStyle } from "./user.ts";

export const COMPONENT_KIND_LABELS: Record<ComponentKind, string> = {
  fork: "Fork",
  shock: "Shock",
  dropper: "Dropper",
  brakes: "Brakes",
  drivetrain: "Drivetrain",
};

export const RIDING_STYLE_LABELS: Record<RidingStyle, string> = {
  xc: "XC",
  trail: "Trail",
  enduro: "Enduro",
  downhill: "Downhill",
  park: "Park",
};

export const TERRAIN_LABELS: Record<Terrain, string> = {
  mixed: "Mixed",
  flow: "Flow",
  rocky: "Rocky",
  roots: "Roots",
  steep: "Steep",
  jumps: "Jumps",
};

export const OUTCOME_LABELS: Record<Outcome, string> = {
  better: "Better",
  same: "Same",
  worse: "Worse",
};

/** Joins the non-empty details with a middle dot: "FOX 38 · GRIP2". */
export function joinDetails(details: readonly (string | null | undefined)[]): string {
  return details.filter(Boolean).join(" · ");
}

/** Returns "FOX 38", or the kind's label when brand and model are empty. */
export function formatComponentName(
  component: Pick<Component, "kind" | "brand" | "model">,
): string {
  return `${component.brand} ${component.model}`.trim() || COMPONENT_KIND_LABELS[component.kind];
}

/** Returns "2023 Santa Cruz Megatower", without the fields that are empty. */
export function formatBikeModel(bike: Pick<Bike, "year" | "make" | "model">): string {
  return [bike.year, bike.make, bike.model].filter(Boolean).join(" ");
}

/** Returns "FOX 38 · GRIP2". A shock's damper is left out, because it repeats the model. */
export function formatSuspensionName(component: Component): string {
  return joinDetails([
    formatComponentName(component),
    component.kind === "fork" ? component.damper : null,
  ]);
}
