import type { Component, NumberRange, RidingStyle, SetupValue, Terrain } from "../records/index.ts";

export interface BaselineContext {
  /** With riding gear. */
  riderWeightKg: number;
  style: RidingStyle;
  terrain: Terrain;
  /** The installed fork, shock, or both. */
  components: readonly Component[];
}

/** Where the pressure or spring rate comes from. Every kind but "chart" is an estimate. */
export type BaselineBasis =
  /** The manufacturer's chart for this model, year, travel and weight. */
  | { kind: "chart"; brand: string }
  /** `year` is the charted year that is nearest to the component's. */
  | { kind: "otherYearChart"; brand: string; year: number }
  | { kind: "otherTravelChart"; brand: string }
  /** riderWeightKg is beyond either end of the chart. */
  | { kind: "extrapolatedChart"; brand: string }
  /** A chart that no source confirms. It must not be attributed to the manufacturer. */
  | { kind: "unverifiedChart" }
  /** The fork has no chart: an average over the charts of comparable forks. */
  | { kind: "similarForks" }
  /** Rider weight alone: a coil fork, a pressure-per-pound rule, or a shock of unknown stroke. */
  | { kind: "riderWeight" }
  /** Rider weight and the frame's leverage ratio. */
  | { kind: "frame" }
  /** The calculated value is outside the adjuster's range, so the value is its min or max. */
  | { kind: "rangeLimit" };

export interface ComponentBaseline {
  componentId: string;
  /** One value for each adjuster, in the component's order. */
  values: SetupValue[];
  sagPercent: number;
  /** Null when the fork's travel or the shock's stroke is unknown. */
  sagMm: number | null;
  isEstimate: boolean;
  basis: BaselineBasis;
  /** No source gives the factory spacer count, so the user must enter what is fitted. */
  needsSpacerCount: boolean;
}

/** An unrounded pressure, spring rate or fork coil grade. */
export interface SpringTarget {
  value: number;
  /** The values that an advice model may return instead of `value`. */
  allowedRange: NumberRange;
  basis: BaselineBasis;
}
