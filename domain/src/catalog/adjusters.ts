import type { Adjuster } from "../records/index.ts";
import { findCatalogDamper, findTrim } from "./matching.ts";
import { buildSpringAdjusters, SECOND_CHAMBER } from "./spring-adjusters.ts";
import type { CatalogAdjuster, ComponentDetails } from "./types.ts";

/** Returns a count at the low end of the catalogue's, so that advice stays within the real range. */
function estimateCount({ role, unit }: CatalogAdjuster): number {
  if (unit === "turns") return 2;
  return role === "lsc" || role === "lsr" ? 8 : 4;
}

function calculateRange(row: CatalogAdjuster): Pick<Adjuster, "min" | "max"> {
  if (row.positions) return { min: 0, max: row.positions.length - 1 };
  const count = row.count ?? estimateCount(row);
  if (row.direction === "from center") return { min: -count / 2, max: count / 2 };
  if (!row.locksWhenClosed) return { min: 0, max: count };
  return row.direction === "from open" ? { min: 0, max: count - 1 } : { min: 1, max: count };
}

function buildDamperAdjuster(row: CatalogAdjuster): Adjuster {
  return {
    name: row.name,
    role: row.role,
    unit: row.positions ? "positions" : (row.unit ?? "clicks"),
    ...calculateRange(row),
    step: row.unit === "turns" ? 0.25 : 1,
    direction: row.positions ? "from open" : (row.direction ?? "from closed"),
    positionLabels: row.positions ?? null,
    location: row.location ?? null,
    isEstimate: row.isEstimate ?? (row.count === undefined && row.positions === undefined),
  };
}

const REBOUND_TEMPLATE = buildDamperAdjuster({ name: "Rebound", role: "lsr" });

/** The adjusters that a user can select for a damper that is not in the catalogue, one per role. */
export const ADJUSTER_TEMPLATES: readonly Adjuster[] = [
  REBOUND_TEMPLATE,
  buildDamperAdjuster({ name: "Compression", role: "lsc" }),
  buildDamperAdjuster({ name: "HSC", role: "hsc" }),
  buildDamperAdjuster({ name: "HSR", role: "hsr" }),
  buildDamperAdjuster({ name: "Climb switch", role: "climbSwitch", positions: ["Open", "Firm"] }),
  buildDamperAdjuster({ name: "HBO", role: "hbo", direction: "from open" }),
  SECOND_CHAMBER,
];

/**
 * Returns the spring's adjusters, then the damper's. `selectedAdjusters` applies only when the
 * damper is not in the catalogue.
 */
export function buildAdjusters(
  details: ComponentDetails,
  selectedAdjusters: readonly Adjuster[] = [REBOUND_TEMPLATE],
): Adjuster[] {
  const springAdjusters = buildSpringAdjusters(details);
  const damper = findCatalogDamper(details);
  if (damper) {
    const trim = findTrim(details);
    const rows = damper.adjusters.filter((row) => !trim || !row.excludedTrims?.includes(trim));
    return [...springAdjusters, ...rows.map(buildDamperAdjuster)];
  }

  const hasSingleChamber = springAdjusters.filter(({ unit }) => unit === "psi").length === 1;
  return [
    ...springAdjusters,
    ...selectedAdjusters.filter(({ unit }) => unit !== "psi" || hasSingleChamber),
  ];
}
