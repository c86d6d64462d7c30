import { formatCountingOrigin, isRotaryAdjuster } from "../adjusters/index.ts";
import type { Adjuster, Component } from "../records/index.ts";
import type { BaselineBasis } from "./types.ts";

function describeSource(basis: BaselineBasis): string {
  switch (basis.kind) {
    case "chart":
      return `Pressure from ${basis.brand}’s chart.`;
    case "otherYearChart":
      return `An estimate from ${basis.brand}’s ${basis.year} chart.`;
    case "otherTravelChart":
      return `An estimate from ${basis.brand}’s chart for another travel.`;
    case "extrapolatedChart":
      return `An estimate: ${basis.brand}’s chart doesn’t cover your weight.`;
    case "unverifiedChart":
      return "An estimate from unconfirmed figures.";
    case "similarForks":
      return "An estimate from similar forks.";
    case "riderWeight":
      return "An estimate from your weight.";
    case "frame":
      return "An estimate for this frame.";
    case "rangeLimit":
      return "An estimate, held at this spring’s limit.";
  }
}

/** Returns the user's sentences for where a spring setting comes from and how to confirm it. */
export function describeBasis(
  basis: BaselineBasis,
  { kind, springType }: Pick<Component, "kind" | "springType">,
): string {
  const source = describeSource(basis);
  if (basis.kind === "chart") return source;
  return kind === "fork" && springType === "air"
    ? `${source} If the fork leg has a chart, go by that. Check sag to confirm.`
    : `${source} Check sag to confirm.`;
}

/** Returns "Dials show clicks from closed.", or names the dials when they differ. It is empty without dials. */
export function describeCounting(adjusters: readonly Adjuster[]): string {
  const namesByScale = new Map<string, string[]>();
  for (const adjuster of adjusters.filter(isRotaryAdjuster)) {
    const scale = `${adjuster.unit} ${formatCountingOrigin(adjuster)}`;
    namesByScale.set(scale, [...(namesByScale.get(scale) ?? []), adjuster.name]);
  }
  return [...namesByScale]
    .map(([scale, names]) =>
      namesByScale.size === 1 ? `Dials show ${scale}.` : `${names.join(", ")}: ${scale}.`,
    )
    .join(" ");
}
