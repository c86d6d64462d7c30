import { hasSameCounting, isMainSpring } from "../adjusters/index.ts";
import { ADJUSTER_TEMPLATES, buildAdjusters, type ComponentDetails } from "../catalog/index.ts";
import type { Adjuster, AdjusterRole, Component } from "../records/index.ts";
import { hasSameRange } from "./adjuster-ranges.ts";

/** Adjusters as the user left them, with the details whose catalogue defaults they started from. */
export type AdjusterSnapshot = ComponentDetails & Pick<Component, "adjusters">;

/** These follow from the model and springType, whatever the damper. */
const SPRING_ROLES: AdjusterRole[] = ["airPressure", "spacers", "springRate", "preload"];

/** A role occurs at most once in a component. */
function findByRole(adjusters: readonly Adjuster[], role: AdjusterRole): Adjuster | undefined {
  return adjusters.find((adjuster) => adjuster.role === role);
}

/** Keeps the first adjuster of each role, and no air chamber beside a coil. */
function listDistinctAdjusters(adjusters: readonly Adjuster[]): Adjuster[] {
  const hasCoil = adjusters[0]?.role === "springRate";
  return adjusters
    .filter(({ role }, index) => index === adjusters.findIndex((other) => other.role === role))
    .filter(({ unit }) => !hasCoil || unit !== "psi");
}

function hasUserRange(adjuster: Adjuster, defaults: readonly Adjuster[]): boolean {
  if (adjuster.isEstimate) return false;
  const defaultAdjuster = findByRole(defaults, adjuster.role);
  return !defaultAdjuster || defaultAdjuster.isEstimate || !hasSameRange(adjuster, defaultAdjuster);
}

/**
 * Returns the catalogue's adjusters for `details` with the user's edits in `snapshot` on top: added
 * and removed adjusters, and confirmed ranges. An adjuster whose role remains keeps its name, so
 * that setups and blocked changes still refer to it.
 */
export function rebuildAdjusters(
  snapshot: AdjusterSnapshot,
  details: ComponentDetails,
): Adjuster[] {
  const oldDefaults = buildAdjusters(snapshot);
  const damperAdjusters = snapshot.adjusters.filter(({ role }) => !SPRING_ROLES.includes(role));
  const newDefaults = buildAdjusters(details, damperAdjusters);

  function mergeAdjuster(role: AdjusterRole): Adjuster | undefined {
    const existing = findByRole(snapshot.adjusters, role);
    const newDefault = findByRole(newDefaults, role);
    const isDefaultUnchanged =
      JSON.stringify(findByRole(oldDefaults, role)) === JSON.stringify(newDefault);
    if (isDefaultUnchanged) return existing;
    // Two adjusters with the role "other" need not do the same thing.
    if (!existing || !newDefault || role === "other") return newDefault;
    return hasSameCounting(existing, newDefault) && hasUserRange(existing, oldDefaults)
      ? { ...existing, location: newDefault.location }
      : { ...newDefault, name: existing.name };
  }

  return listDistinctAdjusters([...newDefaults, ...snapshot.adjusters]).flatMap(
    ({ role }) => mergeAdjuster(role) ?? [],
  );
}

/** Lists the adjusters of `snapshot` with a user-confirmed range that does not carry over to `details`. */
export function listDiscardedRanges(
  snapshot: AdjusterSnapshot,
  details: ComponentDetails,
): Adjuster[] {
  const oldDefaults = buildAdjusters(snapshot);
  const rebuiltAdjusters = rebuildAdjusters(snapshot, details);
  return snapshot.adjusters.filter((adjuster) => {
    const rebuilt = findByRole(rebuiltAdjusters, adjuster.role);
    return hasUserRange(adjuster, oldDefaults) && !(rebuilt && hasSameRange(adjuster, rebuilt));
  });
}

export interface AdjusterOption {
  adjuster: Adjuster;
  isSelected: boolean;
  /** The catalogue lists it for this component. */
  isDefault: boolean;
  /** The main spring cannot be removed. */
  isRequired: boolean;
}

/** Lists every adjuster that the component has or can be given. Selection does not change the order. */
export function listAdjusterOptions(component: AdjusterSnapshot): AdjusterOption[] {
  const defaults = buildAdjusters(component);
  return listDistinctAdjusters([...defaults, ...ADJUSTER_TEMPLATES, ...component.adjusters]).map(
    (adjuster) => {
      const selectedAdjuster = findByRole(component.adjusters, adjuster.role);
      return {
        adjuster: selectedAdjuster ?? adjuster,
        isSelected: selectedAdjuster !== undefined,
        isDefault: defaults.includes(adjuster),
        isRequired: isMainSpring(adjuster),
      };
    },
  );
}
